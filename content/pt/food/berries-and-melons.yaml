strawberry:
  text: morango
  gender: m
  article: o
  syllables: 3
  firstSound: m
  lastSound: u
  rhyme: frango
  describe: Fruta vermelha com sementinhas por fora.
  sentence: Na feira, vem em caixinhas.
  phrase: Sorvete de creme, chocolate e…
  answers:
    category: uma fruta
    color: vermelho
    shape: de coração
    goesWith: com creme de leite

raspberry:
  text: framboesa
  gender: f
  article: a
  syllables: 4
  firstSound: f
  lastSound: a
  rhyme: mesa
  describe: Frutinha vermelha de gominhos, oca por dentro.
  sentence: Vira geleia e calda de sobremesa.
  phrase: Frutas vermelhas são morango, cereja e…
  answers:
    category: uma fruta
    color: vermelho
    taste: azedinho
    parts: vários gominhos

cherry:
  text: cereja
  gender: f
  article: a
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: igreja
  describe: Frutinha vermelha com caroço e cabo comprido.
  sentence: Em calda, enfeita o topo do bolo.
  phrase: Bombom com licor e uma…
  answers:
    category: uma fruta
    color: vermelho
    shape: redondo
    parts: cabinho e caroço

grapes:
  text: uva
  gender: f
  article: a
  accepted: [uvas, cacho de uva]
  syllables: 2
  firstSound: u
  lastSound: a
  nearRhyme: ruga
  describe: Fruta pequena e roxa que vira vinho.
  sentence: É colhida na parreira.
  phrase: O vinho é feito de…
  answers:
    category: uma fruta
    color: roxo
    source: da parreira
    function: para fazer vinho

pomegranate:
  text: romã
  gender: f
  article: a
  syllables: 2
  firstSound: r
  lastSound: ã
  rhyme: maçã
  describe: Fruta de casca dura, cheia de grãos vermelhos.
  sentence: Suas sementes dão sorte no Ano Novo.
  phrase: Guardei na carteira sete sementes de…
  answers:
    category: uma fruta
    color: vermelho
    parts: muitas sementes
    when: no Ano Novo

watermelon:
  text: melancia
  gender: f
  article: a
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: bacia
  describe: Fruta enorme, verde por fora e vermelha por dentro.
  sentence: Uma fatia gelada refresca no verão.
  phrase: Quer aparecer? Pendure no pescoço uma…
  answers:
    category: uma fruta
    size: grande
    color: verde e vermelho
    when: no verão

cantaloupe:
  text: melão
  gender: m
  article: o
  syllables: 2
  firstSound: m
  lastSound: ãw
  rhyme: pão
  describe: Fruta redonda e doce, de casca grossa e sementes claras.
  sentence: Os melhores são doces e perfumados.
  phrase: De entrada, presunto cru com…
  answers:
    category: uma fruta
    shape: redondo
    taste: doce
    goesWith: com presunto

dumbbell:
  text: peso
  gender: m
  article: o
  accepted: [haltere, halter]
  syllables: 2
  firstSound: p
  lastSound: u
  rhyme: aceso
  describe: Barra curta de ferro para fortalecer os braços.
  sentence: Na fisioterapia, você começa pelo mais leve.
  phrase: Na academia, eu levanto…
  answers:
    function: para ganhar força
    location: na academia
    material: de ferro
    parts: barra e discos

treadmill:
  text: esteira
  gender: f
  article: a
  syllables: 3
  firstSound: e
  lastSound: a
  rhyme: cadeira
  describe: Aparelho para caminhar no mesmo lugar.
  sentence: É usada no teste de esforço.
  phrase: Na academia, corro na…
  answers:
    function: para caminhar
    location: na academia
    goesWith: com tênis
    parts: lona e painel

jump-rope:
  text: corda de pular
  gender: f
  article: a
  accepted: [corda]
  syllables: 5
  firstSound: k
  lastSound: r
  rhyme: mar
  describe: Brinquedo comprido que gira enquanto você salta.
  sentence: O lutador de boxe treina com ela.
  phrase: No recreio, as meninas batiam a…
  answers:
    function: para saltar
    who: as crianças
    shape: comprido e fino
    when: no recreio

skateboard:
  text: skate
  gender: m
  article: o
  accepted: [esqueite]
  syllables: 3
  firstSound: i
  lastSound: i
  rhyme: leite
  describe: Prancha com quatro rodinhas.
  sentence: Os jovens fazem manobras com ele na praça.
  phrase: O garoto desceu a rampa de…
  answers:
    parts: prancha e rodinhas
    who: os jovens
    function: para fazer manobras
    location: na praça

skis:
  text: esquis
  gender: m
  article: os
  accepted: [esqui]
  syllables: 2
  firstSound: e
  lastSound: s
  rhyme: nariz
  describe: Pranchas finas para deslizar na neve.
  sentence: São usados com dois bastões.
  phrase: Para descer na neve, calcei os…
  answers:
    function: para deslizar
    location: na neve
    wear: nos pés
    shape: comprido e fino

ice-skates:
  text: patins
  gender: m
  article: os
  accepted: [patins de gelo]
  syllables: 2
  firstSound: p
  lastSound: s
  rhyme: jardins
  describe: Botas com lâminas para deslizar na pista.
  sentence: Com eles, a bailarina desliza e rodopia.
  phrase: Deslizei na pista com um par de…
  answers:
    function: para deslizar
    wear: nos pés
    parts: botas e lâminas
    location: na pista

surfboard:
  text: prancha
  gender: f
  article: a
  accepted: [prancha de surfe]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: mancha
  describe: Tábua para deslizar nas ondas.
  sentence: Leva parafina antes de entrar no mar.
  phrase: Pegou a onda em pé na…
  answers:
    function: para pegar ondas
    location: na praia
    shape: comprido
    goesWith: com parafina

sled:
  text: trenó
  gender: m
  article: o
  syllables: 2
  firstSound: t
  lastSound: ɔ
  rhyme: dominó
  describe: Carrinho que desliza na neve.
  sentence: Pode ser puxado por cães ou renas.
  phrase: Papai Noel viaja de…
  answers:
    function: para deslizar
    location: na neve
    material: de madeira
    goesWith: com renas

arrow:
  text: flecha
  gender: f
  article: a
  accepted: [seta]
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: brecha
  describe: Haste pontuda que se atira com o arco.
  sentence: O Cupido acerta uma no coração.
  phrase: Arco e…
  answers:
    goesWith: com arco
    parts: ponta, haste e penas
    function: para acertar o alvo
    shape: comprido e fino

target:
  text: alvo
  gender: m
  article: o
  syllables: 2
  firstSound: a
  lastSound: u
  nearRhyme: caldo
  describe: Círculos coloridos em que se mira.
  sentence: O centro vale mais pontos.
  phrase: Ele pratica tiro ao…
  answers:
    function: para treinar a pontaria
    shape: redondo
    goesWith: com flecha
    color: várias cores

guitar:
  text: violão
  gender: m
  article: o
  syllables: 3
  firstSound: v
  lastSound: ãw
  rhyme: pão
  describe: Instrumento de madeira com seis cordas.
  sentence: Anima a roda de amigos e a serenata.
  phrase: Um banquinho e um…
  answers:
    category: um instrumento
    parts: braço e seis cordas
    material: de madeira
    when: na serenata

piano:
  text: piano
  gender: m
  article: o
  accepted: [piano de cauda]
  syllables: 3
  firstSound: p
  lastSound: u
  rhyme: cano
  describe: Instrumento grande, de teclas brancas e pretas.
  sentence: Na mudança, é o mais difícil de carregar.
  phrase: Sentou-se e dedilhou as teclas do…
  answers:
    category: um instrumento
    parts: teclas e pedais
    size: grande
    color: preto e branco

violin:
  text: violino
  gender: m
  article: o
  syllables: 4
  firstSound: v
  lastSound: u
  rhyme: menino
  describe: Instrumento pequeno de cordas, tocado com arco.
  sentence: Fica apoiado debaixo do queixo.
  phrase: Passou o arco nas cordas do…
  answers:
    category: um instrumento
    goesWith: com arco
    location: na orquestra
    material: de madeira

drum:
  text: tambor
  gender: m
  article: o
  accepted: [caixa, tarol]
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: amor
  describe: Instrumento redondo em que se bate com baquetas.
  sentence: Marca o passo no desfile.
  phrase: Ouvi o rufar do…
  answers:
    category: um instrumento
    goesWith: com baquetas
    noise: um batuque
    shape: de cilindro

trumpet:
  text: trompete
  gender: m
  article: o
  accepted: [corneta, pistom]
  syllables: 3
  firstSound: t
  lastSound: i
  rhyme: raquete
  describe: Instrumento de sopro dourado, com três botões.
  sentence: O músico infla as bochechas ao tocar.
  phrase: Na banda, saxofone, trombone e…
  answers:
    category: um instrumento
    color: dourado
    noise: um som agudo
    location: na banda

saxophone:
  text: saxofone
  gender: m
  article: o
  accepted: [sax]
  syllables: 4
  firstSound: s
  lastSound: i
  rhyme: trombone
  describe: Instrumento de sopro em forma de cachimbo.
  sentence: Faz solos românticos no baile.
  phrase: O músico soprou a palheta do…
  answers:
    category: um instrumento
    color: dourado
    shape: de cachimbo
    location: na banda

trombone:
  text: trombone
  gender: m
  article: o
  syllables: 3
  firstSound: t
  lastSound: i
  rhyme: telefone
  describe: Instrumento de sopro com vara que vai e vem.
  sentence: Anima o frevo e a gafieira.
  phrase: Vou botar a boca no…
  answers:
    category: um instrumento
    noise: um som grave
    parts: vara e bocal
    location: na banda

flute:
  text: flauta
  gender: f
  article: a
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: pauta
  describe: Instrumento de sopro, fino e cheio de furos.
  sentence: Faz a melodia no chorinho.
  phrase: Encantou a serpente tocando…
  answers:
    category: um instrumento
    shape: comprido e fino
    noise: um som agudo
    color: prateado

harp:
  text: harpa
  gender: f
  article: a
  syllables: 2
  firstSound: a
  lastSound: a
  nearRhyme: carta
  describe: Instrumento alto e triangular, de muitas cordas.
  sentence: É dedilhada com as duas mãos.
  phrase: No céu, os anjos tocam…
  answers:
    category: um instrumento
    parts: muitas cordas
    shape: triangular
    location: na orquestra

harmonica:
  text: gaita
  gender: f
  article: a
  accepted: [harmônica]
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: baita
  describe: Instrumento de sopro que cabe no bolso.
  sentence: Desliza nos lábios, de um lado para outro.
  phrase: Tirou do bolso e soprou a…
  answers:
    category: um instrumento
    wear: na boca
    size: pequeno
    shape: retangular

accordion:
  text: sanfona
  gender: f
  article: a
  accepted: [acordeão, acordeom, gaita]
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: poltrona
  describe: Instrumento de fole que abre e fecha.
  sentence: Anima o forró na festa junina.
  phrase: Forró tem zabumba, triângulo e…
  answers:
    category: um instrumento
    parts: fole e teclas
    when: na festa junina
    action: abre e fecha

banjo:
  text: banjo
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: arranjo
  describe: Instrumento de cordas com corpo redondo de tambor.
  sentence: Aparece no pagode e nos filmes de faroeste.
  phrase: O primo redondo do cavaquinho é o…
  answers:
    category: um instrumento
    shape: redondo
    parts: braço e cordas
    when: na roda de samba

tambourine:
  text: pandeiro
  gender: m
  article: o
  syllables: 3
  firstSound: p
  lastSound: u
  rhyme: dinheiro
  describe: Instrumento redondo, de couro e platinelas.
  sentence: O passista gira um na ponta do dedo.
  phrase: Samba tem cavaquinho, cuíca e…
  answers:
    category: um instrumento
    shape: redondo
    noise: um batuque
    when: na roda de samba

xylophone:
  text: xilofone
  gender: m
  article: o
  accepted: [marimba]
  syllables: 4
  firstSound: ʃ
  lastSound: i
  rhyme: trombone
  describe: Instrumento de plaquinhas de madeira, tocado com baquetas.
  sentence: Cada plaquinha dá uma nota diferente.
  phrase: Bateu as baquetas nas teclas do…
  answers:
    category: um instrumento
    material: de madeira
    goesWith: com baquetas
    location: na orquestra

microphone:
  text: microfone
  gender: m
  article: o
  syllables: 4
  firstSound: m
  lastSound: i
  rhyme: trombone
  describe: Aparelho que capta e aumenta a voz.
  sentence: O repórter estende para o entrevistado.
  phrase: O cantor soltou a voz no…
  answers:
    function: para aumentar a voz
    who: os cantores
    location: no palco
    goesWith: com caixa de som

record:
  text: disco
  gender: m
  article: o
  accepted: [vinil, disco de vinil, LP]
  syllables: 2
  firstSound: dʒ
  lastSound: u
  rhyme: risco
  describe: É preto, redondo e toca na vitrola.
  sentence: Quando arranha, repete o mesmo trecho.
  phrase: Mude de assunto, vire o…
  answers:
    function: para ouvir música
    shape: redondo
    color: preto
    goesWith: com vitrola

radio:
  text: rádio
  gender: m
  article: o
  syllables: 2
  firstSound: r
  lastSound: u
  rhyme: estádio
  describe: Aparelho com antena para ouvir música e notícias.
  sentence: O de pilha vai junto para o jogo.
  phrase: Mudei a estação do…
  answers:
    function: para ouvir música
    parts: antena e botões
    goesWith: com pilha
    noise: vozes e chiados

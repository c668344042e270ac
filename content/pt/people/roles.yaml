king:
  text: rei
  gender: m
  article: o
  person: true
  accepted: [monarca]
  syllables: 1
  firstSound: r
  lastSound: i
  rhyme: lei
  describe: Homem que usa coroa e governa.
  sentence: Recebe os súditos sentado no trono.
  phrase: A rainha é casada com o…
  answers:
    location: no castelo
    wear: coroa e manto
    action: governa
    goesWith: com trono

bride:
  text: noiva
  gender: f
  article: a
  person: true
  syllables: 2
  firstSound: n
  lastSound: a
  nearRhyme: coisa
  describe: Mulher de branco no dia do casamento.
  sentence: Ela joga o buquê para as amigas.
  phrase: Pode beijar a…
  answers:
    wear: vestido branco e véu
    location: na igreja
    action: joga o buquê
    when: em casamentos

cowboy:
  text: vaqueiro
  gender: m
  article: o
  person: true
  accepted: [caubói, peão, boiadeiro]
  syllables: 3
  firstSound: v
  lastSound: u
  rhyme: dinheiro
  describe: Homem que toca o gado a cavalo.
  sentence: Chama o rebanho com o berrante.
  phrase: Quem laçou o bezerro foi o…
  answers:
    location: na fazenda
    action: toca o gado
    wear: chapéu e botas
    goesWith: com cavalo

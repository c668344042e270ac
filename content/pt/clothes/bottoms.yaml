jeans:
  text: calça
  gender: f
  article: a
  accepted: [calça jeans, jeans]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: valsa
  describe: Roupa que cobre as duas pernas inteiras.
  sentence: Quando fica comprida, precisa de bainha.
  phrase: Mandei fazer a barra da…
  answers:
    category: uma roupa
    wear: nas pernas
    color: azul
    goesWith: com cinto

shorts:
  text: bermuda
  gender: f
  article: a
  accepted: [short, calção]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: ajuda
  describe: Roupa de duas pernas que acaba no joelho.
  sentence: É o traje do domingo de calor.
  phrase: Saiu de camiseta, chinelo e…
  answers:
    category: uma roupa
    wear: nas pernas
    when: no verão
    goesWith: com chinelo

skirt:
  text: saia
  gender: f
  article: a
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: praia
  describe: Roupa feminina rodada, da cintura para baixo.
  sentence: Gira bonito na hora da dança.
  phrase: A baiana rodou a…
  answers:
    category: uma roupa
    wear: na cintura
    goesWith: com blusa
    material: de tecido

overalls:
  text: macacão
  gender: m
  article: o
  accepted: [jardineira]
  syllables: 3
  firstSound: m
  lastSound: ãw
  rhyme: pão
  describe: Calça com peitilho e alças, numa peça só.
  sentence: Volta da oficina sujo de graxa.
  phrase: O mecânico veste um…
  answers:
    category: uma roupa
    parts: alças e bolsos
    who: o mecânico
    color: azul

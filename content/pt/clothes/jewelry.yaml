ring:
  text: anel
  gender: m
  article: o
  accepted: [aliança]
  syllables: 2
  firstSound: a
  lastSound: u
  rhyme: papel
  describe: Joia que se usa no dedo.
  sentence: Vem na caixinha, no pedido de noivado.
  phrase: Pôs no dedo dela um…
  answers:
    category: uma joia
    wear: no dedo
    material: de ouro
    shape: redondo

necklace:
  text: colar
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: r
  rhyme: mar
  describe: Joia de pérolas em volta do pescoço.
  sentence: Você pede ajuda para fechar na nuca.
  phrase: Caíram as pérolas do…
  answers:
    category: uma joia
    wear: no pescoço
    material: de pérolas
    parts: fecho e pingente

earrings:
  text: brincos
  gender: m
  article: os
  accepted: [brinco]
  syllables: 2
  firstSound: b
  lastSound: s
  rhyme: trincos
  describe: Joias usadas nas orelhas.
  sentence: A tarraxa vive se perdendo.
  phrase: Nas orelhas, um par de…
  answers:
    category: uma joia
    wear: nas orelhas
    material: de ouro
    goesWith: com colar

watch:
  text: relógio de pulso
  gender: m
  article: o
  accepted: [relógio]
  syllables: 6
  firstSound: r
  lastSound: u
  rhyme: avulso
  describe: Marca as horas, preso ao braço.
  sentence: Você tira antes de entrar no banho.
  phrase: Arregaçou a manga e olhou o…
  answers:
    function: para ver as horas
    wear: no braço
    parts: ponteiros e correia
    shape: redondo

crown:
  text: coroa
  gender: f
  article: a
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: canoa
  describe: Joia de ouro na cabeça do rei.
  sentence: Passa de pai para filho no palácio.
  phrase: O rei usa manto, cetro e…
  answers:
    wear: na cabeça
    material: de ouro
    who: o rei
    category: uma joia

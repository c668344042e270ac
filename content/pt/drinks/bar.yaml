wine:
  text: vinho
  gender: m
  article: o
  accepted: [vinho tinto]
  syllables: 2
  firstSound: v
  lastSound: u
  rhyme: ninho
  describe: Bebida alcoólica feita de uva.
  sentence: Dizem que melhora com os anos.
  phrase: Uma noite de queijo e…
  answers:
    category: uma bebida
    material: de uva
    goesWith: com queijo
    location: na adega

beer:
  text: cerveja
  gender: f
  article: a
  accepted: [chope]
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: igreja
  describe: Bebida dourada de cevada, com espuma.
  sentence: Sai bem gelada no churrasco.
  phrase: No boteco, abri uma latinha de…
  answers:
    category: uma bebida
    material: de cevada
    taste: amargo
    location: no bar

champagne:
  text: champanhe
  gender: m
  article: o
  accepted: [espumante, champanha]
  syllables: 3
  firstSound: ʃ
  lastSound: i
  nearRhyme: montanha
  describe: Vinho de festa, cheio de borbulhas.
  sentence: A rolha voa na hora do brinde.
  phrase: No Ano Novo, estouramos o…
  answers:
    category: uma bebida
    function: para brindar
    when: no Ano Novo
    color: dourado

martini:
  text: coquetel
  gender: m
  article: o
  accepted: [drinque, martíni]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: papel
  describe: Mistura de bebidas servida em taça.
  sentence: Chega enfeitado com azeitona no palito.
  phrase: Sacudiu as bebidas e serviu um…
  answers:
    category: uma bebida
    location: no bar
    goesWith: com azeitona
    taste: forte

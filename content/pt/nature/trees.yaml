tree:
  text: árvore
  gender: f
  article: a
  syllables: 3
  firstSound: a
  lastSound: i
  nearRhyme: mármore
  describe: Planta grande, com tronco e copa.
  sentence: Dá sombra e abriga os passarinhos.
  phrase: Ter um filho e plantar uma…
  answers:
    parts: raiz, tronco e copa
    action: dá sombra
    location: na floresta
    category: uma planta

palm-tree:
  text: coqueiro
  gender: m
  article: o
  accepted: [palmeira]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: dinheiro
  describe: Árvore alta e fina, típica das praias.
  sentence: Seu fruto verde é cheio de água.
  phrase: Na praia, deitei à sombra de um…
  answers:
    category: uma árvore
    location: na praia
    size: muito alto
    goesWith: com rede

leaf:
  text: folha
  gender: f
  article: a
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: bolha
  describe: Parte verde e achatada da planta.
  sentence: Seca e cai no outono.
  phrase: Do galho caiu uma…
  answers:
    color: verde
    location: nas árvores
    action: cai no outono
    shape: achatado

branch:
  text: galho
  gender: m
  article: o
  accepted: [ramo]
  syllables: 2
  firstSound: g
  lastSound: u
  rhyme: baralho
  describe: Braço da árvore.
  sentence: É onde o passarinho pousa.
  phrase: Cada macaco no seu…
  answers:
    location: nas árvores
    material: de madeira
    goesWith: com folhas
    shape: comprido e fino

log:
  text: tronco
  gender: m
  article: o
  accepted: [tora, lenha]
  syllables: 2
  firstSound: t
  lastSound: u
  nearRhyme: conto
  describe: Parte grossa da árvore, que dá a madeira.
  sentence: Na serraria, vira tábuas.
  phrase: A árvore tem raiz, copa e…
  answers:
    material: de madeira
    shape: de cilindro
    feel: áspera
    source: das árvores

stump:
  text: toco
  gender: m
  article: o
  accepted: [cepo]
  syllables: 2
  firstSound: t
  lastSound: u
  rhyme: coco
  describe: O que sobra no chão da árvore cortada.
  sentence: No sítio, serve de banquinho.
  phrase: Cortaram a árvore e só ficou o…
  answers:
    material: de madeira
    location: no chão
    size: baixinho
    parts: casca e raízes

pinecone:
  text: pinha
  gender: f
  article: a
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: galinha
  describe: Fruto seco de escamas duras, em forma de cone.
  sentence: Pintada de dourado, enfeita o Natal.
  phrase: Da araucária caiu uma…
  answers:
    color: marrom
    shape: de cone
    when: no Natal
    feel: áspera

wine:
  text: vino
  gender: m
  article: el
  accepted: [tinto]
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: pepino
  describe: Bebida alcohólica hecha de uva.
  sentence: Envejece en barricas en la bodega.
  phrase: Con pan y queso, una copa de…
  answers:
    category: una bebida
    source: de la uva
    location: en la bodega
    goesWith: con queso

beer:
  text: cerveza
  gender: f
  article: la
  accepted: [caña]
  syllables: 3
  firstSound: θ
  lastSound: a
  rhyme: jueza
  describe: Bebida rubia de cebada, con espuma.
  sentence: Se toma bien fría con una tapa.
  phrase: Un botellín de…
  answers:
    category: una bebida
    material: de cebada
    taste: amargo
    location: en el bar

champagne:
  text: champán
  gender: m
  article: el
  accepted: [cava]
  syllables: 2
  firstSound: tʃ
  lastSound: n
  rhyme: imán
  describe: Vino con burbujas para las celebraciones.
  sentence: Su tapón salta al abrirlo.
  phrase: En Nochevieja brindamos con…
  answers:
    category: una bebida
    function: para brindar
    color: dorado
    when: en Nochevieja

martini:
  text: cóctel
  gender: m
  article: el
  accepted: [vermú, martini, combinado]
  syllables: 2
  firstSound: k
  lastSound: l
  nearRhyme: cofre
  describe: Mezcla de licores en una copa elegante.
  sentence: El camarero lo agita con hielo.
  phrase: El mojito es un tipo de…
  answers:
    category: una bebida
    material: de varios licores
    goesWith: con aceitunas
    location: en el bar

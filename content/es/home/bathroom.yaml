toilet:
  text: váter
  gender: m
  article: el
  accepted: [inodoro, retrete, taza]
  syllables: 2
  firstSound: b
  lastSound: r
  rhyme: cráter
  describe: Asiento del baño con cisterna.
  sentence: Después de usarlo se tira de la cadena.
  phrase: Baje la tapa del…
  answers:
    function: para hacer las necesidades
    parts: tapa y cisterna
    material: de loza
    location: en el baño

bathtub:
  text: bañera
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: pera
  describe: Pila grande para lavarse tumbado.
  sentence: Se llena de agua caliente y espuma.
  phrase: Pusimos plato de ducha y quitamos la…
  answers:
    function: para lavarse
    parts: grifo y tapón
    size: grande
    goesWith: con agua y espuma

shower:
  text: ducha
  gender: f
  article: la
  syllables: 2
  firstSound: d
  lastSound: a
  rhyme: hucha
  describe: Sitio para lavarse de pie bajo el agua.
  sentence: Hay quien canta mientras se enjabona allí.
  phrase: Estoy sudando, voy a darme una…
  answers:
    function: para lavarse
    location: en el baño
    parts: plato, grifo y cortina
    when: por la mañana

sink:
  text: lavabo
  gender: m
  article: el
  accepted: [lavamanos]
  syllables: 3
  firstSound: l
  lastSound: o
  rhyme: pavo
  describe: Pila del baño para asearse las manos.
  sentence: Suele tener un espejo encima.
  phrase: Me aclaro la cara en el…
  answers:
    function: para asearse
    parts: grifo y desagüe
    material: de loza
    location: en el baño

faucet:
  text: grifo
  gender: m
  article: el
  syllables: 2
  firstSound: g
  lastSound: o
  nearRhyme: rito
  describe: Llave por donde sale el agua.
  sentence: Si gotea, se llama al fontanero.
  phrase: Para ahorrar agua, cierre el…
  answers:
    action: echa agua
    material: de metal
    location: en el lavabo
    noise: gotea

towel:
  text: toalla
  gender: f
  article: la
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: valla
  describe: Paño de rizo para secarse.
  sentence: En la playa se extiende sobre la arena.
  phrase: Me seco con la…
  answers:
    function: para secarse
    material: de algodón
    feel: suave
    when: después de la ducha

plunger:
  text: desatascador
  gender: m
  article: el
  accepted: [ventosa]
  syllables: 5
  firstSound: d
  lastSound: r
  rhyme: tambor
  describe: Goma con mango para tuberías obstruidas.
  sentence: Se aprieta y se tira varias veces.
  phrase: El fregadero traga mal, traiga el…
  answers:
    function: para despejar tuberías
    parts: mango y goma
    who: los fontaneros
    location: bajo el fregadero

drain:
  text: desagüe
  gender: m
  article: el
  accepted: [sumidero]
  syllables: 3
  firstSound: d
  lastSound: e
  nearRhyme: embrague
  describe: Agujero por donde se vacía la ducha.
  sentence: A veces se atasca con pelos.
  phrase: La espuma se va por el…
  answers:
    function: para vaciar la ducha
    appearance: una rejilla redonda
    material: de metal
    location: en el suelo

pizza:
  text: pizza
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  nearRhyme: pinza
  describe: Masa redonda italiana con tomate y queso.
  sentence: La traen a casa en moto.
  phrase: Una cuatro quesos es una…
  answers:
    shape: redonda y plana
    prepare: al horno
    category: comida italiana
    material: de masa, tomate y queso

hamburger:
  text: hamburguesa
  gender: f
  article: la
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: mesa
  describe: Carne picada dentro de un pan redondo.
  sentence: Se pide completa, con queso y lechuga.
  phrase: Con kétchup y doble de carne, una…
  answers:
    category: comida rápida
    material: de carne picada
    shape: redonda
    goesWith: con patatas fritas

hot-dog:
  text: perrito
  gender: m
  article: el
  accepted: [perrito caliente]
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: cochecito
  describe: Salchicha dentro de un pan alargado.
  sentence: Se come de pie en la feria.
  phrase: Con pan, salchicha y mostaza hago un…
  answers:
    category: comida rápida
    parts: pan y salchicha
    shape: alargada
    goesWith: con mostaza

sandwich:
  text: sándwich
  gender: m
  article: el
  accepted: [emparedado]
  syllables: 2
  firstSound: s
  lastSound: tʃ
  describe: Dos rebanadas de molde con relleno.
  sentence: El mixto lleva jamón y queso.
  phrase: Con pan de molde me hago un…
  answers:
    material: de pan de molde
    shape: cuadrada
    goesWith: con jamón y queso
    when: en la merienda

taco:
  text: taco
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: o
  rhyme: saco
  describe: Tortilla mexicana de maíz, doblada y rellena.
  sentence: Se come con la mano y con picante.
  phrase: En el mexicano pedí un burrito y un…
  answers:
    category: comida mexicana
    material: de maíz y carne
    taste: picante
    shape: de media luna

french-fries:
  text: patatas fritas
  gender: f
  article: las
  accepted: [patatas]
  syllables: 5
  firstSound: p
  lastSound: s
  rhyme: tortitas
  describe: Guarnición de tiras doradas y crujientes.
  sentence: Salen de la sartén y se salan.
  phrase: Una hamburguesa con ración de…
  answers:
    category: una guarnición
    shape: larga y fina
    prepare: en la sartén
    goesWith: con kétchup

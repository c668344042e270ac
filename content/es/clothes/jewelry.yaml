ring:
  text: anillo
  gender: m
  article: el
  accepted: [sortija]
  syllables: 3
  firstSound: a
  lastSound: o
  rhyme: cepillo
  describe: Joya que se lleva en el dedo.
  sentence: Se regala al pedir la mano.
  phrase: El novio le puso el…
  answers:
    category: una joya
    wear: en el dedo
    material: de oro
    shape: de aro

necklace:
  text: collar
  gender: m
  article: el
  accepted: [colgante]
  syllables: 2
  firstSound: k
  lastSound: r
  rhyme: pulgar
  describe: Joya de perlas que adorna el escote.
  sentence: Se abrocha en la nuca.
  phrase: Pendientes, pulsera y…
  answers:
    category: una joya
    wear: en el escote
    material: de perlas
    when: en las fiestas

earrings:
  text: pendientes
  gender: m
  article: los
  accepted: [zarcillos]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: puentes
  describe: Joyas que adornan las orejas.
  sentence: Se sujetan con una tuerca diminuta.
  phrase: En las orejas lleva unos…
  answers:
    category: una joya
    wear: en las orejas
    material: de oro
    goesWith: con un collar

watch:
  text: reloj de pulsera
  gender: m
  article: el
  accepted: [reloj]
  syllables: 6
  firstSound: r
  lastSound: a
  rhyme: pera
  describe: Da la hora en la muñeca.
  sentence: Se mira de reojo cuando hay prisa.
  phrase: En la muñeca me da la hora el…
  answers:
    function: para saber la hora
    wear: en la muñeca
    parts: esfera y correa
    size: pequeño

crown:
  text: corona
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: trona
  describe: Joya de oro para la cabeza del rey.
  sentence: Viene una de cartón con el roscón.
  phrase: El rey lleva cetro y…
  answers:
    category: una joya
    wear: en la cabeza
    material: de oro
    who: los reyes

chocolate:
  text: chocolate
  gender: m
  article: el
  accepted: [chocolatina]
  syllables: 4
  firstSound: tʃ
  lastSound: e
  rhyme: bate
  describe: Dulce de cacao que se parte en onzas.
  sentence: Puede ser negro o con leche.
  phrase: Una tableta de…
  answers:
    material: de cacao
    color: marrón
    taste: dulce
    shape: de tableta

candy:
  text: caramelos
  gender: m
  article: los
  syllables: 4
  firstSound: k
  lastSound: s
  rhyme: pañuelos
  describe: Dulces duros y envueltos, para chupar.
  sentence: Los de menta alivian la garganta.
  phrase: En la cabalgata tiran…
  answers:
    category: una golosina
    material: de azúcar
    feel: duro
    location: en el quiosco

lollipop:
  text: piruleta
  gender: f
  article: la
  syllables: 4
  firstSound: p
  lastSound: a
  rhyme: seta
  describe: Caramelo plano y redondo con un palo.
  sentence: Deja la lengua de colores.
  phrase: El niño lame una…
  answers:
    category: una golosina
    shape: redonda y plana
    parts: caramelo y palo
    taste: dulce

jelly-beans:
  text: gominolas
  gender: f
  article: las
  accepted: [chuches, golosinas, caramelos]
  syllables: 4
  firstSound: g
  lastSound: s
  rhyme: amapolas
  describe: Dulces blandos, pequeños y de colores.
  sentence: Los niños las compran al peso.
  phrase: Blandas y de colores, una bolsa de…
  answers:
    material: de azúcar y gelatina
    feel: blando
    color: de muchos colores
    location: en el quiosco

sugar:
  text: azúcar
  gender: m
  article: el
  accepted: [azucarillos]
  syllables: 3
  firstSound: a
  lastSound: r
  nearRhyme: ayuda
  describe: Granitos blancos que endulzan.
  sentence: Se echa al café y se remueve.
  phrase: Un terrón de…
  answers:
    color: blanco
    function: para endulzar
    goesWith: con el café
    source: de la caña

honey:
  text: miel
  gender: f
  article: la
  syllables: 1
  firstSound: m
  lastSound: l
  rhyme: nivel
  describe: Alimento dulce que hacen las abejas.
  sentence: Con limón, suaviza la garganta.
  phrase: De la colmena sacamos cera y…
  answers:
    source: de las abejas
    color: dorado
    feel: pegajoso
    taste: dulce

nail:
  text: clavo
  gender: m
  article: el
  accepted: [punta, puntilla]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: pavo
  describe: Pieza fina de metal que entra a martillazos.
  sentence: De él se cuelga un cuadro.
  phrase: ¡Exacto! Ha dado en el…
  answers:
    function: para colgar cuadros
    material: de hierro
    shape: larga y fina
    goesWith: con un martillo

screw:
  text: tornillo
  gender: m
  article: el
  accepted: [tirafondo]
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: anillo
  describe: Pieza de metal con rosca y cabeza.
  sentence: Entra girando en el taco.
  phrase: La tuerca y el…
  answers:
    function: para unir piezas
    parts: cabeza y rosca
    material: de metal
    location: en la ferretería

hinge:
  text: bisagra
  gender: f
  article: la
  accepted: [gozne]
  syllables: 3
  firstSound: b
  lastSound: a
  nearRhyme: cabra
  describe: Herraje sobre el que gira una puerta.
  sentence: Unas gotas de aceite la dejan silenciosa.
  phrase: La puerta chirría, engrase la…
  answers:
    location: en la puerta
    material: de metal
    noise: chirría
    action: se abre y se cierra

gear:
  text: engranaje
  gender: m
  article: el
  accepted: [rueda dentada, piñón]
  syllables: 4
  firstSound: e
  lastSound: e
  rhyme: traje
  describe: Pieza redonda con dientes que mueve otra.
  sentence: Gira dentro de los relojes antiguos.
  phrase: Cada diente encaja en el…
  answers:
    action: da vueltas
    material: de metal
    location: en las máquinas
    parts: dientes y eje

chain:
  text: cadena
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: avena
  describe: Fila de eslabones unidos.
  sentence: Con un candado, asegura la moto.
  phrase: Un eslabón de la…
  answers:
    function: para sujetar
    parts: eslabones
    material: de hierro
    goesWith: con un candado

rope:
  text: cuerda
  gender: f
  article: la
  accepted: [soga]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: izquierda
  describe: Hilos gruesos retorcidos para atar.
  sentence: El escalador se asegura con ella.
  phrase: Lo ataron con una…
  answers:
    function: para atar
    material: de esparto
    feel: áspero
    goesWith: con nudos

spring:
  text: muelle
  gender: m
  article: el
  accepted: [resorte]
  syllables: 2
  firstSound: m
  lastSound: e
  rhyme: fuelle
  describe: Espiral de metal que rebota.
  sentence: Hay uno pequeño dentro del bolígrafo.
  phrase: Al colchón se le salió un…
  answers:
    shape: de espiral
    material: de metal
    action: se estira y se encoge
    location: en el colchón

magnet:
  text: imán
  gender: m
  article: el
  syllables: 2
  firstSound: i
  lastSound: n
  rhyme: pan
  describe: Objeto que atrae el hierro.
  sentence: Sujeta notas en la nevera.
  phrase: Atrae como un…
  answers:
    action: atrae el hierro
    shape: de herradura
    material: de metal
    location: en la nevera

brick:
  text: ladrillo
  gender: m
  article: el
  syllables: 3
  firstSound: l
  lastSound: o
  rhyme: anillo
  describe: Bloque de barro cocido para construir.
  sentence: El albañil lo coloca con cemento.
  phrase: Un tabique de…
  answers:
    function: para hacer muros
    material: de barro
    shape: rectangular
    who: los albañiles

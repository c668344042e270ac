tree:
  text: árbol
  gender: m
  article: el
  syllables: 2
  firstSound: a
  lastSound: l
  nearRhyme: mármol
  describe: Planta grande con tronco y copa.
  sentence: En verano se agradece su sombra.
  phrase: El roble es un…
  answers:
    category: una planta
    parts: tronco, ramas y hojas
    action: da sombra
    location: en el bosque

palm-tree:
  text: palmera
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: pera
  describe: Árbol que da dátiles o cocos.
  sentence: Adorna los paseos marítimos.
  phrase: Los dátiles crecen en la…
  answers:
    category: un árbol
    appearance: tronco alto, hojas largas
    action: da dátiles
    location: en la playa

leaf:
  text: hoja
  gender: f
  article: la
  syllables: 2
  firstSound: o
  lastSound: a
  rhyme: roja
  describe: Parte verde y plana de una planta.
  sentence: En otoño se seca y cae.
  phrase: En otoño cae del árbol la última…
  answers:
    color: verde
    location: en los árboles
    action: cae en otoño
    shape: plana y ovalada

branch:
  text: rama
  gender: f
  article: la
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: cama
  describe: Brazo que sale del tronco del árbol.
  sentence: Se corta al podar.
  phrase: El pájaro se posa en una…
  answers:
    material: de madera
    location: en los árboles
    parts: hojas y brotes
    shape: larga y fina

log:
  text: tronco
  gender: m
  article: el
  accepted: [leño, madero]
  syllables: 2
  firstSound: t
  lastSound: o
  rhyme: ronco
  describe: Parte gruesa del árbol, ya cortada.
  sentence: Arde durante horas en la chimenea.
  phrase: He dormido como un…
  answers:
    source: de un árbol
    shape: de cilindro
    feel: áspero
    function: para hacer fuego

acorn:
  text: bellota
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: bota
  describe: Fruto de la encina.
  sentence: Los cerdos la comen en la dehesa.
  phrase: Jamón ibérico de…
  answers:
    category: un fruto
    source: de la encina
    color: marrón
    parts: cáscara y caperuza

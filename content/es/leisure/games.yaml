dice:
  text: dados
  gender: m
  article: los
  syllables: 2
  firstSound: d
  lastSound: s
  rhyme: helados
  describe: Cubos con puntos, del uno al seis.
  sentence: Se tiran para avanzar en la oca.
  phrase: Agito en el cubilete los…
  answers:
    function: para jugar
    shape: de cubo
    parts: seis caras
    goesWith: con un cubilete

cards:
  text: cartas
  gender: f
  article: las
  accepted: [baraja, naipes]
  syllables: 2
  firstSound: k
  lastSound: s
  rhyme: tartas
  describe: Cartulinas con números y palos para jugar.
  sentence: Se reparten para el mus o el póquer.
  phrase: La adivina me echó las…
  answers:
    category: un juego
    parts: cuatro palos
    shape: rectangular
    goesWith: con un tapete

dominoes:
  text: dominó
  gender: m
  article: el
  syllables: 3
  firstSound: d
  lastSound: o
  rhyme: yoyó
  describe: Juego de fichas rectangulares con puntos.
  sentence: Empieza quien tiene el seis doble.
  phrase: Cayeron como fichas de…
  answers:
    category: un juego
    parts: veintiocho fichas
    color: blanco y negro
    location: en el bar

chess:
  text: ajedrez
  gender: m
  article: el
  syllables: 3
  firstSound: a
  lastSound: θ
  rhyme: pez
  describe: Juego con torres, alfiles y peones.
  sentence: Se gana dando jaque mate.
  phrase: El alfil es una pieza de…
  answers:
    category: un juego
    parts: tablero y piezas
    color: blanco y negro
    who: dos jugadores

checkers:
  text: damas
  gender: f
  article: las
  syllables: 2
  firstSound: d
  lastSound: s
  rhyme: camas
  describe: Juego de fichas redondas que avanzan en diagonal.
  sentence: Se come saltando por encima del rival.
  phrase: Podemos jugar al ajedrez o a las…
  answers:
    category: un juego
    parts: tablero y fichas
    material: de madera
    who: dos jugadores

puzzle:
  text: puzle
  gender: m
  article: el
  accepted: [rompecabezas]
  syllables: 2
  firstSound: p
  lastSound: e
  nearRhyme: dulce
  describe: Juego de piezas que encajan formando una imagen.
  sentence: Se empieza por los bordes.
  phrase: Me falta una pieza del…
  answers:
    category: un pasatiempo
    material: de cartón
    parts: muchas piezas
    function: para formar una imagen

crossword:
  text: crucigrama
  gender: m
  article: el
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: cama
  describe: Pasatiempo de palabras horizontales y verticales.
  sentence: Se rellena leyendo las definiciones.
  phrase: En el periódico resuelvo el…
  answers:
    category: un pasatiempo
    appearance: una cuadrícula
    location: en el periódico
    goesWith: con un lápiz

dart:
  text: dardo
  gender: m
  article: el
  syllables: 2
  firstSound: d
  lastSound: o
  rhyme: guepardo
  describe: Flecha pequeña que se lanza con la mano.
  sentence: En el bar se tira por turnos.
  phrase: Clavó en la diana un…
  answers:
    function: para jugar
    parts: punta y aletas
    goesWith: con una diana
    location: en el bar

bed:
  text: cama
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: rama
  describe: Mueble para dormir.
  sentence: Cada mañana se estiran sus sábanas.
  phrase: Tengo sueño, me voy a la…
  answers:
    category: un mueble
    function: para dormir
    parts: colchón y cabecero
    location: en el dormitorio

pillow:
  text: almohada
  gender: f
  article: la
  accepted: [almohadón]
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: granada
  describe: Apoyo blando para la cabeza al dormir.
  sentence: En verano se busca su lado fresco.
  phrase: Lo consultaré con la…
  answers:
    function: para apoyar la cabeza
    feel: blando
    location: en la cama
    parts: funda y relleno

blanket:
  text: manta
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: planta
  describe: Tela gruesa de lana para taparse.
  sentence: Se echa sobre las piernas en invierno.
  phrase: Tarde de sofá, película y…
  answers:
    function: para abrigarse
    material: de lana
    feel: suave
    location: en la cama

quilt:
  text: colcha
  gender: f
  article: la
  accepted: [edredón, cubrecama]
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: concha
  describe: Tela que adorna la cama por encima.
  sentence: Las abuelas la hacían de ganchillo.
  phrase: Sobre sábanas y manta va la…
  answers:
    function: para tapar la cama
    material: de retales
    color: de muchos colores
    location: en el dormitorio

mattress:
  text: colchón
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: n
  rhyme: melón
  describe: Pieza mullida sobre la que dormimos.
  sentence: Puede ser de muelles o de espuma.
  phrase: Guardaba los ahorros debajo del…
  answers:
    function: para dormir
    material: de muelles y espuma
    shape: rectangular
    goesWith: con el somier

crib:
  text: cuna
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: luna
  describe: Cama con barrotes para el bebé.
  sentence: Se mece mientras se canta una nana.
  phrase: El bebé duerme en su…
  answers:
    category: un mueble
    who: los bebés
    parts: barrotes y colchón
    function: para dormir

bunk-bed:
  text: litera
  gender: f
  article: la
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: pera
  describe: Dos camas, una encima de otra.
  sentence: Los hermanos se pelean por la de arriba.
  phrase: En el cuartel dormíamos en una…
  answers:
    category: un mueble
    parts: dos camas y escalera
    location: en los albergues
    function: para dormir

alarm-clock:
  text: despertador
  gender: m
  article: el
  accepted: [reloj]
  syllables: 4
  firstSound: d
  lastSound: r
  rhyme: tambor
  describe: Aparato que suena para sacarnos de la cama.
  sentence: Se apaga de un manotazo, medio dormido.
  phrase: A las siete suena el…
  answers:
    function: para levantarse a tiempo
    noise: un timbre fuerte
    location: en la mesilla
    when: por la mañana

hanger:
  text: percha
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  nearRhyme: flecha
  describe: Soporte con gancho para colgar una prenda.
  sentence: Mantiene la chaqueta lisa en el armario.
  phrase: Cuelgue la camisa en una…
  answers:
    function: para colgar la ropa
    shape: triangular
    material: de madera
    location: en el armario

mirror:
  text: espejo
  gender: m
  article: el
  syllables: 3
  firstSound: e
  lastSound: o
  rhyme: cangrejo
  describe: Cristal donde uno se ve reflejado.
  sentence: Se empaña con el vapor de la ducha.
  phrase: Me miro en el…
  answers:
    function: para mirarse
    material: de cristal
    action: refleja
    feel: liso

nightstand:
  text: mesilla
  gender: f
  article: la
  accepted: [mesita, mesilla de noche]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: ardilla
  describe: Mueble pequeño junto a la cama.
  sentence: Ahí se dejan las gafas al acostarse.
  phrase: El despertador está sobre la…
  answers:
    category: un mueble
    location: junto a la cama
    parts: cajones y patas
    goesWith: con una lámpara

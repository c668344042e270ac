rose:
  text: rosa
  gender: f
  article: la
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: mariposa
  describe: Flor perfumada con espinas.
  sentence: La roja se regala a quien se ama.
  phrase: Fresca como una…
  answers:
    category: una flor
    color: rojo
    parts: pétalos y espinas
    smell: a perfume

tulip:
  text: tulipán
  gender: m
  article: el
  syllables: 3
  firstSound: t
  lastSound: n
  rhyme: imán
  describe: Flor de bulbo con forma de copa.
  sentence: En primavera colorea los campos holandeses.
  phrase: La típica flor holandesa es el…
  answers:
    category: una flor
    shape: de copa
    source: de un bulbo
    when: en primavera

sunflower:
  text: girasol
  gender: m
  article: el
  syllables: 3
  firstSound: x
  lastSound: l
  rhyme: col
  describe: Flor alta y amarilla que da pipas.
  sentence: En verano cubre campos enteros y busca la luz.
  phrase: Pipas de…
  answers:
    category: una flor
    color: amarillo
    action: da pipas
    location: en el campo

daisy:
  text: margarita
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: tirita
  describe: Flor de pétalos blancos y centro amarillo.
  sentence: Los enamorados le preguntan si los quieren.
  phrase: Indeciso, deshoja la…
  answers:
    category: una flor
    color: blanco y amarillo
    location: en el prado
    when: en primavera

dandelion:
  text: diente de león
  gender: m
  article: el
  accepted: [molinillo, abuelito]
  syllables: 5
  firstSound: d
  lastSound: n
  rhyme: melón
  describe: Flor silvestre que se vuelve una bola de pelusa.
  sentence: Sus semillas se van con el viento.
  phrase: Pido un deseo y soplo un…
  answers:
    category: una flor
    appearance: una bola de pelusa
    feel: suave
    location: en el prado

cactus:
  text: cactus
  gender: m
  article: el
  accepted: [cacto]
  syllables: 2
  firstSound: k
  lastSound: s
  nearRhyme: actos
  describe: Planta del desierto llena de pinchos.
  sentence: Se riega muy de vez en cuando.
  phrase: Pincha más que un…
  answers:
    category: una planta
    action: pincha
    color: verde
    location: en el desierto

grass:
  text: hierba
  gender: f
  article: la
  accepted: [césped, pasto]
  syllables: 2
  firstSound: ʝ
  lastSound: a
  rhyme: conserva
  describe: Planta verde y baja que cubre los prados.
  sentence: Huele muy bien recién cortada.
  phrase: Las vacas comen…
  answers:
    category: una planta
    color: verde
    location: en el prado
    smell: a campo

fern:
  text: helecho
  gender: m
  article: el
  syllables: 3
  firstSound: e
  lastSound: o
  rhyme: techo
  describe: Planta de sombra con hojas como plumas.
  sentence: Cubre el suelo de los bosques del norte.
  phrase: En la umbría, entre musgo, crece el…
  answers:
    category: una planta
    color: verde
    location: en el bosque
    appearance: hojas como plumas

clover:
  text: trébol
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: l
  nearRhyme: débil
  describe: Planta pequeña de tres o cuatro hojas.
  sentence: Se busca en el prado para tener suerte.
  phrase: Con cuatro hojas, da suerte el…
  answers:
    category: una planta
    color: verde
    action: da suerte
    size: pequeño

bamboo:
  text: bambú
  gender: m
  article: el
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: iglú
  describe: Caña asiática, alta y hueca.
  sentence: Con él se hacen muebles ligeros.
  phrase: El oso panda come…
  answers:
    category: una planta
    shape: de tubo
    color: verde
    goesWith: con el oso panda

hay:
  text: paja
  gender: f
  article: la
  accepted: [heno, paca, alpaca]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: caja
  describe: Tallos secos del trigo.
  sentence: Sirve de cama al ganado.
  phrase: Separar el grano de la…
  answers:
    color: dorado
    source: del trigo
    location: en la granja
    feel: seco y áspero

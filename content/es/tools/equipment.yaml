drill:
  text: taladro
  gender: m
  article: el
  accepted: [taladradora]
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: cuadro
  describe: Herramienta eléctrica para hacer agujeros.
  sentence: El vecino lo usa el domingo temprano.
  phrase: Ponga la broca en el…
  answers:
    category: una herramienta
    function: para hacer agujeros
    parts: broca y gatillo
    noise: zumba

chainsaw:
  text: motosierra
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: guerra
  describe: Máquina con cadena para talar árboles.
  sentence: Arranca de un tirón y ruge.
  phrase: El leñador arranca la…
  answers:
    category: una máquina
    function: para talar árboles
    who: los leñadores
    noise: ruge

ladder:
  text: escalera de mano
  gender: f
  article: la
  accepted: [escalera]
  syllables: 7
  firstSound: e
  lastSound: o
  rhyme: piano
  describe: Armazón plegable con peldaños.
  sentence: Se saca para descolgar las cortinas.
  phrase: Para pintar el techo subo a la…
  answers:
    function: para llegar a lo alto
    parts: peldaños y patas
    action: se pliega
    who: los pintores

flashlight:
  text: linterna
  gender: f
  article: la
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: pierna
  describe: Luz de mano que va con pilas.
  sentence: Se busca cuando hay un apagón.
  phrase: El acomodador alumbra con su…
  answers:
    function: para alumbrar
    goesWith: con pilas
    when: en un apagón
    shape: de tubo

battery:
  text: pila
  gender: f
  article: la
  accepted: [batería]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: gorila
  describe: Cilindro pequeño que da energía a los aparatos.
  sentence: Gastada, va a un contenedor especial.
  phrase: Al reloj se le acabó la…
  answers:
    function: para dar energía
    shape: de cilindro
    parts: dos polos
    location: en el mando

toolbox:
  text: caja de herramientas
  gender: f
  article: la
  syllables: 7
  firstSound: k
  lastSound: s
  rhyme: tormentas
  describe: Maletín para el martillo y los alicates.
  sentence: El fontanero llega con ella en la mano.
  phrase: Guarde el destornillador en la…
  answers:
    material: de metal
    who: los fontaneros
    goesWith: con martillo y alicates
    location: en el garaje

paintbrush:
  text: brocha
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: derrocha
  describe: Utensilio ancho de cerdas para pintar.
  sentence: Después se limpia con aguarrás.
  phrase: Se pinta con rodillo o con…
  answers:
    function: para pintar
    parts: mango y cerdas
    who: los pintores
    shape: aplanada

paint:
  text: pintura
  gender: f
  article: la
  accepted: [bote de pintura]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: dentadura
  describe: Líquido espeso que da color a las paredes.
  sentence: Mancha mientras está fresca.
  phrase: La pared necesita una mano de…
  answers:
    function: para dar color
    smell: fuerte
    goesWith: con una brocha
    location: en un bote

hard-hat:
  text: casco
  gender: m
  article: el
  accepted: [casco de obra]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: atasco
  describe: Protección dura para la cabeza.
  sentence: Los albañiles lo llevan bajo el andamio.
  phrase: En la obra es obligatorio el…
  answers:
    function: para proteger la cabeza
    feel: duro
    color: amarillo
    who: los albañiles

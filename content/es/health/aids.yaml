wheelchair:
  text: silla de ruedas
  gender: f
  article: la
  syllables: 5
  firstSound: s
  lastSound: s
  rhyme: monedas
  describe: Asiento para desplazarse cuando cuesta caminar.
  sentence: Un celador la empuja por el hospital.
  phrase: La rampa es para subir en…
  answers:
    function: para desplazarse
    parts: asiento y reposapiés
    goesWith: con una rampa
    location: en el hospital

walker:
  text: andador
  gender: m
  article: el
  accepted: [tacataca]
  syllables: 3
  firstSound: a
  lastSound: r
  rhyme: tambor
  describe: Apoyo de cuatro patas para caminar seguro.
  sentence: Se empuja con las dos manos.
  phrase: Cambió el bastón por un…
  answers:
    function: para caminar
    material: de metal
    parts: patas y ruedas
    who: las personas mayores

cane:
  text: bastón
  gender: m
  article: el
  accepted: [garrota, cayado]
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: melón
  describe: Palo con puño para apoyarse al caminar.
  sentence: Acompaña al abuelo en sus paseos.
  phrase: El anciano se apoya en su…
  answers:
    function: para apoyarse
    material: de madera
    shape: larga y fina
    who: las personas mayores

crutches:
  text: muletas
  gender: f
  article: las
  syllables: 3
  firstSound: m
  lastSound: s
  rhyme: brochetas
  describe: Dos apoyos para andar con una pierna rota.
  sentence: Se dejan al quitar la escayola.
  phrase: Tiene un esguince y va con…
  answers:
    function: para apoyarse
    material: de metal
    when: tras una lesión
    wear: bajo los brazos

stretcher:
  text: camilla
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: silla
  describe: Lecho estrecho con ruedas para llevar heridos.
  sentence: Entra y sale de la ambulancia.
  phrase: Sacaron al futbolista lesionado en…
  answers:
    function: para llevar heridos
    location: en la ambulancia
    parts: colchoneta y ruedas
    who: los sanitarios

hearing-aid:
  text: audífono
  gender: m
  article: el
  accepted: [sonotone]
  syllables: 4
  firstSound: a
  lastSound: o
  nearRhyme: bolígrafo
  describe: Aparato pequeño para oír mejor.
  sentence: Pita cuando está mal colocado.
  phrase: Para la sordera le pusieron un…
  answers:
    function: para oír mejor
    wear: en la oreja
    size: pequeño
    goesWith: con pilas

mask:
  text: mascarilla
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: silla
  describe: Protección que tapa nariz y boca.
  sentence: El cirujano la lleva en el quirófano.
  phrase: En la pandemia todos llevábamos…
  answers:
    function: para evitar contagios
    wear: en la cara
    parts: tela y gomas
    who: los sanitarios

scale:
  text: báscula
  gender: f
  article: la
  accepted: [peso]
  syllables: 3
  firstSound: b
  lastSound: a
  nearRhyme: espátula
  describe: Aparato que marca los kilos.
  sentence: Da disgustos después de Navidad.
  phrase: Estoy a dieta y me subo a la…
  answers:
    category: un aparato
    action: marca los kilos
    location: en el baño
    parts: aguja y números

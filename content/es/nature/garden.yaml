wheelbarrow:
  text: carretilla
  gender: f
  article: la
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: silla
  describe: Cajón con una rueda y dos mangos.
  sentence: El hortelano la empuja llena de tierra.
  phrase: El albañil lleva la arena en la…
  answers:
    function: para llevar carga
    parts: mangos y rueda
    who: los albañiles
    location: en el jardín

rake:
  text: rastrillo
  gender: m
  article: el
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: anillo
  describe: Herramienta con púas para juntar hojas.
  sentence: En otoño se pasa por el césped.
  phrase: Amontono las hojas secas con el…
  answers:
    category: una herramienta
    function: para juntar hojas
    parts: mango y púas
    location: en el jardín

shovel:
  text: pala
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: koala
  describe: Herramienta ancha para cavar y mover tierra.
  sentence: Con ella se quita la nieve del portal.
  phrase: A pico y…
  answers:
    category: una herramienta
    function: para cavar
    parts: mango y hoja
    goesWith: con un pico

hose:
  text: manguera
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: pera
  describe: Tubo largo y flexible para regar.
  sentence: Sirve también para lavar el coche.
  phrase: El bombero desenrolla la…
  answers:
    function: para regar
    material: de goma
    shape: de tubo
    location: en el jardín

watering-can:
  text: regadera
  gender: f
  article: la
  syllables: 4
  firstSound: r
  lastSound: a
  rhyme: pera
  describe: Recipiente con caño para dar agua a las plantas.
  sentence: Suelta una lluvia fina sobre los geranios.
  phrase: Echo agua a las macetas con la…
  answers:
    function: para mojar las plantas
    parts: asa y caño
    material: de metal
    location: en el jardín

lawn-mower:
  text: cortacésped
  gender: m
  article: el
  accepted: [segadora]
  syllables: 4
  firstSound: k
  lastSound: d
  rhyme: huésped
  describe: Máquina que deja la hierba igualada.
  sentence: Se empuja por el jardín los sábados.
  phrase: La hierba está alta, pase el…
  answers:
    category: una máquina
    function: para igualar la hierba
    parts: motor, ruedas y cuchilla
    location: en el jardín

fence:
  text: valla
  gender: f
  article: la
  accepted: [cerca]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: playa
  describe: Fila de tablas que rodea un terreno.
  sentence: Separa el jardín del vecino.
  phrase: El caballo saltó la…
  answers:
    function: para cerrar un terreno
    material: de madera
    color: blanco
    location: en el jardín

gate:
  text: verja
  gender: f
  article: la
  accepted: [cancela, puerta, portón, reja]
  syllables: 2
  firstSound: b
  lastSound: a
  nearRhyme: percha
  describe: Entrada de barrotes de hierro a una finca.
  sentence: Chirría al abrirse.
  phrase: De noche cierran el parque con una…
  answers:
    function: para cerrar el paso
    material: de hierro
    noise: chirría
    location: en la entrada

bench:
  text: banco
  gender: m
  article: el
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: blanco
  describe: Asiento largo de calles y plazas.
  sentence: Allí charlan los jubilados al sol.
  phrase: En el parque me siento en un…
  answers:
    function: para sentarse
    material: de madera y hierro
    location: en el parque
    shape: alargada

flowerpot:
  text: maceta
  gender: f
  article: la
  accepted: [tiesto]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: seta
  describe: Recipiente de barro para una planta.
  sentence: Adorna los patios andaluces.
  phrase: Planté el geranio en una…
  answers:
    function: para plantar flores
    material: de barro
    location: en el balcón
    goesWith: con tierra

pitchfork:
  text: horca
  gender: f
  article: la
  accepted: [horquilla, bieldo]
  syllables: 2
  firstSound: o
  lastSound: a
  nearRhyme: norma
  describe: Herramienta del campo, como un tenedor gigante.
  sentence: Se usaba en la era para aventar.
  phrase: El labrador levanta la paja con la…
  answers:
    category: una herramienta
    function: para mover la paja
    parts: mango y púas
    location: en la granja

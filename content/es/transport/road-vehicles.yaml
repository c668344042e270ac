car:
  text: coche
  gender: m
  article: el
  accepted: [automóvil, auto, turismo]
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: noche
  describe: Vehículo familiar de cuatro ruedas.
  sentence: Cuesta aparcarlo en el centro.
  phrase: Meto en el garaje el…
  answers:
    category: un vehículo
    function: para viajar
    parts: volante, motor y ruedas
    location: en el garaje

taxi:
  text: taxi
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: i
  nearRhyme: casi
  describe: Coche con conductor que cobra por trayecto.
  sentence: Lleva una luz verde si va libre.
  phrase: Levantó la mano y paró un…
  answers:
    category: un transporte
    action: lleva pasajeros
    location: en la parada
    appearance: un coche con letrero

police-car:
  text: coche de policía
  gender: m
  article: el
  accepted: [coche patrulla, patrulla]
  syllables: 7
  firstSound: k
  lastSound: a
  rhyme: sandía
  describe: Vehículo con sirena que llevan los agentes.
  sentence: Persigue a los ladrones con luces azules.
  phrase: Los agentes encienden la sirena del…
  answers:
    category: un vehículo
    who: los agentes
    noise: una sirena
    location: en la comisaría

bus:
  text: autobús
  gender: m
  article: el
  accepted: [bus, autocar, guagua]
  syllables: 3
  firstSound: a
  lastSound: s
  rhyme: menús
  describe: Vehículo largo que lleva muchos pasajeros por carretera.
  sentence: Se pulsa un botón para bajarse.
  phrase: En la parada espero el…
  answers:
    category: un transporte
    action: lleva pasajeros
    location: en la parada
    size: muy grande

truck:
  text: camioneta
  gender: f
  article: la
  accepted: [ranchera, todoterreno]
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: seta
  describe: Vehículo con una caja abierta detrás.
  sentence: En la finca lleva sacos y herramientas.
  phrase: El ranchero carga la paja en su…
  answers:
    category: un vehículo
    function: para llevar carga
    parts: cabina y caja
    location: en el campo

van:
  text: furgoneta
  gender: f
  article: la
  accepted: [furgón]
  syllables: 4
  firstSound: f
  lastSound: a
  rhyme: seta
  describe: Vehículo cerrado y mediano para llevar mercancía.
  sentence: Se alquila para una mudanza pequeña.
  phrase: El repartidor aparca su…
  answers:
    category: un vehículo
    function: para llevar carga
    who: los repartidores
    color: blanco

ambulance:
  text: ambulancia
  gender: f
  article: la
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: distancia
  describe: Vehículo que lleva heridos al hospital.
  sentence: Los coches se apartan al oírla.
  phrase: Hay un herido, llamen a una…
  answers:
    category: un vehículo
    function: para llevar heridos
    noise: una sirena
    when: en una urgencia

fire-truck:
  text: camión de bomberos
  gender: m
  article: el
  accepted: [coche de bomberos, camión]
  syllables: 6
  firstSound: k
  lastSound: s
  rhyme: sombreros
  describe: Vehículo rojo con escalera y mangueras.
  sentence: Sale del parque con la sirena puesta.
  phrase: Al incendio llegó el…
  answers:
    category: un vehículo
    function: para apagar fuegos
    color: rojo
    noise: una sirena

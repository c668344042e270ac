tractor:
  text: tractor
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: tambor
  describe: Vehículo del campo con grandes ruedas traseras.
  sentence: Va despacio por la carretera del pueblo.
  phrase: El agricultor ara con el…
  answers:
    category: un vehículo
    function: para arar
    who: los agricultores
    location: en el campo

bulldozer:
  text: excavadora
  gender: f
  article: la
  accepted: [buldócer, pala]
  syllables: 5
  firstSound: e
  lastSound: a
  rhyme: lavadora
  describe: Máquina de obra que mueve tierra.
  sentence: Allana el solar antes de construir.
  phrase: Abrieron la zanja con una…
  answers:
    category: una máquina
    function: para mover tierra
    color: amarillo
    location: en la obra

crane:
  text: grúa
  gender: f
  article: la
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: continúa
  describe: Máquina muy alta que levanta cargas.
  sentence: Asoma sobre los edificios en construcción.
  phrase: Subieron las vigas con la…
  answers:
    category: una máquina
    function: para levantar cargas
    parts: torre, brazo y gancho
    location: en la obra

train:
  text: tren
  gender: m
  article: el
  accepted: [ferrocarril, locomotora]
  syllables: 1
  firstSound: t
  lastSound: n
  rhyme: sartén
  describe: Fila de vagones que va sobre raíles.
  sentence: Se espera en el andén.
  phrase: Por la vía viene el…
  answers:
    category: un transporte
    parts: máquina y vagones
    location: en la estación
    noise: traquetea

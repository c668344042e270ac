suitcase:
  text: maleta
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: seta
  describe: Equipaje con asa y ruedas.
  sentence: Se factura en el aeropuerto.
  phrase: Mañana viajo, voy a hacer la…
  answers:
    function: para llevar la ropa
    parts: asa y ruedas
    when: en los viajes
    shape: rectangular

tire:
  text: rueda
  gender: f
  article: la
  accepted: [neumático]
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: moneda
  describe: Pieza redonda de goma que sostiene el coche.
  sentence: En el maletero va una de repuesto.
  phrase: Se me ha pinchado una…
  answers:
    shape: redonda
    material: de goma
    color: negro
    location: en el coche

steering-wheel:
  text: volante
  gender: m
  article: el
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: desodorante
  describe: Aro con el que se dirige el coche.
  sentence: En su centro está el claxon.
  phrase: Conduzca con las dos manos al…
  answers:
    function: para conducir
    shape: redonda
    location: en el coche
    who: los conductores

traffic-light:
  text: semáforo
  gender: m
  article: el
  syllables: 4
  firstSound: s
  lastSound: o
  nearRhyme: pájaro
  describe: Poste con tres luces que regula el tráfico.
  sentence: Cuando está verde, se puede cruzar.
  phrase: Se puso en rojo el…
  answers:
    function: para regular el tráfico
    color: rojo, ámbar y verde
    location: en los cruces
    parts: poste y tres luces

gas-pump:
  text: surtidor
  gender: m
  article: el
  accepted: [surtidor de gasolina]
  syllables: 3
  firstSound: s
  lastSound: r
  rhyme: tambor
  describe: Aparato con manguera que echa combustible.
  sentence: Va marcando los litros y el precio.
  phrase: Para repostar, descuelgo la manguera del…
  answers:
    function: para repostar
    parts: manguera y contador
    location: en la gasolinera
    who: los conductores

traffic-cone:
  text: cono
  gender: m
  article: el
  accepted: [cono de tráfico]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: mono
  describe: Señal naranja y puntiaguda sobre el asfalto.
  sentence: Puesto en fila con otros, corta un carril.
  phrase: Señalaron el bache con un…
  answers:
    function: para señalar obras
    color: naranja y blanco
    material: de plástico
    location: en la carretera

map:
  text: mapa
  gender: m
  article: el
  accepted: [plano]
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: tapa
  describe: Dibujo de un territorio con sus carreteras.
  sentence: Una vez abierto, cuesta volver a doblarlo.
  phrase: Busque el pueblo en el…
  answers:
    function: para orientarse
    material: de papel
    when: en los viajes
    goesWith: con una brújula

airplane:
  text: avión
  gender: m
  article: el
  accepted: [aeroplano]
  syllables: 2
  firstSound: a
  lastSound: n
  rhyme: melón
  describe: Vehículo con alas que lleva pasajeros.
  sentence: Al despegar se taponan los oídos.
  phrase: En el aeropuerto cogemos el…
  answers:
    category: un transporte
    action: vuela
    parts: alas, cola y motores
    location: en el aeropuerto

helicopter:
  text: helicóptero
  gender: m
  article: el
  syllables: 5
  firstSound: e
  lastSound: o
  nearRhyme: termómetro
  describe: Aparato que vuela con aspas en el techo.
  sentence: Vigila el tráfico desde el aire.
  phrase: Rescataron al montañero en…
  answers:
    category: un transporte
    action: vuela
    parts: aspas y cabina
    when: en los rescates

rocket:
  text: cohete
  gender: m
  article: el
  accepted: [nave espacial]
  syllables: 3
  firstSound: k
  lastSound: e
  rhyme: filete
  describe: Vehículo que sube al espacio echando fuego.
  sentence: Despega tras la cuenta atrás.
  phrase: Fueron a la Luna en un…
  answers:
    function: para viajar al espacio
    who: los astronautas
    shape: puntiaguda
    noise: ruge

hot-air-balloon:
  text: globo aerostático
  gender: m
  article: el
  accepted: [globo]
  syllables: 8
  firstSound: g
  lastSound: o
  rhyme: simpático
  describe: Gran bolsa de aire caliente con una cesta.
  sentence: Lleva pasajeros despacio sobre los campos.
  phrase: Volamos en la barquilla de un…
  answers:
    action: flota
    parts: tela, quemador y cesta
    location: en el cielo
    color: de muchos colores

parachute:
  text: paracaídas
  gender: m
  article: el
  syllables: 5
  firstSound: p
  lastSound: s
  rhyme: comidas
  describe: Tela que frena a quien salta del avión.
  sentence: Se abre tirando de una anilla.
  phrase: Saltó del avión en…
  answers:
    function: para bajar despacio
    parts: tela y cuerdas
    wear: en la espalda
    location: en el cielo

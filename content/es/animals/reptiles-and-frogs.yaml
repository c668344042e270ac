turtle:
  text: tortuga
  gender: f
  article: la
  accepted: [galápago]
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: oruga
  describe: Reptil lento con caparazón.
  sentence: Si se asusta, esconde la cabeza.
  phrase: La liebre y la…
  answers:
    category: un reptil
    parts: un caparazón
    action: anda despacio
    feel: duro

snake:
  text: serpiente
  gender: f
  article: la
  accepted: [culebra]
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: frente
  describe: Reptil largo que se arrastra y silba.
  sentence: Se enrosca y muda la piel.
  phrase: La cobra es un tipo de…
  answers:
    category: un reptil
    shape: larga y fina
    action: se arrastra
    noise: silba

lizard:
  text: lagarto
  gender: m
  article: el
  accepted: [lagartija]
  syllables: 3
  firstSound: l
  lastSound: o
  rhyme: cuarto
  describe: Reptil verde de cuatro patas y cola larga.
  sentence: Pasa horas quieto sobre una piedra.
  phrase: Toma el sol como un…
  answers:
    category: un reptil
    color: verde
    action: toma el sol
    location: en el campo

frog:
  text: rana
  gender: f
  article: la
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: lana
  describe: Animal verde que salta y croa.
  sentence: De pequeña fue un renacuajo.
  phrase: Un plato de ancas de…
  answers:
    color: verde
    noise: croa
    action: da brincos
    location: en las charcas

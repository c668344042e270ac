bird:
  text: pájaro
  gender: m
  article: el
  accepted: [ave, martín pescador]
  syllables: 3
  firstSound: p
  lastSound: o
  nearRhyme: plátano
  describe: Animal pequeño con plumas que vuela y canta.
  sentence: Se le oye piar al amanecer.
  phrase: En la rama canta un…
  answers:
    parts: pico, alas y plumas
    action: vuela
    noise: pía
    location: en los árboles

owl:
  text: búho
  gender: m
  article: el
  accepted: [lechuza, mochuelo, cárabo]
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: dúo
  describe: Ave nocturna de ojos enormes.
  sentence: Caza ratones en la oscuridad.
  phrase: De noche ulula el…
  answers:
    category: un ave
    appearance: ojos enormes
    action: caza de noche
    location: en el bosque

parrot:
  text: loro
  gender: m
  article: el
  accepted: [papagayo, guacamayo]
  syllables: 2
  firstSound: l
  lastSound: o
  rhyme: toro
  describe: Ave de colores que repite palabras.
  sentence: El pirata lo lleva al hombro.
  phrase: Lo repite todo como un…
  answers:
    category: un ave
    color: de muchos colores
    action: repite palabras
    location: en la selva

penguin:
  text: pingüino
  gender: m
  article: el
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: vino
  describe: Ave blanca y negra que vive entre hielos.
  sentence: Camina balanceándose y nada muy bien.
  phrase: Parece que lleva frac el…
  answers:
    category: un ave
    color: blanco y negro
    location: en el hielo
    action: nada y bucea

swan:
  text: cisne
  gender: m
  article: el
  syllables: 2
  firstSound: θ
  lastSound: e
  nearRhyme: chisme
  describe: Ave blanca y elegante, de cuello largo.
  sentence: Se desliza por el estanque del parque.
  phrase: El patito feo se convirtió en…
  answers:
    category: un ave
    color: blanco
    appearance: cuello muy largo
    location: en el estanque

hawk:
  text: halcón
  gender: m
  article: el
  accepted: [gavilán, aguilucho]
  syllables: 2
  firstSound: a
  lastSound: n
  rhyme: melón
  describe: Ave rapaz muy veloz, usada en cetrería.
  sentence: Se lanza en picado sobre su presa.
  phrase: Al guante del cetrero vuelve el…
  answers:
    category: un ave
    parts: pico, alas y garras
    action: caza al vuelo
    location: en el cielo

beach:
  text: playa
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: valla
  describe: Orilla de arena junto al mar.
  sentence: En agosto se llena de sombrillas.
  phrase: En primera línea de…
  answers:
    happens: se toma el sol
    parts: arena y olas
    when: en verano
    location: en la costa

pool:
  text: piscina
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: harina
  describe: Estanque con cloro para nadar.
  sentence: La municipal abre en junio.
  phrase: Del trampolín salto a la…
  answers:
    function: para nadar
    smell: a cloro
    shape: rectangular
    when: en verano

well:
  text: pozo
  gender: m
  article: el
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: trozo
  describe: Hoyo profundo para sacar agua.
  sentence: El cubo sube con cuerda y polea.
  phrase: Mi gozo en un…
  answers:
    function: para sacar agua
    parts: cubo, cuerda y polea
    material: de piedra
    shape: redonda y honda

city:
  text: ciudad
  gender: f
  article: la
  syllables: 2
  firstSound: θ
  lastSound: d
  rhyme: verdad
  describe: Población grande, con muchos edificios.
  sentence: En hora punta se llena de atascos.
  phrase: Se mudó del campo a la…
  answers:
    parts: calles y edificios
    size: muy grande
    noise: tráfico y sirenas
    happens: vive mucha gente

book:
  text: libro
  gender: m
  article: el
  syllables: 2
  firstSound: l
  lastSound: o
  nearRhyme: litro
  describe: Páginas encuadernadas para leer.
  sentence: Se toma prestado en la biblioteca.
  phrase: Estoy leyendo un buen…
  answers:
    function: para leer
    material: de papel
    parts: tapas y páginas
    location: en la biblioteca

newspaper:
  text: periódico
  gender: m
  article: el
  accepted: [diario, prensa]
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: metódico
  describe: Hojas impresas con las noticias del día.
  sentence: Se hojea en el bar con el café.
  phrase: En el quiosco compro el…
  answers:
    function: para leer las noticias
    material: de papel
    location: en el quiosco
    when: por la mañana

camera:
  text: cámara
  gender: f
  article: la
  accepted: [cámara de fotos]
  syllables: 3
  firstSound: k
  lastSound: a
  nearRhyme: lámpara
  describe: Aparato para hacer fotos.
  sentence: El turista la lleva colgada al cuello.
  phrase: Sonría y mire a la…
  answers:
    function: para hacer fotos
    parts: objetivo y disparador
    when: en los viajes
    noise: un chasquido

binoculars:
  text: prismáticos
  gender: m
  article: los
  accepted: [gemelos, binoculares]
  syllables: 4
  firstSound: p
  lastSound: s
  rhyme: simpáticos
  describe: Dos tubos con lentes para ver de lejos.
  sentence: El guarda vigila el monte con ellos.
  phrase: Observo las aves con unos…
  answers:
    function: para ver de lejos
    parts: dos tubos con lentes
    wear: en el cuello
    when: en las excursiones

telescope:
  text: telescopio
  gender: m
  article: el
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: microscopio
  describe: Tubo con lentes para observar los astros.
  sentence: Con él se ven los cráteres lunares.
  phrase: Miro las estrellas por el…
  answers:
    function: para ver las estrellas
    parts: tubo y trípode
    who: los astrónomos
    when: por la noche

easel:
  text: caballete
  gender: m
  article: el
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: filete
  describe: Soporte de tres patas para pintar cuadros.
  sentence: El artista lo planta frente al paisaje.
  phrase: El pintor pone el lienzo en el…
  answers:
    function: para sujetar el lienzo
    who: los pintores
    material: de madera
    parts: tres patas

yarn:
  text: lana
  gender: f
  article: la
  accepted: [ovillo, madeja]
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: rana
  describe: Hebra gruesa para hacer punto.
  sentence: Con ella se tejen las bufandas.
  phrase: Las ovejas nos dan…
  answers:
    function: para hacer punto
    source: de la oveja
    feel: suave
    goesWith: con dos agujas

thread:
  text: hilo
  gender: m
  article: el
  accepted: [bobina, carrete]
  syllables: 2
  firstSound: i
  lastSound: o
  rhyme: kilo
  describe: Hebra fina para coser.
  sentence: Se moja su punta para pasarlo.
  phrase: Enhebro la aguja con el…
  answers:
    function: para coser
    material: de algodón
    goesWith: con una aguja
    location: en el costurero

sewing-machine:
  text: máquina de coser
  gender: f
  article: la
  syllables: 6
  firstSound: m
  lastSound: r
  rhyme: comer
  describe: Aparato con aguja y pedal que da puntadas.
  sentence: Con ella se hace un dobladillo enseguida.
  phrase: La modista pisa el pedal de la…
  answers:
    function: para hacer ropa
    parts: aguja, rueda y pedal
    who: las modistas
    noise: traquetea

pen:
  text: bolígrafo
  gender: m
  article: el
  accepted: [boli]
  syllables: 4
  firstSound: b
  lastSound: o
  nearRhyme: audífono
  describe: Utensilio de tinta para escribir.
  sentence: En el banco está atado con una cadena.
  phrase: Para firmar, tome este…
  answers:
    function: para escribir
    parts: punta y tinta
    color: azul
    location: en el estuche

pencil:
  text: lápiz
  gender: m
  article: el
  accepted: [lapicero]
  syllables: 2
  firstSound: l
  lastSound: θ
  nearRhyme: fácil
  describe: Utensilio de madera con mina.
  sentence: Lo que escribe se puede borrar.
  phrase: Saco punta al…
  answers:
    function: para dibujar
    material: de madera
    parts: mina y goma
    location: en el estuche

eraser:
  text: goma
  gender: f
  article: la
  accepted: [goma de borrar, borrador]
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: paloma
  describe: Pieza blanda que quita las marcas de lápiz.
  sentence: Deja miguitas sobre el papel.
  phrase: Lápiz, sacapuntas y…
  answers:
    function: para corregir
    feel: blando
    goesWith: con un lápiz
    location: en el estuche

ruler:
  text: regla
  gender: f
  article: la
  syllables: 2
  firstSound: r
  lastSound: a
  nearRhyme: tecla
  describe: Listón con centímetros para trazar rectas.
  sentence: Con ella se hacen los márgenes del cuaderno.
  phrase: Escuadra, cartabón y…
  answers:
    function: para medir
    shape: larga y plana
    material: de madera
    location: en el colegio

scissors:
  text: tijeras
  gender: f
  article: las
  accepted: [tijera]
  syllables: 3
  firstSound: t
  lastSound: s
  rhyme: escaleras
  describe: Dos hojas cruzadas que cortan papel o tela.
  sentence: El peluquero las maneja con soltura.
  phrase: Recorto el papel con las…
  answers:
    function: para cortar
    parts: dos hojas
    material: de metal
    location: en el costurero

stapler:
  text: grapadora
  gender: f
  article: la
  syllables: 4
  firstSound: g
  lastSound: a
  rhyme: lavadora
  describe: Aparato que une folios con un alambre doblado.
  sentence: Se aprieta sobre la esquina de los papeles.
  phrase: Uno los folios apretando la…
  answers:
    function: para unir papeles
    material: de metal
    noise: un chasquido
    location: en la oficina

paper-clip:
  text: clip
  gender: m
  article: el
  syllables: 1
  firstSound: k
  lastSound: p
  describe: Alambre doblado que sujeta papeles.
  sentence: Se pone y se quita deslizándolo.
  phrase: Sujete la foto al impreso con un…
  answers:
    function: para unir papeles
    material: de alambre
    size: pequeño
    location: en la oficina

tape:
  text: celo
  gender: m
  article: el
  accepted: [cinta adhesiva, fixo]
  syllables: 2
  firstSound: θ
  lastSound: o
  rhyme: pelo
  describe: Tira transparente que pega papel.
  sentence: Cuesta encontrar su punta en el rollo.
  phrase: Pego el papel de regalo con…
  answers:
    function: para pegar
    color: transparente
    shape: de rollo
    feel: pegajoso

thumbtack:
  text: chincheta
  gender: f
  article: la
  syllables: 3
  firstSound: tʃ
  lastSound: a
  rhyme: seta
  describe: Clavito que se hunde con el pulgar.
  sentence: Sujeta los avisos en el tablón.
  phrase: Clavo la nota al corcho con una…
  answers:
    function: para sujetar notas
    parts: cabeza y punta
    action: pincha
    location: en el tablón

notebook:
  text: cuaderno
  gender: m
  article: el
  accepted: [libreta, bloc]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: invierno
  describe: Hojas unidas con espiral para escribir.
  sentence: Puede ser de rayas o de cuadros.
  phrase: El niño hace los deberes en su…
  answers:
    function: para escribir
    material: de papel
    parts: hojas y espiral
    location: en el colegio

folder:
  text: carpeta
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: seta
  describe: Cubierta de cartón para guardar papeles.
  sentence: En ella se llevan los informes al médico.
  phrase: Guardo los apuntes en una…
  answers:
    function: para ordenar documentos
    material: de cartón
    shape: rectangular
    location: en la oficina

calendar:
  text: calendario
  gender: m
  article: el
  accepted: [almanaque]
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: armario
  describe: Muestra los días y meses del año.
  sentence: Trae los festivos en rojo.
  phrase: Marque la fecha en el…
  answers:
    function: para saber la fecha
    parts: meses y días
    material: de papel
    location: en la pared

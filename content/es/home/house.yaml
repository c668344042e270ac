door:
  text: puerta
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: huerta
  describe: Se abre para entrar en una habitación.
  sentence: Con la corriente se cierra de golpe.
  phrase: Están llamando a la…
  answers:
    function: para entrar y salir
    material: de madera
    parts: pomo y bisagras
    shape: rectangular

window:
  text: ventana
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: rana
  describe: Hueco con cristales en la pared.
  sentence: Se abre por la mañana para airear.
  phrase: Me asomo a la…
  answers:
    action: deja pasar la luz
    parts: marco y cristales
    goesWith: con cortinas
    location: en la pared

stairs:
  text: escaleras
  gender: f
  article: las
  accepted: [escalera]
  syllables: 4
  firstSound: e
  lastSound: s
  rhyme: tijeras
  describe: Peldaños que llevan de un piso a otro.
  sentence: Se bajan agarrándose a la barandilla.
  phrase: Suba en ascensor o por las…
  answers:
    function: para subir y bajar
    parts: peldaños y barandilla
    location: en el portal
    material: de madera

fireplace:
  text: chimenea
  gender: f
  article: la
  accepted: [hogar]
  syllables: 4
  firstSound: tʃ
  lastSound: a
  rhyme: idea
  describe: Hueco del salón donde arde la leña.
  sentence: En invierno todos se sientan delante.
  phrase: En el salón, echo leña a la…
  answers:
    function: para calentar la casa
    material: de ladrillo
    goesWith: con leña
    when: en invierno

roof:
  text: tejado
  gender: m
  article: el
  accepted: [techo]
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: helado
  describe: Cubierta inclinada de una casa.
  sentence: Ahí se coloca la antena.
  phrase: Empezar la casa por el…
  answers:
    function: para proteger de la lluvia
    location: sobre la casa
    shape: inclinada
    goesWith: con la chimenea

doorknob:
  text: pomo
  gender: m
  article: el
  accepted: [picaporte, tirador]
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: lomo
  describe: Bola que se gira para abrir la puerta.
  sentence: El de latón brilla al frotarlo.
  phrase: Para abrir la puerta, gire el…
  answers:
    function: para abrir la puerta
    shape: redonda
    material: de metal
    color: dorado

doorbell:
  text: timbre
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: e
  rhyme: mimbre
  describe: Botón que suena para llamar a una casa.
  sentence: Al oírlo, el perro ladra.
  phrase: El cartero toca el…
  answers:
    function: para llamar
    location: en la entrada
    who: las visitas
    noise: dos campanadas

key:
  text: llave
  gender: f
  article: la
  syllables: 2
  firstSound: ʝ
  lastSound: e
  rhyme: nave
  describe: Pieza de metal que abre la cerradura.
  sentence: En la ferretería hacen copias.
  phrase: Cierre la puerta con…
  answers:
    function: para abrir la puerta
    material: de metal
    wear: en el bolsillo
    goesWith: con la cerradura

keyhole:
  text: cerradura
  gender: f
  article: la
  accepted: [ojo de la cerradura]
  syllables: 4
  firstSound: θ
  lastSound: a
  rhyme: pintura
  describe: Mecanismo de la puerta donde entra la llave.
  sentence: Se cambia después de un robo.
  phrase: Meto la llave en la…
  answers:
    location: en la puerta
    material: de metal
    goesWith: con una llave
    function: para proteger la casa

lock:
  text: candado
  gender: m
  article: el
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: helado
  describe: Cierre portátil con arco y llave.
  sentence: Se pone en la taquilla del gimnasio.
  phrase: Ato la bici con cadena y…
  answers:
    function: para evitar robos
    material: de metal
    goesWith: con una cadena
    size: pequeño

doormat:
  text: felpudo
  gender: m
  article: el
  accepted: [alfombrilla]
  syllables: 3
  firstSound: f
  lastSound: o
  rhyme: embudo
  describe: Estera áspera delante de la puerta.
  sentence: Hay quien esconde la llave debajo.
  phrase: Límpiese los pies en el…
  answers:
    function: para limpiarse los zapatos
    feel: áspero
    location: en la entrada
    shape: rectangular

radiator:
  text: radiador
  gender: m
  article: el
  accepted: [calefacción]
  syllables: 3
  firstSound: r
  lastSound: r
  rhyme: tambor
  describe: Aparato de hierro que calienta la habitación.
  sentence: Encima se secan los calcetines en invierno.
  phrase: Calienta poco, hay que purgar el…
  answers:
    function: para calentar la casa
    material: de metal
    feel: caliente
    goesWith: con la caldera

fire-extinguisher:
  text: extintor
  gender: m
  article: el
  syllables: 3
  firstSound: e
  lastSound: r
  rhyme: tambor
  describe: Bombona roja para apagar fuegos.
  sentence: Cuelga en la pared del garaje.
  phrase: ¡Fuego! Traigan el…
  answers:
    function: para apagar fuegos
    color: rojo
    parts: bombona y manguera
    location: en el portal

desk:
  text: escritorio
  gender: m
  article: el
  accepted: [mesa, mesa de despacho]
  syllables: 4
  firstSound: e
  lastSound: o
  rhyme: dormitorio
  describe: Mueble con cajones para estudiar o trabajar.
  sentence: Encima se amontonan los papeles.
  phrase: En el despacho, abro el cajón del…
  answers:
    category: un mueble
    function: para trabajar
    parts: tablero y cajones
    location: en la oficina

filing-cabinet:
  text: archivador
  gender: m
  article: el
  accepted: [fichero]
  syllables: 4
  firstSound: a
  lastSound: r
  rhyme: tambor
  describe: Mueble metálico para ordenar documentos.
  sentence: Sus carpetas van por orden alfabético.
  phrase: Guarde el expediente en el…
  answers:
    category: un mueble
    function: para ordenar documentos
    material: de metal
    location: en la oficina

calculator:
  text: calculadora
  gender: f
  article: la
  syllables: 5
  firstSound: k
  lastSound: a
  rhyme: lavadora
  describe: Aparato con teclas para hacer cuentas.
  sentence: Ayuda a dividir la factura entre todos.
  phrase: Sumo y resto con la…
  answers:
    function: para hacer cuentas
    parts: teclas y pantalla
    who: los contables
    location: en la oficina

typewriter:
  text: máquina de escribir
  gender: f
  article: la
  syllables: 7
  firstSound: m
  lastSound: r
  rhyme: dormir
  describe: Aparato antiguo con teclas, cinta y rodillo.
  sentence: Sonaba una campanilla al acabar la línea.
  phrase: La mecanógrafa teclea en la…
  answers:
    function: para redactar cartas
    parts: teclas, cinta y rodillo
    noise: traquetea
    location: en la oficina

globe:
  text: bola del mundo
  gender: f
  article: la
  accepted: [globo terráqueo, globo]
  syllables: 5
  firstSound: b
  lastSound: o
  rhyme: segundo
  describe: Esfera giratoria con todos los países.
  sentence: En clase se giraba con el dedo.
  phrase: Busco un país haciendo girar la…
  answers:
    function: para aprender geografía
    shape: redonda
    action: da vueltas
    location: en el colegio

magnifying-glass:
  text: lupa
  gender: f
  article: la
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: ocupa
  describe: Lente con mango que aumenta las cosas.
  sentence: Ayuda a leer la letra pequeña.
  phrase: Lo mira todo con…
  answers:
    function: para ver más grande
    parts: lente y mango
    who: los detectives
    shape: redonda

computer:
  text: ordenador
  gender: m
  article: el
  accepted: [computadora]
  syllables: 4
  firstSound: o
  lastSound: r
  rhyme: tambor
  describe: Máquina con pantalla, teclado y ratón.
  sentence: Si se cuelga, hay que reiniciarlo.
  phrase: El informático me arregló el…
  answers:
    category: un aparato
    function: para trabajar
    parts: pantalla, teclado y ratón
    location: en la oficina

laptop:
  text: portátil
  gender: m
  article: el
  accepted: [ordenador, ordenador portátil]
  syllables: 3
  firstSound: p
  lastSound: l
  nearRhyme: fácil
  describe: Equipo informático que se cierra como un libro.
  sentence: Con él se trabaja en el tren.
  phrase: Tengo un equipo de sobremesa y otro…
  answers:
    function: para trabajar
    parts: teclas y pantalla
    action: se pliega
    when: en los viajes

keyboard:
  text: teclado
  gender: m
  article: el
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: helado
  describe: Parte del ordenador con las letras.
  sentence: Entre sus botones se cuelan las migas.
  phrase: Pantalla, ratón y…
  answers:
    function: para escribir
    parts: letras y números
    shape: rectangular
    goesWith: con el ratón

printer:
  text: impresora
  gender: f
  article: la
  syllables: 4
  firstSound: i
  lastSound: a
  rhyme: lavadora
  describe: Aparato que pasa documentos del ordenador al papel.
  sentence: A veces se le atasca un folio.
  phrase: Se acabó la tinta de la…
  answers:
    category: un aparato
    function: para sacar copias
    goesWith: con papel y tinta
    location: en la oficina

cell-phone:
  text: móvil
  gender: m
  article: el
  accepted: [teléfono, teléfono móvil]
  syllables: 2
  firstSound: m
  lastSound: l
  nearRhyme: dócil
  describe: Aparato de bolsillo para llamar y enviar mensajes.
  sentence: Se pone a cargar cada noche.
  phrase: Mándeme un mensaje al…
  answers:
    function: para llamar
    wear: en el bolsillo
    parts: pantalla y cámara
    goesWith: con un cargador

telephone:
  text: teléfono
  gender: m
  article: el
  accepted: [fijo]
  syllables: 4
  firstSound: t
  lastSound: o
  nearRhyme: médico
  describe: Aparato con auricular y cable para llamar.
  sentence: Cuando suena, se descuelga y se contesta.
  phrase: Deme su número de…
  answers:
    function: para llamar
    parts: auricular, disco y cable
    noise: un timbre fuerte
    location: en el salón

remote:
  text: mando
  gender: m
  article: el
  accepted: [mando a distancia]
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: blando
  describe: Aparato con botones para manejar la tele.
  sentence: Se pierde entre los cojines del sofá.
  phrase: Para cambiar de canal, páseme el…
  answers:
    function: para cambiar de canal
    parts: botones y pilas
    goesWith: con la televisión
    location: en el salón

headphones:
  text: auriculares
  gender: m
  article: los
  accepted: [cascos]
  syllables: 5
  firstSound: a
  lastSound: s
  rhyme: collares
  describe: Altavoces pequeños que van sobre las orejas.
  sentence: Muchos viajeros los llevan en el metro.
  phrase: Para oír música me pongo los…
  answers:
    function: para escuchar música
    wear: en las orejas
    parts: diadema y cable
    goesWith: con el móvil

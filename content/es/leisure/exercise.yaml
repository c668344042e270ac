dumbbell:
  text: pesa
  gender: f
  article: la
  accepted: [mancuerna, pesas]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: mesa
  describe: Barra con discos para hacer músculo.
  sentence: Se sube y se baja doblando el brazo.
  phrase: En el gimnasio levanto una…
  answers:
    function: para hacer músculo
    material: de hierro
    parts: barra y discos
    location: en el gimnasio

treadmill:
  text: cinta
  gender: f
  article: la
  accepted: [cinta de correr]
  syllables: 2
  firstSound: θ
  lastSound: a
  rhyme: tinta
  describe: Máquina para correr en el mismo sitio.
  sentence: Su velocidad se sube con un botón.
  phrase: En el gimnasio corro en la…
  answers:
    function: para hacer ejercicio
    category: una máquina
    location: en el gimnasio
    parts: banda y pantalla

jump-rope:
  text: comba
  gender: f
  article: la
  accepted: [cuerda, saltador]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: bomba
  describe: Cordel con dos mangos para dar brincos.
  sentence: En el recreo la giraban cantando.
  phrase: Las niñas saltan a la…
  answers:
    category: un juguete
    parts: cordel y mangos
    action: da vueltas
    when: en el recreo

skateboard:
  text: monopatín
  gender: m
  article: el
  syllables: 4
  firstSound: m
  lastSound: n
  rhyme: delfín
  describe: Tabla con cuatro ruedas para deslizarse.
  sentence: Los chavales hacen piruetas en la plaza.
  phrase: El chico salta bordillos con su…
  answers:
    function: para deslizarse
    parts: tabla y ruedas
    who: los jóvenes
    location: en el parque

skis:
  text: esquís
  gender: m
  article: los
  accepted: [esquíes]
  syllables: 2
  firstSound: e
  lastSound: s
  rhyme: país
  describe: Dos tablas largas para deslizarse por la nieve.
  sentence: Se alquilan con las botas y los bastones.
  phrase: Para bajar la pista me pongo los…
  answers:
    function: para deslizarse
    location: en la nieve
    wear: en los pies
    shape: larga y plana

ice-skates:
  text: patines
  gender: m
  article: los
  accepted: [patines de hielo]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: calcetines
  describe: Botas con cuchilla para el hielo.
  sentence: En Navidad se alquilan en la pista.
  phrase: Me deslizo por el hielo con los…
  answers:
    function: para deslizarse
    parts: bota y cuchilla
    location: en el hielo
    wear: en los pies

surfboard:
  text: tabla de surf
  gender: f
  article: la
  accepted: [tabla]
  syllables: 4
  firstSound: t
  lastSound: f
  nearRhyme: sur
  describe: Plancha para deslizarse sobre las olas.
  sentence: Los jóvenes la llevan bajo el brazo.
  phrase: Coge olas con su…
  answers:
    function: para coger olas
    shape: larga y plana
    action: flota
    location: en la playa

sled:
  text: trineo
  gender: m
  article: el
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: paseo
  describe: Vehículo que se desliza por la nieve.
  sentence: Los niños se tiran con él ladera abajo.
  phrase: Los renos tiran del…
  answers:
    function: para deslizarse
    material: de madera
    location: en la nieve
    when: en invierno

arrow:
  text: flecha
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: fecha
  describe: Vara con punta que dispara el arco.
  sentence: Los enamorados la dibujan atravesando un corazón.
  phrase: El arco y la…
  answers:
    parts: punta y plumas
    goesWith: con un arco
    shape: larga y fina
    action: vuela y se clava

target:
  text: diana
  gender: f
  article: la
  accepted: [blanco]
  syllables: 2
  firstSound: d
  lastSound: a
  rhyme: rana
  describe: Círculos de colores a los que se apunta.
  sentence: Su centro da la mejor puntuación.
  phrase: El dardo dio en la…
  answers:
    function: para afinar la puntería
    shape: redonda
    appearance: anillos de colores
    goesWith: con flechas

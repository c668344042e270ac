doctor:
  text: médico
  person: true
  gender: m
  article: el
  accepted: [doctor]
  syllables: 3
  firstSound: m
  lastSound: o
  nearRhyme: técnico
  describe: Profesional que examina al enfermo y receta.
  sentence: Pasa consulta en el centro de salud.
  phrase: Me encuentro mal, voy al…
  answers:
    action: cura a los enfermos
    location: en la consulta
    wear: bata blanca
    goesWith: con un fonendoscopio

nurse:
  text: enfermera
  person: true
  gender: f
  article: la
  syllables: 4
  firstSound: e
  lastSound: a
  rhyme: pera
  describe: Sanitaria que pone inyecciones y hace curas.
  sentence: Viene a la habitación a tomar la tensión.
  phrase: El médico y la…
  answers:
    action: cuida a los pacientes
    location: en el hospital
    wear: uniforme azul
    goesWith: con una jeringuilla

chef:
  text: cocinero
  person: true
  gender: m
  article: el
  accepted: [chef]
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: velero
  describe: Profesional que prepara los platos del restaurante.
  sentence: Prueba la salsa antes de servirla.
  phrase: ¡Qué rico! Felicite al…
  answers:
    action: prepara la comida
    location: en el restaurante
    wear: gorro alto y blanco
    goesWith: con ollas y sartenes

waiter:
  text: camarero
  person: true
  gender: m
  article: el
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: velero
  describe: Profesional que sirve las mesas del bar.
  sentence: Se le deja una propina.
  phrase: Pida la cuenta al…
  answers:
    action: sirve las mesas
    location: en el bar
    wear: chaleco y pajarita
    goesWith: con una bandeja

firefighter:
  text: bombero
  person: true
  gender: m
  article: el
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: velero
  describe: Profesional que apaga incendios.
  sentence: Llega en un camión rojo con sirena.
  phrase: Del incendio lo rescató un…
  answers:
    action: apaga fuegos
    wear: casco y botas
    goesWith: con una manguera
    when: en un incendio

police-officer:
  text: policía
  person: true
  gender: m
  article: el
  accepted: [agente, guardia]
  syllables: 4
  firstSound: p
  lastSound: a
  rhyme: sandía
  describe: Persona de uniforme que detiene a los delincuentes.
  sentence: Patrulla las calles y pide la documentación.
  phrase: Al ladrón lo esposó un…
  answers:
    action: detiene a los ladrones
    location: en la comisaría
    wear: uniforme azul
    goesWith: con una placa

farmer:
  text: granjero
  person: true
  gender: m
  article: el
  accepted: [agricultor, campesino, labrador]
  syllables: 3
  firstSound: g
  lastSound: o
  rhyme: velero
  describe: Hombre que cría gallinas, vacas y cerdos.
  sentence: Madruga para ordeñar y recoger los huevos.
  phrase: Del corral y el establo cuida el…
  answers:
    action: cría animales
    location: en el campo
    wear: peto y sombrero
    goesWith: con un tractor

teacher:
  text: maestra
  person: true
  gender: f
  article: la
  accepted: [profesora]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: muestra
  describe: Mujer que enseña en la escuela.
  sentence: Explica la lección en la pizarra.
  phrase: En la escuela nos enseñaba la…
  answers:
    action: da clase
    location: en el colegio
    who: los alumnos
    goesWith: con una pizarra

judge:
  text: jueza
  person: true
  gender: f
  article: la
  accepted: [juez, magistrada]
  syllables: 2
  firstSound: x
  lastSound: a
  rhyme: cereza
  describe: Mujer con toga que dicta sentencia.
  sentence: Pide silencio en la sala con el mazo.
  phrase: Lo declaró inocente la señora…
  answers:
    action: dicta sentencia
    location: en el tribunal
    wear: toga negra
    goesWith: con un mazo

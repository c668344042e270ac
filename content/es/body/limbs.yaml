shoulder:
  text: hombro
  gender: m
  article: el
  syllables: 2
  firstSound: o
  lastSound: o
  nearRhyme: hombre
  describe: Articulación entre el brazo y el tronco.
  sentence: De él se cuelga el bolso.
  phrase: Hay que arrimar el…
  answers:
    category: una articulación
    function: para levantar el brazo
    location: junto al cuello
    shape: redondeada

arm:
  text: brazo
  gender: m
  article: el
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: lazo
  describe: Va del hombro a la mano.
  sentence: En él se toma la tensión.
  phrase: Los novios pasean cogidos del…
  answers:
    category: una extremidad
    parts: codo y muñeca
    function: para llevar cosas
    goesWith: con la manga

elbow:
  text: codo
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: todo
  describe: Articulación en mitad del brazo.
  sentence: Se apoya en la barra del bar.
  phrase: Le gusta empinar el…
  answers:
    category: una articulación
    function: para doblar el brazo
    shape: puntiaguda
    feel: duro

hand:
  text: mano
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: piano
  describe: Tiene una palma y cinco dedos.
  sentence: Se estrecha al saludar.
  phrase: Para preguntar, levante la…
  answers:
    parts: palma y dedos
    function: para coger cosas
    goesWith: con un guante
    location: al final del brazo

finger:
  text: dedo
  gender: m
  article: el
  accepted: [índice]
  syllables: 2
  firstSound: d
  lastSound: o
  rhyme: miedo
  describe: Cada uno de los cinco de la mano.
  sentence: En él se lleva el anillo.
  phrase: Es feo señalar con el…
  answers:
    function: para señalar
    parts: uña y yema
    location: en la mano
    goesWith: con un anillo

thumb:
  text: pulgar
  gender: m
  article: el
  accepted: [dedo gordo]
  syllables: 2
  firstSound: p
  lastSound: r
  rhyme: collar
  describe: El más grueso de los cinco dedos.
  sentence: Se levanta para decir que todo va bien.
  phrase: Meñique, anular, corazón, índice y…
  answers:
    location: en la mano
    shape: corta y gruesa
    function: para coger cosas
    parts: uña y yema

leg:
  text: pierna
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: linterna
  describe: Va de la cadera al pie.
  sentence: Se cruza sobre la otra al sentarse.
  phrase: Esquiando se rompió una…
  answers:
    category: una extremidad
    function: para caminar
    parts: muslo, rodilla y tobillo
    goesWith: con el pantalón

knee:
  text: rodilla
  gender: f
  article: la
  syllables: 3
  firstSound: r
  lastSound: a
  rhyme: silla
  describe: Articulación en mitad de la pierna.
  sentence: A veces duele al subir escaleras.
  phrase: El menisco está en la…
  answers:
    category: una articulación
    function: para doblar la pierna
    parts: rótula y menisco
    shape: redondeada

foot:
  text: pie
  gender: m
  article: el
  syllables: 1
  firstSound: p
  lastSound: e
  rhyme: té
  describe: Parte del cuerpo que pisa el suelo.
  sentence: Se hincha tras mucho caminar.
  phrase: Bailando me pisó un…
  answers:
    function: para caminar
    parts: talón, planta y dedos
    goesWith: con un zapato
    location: al final de la pierna

toe:
  text: dedo gordo
  gender: m
  article: el
  accepted: [dedo, dedo del pie]
  syllables: 4
  firstSound: d
  lastSound: o
  rhyme: sordo
  describe: El mayor de los cinco del pie.
  sentence: Duele mucho con un ataque de gota.
  phrase: Por el calcetín roto asoma el…
  answers:
    location: en el pie
    parts: uña y yema
    function: para mantener el equilibrio
    shape: corta y gruesa

heel:
  text: talón
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: n
  rhyme: melón
  describe: Parte de atrás del pie.
  sentence: Ahí rozan los zapatos nuevos.
  phrase: Al pisar, apoye primero el…
  answers:
    location: en el pie
    shape: redondeada
    feel: duro
    function: para apoyarse

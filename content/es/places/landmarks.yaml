castle:
  text: castillo
  gender: m
  article: el
  accepted: [palacio]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: anillo
  describe: Fortaleza con torres y almenas.
  sentence: Los niños hacen uno de arena.
  phrase: La princesa vive en un…
  answers:
    category: un edificio
    parts: torres y murallas
    material: de piedra
    who: los reyes

lighthouse:
  text: faro
  gender: m
  article: el
  syllables: 2
  firstSound: f
  lastSound: o
  rhyme: claro
  describe: Torre con luz que guía a los barcos.
  sentence: De noche destella sobre el acantilado.
  phrase: A los barcos los guía el…
  answers:
    function: para guiar a los barcos
    location: en la costa
    appearance: una torre a rayas
    when: por la noche

windmill:
  text: molino
  gender: m
  article: el
  accepted: [molino de viento]
  syllables: 3
  firstSound: m
  lastSound: o
  rhyme: vino
  describe: Torre con aspas que mueve el viento.
  sentence: Allí se llevaba el trigo para hacer harina.
  phrase: El viento mueve las aspas del…
  answers:
    function: para hacer harina
    parts: torre y aspas
    location: en el campo
    goesWith: con el viento

pyramid:
  text: pirámide
  gender: f
  article: la
  syllables: 4
  firstSound: p
  lastSound: e
  nearRhyme: trámite
  describe: Monumento egipcio de caras triangulares.
  sentence: Los turistas la visitan en camello.
  phrase: Al faraón lo enterraron en una…
  answers:
    shape: triangular
    material: de piedra
    location: en el desierto
    category: un monumento

bridge:
  text: puente
  gender: m
  article: el
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: frente
  describe: Construcción para pasar sobre un río.
  sentence: Los barcos pasan por debajo.
  phrase: Cruzamos el río por el…
  answers:
    function: para cruzar
    location: sobre el río
    material: de acero
    parts: torres y cables

tunnel:
  text: túnel
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: l
  nearRhyme: dulce
  describe: Paso excavado que atraviesa una montaña.
  sentence: Al entrar se encienden los faros.
  phrase: La luz al final del…
  answers:
    function: para atravesar montañas
    appearance: largo y oscuro
    location: en la carretera
    shape: de arco

stadium:
  text: estadio
  gender: m
  article: el
  accepted: [campo, campo de fútbol]
  syllables: 3
  firstSound: e
  lastSound: o
  rhyme: radio
  describe: Gran recinto deportivo con gradas.
  sentence: Los domingos ruge con cada gol.
  phrase: La afición llenó el…
  answers:
    happens: se juegan partidos
    parts: gradas y césped
    size: muy grande
    noise: gritos y aplausos

ketchup:
  text: kétchup
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: p
  describe: Salsa dulce de tomate para hamburguesas.
  sentence: Los niños mojan en él las patatas.
  phrase: Un perrito con mostaza y…
  answers:
    category: una salsa
    color: rojo
    material: de tomate
    goesWith: con patatas fritas

mustard:
  text: mostaza
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: calabaza
  describe: Salsa amarilla y algo picante.
  sentence: Se echa sobre las salchichas.
  phrase: La hamburguesa, con kétchup y…
  answers:
    category: una salsa
    color: amarillo
    taste: picante
    goesWith: con salchichas

salt:
  text: sal
  gender: f
  article: la
  accepted: [salero]
  syllables: 1
  firstSound: s
  lastSound: l
  rhyme: delantal
  describe: Condimento blanco que viene del mar.
  sentence: Con la tensión alta se toma poca.
  phrase: Está soso, le falta…
  answers:
    category: un condimento
    color: blanco
    source: del mar
    function: para dar sabor

pepper:
  text: pimienta
  gender: f
  article: la
  accepted: [pimentero, molinillo]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: tormenta
  describe: Especia picante en bolitas negras.
  sentence: Al olerla, hace estornudar.
  phrase: Una pizca de sal y…
  answers:
    category: una especia
    color: negro
    taste: picante
    goesWith: con la sal

jam:
  text: mermelada
  gender: f
  article: la
  accepted: [confitura]
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: granada
  describe: Fruta cocida con azúcar, para untar.
  sentence: La casera se guarda en tarros.
  phrase: Pan con mantequilla y…
  answers:
    material: de fruta y azúcar
    taste: dulce
    goesWith: con tostadas
    when: en el desayuno

oil:
  text: aceite
  gender: m
  article: el
  accepted: [aceitera, aceite de oliva]
  syllables: 3
  firstSound: a
  lastSound: e
  nearRhyme: peine
  describe: Líquido dorado para freír y aliñar.
  sentence: El mejor es el virgen extra.
  phrase: La ensalada lleva sal, vinagre y…
  answers:
    color: dorado
    function: para freír y aliñar
    goesWith: con vinagre
    location: en la cocina

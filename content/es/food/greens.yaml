broccoli:
  text: brócoli
  gender: m
  article: el
  accepted: [brécol]
  syllables: 3
  firstSound: b
  lastSound: i
  describe: Verdura que parece un arbolito verde.
  sentence: Se cuece al vapor en ramilletes.
  phrase: Parece coliflor verde, pero es…
  answers:
    category: una verdura
    color: verde
    shape: de arbolito
    prepare: al vapor

cauliflower:
  text: coliflor
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: tambor
  describe: Verdura blanca de ramilletes apretados.
  sentence: Al cocerla, huele toda la casa.
  phrase: Parece brócoli blanco, pero es…
  answers:
    category: una verdura
    color: blanco
    smell: fuerte
    goesWith: con bechamel

lettuce:
  text: lechuga
  gender: f
  article: la
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: oruga
  describe: Hojas verdes para la ensalada.
  sentence: Se lava y se escurre antes de aliñar.
  phrase: Más fresco que una…
  answers:
    category: una verdura
    color: verde
    prepare: en ensalada
    source: de la huerta

cabbage:
  text: col
  gender: f
  article: la
  accepted: [repollo, berza]
  syllables: 1
  firstSound: k
  lastSound: l
  rhyme: bol
  describe: Verdura redonda de hojas muy apretadas.
  sentence: Se rehoga para acompañar el cocido.
  phrase: La lombarda es un tipo de…
  answers:
    category: una verdura
    shape: redonda
    color: verde
    goesWith: con el cocido

celery:
  text: apio
  gender: m
  article: el
  syllables: 2
  firstSound: a
  lastSound: o
  nearRhyme: patio
  describe: Verdura de tallos largos, crujientes y aromáticos.
  sentence: Da sabor al caldo, junto al puerro.
  phrase: Puerro, zanahoria y una rama de…
  answers:
    category: una verdura
    parts: tallos y hojas
    feel: crujiente
    function: para hacer caldo

asparagus:
  text: espárragos
  gender: m
  article: los
  accepted: [trigueros]
  syllables: 4
  firstSound: e
  lastSound: s
  nearRhyme: relámpagos
  describe: Tallos verdes y finos, con yema tierna.
  sentence: Los blancos se toman con mayonesa.
  phrase: Lo mandó a freír…
  answers:
    category: una verdura
    shape: larga y fina
    prepare: a la plancha
    goesWith: con mayonesa

peas:
  text: guisantes
  gender: m
  article: los
  syllables: 3
  firstSound: g
  lastSound: s
  rhyme: guantes
  describe: Bolitas verdes que crecen en una vaina.
  sentence: Se saltean con taquitos de jamón.
  phrase: La ensaladilla lleva patata, zanahoria y…
  answers:
    category: una legumbre
    color: verde
    shape: redonda
    goesWith: con jamón

green-beans:
  text: judías verdes
  gender: f
  article: las
  accepted: [judías, vainas, habichuelas]
  syllables: 5
  firstSound: x
  lastSound: s
  rhyme: pierdes
  describe: Hortalizas largas y estrechas, con hebras y semillas.
  sentence: Se despuntan y se cuecen con patata.
  phrase: La paella valenciana lleva garrofón y…
  answers:
    category: una hortaliza
    shape: larga y fina
    prepare: en agua hirviendo
    goesWith: con patatas

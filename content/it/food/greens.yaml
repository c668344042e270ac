broccoli:
  text: broccolo
  gender: m
  article: il
  accepted: [broccoli]
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: zoccolo
  describe: L'ortaggio verde che sembra un alberello.
  sentence: Si lessa e si ripassa con l'aglio.
  phrase: Le cimette verdi del…
  answers:
    category: un ortaggio
    color: verde
    shape: ad alberello
    prepare: al vapore

cauliflower:
  text: cavolfiore
  gender: m
  article: il
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: dottore
  describe: L'ortaggio a palla fatto di cimette bianche.
  sentence: Quando bolle si sente in tutta la casa.
  phrase: Gratinate al forno, le cimette bianche del…
  answers:
    category: un ortaggio
    color: bianco
    smell: forte
    prepare: in acqua bollente

lettuce:
  text: lattuga
  gender: f
  article: la
  accepted: [insalata]
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: tartaruga
  describe: L'ortaggio a foglie tenere, romana o cappuccia.
  sentence: Si lava foglia per foglia e si mangia cruda.
  phrase: Un cespo di…
  answers:
    category: un ortaggio
    color: verde
    parts: tante foglie
    goesWith: con olio e aceto

cabbage:
  text: cavolo
  gender: m
  article: il
  accepted: [verza, cappuccio]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: tavolo
  describe: L'ortaggio a palla con cui si fanno i crauti.
  sentence: D'inverno le sue foglie finiscono nella zuppa.
  phrase: I bambini nascono sotto un…
  answers:
    category: un ortaggio
    shape: rotonda
    parts: tante foglie
    when: d'inverno

celery:
  text: sedano
  gender: m
  article: il
  syllables: 3
  firstSound: s
  lastSound: o
  nearRhyme: platano
  describe: L'ortaggio a coste verdi e croccanti.
  sentence: Si sgranocchia crudo in pinzimonio.
  phrase: Per il soffritto, cipolla, carota e…
  answers:
    category: un ortaggio
    color: verde
    feel: croccante
    parts: gambi e foglie

asparagus:
  text: asparagi
  gender: m
  article: gli
  syllables: 4
  firstSound: a
  lastSound: i
  nearRhyme: aspri
  describe: I lunghi germogli verdi venduti a mazzi.
  sentence: In primavera si mangiano con le uova.
  phrase: Un risotto con le punte di…
  answers:
    category: un ortaggio
    shape: lunga e sottile
    when: in primavera
    goesWith: con le uova

peas:
  text: piselli
  gender: m
  article: i
  syllables: 3
  firstSound: p
  lastSound: i
  rhyme: fratelli
  describe: I legumi a palline verdi.
  sentence: Si sgranano dal baccello.
  phrase: Seppie in umido con i…
  answers:
    category: legumi
    color: verde
    shape: rotonda
    location: nel baccello

green-beans:
  text: fagiolini
  gender: m
  article: i
  accepted: [cornetti, tegoline]
  syllables: 4
  firstSound: f
  lastSound: i
  rhyme: bambini
  describe: I baccelli verdi e sottili che si mangiano interi.
  sentence: Si spuntano uno a uno prima di lessarli.
  phrase: Pasta al pesto con patate e…
  answers:
    category: un contorno
    color: verde
    shape: lunga e sottile
    prepare: in acqua bollente

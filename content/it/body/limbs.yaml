shoulder:
  text: spalla
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: farfalla
  describe: L'articolazione tra il braccio e il tronco.
  sentence: Ci si appoggia la tracolla della borsa.
  phrase: Dare una pacca sulla…
  answers:
    category: un'articolazione
    location: accanto al collo
    function: ad alzare il braccio
    shape: arrotondata

arm:
  text: braccio
  gender: m
  article: il
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: ghiaccio
  describe: L'arto che va dalla spalla alla mano.
  sentence: Si scopre per misurare la pressione.
  phrase: La mamma tiene il bambino in…
  answers:
    category: una parte del corpo
    parts: gomito e polso
    function: a sollevare le cose
    goesWith: con la manica

elbow:
  text: gomito
  gender: m
  article: il
  syllables: 3
  firstSound: g
  lastSound: o
  nearRhyme: comico
  describe: L'articolazione a metà del braccio.
  sentence: Se si sbatte, si sente una scossa.
  phrase: Ha bevuto troppo, ha alzato il…
  answers:
    category: un'articolazione
    location: a metà del braccio
    function: a piegare il braccio
    shape: a punta

hand:
  text: mano
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: divano
  describe: La parte del corpo con palmo e cinque dita.
  sentence: Si stringe quando ci si presenta.
  phrase: Mi aiuta? Mi dà una…
  answers:
    function: ad afferrare
    parts: palmo e cinque dita
    location: in fondo al braccio
    goesWith: con il guanto

finger:
  text: dito
  gender: m
  article: il
  accepted: [indice]
  syllables: 2
  firstSound: d
  lastSound: o
  rhyme: vestito
  describe: Ogni mano ne ha cinque.
  sentence: Si punta per mostrare qualcosa.
  phrase: Toccare il cielo con un…
  answers:
    function: a toccare
    location: nella mano
    parts: unghia e polpastrello
    goesWith: con l'anello

thumb:
  text: pollice
  gender: m
  article: il
  syllables: 3
  firstSound: p
  lastSound: e
  nearRhyme: forbice
  describe: Il dito più grosso della mano.
  sentence: Si alza per dire che va tutto bene.
  phrase: Il bambino si succhia il…
  answers:
    category: un dito
    location: nella mano
    function: ad afferrare
    shape: corta e tozza

leg:
  text: gamba
  gender: f
  article: la
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: stramba
  describe: L'arto che va dall'anca al piede.
  sentence: Da seduti si accavalla sull'altra.
  phrase: Fare il passo più lungo della…
  answers:
    function: a camminare
    parts: coscia e polpaccio
    category: una parte del corpo
    goesWith: con i pantaloni

knee:
  text: ginocchio
  gender: m
  article: il
  syllables: 3
  firstSound: dʒ
  lastSound: o
  rhyme: finocchio
  describe: L'articolazione a metà della gamba.
  sentence: Può far male quando si salgono le scale.
  phrase: Per pregare si mette in…
  answers:
    category: un'articolazione
    parts: rotula e menisco
    function: a piegare la gamba
    location: sotto la coscia

foot:
  text: piede
  gender: m
  article: il
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: erede
  describe: La parte del corpo che sta nella scarpa.
  sentence: Ballando capita di pestarne uno.
  phrase: Mi fa male la pianta del…
  answers:
    function: a camminare
    parts: pianta, dita e tallone
    location: in fondo alla gamba
    goesWith: con la scarpa

toe:
  text: alluce
  gender: m
  article: l'
  accepted: [pollicione]
  syllables: 3
  firstSound: a
  lastSound: e
  nearRhyme: salice
  describe: Il dito più grosso del piede.
  sentence: È il primo a bucare il calzino.
  phrase: Dal calzino bucato spunta un…
  answers:
    location: in punta al piede
    function: a tenere l'equilibrio
    parts: unghia e polpastrello
    shape: corta e tozza

heel:
  text: tallone
  gender: m
  article: il
  accepted: [calcagno]
  syllables: 3
  firstSound: t
  lastSound: e
  rhyme: limone
  describe: La parte posteriore del piede.
  sentence: Con le scarpe nuove ci viene la vescica.
  phrase: Il punto debole di Achille era il…
  answers:
    category: una parte del piede
    location: sotto la caviglia
    shape: arrotondata
    function: a reggere il peso

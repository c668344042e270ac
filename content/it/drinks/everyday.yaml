coffee:
  text: caffè
  gender: m
  article: il
  syllables: 2
  firstSound: k
  lastSound: ɛ
  rhyme: tè
  describe: La bevanda scura che si fa con la moka.
  sentence: Al bar si beve in piedi, al banco.
  phrase: Una tazzina di…
  answers:
    category: una bevanda calda
    taste: amaro
    prepare: con la moka
    when: al mattino

tea:
  text: tè
  gender: m
  article: il
  syllables: 1
  firstSound: t
  lastSound: ɛ
  rhyme: caffè
  describe: L'infuso ambrato che amano gli inglesi.
  sentence: Si beve alle cinque con i biscotti.
  phrase: Al limone, una bella tazza di…
  answers:
    category: una bevanda calda
    prepare: in infusione
    goesWith: con il limone
    when: nel pomeriggio

hot-chocolate:
  text: cioccolata calda
  gender: f
  article: la
  accepted: [cioccolata]
  syllables: 6
  firstSound: tʃ
  lastSound: a
  rhyme: falda
  describe: La bevanda densa e fumante al cacao.
  sentence: D'inverno si ordina al bar con la panna.
  phrase: Con la panna, una tazza di…
  answers:
    taste: dolce
    when: d'inverno
    goesWith: con la panna
    prepare: con latte e cacao

milk:
  text: latte
  gender: m
  article: il
  syllables: 2
  firstSound: l
  lastSound: e
  rhyme: ciabatte
  describe: La bevanda bianca che dà la mucca.
  sentence: Se bolle troppo esce dal pentolino.
  phrase: Il neonato beve il…
  answers:
    color: bianco
    source: dalla mucca
    when: a colazione
    goesWith: con i biscotti

water:
  text: acqua
  gender: f
  article: l'
  syllables: 2
  firstSound: a
  lastSound: a
  nearRhyme: giacca
  describe: La bevanda trasparente che esce dal rubinetto.
  sentence: A tavola si sceglie liscia o gassata.
  phrase: Ho sete, vorrei un bicchiere di…
  answers:
    function: a dissetarsi
    source: dalla sorgente
    appearance: trasparente
    location: in bottiglia

orange-juice:
  text: spremuta
  gender: f
  article: la
  accepted: [succo, succo d'arancia, aranciata]
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: tuta
  describe: La bevanda fresca che si ricava dagli agrumi.
  sentence: Al bar la fanno al momento, a colazione.
  phrase: Piena di vitamine, al bar ordino una…
  answers:
    category: una bevanda fresca
    source: dagli agrumi
    when: a colazione
    taste: dolce e aspro

lemonade:
  text: limonata
  gender: f
  article: la
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: patata
  describe: La bevanda di acqua, zucchero e agrumi gialli.
  sentence: D'estate disseta, calda aiuta a digerire.
  phrase: Spremo gli agrumi gialli per una fresca…
  answers:
    category: una bevanda fresca
    taste: dolce e aspro
    color: giallo
    when: d'estate

soda:
  text: bibita
  gender: f
  article: la
  accepted: [cola, coca cola]
  syllables: 3
  firstSound: b
  lastSound: a
  nearRhyme: visita
  describe: Una bevanda dolce e gassata, in lattina.
  sentence: Se si agita, schizza dappertutto.
  phrase: Il chinotto in lattina è una…
  answers:
    taste: dolce
    location: in lattina
    appearance: ha le bollicine
    goesWith: con la cannuccia

milkshake:
  text: frullato
  gender: m
  article: il
  accepted: [frappè]
  syllables: 3
  firstSound: f
  lastSound: o
  rhyme: gelato
  describe: La bevanda cremosa di latte e frutta.
  sentence: Si beve a merenda con la cannuccia.
  phrase: Con latte e fragole preparo un…
  answers:
    prepare: con latte e frutta
    taste: dolce
    when: a merenda
    goesWith: con la cannuccia

steak:
  text: bistecca
  gender: f
  article: la
  accepted: [costata]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: zecca
  describe: La grossa fetta di manzo cotta sulla griglia.
  sentence: Si ordina al sangue o ben cotta.
  phrase: La fiorentina è una…
  answers:
    category: un secondo piatto
    prepare: alla griglia
    source: dal macellaio
    goesWith: con l'insalata

ham:
  text: prosciutto
  gender: m
  article: il
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: frutto
  describe: Il salume di coscia, cotto o crudo.
  sentence: Quello di Parma è famoso nel mondo.
  phrase: D'estate, melone e…
  answers:
    category: un salume
    source: dal maiale
    color: rosa
    goesWith: con il melone

sausage:
  text: salsicce
  gender: f
  article: le
  accepted: [salsiccia]
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: pellicce
  describe: Gli insaccati freschi di maiale da cuocere.
  sentence: Si bucano e sfrigolano sulla brace.
  phrase: Alla sagra, polenta e…
  answers:
    source: dal maiale
    prepare: alla griglia
    shape: lunga e curva
    goesWith: con la polenta

turkey:
  text: tacchino
  gender: m
  article: il
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: vino
  describe: Il grosso volatile da cortile che fa la ruota.
  sentence: Gli americani lo servono ripieno per il Ringraziamento.
  phrase: Due etti di fesa di…
  answers:
    category: un secondo piatto
    prepare: al forno
    parts: petto, ali e cosce
    goesWith: con le patate

drumstick:
  text: coscia
  gender: f
  article: la
  accepted: [coscia di pollo, fuso]
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: roccia
  describe: Il pezzo del galletto che si impugna dall'osso.
  sentence: A tavola i bambini se la contendono.
  phrase: Preferisce il petto o la…
  answers:
    parts: carne, pelle e osso
    prepare: al forno
    source: dal macellaio
    goesWith: con le patate

ribs:
  text: costine
  gender: f
  article: le
  accepted: [costolette, puntine]
  syllables: 3
  firstSound: k
  lastSound: e
  rhyme: patatine
  describe: Gli ossi lunghi del maiale, con la carne attorno.
  sentence: Si rosicchiano con le mani alla grigliata.
  phrase: Sulla griglia, salsicce e…
  answers:
    source: dal maiale
    prepare: alla griglia
    parts: carne e ossi
    category: un secondo piatto

meatballs:
  text: polpette
  gender: f
  article: le
  syllables: 3
  firstSound: p
  lastSound: e
  rhyme: forchette
  describe: Le palline di carne macinata.
  sentence: La nonna le cuoce nel sugo.
  phrase: Con la carne macinata faccio le…
  answers:
    shape: rotonda
    goesWith: con il sugo
    category: un secondo piatto
    prepare: in padella

salami:
  text: salame
  gender: m
  article: il
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: fame
  describe: L'insaccato stagionato con i puntini di grasso.
  sentence: Sta appeso in cantina, legato con lo spago.
  phrase: Il cacciatorino è un piccolo…
  answers:
    category: un insaccato
    source: dal maiale
    prepare: si taglia a fette
    goesWith: con il pane

kebab:
  text: spiedini
  gender: m
  article: gli
  accepted: [spiedino]
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: bambini
  describe: Bocconi di carne e verdure infilzati su stecchi.
  sentence: Si rigirano sulla brace.
  phrase: Infilzo carne e peperoni per fare gli…
  answers:
    prepare: alla griglia
    parts: stecco, carne e verdure
    category: un secondo piatto
    shape: lunga e stretta

salmon:
  text: salmone
  gender: m
  article: il
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: limone
  describe: Il pesce dalla carne rosa che risale i fiumi.
  sentence: A Natale si serve affumicato sulle tartine.
  phrase: Pennette panna e…
  answers:
    category: un pesce
    color: rosa
    source: dai mari del nord
    goesWith: con il limone

shrimp:
  text: gambero
  gender: m
  article: il
  accepted: [gamberetto, gamberone]
  syllables: 3
  firstSound: g
  lastSound: o
  nearRhyme: albero
  describe: Il piccolo crostaceo rosa dalla coda ricurva.
  sentence: Si sguscia con le dita.
  phrase: Va all'indietro come un…
  answers:
    category: un crostaceo
    color: rosa
    source: dal mare
    prepare: alla griglia

apple:
  text: mela
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: candela
  describe: Il frutto tondo e croccante con il torsolo.
  sentence: Una al giorno toglie il medico di torno.
  phrase: Biancaneve morde la…
  answers:
    category: un frutto
    color: rosso
    parts: buccia, polpa e torsolo
    shape: rotonda

pear:
  text: pera
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: sera
  describe: Il frutto stretto in alto e largo in basso.
  sentence: Si sposa bene con il formaggio.
  phrase: Una mela e una…
  answers:
    category: un frutto
    taste: dolce
    goesWith: con il formaggio
    shape: a campana

peach:
  text: pesca
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  nearRhyme: fresca
  describe: Il frutto estivo dalla buccia vellutata.
  sentence: D'estate si affetta nel vino.
  phrase: Tè freddo al limone o alla…
  answers:
    category: un frutto
    feel: come il velluto
    parts: polpa e nocciolo
    when: d'estate

plum:
  text: prugna
  gender: f
  article: la
  accepted: [susina]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: spugna
  describe: Il frutto viola con il nocciolo.
  sentence: Secca, aiuta l'intestino pigro.
  phrase: Viola e grinzosa come una…
  answers:
    category: un frutto
    color: viola
    parts: polpa e nocciolo
    taste: dolce

orange:
  text: arancia
  gender: f
  article: l'
  accepted: [arancio]
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: bilancia
  describe: L'agrume tondo e dolce della spremuta.
  sentence: D'inverno arriva dalla Sicilia.
  phrase: Una spremuta di…
  answers:
    category: un agrume
    parts: buccia e spicchi
    source: dalla Sicilia
    shape: rotonda

lemon:
  text: limone
  gender: m
  article: il
  syllables: 3
  firstSound: l
  lastSound: e
  rhyme: sapone
  describe: L'agrume giallo e aspro.
  sentence: Si strizza sul pesce fritto.
  phrase: Spremuto come un…
  answers:
    category: un agrume
    color: giallo
    taste: aspro
    goesWith: con il pesce

grapefruit:
  text: pompelmo
  gender: m
  article: il
  syllables: 3
  firstSound: p
  lastSound: o
  nearRhyme: elmo
  describe: Il grosso agrume dal gusto amaro.
  sentence: Chi è a dieta ne mangia mezzo a colazione.
  phrase: Rosa e amaro, il succo di…
  answers:
    category: un agrume
    taste: amarognolo
    color: giallo e rosa
    shape: rotonda

banana:
  text: banana
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: rana
  describe: Il frutto giallo, lungo e curvo.
  sentence: Le scimmie ne vanno matte.
  phrase: Scivolare su una buccia di…
  answers:
    category: un frutto
    color: giallo
    shape: lunga e curva
    source: dai paesi tropicali

pineapple:
  text: ananas
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: s
  describe: Il frutto tropicale con scorza a scaglie e ciuffo.
  sentence: Al ristorante si ordina per digerire.
  phrase: Sciroppate e con il buco, le fette di…
  answers:
    category: un frutto
    appearance: ha un ciuffo verde
    source: dai paesi tropicali
    taste: dolce e aspro

coconut:
  text: cocco
  gender: m
  article: il
  accepted: [noce di cocco]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: fiocco
  describe: Il frutto dal guscio peloso, bianco dentro.
  sentence: In spiaggia lo vendono a spicchi, gridando.
  phrase: Un'isola con le palme da…
  answers:
    category: un frutto
    color: marrone e bianco
    source: dalla palma
    parts: guscio, polpa e latte

kiwi:
  text: kiwi
  gender: m
  article: il
  syllables: 2
  firstSound: k
  lastSound: i
  nearRhyme: vivi
  describe: Il piccolo frutto peloso, verde dentro.
  sentence: Si taglia a metà e si mangia col cucchiaino.
  phrase: Peloso fuori e verde dentro, è il…
  answers:
    category: un frutto
    color: marrone e verde
    shape: ovale
    taste: dolce e aspro

mango:
  text: mango
  gender: m
  article: il
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: fango
  describe: Il frutto tropicale arancione dal grosso nocciolo piatto.
  sentence: Si incide a cubetti per la macedonia esotica.
  phrase: "Frutta esotica: papaia e…"
  answers:
    category: un frutto
    source: dai paesi tropicali
    taste: dolce
    shape: ovale

avocado:
  text: avocado
  gender: m
  article: l'
  syllables: 4
  firstSound: a
  lastSound: o
  rhyme: dado
  describe: Il frutto verde e burroso dal grosso nocciolo.
  sentence: In Messico si schiaccia per farne una salsa.
  phrase: Per la salsa verde messicana schiaccio un…
  answers:
    category: un frutto
    color: verde
    parts: polpa e nocciolo
    source: dai paesi tropicali

plate:
  text: piatto
  gender: m
  article: il
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: gatto
  describe: La stoviglia tonda in cui si mangia.
  sentence: Con il pane ci si fa la scarpetta.
  phrase: Servo la pasta nel…
  answers:
    location: in tavola
    material: di ceramica
    shape: rotonda
    goesWith: con le posate

bowl:
  text: ciotola
  gender: f
  article: la
  accepted: [scodella]
  syllables: 3
  firstSound: tʃ
  lastSound: a
  rhyme: botola
  describe: Il recipiente tondo e fondo, a mezza sfera.
  sentence: Ci si sbattono le uova.
  phrase: Il cane mangia dalla sua…
  answers:
    category: un recipiente
    material: di ceramica
    shape: rotonda e profonda
    location: in cucina

cup:
  text: tazzina
  gender: f
  article: la
  accepted: [tazza]
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: gallina
  describe: Il piccolo recipiente col manico per il caffè.
  sentence: Al bar arriva calda sul piattino.
  phrase: Verso il caffè nella…
  answers:
    function: a bere il caffè
    material: di porcellana
    goesWith: con il piattino
    location: al bar

mug:
  text: tazza
  gender: f
  article: la
  accepted: [tazzone]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: piazza
  describe: Il recipiente col manico per il latte del mattino.
  sentence: D'inverno ci si scaldano le mani attorno.
  phrase: Il caffellatte si beve nella…
  answers:
    function: a bere
    material: di ceramica
    when: a colazione
    shape: a cilindro

glass:
  text: bicchiere
  gender: m
  article: il
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: cameriere
  describe: Il recipiente di vetro da cui si beve.
  sentence: Si alza per fare un brindisi.
  phrase: Verso l'acqua nel…
  answers:
    function: a bere
    material: di vetro
    location: in tavola
    appearance: trasparente

pitcher:
  text: caraffa
  gender: f
  article: la
  accepted: [brocca]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: giraffa
  describe: Il recipiente con manico e beccuccio per servire l'acqua.
  sentence: In trattoria arriva col vino della casa.
  phrase: Porto in tavola l'acqua nella…
  answers:
    function: a versare da bere
    parts: manico e beccuccio
    location: in tavola
    shape: panciuta

teapot:
  text: teiera
  gender: f
  article: la
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: bandiera
  describe: Il recipiente panciuto col beccuccio per servire gli infusi.
  sentence: Gli inglesi la portano in salotto alle cinque.
  phrase: Lascio le foglie in infusione nella…
  answers:
    function: a servire gli infusi
    material: di porcellana
    parts: manico, beccuccio e coperchio
    goesWith: con le tazze

napkin:
  text: tovagliolo
  gender: m
  article: il
  accepted: [salvietta]
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: ghiacciolo
  describe: Il quadrato di stoffa per pulirsi durante i pasti.
  sentence: Al ristorante si stende sulle ginocchia.
  phrase: Mi pulisco la bocca con il…
  answers:
    function: a pulirsi la bocca
    material: di stoffa
    location: accanto al piatto
    when: durante i pasti

tray:
  text: vassoio
  gender: m
  article: il
  syllables: 3
  firstSound: v
  lastSound: o
  rhyme: rasoio
  describe: Il piano con i bordi per portare tazze e bicchieri.
  sentence: Serve per la colazione a letto.
  phrase: Il cameriere porta i caffè sul…
  answers:
    function: a portare le tazze
    who: il cameriere
    shape: rettangolare
    material: di legno

straw:
  text: cannuccia
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: gruccia
  describe: Il tubicino per succhiare le bibite.
  sentence: I bambini ci soffiano per fare le bolle.
  phrase: Bevo l'aranciata con la…
  answers:
    function: a bere
    shape: lunga e sottile
    location: nel bicchiere
    goesWith: con le bibite

chopsticks:
  text: bacchette
  gender: f
  article: le
  accepted: [bastoncini]
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: polpette
  describe: Le due asticelle che in Oriente fanno da posate.
  sentence: Prenderci il riso richiede pratica.
  phrase: I cinesi mangiano con le…
  answers:
    function: a mangiare
    material: di legno
    source: dalla Cina
    shape: lunga e sottile

fork:
  text: forchetta
  gender: f
  article: la
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: maglietta
  describe: La posata con le punte.
  sentence: Si apparecchia a sinistra del piatto.
  phrase: Arrotolo gli spaghetti con la…
  answers:
    category: una posata
    function: a infilzare il cibo
    material: di acciaio
    goesWith: con il coltello

knife:
  text: coltello
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: martello
  describe: La posata che taglia.
  sentence: Ogni tanto va affilato.
  phrase: Forchetta e…
  answers:
    function: a tagliare
    parts: lama e manico
    feel: tagliente
    location: in cucina

spoon:
  text: cucchiaio
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: gennaio
  describe: La posata per la minestra.
  sentence: Si usa anche per prendere lo sciroppo.
  phrase: Il brodo si mangia con il…
  answers:
    category: una posata
    goesWith: con la minestra
    material: di acciaio
    shape: ovale e concava

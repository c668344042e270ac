dog:
  text: cane
  gender: m
  article: il
  accepted: [pastore tedesco]
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: pane
  describe: L'animale domestico che abbaia.
  sentence: Si porta a spasso al guinzaglio.
  phrase: Il migliore amico dell'uomo è il…
  answers:
    category: un animale domestico
    noise: abbaia
    action: fa la guardia
    goesWith: con il guinzaglio

cat:
  text: gatto
  gender: m
  article: il
  accepted: [micio, gattino]
  syllables: 2
  firstSound: g
  lastSound: o
  rhyme: piatto
  describe: L'animale domestico che miagola.
  sentence: Fa le fusa sulle ginocchia.
  phrase: Il topo scappa quando arriva il…
  answers:
    category: un animale domestico
    noise: miagola
    action: caccia i topi
    parts: baffi e coda

horse:
  text: cavallo
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: giallo
  describe: L'animale con la criniera che nitrisce e galoppa.
  sentence: Il fantino lo monta in gara.
  phrase: Porta fortuna il ferro di…
  answers:
    noise: nitrisce
    action: galoppa
    parts: criniera e zoccoli
    goesWith: con la sella

cow:
  text: mucca
  gender: f
  article: la
  accepted: [vacca]
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: zucca
  describe: L'animale che muggisce e dà il latte.
  sentence: Pascola in montagna con il campanaccio.
  phrase: Il contadino munge la…
  answers:
    noise: muggisce
    action: dà il latte
    location: nella stalla
    color: bianco e nero

pig:
  text: maiale
  gender: m
  article: il
  accepted: [porco, maialino, suino]
  syllables: 3
  firstSound: m
  lastSound: e
  rhyme: sale
  describe: L'animale della fattoria che grugnisce.
  sentence: Ama rotolarsi nel fango.
  phrase: Una braciola di…
  answers:
    noise: grugnisce
    location: in fattoria
    parts: grugno e codino
    action: si rotola nel fango

sheep:
  text: pecora
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: a
  nearRhyme: pentola
  describe: L'animale che bela e dà la lana.
  sentence: Segue il pastore insieme al gregge.
  phrase: In primavera il pastore tosa la…
  answers:
    noise: bela
    action: dà la lana
    location: al pascolo
    feel: soffice

goat:
  text: capra
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: sopra
  describe: L'animale che bela, con corna e barbetta.
  sentence: Si arrampica sulle rocce per brucare.
  phrase: Sopra la panca campa la…
  answers:
    noise: bela
    parts: corna e barbetta
    location: in montagna
    action: si arrampica

hen:
  text: gallina
  gender: f
  article: la
  accepted: [chioccia]
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: farina
  describe: L'animale del pollaio che fa le uova.
  sentence: Razzola nell'aia con i pulcini.
  phrase: È nato prima l'uovo o la…
  answers:
    action: fa le uova
    location: nel pollaio
    parts: becco e cresta
    category: un uccello

duck:
  text: anatra
  gender: f
  article: l'
  accepted: [papera]
  syllables: 3
  firstSound: a
  lastSound: a
  nearRhyme: anima
  describe: L'uccello da stagno, più piccolo dell'oca.
  sentence: Al laghetto accorre per un po' di pane.
  phrase: All'arancia si cucina il petto di…
  answers:
    category: un uccello
    location: nello stagno
    parts: becco e zampe palmate
    noise: starnazza

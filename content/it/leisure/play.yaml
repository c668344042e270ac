kite:
  text: aquilone
  gender: m
  article: l'
  syllables: 4
  firstSound: a
  lastSound: e
  rhyme: limone
  describe: Il gioco di carta che vola legato a un filo.
  sentence: In spiaggia si corre per farlo alzare.
  phrase: Con il vento faccio volare un…
  answers:
    action: vola nel vento
    shape: a rombo
    parts: telo, coda e filo
    who: i bambini

yo-yo:
  text: yo-yo
  gender: m
  article: lo
  syllables: 2
  firstSound: j
  lastSound: ɔ
  rhyme: comò
  describe: Il giocattolo che sale e scende lungo un filo.
  sentence: Con un colpo di polso torna in mano.
  phrase: Va su e giù come uno…
  answers:
    category: un giocattolo
    action: sale e scende
    shape: rotonda
    parts: due dischi e filo

teddy-bear:
  text: orsacchiotto
  gender: m
  article: l'
  accepted: [orsetto, peluche]
  syllables: 4
  firstSound: o
  lastSound: o
  rhyme: biscotto
  describe: Il pupazzo morbido e bruno dalle orecchie tonde.
  sentence: Consola i piccoli quando si spegne la luce.
  phrase: Il bimbo dorme abbracciato al suo…
  answers:
    category: un giocattolo
    feel: soffice
    who: i bambini
    color: marrone

blocks:
  text: cubi
  gender: m
  article: i
  accepted: [cubetti, costruzioni]
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: tubi
  describe: I blocchetti con le lettere da impilare per gioco.
  sentence: I piccoli li mettono in pila e li buttano giù.
  phrase: Il bimbo fa una torre con i…
  answers:
    category: un giocattolo
    material: di legno
    function: a fare torri
    who: i bambini piccoli

swing:
  text: altalena
  gender: f
  article: l'
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: catena
  describe: Il seggiolino appeso che va avanti e indietro.
  sentence: I bambini chiedono una spinta per andare più su.
  phrase: Il bimbo si dondola in…
  answers:
    action: oscilla avanti e indietro
    location: al parco giochi
    parts: seggiolino e catene
    who: i bambini

slide:
  text: scivolo
  gender: m
  article: lo
  syllables: 3
  firstSound: ʃ
  lastSound: o
  nearRhyme: tavolo
  describe: Il gioco del parco da cui si scende seduti.
  sentence: Si sale la scaletta e si aspetta il turno.
  phrase: Al parco i bimbi vengono giù dallo…
  answers:
    location: al parco giochi
    parts: scaletta e discesa
    who: i bambini
    function: a giocare

seesaw:
  text: dondolo
  gender: m
  article: il
  accepted: [altalena, bilico]
  syllables: 3
  firstSound: d
  lastSound: o
  rhyme: ciondolo
  describe: L'asse del parco giochi che va su e giù.
  sentence: Per usarlo bisogna essere in due.
  phrase: "Uno sale, l'altro scende: giocano sul…"
  answers:
    action: sale e scende
    location: al parco giochi
    who: due bambini
    parts: asse e maniglie

trampoline:
  text: tappeto elastico
  gender: m
  article: il
  accepted: [trampolino]
  syllables: 7
  firstSound: t
  lastSound: o
  rhyme: fantastico
  describe: Il telo teso con le molle su cui si rimbalza.
  sentence: Alle giostre i bambini ci salgono scalzi.
  phrase: I bambini saltano e rimbalzano sul…
  answers:
    function: a saltare
    parts: telo e molle
    shape: rotonda
    location: in giardino

balloon:
  text: palloncino
  gender: m
  article: il
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: vino
  describe: È di gomma, si gonfia e vola via.
  sentence: Basta uno spillo per farlo scoppiare.
  phrase: Per la festa gonfio un…
  answers:
    material: di gomma
    when: ai compleanni
    action: vola via
    noise: un botto

present:
  text: regalo
  gender: m
  article: il
  accepted: [dono, pacco, pacchetto]
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: squalo
  describe: La sorpresa incartata che si offre a qualcuno.
  sentence: A Natale aspetta sotto l'albero.
  phrase: Per il compleanno le ho fatto un…
  answers:
    when: ai compleanni
    parts: scatola, carta e fiocco
    function: a fare una sorpresa
    goesWith: con un biglietto d'auguri

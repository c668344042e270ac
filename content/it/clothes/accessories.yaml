hat:
  text: cappello
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: martello
  describe: Ha la tesa e si porta in testa.
  sentence: Un tempo si sollevava per salutare.
  phrase: In chiesa l'uomo si toglie il…
  answers:
    wear: in testa
    material: di feltro
    parts: tesa e nastro
    category: un accessorio

cap:
  text: berretto
  gender: m
  article: il
  accepted: [cappellino]
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: tetto
  describe: Il copricapo sportivo con la visiera.
  sentence: I ragazzi lo portano girato all'indietro.
  phrase: Si abbassa sugli occhi la visiera del…
  answers:
    wear: in testa
    parts: la visiera
    material: di stoffa
    function: a ripararsi dal sole

scarf:
  text: sciarpa
  gender: f
  article: la
  syllables: 2
  firstSound: ʃ
  lastSound: a
  rhyme: scarpa
  describe: La striscia di lana che scalda il collo.
  sentence: I tifosi la sventolano allo stadio.
  phrase: Cappello, guanti e…
  answers:
    wear: al collo
    material: di lana
    when: d'inverno
    shape: lunga e stretta

gloves:
  text: guanti
  gender: m
  article: i
  syllables: 2
  firstSound: g
  lastSound: i
  rhyme: santi
  describe: Coprono le mani, dito per dito.
  sentence: Si infilano quando fuori gela.
  phrase: È delicato, va trattato con i…
  answers:
    wear: sulle mani
    material: di pelle
    when: d'inverno
    parts: cinque dita

mittens:
  text: muffole
  gender: f
  article: le
  accepted: [manopole]
  syllables: 3
  firstSound: m
  lastSound: e
  nearRhyme: nuvole
  describe: I guanti con il solo pollice separato.
  sentence: I bambini le mettono sulla neve.
  phrase: I guantini dei neonati si chiamano…
  answers:
    wear: sulle mani
    material: di lana
    when: d'inverno
    function: a stare al caldo

tie:
  text: cravatta
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: ciabatta
  describe: La striscia di seta annodata sulla camicia.
  sentence: Gli uomini la mettono ai matrimoni.
  phrase: In giacca e…
  answers:
    wear: al collo
    material: di seta
    when: nelle cerimonie
    shape: lunga e stretta

bow-tie:
  text: farfallino
  gender: m
  article: il
  accepted: [papillon, cravattino]
  syllables: 4
  firstSound: f
  lastSound: o
  rhyme: vino
  describe: Il fiocchetto elegante che si porta sulla camicia.
  sentence: Lo indossa il direttore d'orchestra.
  phrase: Il cameriere si annoda al collo il…
  answers:
    wear: al collo
    shape: a fiocco
    color: nero
    when: nelle cerimonie

belt:
  text: cintura
  gender: f
  article: la
  accepted: [cinta, cinghia]
  syllables: 3
  firstSound: tʃ
  lastSound: a
  rhyme: verdura
  describe: La striscia di cuoio che regge i pantaloni.
  sentence: Dopo un gran pranzo si allenta di un buco.
  phrase: La fibbia della…
  answers:
    wear: in vita
    material: di pelle
    parts: fibbia e buchi
    function: a reggere i pantaloni

glasses:
  text: occhiali
  gender: m
  article: gli
  syllables: 3
  firstSound: o
  lastSound: i
  rhyme: cereali
  describe: Due lenti con la montatura, per vedere meglio.
  sentence: Si appannano quando si scola la pasta.
  phrase: Per leggere mi metto gli…
  answers:
    function: a vedere meglio
    wear: sul naso
    parts: lenti e stanghette
    source: dall'ottico

sunglasses:
  text: occhiali da sole
  gender: m
  article: gli
  syllables: 6
  firstSound: o
  lastSound: e
  rhyme: gole
  describe: Le lenti scure contro la luce forte.
  sentence: Si portano in spiaggia e sulla neve.
  phrase: Che luce abbagliante! Mi metto gli…
  answers:
    function: a ripararsi dalla luce
    wear: sul naso
    when: d'estate
    parts: due lenti scure

umbrella:
  text: ombrello
  gender: m
  article: l'
  syllables: 3
  firstSound: o
  lastSound: o
  rhyme: cappello
  describe: Si apre per ripararsi dalla pioggia.
  sentence: Con il vento forte si rovescia.
  phrase: Piove, mi presta un…
  answers:
    function: a ripararsi dalla pioggia
    parts: manico e stecche
    shape: a cupola
    when: quando piove

button:
  text: bottone
  gender: m
  article: il
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: limone
  describe: Il dischetto che si infila nell'asola.
  sentence: Se si stacca, servono ago e filo.
  phrase: Alla camicia manca un…
  answers:
    function: a chiudere i vestiti
    shape: rotonda
    parts: quattro buchi
    location: sulla camicia

zipper:
  text: cerniera
  gender: f
  article: la
  accepted: [lampo, zip]
  syllables: 3
  firstSound: tʃ
  lastSound: a
  rhyme: bandiera
  describe: La chiusura a dentini che scorre su e giù.
  sentence: A volte si inceppa nella stoffa.
  phrase: Per chiudere il giubbotto tiro su la…
  answers:
    function: a chiudere i vestiti
    parts: dentini e linguetta
    material: di metallo
    location: sui pantaloni

broom:
  text: scopa
  gender: f
  article: la
  accepted: [ramazza]
  syllables: 2
  firstSound: s
  lastSound: a
  nearRhyme: dopo
  describe: L'attrezzo con il lungo manico per spazzare.
  sentence: Dopo pranzo raduna le briciole sul pavimento.
  phrase: La Befana vola sulla…
  answers:
    function: a spazzare
    parts: manico e setole
    goesWith: con la paletta
    location: nel ripostiglio

mop:
  text: mocio
  gender: m
  article: il
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: socio
  describe: Il bastone con le frange per lavare per terra.
  sentence: Si strizza nel suo secchio.
  phrase: Lavo il pavimento con il…
  answers:
    function: a lavare i pavimenti
    parts: manico e frange
    goesWith: con il secchio
    location: nel ripostiglio

bucket:
  text: secchio
  gender: m
  article: il
  syllables: 2
  firstSound: s
  lastSound: o
  rhyme: orecchio
  describe: Il recipiente con il manico per portare l'acqua.
  sentence: Si riempie per lavare i pavimenti.
  phrase: Dal pozzo tiro su il…
  answers:
    function: a portare l'acqua
    material: di metallo
    goesWith: con lo straccio
    category: un recipiente

vacuum:
  text: aspirapolvere
  gender: m
  article: l'
  syllables: 6
  firstSound: a
  lastSound: e
  nearRhyme: risolvere
  describe: L'elettrodomestico che risucchia lo sporco.
  sentence: Il suo rumore fa scappare il gatto.
  phrase: Sui tappeti passo un potente…
  answers:
    category: un elettrodomestico
    function: a pulire i tappeti
    parts: tubo e sacchetto
    noise: un forte ronzio

dustpan:
  text: paletta
  gender: f
  article: la
  accepted: [pattumiera]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: forchetta
  describe: Raccoglie lo sporco dopo aver spazzato.
  sentence: Si svuota nel bidone.
  phrase: Scopa e…
  answers:
    function: a raccogliere lo sporco
    material: di plastica
    goesWith: con la scopa
    location: nel ripostiglio

sponge:
  text: spugna
  gender: f
  article: la
  accepted: [spugnetta]
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: prugna
  describe: È morbida, piena di buchini e assorbe l'acqua.
  sentence: Con una goccia di detersivo lava i piatti.
  phrase: Assorbe tutto come una…
  answers:
    function: a lavare i piatti
    feel: soffice
    location: sul lavello
    action: assorbe l'acqua

squeegee:
  text: lavavetri
  gender: m
  article: il
  accepted: [tergivetro, tiracqua]
  syllables: 4
  firstSound: l
  lastSound: i
  nearRhyme: metri
  describe: L'attrezzo con la lama di gomma per le finestre.
  sentence: Il benzinaio lo passa sul parabrezza.
  phrase: Sulla finestra insaponata passo il…
  answers:
    function: a pulire le finestre
    parts: manico e lama
    material: di gomma e plastica
    noise: un cigolio

trash-can:
  text: bidone
  gender: m
  article: il
  accepted: [pattumiera, cestino]
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: limone
  describe: Il grosso recipiente con il coperchio per i rifiuti.
  sentence: La sera si porta fuori per la raccolta.
  phrase: Butto la spazzatura nel…
  answers:
    function: a raccogliere i rifiuti
    smell: cattivo
    parts: coperchio e maniglie
    location: in cortile

spray-bottle:
  text: spruzzino
  gender: m
  article: lo
  accepted: [spruzzatore, nebulizzatore]
  syllables: 3
  firstSound: s
  lastSound: o
  rhyme: vino
  describe: Il flacone con la levetta che vaporizza un liquido.
  sentence: Inumidisce i panni prima di stirarli.
  phrase: Bagno le foglie con lo…
  answers:
    function: a inumidire
    parts: flacone e levetta
    material: di plastica
    goesWith: con il detersivo

feather-duster:
  text: piumino
  gender: m
  article: il
  accepted: [spolverino]
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: vino
  describe: Il ciuffo soffice con il manico per pulire i mobili.
  sentence: Passa leggero tra i soprammobili.
  phrase: Tolgo la polvere con il…
  answers:
    function: a pulire i mobili
    feel: soffice
    parts: manico e ciuffo
    location: nel ripostiglio

flyswatter:
  text: scacciamosche
  gender: m
  article: lo
  accepted: [acchiappamosche, schiacciamosche, paletta]
  syllables: 4
  firstSound: s
  lastSound: e
  rhyme: losche
  describe: La racchetta di plastica contro gli insetti molesti.
  sentence: Si batte sul muro con un colpo secco.
  phrase: Colpisco l'insetto che ronza con lo…
  answers:
    function: a colpire gli insetti
    material: di plastica
    when: d'estate
    parts: manico e retina

mousetrap:
  text: trappola
  gender: f
  article: la
  accepted: [trappola per topi]
  syllables: 3
  firstSound: t
  lastSound: a
  nearRhyme: spazzola
  describe: Il congegno a molla che cattura i roditori.
  sentence: Come esca ci si mette il formaggio.
  phrase: Il topo è caduto in…
  answers:
    function: a catturare i roditori
    goesWith: con il formaggio
    noise: uno scatto
    location: in cantina

washing-machine:
  text: lavatrice
  gender: f
  article: la
  syllables: 4
  firstSound: l
  lastSound: e
  rhyme: cornice
  describe: L'elettrodomestico che fa il bucato.
  sentence: Durante la centrifuga trema tutta.
  phrase: Metto i panni sporchi in…
  answers:
    category: un elettrodomestico
    function: a fare il bucato
    parts: oblò e cestello
    goesWith: con il detersivo

iron:
  text: ferro da stiro
  gender: m
  article: il
  accepted: [ferro]
  syllables: 5
  firstSound: f
  lastSound: o
  rhyme: giro
  describe: L'elettrodomestico caldo che toglie le pieghe.
  sentence: Dimenticato sulla camicia, la brucia.
  phrase: Sulla camicia sgualcita passo il…
  answers:
    function: a togliere le pieghe
    feel: bollente
    action: sbuffa vapore
    category: un elettrodomestico

ironing-board:
  text: asse da stiro
  gender: f
  article: l'
  accepted: [tavola da stiro]
  syllables: 5
  firstSound: a
  lastSound: o
  rhyme: giro
  describe: Il piano pieghevole su cui si passa il ferro.
  sentence: Si apre quando c'è una pila di camicie sgualcite.
  phrase: Per passare il ferro apro la mia…
  answers:
    function: a lisciare i panni
    shape: lunga e stretta
    goesWith: con il ferro
    location: nel ripostiglio

clothespin:
  text: molletta
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: forchetta
  describe: La piccola pinza che ferma i panni stesi.
  sentence: Ogni tanto ne cade una dal balcone.
  phrase: Fermo il calzino al filo con una…
  answers:
    function: a fermare i panni
    material: di legno
    location: sul balcone
    goesWith: con il bucato

clothesline:
  text: bucato
  gender: m
  article: il
  accepted: [panni, panni stesi]
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: gelato
  describe: I vestiti appena lavati, appesi ad asciugare.
  sentence: Se piove si corre a ritirarlo.
  phrase: C'è il sole, stendo il…
  answers:
    smell: di pulito
    location: sul filo
    goesWith: con le mollette
    action: asciuga al sole

basket:
  text: cestino
  gender: m
  article: il
  accepted: [cesto, cesta, paniere]
  syllables: 3
  firstSound: tʃ
  lastSound: o
  rhyme: vino
  describe: Il contenitore di vimini con il manico.
  sentence: Si porta nel bosco per i funghi.
  phrase: Cappuccetto Rosso porta alla nonna un…
  answers:
    material: di vimini
    function: a portare le cose
    goesWith: con i funghi
    category: un contenitore

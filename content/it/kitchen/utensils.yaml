spatula:
  text: spatola
  gender: f
  article: la
  accepted: [paletta]
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: scatola
  describe: L'utensile piatto per girare i cibi in padella.
  sentence: Scivola sotto l'uovo e lo solleva intero.
  phrase: Giro le frittelle con la…
  answers:
    function: a girare i cibi
    shape: larga e piatta
    goesWith: con la padella
    location: in cucina

ladle:
  text: mestolo
  gender: m
  article: il
  accepted: [ramaiolo]
  syllables: 3
  firstSound: m
  lastSound: o
  nearRhyme: pendolo
  describe: Il grosso cucchiaio fondo per servire la minestra.
  sentence: Aggiunge il brodo al risotto, poco alla volta.
  phrase: Verso il brodo con il…
  answers:
    function: a servire la minestra
    material: di acciaio
    goesWith: con la pentola
    appearance: ha il manico lungo

whisk:
  text: frusta
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: busta
  describe: L'utensile a fili di metallo per sbattere le uova.
  sentence: Toglie i grumi dalla besciamella.
  phrase: Monto la panna con la…
  answers:
    function: a montare la panna
    parts: manico e fili
    material: di acciaio
    who: il pasticciere

tongs:
  text: pinze da cucina
  gender: f
  article: le
  accepted: [pinze, pinza, molle]
  syllables: 6
  firstSound: p
  lastSound: a
  rhyme: gallina
  describe: L'utensile a due bracci per afferrare i cibi caldi.
  sentence: Tengono le dita lontane dalla brace.
  phrase: Giro le salsicce sulla griglia con le…
  answers:
    function: ad afferrare i cibi
    parts: due lunghi bracci
    material: di acciaio
    goesWith: con la griglia

grater:
  text: grattugia
  gender: f
  article: la
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: indugia
  describe: L'utensile bucherellato che sminuzza il formaggio.
  sentence: Ci si sfrega anche la scorza del limone.
  phrase: Passo il parmigiano sulla…
  answers:
    goesWith: con il parmigiano
    appearance: ha i buchi
    material: di acciaio
    location: in cucina

peeler:
  text: pelapatate
  gender: m
  article: il
  accepted: [sbucciatore, pelaverdure]
  syllables: 5
  firstSound: p
  lastSound: e
  rhyme: estate
  describe: L'utensile che toglie la scorza ai tuberi.
  sentence: Lascia nel lavello tante striscioline sottili.
  phrase: Pulisco le carote con il…
  answers:
    function: a pulire gli ortaggi
    parts: lama e manico
    goesWith: con le carote
    location: in cucina

corkscrew:
  text: cavatappi
  gender: m
  article: il
  accepted: [apribottiglie]
  syllables: 4
  firstSound: k
  lastSound: i
  rhyme: strappi
  describe: L'arnese a spirale per aprire il vino.
  sentence: Il cameriere lo avvita nel sughero.
  phrase: Per aprire il vino serve il…
  answers:
    function: ad aprire il vino
    shape: a spirale
    who: il cameriere
    material: di metallo e legno

can-opener:
  text: apriscatole
  gender: m
  article: l'
  syllables: 5
  firstSound: a
  lastSound: e
  rhyme: spatole
  describe: L'arnese che taglia il coperchio delle latte.
  sentence: Serve quando manca la linguetta.
  phrase: Per la latta dei pelati serve un…
  answers:
    function: a tagliare i coperchi
    parts: rotella e manici
    material: di metallo
    location: in cucina

funnel:
  text: imbuto
  gender: m
  article: l'
  syllables: 3
  firstSound: i
  lastSound: o
  rhyme: saluto
  describe: Il cono con il tubicino per travasare i liquidi.
  sentence: Si infila nel collo della bottiglia.
  phrase: Per travasare l'olio serve un…
  answers:
    function: a travasare i liquidi
    shape: a cono
    material: di plastica
    goesWith: con la bottiglia

pizza-cutter:
  text: rotella
  gender: f
  article: la
  accepted: [tagliapizza]
  syllables: 3
  firstSound: r
  lastSound: a
  rhyme: padella
  describe: L'utensile da cucina con la lama tonda che gira.
  sentence: Divide la margherita in spicchi.
  phrase: Faccio a spicchi la focaccia con la…
  answers:
    function: a fare gli spicchi
    parts: lama tonda e manico
    material: di acciaio
    location: in cucina

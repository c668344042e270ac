popcorn:
  text: popcorn
  gender: m
  article: i
  syllables: 2
  firstSound: p
  lastSound: n
  describe: I chicchi di mais scoppiati.
  sentence: In pentola saltano contro il coperchio.
  phrase: Al cinema, un secchiello di…
  answers:
    source: dal mais
    location: al cinema
    taste: salato
    noise: uno scoppiettio

chips:
  text: patatine
  gender: f
  article: le
  syllables: 4
  firstSound: p
  lastSound: e
  rhyme: galline
  describe: Le sfoglie fritte e salate vendute in busta.
  sentence: Si sgranocchiano con l'aperitivo.
  phrase: Per l'aperitivo apro un sacchetto di…
  answers:
    feel: croccante
    taste: salato
    location: in un sacchetto
    when: all'aperitivo

crackers:
  text: cracker
  gender: m
  article: i
  accepted: [gallette]
  syllables: 2
  firstSound: k
  lastSound: r
  describe: Le sfoglie secche e salate con i buchini.
  sentence: Si tengono in borsa per uno spuntino.
  phrase: Al posto del pane, un pacchetto di…
  answers:
    feel: croccante
    taste: salato
    shape: quadrata
    when: a merenda

peanut:
  text: arachide
  gender: f
  article: l'
  accepted: [nocciolina, spagnoletta]
  syllables: 4
  firstSound: a
  lastSound: e
  nearRhyme: lapide
  describe: Il seme americano tostato, a coppie nel guscio.
  sentence: Si sgranocchia salata con l'aperitivo.
  phrase: Per friggere, olio di semi di…
  answers:
    category: frutta secca
    parts: guscio e due semi
    when: all'aperitivo
    prepare: si tosta

walnut:
  text: noce
  gender: f
  article: la
  syllables: 2
  firstSound: n
  lastSound: e
  rhyme: voce
  describe: Il frutto secco che dentro sembra un cervello.
  sentence: A Natale se ne rompe il guscio a tavola.
  phrase: Un gheriglio di…
  answers:
    category: frutta secca
    parts: guscio e gheriglio
    color: marrone
    when: in autunno

almonds:
  text: mandorle
  gender: f
  article: le
  syllables: 3
  firstSound: m
  lastSound: e
  nearRhyme: bambole
  describe: I semi ovali che stanno dentro i confetti.
  sentence: In Sicilia ne fanno latte e granite.
  phrase: Il marzapane è pasta di…
  answers:
    category: frutta secca
    shape: a goccia
    source: dalla Sicilia
    function: a fare i confetti

pistachios:
  text: pistacchi
  gender: m
  article: i
  syllables: 3
  firstSound: p
  lastSound: i
  rhyme: tacchi
  describe: I semi verdi nel guscio socchiuso.
  sentence: Danno un gelato di colore verde.
  phrase: La mortadella con i…
  answers:
    category: frutta secca
    color: verde
    source: dalla Sicilia
    when: all'aperitivo

raisins:
  text: uvetta
  gender: f
  article: l'
  accepted: [uva passa, uva sultanina]
  syllables: 3
  firstSound: u
  lastSound: a
  rhyme: forchetta
  describe: Gli acini essiccati che si mettono nei dolci.
  sentence: C'è chi la toglie dal panettone.
  phrase: Panettone con canditi e…
  answers:
    taste: dolce
    location: nel panettone
    appearance: ha tante grinze
    prepare: si mette a bagno

pickle:
  text: cetriolino
  gender: m
  article: il
  accepted: [cetriolini, sottaceto]
  syllables: 4
  firstSound: tʃ
  lastSound: o
  rhyme: vino
  describe: Il piccolo ortaggio verde e bitorzoluto, conservato in vasetto.
  sentence: Si trova a fettine nel panino americano.
  phrase: Come antipasto, una cipollina e un…
  answers:
    taste: aspro
    color: verde
    location: in un barattolo
    feel: croccante

olives:
  text: olive
  gender: f
  article: le
  syllables: 3
  firstSound: o
  lastSound: e
  rhyme: gengive
  describe: I piccoli frutti che si portano al frantoio.
  sentence: In autunno si raccolgono con le reti.
  phrase: Fritte e ripiene, all'ascolana, sono le…
  answers:
    color: verde
    shape: ovale
    when: all'aperitivo
    parts: polpa e nocciolo

book:
  text: libro
  gender: m
  article: il
  accepted: [volume]
  syllables: 2
  firstSound: l
  lastSound: o
  nearRhyme: litro
  describe: Ha una copertina e tante pagine da leggere.
  sentence: Si prende in prestito in biblioteca.
  phrase: Prima di dormire leggo un buon…
  answers:
    function: a leggere
    parts: pagine e copertina
    material: di carta
    location: in biblioteca

newspaper:
  text: giornale
  gender: m
  article: il
  accepted: [quotidiano]
  syllables: 3
  firstSound: dʒ
  lastSound: e
  rhyme: sale
  describe: I grandi fogli stampati con le notizie.
  sentence: Al bar si sfoglia bevendo il caffè.
  phrase: Vado in edicola a comprare il…
  answers:
    function: a leggere le notizie
    material: di carta
    location: in edicola
    when: al mattino

camera:
  text: macchina fotografica
  gender: f
  article: la
  accepted: [fotocamera]
  syllables: 8
  firstSound: m
  lastSound: a
  nearRhyme: pratica
  describe: L'apparecchio con l'obiettivo per scattare immagini.
  sentence: I turisti la portano al collo.
  phrase: Metto il rullino nella…
  answers:
    function: a scattare immagini
    parts: obiettivo e pulsante
    who: i turisti
    noise: uno scatto

binoculars:
  text: binocolo
  gender: m
  article: il
  syllables: 4
  firstSound: b
  lastSound: o
  nearRhyme: broccolo
  describe: Lo strumento a due lenti per vedere lontano.
  sentence: In montagna serve ad avvistare i camosci.
  phrase: Scruto l'orizzonte con il…
  answers:
    function: a vedere lontano
    parts: due tubi con lenti
    wear: al collo
    when: in gita

telescope:
  text: telescopio
  gender: m
  article: il
  accepted: [cannocchiale]
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: microscopio
  describe: Lo strumento per osservare stelle e pianeti.
  sentence: Nelle notti serene mostra i crateri della luna.
  phrase: L'astronomo guarda le stelle con il…
  answers:
    function: a osservare le stelle
    who: l'astronomo
    when: di notte
    parts: tubo, lenti e treppiede

easel:
  text: cavalletto
  gender: m
  article: il
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: tetto
  describe: Il sostegno a tre gambe per dipingere.
  sentence: L'artista lo apre davanti al paesaggio.
  phrase: Il pittore mette la tela sul…
  answers:
    function: a reggere la tela
    who: il pittore
    material: di legno
    parts: tre gambe

yarn:
  text: gomitolo
  gender: m
  article: il
  accepted: [lana]
  syllables: 4
  firstSound: g
  lastSound: o
  rhyme: titolo
  describe: La palla di filo per lavorare a maglia.
  sentence: Si rimpicciolisce mentre la sciarpa cresce.
  phrase: Il gatto gioca con il…
  answers:
    function: a lavorare a maglia
    shape: rotonda
    feel: soffice
    goesWith: con i ferri

thread:
  text: filo
  gender: m
  article: il
  accepted: [rocchetto, spagnoletta]
  syllables: 2
  firstSound: f
  lastSound: o
  rhyme: chilo
  describe: È di cotone, lungo e sottile, e serve per cucire.
  sentence: Si inumidisce per passarlo nella cruna.
  phrase: Ago e…
  answers:
    function: a cucire
    material: di cotone
    goesWith: con l'ago
    who: la sarta

sewing-machine:
  text: macchina da cucire
  gender: f
  article: la
  accepted: [macchina per cucire]
  syllables: 7
  firstSound: m
  lastSound: e
  rhyme: dormire
  describe: L'apparecchio della sarta, con ago e pedale.
  sentence: Quella della nonna ticchettava tutto il pomeriggio.
  phrase: La sarta fa l'orlo con la…
  answers:
    function: a fare gli orli
    who: la sarta
    parts: ago, spoletta e pedale
    goesWith: con la stoffa

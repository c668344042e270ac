purse:
  text: borsa
  gender: f
  article: la
  accepted: [borsetta]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: corsa
  describe: L'accessorio con i manici dove le donne tengono tutto.
  sentence: Le chiavi finiscono sempre sul fondo.
  phrase: Alla signora hanno scippato la…
  answers:
    function: a portare le cose
    material: di pelle
    wear: al braccio
    category: un accessorio

backpack:
  text: zaino
  gender: m
  article: lo
  accepted: [zainetto]
  syllables: 2
  firstSound: dz
  lastSound: o
  rhyme: daino
  describe: La sacca che si porta sulla schiena.
  sentence: Gli studenti lo riempiono di libri.
  phrase: Per la gita metto in spalla lo…
  answers:
    wear: sulle spalle
    who: gli studenti
    parts: tasche e bretelle
    function: a portare le cose

wallet:
  text: portafoglio
  gender: m
  article: il
  accepted: [portafogli]
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: scoglio
  describe: La custodia tascabile per soldi e documenti.
  sentence: Si tira fuori alla cassa.
  phrase: Per pagare si mette mano al…
  answers:
    function: a tenere i soldi
    material: di pelle
    location: in tasca
    when: quando si paga

briefcase:
  text: valigetta
  gender: f
  article: la
  accepted: [ventiquattrore]
  syllables: 4
  firstSound: v
  lastSound: a
  rhyme: forchetta
  describe: La borsa rigida per i documenti di lavoro.
  sentence: L'avvocato la porta in tribunale.
  phrase: L'uomo d'affari apre la sua…
  answers:
    function: a portare i documenti
    material: di pelle
    shape: rettangolare
    location: in ufficio

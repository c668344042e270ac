cake:
  text: torta
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: corta
  describe: Il grande dolce rotondo delle feste.
  sentence: Al compleanno arriva con le candeline.
  phrase: La ciliegina sulla…
  answers:
    category: un dolce
    when: ai compleanni
    shape: rotonda
    prepare: al forno

pie:
  text: crostata
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: patata
  describe: Il dolce di pasta frolla a strisce incrociate.
  sentence: La nonna la sforna per merenda.
  phrase: Con frolla e marmellata si fa la…
  answers:
    category: un dolce
    parts: frolla e marmellata
    prepare: al forno
    shape: rotonda

cookie:
  text: biscotto
  gender: m
  article: il
  accepted: [frollino]
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: cappotto
  describe: Il dolcetto secco della colazione.
  sentence: Se resta troppo nella tazza, si spezza.
  phrase: Nel latte inzuppo un…
  answers:
    category: un dolce
    feel: croccante
    goesWith: con il latte
    when: a colazione

ice-cream:
  text: gelato
  gender: m
  article: il
  accepted: [cono]
  syllables: 3
  firstSound: dʒ
  lastSound: o
  rhyme: prato
  describe: Il dolce freddo e cremoso, in tanti gusti.
  sentence: D'estate si lecca passeggiando.
  phrase: Crema e pistacchio, una coppetta di…
  answers:
    category: un dolce
    when: d'estate
    action: si scioglie al caldo
    parts: cialda e palline

popsicle:
  text: ghiacciolo
  gender: m
  article: il
  syllables: 3
  firstSound: g
  lastSound: o
  rhyme: cetriolo
  describe: Acqua e sciroppo congelati su uno stecco.
  sentence: In spiaggia gocciola sulle dita.
  phrase: Sullo stecco, alla menta, un fresco…
  answers:
    when: d'estate
    taste: di frutta
    parts: lo stecco
    location: nel congelatore

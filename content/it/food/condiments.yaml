ketchup:
  text: ketchup
  gender: m
  article: il
  syllables: 2
  firstSound: k
  lastSound: p
  describe: La salsa rossa e agrodolce degli americani.
  sentence: Si spreme dentro il panino con la carne.
  phrase: Patatine con maionese e…
  answers:
    category: una salsa
    color: rosso
    taste: agrodolce
    goesWith: con le patatine

mustard:
  text: senape
  gender: f
  article: la
  syllables: 3
  firstSound: s
  lastSound: e
  nearRhyme: cenere
  describe: La salsa gialla dal gusto pungente.
  sentence: I tedeschi la mettono sulle salsicce.
  phrase: Salsiccia, crauti e un po' di…
  answers:
    category: una salsa
    color: giallo
    taste: piccante
    goesWith: con le salsicce

salt:
  text: sale
  gender: m
  article: il
  syllables: 2
  firstSound: s
  lastSound: e
  rhyme: giornale
  describe: I granelli bianchi che danno sapore ai cibi.
  sentence: Si butta nell'acqua della pasta.
  phrase: È insipido, manca un pizzico di…
  answers:
    function: a insaporire
    color: bianco
    source: dal mare
    goesWith: con il pepe

pepper:
  text: pepe
  gender: m
  article: il
  accepted: [macinapepe]
  syllables: 2
  firstSound: p
  lastSound: e
  nearRhyme: siepe
  describe: La spezia a grani neri che fa starnutire.
  sentence: Se ne dà una spolverata sulla carbonara.
  phrase: Spaghetti cacio e…
  answers:
    category: una spezia
    color: nero
    taste: piccante
    goesWith: con il sale

jam:
  text: marmellata
  gender: f
  article: la
  accepted: [confettura]
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: patata
  describe: La conserva dolce di frutta, da spalmare.
  sentence: La nonna la fa con le albicocche.
  phrase: Pane, burro e…
  answers:
    taste: dolce
    prepare: con frutta e zucchero
    location: in un barattolo
    when: a colazione

oil:
  text: olio
  gender: m
  article: l'
  syllables: 2
  firstSound: ɔ
  lastSound: o
  nearRhyme: foglio
  describe: Il condimento liquido che esce dal frantoio.
  sentence: Il migliore è extravergine.
  phrase: Sulla bruschetta, un filo di…
  answers:
    function: a condire
    source: dal frantoio
    goesWith: con l'aceto
    color: giallo dorato

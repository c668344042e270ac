bread:
  text: pane
  gender: m
  article: il
  accepted: [pancarrè, pagnotta]
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: cane
  describe: L'alimento con crosta e mollica.
  sentence: Si compra fresco ogni mattina.
  phrase: Buono come il…
  answers:
    parts: crosta e mollica
    source: dal fornaio
    prepare: al forno
    goesWith: con il salame

croissant:
  text: cornetto
  gender: m
  article: il
  accepted: [brioche, croissant]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: tetto
  describe: Il dolce sfogliato a mezzaluna della colazione.
  sentence: Al bar si sceglie vuoto o alla crema.
  phrase: Cappuccino e…
  answers:
    shape: a mezzaluna
    when: a colazione
    location: al bar
    goesWith: con il cappuccino

muffin:
  text: muffin
  gender: m
  article: il
  accepted: [tortino]
  syllables: 2
  firstSound: m
  lastSound: n
  describe: Il dolcetto americano a cupola, cotto nel pirottino.
  sentence: Si toglie la carta e si trovano i mirtilli.
  phrase: Nel pirottino cuoce un soffice…
  answers:
    category: un dolce
    shape: a cupola
    feel: soffice
    prepare: al forno

doughnut:
  text: ciambella
  gender: f
  article: la
  accepted: [ciambellina]
  syllables: 3
  firstSound: tʃ
  lastSound: a
  rhyme: padella
  describe: Il dolce rotondo con il buco.
  sentence: Si frigge e si copre di glassa.
  phrase: È riuscita con il buco, questa…
  answers:
    category: un dolce
    shape: ad anello
    prepare: si frigge
    feel: soffice

cinnamon-roll:
  text: girella
  gender: f
  article: la
  syllables: 3
  firstSound: dʒ
  lastSound: a
  rhyme: padella
  describe: Il dolce arrotolato a spirale.
  sentence: C'è chi la srotola mentre la mangia.
  phrase: Una spirale dolce alla cannella è una…
  answers:
    category: un dolce
    shape: a spirale
    smell: di cannella
    when: a colazione

flour:
  text: farina
  gender: f
  article: la
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: gallina
  describe: La polvere bianca del grano macinato.
  sentence: Si versa a fontana sulla spianatoia.
  phrase: Si impastano acqua, lievito e…
  answers:
    color: bianco
    source: dal grano
    function: a fare il pane
    location: in dispensa

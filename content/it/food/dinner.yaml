spaghetti:
  text: spaghetti
  gender: m
  article: gli
  accepted: [pasta]
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: fazzoletti
  describe: Il primo piatto di fili lunghi e sottili.
  sentence: Si arrotolano con la forchetta.
  phrase: "Aglio, olio e peperoncino: facciamoci due…"
  answers:
    category: un primo piatto
    shape: lunga e sottile
    prepare: in acqua bollente
    goesWith: con il sugo

macaroni:
  text: maccheroni
  gender: m
  article: i
  accepted: [pasta]
  syllables: 4
  firstSound: m
  lastSound: i
  rhyme: bottoni
  describe: Il primo piatto a tubetti corti e bucati.
  sentence: La domenica si condiscono con il ragù.
  phrase: Come il cacio sui…
  answers:
    category: un primo piatto
    shape: a tubetto
    prepare: in acqua bollente
    goesWith: con il formaggio

lasagna:
  text: lasagne
  gender: f
  article: le
  accepted: [lasagna]
  syllables: 3
  firstSound: l
  lastSound: e
  rhyme: castagne
  describe: La pasta a strati con ragù e besciamella.
  sentence: Tutti vogliono l'angolo con la crosticina.
  phrase: La domenica, una teglia di…
  answers:
    category: un primo piatto
    prepare: al forno
    parts: sfoglia, ragù e besciamella
    when: la domenica

ravioli:
  text: ravioli
  gender: m
  article: i
  accepted: [agnolotti]
  syllables: 3
  firstSound: r
  lastSound: i
  rhyme: fagioli
  describe: I quadretti di pasta ripiena.
  sentence: Dentro hanno spesso ricotta e spinaci.
  phrase: Ricotta e spinaci, il ripieno dei…
  answers:
    category: un primo piatto
    shape: quadrata
    parts: sfoglia e ripieno
    goesWith: con burro e salvia

soup:
  text: minestra
  gender: f
  article: la
  accepted: [zuppa, minestrone]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: finestra
  describe: Il piatto caldo di brodo, pasta e verdure.
  sentence: Nelle sere d'inverno scalda lo stomaco.
  phrase: O salti dalla finestra o mangi questa…
  answers:
    category: un primo piatto
    prepare: in pentola
    goesWith: con il cucchiaio
    when: a cena

salad:
  text: insalata
  gender: f
  article: l'
  syllables: 4
  firstSound: i
  lastSound: a
  rhyme: patata
  describe: Il contorno di foglie crude condite.
  sentence: Si gira con olio, sale e aceto.
  phrase: Per contorno, pomodori e…
  answers:
    category: un contorno
    color: verde
    prepare: si lava e si condisce
    source: dall'orto

rice:
  text: riso
  gender: m
  article: il
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: viso
  describe: Il cereale a chicchi bianchi.
  sentence: Si lancia agli sposi fuori dalla chiesa.
  phrase: Gli arancini sono fatti di…
  answers:
    category: un cereale
    color: bianco
    prepare: in acqua bollente
    parts: tanti chicchi

beans:
  text: fagioli
  gender: m
  article: i
  syllables: 3
  firstSound: f
  lastSound: i
  rhyme: ravioli
  describe: I legumi come borlotti e cannellini.
  sentence: Si mettono a bagno la sera prima.
  phrase: Un piatto di pasta e…
  answers:
    category: legumi
    prepare: in pentola
    goesWith: con la pasta
    shape: ovale

mashed-potatoes:
  text: purè
  gender: m
  article: il
  accepted: [purea]
  syllables: 2
  firstSound: p
  lastSound: ɛ
  rhyme: caffè
  describe: Il contorno cremoso di patate schiacciate.
  sentence: Si mescola sul fuoco con latte e burro.
  phrase: Schiaccio le patate per fare il…
  answers:
    category: un contorno
    prepare: con patate e latte
    feel: soffice
    goesWith: con l'arrosto

carrot:
  text: carota
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: ruota
  describe: L'ortaggio lungo e arancione.
  sentence: I conigli la rosicchiano volentieri.
  phrase: Il bastone e la…
  answers:
    category: un ortaggio
    color: arancione
    feel: croccante
    location: sotto terra

potato:
  text: patata
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: frittata
  describe: Il tubero che si fa fritto, lesso o arrosto.
  sentence: Si schiaccia per fare gli gnocchi.
  phrase: Ha il naso a…
  answers:
    category: un tubero
    location: sotto terra
    prepare: lessa, fritta o arrosto
    color: marrone chiaro

sweet-potato:
  text: patata dolce
  gender: f
  article: la
  accepted: [patata americana, batata]
  syllables: 5
  firstSound: p
  lastSound: e
  nearRhyme: felce
  describe: Il tubero zuccherino dalla polpa arancione.
  sentence: Cotta al forno, ricorda la castagna.
  phrase: Quel tubero arancione e zuccherino è una…
  answers:
    category: un tubero
    color: arancione
    location: sotto terra
    prepare: al forno

onion:
  text: cipolla
  gender: f
  article: la
  syllables: 3
  firstSound: tʃ
  lastSound: a
  rhyme: bolla
  describe: L'ortaggio che fa piangere chi lo taglia.
  sentence: Si fa imbiondire per il soffritto.
  phrase: A strati, ci si veste a…
  answers:
    category: un ortaggio
    action: fa piangere
    smell: pungente
    parts: tanti strati

garlic:
  text: aglio
  gender: m
  article: l'
  syllables: 2
  firstSound: a
  lastSound: o
  nearRhyme: maglia
  describe: Il bulbo bianco che lascia l'alito pesante.
  sentence: Si strofina sulla bruschetta.
  phrase: In padella, olio e uno spicchio di…
  answers:
    smell: forte
    color: bianco
    parts: tanti spicchi
    function: a insaporire

radish:
  text: ravanello
  gender: m
  article: il
  accepted: [rapanello]
  syllables: 4
  firstSound: r
  lastSound: o
  rhyme: cappello
  describe: La piccola radice tonda, rossa fuori e bianca dentro.
  sentence: Crudo nell'insalata, pizzica un po'.
  phrase: Piccolo, rosso e piccante, nell'insalata c'è un…
  answers:
    category: un ortaggio
    color: rosso e bianco
    taste: piccante
    feel: croccante

beet:
  text: barbabietola
  gender: f
  article: la
  accepted: [rapa rossa]
  syllables: 5
  firstSound: b
  lastSound: a
  nearRhyme: pentola
  describe: La radice viola e dolce che macchia le mani.
  sentence: Si compra già cotta, sottovuoto.
  phrase: Lo zucchero si ricava dalla…
  answers:
    category: un ortaggio
    color: viola
    taste: dolce
    location: sotto terra

mushroom:
  text: fungo
  gender: m
  article: il
  accepted: [porcino]
  syllables: 2
  firstSound: f
  lastSound: o
  rhyme: lungo
  describe: Cresce nel bosco, con gambo e cappello.
  sentence: Prima di mangiarlo si controlla se è velenoso.
  phrase: È spuntato come un…
  answers:
    location: nel bosco
    parts: gambo e cappello
    when: in autunno
    goesWith: con il risotto

tomato:
  text: pomodoro
  gender: m
  article: il
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: tesoro
  describe: L'ortaggio rosso con cui si fa il sugo.
  sentence: Nella caprese sta con la mozzarella.
  phrase: Una bottiglia di passata di…
  answers:
    category: un ortaggio
    color: rosso
    function: a fare il sugo
    goesWith: con il basilico

cucumber:
  text: cetriolo
  gender: m
  article: il
  syllables: 4
  firstSound: tʃ
  lastSound: o
  rhyme: ghiacciolo
  describe: L'ortaggio lungo, verde e acquoso che si mangia crudo.
  sentence: Due fette sugli occhi rinfrescano.
  phrase: Sugli occhi, due fettine di…
  answers:
    category: un ortaggio
    color: verde
    shape: allungata
    prepare: si taglia a fette

corn:
  text: pannocchia
  gender: f
  article: la
  accepted: [mais, granturco]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: ranocchia
  describe: La grossa spiga dai chicchi gialli.
  sentence: Alle sagre si rosicchia abbrustolita.
  phrase: Sgranare i chicchi gialli della…
  answers:
    color: giallo
    parts: tanti chicchi
    location: nei campi
    prepare: alla griglia

pumpkin:
  text: zucca
  gender: f
  article: la
  syllables: 2
  firstSound: ts
  lastSound: a
  rhyme: mucca
  describe: Il grosso ortaggio arancione dell'autunno.
  sentence: A Mantova riempie i tortelli.
  phrase: La carrozza di Cenerentola era una…
  answers:
    category: un ortaggio
    color: arancione
    when: in autunno
    goesWith: con il risotto

eggplant:
  text: melanzana
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: banana
  describe: L'ortaggio dalla buccia viola e lucida.
  sentence: Si frigge a fette per la parmigiana.
  phrase: Viola come una…
  answers:
    category: un ortaggio
    color: viola
    function: a fare la parmigiana
    shape: allungata

bell-pepper:
  text: peperone
  gender: m
  article: il
  syllables: 4
  firstSound: p
  lastSound: e
  rhyme: limone
  describe: L'ortaggio carnoso e cavo, verde, giallo o rosso.
  sentence: Si arrostisce e poi si spella.
  phrase: Per la vergogna è rosso come un…
  answers:
    category: un ortaggio
    color: verde, giallo o rosso
    prepare: al forno
    feel: croccante

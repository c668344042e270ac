strawberry:
  text: fragola
  gender: f
  article: la
  syllables: 3
  firstSound: f
  lastSound: a
  nearRhyme: favola
  describe: Il frutto rosso con i semini fuori.
  sentence: A maggio si gusta con la panna.
  phrase: Un gelato rosa, al gusto di…
  answers:
    category: un frutto
    color: rosso
    shape: a cuore
    goesWith: con la panna

blueberries:
  text: mirtilli
  gender: m
  article: i
  syllables: 3
  firstSound: m
  lastSound: i
  rhyme: birilli
  describe: Le piccole bacche blu del bosco.
  sentence: Si dice che facciano bene alla vista.
  phrase: More, lamponi e…
  answers:
    category: frutti di bosco
    color: blu
    shape: rotonda
    location: in montagna

raspberry:
  text: lampone
  gender: m
  article: il
  syllables: 3
  firstSound: l
  lastSound: e
  rhyme: limone
  describe: Il frutto di bosco rosso simile alla mora.
  sentence: Si coglie d'estate lungo i sentieri.
  phrase: Sembra una mora rossa, è un…
  answers:
    category: un frutto
    color: rosso
    location: nel bosco
    taste: dolce e aspro

cherry:
  text: ciliegia
  gender: f
  article: la
  syllables: 3
  firstSound: tʃ
  lastSound: a
  nearRhyme: valigia
  describe: Il piccolo frutto rosso con nocciolo e lungo picciolo.
  sentence: A giugno una tira l'altra.
  phrase: L'amarena è un tipo di…
  answers:
    category: un frutto
    color: rosso
    parts: nocciolo e picciolo
    taste: dolce

grapes:
  text: uva
  gender: f
  article: l'
  syllables: 2
  firstSound: u
  lastSound: a
  nearRhyme: luna
  describe: Il frutto della vite.
  sentence: A settembre si vendemmia.
  phrase: Un grappolo di…
  answers:
    category: un frutto
    shape: a grappolo
    function: a fare il vino
    location: nella vigna

pomegranate:
  text: melagrana
  gender: f
  article: la
  accepted: [melograno]
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: banana
  describe: Il frutto autunnale pieno di chicchi rossi.
  sentence: A Capodanno si mangia per buon augurio.
  phrase: Rossi come rubini, i chicchi di…
  answers:
    category: un frutto
    parts: tanti chicchi
    color: rosso
    taste: dolce e aspro

watermelon:
  text: anguria
  gender: f
  article: l'
  accepted: [cocomero]
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: furia
  describe: Il grosso frutto verde fuori e rosso dentro.
  sentence: Si tiene al fresco e si sputano i semi.
  phrase: A Ferragosto, una bella fetta di…
  answers:
    category: un frutto
    color: verde e rosso
    when: d'estate
    size: più di un pallone

cantaloupe:
  text: melone
  gender: m
  article: il
  syllables: 3
  firstSound: m
  lastSound: e
  rhyme: sapone
  describe: Il grosso frutto estivo dalla polpa arancione.
  sentence: Al mercato si annusa per sceglierlo maturo.
  phrase: Prosciutto e…
  answers:
    category: un frutto
    color: arancione
    goesWith: con il prosciutto
    taste: dolce

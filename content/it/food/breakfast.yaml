egg:
  text: uovo
  gender: m
  article: l'
  syllables: 2
  firstSound: w
  lastSound: o
  rhyme: ritrovo
  describe: Ha guscio, tuorlo e albume.
  sentence: Si mangia sodo o al tegamino.
  phrase: La gallina ha fatto un…
  answers:
    source: dalla gallina
    parts: guscio, tuorlo e albume
    prepare: sodo o al tegamino
    location: in frigorifero

bacon:
  text: pancetta
  gender: f
  article: la
  accepted: [bacon]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: forchetta
  describe: Il salume a strisce di grasso e magro.
  sentence: Rosolata in padella diventa croccante.
  phrase: Nella carbonara, guanciale o…
  answers:
    category: un salume
    source: dal maiale
    taste: salato
    prepare: in padella

toast:
  text: pane tostato
  gender: m
  article: il
  accepted: [toast]
  syllables: 5
  firstSound: p
  lastSound: o
  rhyme: gelato
  describe: Si abbrustolisce a fette e si imburra caldo, a colazione.
  sentence: Quando è dorato, salta su con uno scatto.
  phrase: Imburro una fetta calda e croccante di…
  answers:
    feel: croccante
    when: a colazione
    goesWith: con il burro
    shape: quadrata

pancakes:
  text: frittelle
  gender: f
  article: le
  accepted: [pancake]
  syllables: 3
  firstSound: f
  lastSound: e
  rhyme: caramelle
  describe: I dolci tondi di pastella cotti in padella.
  sentence: In America si impilano e si coprono di sciroppo.
  phrase: A Carnevale, chiacchiere e…
  answers:
    category: un dolce
    prepare: in padella
    shape: rotonda e piatta
    feel: soffice

waffle:
  text: cialda
  gender: f
  article: la
  accepted: [waffle]
  syllables: 2
  firstSound: tʃ
  lastSound: a
  rhyme: falda
  describe: Il dolce a quadretti cotto tra due piastre.
  sentence: Si serve calda con panna o gelato.
  phrase: Il cono del gelato è fatto di…
  answers:
    category: un dolce
    appearance: a quadretti
    prepare: sulla piastra
    feel: croccante

cereal:
  text: cereali
  gender: m
  article: i
  syllables: 4
  firstSound: tʃ
  lastSound: i
  rhyme: occhiali
  describe: I fiocchi croccanti da versare nel latte.
  sentence: La loro scatola è in tavola ogni mattina.
  phrase: A colazione, una tazza di latte e…
  answers:
    when: a colazione
    goesWith: con il latte
    feel: croccante
    location: in dispensa

omelet:
  text: frittata
  gender: f
  article: la
  accepted: [omelette]
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: patata
  describe: Il piatto di uova sbattute cotte in padella.
  sentence: Si gira aiutandosi con il coperchio.
  phrase: Con uova e cipolle faccio una…
  answers:
    prepare: in padella
    color: giallo
    source: dalle uova
    category: un secondo piatto

yogurt:
  text: yogurt
  gender: m
  article: lo
  syllables: 2
  firstSound: j
  lastSound: t
  describe: Il latte fermentato e cremoso, da mangiare col cucchiaino.
  sentence: Si sceglie bianco o alla frutta.
  phrase: Magro o intero, un vasetto di…
  answers:
    source: dal latte
    taste: acidulo
    location: in frigorifero
    when: a colazione

butter:
  text: burro
  gender: m
  article: il
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: azzurro
  describe: Il grasso del latte, venduto a panetti.
  sentence: Si fonde con la salvia per i ravioli.
  phrase: Pane, marmellata e…
  answers:
    source: dal latte
    location: in frigorifero
    action: si scioglie al caldo
    goesWith: con la marmellata

cheese:
  text: formaggio
  gender: m
  article: il
  accepted: [cacio, groviera]
  syllables: 3
  firstSound: f
  lastSound: o
  rhyme: viaggio
  describe: Si fa con il latte cagliato e si stagiona.
  sentence: Con le pere è una bontà.
  phrase: Il topo è ghiotto di…
  answers:
    source: dal latte
    color: giallo
    appearance: ha i buchi
    goesWith: con le pere

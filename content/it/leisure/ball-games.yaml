baseball:
  text: palla da baseball
  gender: f
  article: la
  accepted: [palla, pallina]
  syllables: 5
  firstSound: p
  lastSound: l
  describe: La piccola sfera bianca con le cuciture rosse.
  sentence: Gli americani la prendono al volo col guantone.
  phrase: Il battitore colpisce con la mazza la…
  answers:
    color: bianco e rosso
    shape: rotonda
    goesWith: con mazza e guantone
    source: dall'America

basketball:
  text: pallone da basket
  gender: m
  article: il
  accepted: [pallone, palla, palla da basket]
  syllables: 6
  firstSound: p
  lastSound: t
  describe: La sfera arancione che si lancia nel canestro.
  sentence: Giocatori altissimi lo fanno rimbalzare in palestra.
  phrase: Tiro a canestro il…
  answers:
    color: arancione
    action: rimbalza
    goesWith: con il canestro
    location: in palestra

football:
  text: palla ovale
  gender: f
  article: la
  accepted: [pallone da rugby, pallone da football, palla]
  syllables: 5
  firstSound: p
  lastSound: e
  rhyme: sale
  describe: Ha forma allungata e si porta in meta.
  sentence: Quando tocca terra rimbalza dove vuole.
  phrase: Corre in meta stringendo la…
  answers:
    color: marrone
    material: di cuoio
    shape: allungata
    function: a fare meta

soccer-ball:
  text: pallone
  gender: m
  article: il
  accepted: [palla, pallone da calcio]
  syllables: 3
  firstSound: p
  lastSound: e
  rhyme: limone
  describe: La sfera di cuoio che si tira in porta.
  sentence: Il portiere si tuffa per pararlo.
  phrase: I ragazzi in cortile giocano a…
  answers:
    shape: rotonda
    color: bianco e nero
    location: allo stadio
    action: rimbalza

baseball-bat:
  text: mazza
  gender: f
  article: la
  accepted: [mazza da baseball]
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: tazza
  describe: Il grosso bastone con cui gli americani battono la palla.
  sentence: Si impugna a due mani aspettando il lancio.
  phrase: Il battitore colpisce la palla con la…
  answers:
    function: a colpire la palla
    material: di legno
    who: il battitore
    shape: lunga e arrotondata

racket:
  text: racchetta
  gender: f
  article: la
  syllables: 3
  firstSound: r
  lastSound: a
  rhyme: forchetta
  describe: L'attrezzo con le corde per giocare a tennis.
  sentence: Colpisce di dritto e di rovescio.
  phrase: Il tennista impugna la…
  answers:
    function: a giocare a tennis
    parts: manico e corde
    shape: ovale
    goesWith: con la pallina

golf-club:
  text: mazza da golf
  gender: f
  article: la
  accepted: [mazza, bastone da golf]
  syllables: 4
  firstSound: m
  lastSound: f
  describe: L'asta di metallo per mandare la pallina in buca.
  sentence: Si porta in una sacca, su prati rasatissimi.
  phrase: Mando la pallina in buca con la…
  answers:
    function: a tirare in buca
    material: di metallo
    shape: lunga e sottile
    goesWith: con la pallina

bowling-pins:
  text: birilli
  gender: m
  article: i
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: mirtilli
  describe: Sembrano bottiglie e si abbattono con una boccia.
  sentence: In fondo alla pista ce ne sono dieci.
  phrase: Sono caduti tutti come…
  answers:
    shape: a bottiglia
    color: bianco e rosso
    goesWith: con la boccia
    location: in fondo alla pista

pool-table:
  text: biliardo
  gender: m
  article: il
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: ghepardo
  describe: Il tavolo con il panno verde e le buche.
  sentence: Al bar ci si sfida con la stecca.
  phrase: Stecca in mano, una partita a…
  answers:
    function: a giocare
    parts: panno, sponde e buche
    location: al bar
    goesWith: con stecche e bilie

whistle:
  text: fischietto
  gender: m
  article: il
  syllables: 3
  firstSound: f
  lastSound: o
  rhyme: tetto
  describe: Ci si soffia dentro per un suono acuto.
  sentence: Il vigile lo usa per fermare il traffico.
  phrase: L'arbitro soffia nel…
  answers:
    who: l'arbitro
    noise: un trillo acuto
    material: di metallo
    wear: al collo

trophy:
  text: coppa
  gender: f
  article: la
  accepted: [trofeo]
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: troppa
  describe: Il premio dorato a forma di calice.
  sentence: Il capitano la solleva dopo la finale.
  phrase: I campioni alzano la…
  answers:
    category: un premio
    color: oro
    parts: base e due manici
    when: dopo una vittoria

medal:
  text: medaglia
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: paglia
  describe: Il premio tondo che si appende al collo.
  sentence: Si riceve sul podio, alle Olimpiadi.
  phrase: Il rovescio della…
  answers:
    category: un premio
    wear: al collo
    material: d'oro
    shape: rotonda

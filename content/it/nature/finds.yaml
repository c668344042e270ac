nest:
  text: nido
  gender: m
  article: il
  syllables: 2
  firstSound: n
  lastSound: o
  rhyme: grido
  describe: La casa di rametti degli uccelli.
  sentence: In primavera si riempie di uova.
  phrase: La rondine fa il…
  answers:
    material: di rametti
    location: sugli alberi
    who: gli uccelli
    function: a covare le uova

feather:
  text: piuma
  gender: f
  article: la
  accepted: [penna]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: schiuma
  describe: Ogni uccello ne ha tante sul corpo.
  sentence: Ogni tanto ne esce una dal cuscino.
  phrase: Leggero come una…
  answers:
    source: dagli uccelli
    feel: soffice
    action: fa il solletico
    shape: allungata

shell:
  text: conchiglia
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: bottiglia
  describe: Il guscio che si raccoglie sulla spiaggia.
  sentence: I bambini ne cercano una bella sulla riva.
  phrase: Si sente il mare dentro una…
  answers:
    location: in spiaggia
    shape: a ventaglio
    source: dal mare
    function: a proteggere un mollusco

web:
  text: ragnatela
  gender: f
  article: la
  syllables: 4
  firstSound: r
  lastSound: a
  rhyme: candela
  describe: La rete sottile che cattura le mosche.
  sentence: Si toglie dal soffitto con la scopa.
  phrase: La mosca resta impigliata nella…
  answers:
    function: a catturare gli insetti
    location: negli angoli
    parts: fili sottilissimi
    shape: a raggiera

rock:
  text: sasso
  gender: m
  article: il
  accepted: [pietra, roccia, masso]
  syllables: 2
  firstSound: s
  lastSound: o
  rhyme: passo
  describe: Un pezzo duro e grigio di montagna.
  sentence: Gettato nello stagno, fa i cerchi nell'acqua.
  phrase: Sul sentiero sono inciampato in un…
  answers:
    color: grigio
    location: sui sentieri
    action: va a fondo
    shape: irregolare

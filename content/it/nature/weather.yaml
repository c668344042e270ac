cloud:
  text: nuvola
  gender: f
  article: la
  accepted: [nube]
  syllables: 3
  firstSound: n
  lastSound: a
  nearRhyme: tavola
  describe: La massa bianca di vapore nel cielo.
  sentence: Quando diventa nera porta la pioggia.
  phrase: Il sole si nasconde dietro una…
  answers:
    location: nel cielo
    color: bianco
    action: porta la pioggia
    appearance: sembra ovatta

rain:
  text: pioggia
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: loggia
  describe: L'acqua che cade a gocce dal cielo.
  sentence: Batte sui vetri e riempie le pozzanghere.
  phrase: L'ombrello ripara dalla…
  answers:
    source: dalle nuvole
    action: bagna tutto
    goesWith: con l'ombrello
    noise: un ticchettio

rainbow:
  text: arcobaleno
  gender: m
  article: l'
  syllables: 5
  firstSound: a
  lastSound: o
  rhyme: sereno
  describe: La striscia curva di sette colori nel cielo.
  sentence: Compare quando il sole torna dopo la pioggia.
  phrase: Dopo il temporale spunta un bellissimo…
  answers:
    location: nel cielo
    color: di tanti colori
    shape: a semicerchio
    action: appare dopo la pioggia

lightning:
  text: fulmine
  gender: m
  article: il
  accepted: [lampo, saetta]
  syllables: 3
  firstSound: f
  lastSound: e
  rhyme: culmine
  describe: La scarica elettrica del temporale.
  sentence: Subito dopo arriva il tuono.
  phrase: L'albero è stato colpito da un…
  answers:
    location: nel cielo
    goesWith: con il tuono
    shape: a linea spezzata
    action: illumina la notte

tornado:
  text: tromba d'aria
  gender: f
  article: la
  accepted: [tornado, uragano, ciclone]
  syllables: 4
  firstSound: t
  lastSound: a
  rhyme: varia
  describe: Il vortice di vento a forma di imbuto.
  sentence: Dove passa sradica gli alberi.
  phrase: Il tetto è volato via per una…
  answers:
    shape: a imbuto
    action: scoperchia i tetti
    noise: un boato
    color: grigio

snowflake:
  text: fiocco di neve
  gender: m
  article: il
  accepted: [fiocco, neve]
  syllables: 5
  firstSound: f
  lastSound: e
  rhyme: beve
  describe: Il piccolo cristallo bianco che scende dal cielo.
  sentence: Si posa sul guanto e subito si scioglie.
  phrase: Dal cielo d'inverno scende un candido…
  answers:
    color: bianco
    shape: a stella
    source: dalle nuvole
    action: si scioglie al caldo

snowman:
  text: pupazzo di neve
  gender: m
  article: il
  accepted: [pupazzo]
  syllables: 6
  firstSound: p
  lastSound: e
  rhyme: beve
  describe: L'omino bianco e gelato con la carota per naso.
  sentence: Al primo sole si scioglie in cortile.
  phrase: D'inverno i bambini in cortile fanno un…
  answers:
    color: bianco
    parts: carota, sciarpa e cappello
    location: in cortile
    action: si scioglie al caldo

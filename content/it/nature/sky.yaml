sun:
  text: sole
  gender: m
  article: il
  syllables: 2
  firstSound: s
  lastSound: e
  rhyme: gole
  describe: La stella che illumina il giorno.
  sentence: Sorge al mattino e tramonta la sera.
  phrase: In spiaggia prendo il…
  answers:
    action: illumina e scalda
    location: nel cielo
    color: giallo
    shape: rotonda

moon:
  text: luna
  gender: f
  article: la
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: fortuna
  describe: Il satellite che illumina la notte.
  sentence: A volte è piena, a volte uno spicchio.
  phrase: Una passeggiata al chiaro di…
  answers:
    location: nel cielo
    action: cresce e cala
    goesWith: con le stelle
    color: argento

earth:
  text: terra
  gender: f
  article: la
  accepted: [mondo]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: serra
  describe: Il pianeta su cui viviamo.
  sentence: Gli astronauti la vedono azzurra.
  phrase: La luna gira intorno alla…
  answers:
    category: un pianeta
    shape: rotonda
    action: gira intorno al sole
    parts: oceani e continenti

king:
  text: re
  person: true
  gender: m
  article: il
  accepted: [sovrano]
  syllables: 1
  firstSound: r
  lastSound: e
  rhyme: perché
  describe: L'uomo con la corona che siede sul trono.
  sentence: Nelle fiabe è il padre della principessa.
  phrase: La regina e il…
  answers:
    action: governa il paese
    location: nel castello
    wear: corona e mantello
    goesWith: con il trono

bride:
  text: sposa
  person: true
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: rosa
  describe: La donna in bianco nel giorno delle nozze.
  sentence: Arriva all'altare al braccio del padre.
  phrase: Ora può baciare la…
  answers:
    wear: abito bianco e velo
    location: in chiesa
    when: il giorno delle nozze
    goesWith: con i confetti

cowboy:
  text: cowboy
  person: true
  gender: m
  article: il
  accepted: [mandriano]
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: poi
  describe: L'uomo a cavallo che guida il bestiame in America.
  sentence: Nei film sfida a duello i banditi.
  phrase: Cappello, speroni e stivali da…
  answers:
    action: guida il bestiame
    location: nella prateria
    wear: cappello e stivali
    goesWith: con il cavallo

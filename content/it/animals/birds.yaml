bird:
  text: uccello
  gender: m
  article: l'
  accepted: [uccellino, martin pescatore]
  syllables: 3
  firstSound: u
  lastSound: o
  rhyme: cappello
  describe: Un animale con becco, ali e piume.
  sentence: All'alba canta tra i rami.
  phrase: Libero di volare come un…
  answers:
    action: vola e canta
    parts: becco e ali
    location: sugli alberi
    goesWith: con il nido

owl:
  text: gufo
  gender: m
  article: il
  accepted: [civetta, allocco]
  syllables: 2
  firstSound: g
  lastSound: o
  rhyme: tartufo
  describe: Il rapace notturno dai grandi occhi tondi.
  sentence: Di giorno dorme in un tronco cavo.
  phrase: Sveglio di notte come un…
  answers:
    category: un rapace
    action: caccia di notte
    location: nel bosco
    appearance: ha grandi occhi tondi

parrot:
  text: pappagallo
  gender: m
  article: il
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: cavallo
  describe: L'uccello colorato che imita la voce umana.
  sentence: Sta sulla spalla del pirata.
  phrase: Ripete tutto come un…
  answers:
    category: un uccello
    action: ripete le parole
    color: di tanti colori
    location: nella foresta

penguin:
  text: pinguino
  gender: m
  article: il
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: vino
  describe: L'uccello bianco e nero che vive tra i ghiacci.
  sentence: Cammina dondolando e si tuffa in mare.
  phrase: Con il frac sembra un…
  answers:
    category: un uccello
    color: bianco e nero
    location: tra i ghiacci
    action: nuota

swan:
  text: cigno
  gender: m
  article: il
  syllables: 2
  firstSound: tʃ
  lastSound: o
  rhyme: scrigno
  describe: L'elegante uccello bianco dal lungo collo.
  sentence: Scivola sul lago con i suoi piccoli.
  phrase: Il brutto anatroccolo diventa un…
  answers:
    category: un uccello
    color: bianco
    location: nei laghi
    appearance: ha il collo lungo

hawk:
  text: falco
  gender: m
  article: il
  accepted: [falcone, poiana]
  syllables: 2
  firstSound: f
  lastSound: o
  rhyme: palco
  describe: Il rapace velocissimo, più piccolo dell'aquila.
  sentence: Si lancia in picchiata sulla preda.
  phrase: Vede tutto, ha un occhio di…
  answers:
    category: un rapace
    action: caccia dall'alto
    parts: becco e artigli
    location: nel cielo

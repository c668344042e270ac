turtle:
  text: tartaruga
  gender: f
  article: la
  accepted: [testuggine]
  syllables: 4
  firstSound: t
  lastSound: a
  rhyme: lattuga
  describe: Il rettile lento con la corazza.
  sentence: Se ha paura ritira la testa nel guscio.
  phrase: La lepre e la…
  answers:
    category: un rettile
    action: cammina piano
    parts: guscio e quattro zampe
    location: in giardino

snake:
  text: serpente
  gender: m
  article: il
  accepted: [serpe, biscia]
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: dente
  describe: Il lungo rettile che striscia e sibila.
  sentence: Il suo morso può essere velenoso.
  phrase: Il cobra è un…
  answers:
    category: un rettile
    action: striscia
    noise: un sibilo
    shape: lunga e sottile

lizard:
  text: lucertola
  gender: f
  article: la
  syllables: 4
  firstSound: l
  lastSound: a
  nearRhyme: pentola
  describe: Il piccolo rettile che corre sui muretti.
  sentence: Se perde la coda, le ricresce.
  phrase: Sta al sole come una…
  answers:
    category: un rettile
    location: sui muretti
    action: prende il sole
    appearance: ha la coda lunga

frog:
  text: rana
  gender: f
  article: la
  accepted: [ranocchia, ranocchio]
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: banana
  describe: L'animale verde che salta e gracida.
  sentence: Nelle sere d'estate canta nei fossi.
  phrase: Il girino diventa una…
  answers:
    noise: gracida
    action: salta
    location: nello stagno
    color: verde

airplane:
  text: aereo
  gender: m
  article: l'
  accepted: [aeroplano]
  syllables: 4
  firstSound: a
  lastSound: o
  rhyme: stereo
  describe: Il mezzo con le ali che trasporta passeggeri.
  sentence: Al decollo si allacciano le cinture.
  phrase: In America si va in…
  answers:
    category: un mezzo di trasporto
    action: vola
    parts: ali e motori
    location: nel cielo

helicopter:
  text: elicottero
  gender: m
  article: l'
  syllables: 5
  firstSound: e
  lastSound: o
  rhyme: fenicottero
  describe: Il velivolo con le pale che si alza in verticale.
  sentence: Soccorre i feriti in alta montagna.
  phrase: Sul tetto dell'ospedale atterra un…
  answers:
    action: vola
    parts: pale e cabina
    who: i soccorritori
    noise: un rombo

rocket:
  text: razzo
  gender: m
  article: il
  accepted: [missile]
  syllables: 2
  firstSound: r
  lastSound: o
  nearRhyme: palazzo
  describe: Il veicolo che si lancia nello spazio.
  sentence: Si alza dopo il conto alla rovescia.
  phrase: È partito come un…
  answers:
    function: ad andare nello spazio
    who: gli astronauti
    shape: lunga e appuntita
    noise: un boato

hot-air-balloon:
  text: mongolfiera
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: bandiera
  describe: Il grande pallone che vola con l'aria calda.
  sentence: Dalla sua cesta si ammira il panorama.
  phrase: Appesi a un pallone, si vola in…
  answers:
    action: vola nel vento
    parts: pallone e cesta
    location: nel cielo
    color: di tanti colori

parachute:
  text: paracadute
  gender: m
  article: il
  syllables: 5
  firstSound: p
  lastSound: e
  rhyme: salute
  describe: Il grande telo che frena chi si lancia nel vuoto.
  sentence: Si apre tirando una maniglia.
  phrase: Si lancia dall'aereo con il…
  answers:
    function: ad atterrare piano
    parts: telo e funi
    shape: a cupola
    location: nel cielo

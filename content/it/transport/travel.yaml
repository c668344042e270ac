suitcase:
  text: valigia
  gender: f
  article: la
  accepted: [trolley]
  syllables: 3
  firstSound: v
  lastSound: a
  rhyme: grigia
  describe: Il bagaglio in cui si mettono i vestiti.
  sentence: Al ritorno dalle vacanze si chiude a fatica.
  phrase: Domani parto, devo fare la…
  answers:
    function: a portare i vestiti
    when: in viaggio
    parts: manico e rotelle
    shape: rettangolare

tire:
  text: ruota
  gender: f
  article: la
  accepted: [gomma, pneumatico, copertone]
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: carota
  describe: È tonda, nera e gira sotto l'auto.
  sentence: Nel bagagliaio ce n'è una di scorta.
  phrase: Ho forato, devo cambiare la…
  answers:
    shape: rotonda
    color: nero
    location: sotto la macchina
    action: gira sull'asfalto

steering-wheel:
  text: volante
  gender: m
  article: il
  accepted: [sterzo]
  syllables: 3
  firstSound: v
  lastSound: e
  rhyme: stampante
  describe: Il cerchio che si gira per guidare l'auto.
  sentence: Al centro ha il clacson.
  phrase: L'autista tiene le mani sul…
  answers:
    function: a guidare
    shape: rotonda
    location: in macchina
    who: gli automobilisti

traffic-light:
  text: semaforo
  gender: m
  article: il
  syllables: 4
  firstSound: s
  lastSound: o
  nearRhyme: fosforo
  describe: Le tre luci che regolano il traffico.
  sentence: Quando si ha fretta è sempre rosso.
  phrase: È rosso, mi fermo al…
  answers:
    function: a regolare il traffico
    color: rosso, giallo e verde
    location: agli incroci
    parts: tre luci

gas-pump:
  text: pompa di benzina
  gender: f
  article: la
  accepted: [pompa, distributore]
  syllables: 6
  firstSound: p
  lastSound: a
  rhyme: gallina
  describe: La colonnina da cui esce il carburante.
  sentence: I suoi numeri corrono mentre il serbatoio si riempie.
  phrase: Per il pieno accosto alla…
  answers:
    function: a fare il pieno
    parts: tubo e pistola
    location: lungo la strada
    smell: pungente

traffic-cone:
  text: cono
  gender: m
  article: il
  accepted: [birillo, cono stradale]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: buono
  describe: Il segnale arancione a punta che si posa sull'asfalto.
  sentence: Avvisa che ci sono lavori in corso.
  phrase: Sull'asfalto, arancione e a punta, c'è un…
  answers:
    function: a segnalare i lavori
    color: arancione e bianco
    location: in strada
    material: di plastica

map:
  text: cartina
  gender: f
  article: la
  accepted: [mappa, carta geografica]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: gallina
  describe: Il foglio che mostra strade e città.
  sentence: Una volta aperta, è difficile ripiegarla.
  phrase: Cerco la strada sulla…
  answers:
    function: a orientarsi
    who: i turisti
    when: in viaggio
    parts: strade, fiumi e città

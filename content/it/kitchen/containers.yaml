bottle:
  text: bottiglia
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: conchiglia
  describe: Il recipiente di vetro dal collo stretto.
  sentence: I naufraghi ci chiudono un messaggio.
  phrase: Per festeggiare stappiamo una…
  answers:
    material: di vetro
    parts: collo e tappo
    goesWith: con il vino
    category: un recipiente

jar:
  text: barattolo
  gender: m
  article: il
  accepted: [vasetto]
  syllables: 4
  firstSound: b
  lastSound: o
  rhyme: scoiattolo
  describe: Il recipiente di vetro con il coperchio a vite.
  sentence: Per aprirlo a volte serve una mano forte.
  phrase: La marmellata è nel…
  answers:
    function: a conservare i cibi
    material: di vetro
    location: in dispensa
    shape: a cilindro

can:
  text: scatoletta
  gender: f
  article: la
  accepted: [lattina, barattolo, latta]
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: forchetta
  describe: Il contenitore di metallo sigillato per i cibi.
  sentence: In dispensa dura per anni.
  phrase: Per il tonno apro una…
  answers:
    function: a conservare i cibi
    material: di metallo
    location: in dispensa
    shape: a cilindro

thermos:
  text: termos
  gender: m
  article: il
  accepted: [thermos]
  syllables: 2
  firstSound: t
  lastSound: s
  nearRhyme: fermo
  describe: La bottiglia che tiene calde le bevande.
  sentence: In gita il suo tappo fa da tazza.
  phrase: In viaggio porto il caffè caldo nel…
  answers:
    action: tiene calde le bevande
    when: in gita
    shape: a cilindro
    goesWith: con il caffè

foil:
  text: stagnola
  gender: f
  article: la
  accepted: [alluminio, carta stagnola]
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: carriola
  describe: Il foglio argentato per avvolgere i cibi.
  sentence: Nel presepe diventa un ruscello.
  phrase: Avvolgo il panino nella…
  answers:
    function: ad avvolgere i cibi
    color: argento
    shape: a rotolo
    location: in cucina

paper-towels:
  text: carta da cucina
  gender: f
  article: la
  accepted: [carta assorbente, scottex, rotolone]
  syllables: 6
  firstSound: k
  lastSound: a
  rhyme: gallina
  describe: I fogli a strappo che si tengono vicino ai fornelli.
  sentence: Se si rovescia qualcosa, se ne strappa un pezzo.
  phrase: Asciugo la frittura sulla…
  answers:
    function: ad asciugare
    color: bianco
    location: vicino ai fornelli
    goesWith: con la frittura

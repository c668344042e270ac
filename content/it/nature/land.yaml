mountain:
  text: montagna
  gender: f
  article: la
  accepted: [monte]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: castagna
  describe: Il rilievo altissimo con la cima rocciosa.
  sentence: Gli alpinisti la scalano in cordata.
  phrase: In vacanza al mare o in…
  answers:
    happens: si scia e si cammina
    parts: cima e pendii
    material: di roccia
    size: migliaia di metri

island:
  text: isola
  gender: f
  article: l'
  syllables: 3
  firstSound: i
  lastSound: a
  nearRhyme: visita
  describe: Una terra circondata dal mare.
  sentence: Ci si arriva con il traghetto.
  phrase: La Sardegna è una grande…
  answers:
    location: in mezzo al mare
    parts: spiagge e scogli
    goesWith: con il traghetto
    happens: si va in vacanza

river:
  text: fiume
  gender: m
  article: il
  syllables: 2
  firstSound: f
  lastSound: e
  rhyme: piume
  describe: Il grande corso d'acqua che scende al mare.
  sentence: Dopo tanta pioggia può rompere gli argini.
  phrase: Il Tevere è un…
  answers:
    action: scorre verso il mare
    parts: sorgente, rive e foce
    goesWith: con il ponte
    happens: si pesca

desert:
  text: deserto
  gender: m
  article: il
  syllables: 3
  firstSound: d
  lastSound: o
  rhyme: aperto
  describe: L'immensa distesa arida di sabbia e dune.
  sentence: Chi lo attraversa sogna un'oasi.
  phrase: I cammelli attraversano il…
  answers:
    material: di sabbia
    location: in Africa
    parts: dune e oasi
    goesWith: con i cammelli

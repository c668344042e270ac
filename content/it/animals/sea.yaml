fish:
  text: pesce
  gender: m
  article: il
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: cresce
  describe: L'animale con pinne, squame e branchie.
  sentence: Per tradizione si mangia il venerdì.
  phrase: Sano come un…
  answers:
    action: nuota
    parts: pinne e squame
    location: nell'acqua
    goesWith: con amo e lenza

shark:
  text: squalo
  gender: m
  article: lo
  accepted: [pescecane]
  syllables: 2
  firstSound: s
  lastSound: o
  rhyme: regalo
  describe: Il predatore del mare dai denti aguzzi.
  sentence: La sua pinna fa scappare i bagnanti.
  phrase: Tutti fuori dall'acqua, c'è uno…
  answers:
    category: un predatore
    location: nel mare
    parts: pinne e denti aguzzi
    size: alcuni metri

dolphin:
  text: delfino
  gender: m
  article: il
  syllables: 3
  firstSound: d
  lastSound: o
  rhyme: vino
  describe: Il mammifero marino intelligente e giocherellone.
  sentence: Segue le navi saltando tra le onde.
  phrase: Accanto alla barca salta un simpatico…
  answers:
    category: un mammifero
    location: nel mare
    action: salta tra le onde
    color: grigio

crab:
  text: granchio
  gender: m
  article: il
  syllables: 2
  firstSound: g
  lastSound: o
  nearRhyme: gancio
  describe: Il crostaceo che cammina di lato.
  sentence: Tra gli scogli può pizzicare un piede.
  phrase: Cammina di traverso come un…
  answers:
    category: un crostaceo
    parts: chele e corazza
    location: tra gli scogli
    action: cammina di lato

lobster:
  text: aragosta
  gender: f
  article: l'
  accepted: [astice]
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: risposta
  describe: Il grosso crostaceo pregiato dalle lunghe antenne.
  sentence: È il piatto più caro del ristorante.
  phrase: Tra i crostacei scelgo una costosa…
  answers:
    category: un crostaceo
    location: nel mare
    color: rosso
    taste: delicato

octopus:
  text: polpo
  gender: m
  article: il
  accepted: [polipo, piovra]
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: colpo
  describe: L'animale marino con otto tentacoli.
  sentence: Si serve lesso con le patate.
  phrase: Tentacoli e patate, ecco l'insalata di…
  answers:
    category: un mollusco
    parts: otto tentacoli
    location: tra gli scogli
    action: spruzza inchiostro

starfish:
  text: stella marina
  gender: f
  article: la
  accepted: [stella di mare]
  syllables: 5
  firstSound: s
  lastSound: a
  rhyme: farina
  describe: L'animale dei fondali con cinque punte.
  sentence: A volte le onde la lasciano sulla riva.
  phrase: Sul fondale, a cinque punte, ecco una…
  answers:
    shape: a cinque punte
    location: sui fondali
    color: arancione
    action: si muove piano

jellyfish:
  text: medusa
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: scusa
  describe: L'animale marino trasparente che brucia la pelle.
  sentence: Basta sfiorarla per rovinarsi il bagno.
  phrase: Nuotando mi ha punto una…
  answers:
    location: nel mare
    shape: a ombrello
    feel: molle
    action: irrita la pelle

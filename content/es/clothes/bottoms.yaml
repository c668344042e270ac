jeans:
  text: pantalones
  gender: m
  article: los
  accepted: [vaqueros, tejanos, pantalón]
  syllables: 4
  firstSound: p
  lastSound: s
  rhyme: tacones
  describe: Prenda larga que cubre cada pierna.
  sentence: Si arrastran, se les coge el bajo.
  phrase: El cinturón sujeta los…
  answers:
    wear: en las piernas
    color: azul
    parts: perneras y bolsillos
    goesWith: con un cinturón

shorts:
  text: bermudas
  gender: f
  article: las
  accepted: [pantalón corto, pantalones cortos]
  syllables: 3
  firstSound: b
  lastSound: s
  rhyme: dudas
  describe: Prenda de verano con perneras hasta la rodilla.
  sentence: Los turistas las llevan con sandalias.
  phrase: En verano, camiseta, chanclas y unas…
  answers:
    wear: en las piernas
    when: en verano
    material: de tela
    goesWith: con una camiseta

skirt:
  text: falda
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: balda
  describe: Prenda que cae suelta desde la cintura.
  sentence: Puede ser de tubo o de tablas.
  phrase: Los escoceses llevan…
  answers:
    category: ropa
    wear: de cintura para abajo
    goesWith: con una blusa
    material: de tela

overalls:
  text: peto
  gender: m
  article: el
  accepted: [mono]
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: secreto
  describe: Pantalón con pechera y tirantes.
  sentence: Lo llevan granjeros y pintores.
  phrase: Un vaquero con pechera es un…
  answers:
    category: ropa
    parts: tirantes y bolsillos
    material: de tela vaquera
    who: los granjeros

coffee:
  text: café
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: fusée
  describe: Une boisson noire et chaude qui réveille.
  sentence: On le boit serré, au comptoir.
  phrase: L'addition, et un petit…
  answers:
    category: une boisson chaude
    color: noir
    taste: amer
    when: le matin

tea:
  text: thé
  gender: m
  article: le
  syllables: 1
  firstSound: t
  lastSound: e
  rhyme: café
  describe: Une boisson chaude aux feuilles infusées.
  sentence: Les Anglais le prennent à cinq heures.
  phrase: Faire infuser un sachet de…
  answers:
    category: une boisson chaude
    source: de Chine
    prepare: à l'eau bouillante
    goesWith: du citron

hot-chocolate:
  text: chocolat chaud
  gender: m
  article: le
  accepted: [chocolat]
  syllables: 4
  firstSound: ʃ
  lastSound: o
  rhyme: marteau
  describe: Une boisson fumante au lait et au cacao.
  sentence: Il réconforte les enfants après la luge.
  phrase: Au goûter, un bon bol de…
  answers:
    category: une boisson
    taste: sucré
    when: en hiver
    material: avec du cacao

milk:
  text: lait
  gender: m
  article: le
  syllables: 1
  firstSound: l
  lastSound: ɛ
  rhyme: briquet
  describe: La boisson blanche que donne la vache.
  sentence: Sur le feu, il déborde très vite.
  phrase: Un bol de café au…
  answers:
    category: une boisson
    color: blanc
    source: de la vache
    location: au frigo

water:
  text: eau
  gender: f
  article: l'
  syllables: 1
  firstSound: o
  lastSound: o
  rhyme: vélo
  describe: La boisson transparente qui coule du robinet.
  sentence: Au restaurant, on en demande une carafe.
  phrase: Plate ou gazeuse, votre…
  answers:
    category: une boisson
    color: transparent
    source: d'une source
    function: à se désaltérer

orange-juice:
  text: jus d'orange
  gender: m
  article: le
  accepted: [jus de fruits]
  syllables: 3
  firstSound: ʒ
  lastSound: ʒ
  rhyme: mélange
  describe: La boisson vitaminée du matin, faite d'agrumes pressés.
  sentence: On l'aime avec ou sans pulpe.
  phrase: Un café, un croissant et un…
  answers:
    category: une boisson
    when: au petit déjeuner
    taste: acidulé
    prepare: en pressant des fruits

lemonade:
  text: citronnade
  gender: f
  article: la
  accepted: [citron pressé]
  syllables: 3
  firstSound: s
  lastSound: d
  rhyme: salade
  describe: Une boisson maison, avec eau, sucre et agrume jaune.
  sentence: L'été, on en sert un pichet au jardin.
  phrase: Acidulée et bien fraîche, une carafe de…
  answers:
    category: une boisson
    color: jaune pâle
    taste: acidulé
    when: en été

soda:
  text: soda
  gender: m
  article: le
  accepted: [coca, cola]
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: chocolat
  describe: Une boisson gazeuse et très sucrée.
  sentence: Ses bulles piquent le nez.
  phrase: Plein de bulles et de sucre, ce…
  answers:
    category: une boisson
    action: ça pétille
    location: dans une canette
    goesWith: des glaçons

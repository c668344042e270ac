egg:
  text: œuf
  gender: m
  article: l'
  accepted: [œuf au plat]
  syllables: 1
  firstSound: œ
  lastSound: f
  rhyme: neuf
  describe: Ce que pond la poule.
  sentence: Trois minutes de cuisson pour y tremper des mouillettes.
  phrase: À la coque ou dur, votre…
  answers:
    source: de la poule
    shape: ovale
    parts: le blanc, le jaune
    prepare: à la poêle

bacon:
  text: lard
  gender: m
  article: le
  accepted: [bacon, poitrine fumée]
  syllables: 1
  firstSound: l
  lastSound: r
  rhyme: guitare
  describe: Du porc fumé, rayé de gras et de maigre.
  sentence: Ses tranches grésillent dans la poêle.
  phrase: Des pruneaux roulés dans une tranche de…
  answers:
    category: de la charcuterie
    source: du porc
    taste: salé
    prepare: à la poêle

toast:
  text: tartines
  gender: f
  article: les
  accepted: [toasts, pain grillé]
  syllables: 2
  firstSound: t
  lastSound: n
  rhyme: farine
  describe: Des tranches de pain beurrées.
  sentence: On les trempe dans son bol, le matin.
  phrase: Au petit déjeuner, je beurre mes…
  answers:
    when: au petit déjeuner
    goesWith: de la confiture
    feel: croustillant
    color: doré

pancakes:
  text: crêpes
  gender: f
  article: les
  accepted: [pancakes]
  syllables: 1
  firstSound: k
  lastSound: p
  rhyme: guêpe
  describe: Des ronds de pâte qu'on fait sauter.
  sentence: En Bretagne, on les mange avec du cidre.
  phrase: À la Chandeleur, on fait des…
  answers:
    shape: rond et plat
    prepare: à la poêle
    when: à la Chandeleur
    taste: sucré

waffle:
  text: gaufre
  gender: f
  article: la
  syllables: 1
  firstSound: g
  lastSound: r
  nearRhyme: pauvre
  describe: Une pâtisserie creusée de petits carrés.
  sentence: On la mange chaude à la fête foraine.
  phrase: Une crêpe ou une…
  answers:
    category: une pâtisserie
    appearance: à un quadrillage
    source: de Belgique
    goesWith: de la chantilly

cereal:
  text: céréales
  gender: f
  article: les
  syllables: 3
  firstSound: s
  lastSound: l
  rhyme: cheval
  describe: Des pétales ou anneaux croustillants, arrosés de lait.
  sentence: Les enfants en mangent avant l'école.
  phrase: Du lait dans un bol de…
  answers:
    when: au petit déjeuner
    goesWith: du lait
    feel: croustillant
    location: dans un bol

omelet:
  text: omelette
  gender: f
  article: l'
  syllables: 2
  firstSound: ɔ
  lastSound: t
  rhyme: fourchette
  describe: Des œufs battus cuits à la poêle.
  sentence: Certains l'aiment baveuse, aux fines herbes.
  phrase: Casser des œufs pour faire une…
  answers:
    color: jaune
    prepare: à la poêle
    material: avec des œufs
    goesWith: des fines herbes

yogurt:
  text: yaourt
  gender: m
  article: le
  accepted: [yogourt]
  syllables: 2
  firstSound: j
  lastSound: t
  nearRhyme: route
  describe: Un laitage en petit pot.
  sentence: On le prend nature ou aux fruits.
  phrase: En dessert, un petit pot de…
  answers:
    category: un produit laitier
    location: au frigo
    feel: crémeux
    goesWith: une petite cuillère

butter:
  text: beurre
  gender: m
  article: le
  syllables: 1
  firstSound: b
  lastSound: r
  rhyme: tracteur
  describe: Une matière grasse jaune, vendue en plaquette.
  sentence: Les Bretons le préfèrent salé.
  phrase: Faire fondre une noisette de…
  answers:
    category: un produit laitier
    color: jaune
    location: au frigo
    goesWith: des tartines

cheese:
  text: fromage
  gender: m
  article: le
  accepted: [gruyère, emmental]
  syllables: 2
  firstSound: f
  lastSound: ʒ
  rhyme: nuage
  describe: Un produit laitier affiné, avec une croûte.
  sentence: On le sert juste avant le dessert.
  phrase: Le corbeau tenait en son bec un…
  answers:
    category: un produit laitier
    goesWith: du pain
    when: avant le dessert
    smell: une odeur forte

carrot:
  text: carotte
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: t
  rhyme: botte
  describe: Un légume long et orange.
  sentence: On la râpe pour l'entrée.
  phrase: Le lapin grignote une…
  answers:
    category: un légume
    color: orange
    location: au potager
    goesWith: des petits pois

potato:
  text: pomme de terre
  gender: f
  article: la
  accepted: [patate]
  syllables: 3
  firstSound: p
  lastSound: r
  rhyme: rivière
  describe: Le légume dont on fait les frites.
  sentence: On la cuit en robe des champs.
  phrase: Verser la raclette fondue sur une…
  answers:
    category: un féculent
    prepare: en purée
    location: au potager
    shape: ovale

sweet-potato:
  text: patate douce
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: pouce
  describe: Un tubercule sucré à chair orange.
  sentence: Aux Antilles, on la cuisine en gratin.
  phrase: Orange et sucrées, des frites de…
  answers:
    category: un féculent
    color: orange dedans
    taste: sucré
    source: des pays chauds

onion:
  text: oignon
  gender: m
  article: l'
  syllables: 2
  firstSound: ɔ
  lastSound: õ
  rhyme: ballon
  describe: Un bulbe qui fait pleurer quand on l'épluche.
  sentence: On en fait une soupe gratinée.
  phrase: Les larmes aux yeux, vous émincez votre…
  answers:
    category: un légume
    action: ça fait pleurer
    smell: une odeur forte
    prepare: en soupe

garlic:
  text: ail
  gender: m
  article: l'
  syllables: 1
  firstSound: a
  lastSound: j
  describe: Un bulbe blanc divisé en gousses.
  sentence: On en pique le gigot.
  phrase: Dans le beurre d'escargot, persil et…
  answers:
    category: un condiment
    parts: des gousses
    smell: une odeur forte
    goesWith: du persil

radish:
  text: radis
  gender: m
  article: le
  syllables: 2
  firstSound: r
  lastSound: i
  rhyme: tapis
  describe: Une petite racine rose, croquante et piquante.
  sentence: On le croque avec du beurre et du sel.
  phrase: Avec du beurre, croquer une botte de…
  answers:
    category: un légume
    color: rose et blanc
    taste: piquant
    goesWith: du beurre

beet:
  text: betterave
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: v
  rhyme: cave
  describe: Une grosse racine pourpre qui tache les doigts.
  sentence: À la cantine, on la sert en dés.
  phrase: Du sucre de canne ou de…
  answers:
    category: un légume
    color: rouge foncé
    prepare: en salade
    taste: sucré

mushroom:
  text: champignon
  gender: m
  article: le
  accepted: [cèpe]
  syllables: 3
  firstSound: ʃ
  lastSound: õ
  rhyme: ballon
  describe: Il pousse dans les bois, avec pied et chapeau.
  sentence: Après la cueillette, on le montre au pharmacien.
  phrase: La girolle est un…
  answers:
    location: en forêt
    parts: un pied, un chapeau
    when: en automne
    prepare: en omelette

tomato:
  text: tomate
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: t
  rhyme: cravate
  describe: Un fruit rouge du potager, mangé en salade.
  sentence: L'été, on la farcit de chair à saucisse.
  phrase: Des pâtes à la sauce…
  answers:
    color: rouge
    shape: rond
    location: au potager
    goesWith: du basilic

cucumber:
  text: concombre
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: r
  rhyme: nombre
  describe: Un long légume vert, plein d'eau, mangé cru.
  sentence: On le fait dégorger avec du sel.
  phrase: Sur les yeux, deux rondelles de…
  answers:
    category: un légume
    color: vert
    shape: allongé
    prepare: en rondelles

corn:
  text: maïs
  gender: m
  article: le
  accepted: [épi de maïs]
  syllables: 2
  firstSound: m
  lastSound: s
  rhyme: dentifrice
  describe: Une céréale à gros grains jaunes.
  sentence: On en ouvre une boîte pour la salade.
  phrase: Faire griller un épi de…
  answers:
    category: une céréale
    color: jaune
    location: dans les champs
    shape: en épi

pumpkin:
  text: citrouille
  gender: f
  article: la
  accepted: [potiron]
  syllables: 2
  firstSound: s
  lastSound: j
  rhyme: grenouille
  describe: Une énorme courge ronde et orange.
  sentence: Fin octobre, on y creuse un visage.
  phrase: Le carrosse de Cendrillon redevient…
  answers:
    color: orange
    size: très gros
    when: en automne
    prepare: en soupe

eggplant:
  text: aubergine
  gender: f
  article: l'
  syllables: 3
  firstSound: o
  lastSound: n
  rhyme: farine
  describe: Un légume violet à la peau brillante.
  sentence: Elle est la base de la moussaka.
  phrase: Pour la ratatouille, une courgette et une…
  answers:
    category: un légume
    color: violet
    feel: lisse
    prepare: en ratatouille

bell-pepper:
  text: poivron
  gender: m
  article: le
  syllables: 2
  firstSound: p
  lastSound: õ
  rhyme: ballon
  describe: Un légume creux, vert, jaune ou rouge.
  sentence: On le grille au four pour le peler.
  phrase: Le cousin doux du piment, c'est le…
  answers:
    category: un légume
    color: vert, jaune ou rouge
    feel: lisse
    prepare: en lanières

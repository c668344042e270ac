chocolate:
  text: chocolat
  gender: m
  article: le
  accepted: [tablette de chocolat]
  syllables: 3
  firstSound: ʃ
  lastSound: a
  rhyme: avocat
  describe: Une gourmandise au cacao, noire ou au lait.
  sentence: On en croque un carré avec le café.
  phrase: À Pâques, des œufs en…
  answers:
    material: avec du cacao
    color: marron
    shape: en tablette
    when: à Pâques

candy:
  text: bonbons
  gender: m
  article: les
  syllables: 2
  firstSound: b
  lastSound: õ
  rhyme: ballon
  describe: De petites sucreries emballées dans du papier.
  sentence: Les enfants en achètent à la sortie de l'école.
  phrase: Caramels et berlingots sont des…
  answers:
    category: des confiseries
    taste: sucré
    color: de toutes les couleurs
    location: dans un sachet

lollipop:
  text: sucette
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: t
  rhyme: fourchette
  describe: Un bonbon au bout d'un bâtonnet.
  sentence: La boulangère en offre une aux enfants sages.
  phrase: À la fête foraine, l'enfant lèche sa…
  answers:
    category: une confiserie
    shape: rond et plat
    parts: un bonbon, un bâtonnet
    feel: collant

candy-cane:
  text: sucre d'orge
  gender: m
  article: le
  syllables: 3
  firstSound: s
  lastSound: ʒ
  nearRhyme: horloge
  describe: Une confiserie rayée en forme de canne.
  sentence: On l'accroche au sapin de Noël.
  phrase: Rouge et blanc, un bâton de…
  answers:
    category: une confiserie
    color: rouge et blanc
    when: à Noël
    appearance: à une petite canne

marshmallows:
  text: guimauves
  gender: f
  article: les
  accepted: [chamallows, marshmallows]
  syllables: 2
  firstSound: g
  lastSound: v
  rhyme: fauve
  describe: Des confiseries blanches, molles comme des coussins.
  sentence: On les pique sur un bâton, à la veillée.
  phrase: Au feu de camp, on grille des…
  answers:
    category: des confiseries
    feel: mou
    color: blanc
    goesWith: un feu de camp

sugar:
  text: sucre
  gender: m
  article: le
  syllables: 1
  firstSound: s
  lastSound: r
  nearRhyme: lustre
  describe: Des morceaux blancs qui adoucissent le café.
  sentence: En chauffant, il devient du caramel.
  phrase: Votre café, avec ou sans…
  answers:
    color: blanc
    source: de la betterave
    shape: en petits cubes
    goesWith: du café

honey:
  text: miel
  gender: m
  article: le
  syllables: 1
  firstSound: m
  lastSound: l
  rhyme: échelle
  describe: Ce que les abeilles fabriquent de doré et sucré.
  sentence: Une cuillerée adoucit la gorge.
  phrase: L'apiculteur vend ses pots de…
  answers:
    source: de la ruche
    color: doré
    taste: sucré
    feel: collant

spaghetti:
  text: spaghettis
  gender: m
  article: les
  accepted: [pâtes]
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: tapis
  describe: De longues nouilles italiennes, fines et rondes.
  sentence: On les enroule autour de la fourchette.
  phrase: La sauce bolognaise accompagne les…
  answers:
    shape: long et fin
    source: d'Italie
    prepare: à l'eau bouillante
    goesWith: de la sauce tomate

macaroni:
  text: coquillettes
  gender: f
  article: les
  accepted: [macaronis, pâtes]
  syllables: 3
  firstSound: k
  lastSound: t
  rhyme: fourchette
  describe: De toutes petites nouilles creuses et coudées.
  sentence: Les enfants les adorent avec du beurre.
  phrase: Pour les petits, du jambon et des…
  answers:
    shape: en petits tubes
    prepare: à l'eau bouillante
    goesWith: du jambon
    source: du blé

lasagna:
  text: lasagnes
  gender: f
  article: les
  syllables: 2
  firstSound: l
  lastSound: ɲ
  rhyme: montagne
  describe: Un gratin italien en couches de pâte et viande.
  sentence: On les sert brûlantes, coupées en carrés.
  phrase: Faire gratiner un grand plat de…
  answers:
    source: d'Italie
    prepare: au four
    parts: plusieurs couches
    goesWith: de la béchamel

ravioli:
  text: raviolis
  gender: m
  article: les
  syllables: 3
  firstSound: r
  lastSound: i
  rhyme: tapis
  describe: De petits carrés de pâte farcis.
  sentence: En camping, on en réchauffe une boîte.
  phrase: Le lundi, c'est…
  answers:
    category: des pâtes
    shape: carré
    source: d'Italie
    goesWith: de la sauce tomate

soup:
  text: soupe
  gender: f
  article: la
  accepted: [potage]
  syllables: 1
  firstSound: s
  lastSound: p
  rhyme: loupe
  describe: Un plat liquide et chaud, aux légumes.
  sentence: Elle réchauffe les soirs d'hiver.
  phrase: Pour grandir, il faut manger sa…
  answers:
    material: avec des légumes
    when: en hiver
    location: dans un bol
    goesWith: des croûtons

salad:
  text: salade
  gender: f
  article: la
  accepted: [salade composée]
  syllables: 2
  firstSound: s
  lastSound: d
  rhyme: grenade
  describe: Un plat froid de feuilles vertes et de crudités.
  sentence: On la remue juste avant de servir.
  phrase: Verser la vinaigrette sur la…
  answers:
    category: une entrée
    goesWith: de la vinaigrette
    when: en été
    material: avec des crudités

rice:
  text: riz
  gender: m
  article: le
  syllables: 1
  firstSound: r
  lastSound: i
  rhyme: tapis
  describe: Une céréale à grains blancs, cultivée en Asie.
  sentence: On en lance sur les mariés.
  phrase: La paella se prépare avec du…
  answers:
    category: une céréale
    color: blanc
    source: d'Asie
    prepare: à l'eau bouillante

beans:
  text: haricots rouges
  gender: m
  article: les
  accepted: [haricots]
  syllables: 4
  firstSound: a
  lastSound: ʒ
  nearRhyme: bouche
  describe: Des légumes secs bordeaux, en forme de rein.
  sentence: On les fait tremper toute une nuit.
  phrase: Un chili, avec du bœuf et des…
  answers:
    category: des légumes secs
    color: bordeaux
    prepare: à feu doux
    source: du Mexique

mashed-potatoes:
  text: purée
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: fusée
  describe: Des pommes de terre écrasées avec du lait.
  sentence: On y creuse un puits pour le jus.
  phrase: Écraser les patates pour faire de la…
  answers:
    material: avec des pommes de terre
    feel: crémeux
    goesWith: du jambon
    color: jaune pâle

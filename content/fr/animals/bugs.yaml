bee:
  text: abeille
  gender: f
  article: l'
  syllables: 2
  firstSound: a
  lastSound: j
  rhyme: soleil
  describe: L'insecte qui fabrique le miel.
  sentence: Elle butine la lavande tout l'été.
  phrase: De la ruche sort une…
  answers:
    category: un insecte
    action: ça fait du miel
    noise: ça bourdonne
    location: dans une ruche

butterfly:
  text: papillon
  gender: m
  article: le
  syllables: 3
  firstSound: p
  lastSound: õ
  rhyme: avion
  describe: Un insecte aux grandes ailes décorées.
  sentence: L'été, il voltige de fleur en fleur.
  phrase: La chenille devient…
  answers:
    category: un insecte
    parts: des ailes, des antennes
    location: sur les fleurs
    source: d'une chenille

caterpillar:
  text: chenille
  gender: f
  article: la
  syllables: 2
  firstSound: ʃ
  lastSound: j
  rhyme: gorille
  describe: La larve qui deviendra papillon.
  sentence: Elle grignote les feuilles de chou.
  phrase: Avant d'être papillon, il était…
  answers:
    category: une larve
    action: ça mange les feuilles
    shape: allongé
    location: au jardin

spider:
  text: araignée
  gender: f
  article: l'
  syllables: 3
  firstSound: a
  lastSound: e
  rhyme: fusée
  describe: Une petite bête à huit pattes qui tisse.
  sentence: Elle descend du plafond au bout d'un fil.
  phrase: Au milieu de sa toile, une…
  answers:
    parts: huit pattes
    action: ça tisse une toile
    location: au grenier
    color: marron

ant:
  text: fourmi
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: i
  rhyme: tapis
  describe: Un minuscule insecte travailleur qui marche en file.
  sentence: Le sucre l'attire dans la cuisine.
  phrase: La cigale et la…
  answers:
    category: un insecte
    size: tout petit
    action: ça porte des miettes
    location: au jardin

ladybug:
  text: coccinelle
  gender: f
  article: la
  accepted: [bête à bon Dieu]
  syllables: 3
  firstSound: k
  lastSound: l
  rhyme: échelle
  describe: Un insecte rouge à points noirs.
  sentence: Elle mange les pucerons des rosiers.
  phrase: Compter les points sur le dos d'une…
  answers:
    category: un insecte
    color: rouge et noir
    shape: rond
    action: ça mange les pucerons

fly:
  text: mouche
  gender: f
  article: la
  syllables: 1
  firstSound: m
  lastSound: ʃ
  rhyme: douche
  describe: Un insecte noir qui bourdonne contre les vitres.
  sentence: On la chasse avec une tapette.
  phrase: Quel silence ! On entendrait voler une…
  answers:
    category: un insecte
    noise: ça bourdonne
    color: noir
    location: sur les vitres

dragonfly:
  text: libellule
  gender: f
  article: la
  accepted: [demoiselle]
  syllables: 3
  firstSound: l
  lastSound: l
  rhyme: spatule
  describe: Un insecte long et fin aux quatre ailes transparentes.
  sentence: Elle fait du surplace au-dessus de l'eau.
  phrase: Sur le roseau se pose une…
  answers:
    category: un insecte
    location: près des étangs
    parts: quatre ailes
    shape: long et fin

worm:
  text: ver de terre
  gender: m
  article: le
  accepted: [ver, lombric]
  syllables: 3
  firstSound: v
  lastSound: r
  rhyme: rivière
  describe: Une bête rose et molle qui creuse le sol.
  sentence: Il se tortille quand on bêche le potager.
  phrase: Accrocher à l'hameçon un…
  answers:
    shape: long et fin
    feel: gluant
    location: dans le sol
    action: ça se tortille

snail:
  text: escargot
  gender: m
  article: l'
  syllables: 3
  firstSound: ɛ
  lastSound: o
  rhyme: marteau
  describe: Une petite bête lente qui porte sa coquille.
  sentence: Il sort ses cornes après la pluie.
  phrase: Sur la salade, limace ou…
  answers:
    parts: une coquille, des cornes
    action: ça avance lentement
    feel: gluant
    when: après la pluie

scorpion:
  text: scorpion
  gender: m
  article: le
  syllables: 2
  firstSound: s
  lastSound: õ
  rhyme: avion
  describe: Une bête à pinces et à queue venimeuse.
  sentence: Il se cache sous les pierres chaudes.
  phrase: Dans le désert, piqué par un…
  answers:
    location: dans le désert
    action: ça pique
    parts: des pinces, un dard
    size: petit

grasshopper:
  text: sauterelle
  gender: f
  article: la
  accepted: [criquet]
  syllables: 2
  firstSound: s
  lastSound: l
  rhyme: échelle
  describe: Un insecte vert qui fait de grands bonds.
  sentence: Elle jaillit sous nos pas, dans les prés.
  phrase: Dans les herbes bondit une…
  answers:
    category: un insecte
    color: vert
    action: ça bondit
    location: dans les prés

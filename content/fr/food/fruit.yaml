apple:
  text: pomme
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: m
  rhyme: gomme
  describe: Le fruit à croquer qui donne le cidre.
  sentence: On la ramasse dans les vergers normands.
  phrase: Adam et Ève ont croqué la…
  answers:
    category: un fruit
    shape: rond
    prepare: en compote
    location: au verger

pear:
  text: poire
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: r
  rhyme: miroir
  describe: Un fruit à pépins, étroit en haut, ventru en bas.
  sentence: On la sert pochée, nappée de chocolat.
  phrase: Une pomme et une…
  answers:
    category: un fruit
    color: vert
    taste: sucré
    location: au verger

peach:
  text: pêche
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: ʃ
  rhyme: flèche
  describe: Un gros fruit juteux à noyau, tout velouté.
  sentence: En août, son jus coule sur le menton.
  phrase: Douce comme une peau de…
  answers:
    category: un fruit
    feel: velouté
    when: en été
    parts: un gros noyau

plum:
  text: prune
  gender: f
  article: la
  accepted: [quetsche]
  syllables: 1
  firstSound: p
  lastSound: n
  rhyme: lune
  describe: Un fruit violet, cousin de la mirabelle.
  sentence: En septembre, on secoue l'arbre pour qu'elle tombe.
  phrase: La mirabelle est une variété de…
  answers:
    category: un fruit
    color: violet
    prepare: en tarte
    location: au verger

orange:
  text: orange
  gender: f
  article: l'
  syllables: 2
  firstSound: ɔ
  lastSound: ʒ
  rhyme: mélange
  describe: Un agrume doux, plus gros que la mandarine.
  sentence: Autrefois, on en recevait une à Noël.
  phrase: Pour le jus du matin, presser une…
  answers:
    category: un agrume
    shape: rond
    parts: des quartiers
    when: en hiver

lemon:
  text: citron
  gender: m
  article: le
  syllables: 2
  firstSound: s
  lastSound: õ
  rhyme: ballon
  describe: Un agrume jaune très acide.
  sentence: On en presse sur les huîtres.
  phrase: Sur le poisson, un filet de…
  answers:
    category: un agrume
    color: jaune
    taste: acide
    goesWith: du poisson

lime:
  text: citron vert
  gender: m
  article: le
  accepted: [lime]
  syllables: 3
  firstSound: s
  lastSound: r
  rhyme: rivière
  describe: Un petit agrume acide des tropiques, couleur d'herbe.
  sentence: Son zeste parfume les cocktails à la menthe.
  phrase: Du rhum, du sucre et du…
  answers:
    category: un agrume
    taste: acide
    source: des pays chauds
    goesWith: du rhum

grapefruit:
  text: pamplemousse
  gender: m
  article: le
  accepted: [pomélo]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: pouce
  describe: Un gros agrume amer à chair rose.
  sentence: On le mange à la cuillère, avec du sucre.
  phrase: Rose et amer, un jus de…
  answers:
    category: un agrume
    taste: amer
    color: rose dedans
    shape: rond

banana:
  text: banane
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: cabane
  describe: Un long fruit jaune et courbé.
  sentence: On l'épluche à la main pour le goûter.
  phrase: Glisser sur une peau de…
  answers:
    category: un fruit
    color: jaune
    shape: long et courbé
    source: des Antilles

pineapple:
  text: ananas
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: s
  rhyme: tasse
  describe: Un fruit exotique à écailles, couronné de feuilles.
  sentence: On l'achète aussi en rondelles au sirop.
  phrase: Salade exotique, mangue, banane et…
  answers:
    category: un fruit exotique
    color: jaune dedans
    feel: piquant
    prepare: en rondelles

coconut:
  text: noix de coco
  gender: f
  article: la
  accepted: [coco]
  syllables: 4
  firstSound: n
  lastSound: o
  rhyme: marteau
  describe: Un fruit exotique à coque poilue et chair blanche.
  sentence: On la perce pour boire son lait.
  phrase: Du palmier est tombée une…
  answers:
    category: un fruit exotique
    feel: dur et poilu
    color: blanc dedans
    source: d'un palmier

kiwi:
  text: kiwi
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: tapis
  describe: Un fruit brun et duveteux à chair verte.
  sentence: On le creuse à la petite cuillère.
  phrase: Vert et plein de vitamines, le…
  answers:
    category: un fruit
    color: vert dedans
    feel: duveteux
    taste: acidulé

mango:
  text: mangue
  gender: f
  article: la
  syllables: 1
  firstSound: m
  lastSound: g
  rhyme: langue
  describe: Un fruit exotique orangé à grand noyau plat.
  sentence: On découpe sa chair en petits cubes.
  phrase: Un sorbet exotique, passion et…
  answers:
    category: un fruit exotique
    color: orange dedans
    taste: sucré
    parts: un gros noyau

avocado:
  text: avocat
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: chocolat
  describe: Un fruit vert et gras à gros noyau.
  sentence: On le sert en entrée, avec des crevettes.
  phrase: Pour le guacamole, écrasez votre…
  answers:
    color: vert
    parts: un gros noyau
    feel: crémeux
    goesWith: des crevettes

drill:
  text: perceuse
  gender: f
  article: la
  accepted: [visseuse]
  syllables: 2
  firstSound: p
  lastSound: z
  rhyme: tondeuse
  describe: L'outil électrique qui fait des trous.
  sentence: Celle du voisin résonne dans tout l'immeuble.
  phrase: Fixer une mèche sur la…
  answers:
    category: un outil
    function: à faire des trous
    noise: ça vrombit
    goesWith: des chevilles

chainsaw:
  text: tronçonneuse
  gender: f
  article: la
  syllables: 3
  firstSound: t
  lastSound: z
  rhyme: tondeuse
  describe: Une scie à moteur pour abattre les arbres.
  sentence: On l'entend en forêt après la tempête.
  phrase: Le bûcheron démarre sa…
  answers:
    function: à abattre les arbres
    who: le bûcheron
    noise: ça vrombit
    parts: un moteur, une chaîne

ladder:
  text: escabeau
  gender: m
  article: l'
  accepted: [échelle]
  syllables: 3
  firstSound: ɛ
  lastSound: o
  rhyme: marteau
  describe: Quelques marches pliantes pour atteindre le plafond.
  sentence: On l'ouvre pour décrocher les rideaux.
  phrase: Pour changer l'ampoule, montez sur votre…
  answers:
    function: à atteindre le plafond
    parts: des marches, quatre pieds
    material: en métal
    action: ça se déplie

flashlight:
  text: lampe de poche
  gender: f
  article: la
  accepted: [lampe torche, torche, lampe]
  syllables: 3
  firstSound: l
  lastSound: ʃ
  rhyme: cloche
  describe: Un éclairage à piles qu'on tient à la main.
  sentence: On la prend pour descendre à la cave.
  phrase: Panne de courant ! Où est la…
  answers:
    function: à éclairer
    goesWith: des piles
    when: la nuit
    shape: en cylindre

battery:
  text: pile
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: l
  rhyme: ville
  describe: Un petit cylindre qui fournit de l'électricité.
  sentence: Usée, on la rapporte au supermarché.
  phrase: Le réveil s'arrête, changez la…
  answers:
    function: à fournir du courant
    shape: en cylindre
    location: dans la télécommande
    parts: deux pôles

toolbox:
  text: boîte à outils
  gender: f
  article: la
  accepted: [caisse à outils]
  syllables: 4
  firstSound: b
  lastSound: i
  rhyme: tapis
  describe: La mallette où l'on range marteau et tournevis.
  sentence: On y fouille pour trouver la bonne clé.
  phrase: Le plombier arrive avec sa…
  answers:
    who: les bricoleurs
    location: au garage
    material: en métal
    parts: une poignée, des casiers

paintbrush:
  text: pinceau
  gender: m
  article: le
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: marteau
  describe: Un manche à poils pour étaler la couleur.
  sentence: On le rince bien après avoir fait les volets.
  phrase: Dans la peinture, tremper son…
  answers:
    function: à peindre
    parts: un manche, des poils
    who: le peintre
    location: dans l'atelier

paint:
  text: peinture
  gender: f
  article: la
  accepted: [pot de peinture]
  syllables: 2
  firstSound: p
  lastSound: r
  rhyme: voiture
  describe: Un liquide coloré qu'on étale sur les murs.
  sentence: Fraîche, elle tache les manches.
  phrase: Passer une deuxième couche de…
  answers:
    function: à colorer les murs
    location: dans un pot
    goesWith: un pinceau
    smell: une odeur forte

hard-hat:
  text: casque de chantier
  gender: m
  article: le
  accepted: [casque]
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: panier
  describe: La coque jaune qui protège la tête des ouvriers.
  sentence: Il est obligatoire sous la grue.
  phrase: Sur la tête, le maçon porte son…
  answers:
    function: à protéger la tête
    who: les ouvriers
    color: jaune
    feel: dur

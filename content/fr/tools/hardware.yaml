nail:
  text: clou
  gender: m
  article: le
  accepted: [pointe]
  syllables: 1
  firstSound: k
  lastSound: u
  rhyme: genou
  describe: Une tige de métal qu'on enfonce au marteau.
  sentence: Au mur, il tient un tableau.
  phrase: Avec un marteau, on plante un…
  answers:
    material: en métal
    feel: piquant
    goesWith: un marteau
    function: à fixer

screw:
  text: vis
  gender: f
  article: la
  syllables: 1
  firstSound: v
  lastSound: s
  rhyme: saucisses
  describe: Une tige filetée qu'on enfonce en tournant.
  sentence: Une fois le meuble monté, il en reste toujours une.
  phrase: Dans la cheville, serrer la…
  answers:
    material: en métal
    shape: en spirale
    goesWith: une cheville
    function: à fixer

bolt:
  text: boulon
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: õ
  rhyme: ballon
  describe: Une grosse tige filetée avec son écrou.
  sentence: Rouillé, il résiste quand on change la roue.
  phrase: Visser l'écrou sur le…
  answers:
    material: en acier
    goesWith: un écrou
    function: à assembler
    location: dans la boîte à outils

hinge:
  text: charnière
  gender: f
  article: la
  accepted: [gond]
  syllables: 2
  firstSound: ʃ
  lastSound: r
  rhyme: rivière
  describe: La pièce articulée qui fait pivoter une porte.
  sentence: Une goutte d'huile la fait taire.
  phrase: Le placard grince, huilez la…
  answers:
    location: sur la porte
    material: en laiton
    noise: ça grince
    action: ça pivote

gear:
  text: engrenage
  gender: m
  article: l'
  accepted: [roue dentée, pignon]
  syllables: 3
  firstSound: ã
  lastSound: ʒ
  rhyme: nuage
  describe: Un mécanisme de roues qui s'entraînent par leurs dents.
  sentence: On le voit tourner dans une vieille horloge.
  phrase: Des roues crantées qui s'emboîtent, quel bel…
  answers:
    action: ça tourne
    material: en métal
    location: dans une horloge
    shape: rond et cranté

chain:
  text: chaîne
  gender: f
  article: la
  syllables: 1
  firstSound: ʃ
  lastSound: n
  rhyme: laine
  describe: Une suite de maillons en métal.
  sentence: Avec un cadenas, elle ferme la grille.
  phrase: Le maillon faible de la…
  answers:
    parts: des maillons
    material: en acier
    function: à attacher
    noise: ça cliquette

rope:
  text: corde
  gender: f
  article: la
  syllables: 1
  firstSound: k
  lastSound: d
  nearRhyme: porte
  describe: Un gros lien de fibres tordues.
  sentence: L'alpiniste s'y attache pour grimper.
  phrase: Grimper à la…
  answers:
    function: à attacher
    material: en chanvre
    who: les alpinistes
    feel: rugueux

spring:
  text: ressort
  gender: m
  article: le
  syllables: 2
  firstSound: r
  lastSound: r
  rhyme: store
  describe: Une spirale de métal qui reprend sa forme.
  sentence: On le sent dans un vieux matelas.
  phrase: Dans le vieux sommier grince un…
  answers:
    shape: en spirale
    material: en acier
    action: ça rebondit
    location: dans un matelas

magnet:
  text: aimant
  gender: m
  article: l'
  syllables: 2
  firstSound: ɛ
  lastSound: ã
  rhyme: volant
  describe: Un objet qui attire le fer.
  sentence: Il tient la liste des courses sur le frigo.
  phrase: La ferraille est attirée par un énorme…
  answers:
    action: ça attire le fer
    shape: en fer à cheval
    location: sur le frigo
    material: en métal

brick:
  text: brique
  gender: f
  article: la
  syllables: 1
  firstSound: b
  lastSound: k
  rhyme: élastique
  describe: Un bloc de terre cuite pour bâtir.
  sentence: Dans le Nord, elle donne aux maisons leur couleur rouge.
  phrase: Sur le ciment, le maçon pose une…
  answers:
    function: à bâtir des murs
    material: en terre cuite
    color: rouge
    who: le maçon

hat:
  text: chapeau
  gender: m
  article: le
  syllables: 2
  firstSound: ʃ
  lastSound: o
  rhyme: marteau
  describe: Une coiffure en feutre, avec un bord tout autour.
  sentence: Autrefois, on le soulevait pour saluer.
  phrase: Le magicien sort un lapin de son…
  answers:
    wear: sur la tête
    material: en feutre
    parts: un bord, un ruban
    function: à protéger du soleil

cap:
  text: casquette
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: t
  rhyme: fourchette
  describe: Une coiffure souple à visière.
  sentence: Les jeunes la portent parfois à l'envers.
  phrase: Baisser la visière de sa…
  answers:
    wear: sur la tête
    parts: une visière
    material: en tissu
    function: à protéger du soleil

scarf:
  text: écharpe
  gender: f
  article: l'
  accepted: [cache-nez]
  syllables: 2
  firstSound: e
  lastSound: p
  rhyme: carpe
  describe: Une longue bande de laine pour le cou.
  sentence: Les supporters agitent celle de leur équipe.
  phrase: Couvrez votre gorge avec une…
  answers:
    wear: autour du cou
    material: en laine
    when: en hiver
    goesWith: un bonnet

gloves:
  text: gants
  gender: m
  article: les
  syllables: 1
  firstSound: g
  lastSound: ã
  rhyme: volant
  describe: Ils couvrent les mains, doigt par doigt.
  sentence: On les retire pour chercher sa monnaie.
  phrase: Froid aux mains ? Mettez vos…
  answers:
    wear: aux mains
    material: en cuir
    when: en hiver
    parts: cinq doigts

mittens:
  text: moufles
  gender: f
  article: les
  syllables: 1
  firstSound: m
  lastSound: l
  rhyme: souffle
  describe: Elles réchauffent les mains, avec le pouce à part.
  sentence: Les enfants les enfilent pour jouer dans la neige.
  phrase: Au ski, des gants ou des…
  answers:
    wear: aux mains
    material: en laine
    when: en hiver
    goesWith: un bonnet

tie:
  text: cravate
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: t
  rhyme: tomate
  describe: Une longue bande de tissu nouée sous le col.
  sentence: On la desserre en sortant du bureau.
  phrase: Ajuster son nœud de…
  answers:
    wear: autour du cou
    material: en soie
    goesWith: un costume
    shape: long et fin

bow-tie:
  text: nœud papillon
  gender: m
  article: le
  syllables: 4
  firstSound: n
  lastSound: õ
  rhyme: avion
  describe: Une petite cravate à deux ailes.
  sentence: Le chef d'orchestre en porte un au concert.
  phrase: Une cravate ou un…
  answers:
    wear: autour du cou
    color: noir
    when: aux grandes occasions
    material: en soie

belt:
  text: ceinture
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: r
  rhyme: voiture
  describe: Une bande de cuir qui tient le pantalon.
  sentence: Après un bon repas, on la relâche d'un cran.
  phrase: Il va falloir se serrer la…
  answers:
    wear: à la taille
    material: en cuir
    parts: une boucle, des trous
    function: à tenir le pantalon

glasses:
  text: lunettes
  gender: f
  article: les
  syllables: 2
  firstSound: l
  lastSound: t
  rhyme: fourchette
  describe: Deux verres sur une monture, pour mieux voir.
  sentence: On les choisit chez l'opticien.
  phrase: Pour lire, je mets mes…
  answers:
    function: à mieux voir
    wear: sur le nez
    parts: deux verres, deux branches
    source: de chez l'opticien

sunglasses:
  text: lunettes de soleil
  gender: f
  article: les
  accepted: [lunettes noires, lunettes]
  syllables: 5
  firstSound: l
  lastSound: j
  rhyme: abeille
  describe: Des verres teintés qui protègent les yeux.
  sentence: Les vedettes se cachent derrière.
  phrase: Ébloui sur la plage, je mets mes…
  answers:
    function: à protéger les yeux
    wear: sur le nez
    when: en été
    color: noir

umbrella:
  text: parapluie
  gender: m
  article: le
  syllables: 3
  firstSound: p
  lastSound: i
  rhyme: nuit
  describe: On l'ouvre au-dessus de soi pour rester sec.
  sentence: Un coup de vent peut le retourner.
  phrase: Quelle averse ! Ouvrez votre…
  answers:
    function: à rester au sec
    parts: un manche, des baleines
    when: pendant une averse
    goesWith: un imperméable

button:
  text: bouton
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: õ
  rhyme: mouton
  describe: Un petit rond percé qui ferme un vêtement.
  sentence: Il saute quand la chemise est trop serrée.
  phrase: Prendre une aiguille pour recoudre un…
  answers:
    shape: rond et plat
    location: sur une chemise
    parts: quatre trous
    function: à fermer un vêtement

zipper:
  text: fermeture éclair
  gender: f
  article: la
  accepted: [fermeture, zip]
  syllables: 5
  firstSound: f
  lastSound: r
  rhyme: rivière
  describe: Deux rangées de dents qu'un curseur réunit.
  sentence: Elle se coince parfois dans la doublure.
  phrase: Sur son blouson, on remonte la…
  answers:
    location: sur un blouson
    parts: des dents, un curseur
    material: en métal
    action: ça coulisse

pot:
  text: marmite
  gender: f
  article: la
  accepted: [faitout, cocotte]
  syllables: 2
  firstSound: m
  lastSound: t
  rhyme: marguerite
  describe: Un grand récipient de cuisson à deux anses.
  sentence: Le pot-au-feu y mijote des heures.
  phrase: Il faut bien faire bouillir la…
  answers:
    function: à cuire la soupe
    material: en métal
    parts: deux anses
    location: sur le feu

pan:
  text: poêle
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: l
  rhyme: étoile
  describe: Un ustensile plat à manche, pour faire frire.
  sentence: On y fait sauter les crêpes.
  phrase: Saisir le steak à la…
  answers:
    function: à faire frire
    shape: rond et plat
    parts: un long manche
    location: sur le feu

kettle:
  text: bouilloire
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: r
  rhyme: miroir
  describe: Un récipient à bec pour chauffer l'eau.
  sentence: On la remplit pour préparer une tisane.
  phrase: Sur le feu, on entend siffler la…
  answers:
    function: à chauffer l'eau
    noise: ça siffle
    material: en métal
    parts: un bec, une anse

lid:
  text: couvercle
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: l
  rhyme: cercle
  describe: Ce qui ferme le dessus d'une casserole.
  sentence: On le soulève pour surveiller la cuisson.
  phrase: Chaque pot trouve son…
  answers:
    shape: rond
    location: sur la casserole
    function: à garder la chaleur
    material: en métal

colander:
  text: passoire
  gender: f
  article: la
  accepted: [égouttoir]
  syllables: 2
  firstSound: p
  lastSound: r
  rhyme: miroir
  describe: Un récipient percé de trous qui laisse partir l'eau.
  sentence: On la pose dans l'évier pour rincer les légumes.
  phrase: Verser les pâtes cuites dans la…
  answers:
    function: à retenir les pâtes
    parts: des trous, deux anses
    location: dans la cuisine
    shape: rond et creux

cutting-board:
  text: planche à découper
  gender: f
  article: la
  accepted: [planche]
  syllables: 5
  firstSound: p
  lastSound: e
  rhyme: canapé
  describe: Un support en bois pour trancher les aliments.
  sentence: On y émince les oignons.
  phrase: Trancher le rôti sur la…
  answers:
    material: en bois
    shape: rectangulaire
    goesWith: un couteau
    location: dans la cuisine

rolling-pin:
  text: rouleau à pâtisserie
  gender: m
  article: le
  accepted: [rouleau]
  syllables: 6
  firstSound: r
  lastSound: i
  rhyme: tapis
  describe: Un cylindre en bois pour aplatir les fonds de tarte.
  sentence: On le farine avant de s'en servir.
  phrase: Étaler le fond de tarte avec un…
  answers:
    material: en bois
    shape: en cylindre
    goesWith: de la farine
    function: à aplatir

measuring-cup:
  text: verre doseur
  gender: m
  article: le
  accepted: [verre mesureur]
  syllables: 3
  firstSound: v
  lastSound: r
  rhyme: tracteur
  describe: Un récipient gradué pour la cuisine.
  sentence: On y verse le lait jusqu'au bon trait.
  phrase: Mesurer vingt centilitres avec le…
  answers:
    function: à mesurer
    parts: des graduations
    color: transparent
    location: dans la cuisine

oven-mitt:
  text: manique
  gender: f
  article: la
  accepted: [gant de cuisine, gant]
  syllables: 2
  firstSound: m
  lastSound: k
  rhyme: brique
  describe: Une protection matelassée pour saisir les plats chauds.
  sentence: Elle pend à un crochet, près du four.
  phrase: Pour sortir le plat brûlant, prenez la…
  answers:
    function: à éviter les brûlures
    material: en tissu
    wear: à la main
    location: dans la cuisine

apron:
  text: tablier
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: e
  rhyme: panier
  describe: Un vêtement qui protège des taches en cuisine.
  sentence: On s'y essuie les mains en préparant le repas.
  phrase: Pour cuisiner, on noue son…
  answers:
    function: à éviter les taches
    material: en tissu
    who: le cuisinier
    parts: une poche, des cordons

timer:
  text: minuteur
  gender: m
  article: le
  accepted: [minuterie]
  syllables: 3
  firstSound: m
  lastSound: r
  rhyme: tracteur
  describe: Un petit appareil qui sonne en fin de cuisson.
  sentence: On le tourne pour réussir les œufs à la coque.
  phrase: Pour le temps de cuisson, réglez le…
  answers:
    function: à surveiller la cuisson
    noise: ça sonne
    location: dans la cuisine
    parts: un cadran, un bouton

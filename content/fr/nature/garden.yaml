wheelbarrow:
  text: brouette
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: t
  rhyme: fourchette
  describe: Une caisse à une roue, poussée à bras.
  sentence: On la remplit de feuilles mortes.
  phrase: Le jardinier pousse sa…
  answers:
    function: à transporter la terre
    parts: une roue, deux poignées
    location: au jardin
    who: le jardinier

rake:
  text: râteau
  gender: m
  article: le
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: marteau
  describe: Un outil de jardin à dents et à long manche.
  sentence: Il égalise le gravier de l'allée.
  phrase: Ramasser les feuilles avec un…
  answers:
    function: à ramasser les feuilles
    parts: un manche, des dents
    location: au jardin
    when: en automne

shovel:
  text: pelle
  gender: f
  article: la
  accepted: [bêche]
  syllables: 1
  firstSound: p
  lastSound: l
  rhyme: échelle
  describe: Un outil à manche pour creuser la terre.
  sentence: L'hiver, elle sert à dégager la neige.
  phrase: Une pioche et une…
  answers:
    category: un outil
    function: à creuser
    location: au jardin
    goesWith: une pioche

hose:
  text: tuyau
  gender: m
  article: le
  accepted: [tuyau d'arrosage]
  syllables: 2
  firstSound: t
  lastSound: o
  rhyme: marteau
  describe: Un long tube souple qui amène l'eau.
  sentence: Quand il fait un pli, le jet s'arrête.
  phrase: Pour arroser, on déroule le…
  answers:
    function: à arroser
    location: au jardin
    material: en caoutchouc
    color: vert

watering-can:
  text: arrosoir
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: r
  rhyme: miroir
  describe: Un récipient à long bec pour abreuver les plantes.
  sentence: Les soirs d'été, on le porte au potager.
  phrase: Les fleurs ont soif, remplissez votre…
  answers:
    function: à abreuver les plantes
    parts: un bec, une anse
    location: au jardin
    material: en métal

lawn-mower:
  text: tondeuse
  gender: f
  article: la
  accepted: [tondeuse à gazon]
  syllables: 2
  firstSound: t
  lastSound: z
  rhyme: perceuse
  describe: La machine qui coupe l'herbe.
  sentence: Le samedi, on entend celle du voisin.
  phrase: Sur la pelouse, passer la…
  answers:
    function: à couper l'herbe
    location: au jardin
    noise: ça vrombit
    parts: un moteur, une lame

fence:
  text: barrière
  gender: f
  article: la
  accepted: [clôture, palissade]
  syllables: 2
  firstSound: b
  lastSound: r
  rhyme: rivière
  describe: Une rangée de planches qui ferme le jardin.
  sentence: On bavarde par-dessus avec le voisin.
  phrase: Le cheval saute par-dessus la…
  answers:
    function: à fermer le jardin
    material: en bois
    color: blanc
    parts: des piquets, des planches

gate:
  text: portail
  gender: m
  article: le
  accepted: [grille]
  syllables: 2
  firstSound: p
  lastSound: j
  rhyme: médaille
  describe: Les deux grands battants à l'entrée d'une propriété.
  sentence: Il grince quand le facteur arrive.
  phrase: Au bout de l'allée, ouvrir le grand…
  answers:
    material: en fer forgé
    location: à l'entrée du jardin
    parts: deux battants
    noise: ça grince

bench:
  text: banc
  gender: m
  article: le
  syllables: 1
  firstSound: b
  lastSound: ã
  rhyme: volant
  describe: Un long siège dans les jardins publics.
  sentence: On s'y repose en regardant les pigeons.
  phrase: Au parc, s'asseoir sur un…
  answers:
    function: à s'asseoir
    location: au parc
    material: en bois
    who: les promeneurs

flowerpot:
  text: pot
  gender: m
  article: le
  accepted: [pot de fleurs]
  syllables: 1
  firstSound: p
  lastSound: o
  rhyme: marteau
  describe: Un récipient en terre cuite pour une plante.
  sentence: Sur le balcon, le gel peut le fendre.
  phrase: Planter un géranium dans un…
  answers:
    material: en terre cuite
    location: sur le balcon
    goesWith: du terreau
    function: à planter des fleurs

birdhouse:
  text: nichoir
  gender: m
  article: le
  accepted: [cabane à oiseaux]
  syllables: 2
  firstSound: n
  lastSound: r
  rhyme: miroir
  describe: Une maisonnette percée d'un trou, pour les oiseaux.
  sentence: On l'accroche à un arbre avant le printemps.
  phrase: Les mésanges pondent dans le…
  answers:
    who: les oiseaux
    material: en bois
    location: au jardin
    appearance: à une petite maison

pitchfork:
  text: fourche
  gender: f
  article: la
  syllables: 1
  firstSound: f
  lastSound: ʃ
  nearRhyme: bouche
  describe: Un outil de ferme à longues dents pointues.
  sentence: À l'étable, elle sert à sortir le fumier.
  phrase: Soulever le foin avec une…
  answers:
    category: un outil
    function: à soulever le foin
    location: à la ferme
    parts: un manche, des dents

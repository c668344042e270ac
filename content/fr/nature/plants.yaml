rose:
  text: rose
  gender: f
  article: la
  syllables: 1
  firstSound: r
  lastSound: z
  rhyme: chose
  describe: Une fleur parfumée qui a des épines.
  sentence: Rouge, elle déclare un amour.
  phrase: Doux comme un pétale de…
  answers:
    category: une fleur
    parts: des pétales, des épines
    smell: un parfum doux
    color: rouge

tulip:
  text: tulipe
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: p
  rhyme: pipe
  describe: La fleur à bulbe qui vient de Hollande.
  sentence: Plantée en automne, elle s'ouvre en avril.
  phrase: La Hollande est le pays de la…
  answers:
    category: une fleur
    source: de Hollande
    when: au printemps
    parts: un bulbe, une tige

sunflower:
  text: tournesol
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: l
  rhyme: bol
  describe: Une très grande fleur jaune au cœur brun.
  sentence: En juillet, il dore des champs entiers.
  phrase: De l'huile de colza ou de…
  answers:
    category: une fleur
    color: jaune
    location: dans les champs
    function: à faire de l'huile

daisy:
  text: marguerite
  gender: f
  article: la
  accepted: [pâquerette]
  syllables: 3
  firstSound: m
  lastSound: t
  rhyme: marmite
  describe: Une fleur des prés, blanche au cœur jaune.
  sentence: Elle répond un peu, beaucoup, passionnément.
  phrase: Les amoureux effeuillent la…
  answers:
    category: une fleur
    color: blanc et jaune
    location: dans les prés
    when: en été

dandelion:
  text: pissenlit
  gender: m
  article: le
  syllables: 3
  firstSound: p
  lastSound: i
  rhyme: tapis
  describe: Une fleur jaune qui devient une boule de duvet.
  sentence: On souffle dessus pour disperser ses graines.
  phrase: Aux lardons, une salade de…
  answers:
    category: une fleur
    location: dans les prés
    action: ça s'envole
    prepare: en salade

cactus:
  text: cactus
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: s
  rhyme: bus
  describe: Une plante du désert couverte d'épines.
  sentence: Un peu d'eau par mois lui suffit.
  phrase: Piquant comme un…
  answers:
    category: une plante
    feel: piquant
    location: dans le désert
    color: vert

grass:
  text: herbe
  gender: f
  article: l'
  accepted: [gazon, pelouse]
  syllables: 1
  firstSound: ɛ
  lastSound: b
  rhyme: gerbe
  describe: Les brins verts qui couvrent les prés.
  sentence: Elle sent bon quand on vient de la tondre.
  phrase: Les vaches broutent cette bonne…
  answers:
    color: vert
    location: dans les prés
    goesWith: une tondeuse
    action: ça pousse

fern:
  text: fougère
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: r
  rhyme: rivière
  describe: Une plante des sous-bois aux grandes feuilles dentelées.
  sentence: On l'écarte pour chercher les cèpes.
  phrase: Dans le sous-bois se déroule une…
  answers:
    category: une plante
    location: en forêt
    color: vert
    appearance: à de grandes plumes

clover:
  text: trèfle
  gender: m
  article: le
  syllables: 1
  firstSound: t
  lastSound: l
  nearRhyme: règle
  describe: Une petite plante à trois ou quatre feuilles.
  sentence: Quand il en a quatre, il porte bonheur.
  phrase: Chercher les quatre feuilles du…
  answers:
    category: une plante
    color: vert
    location: dans les prés
    action: ça porte bonheur

bamboo:
  text: bambou
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: genou
  describe: Un grand roseau d'Asie à tige creuse.
  sentence: Au jardin, il forme vite une haie.
  phrase: Le panda mange du…
  answers:
    category: une plante
    source: d'Asie
    shape: long et fin
    goesWith: un panda

hay:
  text: foin
  gender: m
  article: le
  accepted: [botte de foin, paille]
  syllables: 1
  firstSound: f
  lastSound: ẽ
  rhyme: pingouin
  describe: De l'herbe séchée pour nourrir le bétail.
  sentence: En juin, on le rentre avant l'orage.
  phrase: Une aiguille dans une botte de…
  answers:
    function: à nourrir les bêtes
    location: dans la grange
    feel: sec et piquant
    color: doré

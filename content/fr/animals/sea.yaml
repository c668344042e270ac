fish:
  text: poisson
  gender: m
  article: le
  accepted: [perche]
  syllables: 2
  firstSound: p
  lastSound: õ
  rhyme: ballon
  describe: Un animal à écailles et à nageoires.
  sentence: À table, on se méfie de ses arêtes.
  phrase: Le pêcheur a attrapé un gros…
  answers:
    location: dans l'eau
    action: ça nage
    parts: des écailles, des nageoires
    feel: glissant

shark:
  text: requin
  gender: m
  article: le
  syllables: 2
  firstSound: r
  lastSound: ẽ
  rhyme: lapin
  describe: Un grand poisson aux dents redoutables.
  sentence: Quand il approche, les baigneurs sortent de l'eau.
  phrase: Attention, un aileron de…
  answers:
    category: un poisson
    location: dans la mer
    parts: un aileron, des dents
    color: gris

dolphin:
  text: dauphin
  gender: m
  article: le
  syllables: 2
  firstSound: d
  lastSound: ẽ
  rhyme: lapin
  describe: Un mammifère marin joueur et intelligent.
  sentence: Il bondit devant les bateaux.
  phrase: Nager et bondir comme un…
  answers:
    category: un mammifère marin
    location: dans la mer
    color: gris
    action: ça saute hors de l'eau

crab:
  text: crabe
  gender: m
  article: le
  syllables: 1
  firstSound: k
  lastSound: b
  rhyme: syllabe
  describe: Un crustacé qui marche de côté.
  sentence: À marée basse, il se cache sous les rochers.
  phrase: Marcher de travers comme un…
  answers:
    category: un crustacé
    parts: des pinces, une carapace
    location: sur les rochers
    action: ça marche de côté

lobster:
  text: homard
  gender: m
  article: le
  syllables: 2
  firstSound: ɔ
  lastSound: r
  rhyme: guitare
  describe: Un crustacé de luxe à grosses pinces.
  sentence: Bleu en mer, il rougit à la cuisson.
  phrase: Au réveillon, une langouste ou un…
  answers:
    category: un crustacé
    parts: deux grosses pinces
    color: rouge
    source: de Bretagne

octopus:
  text: pieuvre
  gender: f
  article: la
  accepted: [poulpe]
  syllables: 1
  firstSound: p
  lastSound: r
  rhyme: couleuvre
  describe: Un animal marin à huit bras.
  sentence: Elle crache de l'encre pour s'enfuir.
  phrase: Les huit tentacules de la…
  answers:
    location: dans la mer
    parts: huit tentacules
    feel: mou
    action: ça crache de l'encre

starfish:
  text: étoile de mer
  gender: f
  article: l'
  syllables: 4
  firstSound: e
  lastSound: r
  rhyme: rivière
  describe: Un animal des côtes, à cinq branches.
  sentence: Les enfants la découvrent dans les flaques des rochers.
  phrase: Sur le sable, un oursin et une…
  answers:
    parts: cinq branches
    color: orange
    location: sur les rochers
    feel: rugueux

jellyfish:
  text: méduse
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: z
  rhyme: excuse
  describe: Un animal marin gélatineux qui brûle la peau.
  sentence: L'été, elle s'échoue sur la plage.
  phrase: Le baigneur est piqué par une…
  answers:
    location: dans la mer
    feel: gélatineux
    action: ça pique
    appearance: à une ombrelle

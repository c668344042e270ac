mountain:
  text: montagne
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: ɲ
  rhyme: champagne
  describe: Un très haut relief au sommet enneigé.
  sentence: En février, on y part skier.
  phrase: Vacances à la mer ou à la…
  answers:
    size: très haut
    happens: on y skie
    parts: un sommet, des pentes
    location: dans les Alpes

island:
  text: île
  gender: f
  article: l'
  syllables: 1
  firstSound: i
  lastSound: l
  rhyme: ville
  describe: Une terre entourée d'eau.
  sentence: On prend le bateau pour s'y rendre.
  phrase: La Corse est une…
  answers:
    location: au milieu de la mer
    goesWith: des palmiers
    happens: on y passe ses vacances
    parts: des plages, des rochers

river:
  text: rivière
  gender: f
  article: la
  accepted: [fleuve]
  syllables: 2
  firstSound: r
  lastSound: r
  rhyme: bière
  describe: Un cours d'eau plus large qu'un ruisseau.
  sentence: L'été, on la descend en canoë.
  phrase: Pêcher la truite dans la…
  answers:
    category: un cours d'eau
    action: ça coule
    location: dans la vallée
    happens: on y pêche

desert:
  text: désert
  gender: m
  article: le
  accepted: [dunes]
  syllables: 2
  firstSound: d
  lastSound: r
  rhyme: rivière
  describe: Une immense étendue de sable brûlant.
  sentence: Les caravanes y cherchent une oasis.
  phrase: Les chameaux traversent le…
  answers:
    location: en Afrique
    feel: chaud et sec
    goesWith: des chameaux
    size: immense

beach:
  text: plage
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: ʒ
  rhyme: nuage
  describe: Une étendue de sable au bord de la mer.
  sentence: En août, on y plante son parasol.
  phrase: Bronzer sur la…
  answers:
    happens: on s'y baigne
    location: au bord de la mer
    when: en été
    goesWith: un parasol

pool:
  text: piscine
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: n
  rhyme: farine
  describe: Un grand bassin pour nager.
  sentence: Le bonnet y est souvent obligatoire.
  phrase: Faire des longueurs à la…
  answers:
    happens: on y nage
    smell: le chlore
    shape: rectangulaire
    goesWith: un maillot de bain

well:
  text: puits
  gender: m
  article: le
  syllables: 1
  firstSound: p
  lastSound: i
  rhyme: pluie
  describe: Un trou profond d'où l'on remonte de l'eau.
  sentence: Le seau y descend au bout d'une corde.
  phrase: Tirer de l'eau du…
  answers:
    function: à tirer de l'eau
    material: en pierre
    size: très profond
    goesWith: un seau

city:
  text: ville
  gender: f
  article: la
  syllables: 1
  firstSound: v
  lastSound: l
  rhyme: pile
  describe: Un lieu plein de rues, d'immeubles et d'habitants.
  sentence: Aux heures de pointe, on y circule mal.
  phrase: Vivre à la campagne ou en…
  answers:
    parts: des rues, des immeubles
    noise: des klaxons
    size: immense
    happens: on y vit

ketchup:
  text: ketchup
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: p
  nearRhyme: soupe
  describe: Une sauce tomate froide et sucrée.
  sentence: Les enfants en mettent sur leurs frites.
  phrase: Avec les frites, mayonnaise ou…
  answers:
    category: une sauce
    color: rouge
    goesWith: des frites
    material: avec des tomates

mustard:
  text: moutarde
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: d
  rhyme: garde
  describe: Un condiment jaune qui monte au nez.
  sentence: Une cuillerée relève la vinaigrette.
  phrase: Dijon est célèbre pour sa…
  answers:
    category: un condiment
    color: jaune
    taste: piquant
    source: de Dijon

salt:
  text: sel
  gender: m
  article: le
  accepted: [salière]
  syllables: 1
  firstSound: s
  lastSound: l
  rhyme: échelle
  describe: Des cristaux blancs tirés de la mer.
  sentence: On en jette dans l'eau des pâtes.
  phrase: Du poivre et une pincée de…
  answers:
    color: blanc
    source: de la mer
    function: à assaisonner
    goesWith: du poivre

pepper:
  text: poivre
  gender: m
  article: le
  accepted: [poivrier, moulin à poivre]
  syllables: 1
  firstSound: p
  lastSound: r
  nearRhyme: poire
  describe: Une épice en grains noirs qui fait éternuer.
  sentence: On en moud un peu sur la viande.
  phrase: Assaisonner de sel et de…
  answers:
    category: une épice
    color: noir
    taste: piquant
    goesWith: du sel

jam:
  text: confiture
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: voiture
  describe: Des fruits cuits au sucre, mis en pot.
  sentence: On la prépare dans une bassine en cuivre.
  phrase: Une tartine de beurre et de…
  answers:
    taste: sucré
    material: avec des fruits
    location: dans un pot
    goesWith: des tartines

oil:
  text: huile
  gender: f
  article: l'
  accepted: [huile d'olive]
  syllables: 1
  firstSound: ɥ
  lastSound: l
  rhyme: ville
  describe: Un liquide gras pour cuire et assaisonner.
  sentence: On en verse un filet sur la salade.
  phrase: Pour la vinaigrette, mélangez vinaigre et…
  answers:
    color: doré
    feel: gras
    goesWith: du vinaigre
    function: à assaisonner

syrup:
  text: sirop d'érable
  gender: m
  article: le
  accepted: [sirop]
  syllables: 4
  firstSound: s
  lastSound: l
  rhyme: table
  describe: Un liquide sucré tiré d'un arbre canadien.
  sentence: On en arrose une pile de crêpes.
  phrase: Du Québec, on rapporte du…
  answers:
    source: du Canada
    taste: sucré
    feel: collant
    goesWith: des crêpes

tree:
  text: arbre
  gender: m
  article: l'
  syllables: 1
  firstSound: a
  lastSound: r
  nearRhyme: sabre
  describe: Un grand végétal avec un tronc et des branches.
  sentence: L'été, on déjeune à son ombre.
  phrase: Ce vieux chêne, quel bel…
  answers:
    parts: un tronc, des branches
    location: en forêt
    size: très haut
    action: ça fait de l'ombre

palm-tree:
  text: palmier
  gender: m
  article: le
  accepted: [cocotier]
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: panier
  describe: Un arbre des pays chauds, coiffé de grandes feuilles.
  sentence: Il borde les promenades du Midi.
  phrase: Les dattes poussent sur un…
  answers:
    category: un arbre
    source: des pays chauds
    location: au bord de la mer
    size: très haut

leaf:
  text: feuille
  gender: f
  article: la
  syllables: 1
  firstSound: f
  lastSound: j
  rhyme: écureuil
  describe: Verte et plate, elle pousse sur les branches.
  sentence: En automne, elle jaunit et tombe.
  phrase: Trembler comme une…
  answers:
    color: vert
    location: dans les arbres
    action: ça tombe en automne
    parts: une tige, des nervures

branch:
  text: branche
  gender: f
  article: la
  accepted: [rameau]
  syllables: 1
  firstSound: b
  lastSound: ʃ
  rhyme: manche
  describe: Le bras d'un arbre, qui part du tronc.
  sentence: Elle plie sous le poids des fruits.
  phrase: L'oiseau se pose sur la…
  answers:
    location: dans les arbres
    material: en bois
    goesWith: des feuilles
    noise: ça craque

log:
  text: bûche
  gender: f
  article: la
  accepted: [rondin]
  syllables: 1
  firstSound: b
  lastSound: ʃ
  rhyme: ruche
  describe: Un gros morceau de bois à brûler.
  sentence: On la fend à la hache.
  phrase: Dans la cheminée, remettre une…
  answers:
    function: à se chauffer
    location: dans la cheminée
    shape: en cylindre
    noise: ça crépite

stump:
  text: souche
  gender: f
  article: la
  syllables: 1
  firstSound: s
  lastSound: ʃ
  rhyme: mouche
  describe: Ce qui reste en terre d'un arbre abattu.
  sentence: En promenade, elle sert de siège.
  phrase: L'arbre est coupé, il reste la…
  answers:
    location: en forêt
    material: en bois
    parts: des racines, de l'écorce
    shape: rond

acorn:
  text: gland
  gender: m
  article: le
  syllables: 1
  firstSound: g
  lastSound: ã
  rhyme: volant
  describe: Le fruit du chêne.
  sentence: Les sangliers s'en régalent en automne.
  phrase: Du chêne est tombé un…
  answers:
    source: du chêne
    location: en forêt
    when: en automne
    shape: ovale

pinecone:
  text: pomme de pin
  gender: f
  article: la
  accepted: [pigne]
  syllables: 3
  firstSound: p
  lastSound: ẽ
  rhyme: train
  describe: Le fruit à écailles des conifères.
  sentence: On la ramasse pour allumer le feu.
  phrase: Dans les Landes, l'écureuil ronge une…
  answers:
    location: en forêt
    parts: des écailles
    color: marron
    smell: la résine

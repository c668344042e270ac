spatula:
  text: spatule
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: l
  rhyme: libellule
  describe: Un ustensile plat pour retourner les aliments.
  sentence: On la glisse sous l'œuf, dans la poêle.
  phrase: Décoller la crêpe avec une…
  answers:
    category: un ustensile
    function: à retourner les aliments
    goesWith: une poêle
    shape: plat

ladle:
  text: louche
  gender: f
  article: la
  syllables: 1
  firstSound: l
  lastSound: ʃ
  rhyme: mouche
  describe: Une grande cuillère profonde pour servir le potage.
  sentence: Elle dose la pâte à crêpes.
  phrase: Servir la soupe à la…
  answers:
    category: un ustensile
    function: à servir la soupe
    parts: un long manche
    material: en métal

whisk:
  text: fouet
  gender: m
  article: le
  syllables: 1
  firstSound: f
  lastSound: ɛ
  rhyme: balai
  describe: Un ustensile en fils de métal, pour battre.
  sentence: Un bon coup de poignet, et les grumeaux disparaissent.
  phrase: Battre les œufs avec un…
  answers:
    category: un ustensile
    function: à battre les œufs
    material: en métal
    who: le pâtissier

grater:
  text: râpe
  gender: f
  article: la
  syllables: 1
  firstSound: r
  lastSound: p
  rhyme: nappe
  describe: Un ustensile couvert de petits trous coupants.
  sentence: On y frotte les carottes, gare aux doigts.
  phrase: Passer le gruyère à la…
  answers:
    category: un ustensile
    feel: rugueux
    material: en métal
    goesWith: du gruyère

peeler:
  text: éplucheur
  gender: m
  article: l'
  accepted: [économe]
  syllables: 3
  firstSound: e
  lastSound: r
  rhyme: tracteur
  describe: Un ustensile qui enlève la peau des légumes.
  sentence: Il fait de longs rubans de carotte.
  phrase: Pour peler les carottes, prenez votre…
  answers:
    category: un ustensile
    function: à peler les légumes
    parts: une lame, un manche
    location: dans un tiroir

corkscrew:
  text: tire-bouchon
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: õ
  rhyme: ballon
  describe: Une vrille en métal pour ouvrir le vin.
  sentence: On l'oublie toujours le jour du pique-nique.
  phrase: Pour ouvrir le bordeaux, il faut un…
  answers:
    function: à ouvrir les bouteilles
    shape: en spirale
    who: le sommelier
    goesWith: du vin

can-opener:
  text: ouvre-boîte
  gender: m
  article: l'
  syllables: 3
  firstSound: u
  lastSound: t
  rhyme: droite
  describe: L'ustensile qui découpe le couvercle des conserves.
  sentence: On tourne sa molette, et le métal cède.
  phrase: Pour cette conserve, prêtez-moi votre…
  answers:
    category: un ustensile
    goesWith: des conserves
    parts: une molette, deux poignées
    location: dans un tiroir

funnel:
  text: entonnoir
  gender: m
  article: l'
  syllables: 3
  firstSound: ã
  lastSound: r
  rhyme: miroir
  describe: Un cône creux pour transvaser les liquides.
  sentence: On le pose sur le goulot avant de verser.
  phrase: Pour remplir la bouteille proprement, prenez votre…
  answers:
    function: à transvaser
    shape: en cône
    material: en plastique
    goesWith: une bouteille

pizza-cutter:
  text: roulette
  gender: f
  article: la
  accepted: [roulette à pizza]
  syllables: 2
  firstSound: r
  lastSound: t
  rhyme: fourchette
  describe: Un disque tranchant qui tourne au bout d'un manche.
  sentence: En trois passages, elle fait six parts.
  phrase: Découper la pizza avec une…
  answers:
    category: un ustensile
    function: à couper la pizza
    parts: un disque, un manche
    feel: tranchant

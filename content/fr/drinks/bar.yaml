wine:
  text: vin
  gender: m
  article: le
  accepted: [vin rouge]
  syllables: 1
  firstSound: v
  lastSound: ẽ
  rhyme: lapin
  describe: Une boisson alcoolisée faite avec du raisin.
  sentence: Il vieillit couché à la cave.
  phrase: Mettre de l'eau dans son…
  answers:
    category: une boisson alcoolisée
    source: du raisin
    location: à la cave
    goesWith: du fromage

beer:
  text: bière
  gender: f
  article: la
  accepted: [chope, demi]
  syllables: 1
  firstSound: b
  lastSound: r
  rhyme: rivière
  describe: Une boisson mousseuse à l'orge et au houblon.
  sentence: En terrasse, on la commande à la pression.
  phrase: Blonde ou brune, votre…
  answers:
    category: une boisson alcoolisée
    taste: amer
    color: doré
    location: au bistrot

champagne:
  text: champagne
  gender: m
  article: le
  syllables: 2
  firstSound: ʃ
  lastSound: ɲ
  rhyme: montagne
  describe: Le vin pétillant des grandes occasions.
  sentence: Son bouchon saute au Nouvel An.
  phrase: Trinquer avec une coupe de…
  answers:
    category: une boisson alcoolisée
    action: ça pétille
    when: au Nouvel An
    goesWith: des flûtes

martini:
  text: cocktail
  gender: m
  article: le
  accepted: [apéritif]
  syllables: 2
  firstSound: k
  lastSound: l
  rhyme: échelle
  describe: Un mélange d'alcools servi dans un joli verre.
  sentence: Au bar, on le secoue avec des glaçons.
  phrase: Au bar de l'hôtel, siroter un…
  answers:
    category: une boisson alcoolisée
    location: au bar
    goesWith: une olive
    when: en soirée

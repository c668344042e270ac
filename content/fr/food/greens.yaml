broccoli:
  text: brocoli
  gender: m
  article: le
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: tapis
  describe: Un légume vert qui ressemble à un petit arbre.
  sentence: Cinq minutes à la vapeur le gardent croquant.
  phrase: Bien verts, des petits bouquets de…
  answers:
    category: un légume
    color: vert
    appearance: à un petit arbre
    prepare: à la vapeur

cauliflower:
  text: chou-fleur
  gender: m
  article: le
  syllables: 2
  firstSound: ʃ
  lastSound: r
  rhyme: tracteur
  describe: Un gros légume fait de bouquets blancs.
  sentence: Sa cuisson se sent dans toute la maison.
  phrase: À la béchamel, un gratin de…
  answers:
    category: un légume
    color: blanc
    prepare: en gratin
    source: de Bretagne

lettuce:
  text: laitue
  gender: f
  article: la
  accepted: [salade]
  syllables: 2
  firstSound: l
  lastSound: y
  rhyme: tortue
  describe: Une plante du potager aux feuilles tendres, mangées crues.
  sentence: On la lave, puis on l'essore.
  phrase: Bien tendre, un cœur de…
  answers:
    color: vert
    location: au potager
    parts: des feuilles, un cœur
    goesWith: de la vinaigrette

cabbage:
  text: chou
  gender: m
  article: le
  syllables: 1
  firstSound: ʃ
  lastSound: u
  rhyme: genou
  describe: Un gros légume rond aux feuilles serrées.
  sentence: Il mijote dans la potée, avec du lard.
  phrase: Les garçons naissent dans un…
  answers:
    category: un légume
    shape: rond
    location: au potager
    prepare: en potée

celery:
  text: céleri
  gender: m
  article: le
  accepted: [céleri branche]
  syllables: 2
  firstSound: s
  lastSound: i
  rhyme: tapis
  describe: Un légume aux longues côtes croquantes et filandreuses.
  sentence: Son sel relève le jus de tomate.
  phrase: Dans le bouillon, une branche de…
  answers:
    category: un légume
    color: vert
    feel: filandreux
    parts: des côtes, des feuilles

asparagus:
  text: asperges
  gender: f
  article: les
  syllables: 2
  firstSound: a
  lastSound: ʒ
  rhyme: auberge
  describe: De longues pousses dont on préfère la pointe.
  sentence: Au printemps, on les achète en botte.
  phrase: Avec la sauce mousseline, poireaux ou…
  answers:
    category: des légumes
    shape: long et fin
    when: au printemps
    goesWith: de la vinaigrette

peas:
  text: petits pois
  gender: m
  article: les
  accepted: [pois]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: toit
  describe: Des légumes verts, ronds comme des billes.
  sentence: On les écosse sur la table de la cuisine.
  phrase: Des carottes et des…
  answers:
    category: des légumes
    color: vert
    location: dans une cosse
    goesWith: des carottes

green-beans:
  text: haricots verts
  gender: m
  article: les
  accepted: [haricots]
  syllables: 4
  firstSound: a
  lastSound: r
  rhyme: rivière
  describe: De longues gousses fines qu'on équeute.
  sentence: On les fait revenir à l'ail et au persil.
  phrase: Avec le gigot, un fagot de…
  answers:
    category: des légumes
    shape: long et fin
    location: au potager
    prepare: à la vapeur

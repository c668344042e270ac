castle:
  text: château
  gender: m
  article: le
  syllables: 2
  firstSound: ʃ
  lastSound: o
  rhyme: marteau
  describe: Une immense demeure avec des tours.
  sentence: On en visite au bord de la Loire.
  phrase: La princesse vit dans un…
  answers:
    parts: des tours, un donjon
    material: en pierre
    who: les rois
    size: immense

lighthouse:
  text: phare
  gender: m
  article: le
  syllables: 1
  firstSound: f
  lastSound: r
  rhyme: guitare
  describe: Une tour lumineuse qui guide les bateaux.
  sentence: En Bretagne, les vagues se brisent à son pied.
  phrase: Seul en mer, le gardien de…
  answers:
    function: à guider les bateaux
    location: au bord de la mer
    when: la nuit
    size: très haut

windmill:
  text: moulin
  gender: m
  article: le
  accepted: [moulin à vent]
  syllables: 2
  firstSound: m
  lastSound: ẽ
  rhyme: lapin
  describe: Un bâtiment dont les ailes tournent au vent.
  sentence: Autrefois, on y portait son blé.
  phrase: Le meunier dort dans son…
  answers:
    function: à faire de la farine
    parts: quatre ailes
    action: ça tourne
    location: à la campagne

pyramid:
  text: pyramide
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: d
  rhyme: liquide
  describe: Un monument d'Égypte aux faces en triangle.
  sentence: Celle du Louvre est en verre.
  phrase: Le pharaon repose dans sa…
  answers:
    location: en Égypte
    shape: en triangle
    material: en pierre
    category: un monument

bridge:
  text: pont
  gender: m
  article: le
  syllables: 1
  firstSound: p
  lastSound: õ
  rhyme: ballon
  describe: Une construction pour franchir une rivière.
  sentence: À Avignon, on y danse tous en rond.
  phrase: Le fleuve coule sous le…
  answers:
    function: à traverser
    location: au-dessus de l'eau
    material: en métal
    parts: des piliers, des câbles

tunnel:
  text: tunnel
  gender: m
  article: le
  syllables: 2
  firstSound: t
  lastSound: l
  rhyme: échelle
  describe: Un passage creusé sous la montagne.
  sentence: On allume ses phares en y entrant.
  phrase: Voir enfin le bout du…
  answers:
    location: sous la montagne
    happens: on y roule
    appearance: à un grand trou noir
    shape: en voûte

stadium:
  text: stade
  gender: m
  article: le
  syllables: 1
  firstSound: s
  lastSound: d
  rhyme: salade
  describe: Un terrain de sport entouré de gradins.
  sentence: Les supporters y chantent les soirs de finale.
  phrase: Aller voir le match au…
  answers:
    happens: on y joue des matchs
    parts: une pelouse, des gradins
    shape: ovale
    size: immense

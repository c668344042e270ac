airplane:
  text: avion
  gender: m
  article: l'
  syllables: 2
  firstSound: a
  lastSound: õ
  rhyme: camion
  describe: Un appareil à ailes qui transporte des passagers.
  sentence: On attache sa ceinture avant le décollage.
  phrase: À quelle heure décolle votre…
  answers:
    action: ça vole
    location: à l'aéroport
    parts: des ailes, des réacteurs
    function: à voyager

helicopter:
  text: hélicoptère
  gender: m
  article: l'
  accepted: [hélico]
  syllables: 4
  firstSound: e
  lastSound: r
  rhyme: rivière
  describe: Un appareil à pales qui décolle à la verticale.
  sentence: Il secourt les blessés en montagne.
  phrase: L'alpiniste blessé est évacué par…
  answers:
    action: ça vole
    parts: des pales, une cabine
    noise: ça vrombit
    who: les secouristes

rocket:
  text: fusée
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: e
  rhyme: café
  describe: L'engin qui part dans l'espace.
  sentence: Elle décolle à la fin du compte à rebours.
  phrase: Aller sur la lune en…
  answers:
    location: dans l'espace
    who: les astronautes
    action: ça décolle
    shape: long et pointu

hot-air-balloon:
  text: montgolfière
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: r
  rhyme: rivière
  describe: Un immense ballon à air chaud, avec une nacelle.
  sentence: Les soirs d'été, elle passe lentement sur la campagne.
  phrase: Monter dans la nacelle de la…
  answers:
    location: dans le ciel
    parts: un ballon, une nacelle
    action: ça s'envole
    color: de toutes les couleurs

parachute:
  text: parachute
  gender: m
  article: le
  syllables: 3
  firstSound: p
  lastSound: t
  rhyme: flûte
  describe: Une grande toile qui freine la descente dans les airs.
  sentence: On tire sur la poignée pour l'ouvrir.
  phrase: Sauter de l'avion en…
  answers:
    function: à sauter d'un avion
    material: en toile
    wear: sur le dos
    location: dans le ciel

jeans:
  text: pantalon
  gender: m
  article: le
  accepted: [jean]
  syllables: 3
  firstSound: p
  lastSound: õ
  rhyme: ballon
  describe: Le vêtement long qui couvre les deux jambes.
  sentence: Trop long, il a besoin d'un ourlet.
  phrase: Mettre une ceinture à son…
  answers:
    category: un vêtement
    color: bleu
    wear: sur les jambes
    material: en toile

shorts:
  text: short
  gender: m
  article: le
  accepted: [bermuda]
  syllables: 1
  firstSound: ʃ
  lastSound: t
  rhyme: porte
  describe: Un pantalon très court, pour l'été.
  sentence: Il laisse bronzer les jambes.
  phrase: Le footballeur porte un maillot et un…
  answers:
    category: un vêtement
    when: en été
    size: court
    goesWith: des sandales

skirt:
  text: jupe
  gender: f
  article: la
  syllables: 1
  firstSound: ʒ
  lastSound: p
  rhyme: dupe
  describe: Un vêtement féminin qui part de la taille.
  sentence: Elle peut être droite ou plissée.
  phrase: Un chemisier et une…
  answers:
    category: un vêtement
    wear: à la taille
    shape: évasé
    goesWith: un chemisier

overalls:
  text: salopette
  gender: f
  article: la
  syllables: 3
  firstSound: s
  lastSound: t
  rhyme: fourchette
  describe: Un pantalon à bavette et à bretelles.
  sentence: On l'enfile pour bricoler ou jardiner.
  phrase: Le plombier attache les bretelles de sa…
  answers:
    category: un vêtement
    parts: une bavette, des bretelles
    color: bleu
    who: les bricoleurs

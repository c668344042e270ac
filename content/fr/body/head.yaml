eye:
  text: œil
  gender: m
  article: l'
  syllables: 1
  firstSound: œ
  lastSound: j
  rhyme: feuille
  describe: L'organe de la vue.
  sentence: Une poussière suffit à le faire pleurer.
  phrase: L'ophtalmo met une goutte dans chaque…
  answers:
    function: à voir
    location: sur le visage
    parts: la pupille, l'iris
    goesWith: des lunettes

ear:
  text: oreille
  gender: f
  article: l'
  syllables: 2
  firstSound: ɔ
  lastSound: j
  rhyme: soleil
  describe: L'organe qui sert à entendre.
  sentence: On y chuchote un secret.
  phrase: Faire la sourde…
  answers:
    function: à entendre
    location: de chaque côté du crâne
    parts: le lobe, le tympan
    appearance: à un coquillage

nose:
  text: nez
  gender: m
  article: le
  syllables: 1
  firstSound: n
  lastSound: e
  rhyme: café
  describe: La partie du visage qui sent les odeurs.
  sentence: Il coule quand on est enrhumé.
  phrase: La moutarde me monte au…
  answers:
    function: à sentir
    location: au milieu du visage
    parts: deux narines
    goesWith: un mouchoir

mouth:
  text: bouche
  gender: f
  article: la
  accepted: [lèvres]
  syllables: 1
  firstSound: b
  lastSound: ʃ
  rhyme: douche
  describe: La partie du visage qui parle et mange.
  sentence: Chez le dentiste, on l'ouvre en grand.
  phrase: Ça met l'eau à la…
  answers:
    function: à parler et manger
    location: sous le nez
    action: ça sourit
    color: rose

teeth:
  text: dents
  gender: f
  article: les
  syllables: 1
  firstSound: d
  lastSound: ã
  rhyme: volant
  describe: Blanches et dures, elles servent à mâcher.
  sentence: La petite souris ramasse celles des enfants.
  phrase: Après le repas, on se brosse les…
  answers:
    function: à mâcher
    color: blanc
    location: dans la bouche
    feel: dur

tongue:
  text: langue
  gender: f
  article: la
  syllables: 1
  firstSound: l
  lastSound: g
  rhyme: mangue
  describe: Le muscle rose qui sent les goûts.
  sentence: On se la brûle avec un café trop chaud.
  phrase: Pour faire une grimace, on tire la…
  answers:
    function: à goûter
    color: rose
    location: dans la bouche
    feel: humide

hair:
  text: cheveux
  gender: m
  article: les
  accepted: [chevelure]
  syllables: 2
  firstSound: ʃ
  lastSound: ø
  rhyme: pneu
  describe: Ce qui pousse sur la tête.
  sentence: Ils blanchissent avec l'âge.
  phrase: Le coiffeur me coupe les…
  answers:
    location: sur la tête
    color: brun, blond ou roux
    goesWith: un peigne
    action: ça pousse

chin:
  text: menton
  gender: m
  article: le
  syllables: 2
  firstSound: m
  lastSound: õ
  rhyme: ballon
  describe: La pointe du visage, sous la bouche.
  sentence: On se le frotte en réfléchissant.
  phrase: Une barbiche au bout du…
  answers:
    location: sous la bouche
    goesWith: une barbiche
    shape: arrondi
    category: une partie du visage

eyebrow:
  text: sourcil
  gender: m
  article: le
  syllables: 2
  firstSound: s
  lastSound: i
  rhyme: tapis
  describe: L'arc de poils au-dessus de l'œil.
  sentence: On le lève quand on est surpris.
  phrase: Contrarié, il fronce le…
  answers:
    location: au-dessus de l'œil
    shape: en arc
    feel: poilu
    action: ça se fronce

forehead:
  text: front
  gender: m
  article: le
  syllables: 1
  firstSound: f
  lastSound: õ
  rhyme: ballon
  describe: Le haut du visage, au-dessus des yeux.
  sentence: On le touche pour sentir la fièvre.
  phrase: À la sueur de son…
  answers:
    location: en haut du visage
    action: ça se plisse
    goesWith: une frange
    shape: large et plat

neck:
  text: cou
  gender: m
  article: le
  accepted: [gorge]
  syllables: 1
  firstSound: k
  lastSound: u
  rhyme: genou
  describe: Ce qui relie la tête aux épaules.
  sentence: Un torticolis le bloque au réveil.
  phrase: Une écharpe autour du…
  answers:
    location: sous la tête
    function: à tourner la tête
    goesWith: une écharpe
    category: une partie du corps

shirt:
  text: chemise
  gender: f
  article: la
  syllables: 2
  firstSound: ʃ
  lastSound: z
  rhyme: valise
  describe: Un vêtement léger à col, boutonné devant.
  sentence: On la repasse avant d'aller au bureau.
  phrase: Retrousser les manches de sa…
  answers:
    category: un vêtement
    parts: col, manches et boutons
    material: en coton
    goesWith: une cravate

t-shirt:
  text: tee-shirt
  gender: m
  article: le
  accepted: [maillot]
  syllables: 2
  firstSound: t
  lastSound: t
  nearRhyme: porte
  describe: Un haut en coton à manches courtes.
  sentence: L'été, on l'enfile vite par la tête.
  phrase: Pour le sport, un short et un…
  answers:
    category: un vêtement
    material: en coton
    when: en été
    parts: deux manches courtes

sweater:
  text: pull
  gender: m
  article: le
  accepted: [pull-over, chandail]
  syllables: 1
  firstSound: p
  lastSound: l
  rhyme: libellule
  describe: Un vêtement de laine enfilé par la tête.
  sentence: Lavé trop chaud, il rétrécit.
  phrase: Grand-mère me tricote un…
  answers:
    category: un vêtement
    material: en laine
    when: en hiver
    function: à tenir chaud

coat:
  text: manteau
  gender: m
  article: le
  accepted: [pardessus]
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: marteau
  describe: Un long vêtement chaud pour sortir.
  sentence: Au théâtre, on le laisse au vestiaire.
  phrase: Il fait froid, boutonnez votre…
  answers:
    category: un vêtement
    when: en hiver
    location: dans l'entrée
    parts: col, poches et boutons

vest:
  text: gilet
  gender: m
  article: le
  syllables: 2
  firstSound: ʒ
  lastSound: ɛ
  rhyme: balai
  describe: La troisième pièce du costume, sous la veste.
  sentence: Le garçon de café y range sa monnaie.
  phrase: Costume trois pièces, veste, pantalon et…
  answers:
    category: un vêtement
    wear: sous la veste
    parts: des boutons, des poches
    who: le serveur

suit:
  text: costume
  gender: m
  article: le
  accepted: [complet]
  syllables: 2
  firstSound: k
  lastSound: m
  rhyme: plume
  describe: Une veste et un pantalon assortis.
  sentence: Les hommes le sortent pour les mariages.
  phrase: Le tailleur lui fait un beau…
  answers:
    parts: une veste, un pantalon
    when: aux grandes occasions
    goesWith: une cravate
    source: de chez le tailleur

robe:
  text: peignoir
  gender: m
  article: le
  accepted: [robe de chambre]
  syllables: 2
  firstSound: p
  lastSound: r
  rhyme: miroir
  describe: Un vêtement en éponge, noué à la taille.
  sentence: En cure thermale, on le porte toute la journée.
  phrase: En sortant du bain, j'enfile mon…
  answers:
    category: un vêtement
    material: en éponge
    when: après la douche
    feel: doux

pajamas:
  text: pyjama
  gender: m
  article: le
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: chocolat
  describe: Une veste et un pantalon pour dormir.
  sentence: Le dimanche, on le garde jusqu'à midi.
  phrase: Avant de se coucher, on met son…
  answers:
    category: un vêtement
    when: la nuit
    material: en coton
    location: sous l'oreiller

dress:
  text: robe
  gender: f
  article: la
  syllables: 1
  firstSound: r
  lastSound: b
  rhyme: globe
  describe: Un vêtement féminin d'une seule pièce.
  sentence: Elle tourne quand on danse.
  phrase: La mariée porte une belle…
  answers:
    category: un vêtement
    when: en été
    location: dans la penderie
    material: en tissu

bikini:
  text: maillot de bain
  gender: m
  article: le
  accepted: [bikini, maillot, deux-pièces]
  syllables: 4
  firstSound: m
  lastSound: ẽ
  rhyme: lapin
  describe: La tenue qu'on met pour nager.
  sentence: Il laisse des marques de bronzage.
  phrase: À la piscine, j'enfile mon…
  answers:
    function: à nager
    location: à la plage
    when: en été
    parts: un haut, un bas

popcorn:
  text: pop-corn
  gender: m
  article: le
  syllables: 2
  firstSound: p
  lastSound: n
  rhyme: borne
  describe: Des grains de maïs éclatés à la chaleur.
  sentence: Il saute et crépite dans la casserole.
  phrase: Au cinéma, un grand pot de…
  answers:
    source: du maïs
    location: au cinéma
    noise: ça crépite
    taste: sucré ou salé

chips:
  text: chips
  gender: f
  article: les
  syllables: 1
  firstSound: ʃ
  lastSound: s
  rhyme: éclipse
  describe: De fines rondelles de pomme de terre croustillantes.
  sentence: On en grignote une, puis tout le sachet.
  phrase: Pour le pique-nique, un paquet de…
  answers:
    taste: salé
    feel: croustillant
    when: à l'apéritif
    location: dans un sachet

crackers:
  text: biscuits
  gender: m
  article: les
  accepted: [crackers, biscuits salés]
  syllables: 2
  firstSound: b
  lastSound: i
  rhyme: pluie
  describe: De petits gâteaux secs, plats et croquants.
  sentence: On les garde dans une boîte en fer.
  phrase: Pour grignoter, on ouvre un paquet de…
  answers:
    shape: carré
    feel: croustillant
    color: doré
    location: dans un paquet

peanut:
  text: cacahuète
  gender: f
  article: la
  accepted: [arachide]
  syllables: 3
  firstSound: k
  lastSound: t
  rhyme: fourchette
  describe: Une graine grillée, logée par deux dans sa coque.
  sentence: Au comptoir, on en pioche dans une coupelle.
  phrase: Les Américains adorent le beurre de…
  answers:
    when: à l'apéritif
    taste: salé
    parts: une coque, deux graines
    size: tout petit

walnut:
  text: noix
  gender: f
  article: la
  syllables: 1
  firstSound: n
  lastSound: a
  rhyme: toit
  describe: Un fruit sec qui ressemble à un cerveau.
  sentence: On en ramasse à l'automne, près de Grenoble.
  phrase: Du roquefort et un cerneau de…
  answers:
    category: un fruit sec
    appearance: à un petit cerveau
    when: en automne
    parts: une coque, des cerneaux

almonds:
  text: amandes
  gender: f
  article: les
  syllables: 2
  firstSound: a
  lastSound: d
  rhyme: viande
  describe: Les fruits secs cachés dans les dragées.
  sentence: En poudre, elles donnent la frangipane.
  phrase: Dans le nougat, miel, pistaches et…
  answers:
    category: des fruits secs
    shape: ovale
    source: de Provence
    function: à faire la frangipane

pistachios:
  text: pistaches
  gender: f
  article: les
  syllables: 2
  firstSound: p
  lastSound: ʃ
  rhyme: vache
  describe: Des fruits secs verts à coque entrouverte.
  sentence: Elles parfument une glace toute verte.
  phrase: À l'apéritif, on décortique des…
  answers:
    category: des fruits secs
    color: vert
    when: à l'apéritif
    taste: salé

raisins:
  text: raisins secs
  gender: m
  article: les
  syllables: 3
  firstSound: r
  lastSound: k
  rhyme: pastèque
  describe: Des grains de la vigne, ridés par le soleil.
  sentence: On les fait gonfler dans le rhum.
  phrase: Dans le cake, fruits confits et…
  answers:
    taste: sucré
    feel: ridé
    source: de la vigne
    goesWith: du couscous

pickle:
  text: cornichon
  gender: m
  article: le
  syllables: 3
  firstSound: k
  lastSound: õ
  rhyme: ballon
  describe: Un petit légume vert conservé dans le vinaigre.
  sentence: On le pêche au fond du bocal.
  phrase: Avec le pâté, on croque un…
  answers:
    category: un condiment
    taste: acide
    location: dans un bocal
    goesWith: du pâté

olives:
  text: olives
  gender: f
  article: les
  syllables: 2
  firstSound: ɔ
  lastSound: v
  rhyme: endive
  describe: De petits fruits de Provence, pressés pour leur huile.
  sentence: À l'apéritif, on les pique dans un bol.
  phrase: Pour la tapenade, câpres, anchois et…
  answers:
    color: vert ou noir
    source: de Provence
    when: à l'apéritif
    shape: ovale

jeans:
  text: jeans
  gender: m
  article: i
  accepted: [pantaloni, blue jeans]
  syllables: 1
  firstSound: dʒ
  lastSound: s
  describe: I calzoni sportivi di robusta tela azzurra.
  sentence: I ragazzi li portano anche strappati.
  phrase: Maglietta e un paio di…
  answers:
    wear: sulle gambe
    material: di tela robusta
    parts: tasche e cerniera
    category: un indumento

shorts:
  text: pantaloncini
  gender: m
  article: i
  accepted: [bermuda, calzoncini]
  syllables: 5
  firstSound: p
  lastSound: i
  rhyme: bambini
  describe: L'indumento estivo che copre le gambe fino al ginocchio.
  sentence: Li portano i calciatori in campo.
  phrase: Va a correre in maglietta e…
  answers:
    wear: sulle gambe
    when: d'estate
    material: di cotone
    category: un indumento

skirt:
  text: gonna
  gender: f
  article: la
  accepted: [sottana]
  syllables: 2
  firstSound: g
  lastSound: a
  nearRhyme: nonna
  describe: L'indumento da donna che scende dalla vita.
  sentence: Può essere a pieghe o a tubino.
  phrase: Al posto dei pantaloni, lei mette la…
  answers:
    wear: dalla vita in giù
    who: le donne
    material: di stoffa
    goesWith: con la camicetta

overalls:
  text: salopette
  gender: f
  article: la
  accepted: [tuta]
  syllables: 3
  firstSound: s
  lastSound: t
  nearRhyme: sette
  describe: I pantaloni con pettorina e bretelle.
  sentence: L'imbianchino la indossa per lavorare.
  phrase: Pettorina e bretelle, ecco la…
  answers:
    parts: pettorina e bretelle
    material: di tela robusta
    who: gli operai
    category: un indumento

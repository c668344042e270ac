cake:
  text: gâteau
  gender: m
  article: le
  syllables: 2
  firstSound: g
  lastSound: o
  rhyme: marteau
  describe: Un gros dessert qu'on partage aux anniversaires.
  sentence: Chacun tend son assiette pour avoir une part.
  phrase: Souffler les bougies sur le…
  answers:
    category: un dessert
    prepare: au four
    when: aux anniversaires
    goesWith: des bougies

pie:
  text: tarte
  gender: f
  article: la
  accepted: [tourte]
  syllables: 1
  firstSound: t
  lastSound: t
  rhyme: carte
  describe: Un fond de pâte garni de fruits.
  sentence: Le dimanche, elle sort du four toute dorée.
  phrase: Étaler la pâte dans le moule à…
  answers:
    category: un dessert
    shape: rond et plat
    prepare: au four
    parts: une pâte, des fruits

cookie:
  text: cookie
  gender: m
  article: le
  accepted: [biscuit]
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: tapis
  describe: Un sablé américain aux pépites de chocolat.
  sentence: Tout juste cuit, il reste moelleux au centre.
  phrase: Plein de pépites de chocolat, ce…
  answers:
    shape: rond et plat
    taste: sucré
    when: au goûter
    parts: des pépites de chocolat

gingerbread-man:
  text: pain d'épices
  gender: m
  article: le
  accepted: [bonhomme en pain d'épices]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: dentifrice
  describe: Un gâteau brun au miel et à la cannelle.
  sentence: À Noël, on le découpe en petits personnages.
  phrase: À Noël, croquer un bonhomme en…
  answers:
    when: à Noël
    smell: la cannelle
    material: avec du miel
    color: marron

ice-cream:
  text: glace
  gender: f
  article: la
  accepted: [cornet de glace, crème glacée]
  syllables: 1
  firstSound: g
  lastSound: s
  rhyme: tasse
  describe: Un dessert très froid, servi en boules.
  sentence: Au soleil, elle coule sur les doigts.
  phrase: Vanille ou fraise, votre boule de…
  answers:
    category: un dessert
    feel: froid
    when: en été
    parts: un cornet, deux boules

pizza:
  text: pizza
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: chocolat
  describe: Une galette italienne à la tomate et au fromage.
  sentence: On se la fait livrer dans un carton.
  phrase: Reine ou quatre fromages, votre…
  answers:
    source: d'Italie
    shape: rond et plat
    prepare: au four
    parts: pâte, tomate et fromage

hamburger:
  text: hamburger
  gender: m
  article: le
  accepted: [burger]
  syllables: 3
  firstSound: ã
  lastSound: r
  rhyme: tracteur
  describe: Un steak haché dans un pain rond.
  sentence: On le tient à deux mains pour mordre dedans.
  phrase: À l'américaine, des frites et un…
  answers:
    source: d'Amérique
    parts: pain, viande et fromage
    goesWith: des frites
    shape: rond

hot-dog:
  text: hot-dog
  gender: m
  article: le
  syllables: 2
  firstSound: ɔ
  lastSound: g
  rhyme: catalogue
  describe: Une saucisse chaude dans un pain long.
  sentence: On l'achète à un stand, dans la rue.
  phrase: Saucisse, pain et moutarde font un…
  answers:
    source: d'Amérique
    parts: un pain, une saucisse
    goesWith: de la moutarde
    shape: allongé

sandwich:
  text: sandwich
  gender: m
  article: le
  syllables: 2
  firstSound: s
  lastSound: ʃ
  nearRhyme: affiche
  describe: Du jambon entre deux tranches de pain.
  sentence: À midi, on l'avale sur le pouce.
  phrase: Jambon beurre ou crudités, votre…
  answers:
    category: un repas rapide
    parts: pain, jambon et salade
    when: à midi
    location: à la boulangerie

french-fries:
  text: frites
  gender: f
  article: les
  syllables: 1
  firstSound: f
  lastSound: t
  rhyme: marmite
  describe: Des bâtonnets de pomme de terre dorés dans l'huile.
  sentence: Dans le Nord, on les achète en cornet.
  phrase: Des moules et des…
  answers:
    prepare: dans l'huile
    taste: salé
    color: doré
    goesWith: des moules

sushi:
  text: sushis
  gender: m
  article: les
  accepted: [makis]
  syllables: 2
  firstSound: s
  lastSound: i
  rhyme: tapis
  describe: Des bouchées japonaises de riz et de poisson cru.
  sentence: On les trempe dans la sauce soja.
  phrase: Au restaurant japonais, on commande des…
  answers:
    source: du Japon
    parts: riz, algue et poisson
    goesWith: des baguettes
    shape: en petits rouleaux

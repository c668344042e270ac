bread:
  text: pain
  gender: m
  article: le
  accepted: [pain de mie]
  syllables: 1
  firstSound: p
  lastSound: ẽ
  rhyme: lapin
  describe: L'aliment du boulanger, avec croûte et mie.
  sentence: On en coupe une tranche à chaque repas.
  phrase: Long comme un jour sans…
  answers:
    location: à la boulangerie
    parts: la croûte et la mie
    goesWith: du beurre
    prepare: au four

croissant:
  text: croissant
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: ã
  rhyme: volant
  describe: Une viennoiserie feuilletée en forme de lune.
  sentence: Le dimanche, on le trempe dans le café.
  phrase: Un pain au chocolat ou un…
  answers:
    category: une viennoiserie
    location: à la boulangerie
    when: au petit déjeuner
    color: doré

muffin:
  text: muffin
  gender: m
  article: le
  syllables: 2
  firstSound: m
  lastSound: n
  rhyme: farine
  describe: Un petit gâteau américain bombé, aux myrtilles.
  sentence: On retire sa caissette avant de le manger.
  phrase: Aux myrtilles, dans sa caissette, un…
  answers:
    category: une pâtisserie
    taste: sucré
    when: au goûter
    goesWith: des myrtilles

doughnut:
  text: beignet
  gender: m
  article: le
  accepted: [donut]
  syllables: 2
  firstSound: b
  lastSound: ɛ
  rhyme: balai
  describe: Une pâtisserie ronde, frite dans l'huile.
  sentence: On en mange à Mardi gras.
  phrase: Gras et sucré comme un…
  answers:
    category: une pâtisserie
    shape: en anneau
    taste: sucré
    prepare: dans l'huile

pretzel:
  text: bretzel
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: l
  rhyme: échelle
  describe: Un biscuit salé en forme de nœud.
  sentence: On en vend au marché de Noël.
  phrase: En Alsace, une bière et un…
  answers:
    taste: salé
    shape: en nœud
    source: d'Alsace
    goesWith: une bière

flour:
  text: farine
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: n
  rhyme: piscine
  describe: Une poudre blanche faite de blé moulu.
  sentence: On la tamise pour éviter les grumeaux.
  phrase: Le meunier porte un sac de…
  answers:
    color: blanc
    source: du blé
    function: à faire du pain
    feel: poudreux

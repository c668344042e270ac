strawberry:
  text: fraise
  gender: f
  article: la
  syllables: 1
  firstSound: f
  lastSound: z
  rhyme: chaise
  describe: Un fruit rouge piqué de petits grains.
  sentence: En mai, on l'achète en barquette.
  phrase: Une glace vanille…
  answers:
    category: un fruit
    color: rouge
    taste: sucré
    goesWith: de la chantilly

blueberries:
  text: myrtilles
  gender: f
  article: les
  syllables: 2
  firstSound: m
  lastSound: j
  rhyme: chenille
  describe: De petites baies bleues des montagnes.
  sentence: Elles laissent la langue toute violette.
  phrase: En montagne, une bonne tarte aux…
  answers:
    category: des fruits
    color: bleu foncé
    location: à la montagne
    shape: rond

raspberry:
  text: framboise
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: z
  rhyme: ardoise
  describe: Un petit fruit rouge, cousin de la mûre.
  sentence: Fragile, elle s'écrase quand on la cueille.
  phrase: Un macaron rose à la…
  answers:
    category: un fruit
    color: rouge
    taste: acidulé
    location: au jardin

cherry:
  text: cerise
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: z
  rhyme: valise
  describe: Un petit fruit rouge à noyau et à queue.
  sentence: En juin, elle garnit les clafoutis.
  phrase: Sur le gâteau, on pose la…
  answers:
    category: un fruit
    color: rouge
    parts: une queue, un noyau
    prepare: en clafoutis

grapes:
  text: raisin
  gender: m
  article: le
  accepted: [grappe de raisin]
  syllables: 2
  firstSound: r
  lastSound: ẽ
  rhyme: lapin
  describe: Le fruit de la vigne.
  sentence: On le récolte pendant les vendanges.
  phrase: Une belle grappe de…
  answers:
    category: un fruit
    source: de la vigne
    color: violet
    function: à faire du vin

pomegranate:
  text: grenade
  gender: f
  article: la
  syllables: 2
  firstSound: g
  lastSound: d
  rhyme: salade
  describe: Un fruit à écorce, plein de grains rouges juteux.
  sentence: Son jus tache les doigts quand on l'ouvre.
  phrase: Le fruit aux mille grains rouges, la…
  answers:
    category: un fruit
    color: rouge
    parts: des centaines de grains
    taste: acidulé

watermelon:
  text: pastèque
  gender: f
  article: la
  accepted: [melon d'eau]
  syllables: 2
  firstSound: p
  lastSound: k
  rhyme: bibliothèque
  describe: Un énorme fruit vert à chair rouge.
  sentence: On recrache ses pépins noirs.
  phrase: Rouge et désaltérante, une tranche de…
  answers:
    category: un fruit
    size: très gros
    color: vert et rouge
    when: en été

cantaloupe:
  text: melon
  gender: m
  article: le
  syllables: 2
  firstSound: m
  lastSound: õ
  rhyme: ballon
  describe: Un gros fruit rond à chair orange.
  sentence: Au marché, on le sent pour le choisir.
  phrase: En entrée, du jambon cru et du…
  answers:
    category: un fruit
    shape: rond
    when: en été
    goesWith: du jambon cru

sun:
  text: soleil
  gender: m
  article: le
  syllables: 2
  firstSound: s
  lastSound: j
  rhyme: abeille
  describe: L'astre qui éclaire nos journées.
  sentence: Il se lève à l'est.
  phrase: Attraper un coup de…
  answers:
    location: dans le ciel
    color: jaune
    action: ça brille
    shape: rond

moon:
  text: lune
  gender: f
  article: la
  syllables: 1
  firstSound: l
  lastSound: n
  rhyme: prune
  describe: L'astre de la nuit, rond ou en croissant.
  sentence: Quand elle est pleine, certains dorment mal.
  phrase: Au clair de la…
  answers:
    location: dans le ciel
    when: la nuit
    shape: en croissant
    goesWith: des étoiles

earth:
  text: terre
  gender: f
  article: la
  accepted: [planète]
  syllables: 1
  firstSound: t
  lastSound: r
  rhyme: rivière
  describe: L'astre bleu sur lequel nous vivons.
  sentence: Les astronautes l'admirent par le hublot.
  phrase: La lune tourne autour de la…
  answers:
    shape: rond
    color: bleu
    parts: des océans, des continents
    action: ça tourne

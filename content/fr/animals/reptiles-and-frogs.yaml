turtle:
  text: tortue
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: y
  rhyme: laitue
  describe: Un reptile très lent, avec une carapace.
  sentence: Au jardin, elle grignote une feuille de salade.
  phrase: Le lièvre et la…
  answers:
    category: un reptile
    parts: une carapace
    action: ça avance lentement
    feel: dur

snake:
  text: serpent
  gender: m
  article: le
  accepted: [couleuvre, vipère]
  syllables: 2
  firstSound: s
  lastSound: ã
  rhyme: volant
  describe: Un long reptile qui rampe et siffle.
  sentence: En promenade, on craint sa morsure.
  phrase: Le boa est un…
  answers:
    category: un reptile
    noise: ça siffle
    action: ça rampe
    shape: long et fin

lizard:
  text: lézard
  gender: m
  article: le
  syllables: 2
  firstSound: l
  lastSound: r
  rhyme: guitare
  describe: Un petit reptile dont la queue repousse.
  sentence: Il file entre les pierres du vieux mur.
  phrase: Se chauffer au soleil comme un…
  answers:
    category: un reptile
    location: sur les vieux murs
    parts: quatre pattes, une queue
    when: en été

frog:
  text: grenouille
  gender: f
  article: la
  accepted: [rainette]
  syllables: 2
  firstSound: g
  lastSound: j
  rhyme: citrouille
  describe: Un petit animal vert qui saute et coasse.
  sentence: Elle se repose sur un nénuphar.
  phrase: Le têtard devient une…
  answers:
    color: vert
    noise: ça coasse
    location: dans la mare
    action: ça bondit

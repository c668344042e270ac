bottle:
  text: bouteille
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: j
  rhyme: soleil
  describe: Un récipient en verre avec un goulot.
  sentence: On en apporte une quand on est invité.
  phrase: Déboucher une bonne…
  answers:
    material: en verre
    parts: un goulot, un bouchon
    location: à la cave
    goesWith: du vin

jar:
  text: bocal
  gender: m
  article: le
  accepted: [pot]
  syllables: 2
  firstSound: b
  lastSound: l
  rhyme: cheval
  describe: Un large récipient en verre, avec un couvercle.
  sentence: On le stérilise pour faire ses conserves.
  phrase: Les cornichons sont dans le…
  answers:
    material: en verre
    function: à conserver les aliments
    goesWith: un couvercle
    location: dans le placard

can:
  text: boîte de conserve
  gender: f
  article: la
  accepted: [conserve, boîte]
  syllables: 4
  firstSound: b
  lastSound: v
  rhyme: réserve
  describe: Un récipient en fer qui garde les aliments des années.
  sentence: On en ouvre une quand le frigo est vide.
  phrase: Des petits pois dans une…
  answers:
    material: en métal
    shape: en cylindre
    location: dans le placard
    goesWith: des petits pois

thermos:
  text: thermos
  gender: m
  article: le
  accepted: [bouteille isotherme]
  syllables: 2
  firstSound: t
  lastSound: s
  rhyme: brosse
  describe: Un récipient qui garde les boissons chaudes.
  sentence: En randonnée, son bouchon sert de gobelet.
  phrase: Emporter du café chaud dans un…
  answers:
    function: à garder au chaud
    material: en métal
    when: en pique-nique
    goesWith: du café

foil:
  text: papier alu
  gender: m
  article: le
  accepted: [papier aluminium, aluminium]
  syllables: 4
  firstSound: p
  lastSound: y
  rhyme: tortue
  describe: Une feuille de métal brillante pour emballer.
  sentence: On en déchire un morceau pour couvrir les restes.
  phrase: Emballer son sandwich dans du…
  answers:
    color: argenté
    function: à emballer les aliments
    shape: en rouleau
    location: dans la cuisine

paper-towels:
  text: essuie-tout
  gender: m
  article: l'
  accepted: [sopalin]
  syllables: 3
  firstSound: e
  lastSound: u
  rhyme: genou
  describe: Le rouleau de papier absorbant de la cuisine.
  sentence: On en arrache une feuille quand un verre se renverse.
  phrase: Pour éponger, du papier…
  answers:
    function: à éponger
    shape: en rouleau
    color: blanc
    location: dans la cuisine

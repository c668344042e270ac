dog:
  text: chien
  gender: m
  article: le
  accepted: [berger allemand]
  syllables: 1
  firstSound: ʃ
  lastSound: ẽ
  rhyme: lapin
  describe: L'animal de compagnie qui aboie.
  sentence: On le promène en laisse.
  phrase: Le meilleur ami de l'homme, c'est le…
  answers:
    category: un animal de compagnie
    noise: ça aboie
    action: ça garde la maison
    goesWith: une laisse

cat:
  text: chat
  gender: m
  article: le
  accepted: [chaton]
  syllables: 1
  firstSound: ʃ
  lastSound: a
  rhyme: bras
  describe: L'animal de compagnie qui miaule.
  sentence: Il ronronne sur vos genoux.
  phrase: La souris a peur du…
  answers:
    category: un animal de compagnie
    noise: ça miaule
    action: ça chasse les souris
    feel: doux

horse:
  text: cheval
  gender: m
  article: le
  accepted: [poney]
  syllables: 2
  firstSound: ʃ
  lastSound: l
  rhyme: journal
  describe: Un grand animal à crinière qui galope.
  sentence: On parie sur lui au tiercé.
  phrase: Le cavalier monte à…
  answers:
    noise: ça hennit
    action: ça galope
    location: à l'écurie
    goesWith: une selle

cow:
  text: vache
  gender: f
  article: la
  syllables: 1
  firstSound: v
  lastSound: ʃ
  rhyme: moustache
  describe: L'animal de la ferme qui meugle.
  sentence: Dans son pré, elle regarde passer les trains.
  phrase: Le fermier va traire la…
  answers:
    noise: ça meugle
    action: ça donne du lait
    location: dans les prés
    color: noir et blanc

pig:
  text: cochon
  gender: m
  article: le
  accepted: [porc]
  syllables: 2
  firstSound: k
  lastSound: õ
  rhyme: ballon
  describe: L'animal de la ferme qui a un groin.
  sentence: Il adore se rouler dans la boue.
  phrase: Tout est bon dans le…
  answers:
    location: à la ferme
    noise: ça grogne
    parts: un groin
    action: ça fouille la boue

sheep:
  text: mouton
  gender: m
  article: le
  accepted: [brebis]
  syllables: 2
  firstSound: m
  lastSound: õ
  rhyme: ballon
  describe: L'animal qu'on élève pour sa laine.
  sentence: Il suit le berger avec tout le troupeau.
  phrase: Frisé comme un…
  answers:
    noise: ça bêle
    action: ça donne de la laine
    location: dans les prés
    goesWith: un berger

goat:
  text: chèvre
  gender: f
  article: la
  accepted: [bouc, bique]
  syllables: 1
  firstSound: ʃ
  lastSound: r
  rhyme: lèvre
  describe: Un animal à cornes et à barbiche.
  sentence: Son lait donne de petits fromages.
  phrase: Un bon fromage de…
  answers:
    noise: ça bêle
    parts: des cornes, une barbiche
    location: à la montagne
    action: ça donne du lait

hen:
  text: poule
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: l
  rhyme: boule
  describe: L'oiseau de la ferme qui pond nos œufs.
  sentence: Elle picore, suivie de ses poussins.
  phrase: Le coq et la…
  answers:
    category: une volaille
    action: ça pond des œufs
    noise: ça caquette
    location: à la ferme

duck:
  text: canard
  gender: m
  article: le
  accepted: [cane]
  syllables: 2
  firstSound: k
  lastSound: r
  rhyme: guitare
  describe: Un oiseau palmé au bec plat.
  sentence: Il barbote dans la mare.
  phrase: Un magret de…
  answers:
    category: une volaille
    location: dans la mare
    parts: des pattes palmées
    action: ça barbote

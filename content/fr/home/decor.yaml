clock:
  text: horloge
  gender: f
  article: l'
  accepted: [pendule]
  syllables: 2
  firstSound: ɔ
  lastSound: ʒ
  rhyme: éloge
  describe: Un grand cadran au mur, qui donne l'heure.
  sentence: À la gare, on lève les yeux vers elle.
  phrase: Être réglé comme une…
  answers:
    function: à donner l'heure
    location: au mur
    shape: rond
    parts: un cadran, des aiguilles

candle:
  text: bougie
  gender: f
  article: la
  accepted: [chandelle]
  syllables: 2
  firstSound: b
  lastSound: i
  rhyme: tapis
  describe: Un bâton de cire avec une mèche.
  sentence: On la cherche pendant les pannes de courant.
  phrase: Bébé souffle sa première…
  answers:
    function: à éclairer
    material: en cire
    action: ça fond
    goesWith: des allumettes

vase:
  text: vase
  gender: m
  article: le
  syllables: 1
  firstSound: v
  lastSound: z
  rhyme: gaz
  describe: Un récipient pour les fleurs coupées.
  sentence: On change son eau tous les deux jours.
  phrase: Mettre le bouquet dans un…
  answers:
    goesWith: des fleurs
    material: en porcelaine
    location: dans le salon
    shape: haut et arrondi

rug:
  text: tapis
  gender: m
  article: le
  syllables: 2
  firstSound: t
  lastSound: i
  rhyme: fourmi
  describe: Une pièce de laine tissée, posée au sol.
  sentence: Au printemps, on le bat par la fenêtre.
  phrase: Se prendre les pieds dans le…
  answers:
    location: par terre
    material: en laine
    shape: rectangulaire
    source: d'Orient

curtains:
  text: rideaux
  gender: m
  article: les
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: marteau
  describe: Des pans de tissu devant la fenêtre.
  sentence: On les écarte pour regarder la rue.
  phrase: Le soir, on tire les…
  answers:
    location: à la fenêtre
    material: en tissu
    goesWith: une tringle
    function: à cacher la lumière

blinds:
  text: store
  gender: m
  article: le
  accepted: [store vénitien]
  syllables: 1
  firstSound: s
  lastSound: r
  rhyme: ressort
  describe: Un rideau à lamelles qui monte et descend.
  sentence: Au bureau, on le règle avec un cordon.
  phrase: Trop de soleil, baissez le…
  answers:
    location: à la fenêtre
    parts: des lamelles, un cordon
    function: à protéger du soleil
    action: ça monte et descend

frame:
  text: cadre
  gender: m
  article: le
  syllables: 1
  firstSound: k
  lastSound: r
  nearRhyme: quatre
  describe: La bordure qui entoure un tableau.
  sentence: On le redresse quand il penche au mur.
  phrase: Mettre la photo dans un…
  answers:
    location: au mur
    shape: rectangulaire
    goesWith: une photo
    color: doré

grandfather-clock:
  text: pendule
  gender: f
  article: la
  accepted: [horloge, comtoise, horloge comtoise]
  syllables: 2
  firstSound: p
  lastSound: l
  rhyme: libellule
  describe: Un meuble à balancier qui sonne les heures.
  sentence: Grand-père la remontait chaque dimanche.
  phrase: Minuit sonne à la vieille…
  answers:
    function: à donner l'heure
    parts: un cadran, un balancier
    material: en bois
    noise: ça sonne

hourglass:
  text: sablier
  gender: m
  article: le
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: panier
  describe: Deux ampoules de verre qui mesurent le temps.
  sentence: Il compte trois minutes pour l'œuf à la coque.
  phrase: Le temps est écoulé, retournez le…
  answers:
    function: à mesurer le temps
    material: en verre
    action: ça s'écoule
    shape: étroit au milieu

matches:
  text: allumettes
  gender: f
  article: les
  syllables: 3
  firstSound: a
  lastSound: t
  rhyme: fourchette
  describe: Des bâtonnets qu'on gratte pour faire du feu.
  sentence: On les souffle avant de se brûler les doigts.
  phrase: Pour le feu, briquet ou…
  answers:
    function: à faire du feu
    material: en bois
    location: dans une petite boîte
    smell: le soufre

lighter:
  text: briquet
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: ɛ
  rhyme: balai
  describe: Un petit objet à gaz qui donne une flamme.
  sentence: Au concert, on le lève pendant les chansons douces.
  phrase: Allumer sa cigarette avec un…
  answers:
    function: à faire du feu
    location: dans la poche
    who: les fumeurs
    parts: une molette, un réservoir

ashtray:
  text: cendrier
  gender: m
  article: le
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: panier
  describe: Une coupelle pour les mégots.
  sentence: En terrasse, le serveur le vide.
  phrase: Écraser sa cigarette dans le…
  answers:
    who: les fumeurs
    smell: le tabac froid
    shape: rond et creux
    location: en terrasse

wreath:
  text: couronne de Noël
  gender: f
  article: la
  accepted: [couronne]
  syllables: 5
  firstSound: k
  lastSound: l
  rhyme: échelle
  describe: Un cercle de branches de sapin décorées.
  sentence: En décembre, elle accueille les invités.
  phrase: Pour les fêtes, suspendre à sa porte une…
  answers:
    when: en décembre
    location: sur la porte
    shape: en anneau
    material: en sapin et houx

birdcage:
  text: cage
  gender: f
  article: la
  accepted: [cage à oiseaux]
  syllables: 1
  firstSound: k
  lastSound: ʒ
  rhyme: nuage
  describe: Un abri à barreaux pour un oiseau.
  sentence: Le soir, on la couvre d'un tissu.
  phrase: Le canari chante dans sa…
  answers:
    parts: des barreaux, un perchoir
    material: en métal
    goesWith: un canari
    function: à garder un oiseau

aquarium:
  text: aquarium
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: m
  rhyme: pomme
  describe: Un bac en verre où vivent des poissons.
  sentence: On le contemple dans la salle d'attente.
  phrase: Quels beaux poissons dans votre…
  answers:
    material: en verre
    goesWith: des poissons
    location: dans le salon
    shape: rectangulaire

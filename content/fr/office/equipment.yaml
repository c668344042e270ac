desk:
  text: bureau
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: marteau
  describe: La table à tiroirs où l'on travaille.
  sentence: Les papiers s'y entassent.
  phrase: Le directeur est assis derrière son…
  answers:
    category: un meuble
    function: à travailler
    material: en bois
    parts: un plateau, des tiroirs

filing-cabinet:
  text: classeur
  gender: m
  article: le
  accepted: [casier]
  syllables: 2
  firstSound: k
  lastSound: r
  rhyme: tracteur
  describe: Un meuble métallique à tiroirs pour les dossiers.
  sentence: La secrétaire y range tout par ordre alphabétique.
  phrase: Archiver les factures dans le…
  answers:
    category: un meuble
    function: à ranger les dossiers
    material: en métal
    parts: des tiroirs

calculator:
  text: calculatrice
  gender: f
  article: la
  accepted: [calculette]
  syllables: 4
  firstSound: k
  lastSound: s
  rhyme: dentifrice
  describe: Une petite machine qui fait les opérations.
  sentence: On la sort pour faire ses comptes.
  phrase: Vérifier l'addition avec une…
  answers:
    function: à compter
    parts: des touches, un écran
    location: sur le bureau
    who: le comptable

typewriter:
  text: machine à écrire
  gender: f
  article: la
  syllables: 5
  firstSound: m
  lastSound: r
  rhyme: sourire
  describe: L'ancien appareil à clavier et à ruban encreur.
  sentence: Elle sonnait au bout de chaque ligne.
  phrase: La dactylo tape sur sa…
  answers:
    function: à taper le courrier
    parts: un clavier, un ruban
    noise: ça cliquette
    who: les secrétaires

globe:
  text: globe
  gender: m
  article: le
  accepted: [globe terrestre, mappemonde]
  syllables: 1
  firstSound: g
  lastSound: b
  rhyme: robe
  describe: Une boule sur pied qui représente la Terre.
  sentence: On le fait tourner en rêvant de voyages.
  phrase: Chercher un pays en faisant tourner le…
  answers:
    shape: rond
    function: à situer les pays
    location: à l'école
    action: ça tourne

magnifying-glass:
  text: loupe
  gender: f
  article: la
  syllables: 1
  firstSound: l
  lastSound: p
  rhyme: soupe
  describe: Un verre à manche qui grossit les lettres.
  sentence: Le collectionneur la promène sur ses timbres.
  phrase: Examiner chaque détail à la…
  answers:
    function: à voir plus gros
    parts: un verre, un manche
    shape: rond
    who: le détective

computer:
  text: ordinateur
  gender: m
  article: l'
  accepted: [ordi]
  syllables: 4
  firstSound: ɔ
  lastSound: r
  rhyme: tracteur
  describe: Une machine avec écran, clavier et souris.
  sentence: On s'en sert pour déclarer ses impôts.
  phrase: Branchez la souris sur votre…
  answers:
    parts: écran, clavier et souris
    location: sur le bureau
    function: à aller sur internet
    goesWith: une imprimante

laptop:
  text: ordinateur portable
  gender: m
  article: l'
  accepted: [portable, ordinateur]
  syllables: 6
  firstSound: ɔ
  lastSound: l
  rhyme: sable
  describe: Une machine dont l'écran se rabat sur le clavier.
  sentence: Dans le train, on travaille avec, sur les genoux.
  phrase: Pour télétravailler partout, emportez votre…
  answers:
    parts: un écran, un clavier
    function: à travailler en voyage
    shape: plat
    location: dans une sacoche

keyboard:
  text: clavier
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: panier
  describe: L'ensemble des touches de l'ordinateur.
  sentence: Les miettes se glissent entre ses lettres.
  phrase: Taper sur les touches du…
  answers:
    function: à taper un texte
    parts: des touches
    location: sur le bureau
    goesWith: une souris

printer:
  text: imprimante
  gender: f
  article: l'
  syllables: 3
  firstSound: ẽ
  lastSound: t
  rhyme: tente
  describe: La machine qui sort les documents sur papier.
  sentence: Elle manque d'encre au mauvais moment.
  phrase: Changer la cartouche de votre…
  answers:
    function: à sortir des documents
    goesWith: un ordinateur
    location: sur le bureau
    parts: des cartouches, un bac

cell-phone:
  text: portable
  gender: m
  article: le
  accepted: [téléphone portable, téléphone, smartphone, mobile]
  syllables: 2
  firstSound: p
  lastSound: l
  rhyme: sable
  describe: L'appareil de poche pour appeler ses proches.
  sentence: On le recharge chaque soir.
  phrase: Envoyez-moi un message sur mon…
  answers:
    function: à appeler
    location: dans la poche
    parts: un écran, une batterie
    noise: ça sonne

telephone:
  text: téléphone
  gender: m
  article: le
  accepted: [téléphone fixe]
  syllables: 3
  firstSound: t
  lastSound: n
  rhyme: couronne
  describe: L'appareil à combiné pour se parler à distance.
  sentence: On décroche quand il sonne.
  phrase: Donnez-moi votre numéro de…
  answers:
    function: à appeler
    parts: un combiné, un cadran
    noise: ça sonne
    location: dans l'entrée

remote:
  text: télécommande
  gender: f
  article: la
  accepted: [zappette]
  syllables: 4
  firstSound: t
  lastSound: d
  rhyme: viande
  describe: Le boîtier à boutons pour régler le poste à distance.
  sentence: Elle se perd entre les coussins du canapé.
  phrase: Pour changer de chaîne, passez-moi la…
  answers:
    function: à changer de chaîne
    parts: des boutons, des piles
    location: dans le salon
    material: en plastique

headphones:
  text: casque audio
  gender: m
  article: le
  accepted: [casque, écouteurs]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: marteau
  describe: Deux petits haut-parleurs reliés par un arceau.
  sentence: Dans le train, il garde la musique pour soi.
  phrase: Sur les oreilles, il porte un…
  answers:
    function: à entendre sa musique
    wear: sur les oreilles
    parts: un arceau, deux coussinets
    material: en plastique

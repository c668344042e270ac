pen:
  text: stylo
  gender: m
  article: le
  accepted: [stylo à bille]
  syllables: 2
  firstSound: s
  lastSound: o
  rhyme: vélo
  describe: Un objet à bille et à encre, pour écrire.
  sentence: Il fuit parfois dans la poche.
  phrase: Pour signer, prêtez-moi votre…
  answers:
    function: à écrire
    parts: une bille, de l'encre
    location: sur le bureau
    shape: long et fin

pencil:
  text: crayon
  gender: m
  article: le
  accepted: [crayon à papier]
  syllables: 2
  firstSound: k
  lastSound: õ
  rhyme: avion
  describe: Une baguette de bois avec une mine.
  sentence: Son trait s'efface à la gomme.
  phrase: Tailler la mine de son…
  answers:
    function: à dessiner
    material: en bois
    goesWith: une gomme
    location: dans la trousse

eraser:
  text: gomme
  gender: f
  article: la
  syllables: 1
  firstSound: g
  lastSound: m
  rhyme: pomme
  describe: Un petit bloc qui efface le crayon.
  sentence: Elle laisse des miettes sur le cahier.
  phrase: Effacer d'un coup de…
  answers:
    function: à effacer
    material: en caoutchouc
    goesWith: un crayon
    location: dans la trousse

ruler:
  text: règle
  gender: f
  article: la
  syllables: 1
  firstSound: r
  lastSound: l
  rhyme: aigle
  describe: Une baguette graduée pour tracer des traits.
  sentence: À l'école, elle sert à souligner la date.
  phrase: Tirer un trait à la…
  answers:
    function: à tracer des traits
    shape: long et plat
    material: en bois
    parts: des graduations

scissors:
  text: ciseaux
  gender: m
  article: les
  syllables: 2
  firstSound: s
  lastSound: o
  rhyme: oiseau
  describe: Deux lames croisées pour couper le papier.
  sentence: Le coiffeur les fait claquer près de l'oreille.
  phrase: Découper avec une paire de…
  answers:
    function: à couper
    parts: deux lames, deux anneaux
    material: en métal
    who: le coiffeur

stapler:
  text: agrafeuse
  gender: f
  article: l'
  syllables: 3
  firstSound: a
  lastSound: z
  rhyme: tondeuse
  describe: L'appareil qui attache les feuilles d'un coup sec.
  sentence: On appuie dessus, au coin du document.
  phrase: Pour attacher ces feuilles, prenez une…
  answers:
    function: à attacher des feuilles
    location: sur le bureau
    noise: ça claque
    material: en métal

paper-clip:
  text: trombone
  gender: m
  article: le
  syllables: 2
  firstSound: t
  lastSound: n
  rhyme: couronne
  describe: Un petit fil de fer replié qui tient les feuilles.
  sentence: On le tortille pendant un long coup de téléphone.
  phrase: Joindre le chèque avec un…
  answers:
    function: à attacher des feuilles
    material: en métal
    size: tout petit
    location: sur le bureau

tape:
  text: ruban adhésif
  gender: m
  article: le
  accepted: [scotch, adhésif]
  syllables: 5
  firstSound: r
  lastSound: f
  rhyme: canif
  describe: Une bande collante et transparente, en rouleau.
  sentence: On cherche son bout avec l'ongle.
  phrase: Fermer le paquet avec du…
  answers:
    function: à coller
    color: transparent
    shape: en rouleau
    location: sur le bureau

thumbtack:
  text: punaise
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: z
  rhyme: chaise
  describe: Une petite pointe qu'on enfonce avec le pouce.
  sentence: Elle tient les cartes postales sur le liège.
  phrase: Fixer l'affiche avec une…
  answers:
    function: à fixer une affiche
    feel: pointu
    size: tout petit
    location: au mur

rubber-band:
  text: élastique
  gender: m
  article: l'
  syllables: 3
  firstSound: e
  lastSound: k
  rhyme: brique
  describe: Un anneau de caoutchouc qui s'étire.
  sentence: Il serre la botte de radis.
  phrase: Pour attacher vos cheveux, barrette ou…
  answers:
    material: en caoutchouc
    action: ça s'étire
    shape: en anneau
    function: à attacher

notebook:
  text: cahier
  gender: m
  article: le
  accepted: [carnet]
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: panier
  describe: Des pages à lignes, reliées, pour écrire.
  sentence: À la rentrée, il est tout neuf.
  phrase: L'élève écrit dans son…
  answers:
    function: à écrire
    material: en papier
    who: les élèves
    parts: des pages, une spirale

folder:
  text: dossier
  gender: m
  article: le
  accepted: [chemise, pochette]
  syllables: 2
  firstSound: d
  lastSound: e
  rhyme: panier
  describe: Une couverture cartonnée qui regroupe des papiers.
  sentence: On écrit un nom sur son onglet.
  phrase: Il manque un justificatif à votre…
  answers:
    function: à ranger les papiers
    material: en carton
    location: sur le bureau
    shape: rectangulaire

calendar:
  text: calendrier
  gender: m
  article: le
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: panier
  describe: Le tableau des jours et des mois.
  sentence: Le facteur le propose en fin d'année.
  phrase: Entourer la date sur le…
  answers:
    function: à connaître la date
    parts: douze mois
    location: au mur
    material: en papier

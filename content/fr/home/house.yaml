door:
  text: porte
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: t
  rhyme: forte
  describe: On l'ouvre pour entrer dans une pièce.
  sentence: Un courant d'air la fait claquer.
  phrase: Quelqu'un frappe à la…
  answers:
    function: à entrer et sortir
    material: en bois
    parts: une poignée, une serrure
    shape: rectangulaire

window:
  text: fenêtre
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: r
  rhyme: lettre
  describe: Une ouverture vitrée dans un mur.
  sentence: Le matin, on l'ouvre pour aérer.
  phrase: Regarder la rue par la…
  answers:
    function: à laisser entrer le jour
    parts: des vitres, une poignée
    goesWith: des rideaux
    shape: rectangulaire

stairs:
  text: escalier
  gender: m
  article: l'
  syllables: 3
  firstSound: ɛ
  lastSound: e
  rhyme: panier
  describe: Une suite de marches pour changer d'étage.
  sentence: On tient la rampe en le descendant.
  phrase: Pour monter, ascenseur ou…
  answers:
    function: à monter à l'étage
    parts: des marches, une rampe
    material: en bois
    noise: ça grince

fireplace:
  text: cheminée
  gender: f
  article: la
  accepted: [foyer]
  syllables: 3
  firstSound: ʃ
  lastSound: e
  rhyme: araignée
  describe: L'endroit du salon où brûlent les bûches.
  sentence: On la fait ramoner chaque année.
  phrase: Faire un bon feu de…
  answers:
    function: à se chauffer
    location: dans le salon
    goesWith: des bûches
    when: en hiver

roof:
  text: toit
  gender: m
  article: le
  accepted: [toiture]
  syllables: 1
  firstSound: t
  lastSound: a
  rhyme: noix
  describe: Ce qui couvre le dessus d'une maison.
  sentence: Après la tempête, il lui manque des tuiles.
  phrase: Le couvreur monte sur le…
  answers:
    location: sur la maison
    material: en tuiles
    shape: en pente
    function: à protéger de la pluie

doorknob:
  text: poignée
  gender: f
  article: la
  accepted: [bouton de porte]
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: araignée
  describe: Ce qu'on saisit pour ouvrir une porte.
  sentence: À l'hôtel, on y accroche une pancarte.
  phrase: Pour entrer, tournez la…
  answers:
    location: sur la porte
    function: à ouvrir la porte
    material: en laiton
    shape: rond

doorbell:
  text: sonnette
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: t
  rhyme: fourchette
  describe: Le bouton qui annonce un visiteur.
  sentence: Le chien aboie dès qu'elle retentit.
  phrase: Le facteur appuie sur la…
  answers:
    location: près de la porte
    function: à s'annoncer
    who: les visiteurs
    noise: ça carillonne

key:
  text: clé
  gender: f
  article: la
  syllables: 1
  firstSound: k
  lastSound: e
  rhyme: café
  describe: Le petit objet qui ouvre une serrure.
  sentence: On en laisse un double à la voisine.
  phrase: Fermer la porte à…
  answers:
    function: à ouvrir la porte
    material: en métal
    goesWith: une serrure
    location: dans la poche

keyhole:
  text: serrure
  gender: f
  article: la
  accepted: [trou de serrure]
  syllables: 2
  firstSound: s
  lastSound: r
  rhyme: voiture
  describe: Le mécanisme où l'on tourne la clé.
  sentence: On la fait changer après un cambriolage.
  phrase: Regarder par le trou de la…
  answers:
    location: sur la porte
    goesWith: une clé
    material: en métal
    function: à verrouiller

lock:
  text: cadenas
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: chocolat
  describe: Une petite serrure mobile, avec un anneau.
  sentence: Les amoureux en accrochent aux ponts.
  phrase: Fermer la chaîne avec un…
  answers:
    function: à verrouiller
    material: en métal
    goesWith: une chaîne
    location: sur un casier

doormat:
  text: paillasson
  gender: m
  article: le
  syllables: 3
  firstSound: p
  lastSound: õ
  rhyme: poisson
  describe: Le petit tapis rêche devant la porte.
  sentence: Certains cachent leur clé dessous.
  phrase: Essuyez vos pieds sur le…
  answers:
    function: à s'essuyer les pieds
    location: devant la porte
    feel: rugueux
    shape: rectangulaire

radiator:
  text: radiateur
  gender: m
  article: le
  syllables: 3
  firstSound: r
  lastSound: r
  rhyme: tracteur
  describe: L'appareil en fonte qui chauffe une pièce.
  sentence: On le purge au début de l'hiver.
  phrase: Faire sécher ses gants sur le…
  answers:
    function: à se chauffer
    location: sous la fenêtre
    material: en fonte
    when: en hiver

fire-extinguisher:
  text: extincteur
  gender: m
  article: l'
  syllables: 3
  firstSound: ɛ
  lastSound: r
  rhyme: tracteur
  describe: Une bouteille rouge pour combattre les flammes.
  sentence: Il est accroché dans le couloir de l'immeuble.
  phrase: Au feu ! Décrochez votre…
  answers:
    function: à combattre le feu
    color: rouge
    who: les pompiers
    action: ça projette de la mousse

doctor:
  text: médecin
  gender: m
  article: le
  person: true
  accepted: [docteur]
  syllables: 2
  firstSound: m
  lastSound: ẽ
  rhyme: lapin
  describe: Il vous examine et rédige l'ordonnance.
  sentence: On patiente dans sa salle d'attente.
  phrase: Malade ? Prenez rendez-vous chez le…
  answers:
    action: soigner les malades
    location: dans un cabinet
    wear: une blouse blanche
    goesWith: un stéthoscope

nurse:
  text: infirmière
  gender: f
  article: l'
  person: true
  syllables: 3
  firstSound: ẽ
  lastSound: r
  rhyme: rivière
  describe: Elle fait les piqûres et les pansements.
  sentence: Elle passe à domicile pour la prise de sang.
  phrase: À l'hôpital, sonnez pour appeler une…
  answers:
    action: faire les piqûres
    location: à l'hôpital
    wear: une blouse
    goesWith: une seringue

chef:
  text: cuisinier
  gender: m
  article: le
  person: true
  accepted: [chef]
  syllables: 3
  firstSound: k
  lastSound: e
  rhyme: panier
  describe: Il prépare les plats au restaurant.
  sentence: Il goûte la sauce avant le service.
  phrase: Aux fourneaux, une toque de…
  answers:
    action: préparer les repas
    location: au restaurant
    wear: une toque
    goesWith: des casseroles

waiter:
  text: serveur
  gender: m
  article: le
  person: true
  accepted: [garçon de café]
  syllables: 2
  firstSound: s
  lastSound: r
  rhyme: tracteur
  describe: Au restaurant, il prend la commande.
  sentence: On lui fait signe pour l'addition.
  phrase: Laisser un pourboire au…
  answers:
    action: apporter les plats
    location: au restaurant
    wear: un gilet noir
    goesWith: un plateau

firefighter:
  text: pompier
  gender: m
  article: le
  person: true
  accepted: [sapeur-pompier]
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: panier
  describe: Il éteint les incendies.
  sentence: En décembre, il passe proposer son calendrier.
  phrase: Un soldat du feu, c'est un…
  answers:
    action: éteindre les incendies
    location: à la caserne
    wear: un casque
    goesWith: un camion rouge

police-officer:
  text: policier
  gender: m
  article: le
  person: true
  accepted: [agent de police, gendarme]
  syllables: 3
  firstSound: p
  lastSound: e
  rhyme: panier
  describe: Il fait respecter la loi et travaille au commissariat.
  sentence: Il demande à voir vos papiers.
  phrase: Le voleur est arrêté par un…
  answers:
    action: arrêter les voleurs
    location: au commissariat
    wear: un uniforme bleu
    goesWith: des menottes

farmer:
  text: fermier
  gender: m
  article: le
  person: true
  accepted: [agriculteur, paysan]
  syllables: 2
  firstSound: f
  lastSound: e
  rhyme: panier
  describe: Il cultive les champs et élève des bêtes.
  sentence: Il se lève à l'aube pour la traite.
  phrase: Sur son tracteur, voici le…
  answers:
    action: cultiver la terre
    location: à la campagne
    wear: une salopette
    goesWith: un tracteur

teacher:
  text: maîtresse
  gender: f
  article: la
  person: true
  accepted: [institutrice, enseignante, professeure]
  syllables: 2
  firstSound: m
  lastSound: s
  rhyme: adresse
  describe: À l'école, elle apprend à lire aux enfants.
  sentence: Le soir, elle corrige les cahiers.
  phrase: En classe, les élèves écoutent la…
  answers:
    action: faire la classe
    location: à l'école
    who: les élèves
    goesWith: un tableau

judge:
  text: juge
  gender: f
  article: la
  person: true
  accepted: [magistrate]
  syllables: 1
  firstSound: ʒ
  lastSound: ʒ
  rhyme: luge
  describe: Au tribunal, elle décide de la peine.
  sentence: Elle écoute les avocats, puis les témoins.
  phrase: L'accusé répond à madame la…
  answers:
    action: prononcer les peines
    location: au tribunal
    wear: une robe noire
    goesWith: un procès

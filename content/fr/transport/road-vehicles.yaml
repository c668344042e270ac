car:
  text: voiture
  gender: f
  article: la
  accepted: [auto, automobile]
  syllables: 2
  firstSound: v
  lastSound: r
  rhyme: ceinture
  describe: Le véhicule familial à quatre roues.
  sentence: On la charge pour partir en vacances.
  phrase: Chercher une place pour garer sa…
  answers:
    category: un véhicule
    parts: quatre roues, un volant
    location: au garage
    action: ça roule

taxi:
  text: taxi
  gender: m
  article: le
  syllables: 2
  firstSound: t
  lastSound: i
  rhyme: tapis
  describe: Une voiture avec chauffeur et compteur.
  sentence: On règle la course en arrivant.
  phrase: Pour l'aéroport, appelez-moi un…
  answers:
    category: un véhicule
    location: devant la gare
    parts: un compteur, une enseigne
    goesWith: un chauffeur

police-car:
  text: voiture de police
  gender: f
  article: la
  syllables: 5
  firstSound: v
  lastSound: s
  rhyme: dentifrice
  describe: Le véhicule à gyrophare des gardiens de la paix.
  sentence: Tout le monde ralentit en la voyant.
  phrase: Le voleur menotté monte dans la…
  answers:
    noise: une sirène
    parts: un gyrophare
    location: au commissariat
    function: à patrouiller

bus:
  text: bus
  gender: m
  article: le
  accepted: [car, autobus, autocar]
  syllables: 1
  firstSound: b
  lastSound: s
  rhyme: cactus
  describe: Un grand véhicule de transport en commun.
  sentence: Le matin, il ramasse les écoliers.
  phrase: Attendre à l'arrêt de…
  answers:
    category: un véhicule
    function: à transporter des passagers
    who: les élèves
    goesWith: un ticket

van:
  text: camionnette
  gender: f
  article: la
  accepted: [fourgon, fourgonnette]
  syllables: 3
  firstSound: k
  lastSound: t
  rhyme: fourchette
  describe: Un petit véhicule utilitaire, souvent blanc.
  sentence: On en loue une pour transporter un meuble.
  phrase: Le livreur gare sa…
  answers:
    category: un véhicule
    function: à livrer
    who: les artisans
    color: blanc

ambulance:
  text: ambulance
  gender: f
  article: l'
  syllables: 3
  firstSound: ã
  lastSound: s
  rhyme: balance
  describe: Le véhicule qui emmène les malades à l'hôpital.
  sentence: On se range pour la laisser passer.
  phrase: Un blessé ! Vite, appelez une…
  answers:
    function: à transporter un blessé
    noise: une sirène
    location: à l'hôpital
    goesWith: un brancard

fire-truck:
  text: camion de pompiers
  gender: m
  article: le
  accepted: [camion]
  syllables: 5
  firstSound: k
  lastSound: e
  rhyme: panier
  describe: Le véhicule rouge à grande échelle.
  sentence: Il sort de la caserne, sirène hurlante.
  phrase: Au feu ! Voilà le…
  answers:
    color: rouge
    noise: une sirène
    location: à la caserne
    parts: une grande échelle

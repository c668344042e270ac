suitcase:
  text: valise
  gender: f
  article: la
  syllables: 2
  firstSound: v
  lastSound: z
  rhyme: cerise
  describe: Un bagage à poignée pour les vêtements.
  sentence: On s'assoit dessus pour la fermer.
  phrase: Avant de partir, on boucle sa…
  answers:
    category: un bagage
    when: en vacances
    parts: une poignée, des roulettes
    shape: rectangulaire

tire:
  text: pneu
  gender: m
  article: le
  syllables: 1
  firstSound: p
  lastSound: ø
  rhyme: feu
  describe: L'anneau de caoutchouc autour d'une roue.
  sentence: On vérifie sa pression avant les vacances.
  phrase: Un clou a crevé mon…
  answers:
    material: en caoutchouc
    color: noir
    shape: en anneau
    location: sur une roue

steering-wheel:
  text: volant
  gender: m
  article: le
  syllables: 2
  firstSound: v
  lastSound: ã
  rhyme: croissant
  describe: Le cercle qu'on tourne pour diriger la voiture.
  sentence: On y pose les mains à dix heures dix.
  phrase: Le conducteur prend le…
  answers:
    function: à conduire
    shape: rond
    location: dans la voiture
    goesWith: un klaxon

traffic-light:
  text: feu rouge
  gender: m
  article: le
  accepted: [feu tricolore, feu]
  syllables: 2
  firstSound: f
  lastSound: ʒ
  nearRhyme: bouche
  describe: Le signal lumineux qui arrête les voitures.
  sentence: On redémarre quand il passe au vert.
  phrase: Au carrefour, il a grillé un…
  answers:
    location: au carrefour
    function: à régler la circulation
    parts: trois lampes
    action: ça change de couleur

gas-pump:
  text: pompe à essence
  gender: f
  article: la
  accepted: [pompe]
  syllables: 4
  firstSound: p
  lastSound: s
  rhyme: balance
  describe: L'appareil qui distribue le carburant.
  sentence: On y regarde défiler les litres et les euros.
  phrase: Décrocher le pistolet de la…
  answers:
    function: à faire le plein
    location: à la station-service
    parts: un tuyau, un pistolet
    who: les automobilistes

traffic-cone:
  text: plot
  gender: m
  article: le
  accepted: [cône, cône de chantier]
  syllables: 1
  firstSound: p
  lastSound: o
  rhyme: vélo
  describe: Une balise pointue, orange et blanche.
  sentence: Sur l'autoroute, il signale les travaux.
  phrase: À l'auto-école, il a renversé un…
  answers:
    color: orange et blanc
    location: sur la route
    function: à signaler des travaux
    material: en plastique

map:
  text: carte routière
  gender: f
  article: la
  accepted: [carte, plan]
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: rivière
  describe: Le dessin d'une région, pour trouver son chemin.
  sentence: Dans la voiture, on peine à la replier.
  phrase: Chercher son itinéraire sur la…
  answers:
    function: à trouver son chemin
    material: en papier
    location: dans la voiture
    action: ça se déplie

wheelchair:
  text: fauteuil roulant
  gender: m
  article: le
  accepted: [chaise roulante, fauteuil]
  syllables: 4
  firstSound: f
  lastSound: ã
  rhyme: volant
  describe: Un siège qui permet de se déplacer assis.
  sentence: Une rampe lui ouvre l'accès à la mairie.
  phrase: L'infirmier pousse le patient assis dans son…
  answers:
    function: à se déplacer
    parts: siège, freins et repose-pieds
    location: à l'hôpital
    goesWith: une rampe d'accès

walker:
  text: déambulateur
  gender: m
  article: le
  syllables: 5
  firstSound: d
  lastSound: r
  rhyme: tracteur
  describe: Un cadre qu'on pousse devant soi pour marcher.
  sentence: On s'y tient à deux mains dans le couloir.
  phrase: Avancer à petits pas derrière son…
  answers:
    function: à marcher
    parts: quatre pieds, deux poignées
    material: en métal
    when: pendant la rééducation

cane:
  text: canne
  gender: f
  article: la
  syllables: 1
  firstSound: k
  lastSound: n
  rhyme: banane
  describe: Un bâton à poignée qui aide à marcher.
  sentence: On l'accroche au dossier de la chaise.
  phrase: Pour marcher, il s'appuie sur sa…
  answers:
    function: à marcher
    material: en bois
    shape: long et recourbé
    parts: une poignée, un embout

crutches:
  text: béquilles
  gender: f
  article: les
  syllables: 2
  firstSound: b
  lastSound: j
  rhyme: chenille
  describe: Deux appuis pour marcher avec une jambe cassée.
  sentence: Le pharmacien les fournit après une entorse.
  phrase: Le pied plâtré, il marche avec des…
  answers:
    function: à marcher
    material: en métal
    when: après une fracture
    goesWith: un plâtre

stretcher:
  text: brancard
  gender: m
  article: le
  accepted: [civière]
  syllables: 2
  firstSound: b
  lastSound: r
  rhyme: guitare
  describe: Un lit étroit pour transporter les blessés.
  sentence: Les secours le glissent dans l'ambulance.
  phrase: Allonger le blessé sur un…
  answers:
    function: à transporter un blessé
    location: dans l'ambulance
    who: les secouristes
    parts: un matelas, des roues

hearing-aid:
  text: appareil auditif
  gender: m
  article: l'
  accepted: [prothèse auditive, sonotone]
  syllables: 6
  firstSound: a
  lastSound: f
  rhyme: canif
  describe: Un petit boîtier qui aide à mieux entendre.
  sentence: Mal réglé, il se met à siffler.
  phrase: Vous entendez mal ? Mettez votre…
  answers:
    function: à mieux entendre
    wear: derrière l'oreille
    size: tout petit
    goesWith: des piles

mask:
  text: masque
  gender: m
  article: le
  syllables: 1
  firstSound: m
  lastSound: k
  rhyme: casque
  describe: Une protection qui couvre le nez et la bouche.
  sentence: Il met de la buée sur les lunettes.
  phrase: Contre le virus, portez un…
  answers:
    wear: sur le visage
    function: à arrêter les microbes
    who: le chirurgien
    color: bleu

scale:
  text: balance
  gender: f
  article: la
  accepted: [pèse-personne]
  syllables: 2
  firstSound: b
  lastSound: s
  rhyme: ambulance
  describe: L'appareil qui indique votre poids.
  sentence: On la redoute après les fêtes.
  phrase: Pour se peser, on monte sur la…
  answers:
    function: à se peser
    location: dans la salle de bains
    parts: un cadran, une aiguille
    action: ça affiche les kilos

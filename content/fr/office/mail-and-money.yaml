envelope:
  text: enveloppe
  gender: f
  article: l'
  syllables: 2
  firstSound: ã
  lastSound: p
  rhyme: microscope
  describe: La pochette en papier qui contient une lettre.
  sentence: On écrit l'adresse dessus.
  phrase: Glisser la lettre dans une…
  answers:
    material: en papier
    function: à envoyer une lettre
    goesWith: un timbre
    shape: rectangulaire

stamp:
  text: timbre
  gender: m
  article: le
  syllables: 1
  firstSound: t
  lastSound: r
  nearRhyme: cintre
  describe: Une vignette dentelée pour affranchir le courrier.
  sentence: On l'achète par carnet au bureau de tabac.
  phrase: Sur l'enveloppe, coller un…
  answers:
    location: à la poste
    function: à envoyer une lettre
    size: tout petit
    feel: collant

mailbox:
  text: boîte aux lettres
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: r
  rhyme: fenêtre
  describe: Le facteur y dépose le courrier.
  sentence: Au retour des vacances, elle déborde de publicités.
  phrase: Relever le courrier dans la…
  answers:
    function: à recevoir le courrier
    who: le facteur
    location: devant la maison
    material: en métal

box:
  text: carton
  gender: m
  article: le
  accepted: [boîte]
  syllables: 2
  firstSound: k
  lastSound: õ
  rhyme: mouton
  describe: Une caisse légère et brune, à rabats.
  sentence: On écrit fragile dessus pour le déménagement.
  phrase: Pour déménager, emballer ses livres dans un…
  answers:
    function: à emballer
    when: pendant un déménagement
    color: marron
    shape: en cube

money:
  text: billets
  gender: m
  article: les
  accepted: [argent, billets de banque]
  syllables: 2
  firstSound: b
  lastSound: ɛ
  rhyme: balai
  describe: De la monnaie en papier.
  sentence: On les retire au distributeur.
  phrase: Une grosse liasse de…
  answers:
    function: à payer
    material: en papier
    location: dans le portefeuille
    source: de la banque

coins:
  text: pièces
  gender: f
  article: les
  accepted: [monnaie, pièces de monnaie]
  syllables: 1
  firstSound: p
  lastSound: s
  rhyme: adresse
  describe: De petits ronds de métal pour payer.
  sentence: On les compte pour acheter la baguette.
  phrase: Des billets et des…
  answers:
    function: à payer
    material: en métal
    shape: rond et plat
    noise: ça tinte

credit-card:
  text: carte bancaire
  gender: f
  article: la
  accepted: [carte bleue, carte de crédit, carte]
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: rivière
  describe: Un rectangle à puce pour payer.
  sentence: À la caisse, on tape son code secret.
  phrase: Payer par chèque ou par…
  answers:
    function: à payer
    material: en plastique
    location: dans le portefeuille
    goesWith: un code secret

piggy-bank:
  text: tirelire
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: sourire
  describe: Un cochon à fente pour garder ses économies.
  sentence: Les enfants la secouent pour entendre leurs sous.
  phrase: Pour ce cadeau, j'ai cassé ma…
  answers:
    function: à économiser
    appearance: à un cochon
    goesWith: des pièces
    who: les enfants

safe:
  text: coffre-fort
  gender: m
  article: le
  accepted: [coffre]
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: ressort
  describe: Une armoire blindée pour les objets précieux.
  sentence: Il s'ouvre avec une combinaison secrète.
  phrase: Les cambrioleurs ont percé le…
  answers:
    function: à protéger l'argent
    material: en acier
    location: à la banque
    goesWith: un code secret

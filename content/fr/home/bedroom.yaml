bed:
  text: lit
  gender: m
  article: le
  syllables: 1
  firstSound: l
  lastSound: i
  rhyme: tapis
  describe: Le meuble où l'on dort.
  sentence: On change ses draps chaque semaine.
  phrase: Il est tard, je vais au…
  answers:
    function: à dormir
    location: dans la chambre
    parts: un sommier, un matelas
    category: un meuble

pillow:
  text: oreiller
  gender: m
  article: l'
  accepted: [coussin]
  syllables: 3
  firstSound: ɔ
  lastSound: e
  rhyme: panier
  describe: On y pose la tête pour dormir.
  sentence: On le glisse dans une taie propre.
  phrase: Pour dormir, traversin ou…
  answers:
    location: sur le lit
    feel: moelleux
    material: avec des plumes
    goesWith: une taie

blanket:
  text: couverture
  gender: f
  article: la
  accepted: [plaid]
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: voiture
  describe: Une grande pièce de laine qui réchauffe le lit.
  sentence: On la pose sur ses genoux devant la télévision.
  phrase: En pure laine, sur le lit, une…
  answers:
    function: à tenir chaud
    material: en laine
    location: sur le lit
    feel: doux

mattress:
  text: matelas
  gender: m
  article: le
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: chocolat
  describe: La partie épaisse et moelleuse du lit.
  sentence: On le retourne à chaque saison.
  phrase: Un sommier et un…
  answers:
    location: sur le sommier
    function: à dormir
    material: en mousse
    shape: rectangulaire

crib:
  text: lit de bébé
  gender: m
  article: le
  accepted: [lit à barreaux, berceau, lit]
  syllables: 4
  firstSound: l
  lastSound: e
  rhyme: café
  describe: Le meuble à barreaux où dort un nourrisson.
  sentence: On accroche un mobile musical au-dessus.
  phrase: Coucher le nourrisson dans son…
  answers:
    who: les nourrissons
    parts: des barreaux, un matelas
    location: dans la chambre
    material: en bois

bunk-bed:
  text: lits superposés
  gender: m
  article: les
  syllables: 5
  firstSound: l
  lastSound: e
  rhyme: fusée
  describe: Deux couchages placés l'un au-dessus de l'autre.
  sentence: Les enfants se disputent la place du haut.
  phrase: En colonie, on dort dans des…
  answers:
    parts: deux matelas, une échelle
    who: les enfants
    location: dans la chambre
    function: à dormir

alarm-clock:
  text: réveil
  gender: m
  article: le
  accepted: [réveille-matin]
  syllables: 2
  firstSound: r
  lastSound: j
  rhyme: soleil
  describe: Une petite pendule qui sonne le matin.
  sentence: On l'arrête à tâtons, encore endormi.
  phrase: Pour me lever tôt, je règle mon…
  answers:
    noise: ça sonne
    when: le matin
    location: sur la table de nuit
    parts: un cadran, des aiguilles

hanger:
  text: cintre
  gender: m
  article: le
  syllables: 1
  firstSound: s
  lastSound: r
  rhyme: peintre
  describe: Un support à crochet pour suspendre une chemise.
  sentence: Le teinturier rend la veste dessus.
  phrase: Suspendre sa robe sur un…
  answers:
    function: à suspendre les vêtements
    location: dans la penderie
    shape: en triangle
    material: en bois

mirror:
  text: miroir
  gender: m
  article: le
  accepted: [glace]
  syllables: 2
  firstSound: m
  lastSound: r
  rhyme: poire
  describe: Une surface où l'on voit son reflet.
  sentence: Le casser vaudrait sept ans de malheur.
  phrase: Se regarder dans le…
  answers:
    function: à se regarder
    material: en verre
    location: dans la chambre
    feel: lisse

nightstand:
  text: table de nuit
  gender: f
  article: la
  accepted: [table de chevet, chevet]
  syllables: 4
  firstSound: t
  lastSound: i
  rhyme: pluie
  describe: Le petit meuble à côté du lit.
  sentence: On y laisse ses lunettes avant de dormir.
  phrase: Le réveil est posé sur la…
  answers:
    category: un meuble
    location: à côté du lit
    material: en bois
    goesWith: une lampe

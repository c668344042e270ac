lamp:
  text: lampe
  gender: f
  article: la
  accepted: [lampe de chevet]
  syllables: 1
  firstSound: l
  lastSound: p
  rhyme: crampe
  describe: Un objet à abat-jour qui éclaire.
  sentence: On l'éteint juste avant de s'endormir.
  phrase: Pour lire, allumez la…
  answers:
    function: à éclairer
    parts: un pied, un abat-jour
    location: sur la table de nuit
    when: le soir

light-bulb:
  text: ampoule
  gender: f
  article: l'
  syllables: 2
  firstSound: ã
  lastSound: l
  rhyme: boule
  describe: Une poire de verre qui donne de la lumière.
  sentence: Quand elle grille, on monte sur l'escabeau.
  phrase: Sur la douille, on visse une…
  answers:
    function: à éclairer
    material: en verre
    parts: un culot, un filament
    shape: en poire

light-switch:
  text: interrupteur
  gender: m
  article: l'
  accepted: [bouton]
  syllables: 4
  firstSound: ẽ
  lastSound: r
  rhyme: tracteur
  describe: On appuie dessus pour allumer la lumière.
  sentence: Dans le noir, on le cherche à tâtons.
  phrase: Pour éteindre, appuyez sur votre…
  answers:
    function: à allumer la lumière
    location: au mur
    material: en plastique
    noise: un petit clic

outlet:
  text: prise
  gender: f
  article: la
  accepted: [prise de courant]
  syllables: 1
  firstSound: p
  lastSound: z
  rhyme: valise
  describe: Des trous dans le mur qui donnent l'électricité.
  sentence: On y met un cache pour protéger les petits.
  phrase: Brancher le fer sur la…
  answers:
    function: à brancher les appareils
    location: au mur
    material: en plastique
    goesWith: une rallonge

plug:
  text: fiche
  gender: f
  article: la
  accepted: [prise, fiche électrique]
  syllables: 1
  firstSound: f
  lastSound: ʃ
  rhyme: biche
  describe: L'embout à broches au bout d'un fil électrique.
  sentence: On la retire du mur pour débrancher l'appareil.
  phrase: Pour brancher, on enfonce la…
  answers:
    function: à brancher les appareils
    parts: deux broches, un fil
    location: au bout du câble
    color: noir

chandelier:
  text: lustre
  gender: m
  article: le
  syllables: 1
  firstSound: l
  lastSound: r
  nearRhyme: sucre
  describe: Un grand luminaire à branches, pendu au plafond.
  sentence: Il scintille dans les salons du château.
  phrase: Au plafond brille un grand…
  answers:
    function: à éclairer
    location: au plafond
    material: en cristal
    parts: des branches, des ampoules

fan:
  text: ventilateur
  gender: m
  article: le
  syllables: 4
  firstSound: v
  lastSound: r
  rhyme: tracteur
  describe: Un appareil à hélice qui brasse l'air.
  sentence: Il fait s'envoler les papiers du bureau.
  phrase: Quelle chaleur ! Faites tourner le…
  answers:
    function: à rafraîchir
    when: en été
    action: ça tourne
    parts: une hélice, une grille

television:
  text: télévision
  gender: f
  article: la
  accepted: [télé, téléviseur]
  syllables: 4
  firstSound: t
  lastSound: õ
  rhyme: avion
  describe: L'écran du salon, avec toutes ses chaînes.
  sentence: On l'allume pour le journal de vingt heures.
  phrase: Le soir, on regarde la…
  answers:
    function: à regarder des émissions
    location: dans le salon
    shape: rectangulaire
    when: le soir

thermostat:
  text: thermostat
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: chocolat
  describe: Le boîtier qui commande la température du logement.
  sentence: On le baisse la nuit pour économiser.
  phrase: Pour avoir dix-neuf degrés, réglez le…
  answers:
    function: à régler le chauffage
    location: au mur
    when: en hiver
    goesWith: une chaudière

smoke-detector:
  text: détecteur de fumée
  gender: m
  article: le
  accepted: [détecteur, alarme incendie]
  syllables: 6
  firstSound: d
  lastSound: e
  rhyme: café
  describe: Un boîtier qui sonne en cas de feu.
  sentence: Une tartine brûlée suffit à le déclencher.
  phrase: Contre l'incendie, installez au plafond un…
  answers:
    location: au plafond
    noise: ça sonne
    function: à signaler un incendie
    shape: rond et plat

air-conditioner:
  text: climatiseur
  gender: m
  article: le
  accepted: [climatisation, clim]
  syllables: 4
  firstSound: k
  lastSound: r
  rhyme: tracteur
  describe: L'appareil qui refroidit toute une pièce.
  sentence: On ferme les fenêtres quand il marche.
  phrase: Pour la canicule, faire installer un…
  answers:
    function: à rafraîchir
    when: en été
    noise: ça ronronne
    action: ça souffle de l'air froid

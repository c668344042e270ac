refrigerator:
  text: réfrigérateur
  gender: m
  article: le
  accepted: [frigo, frigidaire]
  syllables: 5
  firstSound: r
  lastSound: r
  rhyme: tracteur
  describe: L'appareil qui garde les aliments au frais.
  sentence: On le remplit en rentrant des courses.
  phrase: Après ouverture, à conserver au…
  answers:
    location: dans la cuisine
    function: à garder au frais
    feel: froid
    noise: ça ronronne

stove:
  text: cuisinière
  gender: f
  article: la
  accepted: [gazinière]
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: rivière
  describe: Un gros appareil ménager à quatre feux.
  sentence: Le ragoût mijote dessus toute la matinée.
  phrase: Allumer les brûleurs de la…
  answers:
    category: un appareil ménager
    function: à chauffer les plats
    parts: des brûleurs, des boutons
    goesWith: des casseroles

microwave:
  text: micro-ondes
  gender: m
  article: le
  accepted: [four à micro-ondes]
  syllables: 3
  firstSound: m
  lastSound: d
  rhyme: seconde
  describe: Un petit four rapide à plateau tournant.
  sentence: Il sonne quand le bol est chaud.
  phrase: Réchauffer une minute au…
  answers:
    location: dans la cuisine
    function: à réchauffer
    parts: un plateau tournant
    noise: ça sonne

toaster:
  text: grille-pain
  gender: m
  article: le
  accepted: [toasteur]
  syllables: 2
  firstSound: g
  lastSound: ẽ
  rhyme: lapin
  describe: L'appareil qui fait dorer les tartines.
  sentence: On le secoue pour vider les miettes.
  phrase: Les tartines sautent hors du…
  answers:
    location: dans la cuisine
    function: à dorer les tartines
    parts: deux fentes, un levier
    when: au petit déjeuner

blender:
  text: mixeur
  gender: m
  article: le
  accepted: [blender]
  syllables: 2
  firstSound: m
  lastSound: r
  rhyme: tracteur
  describe: Un appareil à lames qui rend les fruits liquides.
  sentence: En dix secondes, le potage devient velouté.
  phrase: Passer la soupe au…
  answers:
    location: dans la cuisine
    function: à broyer les aliments
    parts: un bol, des lames
    noise: ça vrombit

mixer:
  text: batteur
  gender: m
  article: le
  accepted: [robot, robot pâtissier]
  syllables: 2
  firstSound: b
  lastSound: r
  rhyme: radiateur
  describe: Un appareil électrique qui fait tourner des fouets.
  sentence: Il monte la chantilly en deux minutes.
  phrase: Monter les blancs en neige au…
  answers:
    location: dans la cuisine
    function: à monter les blancs
    who: le pâtissier
    parts: un bol, un fouet

dishwasher:
  text: lave-vaisselle
  gender: m
  article: le
  syllables: 3
  firstSound: l
  lastSound: l
  rhyme: échelle
  describe: La machine qui nettoie assiettes et couverts.
  sentence: On y glisse une pastille après le dîner.
  phrase: Ranger les assiettes sales dans le…
  answers:
    location: dans la cuisine
    function: à nettoyer les assiettes
    when: après le repas
    category: un appareil ménager

coffee-maker:
  text: cafetière
  gender: f
  article: la
  accepted: [machine à café]
  syllables: 2
  firstSound: k
  lastSound: r
  rhyme: rivière
  describe: L'appareil qui prépare le petit noir du matin.
  sentence: Elle gargouille pendant qu'on beurre les tartines.
  phrase: Mettre un filtre dans la…
  answers:
    location: dans la cuisine
    when: le matin
    parts: un filtre, une verseuse
    noise: ça gargouille

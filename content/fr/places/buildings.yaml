house:
  text: maison
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: õ
  rhyme: ballon
  describe: Le bâtiment où habite une famille.
  sentence: On rêve d'en acheter une, avec jardin.
  phrase: Le soir, on rentre à la…
  answers:
    category: une habitation
    parts: des murs, un toit
    happens: on y vit
    goesWith: un jardin

church:
  text: église
  gender: f
  article: l'
  accepted: [chapelle]
  syllables: 2
  firstSound: e
  lastSound: z
  rhyme: valise
  describe: Le bâtiment du village qui a un clocher.
  sentence: Les mariés en sortent au son des cloches.
  phrase: La messe est célébrée dans cette…
  answers:
    happens: on y prie
    parts: un clocher, des vitraux
    location: au centre du village
    when: le dimanche

hospital:
  text: hôpital
  gender: m
  article: l'
  accepted: [clinique]
  syllables: 3
  firstSound: ɔ
  lastSound: l
  rhyme: cheval
  describe: Le grand bâtiment où l'on soigne les malades.
  sentence: On y rend visite à un proche opéré.
  phrase: L'ambulance emmène le blessé dans quel…
  answers:
    happens: on y soigne
    who: les malades
    parts: des chambres, des urgences
    goesWith: une ambulance

factory:
  text: usine
  gender: f
  article: l'
  syllables: 2
  firstSound: y
  lastSound: n
  rhyme: farine
  describe: Un grand bâtiment où l'on fabrique en série.
  sentence: Sa sirène annonce le changement d'équipe.
  phrase: Travailler à la chaîne dans une…
  answers:
    happens: on y fabrique
    who: les ouvriers
    parts: des ateliers, des cheminées
    action: ça fume

gas-station:
  text: station-service
  gender: f
  article: la
  accepted: [station essence]
  syllables: 4
  firstSound: s
  lastSound: s
  rhyme: dentifrice
  describe: L'endroit où l'on achète du carburant.
  sentence: Sur l'autoroute, on y prend aussi un café.
  phrase: Faire le plein à la…
  answers:
    happens: on y fait le plein
    location: au bord de la route
    smell: l'essence
    who: les automobilistes

garage:
  text: garage
  gender: m
  article: le
  syllables: 2
  firstSound: g
  lastSound: ʒ
  rhyme: nuage
  describe: L'abri fermé pour la voiture.
  sentence: On y entasse aussi vélos et cartons.
  phrase: Rentrer la voiture au…
  answers:
    function: à abriter la voiture
    location: à côté de la maison
    parts: une grande porte
    happens: on y bricole

barn:
  text: grange
  gender: f
  article: la
  syllables: 1
  firstSound: g
  lastSound: ʒ
  rhyme: mélange
  describe: Le bâtiment agricole où l'on garde la paille.
  sentence: Les hirondelles nichent sous ses poutres.
  phrase: Rentrer le foin dans la…
  answers:
    function: à stocker le foin
    location: à la campagne
    material: en bois
    who: les agriculteurs

cabin:
  text: cabane
  gender: f
  article: la
  accepted: [chalet]
  syllables: 2
  firstSound: k
  lastSound: n
  rhyme: banane
  describe: Une petite maison rustique en rondins.
  sentence: Les enfants en construisent une dans les arbres.
  phrase: Au fond des bois, une petite…
  answers:
    category: une habitation
    material: en bois
    location: en forêt
    size: petit

igloo:
  text: igloo
  gender: m
  article: l'
  syllables: 2
  firstSound: i
  lastSound: u
  rhyme: genou
  describe: Un abri rond en blocs de neige.
  sentence: On y entre à quatre pattes.
  phrase: Une maison de glace s'appelle…
  answers:
    material: en neige
    shape: en dôme
    location: sur la banquise
    feel: froid

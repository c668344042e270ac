toothbrush:
  text: brosse à dents
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: ã
  rhyme: volant
  describe: Un petit manche à poils, pour nettoyer la bouche.
  sentence: On s'en sert deux minutes, matin et soir.
  phrase: Dans le gobelet du lavabo, ma…
  answers:
    location: dans la salle de bains
    when: matin et soir
    parts: un manche, des poils
    function: à éviter les caries

toothpaste:
  text: dentifrice
  gender: m
  article: le
  syllables: 3
  firstSound: d
  lastSound: s
  rhyme: saucisses
  describe: Une pâte à la menthe contre les caries.
  sentence: On le fait mousser, puis on le recrache.
  phrase: Pour l'haleine fraîche, un tube de…
  answers:
    smell: la menthe
    location: dans un tube
    function: à éviter les caries
    when: matin et soir

floss:
  text: fil dentaire
  gender: m
  article: le
  syllables: 3
  firstSound: f
  lastSound: r
  rhyme: rivière
  describe: Un brin très fin qu'on passe entre les molaires.
  sentence: Il déloge ce qui reste coincé après le repas.
  phrase: Entre deux molaires, passer du…
  answers:
    shape: long et fin
    location: dans la salle de bains
    when: après le repas
    function: à protéger les gencives

dentures:
  text: dentier
  gender: m
  article: le
  accepted: [prothèse dentaire]
  syllables: 2
  firstSound: d
  lastSound: e
  rhyme: panier
  describe: Un appareil amovible qui permet de mâcher.
  sentence: On le fixe avec un peu de colle.
  phrase: La nuit, grand-père fait tremper son…
  answers:
    function: à mâcher
    wear: dans la bouche
    color: rose et blanc
    material: en résine

soap:
  text: savon
  gender: m
  article: le
  accepted: [savonnette]
  syllables: 2
  firstSound: s
  lastSound: õ
  rhyme: ballon
  describe: Un petit bloc qui mousse, pour se laver.
  sentence: Celui de Marseille est vendu en cube.
  phrase: Se laver les mains avec du…
  answers:
    function: à se laver
    feel: glissant
    action: ça mousse
    location: dans la salle de bains

shampoo:
  text: shampoing
  gender: m
  article: le
  syllables: 2
  firstSound: ʃ
  lastSound: ẽ
  rhyme: foin
  describe: Un produit liquide pour laver les cheveux.
  sentence: Sous la douche, il pique les yeux.
  phrase: Avant la coupe, le coiffeur fait un…
  answers:
    function: à laver les cheveux
    action: ça mousse
    location: dans la salle de bains
    who: le coiffeur

deodorant:
  text: déodorant
  gender: m
  article: le
  accepted: [déo]
  syllables: 4
  firstSound: d
  lastSound: ã
  rhyme: volant
  describe: Un produit de toilette contre la transpiration.
  sentence: On le choisit à bille ou en bombe.
  phrase: Sous les bras, on met du…
  answers:
    wear: sous les bras
    when: après la douche
    function: à sentir bon
    location: dans la salle de bains

lotion:
  text: crème
  gender: f
  article: la
  accepted: [crème hydratante, lotion]
  syllables: 1
  firstSound: k
  lastSound: m
  rhyme: problème
  describe: Un soin onctueux pour la peau sèche.
  sentence: L'hiver, elle soulage les mains gercées.
  phrase: S'hydrater les mains avec de la…
  answers:
    function: à hydrater la peau
    feel: onctueux
    color: blanc
    location: dans la salle de bains

tissues:
  text: mouchoirs
  gender: m
  article: les
  accepted: [boîte de mouchoirs]
  syllables: 2
  firstSound: m
  lastSound: r
  rhyme: miroir
  describe: Des carrés de papier doux pour le nez.
  sentence: On les sort devant un film triste.
  phrase: Enrhumé, j'achète un paquet de…
  answers:
    function: à s'essuyer le nez
    material: en papier
    when: pendant un rhume
    feel: doux

toilet-paper:
  text: papier toilette
  gender: m
  article: le
  accepted: [papier hygiénique]
  syllables: 4
  firstSound: p
  lastSound: t
  rhyme: fourchette
  describe: Le rouleau qu'on trouve au petit coin.
  sentence: Quand il est fini, il reste un tube en carton.
  phrase: Aux cabinets, un rouleau de…
  answers:
    function: à s'essuyer
    shape: en rouleau
    location: au petit coin
    color: blanc

cotton-swab:
  text: coton-tige
  gender: m
  article: le
  syllables: 3
  firstSound: k
  lastSound: ʒ
  rhyme: prodige
  describe: Un bâtonnet garni de ouate aux deux bouts.
  sentence: Il sert aussi à corriger le maquillage.
  phrase: Se nettoyer les oreilles avec un…
  answers:
    function: à nettoyer les oreilles
    location: dans la salle de bains
    size: tout petit
    feel: doux

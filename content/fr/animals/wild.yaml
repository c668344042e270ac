giraffe:
  text: girafe
  gender: f
  article: la
  syllables: 2
  firstSound: ʒ
  lastSound: f
  rhyme: carafe
  describe: L'animal d'Afrique au très long cou.
  sentence: Elle broute la cime des arbres.
  phrase: Avoir un cou de…
  answers:
    location: dans la savane
    parts: un long cou
    size: très haut
    color: jaune et brun

monkey:
  text: singe
  gender: m
  article: le
  accepted: [macaque]
  syllables: 1
  firstSound: s
  lastSound: ʒ
  rhyme: linge
  describe: Un animal grimpeur qui aime les bananes.
  sentence: Au zoo, il fait des grimaces aux visiteurs.
  phrase: Malin comme un…
  answers:
    location: dans la jungle
    action: ça grimpe aux arbres
    goesWith: des bananes
    feel: poilu

gorilla:
  text: gorille
  gender: m
  article: le
  syllables: 2
  firstSound: g
  lastSound: j
  rhyme: chenille
  describe: Le plus grand et le plus fort des singes.
  sentence: Il vit en famille dans les forêts africaines.
  phrase: Se frapper la poitrine comme un…
  answers:
    category: un grand singe
    color: noir
    source: d'Afrique
    size: très gros

camel:
  text: chameau
  gender: m
  article: le
  syllables: 2
  firstSound: ʃ
  lastSound: o
  rhyme: marteau
  describe: L'animal du désert à deux bosses.
  sentence: Il avance en caravane à travers les dunes.
  phrase: Traverser le désert à dos de…
  answers:
    location: dans le désert
    parts: deux bosses
    color: beige
    action: ça porte des charges

cheetah:
  text: guépard
  gender: m
  article: le
  syllables: 2
  firstSound: g
  lastSound: r
  rhyme: guitare
  describe: Le félin tacheté le plus rapide du monde.
  sentence: Il rattrape les gazelles à la course.
  phrase: Le félin champion de vitesse, c'est le…
  answers:
    category: un félin
    action: ça court très vite
    location: dans la savane
    color: jaune à taches noires

rhinoceros:
  text: rhinocéros
  gender: m
  article: le
  syllables: 4
  firstSound: r
  lastSound: s
  rhyme: brosse
  describe: Un gros animal avec une corne sur le nez.
  sentence: Dans la savane, il charge tête baissée.
  phrase: Les braconniers recherchent la corne du…
  answers:
    parts: une corne
    color: gris
    size: très gros
    location: dans la savane

squirrel:
  text: écureuil
  gender: m
  article: l'
  syllables: 3
  firstSound: e
  lastSound: j
  rhyme: feuille
  describe: Un rongeur roux à la queue en panache.
  sentence: Au parc, il file le long des troncs.
  phrase: Il grignote une noisette, ce joli…
  answers:
    category: un rongeur
    color: roux
    location: dans les arbres
    goesWith: des noisettes

buffalo:
  text: bison
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: õ
  rhyme: ballon
  describe: Un grand bovin bossu des plaines d'Amérique.
  sentence: Son troupeau fait trembler la prairie.
  phrase: Dans l'Ouest américain, on chassait le…
  answers:
    source: d'Amérique
    parts: une bosse, des cornes
    color: marron
    size: très gros

hedgehog:
  text: hérisson
  gender: m
  article: le
  syllables: 3
  firstSound: e
  lastSound: õ
  rhyme: ballon
  describe: Un petit animal couvert de piquants.
  sentence: Le soir, il mange les limaces du jardin.
  phrase: Se rouler en boule comme un…
  answers:
    feel: piquant
    location: au jardin
    action: ça se met en boule
    when: la nuit

kangaroo:
  text: kangourou
  gender: m
  article: le
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: genou
  describe: Un animal d'Australie qui avance par bonds.
  sentence: La mère porte son petit dans une poche.
  phrase: Faire des bonds comme un…
  answers:
    source: d'Australie
    action: ça bondit
    parts: une poche
    category: un marsupial

koala:
  text: koala
  gender: m
  article: le
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: chocolat
  describe: Un animal gris d'Australie qui mange de l'eucalyptus.
  sentence: Il dort presque toute la journée.
  phrase: Accroché à son eucalyptus, le…
  answers:
    source: d'Australie
    color: gris
    location: dans les arbres
    appearance: à une peluche

moose:
  text: élan
  gender: m
  article: l'
  accepted: [orignal]
  syllables: 2
  firstSound: e
  lastSound: ã
  rhyme: volant
  describe: Un très grand cerf du Nord, aux bois plats.
  sentence: En Suède, des panneaux annoncent son passage.
  phrase: Dans le Grand Nord, renne, caribou ou…
  answers:
    parts: de larges bois
    source: du Grand Nord
    location: en forêt
    size: très gros

panda:
  text: panda
  gender: m
  article: le
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: chocolat
  describe: Un ours noir et blanc de Chine.
  sentence: Au zoo, on fait la queue pour le voir.
  phrase: Le bambou est le repas du…
  answers:
    color: noir et blanc
    source: de Chine
    goesWith: du bambou
    appearance: à une peluche

polar-bear:
  text: ours polaire
  gender: m
  article: l'
  accepted: [ours blanc, ours]
  syllables: 3
  firstSound: u
  lastSound: r
  rhyme: rivière
  describe: Le grand carnivore blanc de la banquise.
  sentence: Il guette les phoques au bord de la glace.
  phrase: Sur la banquise marche un énorme…
  answers:
    color: blanc
    location: sur la banquise
    action: ça chasse les phoques
    size: très gros

bat:
  text: chauve-souris
  gender: f
  article: la
  syllables: 3
  firstSound: ʃ
  lastSound: i
  rhyme: tapis
  describe: Un petit mammifère qui vole la nuit.
  sentence: Les soirs d'été, elle chasse les moustiques.
  phrase: Dormir la tête en bas, comme une…
  answers:
    when: la nuit
    location: dans les grottes
    action: ça vole
    category: un mammifère

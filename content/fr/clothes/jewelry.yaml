ring:
  text: bague
  gender: f
  article: la
  syllables: 1
  firstSound: b
  lastSound: g
  rhyme: vague
  describe: Un bijou qui se porte au doigt.
  sentence: On l'offre pour les fiançailles.
  phrase: Un diamant brille sur sa…
  answers:
    category: un bijou
    wear: au doigt
    material: en or
    parts: un anneau, une pierre

necklace:
  text: collier
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: panier
  describe: Un bijou qui fait le tour du cou.
  sentence: On attache son fermoir sur la nuque.
  phrase: Enfiler des perles pour faire un…
  answers:
    category: un bijou
    wear: autour du cou
    material: en perles
    location: dans un écrin

earrings:
  text: boucles d'oreilles
  gender: f
  article: les
  accepted: [boucles]
  syllables: 4
  firstSound: b
  lastSound: j
  rhyme: soleil
  describe: Deux bijoux accrochés aux lobes.
  sentence: Elles se balancent quand on tourne la tête.
  phrase: Les créoles sont de grandes…
  answers:
    category: des bijoux
    wear: aux lobes
    material: en or
    action: ça brille

watch:
  text: montre
  gender: f
  article: la
  syllables: 1
  firstSound: m
  lastSound: r
  rhyme: rencontre
  describe: Elle donne l'heure au poignet.
  sentence: On y jette un œil en attendant le bus.
  phrase: Dans le sens des aiguilles d'une…
  answers:
    function: à donner l'heure
    wear: au poignet
    parts: un cadran, un bracelet
    source: de Suisse

crown:
  text: couronne
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: n
  rhyme: téléphone
  describe: Le cercle d'or sur la tête des rois.
  sentence: Celui qui trouve la fève en reçoit une.
  phrase: La reine porte une…
  answers:
    wear: sur la tête
    material: en or
    who: les rois
    goesWith: un trône

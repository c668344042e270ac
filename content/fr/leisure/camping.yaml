tent:
  text: tente
  gender: f
  article: la
  syllables: 1
  firstSound: t
  lastSound: t
  rhyme: plante
  describe: Un abri de toile pour camper.
  sentence: On plante ses piquets avant la nuit.
  phrase: Au camping, on dort sous la…
  answers:
    function: à camper
    material: en toile
    parts: une toile, des piquets
    when: en vacances

lantern:
  text: lanterne
  gender: f
  article: la
  accepted: [lampe à pétrole, lampe-tempête]
  syllables: 2
  firstSound: l
  lastSound: n
  rhyme: caserne
  describe: Une flamme sous verre, qu'on porte par une anse.
  sentence: Autrefois, elle éclairait le chemin de l'étable.
  phrase: Le veilleur de nuit lève sa…
  answers:
    function: à éclairer
    when: la nuit
    parts: une anse, une mèche
    smell: le pétrole

compass:
  text: boussole
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: l
  rhyme: bol
  describe: Un cadran dont l'aiguille indique le nord.
  sentence: En forêt, on la pose sur la carte.
  phrase: S'orienter avec une carte et une…
  answers:
    function: à trouver le nord
    parts: un cadran, une aiguille
    who: les randonneurs
    shape: rond

fishing-rod:
  text: canne à pêche
  gender: f
  article: la
  accepted: [canne]
  syllables: 3
  firstSound: k
  lastSound: ʃ
  rhyme: flèche
  describe: Une longue tige à moulinet pour attraper des poissons.
  sentence: Elle plie quand ça mord.
  phrase: Pour taquiner la truite, prendre sa…
  answers:
    function: à attraper des poissons
    parts: un moulinet, un fil
    location: au bord de l'eau
    shape: long et fin

hook:
  text: hameçon
  gender: m
  article: l'
  syllables: 2
  firstSound: a
  lastSound: õ
  rhyme: poisson
  describe: Le petit crochet au bout de la ligne.
  sentence: On le retire doucement de la bouche du poisson.
  phrase: Accrochez l'asticot à votre…
  answers:
    function: à attraper des poissons
    shape: en crochet
    feel: pointu
    goesWith: un asticot

hammock:
  text: hamac
  gender: m
  article: le
  syllables: 2
  firstSound: a
  lastSound: k
  rhyme: sac
  describe: Un lit de toile suspendu entre deux arbres.
  sentence: L'été, on s'y balance à l'ombre.
  phrase: Sous les palmiers, faire la sieste dans un…
  answers:
    function: à faire la sieste
    material: en toile
    location: entre deux arbres
    action: ça se balance

cooler:
  text: glacière
  gender: f
  article: la
  syllables: 2
  firstSound: g
  lastSound: r
  rhyme: rivière
  describe: Une caisse portable qui garde le pique-nique au frais.
  sentence: On la charge dans le coffre pour la plage.
  phrase: Au camping, les boissons sont dans la…
  answers:
    function: à garder au frais
    when: en pique-nique
    material: en plastique
    parts: un couvercle, des poignées

tractor:
  text: tracteur
  gender: m
  article: le
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: radiateur
  describe: Le véhicule de ferme à grosses roues.
  sentence: On roule lentement derrière lui, à la campagne.
  phrase: Le fermier laboure avec son…
  answers:
    function: à labourer
    location: dans les champs
    who: les agriculteurs
    parts: de grosses roues

bulldozer:
  text: bulldozer
  gender: m
  article: le
  syllables: 3
  firstSound: b
  lastSound: r
  rhyme: rivière
  describe: Un engin à chenilles qui pousse la terre.
  sentence: Il aplanit le terrain avant les travaux.
  phrase: Tout raser au…
  answers:
    category: un engin
    location: sur un chantier
    color: jaune
    parts: une lame, des chenilles

crane:
  text: grue
  gender: f
  article: la
  syllables: 1
  firstSound: g
  lastSound: y
  rhyme: tortue
  describe: Un très haut engin qui soulève les charges.
  sentence: Sa flèche tourne au-dessus des immeubles en construction.
  phrase: Sur le chantier se dresse une…
  answers:
    function: à soulever des charges
    location: sur un chantier
    size: très haut
    parts: une flèche, un crochet

forklift:
  text: chariot élévateur
  gender: m
  article: le
  syllables: 6
  firstSound: ʃ
  lastSound: r
  rhyme: tracteur
  describe: Un petit engin à fourche pour les palettes.
  sentence: Il circule dans les allées de l'entrepôt.
  phrase: Soulever les palettes avec un…
  answers:
    category: un engin
    function: à soulever des palettes
    location: dans un entrepôt
    parts: une fourche, quatre roues

train:
  text: train
  gender: m
  article: le
  accepted: [locomotive]
  syllables: 1
  firstSound: t
  lastSound: ẽ
  rhyme: lapin
  describe: Une suite de wagons sur des rails.
  sentence: On l'attend sur le quai.
  phrase: À la gare, on prend le…
  answers:
    location: à la gare
    parts: des wagons
    function: à voyager
    noise: ça siffle

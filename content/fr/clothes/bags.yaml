purse:
  text: sac à main
  gender: m
  article: le
  accepted: [sac]
  syllables: 3
  firstSound: s
  lastSound: ẽ
  rhyme: lapin
  describe: L'accessoire où une femme transporte ses affaires.
  sentence: Les clés se cachent toujours tout au fond.
  phrase: La dame fouille dans son…
  answers:
    material: en cuir
    wear: au bras
    parts: une anse, un fermoir
    function: à transporter ses affaires

backpack:
  text: sac à dos
  gender: m
  article: le
  accepted: [sac]
  syllables: 3
  firstSound: s
  lastSound: o
  rhyme: marteau
  describe: Un bagage à deux bretelles.
  sentence: On y glisse la gourde et le pique-nique.
  phrase: Le randonneur porte un gros…
  answers:
    wear: sur les épaules
    who: les randonneurs
    parts: des bretelles, des poches
    function: à transporter ses affaires

wallet:
  text: portefeuille
  gender: m
  article: le
  syllables: 3
  firstSound: p
  lastSound: j
  rhyme: écureuil
  describe: Un étui pliant pour les billets et les papiers.
  sentence: Dans le métro, on craint de se le faire voler.
  phrase: Sortir un billet de son…
  answers:
    material: en cuir
    location: dans la poche
    function: à ranger les billets
    shape: rectangulaire

briefcase:
  text: mallette
  gender: f
  article: la
  accepted: [attaché-case, porte-documents]
  syllables: 2
  firstSound: m
  lastSound: t
  rhyme: fourchette
  describe: Une petite valise plate pour les dossiers.
  sentence: Dans les films, elle est pleine de billets.
  phrase: L'homme d'affaires ouvre sa…
  answers:
    material: en cuir
    who: les hommes d'affaires
    function: à transporter des dossiers
    parts: une poignée, deux fermoirs

toilet:
  text: toilettes
  gender: f
  article: les
  accepted: [cabinets, cuvette]
  syllables: 2
  firstSound: t
  lastSound: t
  rhyme: fourchette
  describe: Le siège avec une chasse d'eau.
  sentence: Au restaurant, elles sont souvent au fond du couloir.
  phrase: Une envie pressante ? Allez aux…
  answers:
    function: à faire ses besoins
    parts: un abattant, une chasse
    color: blanc
    material: en faïence

bathtub:
  text: baignoire
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: r
  rhyme: miroir
  describe: Une grande cuve où l'on se lave allongé.
  sentence: On s'y détend dans la mousse.
  phrase: Faire couler l'eau chaude dans la…
  answers:
    function: à se laver
    shape: long et creux
    goesWith: de la mousse
    material: en fonte émaillée

shower:
  text: douche
  gender: f
  article: la
  syllables: 1
  firstSound: d
  lastSound: ʃ
  rhyme: mouche
  describe: On s'y lave debout, sous un jet d'eau.
  sentence: Après le sport, elle fait du bien.
  phrase: Chanter sous la…
  answers:
    function: à se laver
    location: dans la salle de bains
    parts: un pommeau, un robinet
    when: le matin

sink:
  text: lavabo
  gender: m
  article: le
  syllables: 3
  firstSound: l
  lastSound: o
  rhyme: marteau
  describe: La cuvette à robinet de la salle de bains.
  sentence: On se brosse les dents juste au-dessus.
  phrase: Se rincer les mains au…
  answers:
    location: dans la salle de bains
    material: en faïence
    parts: un robinet, une cuvette
    color: blanc

faucet:
  text: robinet
  gender: m
  article: le
  syllables: 3
  firstSound: r
  lastSound: ɛ
  rhyme: balai
  describe: On le tourne pour faire couler l'eau.
  sentence: Quand il goutte, on change son joint.
  phrase: L'eau coule, fermez le…
  answers:
    function: à faire couler l'eau
    material: en métal
    location: sur l'évier
    action: ça goutte parfois

towel:
  text: serviette
  gender: f
  article: la
  accepted: [serviette de bain]
  syllables: 2
  firstSound: s
  lastSound: t
  rhyme: assiette
  describe: Un linge en éponge pour se sécher.
  sentence: À la plage, on l'étale sur le sable.
  phrase: Après la douche, s'essuyer avec une…
  answers:
    function: à se sécher
    material: en éponge
    location: dans la salle de bains
    feel: doux

plunger:
  text: ventouse
  gender: f
  article: la
  accepted: [déboucheur]
  syllables: 2
  firstSound: v
  lastSound: z
  rhyme: pelouse
  describe: Une cloche en caoutchouc au bout d'un manche.
  sentence: On pompe avec, et l'eau s'écoule enfin.
  phrase: Évier bouché ? Prenez la…
  answers:
    function: à dégager les tuyaux
    material: en caoutchouc
    who: le plombier
    shape: en cloche

drain:
  text: bonde
  gender: f
  article: la
  accepted: [siphon, évacuation]
  syllables: 1
  firstSound: b
  lastSound: d
  rhyme: seconde
  describe: Le trou par où s'écoule l'eau de la douche.
  sentence: Les cheveux finissent par la boucher.
  phrase: L'eau du bain part par la…
  answers:
    location: au fond de la douche
    shape: rond
    material: en métal
    function: à laisser partir l'eau

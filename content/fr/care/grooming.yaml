comb:
  text: peigne
  gender: m
  article: le
  syllables: 1
  firstSound: p
  lastSound: ɲ
  rhyme: châtaigne
  describe: Un objet plat à dents, pour se coiffer.
  sentence: Il sert à tracer une raie bien droite.
  phrase: Se donner un coup de…
  answers:
    function: à se coiffer
    parts: une rangée de dents
    location: dans la salle de bains
    shape: plat

hairbrush:
  text: brosse
  gender: f
  article: la
  accepted: [brosse à cheveux]
  syllables: 1
  firstSound: b
  lastSound: s
  rhyme: rhinocéros
  describe: Un objet à manche et à picots, pour se coiffer.
  sentence: Le matin, elle vient à bout des nœuds.
  phrase: Démêler ses cheveux avec une…
  answers:
    function: à se coiffer
    parts: un manche, des picots
    location: dans la salle de bains
    material: en bois

hair-dryer:
  text: sèche-cheveux
  gender: m
  article: le
  accepted: [séchoir]
  syllables: 3
  firstSound: s
  lastSound: ø
  rhyme: pneu
  describe: L'appareil du coiffeur qui souffle de l'air chaud.
  sentence: On le branche en sortant de la douche.
  phrase: Tête mouillée ? Vite, un coup de…
  answers:
    action: ça souffle de l'air chaud
    who: le coiffeur
    location: dans la salle de bains
    when: après le shampoing

razor:
  text: rasoir
  gender: m
  article: le
  syllables: 2
  firstSound: r
  lastSound: r
  rhyme: miroir
  describe: Un instrument à lames qui coupe la barbe.
  sentence: Le matin, il glisse sur la mousse.
  phrase: Coupant comme une lame de…
  answers:
    function: à couper la barbe
    parts: des lames, un manche
    location: dans la salle de bains
    goesWith: de la mousse

tweezers:
  text: pince à épiler
  gender: f
  article: la
  accepted: [pince]
  syllables: 5
  firstSound: p
  lastSound: e
  rhyme: café
  describe: Un petit instrument pour arracher les poils.
  sentence: Elle sert aussi à retirer une écharde.
  phrase: Affiner ses sourcils avec une…
  answers:
    function: à arracher les poils
    material: en métal
    size: petit
    location: dans la trousse de toilette

nail-clippers:
  text: coupe-ongles
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: l
  nearRhyme: oncle
  describe: Un petit instrument de manucure, avec un levier.
  sentence: Après le bain, il claque au bout des orteils.
  phrase: Pour la manucure, une lime et un…
  answers:
    function: à la manucure
    material: en métal
    noise: ça claque
    goesWith: une lime

lipstick:
  text: rouge à lèvres
  gender: m
  article: le
  syllables: 3
  firstSound: r
  lastSound: r
  rhyme: chèvre
  describe: Un bâton de maquillage pour la bouche.
  sentence: Il laisse une trace sur le verre.
  phrase: Sur la bouche, elle met du…
  answers:
    category: du maquillage
    wear: sur la bouche
    shape: en bâton
    location: dans le sac à main

nail-polish:
  text: vernis
  gender: m
  article: le
  accepted: [vernis à ongles]
  syllables: 2
  firstSound: v
  lastSound: i
  rhyme: tapis
  describe: Un liquide brillant qui colore les ongles.
  sentence: On souffle dessus pour qu'il sèche.
  phrase: Sur les ongles, deux couches de…
  answers:
    category: du maquillage
    wear: sur les ongles
    parts: un flacon, un pinceau
    smell: une odeur forte

mascara:
  text: mascara
  gender: m
  article: le
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: bras
  describe: Le maquillage qui noircit les cils.
  sentence: Il coule quand on pleure.
  phrase: Pour allonger ses cils, elle met du…
  answers:
    category: du maquillage
    wear: sur les cils
    color: noir
    parts: un tube, une brosse

perfume:
  text: parfum
  gender: m
  article: le
  accepted: [eau de toilette]
  syllables: 2
  firstSound: p
  lastSound: ẽ
  rhyme: brun
  describe: Un liquide qu'on vaporise pour sentir bon.
  sentence: On en met une goutte derrière l'oreille.
  phrase: Offrir un joli flacon de…
  answers:
    smell: les fleurs
    wear: dans le cou
    location: dans un flacon
    function: à sentir bon

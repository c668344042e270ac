broom:
  text: balai
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: ɛ
  rhyme: briquet
  describe: Une brosse à long manche pour le sol.
  sentence: La sorcière s'envole dessus.
  phrase: Des miettes ? Passez un coup de…
  answers:
    function: à nettoyer le sol
    parts: un manche, des poils
    goesWith: une pelle
    location: dans le placard

mop:
  text: serpillière
  gender: f
  article: la
  accepted: [balai à franges]
  syllables: 3
  firstSound: s
  lastSound: r
  rhyme: rivière
  describe: Une toile mouillée pour laver le sol.
  sentence: On l'essore au-dessus du seau.
  phrase: Sur le carrelage, passer la…
  answers:
    function: à laver le sol
    feel: humide
    goesWith: un seau
    location: dans le placard

bucket:
  text: seau
  gender: m
  article: le
  syllables: 1
  firstSound: s
  lastSound: o
  rhyme: marteau
  describe: Un récipient à anse pour porter de l'eau.
  sentence: On le place sous la fuite.
  phrase: Tremper la serpillière dans le…
  answers:
    function: à porter de l'eau
    parts: une anse
    material: en métal
    goesWith: une serpillière

vacuum:
  text: aspirateur
  gender: m
  article: l'
  syllables: 4
  firstSound: a
  lastSound: r
  rhyme: tracteur
  describe: L'appareil qui avale la poussière.
  sentence: Son bruit fait fuir le chat.
  phrase: Pour la moquette, branchez votre…
  answers:
    category: un appareil ménager
    function: à enlever la poussière
    noise: ça vrombit
    parts: un tuyau, un sac

dustpan:
  text: pelle à poussière
  gender: f
  article: la
  accepted: [pelle]
  syllables: 4
  firstSound: p
  lastSound: r
  rhyme: rivière
  describe: Le petit plateau à manche qui recueille les balayures.
  sentence: On la vide dans la poubelle.
  phrase: Une balayette et une…
  answers:
    function: à ramasser les miettes
    goesWith: une balayette
    material: en plastique
    location: dans le placard

sponge:
  text: éponge
  gender: f
  article: l'
  syllables: 2
  firstSound: e
  lastSound: ʒ
  rhyme: mensonge
  describe: Un bloc mou qui absorbe l'eau.
  sentence: Son côté vert gratte les casseroles.
  phrase: Essuyer la table avec une…
  answers:
    function: à faire la vaisselle
    feel: mou
    location: sur l'évier
    color: jaune et vert

squeegee:
  text: raclette
  gender: f
  article: la
  syllables: 2
  firstSound: r
  lastSound: t
  rhyme: fourchette
  describe: Une lame de caoutchouc pour essuyer les vitres.
  sentence: On la passe sur la paroi de douche.
  phrase: Le laveur de carreaux passe sa…
  answers:
    function: à nettoyer les vitres
    material: en caoutchouc
    noise: ça couine
    parts: une lame, un manche

trash-can:
  text: poubelle
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: l
  rhyme: échelle
  describe: Le récipient où l'on met les ordures.
  sentence: On la sort la veille du ramassage.
  phrase: C'est bon à jeter à la…
  answers:
    function: à jeter les déchets
    smell: mauvais
    parts: un couvercle, des poignées
    who: les éboueurs

spray-bottle:
  text: vaporisateur
  gender: m
  article: le
  accepted: [pulvérisateur, spray]
  syllables: 5
  firstSound: v
  lastSound: r
  rhyme: tracteur
  describe: Un flacon à gâchette qui projette de fines gouttes.
  sentence: Deux pressions sur la vitre, puis on essuie.
  phrase: Humidifier les plantes avec un…
  answers:
    function: à projeter des gouttelettes
    parts: un flacon, une gâchette
    material: en plastique
    when: pendant le ménage

feather-duster:
  text: plumeau
  gender: m
  article: le
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: marteau
  describe: Une touffe légère sur un manche, pour épousseter.
  sentence: Il passe en douceur entre les bibelots.
  phrase: Faire la poussière d'un coup de…
  answers:
    function: à enlever la poussière
    feel: doux
    when: pendant le ménage
    location: dans le placard

flyswatter:
  text: tapette à mouches
  gender: f
  article: la
  accepted: [tapette]
  syllables: 4
  firstSound: t
  lastSound: ʃ
  rhyme: douche
  describe: Une palette souple pour écraser les insectes.
  sentence: L'été, elle claque sur la toile cirée.
  phrase: Ça bourdonne ! Passez-moi la…
  answers:
    function: à écraser les insectes
    material: en plastique
    when: en été
    noise: ça claque

mousetrap:
  text: piège à souris
  gender: m
  article: le
  accepted: [tapette, souricière, piège]
  syllables: 4
  firstSound: p
  lastSound: i
  rhyme: tapis
  describe: Une planchette à ressort qui attrape les rongeurs.
  sentence: La nuit, on l'entend claquer au grenier.
  phrase: Contre les rongeurs, on pose un…
  answers:
    function: à attraper les rongeurs
    goesWith: du fromage
    parts: une planchette, un ressort
    location: au grenier

washing-machine:
  text: machine à laver
  gender: f
  article: la
  accepted: [lave-linge]
  syllables: 5
  firstSound: m
  lastSound: e
  rhyme: café
  describe: L'appareil à tambour qui nettoie les vêtements.
  sentence: Elle tremble pendant l'essorage.
  phrase: Mettre le linge sale dans la…
  answers:
    category: un appareil ménager
    parts: un tambour, un hublot
    goesWith: de la lessive
    action: ça tourne

iron:
  text: fer à repasser
  gender: m
  article: le
  accepted: [fer]
  syllables: 5
  firstSound: f
  lastSound: e
  rhyme: café
  describe: L'appareil chaud qui défroisse le linge.
  sentence: Il crache de la vapeur sur les cols.
  phrase: Chemise froissée ? Branchez le…
  answers:
    function: à défroisser le linge
    feel: brûlant
    parts: une semelle, une poignée
    action: ça fait de la vapeur

ironing-board:
  text: planche à repasser
  gender: f
  article: la
  accepted: [table à repasser]
  syllables: 5
  firstSound: p
  lastSound: e
  rhyme: café
  describe: Un long support pliant pour défroisser le linge.
  sentence: On l'installe devant la télévision, avec les chemises.
  phrase: Brancher le fer et déplier la…
  answers:
    function: à défroisser le linge
    goesWith: un fer
    parts: une housse, des pieds
    shape: long et plat

clothespin:
  text: pince à linge
  gender: f
  article: la
  accepted: [épingle à linge, pince]
  syllables: 3
  firstSound: p
  lastSound: ʒ
  rhyme: singe
  describe: Une petite attache à ressort pour étendre la lessive.
  sentence: Elle retient les draps quand le vent souffle.
  phrase: Accrocher la chaussette avec une…
  answers:
    function: à étendre la lessive
    material: en bois
    parts: deux branches, un ressort
    size: petit

clothesline:
  text: corde à linge
  gender: f
  article: la
  accepted: [fil à linge, étendoir]
  syllables: 3
  firstSound: k
  lastSound: ʒ
  rhyme: singe
  describe: Un câble tendu dehors pour sécher la lessive.
  sentence: On court la vider quand il pleut.
  phrase: Étendre les draps sur la…
  answers:
    function: à sécher la lessive
    location: au jardin
    goesWith: des pinces
    shape: long et fin

basket:
  text: panier
  gender: m
  article: le
  accepted: [corbeille]
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: pied
  describe: Un récipient en osier, avec une anse.
  sentence: On le remplit de légumes au marché.
  phrase: Mettre tous ses œufs dans le même…
  answers:
    material: en osier
    parts: une anse
    function: à porter les courses
    location: au marché

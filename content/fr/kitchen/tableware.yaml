plate:
  text: assiette
  gender: f
  article: l'
  syllables: 2
  firstSound: a
  lastSound: t
  rhyme: fourchette
  describe: La vaisselle ronde et plate où l'on mange.
  sentence: On la sauce avec un morceau de pain.
  phrase: Plate ou creuse, votre…
  answers:
    category: de la vaisselle
    shape: rond et plat
    material: en porcelaine
    location: sur la table

bowl:
  text: bol
  gender: m
  article: le
  syllables: 1
  firstSound: b
  lastSound: l
  rhyme: boussole
  describe: Un récipient rond et creux, tenu à deux mains.
  sentence: En Bretagne, on y peint son prénom.
  phrase: Boire son café au lait dans un…
  answers:
    category: de la vaisselle
    shape: rond et creux
    when: au petit déjeuner
    material: en faïence

cup:
  text: tasse
  gender: f
  article: la
  syllables: 1
  firstSound: t
  lastSound: s
  rhyme: glace
  describe: Un petit récipient à anse pour le café.
  sentence: On la repose sur sa soucoupe.
  phrase: Du thé ? Oui, une petite…
  answers:
    category: de la vaisselle
    material: en porcelaine
    goesWith: une soucoupe
    function: à boire le café

glass:
  text: verre
  gender: m
  article: le
  syllables: 1
  firstSound: v
  lastSound: r
  rhyme: rivière
  describe: Un récipient transparent dans lequel on boit.
  sentence: On le fait tinter pour trinquer.
  phrase: À votre santé ! Levons notre…
  answers:
    function: à boire
    color: transparent
    location: sur la table
    feel: lisse

pitcher:
  text: pichet
  gender: m
  article: le
  accepted: [cruche, carafe, broc]
  syllables: 2
  firstSound: p
  lastSound: ɛ
  rhyme: balai
  describe: Un pot à anse et à bec, pour servir à boire.
  sentence: À la cantine, on va le remplir d'eau.
  phrase: Le vin, en bouteille ou en…
  answers:
    function: à servir à boire
    parts: un bec, une anse
    location: sur la table
    material: en faïence

teapot:
  text: théière
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: rivière
  describe: Un pot à bec où les feuilles infusent.
  sentence: Les Anglais l'ébouillantent avant de la remplir.
  phrase: Laisser infuser cinq minutes dans la…
  answers:
    function: à faire infuser
    parts: un bec, une anse
    material: en porcelaine
    goesWith: des tasses

napkin:
  text: serviette de table
  gender: f
  article: la
  accepted: [serviette]
  syllables: 4
  firstSound: s
  lastSound: l
  rhyme: sable
  describe: Le carré de tissu pour s'essuyer la bouche.
  sentence: Au restaurant, on la déplie sur ses genoux.
  phrase: S'essuyer les lèvres avec sa…
  answers:
    function: à s'essuyer la bouche
    material: en tissu
    when: pendant le repas
    goesWith: une nappe

tray:
  text: plateau
  gender: m
  article: le
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: marteau
  describe: Un support à rebords pour porter les verres.
  sentence: À la cantine, on le fait glisser jusqu'à la caisse.
  phrase: Le petit déjeuner servi sur un…
  answers:
    function: à porter la vaisselle
    shape: rectangulaire
    who: le serveur
    material: en bois

straw:
  text: paille
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: j
  rhyme: médaille
  describe: Un tube fin pour aspirer une boisson.
  sentence: Les enfants soufflent dedans pour faire des bulles.
  phrase: Siroter sa grenadine avec une…
  answers:
    function: à boire
    shape: long et fin
    location: dans un verre
    goesWith: une grenadine

chopsticks:
  text: baguettes
  gender: f
  article: les
  syllables: 2
  firstSound: b
  lastSound: t
  rhyme: fourchette
  describe: Deux tiges qui servent de couverts en Asie.
  sentence: Attraper le riz avec elles demande de l'adresse.
  phrase: Les Chinois mangent avec des…
  answers:
    function: à manger
    material: en bois
    source: d'Asie
    goesWith: du riz

fork:
  text: fourchette
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: t
  rhyme: assiette
  describe: Le couvert à quatre dents.
  sentence: On la place à gauche de l'assiette.
  phrase: Un couteau et une…
  answers:
    category: un couvert
    function: à piquer les aliments
    material: en métal
    parts: un manche, quatre dents

knife:
  text: couteau
  gender: m
  article: le
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: marteau
  describe: Un ustensile avec une lame et un manche.
  sentence: Le boucher l'aiguise chaque matin.
  phrase: Une fourchette et un…
  answers:
    function: à trancher
    parts: une lame, un manche
    location: dans la cuisine
    feel: tranchant

spoon:
  text: cuillère
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: r
  rhyme: rivière
  describe: Le couvert creux pour manger la soupe.
  sentence: On la tourne dans son café.
  phrase: Manger son yaourt à la petite…
  answers:
    category: un couvert
    function: à manger la soupe
    material: en métal
    shape: ovale et creux

baseball:
  text: balle
  gender: f
  article: la
  accepted: [balle de baseball]
  syllables: 1
  firstSound: b
  lastSound: l
  rhyme: cheval
  describe: Une petite boule qu'on lance pour jouer.
  sentence: Le chien adore la rapporter.
  phrase: Se renvoyer la…
  answers:
    shape: rond
    material: en cuir
    function: à jouer
    goesWith: une batte

basketball:
  text: ballon de basket
  gender: m
  article: le
  accepted: [ballon]
  syllables: 5
  firstSound: b
  lastSound: t
  rhyme: fourchette
  describe: Orange et rond, on le lance dans un panier.
  sentence: Il rebondit sur le parquet du gymnase.
  phrase: Marquer un panier avec le…
  answers:
    color: orange
    shape: rond
    action: ça rebondit
    location: au gymnase

football:
  text: ballon de rugby
  gender: m
  article: le
  accepted: [ballon ovale, ballon de football américain, ballon]
  syllables: 5
  firstSound: b
  lastSound: i
  rhyme: tapis
  describe: Ovale, il passe de main en main pendant le match.
  sentence: Il sort de la mêlée couvert de boue.
  phrase: Pour marquer l'essai, aplatir le…
  answers:
    shape: ovale
    material: en cuir
    location: au stade
    function: à marquer des essais

soccer-ball:
  text: ballon de foot
  gender: m
  article: le
  accepted: [ballon de football, ballon]
  syllables: 4
  firstSound: b
  lastSound: t
  rhyme: route
  describe: Rond, noir et blanc, il se joue au pied.
  sentence: Le gardien plonge pour l'arrêter.
  phrase: Marquer un but avec le…
  answers:
    shape: rond
    color: noir et blanc
    location: au stade
    function: à marquer des buts

baseball-bat:
  text: batte
  gender: f
  article: la
  accepted: [batte de baseball]
  syllables: 1
  firstSound: b
  lastSound: t
  rhyme: tomate
  describe: Un gros bâton de sport pour frapper la balle.
  sentence: Le joueur américain la tient à deux mains.
  phrase: Frapper la balle d'un coup de…
  answers:
    material: en bois
    function: à frapper la balle
    source: d'Amérique
    shape: allongé

racket:
  text: raquette
  gender: f
  article: la
  syllables: 2
  firstSound: r
  lastSound: t
  rhyme: fourchette
  describe: Un cadre à cordes pour renvoyer la balle.
  sentence: Le joueur furieux la jette sur le court.
  phrase: Jouer au tennis avec une…
  answers:
    function: à jouer au tennis
    parts: un manche, des cordes
    goesWith: une balle
    shape: ovale

golf-club:
  text: club de golf
  gender: m
  article: le
  accepted: [club, canne de golf]
  syllables: 3
  firstSound: k
  lastSound: f
  describe: Une tige métallique pour envoyer la balle dans le trou.
  sentence: Le joueur en change tout au long du parcours.
  phrase: Pour les dix-huit trous, prendre son…
  answers:
    function: à frapper la balle
    material: en métal
    shape: long et fin
    goesWith: une petite balle blanche

hockey-stick:
  text: crosse
  gender: f
  article: la
  accepted: [crosse de hockey]
  syllables: 1
  firstSound: k
  lastSound: s
  rhyme: brosse
  describe: Le bâton recourbé des joueurs de hockey.
  sentence: Elle claque sur la glace pendant le match.
  phrase: Pousser le palet avec sa…
  answers:
    function: à pousser le palet
    location: à la patinoire
    shape: long et recourbé
    material: en bois

bowling-pins:
  text: quilles
  gender: f
  article: les
  syllables: 1
  firstSound: k
  lastSound: j
  rhyme: chenille
  describe: Des pièces dressées qu'on renverse avec une boule.
  sentence: Un bon lancer les abat toutes d'un coup.
  phrase: Comme un chien dans un jeu de…
  answers:
    goesWith: une boule
    appearance: à des bouteilles
    color: rouge et blanc
    action: ça tombe

pool-table:
  text: billard
  gender: m
  article: le
  accepted: [table de billard]
  syllables: 2
  firstSound: b
  lastSound: r
  rhyme: guitare
  describe: Un jeu de boules sur une table verte.
  sentence: On se penche pour viser la boule blanche.
  phrase: Sur le tapis vert, une partie de…
  answers:
    category: un jeu
    location: au bistrot
    parts: tapis, boules et queues
    color: vert

whistle:
  text: sifflet
  gender: m
  article: le
  syllables: 2
  firstSound: s
  lastSound: ɛ
  rhyme: balai
  describe: L'arbitre souffle dedans.
  sentence: Le chef de gare s'en sert au départ.
  phrase: Le match commence au coup de…
  answers:
    who: l'arbitre
    noise: un son aigu
    material: en métal
    wear: autour du cou

trophy:
  text: coupe
  gender: f
  article: la
  accepted: [trophée]
  syllables: 1
  firstSound: k
  lastSound: p
  rhyme: soupe
  describe: Un grand vase doré remis au vainqueur.
  sentence: Le capitaine la soulève devant les supporters.
  phrase: En finale, on a gagné la…
  answers:
    category: une récompense
    color: doré
    parts: un socle, deux anses
    when: après la victoire

medal:
  text: médaille
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: j
  rhyme: paille
  describe: Une récompense ronde au bout d'un ruban.
  sentence: Elle est d'or, d'argent ou de bronze.
  phrase: Sur le podium, il reçoit sa…
  answers:
    category: une récompense
    wear: autour du cou
    material: en or
    shape: rond et plat

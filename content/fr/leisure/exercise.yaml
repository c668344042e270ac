helmet:
  text: casque
  gender: m
  article: le
  syllables: 1
  firstSound: k
  lastSound: k
  rhyme: masque
  describe: Une coque dure qui protège la tête.
  sentence: On l'attache sous le menton.
  phrase: Pour protéger son crâne, on porte un…
  answers:
    function: à protéger la tête
    wear: sur la tête
    feel: dur
    who: les sportifs

dumbbell:
  text: haltère
  gender: m
  article: l'
  accepted: [poids]
  syllables: 2
  firstSound: a
  lastSound: r
  rhyme: rivière
  describe: Une barre courte et lourde pour se muscler.
  sentence: On plie le bras dix fois en le tenant.
  phrase: Pour les biceps, soulevez votre…
  answers:
    function: à se muscler
    material: en fonte
    location: à la salle de sport
    parts: une barre, des disques

treadmill:
  text: tapis de course
  gender: m
  article: le
  accepted: [tapis roulant]
  syllables: 4
  firstSound: t
  lastSound: s
  rhyme: ours
  describe: Une machine pour marcher ou trotter sur place.
  sentence: On règle sa vitesse avant de transpirer.
  phrase: En salle, faire des kilomètres sur un…
  answers:
    function: à s'entraîner
    location: à la salle de sport
    action: ça défile
    who: les sportifs

jump-rope:
  text: corde à sauter
  gender: f
  article: la
  accepted: [corde]
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: café
  describe: On la fait tourner en bondissant par-dessus.
  sentence: Les boxeurs s'échauffent avec.
  phrase: À la récréation, marelle et…
  answers:
    category: un jeu
    parts: deux poignées
    when: à la récréation
    who: les enfants

skateboard:
  text: planche à roulettes
  gender: f
  article: la
  accepted: [skateboard, skate]
  syllables: 4
  firstSound: p
  lastSound: t
  rhyme: fourchette
  describe: Un plateau de bois pour glisser debout sur le bitume.
  sentence: Les adolescents font des figures avec, sur la place.
  phrase: Le jeune dévale la rue sur sa…
  answers:
    who: les adolescents
    location: sur le trottoir
    material: en bois
    function: à faire des figures

skis:
  text: skis
  gender: m
  article: les
  syllables: 1
  firstSound: s
  lastSound: i
  rhyme: tapis
  describe: Deux longues lattes pour glisser sur la neige.
  sentence: On les loue en arrivant à la station.
  phrase: En haut de la piste, chausser ses…
  answers:
    function: à glisser
    location: à la montagne
    wear: aux pieds
    goesWith: des bâtons

ice-skates:
  text: patins à glace
  gender: m
  article: les
  accepted: [patins]
  syllables: 4
  firstSound: p
  lastSound: s
  rhyme: tasse
  describe: Des bottines montées sur des lames.
  sentence: On les lace bien serré avant d'entrer en piste.
  phrase: Sur le lac gelé, chausser ses…
  answers:
    function: à glisser
    wear: aux pieds
    parts: des lames, des lacets
    when: en hiver

surfboard:
  text: planche de surf
  gender: f
  article: la
  accepted: [surf, planche]
  syllables: 3
  firstSound: p
  lastSound: f
  nearRhyme: neuf
  describe: On tient debout dessus pour glisser sur les vagues.
  sentence: Sur la côte basque, on la porte sous le bras.
  phrase: Prendre la vague sur sa…
  answers:
    function: à glisser sur les vagues
    location: à la plage
    shape: long et plat
    action: ça flotte

sled:
  text: luge
  gender: f
  article: la
  accepted: [traîneau]
  syllables: 1
  firstSound: l
  lastSound: ʒ
  rhyme: juge
  describe: On s'assoit dessus pour glisser sur la neige.
  sentence: Les enfants la remontent en tirant la ficelle.
  phrase: Dévaler la pente enneigée sur une…
  answers:
    function: à glisser
    when: en hiver
    material: en bois
    who: les enfants

arrow:
  text: flèche
  gender: f
  article: la
  syllables: 1
  firstSound: f
  lastSound: ʃ
  rhyme: pêche
  describe: Une tige pointue tirée avec un arc.
  sentence: Elle siffle, puis se plante dans la cible.
  phrase: L'archer décoche une…
  answers:
    goesWith: un arc
    parts: une pointe, des plumes
    shape: long et fin
    who: les archers

target:
  text: cible
  gender: f
  article: la
  syllables: 1
  firstSound: s
  lastSound: l
  rhyme: possible
  describe: Un panneau à cercles sur lequel on tire.
  sentence: Son centre rapporte le plus de points.
  phrase: Viser le centre de la…
  answers:
    shape: rond
    goesWith: des flèches
    function: à viser
    parts: des cercles de couleur

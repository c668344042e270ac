hammer:
  text: marteau
  gender: m
  article: le
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: gâteau
  describe: L'outil qui enfonce les clous.
  sentence: Gare aux doigts quand on tape avec.
  phrase: Planter un clou avec un…
  answers:
    category: un outil
    function: à planter des clous
    parts: une tête, un manche
    noise: ça cogne

screwdriver:
  text: tournevis
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: s
  rhyme: dentifrice
  describe: Un outil à bout plat ou cruciforme.
  sentence: On s'en sert pour monter un meuble.
  phrase: Pour démonter la prise, prenez un…
  answers:
    category: un outil
    function: à monter un meuble
    parts: une tige, un manche
    who: les bricoleurs

wrench:
  text: clé plate
  gender: f
  article: la
  accepted: [clé]
  syllables: 2
  firstSound: k
  lastSound: t
  rhyme: tomate
  describe: L'outil à mâchoire fixe qui serre les écrous.
  sentence: Le garagiste cherche toujours celle de douze.
  phrase: Desserrer le boulon avec une…
  answers:
    category: un outil
    function: à serrer les écrous
    material: en acier
    who: le garagiste

pliers:
  text: pince
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: s
  rhyme: prince
  describe: Un outil à deux mâchoires pour saisir.
  sentence: L'électricien s'en sert pour dénuder les câbles.
  phrase: Tordre le fil de fer avec une…
  answers:
    function: à serrer
    parts: deux mâchoires, deux poignées
    location: dans la boîte à outils
    material: en acier

saw:
  text: scie
  gender: f
  article: la
  accepted: [égoïne]
  syllables: 1
  firstSound: s
  lastSound: i
  rhyme: tapis
  describe: Un outil à lame dentée.
  sentence: Elle va et vient dans la planche.
  phrase: Couper la planche avec une…
  answers:
    category: un outil
    function: à couper du bois
    parts: une lame, des dents
    who: le menuisier

axe:
  text: hache
  gender: f
  article: la
  syllables: 1
  firstSound: a
  lastSound: ʃ
  rhyme: vache
  describe: Un fer tranchant au bout d'un long manche.
  sentence: Le bûcheron la plante dans le billot.
  phrase: Fendre du bois à la…
  answers:
    category: un outil
    function: à fendre du bois
    who: le bûcheron
    feel: tranchant

chisel:
  text: ciseau à bois
  gender: m
  article: le
  accepted: [ciseau]
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: noix
  describe: La lame droite à manche qui fait des copeaux.
  sentence: On tape dessus avec un maillet.
  phrase: Le menuisier creuse une entaille au…
  answers:
    category: un outil
    function: à sculpter
    who: le menuisier
    goesWith: un maillet

crowbar:
  text: pied-de-biche
  gender: m
  article: le
  syllables: 3
  firstSound: p
  lastSound: ʃ
  rhyme: affiche
  describe: Une barre de fer recourbée pour faire levier.
  sentence: Il arrache les clous des vieilles planches.
  phrase: Forcer la porte avec un…
  answers:
    category: un outil
    function: à faire levier
    material: en acier
    shape: long et recourbé

clamp:
  text: serre-joint
  gender: m
  article: le
  syllables: 2
  firstSound: s
  lastSound: ẽ
  rhyme: foin
  describe: Un outil à vis qui presse deux pièces ensemble.
  sentence: On le laisse en place pendant que la colle sèche.
  phrase: Maintenir les planches collées avec un…
  answers:
    category: un outil
    function: à maintenir des planches
    who: le menuisier
    material: en métal

tape-measure:
  text: mètre
  gender: m
  article: le
  accepted: [mètre ruban]
  syllables: 1
  firstSound: m
  lastSound: r
  rhyme: lettre
  describe: Un ruban gradué qui s'enroule dans son boîtier.
  sentence: On le sort avant d'acheter un meuble.
  phrase: Prendre les mesures avec un…
  answers:
    function: à mesurer
    action: ça s'enroule
    location: dans la boîte à outils
    color: jaune

level:
  text: niveau
  gender: m
  article: le
  accepted: [niveau à bulle]
  syllables: 2
  firstSound: n
  lastSound: o
  rhyme: marteau
  describe: Une règle à bulle pour vérifier l'horizontale.
  sentence: Le maçon le pose sur chaque rang de briques.
  phrase: L'étagère est droite ? Vérifiez au…
  answers:
    category: un outil
    function: à vérifier l'horizontale
    parts: une règle, une bulle
    who: le maçon

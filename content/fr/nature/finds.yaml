nest:
  text: nid
  gender: m
  article: le
  syllables: 1
  firstSound: n
  lastSound: i
  rhyme: tapis
  describe: L'abri de brindilles où l'oiseau pond.
  sentence: Au printemps, on y entend piailler.
  phrase: Petit à petit, l'oiseau fait son…
  answers:
    location: dans les arbres
    material: en brindilles
    who: les oiseaux
    shape: rond et creux

feather:
  text: plume
  gender: f
  article: la
  syllables: 1
  firstSound: p
  lastSound: m
  rhyme: costume
  describe: L'oiseau en a tout le corps couvert.
  sentence: Autrefois, on la trempait dans l'encre.
  phrase: Léger comme une…
  answers:
    source: d'un oiseau
    feel: doux
    location: dans un oreiller
    shape: long et fin

shell:
  text: coquillage
  gender: m
  article: le
  accepted: [coquille, coquille Saint-Jacques]
  syllables: 3
  firstSound: k
  lastSound: ʒ
  rhyme: nuage
  describe: L'enveloppe dure et nacrée d'un mollusque marin.
  sentence: Les enfants en remplissent leur seau à marée basse.
  phrase: Sur le sable, ramasser un joli…
  answers:
    location: à la plage
    feel: dur
    shape: en éventail
    source: de la mer

web:
  text: toile d'araignée
  gender: f
  article: la
  accepted: [toile]
  syllables: 4
  firstSound: t
  lastSound: e
  rhyme: café
  describe: Un piège de fils tissés pour les mouches.
  sentence: Le matin, la rosée y fait des perles.
  phrase: Au coin du plafond pend une…
  answers:
    function: à attraper les mouches
    location: au grenier
    feel: collant
    material: en fils de soie

rock:
  text: pierre
  gender: f
  article: la
  accepted: [caillou, rocher]
  syllables: 1
  firstSound: p
  lastSound: r
  rhyme: rivière
  describe: Un bloc minéral, dur et gris.
  sentence: Le maçon la taille pour bâtir un mur.
  phrase: Dur comme de la…
  answers:
    feel: dur
    color: gris
    location: sur les chemins
    function: à bâtir des murs

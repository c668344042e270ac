sailboat:
  text: voilier
  gender: m
  article: le
  accepted: [bateau à voile, bateau]
  syllables: 2
  firstSound: v
  lastSound: e
  rhyme: panier
  describe: Une embarcation à mât, poussée par le vent.
  sentence: Il penche sur l'eau pendant la régate.
  phrase: Le navigateur barre son…
  answers:
    location: sur la mer
    parts: une coque, un mât
    goesWith: du vent
    action: ça flotte

ship:
  text: bateau
  gender: m
  article: le
  accepted: [paquebot, navire]
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: gâteau
  describe: Un grand moyen de transport qui va sur l'eau.
  sentence: On le prend pour aller en Corse.
  phrase: Au port, on embarque sur le…
  answers:
    location: sur la mer
    action: ça flotte
    parts: une coque, des cheminées
    goesWith: un capitaine

canoe:
  text: canoë
  gender: m
  article: le
  syllables: 3
  firstSound: k
  lastSound: e
  rhyme: café
  describe: Une embarcation étroite qu'on mène à la pagaie.
  sentence: Il se retourne parfois dans les rapides.
  phrase: Descendre l'Ardèche en…
  answers:
    location: sur la rivière
    goesWith: une pagaie
    shape: long et fin
    action: ça flotte

submarine:
  text: sous-marin
  gender: m
  article: le
  syllables: 3
  firstSound: s
  lastSound: ẽ
  rhyme: lapin
  describe: Un navire qui voyage dans les profondeurs.
  sentence: Son équipage reste des semaines en plongée.
  phrase: Sortir le périscope du…
  answers:
    location: au fond de l'océan
    action: ça plonge
    parts: un périscope, une hélice
    material: en acier

anchor:
  text: ancre
  gender: f
  article: l'
  syllables: 1
  firstSound: ã
  lastSound: r
  nearRhyme: ventre
  describe: La lourde pièce de fer qui immobilise un bateau.
  sentence: Les marins se la font tatouer sur le bras.
  phrase: Pour s'immobiliser, le bateau jette une…
  answers:
    function: à retenir le bateau
    material: en métal
    location: au fond de l'eau
    goesWith: une chaîne

cloud:
  text: nuage
  gender: m
  article: le
  syllables: 2
  firstSound: n
  lastSound: ʒ
  rhyme: fromage
  describe: Une masse blanche qui flotte dans le ciel.
  sentence: Quand il devient gris, la pluie approche.
  phrase: Le soleil se cache derrière un…
  answers:
    location: dans le ciel
    color: blanc
    appearance: à du coton
    action: ça apporte la pluie

rain:
  text: pluie
  gender: f
  article: la
  accepted: [averse]
  syllables: 1
  firstSound: p
  lastSound: i
  rhyme: nuit
  describe: L'eau qui tombe du ciel.
  sentence: Elle laisse des flaques sur le trottoir.
  phrase: Le beau temps vient après la…
  answers:
    source: des nuages
    feel: mouillé
    when: en automne
    goesWith: un imperméable

rainbow:
  text: arc-en-ciel
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: l
  rhyme: miel
  describe: Une grande courbe de sept couleurs.
  sentence: Il apparaît quand le soleil traverse la pluie.
  phrase: Pluie et soleil, quel magnifique…
  answers:
    color: de toutes les couleurs
    when: après la pluie
    shape: en demi-cercle
    location: à l'horizon

lightning:
  text: éclair
  gender: m
  article: l'
  accepted: [foudre]
  syllables: 2
  firstSound: e
  lastSound: r
  rhyme: rivière
  describe: Un zigzag de lumière pendant l'orage.
  sentence: On compte les secondes après l'avoir vu.
  phrase: Le tonnerre gronde après chaque…
  answers:
    when: pendant l'orage
    shape: en zigzag
    location: dans le ciel
    goesWith: le tonnerre

tornado:
  text: tornade
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: d
  rhyme: salade
  describe: Un violent tourbillon de vent en entonnoir.
  sentence: Elle arrache les toits sur son passage.
  phrase: Tout emporter comme une…
  answers:
    action: ça tourbillonne
    shape: en entonnoir
    when: pendant l'orage
    noise: ça gronde

snowflake:
  text: flocon
  gender: m
  article: le
  accepted: [flocon de neige]
  syllables: 2
  firstSound: f
  lastSound: õ
  rhyme: ballon
  describe: Une petite étoile de neige.
  sentence: Il fond dès qu'il touche la main.
  phrase: Il neige, voici le premier…
  answers:
    color: blanc
    feel: froid
    when: en hiver
    shape: en étoile

snowman:
  text: bonhomme de neige
  gender: m
  article: le
  syllables: 4
  firstSound: b
  lastSound: ʒ
  rhyme: manège
  describe: Un personnage blanc, fait de grosses boules glacées.
  sentence: Il fond au premier redoux.
  phrase: Une carotte pour le nez du…
  answers:
    when: en hiver
    feel: froid
    location: au jardin
    goesWith: une carotte

icicle:
  text: stalactites
  gender: f
  article: les
  accepted: [glaçons]
  syllables: 3
  firstSound: s
  lastSound: t
  rhyme: marmite
  describe: Des pointes de glace qui pendent.
  sentence: Au dégel, elles gouttent sous la gouttière.
  phrase: Quand il gèle, il se forme des…
  answers:
    material: en glace
    shape: pointu
    when: en hiver
    location: au bord du toit

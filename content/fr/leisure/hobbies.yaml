book:
  text: livre
  gender: m
  article: le
  accepted: [bouquin]
  syllables: 1
  firstSound: l
  lastSound: r
  rhyme: givre
  describe: Des pages reliées qui racontent une histoire.
  sentence: On l'emprunte à la bibliothèque.
  phrase: Se plonger dans un bon…
  answers:
    function: à lire
    material: en papier
    parts: des pages, une couverture
    location: dans la bibliothèque

newspaper:
  text: journal
  gender: m
  article: le
  syllables: 2
  firstSound: ʒ
  lastSound: l
  rhyme: cheval
  describe: Les nouvelles, imprimées chaque matin.
  sentence: On l'achète au kiosque.
  phrase: Lire les gros titres du…
  answers:
    function: à s'informer
    material: en papier
    location: au kiosque
    when: le matin

camera:
  text: appareil photo
  gender: m
  article: l'
  accepted: [appareil]
  syllables: 5
  firstSound: a
  lastSound: o
  rhyme: marteau
  describe: Un boîtier à objectif qui fixe les souvenirs.
  sentence: Les touristes le portent autour du cou.
  phrase: Quel beau paysage ! Sortez votre…
  answers:
    function: à garder des souvenirs
    parts: un objectif, un viseur
    noise: un petit clic
    who: les touristes

binoculars:
  text: jumelles
  gender: f
  article: les
  syllables: 2
  firstSound: ʒ
  lastSound: l
  rhyme: échelle
  describe: Deux tubes accolés pour voir de loin.
  sentence: En montagne, elles aident à repérer les chamois.
  phrase: Observer les oiseaux avec des…
  answers:
    function: à voir de loin
    parts: deux tubes, des lentilles
    wear: autour du cou
    who: les randonneurs

telescope:
  text: télescope
  gender: m
  article: le
  accepted: [lunette astronomique, longue-vue]
  syllables: 3
  firstSound: t
  lastSound: p
  rhyme: enveloppe
  describe: Un gros tube pour observer les étoiles.
  sentence: Les nuits d'août, on l'installe au jardin.
  phrase: L'astronome regarde dans son…
  answers:
    function: à observer les étoiles
    when: la nuit
    who: les astronomes
    parts: un tube, un trépied

easel:
  text: chevalet
  gender: m
  article: le
  syllables: 3
  firstSound: ʃ
  lastSound: ɛ
  rhyme: balai
  describe: Le support à trois pieds du peintre.
  sentence: L'artiste l'installe face au paysage.
  phrase: Poser la toile sur le…
  answers:
    who: le peintre
    material: en bois
    function: à tenir la toile
    location: dans l'atelier

yarn:
  text: laine
  gender: f
  article: la
  accepted: [pelote, pelote de laine]
  syllables: 1
  firstSound: l
  lastSound: n
  rhyme: chaîne
  describe: Le fil doux qui sert à tricoter.
  sentence: Le chat adore la dérouler.
  phrase: On tond le mouton pour sa…
  answers:
    function: à tricoter
    source: du mouton
    feel: doux
    goesWith: des aiguilles

thread:
  text: fil
  gender: m
  article: le
  accepted: [bobine, bobine de fil]
  syllables: 1
  firstSound: f
  lastSound: l
  rhyme: ville
  describe: Un long brin très fin pour coudre.
  sentence: On mouille son bout pour viser le chas.
  phrase: Une aiguille et du…
  answers:
    function: à coudre
    goesWith: une aiguille
    material: en coton
    shape: long et fin

sewing-machine:
  text: machine à coudre
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: r
  rhyme: poudre
  describe: Un appareil à aiguille qui assemble les tissus.
  sentence: Celle de grand-mère marchait avec une pédale.
  phrase: Piquer un ourlet à la…
  answers:
    function: à faire des vêtements
    parts: une aiguille, une pédale
    goesWith: du fil
    noise: ça cliquette

dice:
  text: dés
  gender: m
  article: les
  syllables: 1
  firstSound: d
  lastSound: e
  rhyme: café
  describe: De petits cubes marqués de points.
  sentence: On espère faire un double six.
  phrase: À vous de lancer les…
  answers:
    shape: en petits cubes
    function: à jouer
    parts: six faces
    color: noir et blanc

cards:
  text: cartes
  gender: f
  article: les
  accepted: [cartes à jouer, jeu de cartes]
  syllables: 1
  firstSound: k
  lastSound: t
  rhyme: tarte
  describe: On les distribue pour la belote.
  sentence: On les tient en éventail, bien cachées.
  phrase: Avant la partie, il faut battre les…
  answers:
    category: un jeu
    when: pendant la belote
    parts: cœur, carreau, pique, trèfle
    shape: rectangulaire

dominoes:
  text: dominos
  gender: m
  article: les
  syllables: 3
  firstSound: d
  lastSound: o
  rhyme: marteau
  describe: Des rectangles à points, posés bout à bout.
  sentence: Celui qui a le double six commence.
  phrase: Tomber en cascade comme des…
  answers:
    category: un jeu
    shape: rectangulaire
    color: noir et blanc
    parts: vingt-huit pièces

chess:
  text: échecs
  gender: m
  article: les
  accepted: [jeu d'échecs, échiquier]
  syllables: 2
  firstSound: e
  lastSound: k
  rhyme: pastèque
  describe: Le jeu avec rois, tours, fous et cavaliers.
  sentence: On réfléchit longtemps avant de faire mat.
  phrase: Une partie ? Dames ou…
  answers:
    category: un jeu
    parts: roi, dame et pions
    color: noir et blanc
    who: deux joueurs

checkers:
  text: jeu de dames
  gender: m
  article: le
  accepted: [dames, damier]
  syllables: 3
  firstSound: ʒ
  lastSound: m
  rhyme: flamme
  describe: Des pions ronds qui avancent en diagonale.
  sentence: On saute par-dessus l'adversaire pour le prendre.
  phrase: Aligner les pions ronds du…
  answers:
    parts: des cases, des pions
    shape: carré
    material: en bois
    function: à se distraire à deux

puzzle:
  text: puzzle
  gender: m
  article: le
  syllables: 1
  firstSound: p
  lastSound: l
  describe: Une image à reconstituer, pièce par pièce.
  sentence: On commence par les coins et les bords.
  phrase: Il manque une pièce du…
  answers:
    category: un jeu
    material: en carton
    parts: des centaines de pièces
    when: les jours de pluie

crossword:
  text: mots croisés
  gender: m
  article: les
  syllables: 3
  firstSound: m
  lastSound: e
  rhyme: fusée
  describe: Une grille à remplir grâce à des définitions.
  sentence: On cherche le deux vertical, en six lettres.
  phrase: Dans le journal, je fais les…
  answers:
    category: un jeu
    location: dans le journal
    parts: des cases, des définitions
    goesWith: un crayon

dart:
  text: fléchette
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: t
  rhyme: fourchette
  describe: Une petite pointe à ailettes, lancée à la main.
  sentence: Au bar, on en lance trois chacun.
  phrase: Au bistrot, viser la cible avec une…
  answers:
    goesWith: une cible
    feel: pointu
    location: au bistrot
    parts: une pointe, des ailettes

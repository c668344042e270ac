shoe:
  text: chaussure
  gender: f
  article: la
  accepted: [soulier]
  syllables: 2
  firstSound: ʃ
  lastSound: r
  rhyme: voiture
  describe: Elle protège le pied, avec semelle et lacets.
  sentence: Au magasin, on la demande à sa pointure.
  phrase: J'ai un caillou dans ma…
  answers:
    wear: au pied
    material: en cuir
    parts: une semelle, des lacets
    goesWith: du cirage

boot:
  text: botte
  gender: f
  article: la
  accepted: [santiag]
  syllables: 1
  firstSound: b
  lastSound: t
  rhyme: carotte
  describe: Une chaussure haute qui couvre le mollet.
  sentence: Le cavalier la glisse dans l'étrier.
  phrase: L'Italie a la forme d'une…
  answers:
    wear: au pied
    material: en cuir
    who: les cavaliers
    parts: une tige, un talon

high-heels:
  text: escarpins
  gender: m
  article: les
  accepted: [talons hauts, chaussures à talons]
  syllables: 3
  firstSound: ɛ
  lastSound: ẽ
  rhyme: sapin
  describe: D'élégants souliers de femme, à talon aiguille.
  sentence: Après le bal, on les retire avec soulagement.
  phrase: Pour la soirée, ballerines ou…
  answers:
    wear: aux pieds
    when: en soirée
    noise: ça claque
    goesWith: une robe

slippers:
  text: chaussons
  gender: m
  article: les
  accepted: [pantoufles, charentaises]
  syllables: 2
  firstSound: ʃ
  lastSound: õ
  rhyme: poisson
  describe: Des souliers tout doux pour la maison.
  sentence: Ils attendent au pied du lit.
  phrase: En rentrant, j'enfile mes…
  answers:
    wear: aux pieds
    feel: doux
    location: dans la chambre
    goesWith: une robe de chambre

flip-flops:
  text: tongs
  gender: f
  article: les
  accepted: [claquettes]
  syllables: 1
  firstSound: t
  lastSound: g
  rhyme: longue
  describe: Des sandales tenues par une bride entre les orteils.
  sentence: En vacances, on les entend à chaque pas.
  phrase: À la plage, on marche en…
  answers:
    wear: aux pieds
    when: en été
    material: en caoutchouc
    location: à la plage

socks:
  text: chaussettes
  gender: f
  article: les
  syllables: 2
  firstSound: ʃ
  lastSound: t
  rhyme: fourchette
  describe: On les enfile aux pieds, avant les souliers.
  sentence: Après la lessive, il en manque toujours une.
  phrase: Repriser une paire de…
  answers:
    wear: aux pieds
    material: en laine
    location: dans un tiroir
    function: à tenir chaud

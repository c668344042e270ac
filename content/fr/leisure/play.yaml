kite:
  text: cerf-volant
  gender: m
  article: le
  syllables: 3
  firstSound: s
  lastSound: ã
  rhyme: croissant
  describe: Un jouet de toile qui monte dans le vent.
  sentence: Sur la plage, on court en tenant sa ficelle.
  phrase: Au bout du fil plane un…
  answers:
    location: dans le ciel
    shape: en losange
    goesWith: du vent
    material: en toile

yo-yo:
  text: yoyo
  gender: m
  article: le
  syllables: 2
  firstSound: j
  lastSound: o
  rhyme: marteau
  describe: Un jouet qui monte et descend sur sa ficelle.
  sentence: Un coup de poignet le ramène dans la main.
  phrase: Monter et descendre comme un…
  answers:
    category: un jouet
    action: ça monte et descend
    shape: rond
    goesWith: une ficelle

teddy-bear:
  text: nounours
  gender: m
  article: le
  accepted: [ours en peluche, peluche, ours]
  syllables: 2
  firstSound: n
  lastSound: s
  rhyme: course
  describe: Un animal en tissu, brun et doux, à câliner.
  sentence: Tout usé, il suit l'enfant partout.
  phrase: Le petit s'endort avec son gros…
  answers:
    category: un jouet
    feel: doux
    who: les enfants
    location: sur le lit

blocks:
  text: cubes
  gender: m
  article: les
  syllables: 1
  firstSound: k
  lastSound: b
  rhyme: tube
  describe: Des jouets à six faces carrées.
  sentence: Les petits en font une tour, puis la renversent.
  phrase: Bébé empile ses…
  answers:
    category: des jouets
    material: en bois
    function: à faire des tours
    who: les bébés

swing:
  text: balançoire
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: r
  rhyme: miroir
  describe: Un siège suspendu qui va et vient.
  sentence: L'enfant demande à monter toujours plus haut.
  phrase: Pousser un enfant sur la…
  answers:
    location: au parc
    who: les enfants
    parts: un siège, deux chaînes
    action: ça va et vient

slide:
  text: toboggan
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: ã
  rhyme: volant
  describe: Une pente lisse où glissent les enfants.
  sentence: Au square, on fait la queue à son échelle.
  phrase: Glisser sur le grand…
  answers:
    location: au parc
    who: les enfants
    function: à glisser
    parts: une échelle, une pente

seesaw:
  text: bascule
  gender: f
  article: la
  accepted: [balançoire à bascule, balançoire]
  syllables: 2
  firstSound: b
  lastSound: l
  rhyme: libellule
  describe: Une planche où l'un monte quand l'autre descend.
  sentence: Au square, le plus lourd reste en bas.
  phrase: L'un monte, l'autre descend, sur la…
  answers:
    location: au parc
    who: les enfants
    action: ça monte et descend
    parts: une planche, deux sièges

trampoline:
  text: trampoline
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: n
  rhyme: farine
  describe: Une toile à ressorts pour rebondir.
  sentence: Au jardin, les enfants y font des pirouettes.
  phrase: Sauter très haut sur un…
  answers:
    function: à rebondir
    location: au jardin
    shape: rond
    parts: une toile, des ressorts

balloon:
  text: ballon
  gender: m
  article: le
  accepted: [ballon de baudruche]
  syllables: 2
  firstSound: b
  lastSound: õ
  rhyme: melon
  describe: Une boule légère qu'on gonfle pour la fête.
  sentence: Il s'envole si l'enfant lâche la ficelle.
  phrase: Une épingle fait éclater le…
  answers:
    material: en caoutchouc
    when: aux anniversaires
    action: ça s'envole
    goesWith: une ficelle

present:
  text: cadeau
  gender: m
  article: le
  accepted: [paquet cadeau]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: marteau
  describe: Ce qu'on offre, emballé avec un ruban.
  sentence: On le découvre au pied du sapin.
  phrase: Merci pour ce beau…
  answers:
    when: à Noël
    function: à faire plaisir
    parts: du papier, un ruban
    location: sous le sapin

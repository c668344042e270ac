read:
  text: lire
  syllables: 1

write:
  text: écrire
  syllables: 2

type:
  text: taper
  accepted: [taper au clavier]
  syllables: 2

cut:
  text: découper
  accepted: [couper]
  syllables: 3

knit:
  text: tricoter
  syllables: 3

fish:
  text: pêcher
  syllables: 2

juggle:
  text: jongler
  syllables: 2

row:
  text: ramer
  syllables: 2

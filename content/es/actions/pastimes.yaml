read:
  text: leer
  syllables: 2

write:
  text: escribir
  syllables: 3

type:
  text: teclear
  accepted: [escribir]
  syllables: 3

cut:
  text: recortar
  accepted: [cortar]
  syllables: 3

knit:
  text: tejer
  accepted: [hacer punto]
  syllables: 2

fish:
  text: pescar
  syllables: 2

juggle:
  text: hacer malabares
  accepted: [hacer malabarismos]
  syllables: 6

row:
  text: remar
  syllables: 2

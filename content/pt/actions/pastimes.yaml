read:
  text: ler
  syllables: 1

write:
  text: escrever
  syllables: 3

type:
  text: digitar
  accepted: [teclar]
  syllables: 3

cut:
  text: cortar
  accepted: [recortar]
  syllables: 2

knit:
  text: tricotar
  accepted: [fazer tricô]
  syllables: 3

fish:
  text: pescar
  syllables: 2

juggle:
  text: fazer malabarismo
  accepted: [fazer malabares]
  syllables: 7

row:
  text: remar
  syllables: 2

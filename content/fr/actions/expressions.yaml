smile:
  text: sourire
  syllables: 2

laugh:
  text: rire
  accepted: [rigoler]
  syllables: 1

cry:
  text: pleurer
  syllables: 2

wink:
  text: faire un clin d'œil
  accepted: [cligner de l'œil]
  syllables: 4

sneeze:
  text: éternuer
  syllables: 4

shout:
  text: crier
  accepted: [hurler, appeler]
  syllables: 2

sing:
  text: chanter
  syllables: 2

think:
  text: réfléchir
  accepted: [penser]
  syllables: 3

listen:
  text: écouter
  accepted: [entendre]
  syllables: 3

smell:
  text: sentir
  accepted: [respirer]
  syllables: 2

blow:
  text: souffler
  accepted: [faire des bulles]
  syllables: 2

smile:
  text: sorrir
  syllables: 2

laugh:
  text: rir
  accepted: [gargalhar, dar risada]
  syllables: 1

cry:
  text: chorar
  syllables: 2

wink:
  text: piscar
  syllables: 2

sneeze:
  text: espirrar
  syllables: 3

shout:
  text: gritar
  accepted: [berrar, chamar]
  syllables: 2

sing:
  text: cantar
  syllables: 2

think:
  text: pensar
  syllables: 2

listen:
  text: escutar
  accepted: [ouvir]
  syllables: 3

smell:
  text: cheirar
  syllables: 2

blow:
  text: soprar
  accepted: [assoprar]
  syllables: 2

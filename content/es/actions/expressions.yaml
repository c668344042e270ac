smile:
  text: sonreír
  syllables: 3

laugh:
  text: reír
  accepted: [reírse]
  syllables: 2

cry:
  text: llorar
  syllables: 2

wink:
  text: guiñar
  syllables: 2

sneeze:
  text: estornudar
  syllables: 4

shout:
  text: gritar
  accepted: [chillar]
  syllables: 2

sing:
  text: cantar
  syllables: 2

think:
  text: pensar
  syllables: 2

listen:
  text: escuchar
  accepted: [oír]
  syllables: 3

smell:
  text: oler
  syllables: 2

blow:
  text: soplar
  syllables: 2

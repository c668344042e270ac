smile:
  text: sorridere
  syllables: 4

laugh:
  text: ridere
  syllables: 3

cry:
  text: piangere
  syllables: 3

wink:
  text: fare l'occhiolino
  accepted: [ammiccare, strizzare l'occhio]
  syllables: 6

sneeze:
  text: starnutire
  syllables: 4

shout:
  text: gridare
  accepted: [urlare]
  syllables: 3

sing:
  text: cantare
  syllables: 3

think:
  text: pensare
  accepted: [riflettere]
  syllables: 3

listen:
  text: ascoltare
  accepted: [sentire]
  syllables: 4

smell:
  text: annusare
  accepted: [odorare]
  syllables: 4

blow:
  text: soffiare
  syllables: 3

smile:
  text: smiling
  accepted: [grinning]
  syllables: 2

laugh:
  text: laughing
  syllables: 2

cry:
  text: crying
  accepted: [weeping]
  syllables: 2

wink:
  text: winking
  syllables: 2

sneeze:
  text: sneezing
  syllables: 2

shout:
  text: shouting
  accepted: [yelling, screaming]
  syllables: 2

sing:
  text: singing
  syllables: 2

think:
  text: thinking
  syllables: 2

listen:
  text: listening
  accepted: [hearing]
  syllables: 3

smell:
  text: smelling
  accepted: [sniffing]
  syllables: 2

blow:
  text: blowing
  syllables: 2

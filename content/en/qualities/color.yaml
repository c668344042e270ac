red:
  syllables: 1

blue:
  syllables: 1

green:
  syllables: 1

yellow:
  syllables: 2

black:
  syllables: 1

white:
  syllables: 1

red:
  text: rouge
  syllables: 1

blue:
  text: bleu
  accepted: [bleue]
  syllables: 1

green:
  text: vert
  accepted: [verte]
  syllables: 1

yellow:
  text: jaune
  syllables: 1

black:
  text: noir
  accepted: [noire]
  syllables: 1

white:
  text: blanc
  accepted: [blanche]
  syllables: 1

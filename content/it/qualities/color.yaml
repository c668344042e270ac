red:
  text: rosso
  accepted: [rossa]
  syllables: 2

blue:
  text: blu
  accepted: [azzurro, azzurra]
  syllables: 1

green:
  text: verde
  syllables: 2

yellow:
  text: giallo
  accepted: [gialla]
  syllables: 2

black:
  text: nero
  accepted: [nera]
  syllables: 2

white:
  text: bianco
  accepted: [bianca]
  syllables: 2

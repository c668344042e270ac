big:
  text: gros
  accepted: [grosse, grand, grande]
  syllables: 1

small:
  text: petit
  accepted: [petite]
  syllables: 2

tall:
  text: grand
  accepted: [grande]
  syllables: 1

long:
  text: long
  accepted: [longue]
  syllables: 1

short:
  text: court
  accepted: [courte]
  syllables: 1

thick:
  text: épais
  accepted: [épaisse]
  syllables: 2

thin:
  text: mince
  accepted: [fin, fine]
  syllables: 1

heavy:
  text: lourd
  accepted: [lourde]
  syllables: 1

light:
  text: léger
  accepted: [légère]
  syllables: 2

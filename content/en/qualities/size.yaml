big:
  accepted: [large]
  syllables: 1

small:
  accepted: [little, tiny]
  syllables: 1

tall:
  accepted: [high]
  syllables: 1

long:
  syllables: 1

short:
  syllables: 1

thick:
  syllables: 1

thin:
  syllables: 1

heavy:
  syllables: 2

light:
  accepted: [lightweight]
  syllables: 1

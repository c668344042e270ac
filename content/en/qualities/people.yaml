happy:
  accepted: [glad]
  syllables: 2

sad:
  accepted: [unhappy]
  syllables: 1

angry:
  accepted: [mad]
  syllables: 2

surprised:
  accepted: [shocked]
  syllables: 2

old:
  accepted: [elderly]
  syllables: 1

young:
  syllables: 1

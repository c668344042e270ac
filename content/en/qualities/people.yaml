happy:
  accepted: [glad]
  syllables: 2

sad:
  accepted: [unhappy]
  syllables: 1

old:
  accepted: [elderly]
  syllables: 1

young:
  syllables: 1

round:
  accepted: [circular]
  syllables: 1

square:
  syllables: 1

straight:
  syllables: 1

bent:
  accepted: [crooked]
  syllables: 1

sharp:
  accepted: [pointed]
  syllables: 1

striped:
  syllables: 1

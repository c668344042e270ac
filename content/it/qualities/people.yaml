happy:
  text: felice
  accepted: [contento, contenta, allegro, allegra]
  syllables: 3

sad:
  text: triste
  syllables: 2

old:
  text: vecchio
  accepted: [vecchia, anziano, anziana]
  syllables: 2

young:
  text: giovane
  syllables: 3

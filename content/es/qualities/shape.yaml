round:
  text: redondo
  accepted: [redonda]
  syllables: 3

square:
  text: cuadrado
  accepted: [cuadrada]
  syllables: 3

straight:
  text: recto
  accepted: [recta, derecho]
  syllables: 2

bent:
  text: torcido
  accepted: [torcida, doblado]
  syllables: 3

sharp:
  text: afilado
  accepted: [afilada, puntiagudo]
  syllables: 4

striped:
  text: rayado
  accepted: [rayada, a rayas, de rayas]
  syllables: 3

red:
  text: rojo
  accepted: [roja]
  syllables: 2

blue:
  text: azul
  syllables: 2

green:
  text: verde
  syllables: 2

yellow:
  text: amarillo
  accepted: [amarilla]
  syllables: 4

black:
  text: negro
  accepted: [negra]
  syllables: 2

white:
  text: blanco
  accepted: [blanca]
  syllables: 2

red:
  text: vermelho
  accepted: [vermelha]
  syllables: 3

blue:
  text: azul
  syllables: 2

green:
  text: verde
  syllables: 2

yellow:
  text: amarelo
  accepted: [amarela]
  syllables: 4

black:
  text: preto
  accepted: [preta]
  syllables: 2

white:
  text: branco
  accepted: [branca]
  syllables: 2

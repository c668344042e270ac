round:
  text: redondo
  accepted: [redonda]
  syllables: 3

square:
  text: quadrado
  accepted: [quadrada]
  syllables: 3

straight:
  text: reto
  accepted: [reta]
  syllables: 2

bent:
  text: torto
  accepted: [torta, entortado, dobrado]
  syllables: 2

sharp:
  text: apontado
  accepted: [apontada, pontudo, afiado]
  syllables: 4

striped:
  text: listrado
  accepted: [listrada]
  syllables: 3

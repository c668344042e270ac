round:
  text: rotondo
  accepted: [rotonda, tondo, tonda]
  syllables: 3

square:
  text: quadrato
  accepted: [quadrata]
  syllables: 3

straight:
  text: dritto
  accepted: [dritta, diritto, diritta]
  syllables: 2

bent:
  text: storto
  accepted: [storta, piegato, piegata]
  syllables: 2

sharp:
  text: appuntito
  accepted: [appuntita, temperato, temperata]
  syllables: 4

striped:
  text: a righe
  accepted: [rigato, rigata, a strisce]
  syllables: 3

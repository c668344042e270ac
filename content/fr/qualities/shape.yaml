round:
  text: rond
  accepted: [ronde]
  syllables: 1

square:
  text: carré
  accepted: [carrée]
  syllables: 2

straight:
  text: droit
  accepted: [droite]
  syllables: 1

bent:
  text: tordu
  accepted: [tordue, plié, pliée]
  syllables: 2

sharp:
  text: pointu
  accepted: [pointue, taillé, taillée]
  syllables: 2

striped:
  text: rayé
  accepted: [rayée, à rayures]
  syllables: 2

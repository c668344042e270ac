throw:
  text: lanciare
  accepted: [tirare]
  syllables: 3

kick:
  text: calciare
  accepted: [giocare a calcio]
  syllables: 3

lift:
  text: sollevare
  accepted: [alzare]
  syllables: 4

swim:
  text: nuotare
  syllables: 3

dive:
  text: tuffarsi
  syllables: 3

surf:
  text: fare surf
  accepted: [surfare]
  syllables: 3

ski:
  text: sciare
  syllables: 3

skate:
  text: pattinare
  syllables: 4

golf:
  text: giocare a golf
  syllables: 5

bowl:
  text: giocare a bowling
  syllables: 6

box:
  text: boxare
  accepted: [fare pugilato, tirare pugni]
  syllables: 3

throw:
  text: lanzar
  accepted: [tirar]
  syllables: 2

kick:
  text: chutar
  accepted: [dar una patada]
  syllables: 2

lift:
  text: levantar
  accepted: [levantar pesas]
  syllables: 3

swim:
  text: nadar
  syllables: 2

dive:
  text: zambullirse
  accepted: [tirarse, tirarse de cabeza]
  syllables: 4

surf:
  text: surfear
  accepted: [hacer surf]
  syllables: 3

ski:
  text: esquiar
  syllables: 2

skate:
  text: patinar
  syllables: 3

golf:
  text: jugar al golf
  syllables: 4

bowl:
  text: jugar a los bolos
  syllables: 6

box:
  text: boxear
  syllables: 3

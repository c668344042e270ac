throw:
  text: jogar
  accepted: [arremessar, lançar, atirar]
  syllables: 2

kick:
  text: chutar
  syllables: 2

lift:
  text: levantar
  accepted: [erguer, levantar peso]
  syllables: 3

swim:
  text: nadar
  syllables: 2

dive:
  text: mergulhar
  syllables: 3

surf:
  text: surfar
  accepted: [pegar onda]
  syllables: 2

ski:
  text: esquiar
  syllables: 3

skate:
  text: patinar
  syllables: 3

golf:
  text: jogar golfe
  syllables: 4

bowl:
  text: jogar boliche
  syllables: 5

box:
  text: socar
  accepted: [lutar boxe, boxear, lutar]
  syllables: 2

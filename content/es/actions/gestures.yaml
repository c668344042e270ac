wave:
  text: saludar
  accepted: [despedirse]
  syllables: 3

point:
  text: señalar
  accepted: [apuntar]
  syllables: 3

clap:
  text: aplaudir
  accepted: [dar palmas]
  syllables: 3

pray:
  text: rezar
  accepted: [orar]
  syllables: 2

bow:
  text: inclinarse
  accepted: [hacer una reverencia]
  syllables: 4

knock:
  text: llamar
  accepted: [llamar a la puerta, tocar]
  syllables: 2

hug:
  text: abrazar
  accepted: [abrazarse]
  syllables: 3

kiss:
  text: besar
  accepted: [besarse]
  syllables: 2

whisper:
  text: susurrar
  accepted: [cuchichear]
  syllables: 3

dance:
  text: bailar
  syllables: 2

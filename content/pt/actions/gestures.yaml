wave:
  text: acenar
  accepted: [dar tchau]
  syllables: 3

point:
  text: apontar
  accepted: [mostrar]
  syllables: 3

clap:
  text: aplaudir
  accepted: [bater palmas]
  syllables: 3

pray:
  text: rezar
  accepted: [orar]
  syllables: 2

salute:
  text: bater continência
  accepted: [prestar continência, saudar]
  syllables: 6

bow:
  text: curvar-se
  accepted: [inclinar-se, fazer reverência]
  syllables: 3

knock:
  text: bater
  accepted: [bater na porta]
  syllables: 2

hug:
  text: abraçar
  syllables: 3

kiss:
  text: beijar
  syllables: 2

whisper:
  text: cochichar
  accepted: [sussurrar]
  syllables: 3

dance:
  text: dançar
  syllables: 2

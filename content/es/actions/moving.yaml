run:
  text: correr
  syllables: 2

walk:
  text: andar
  accepted: [caminar, pasear]
  syllables: 2

jump:
  text: saltar
  accepted: [brincar]
  syllables: 2

sit:
  text: sentarse
  accepted: [estar sentado]
  syllables: 3

kneel:
  text: arrodillarse
  syllables: 5

crawl:
  text: gatear
  syllables: 3

climb:
  text: subir
  accepted: [trepar]
  syllables: 2

fall:
  text: caerse
  accepted: [caer, resbalar]
  syllables: 3

stretch:
  text: estirarse
  accepted: [estirar]
  syllables: 4

sleep:
  text: dormir
  syllables: 2

meditate:
  text: meditar
  syllables: 3

drive:
  text: conducir
  syllables: 3

ride:
  text: pedalear
  accepted: [montar en bicicleta, montar en bici]
  syllables: 4

swing:
  text: columpiarse
  accepted: [balancearse]
  syllables: 4

run:
  text: correr
  syllables: 2

walk:
  text: andar
  accepted: [caminhar]
  syllables: 2

jump:
  text: pular
  accepted: [saltar]
  syllables: 2

sit:
  text: sentar
  accepted: [sentar-se]
  syllables: 2

kneel:
  text: ajoelhar
  accepted: [ajoelhar-se]
  syllables: 4

crawl:
  text: engatinhar
  syllables: 4

climb:
  text: subir
  syllables: 2

fall:
  text: cair
  accepted: [escorregar]
  syllables: 2

stretch:
  text: alongar
  accepted: [alongar-se, esticar]
  syllables: 3

sleep:
  text: dormir
  syllables: 2

meditate:
  text: meditar
  syllables: 3

drive:
  text: dirigir
  accepted: [guiar]
  syllables: 3

ride:
  text: pedalar
  accepted: [andar de bicicleta]
  syllables: 3

swing:
  text: balançar
  accepted: [balançar-se]
  syllables: 3

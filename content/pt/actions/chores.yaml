sweep:
  text: varrer
  syllables: 2

mop:
  text: esfregar
  accepted: [passar pano, limpar]
  syllables: 3

vacuum:
  text: aspirar
  accepted: [passar aspirador]
  syllables: 3

iron:
  text: passar
  accepted: [passar roupa]
  syllables: 2

water:
  text: regar
  accepted: [molhar, aguar]
  syllables: 2

dig:
  text: cavar
  accepted: [cavoucar]
  syllables: 2

rake:
  text: rastelar
  accepted: [juntar folhas]
  syllables: 3

mow:
  text: cortar grama
  accepted: [aparar, roçar]
  syllables: 4

paint:
  text: pintar
  syllables: 2

hammer:
  text: martelar
  accepted: [pregar]
  syllables: 3

saw:
  text: serrar
  syllables: 2

push:
  text: empurrar
  syllables: 3

pull:
  text: puxar
  accepted: [arrastar]
  syllables: 2

carry:
  text: carregar
  accepted: [levar]
  syllables: 3

sweep:
  text: barrer
  syllables: 2

mop:
  text: fregar
  accepted: [pasar la fregona]
  syllables: 2

vacuum:
  text: aspirar
  accepted: [pasar la aspiradora]
  syllables: 3

iron:
  text: planchar
  syllables: 2

water:
  text: regar
  syllables: 2

dig:
  text: cavar
  accepted: [excavar]
  syllables: 2

rake:
  text: rastrillar
  syllables: 3

mow:
  text: cortar el césped
  accepted: [segar]
  syllables: 5

paint:
  text: pintar
  syllables: 2

hammer:
  text: clavar
  accepted: [martillear]
  syllables: 2

saw:
  text: serrar
  accepted: [aserrar]
  syllables: 2

push:
  text: empujar
  syllables: 3

pull:
  text: tirar
  accepted: [arrastrar]
  syllables: 2

carry:
  text: llevar
  accepted: [cargar, transportar]
  syllables: 2

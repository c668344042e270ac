sweep:
  text: balayer
  syllables: 3

mop:
  text: laver le sol
  accepted: [passer la serpillière, nettoyer, laver]
  syllables: 4

vacuum:
  text: passer l'aspirateur
  accepted: [aspirer]
  syllables: 6

iron:
  text: repasser
  syllables: 3

water:
  text: arroser
  syllables: 3

dig:
  text: creuser
  accepted: [bêcher]
  syllables: 2

rake:
  text: ratisser
  syllables: 3

mow:
  text: tondre
  syllables: 1

paint:
  text: peindre
  syllables: 1

hammer:
  text: clouer
  accepted: [planter un clou]
  syllables: 2

saw:
  text: scier
  syllables: 1

push:
  text: pousser
  syllables: 2

pull:
  text: tirer
  syllables: 2

carry:
  text: porter
  accepted: [transporter]
  syllables: 2

sweep:
  text: spazzare
  accepted: [scopare]
  syllables: 3

mop:
  text: lavare per terra
  accepted: [lavare il pavimento, passare lo straccio, pulire]
  syllables: 6

vacuum:
  text: aspirare
  accepted: [passare l'aspirapolvere]
  syllables: 4

iron:
  text: stirare
  syllables: 3

water:
  text: annaffiare
  accepted: [innaffiare, bagnare]
  syllables: 4

dig:
  text: scavare
  accepted: [vangare]
  syllables: 3

rake:
  text: rastrellare
  syllables: 4

mow:
  text: tagliare l'erba
  accepted: [falciare, tosare]
  syllables: 5

paint:
  text: dipingere
  accepted: [pitturare, verniciare, imbiancare]
  syllables: 4

hammer:
  text: martellare
  accepted: [inchiodare]
  syllables: 4

saw:
  text: segare
  syllables: 3

push:
  text: spingere
  syllables: 3

pull:
  text: tirare
  accepted: [trascinare]
  syllables: 3

carry:
  text: portare
  accepted: [trasportare]
  syllables: 3

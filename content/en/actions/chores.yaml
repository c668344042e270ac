sweep:
  text: sweeping
  syllables: 2

mop:
  text: mopping
  syllables: 2

vacuum:
  text: vacuuming
  syllables: 3

iron:
  text: ironing
  syllables: 3

water:
  text: watering
  syllables: 3

dig:
  text: digging
  accepted: [shoveling]
  syllables: 2

rake:
  text: raking
  syllables: 2

mow:
  text: mowing
  syllables: 2

paint:
  text: painting
  syllables: 2

hammer:
  text: hammering
  accepted: [nailing]
  syllables: 3

saw:
  text: sawing
  syllables: 2

push:
  text: pushing
  syllables: 2

pull:
  text: pulling
  accepted: [tugging, dragging]
  syllables: 2

carry:
  text: carrying
  syllables: 3

full:
  syllables: 1

empty:
  syllables: 2

open:
  syllables: 2

closed:
  accepted: [shut]
  syllables: 1

hot:
  syllables: 1

cold:
  accepted: [icy]
  syllables: 1

clean:
  syllables: 1

dirty:
  accepted: [muddy, stained]
  syllables: 2

wet:
  accepted: [soaked]
  syllables: 1

broken:
  syllables: 2

burnt:
  accepted: [burned]
  syllables: 1

rotten:
  accepted: [spoiled]
  syllables: 2

rusty:
  accepted: [rusted]
  syllables: 2

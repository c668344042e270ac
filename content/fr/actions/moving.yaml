run:
  text: courir
  syllables: 2

walk:
  text: marcher
  accepted: [se promener]
  syllables: 2

jump:
  text: sauter
  accepted: [bondir]
  syllables: 2

sit:
  text: s'asseoir
  accepted: [être assis]
  syllables: 2

kneel:
  text: s'agenouiller
  accepted: [se mettre à genoux]
  syllables: 3

crawl:
  text: marcher à quatre pattes
  accepted: [ramper]
  syllables: 6

climb:
  text: monter
  accepted: [grimper]
  syllables: 2

fall:
  text: tomber
  accepted: [glisser]
  syllables: 2

stretch:
  text: s'étirer
  syllables: 3

sleep:
  text: dormir
  syllables: 2

meditate:
  text: méditer
  accepted: [faire du yoga]
  syllables: 3

drive:
  text: conduire
  syllables: 2

ride:
  text: pédaler
  accepted: [faire du vélo]
  syllables: 3

swing:
  text: se balancer
  syllables: 4

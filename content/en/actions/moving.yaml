run:
  text: running
  accepted: [jogging]
  syllables: 2

walk:
  text: walking
  accepted: [strolling]
  syllables: 2

jump:
  text: jumping
  accepted: [leaping]
  syllables: 2

sit:
  text: sitting
  syllables: 2

kneel:
  text: kneeling
  syllables: 2

crawl:
  text: crawling
  syllables: 2

climb:
  text: climbing
  syllables: 2

fall:
  text: falling
  accepted: [slipping]
  syllables: 2

stretch:
  text: stretching
  syllables: 2

sleep:
  text: sleeping
  accepted: [napping]
  syllables: 2

meditate:
  text: meditating
  syllables: 4

drive:
  text: driving
  accepted: [steering]
  syllables: 2

ride:
  text: riding
  accepted: [biking, cycling]
  syllables: 2

swing:
  text: swinging
  syllables: 2

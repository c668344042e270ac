mountain:
  accepted: [peak]
  syllables: 2
  firstSound: m
  lastSound: n
  rhyme: fountain
  describe: A very high, rocky piece of land, bigger than a hill.
  sentence: Hikers take all day to reach the top.
  phrase: She'll be coming round the…
  answers:
    size: very high
    material: rock
    appearance: steep, with snow on top
    who: climbers and skiers

island:
  syllables: 2
  firstSound: aɪ
  lastSound: d
  rhyme: highland
  describe: A piece of land with water all around it.
  sentence: You need a boat to get there.
  phrase: They were stranded on a desert…
  answers:
    category: a piece of land
    location: in the ocean
    appearance: water all around it
    goesWith: sand and palm trees

river:
  accepted: [stream]
  syllables: 2
  firstSound: r
  lastSound: ɚ
  rhyme: liver
  describe: A wide flow of water that runs to the sea.
  sentence: You cross it on a bridge.
  phrase: The steamboat went down the Mississippi…
  answers:
    material: fresh water
    action: flows to the sea
    shape: long and winding
    parts: two banks

desert:
  accepted: [dunes]
  syllables: 2
  firstSound: d
  lastSound: t
  describe: A vast, hot, dry land covered in sand.
  sentence: Travelers there hope to find an oasis.
  phrase: Camels cross the Sahara…
  answers:
    feel: hot and dry
    material: sand
    goesWith: camels
    size: hundreds of miles wide

tractor:
  syllables: 2
  firstSound: t
  lastSound: ɚ
  rhyme: factor
  describe: A farm vehicle with two huge back wheels.
  sentence: It pulls a plow across the field.
  phrase: The farmer plows the field on his…
  answers:
    function: pulling a plow
    location: on a farm
    parts: two huge back wheels
    who: a farmer

bulldozer:
  accepted: [dozer]
  syllables: 3
  firstSound: b
  lastSound: ɚ
  nearRhyme: closer
  describe: A heavy machine that pushes dirt with a wide blade.
  sentence: It crawls on tracks and clears land for building.
  phrase: The old house was flattened by a…
  answers:
    function: pushing dirt
    color: yellow
    parts: tracks and a wide blade
    location: at a building site

crane:
  accepted: [tower crane]
  syllables: 1
  firstSound: k
  lastSound: n
  rhyme: plain
  describe: A very tall machine that lifts loads at building sites.
  sentence: Its long arm swings high above the city.
  phrase: Steel beams are lifted by a tall…
  answers:
    function: lifting heavy loads
    size: taller than a building
    parts: long arm, cable and hook
    location: at a building site

forklift:
  syllables: 2
  firstSound: f
  lastSound: t
  nearRhyme: gift
  describe: A warehouse vehicle that raises pallets on two prongs.
  sentence: It beeps as it backs away from the loading dock.
  phrase: In the warehouse, move pallets with a…
  answers:
    function: moving pallets
    location: in a warehouse
    parts: two long prongs
    noise: a beep

train:
  accepted: [locomotive, steam engine]
  syllables: 1
  firstSound: t
  lastSound: n
  rhyme: chain
  describe: A line of cars that runs on rails.
  sentence: You wait for it on the platform at the station.
  phrase: Down the tracks comes the freight…
  answers:
    category: a vehicle
    location: on railroad tracks
    noise: a chug and a whistle
    size: very long

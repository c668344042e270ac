beach:
  accepted: [seashore]
  syllables: 1
  firstSound: b
  lastSound: tʃ
  rhyme: peach
  describe: The sandy place at the edge of the ocean.
  sentence: You spread a towel there and listen to the waves.
  phrase: We built sandcastles at the…
  answers:
    location: by the ocean
    material: sand
    happens: people swim and sunbathe
    when: in summer

pool:
  accepted: [swimming pool]
  syllables: 1
  firstSound: p
  lastSound: l
  rhyme: cool
  describe: A tiled place full of water where you do laps.
  sentence: You climb down a ladder into its deep end.
  phrase: Dive into the deep end of the…
  answers:
    function: doing laps and cooling off
    location: in a backyard
    smell: like chlorine
    parts: ladder and diving board

well:
  accepted: [wishing well]
  syllables: 1
  firstSound: w
  lastSound: l
  rhyme: bell
  describe: A deep, stone-lined hole where you draw water.
  sentence: People toss a coin down it for luck.
  phrase: Lower the bucket down the…
  answers:
    function: drawing water
    parts: bucket, rope and crank
    shape: round and deep
    material: stone

city:
  accepted: [skyline, downtown]
  syllables: 2
  firstSound: s
  lastSound: i
  rhyme: pretty
  describe: A very large town full of tall buildings.
  sentence: Its streets are crowded with taxis and people.
  phrase: We took a trip to New York…
  answers:
    size: bigger than a town
    parts: streets and skyscrapers
    noise: traffic and sirens
    happens: millions live and work

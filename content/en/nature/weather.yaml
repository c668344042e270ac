cloud:
  syllables: 1
  firstSound: k
  lastSound: d
  rhyme: proud
  describe: A white, fluffy shape that floats in the sky.
  sentence: It drifts by and hides the sun.
  phrase: The sun went behind a…
  answers:
    location: in the sky
    appearance: white and fluffy
    material: tiny drops of water
    action: brings rain

rain:
  syllables: 1
  firstSound: r
  lastSound: n
  rhyme: pain
  describe: Drops of water that fall from the clouds.
  sentence: You open your umbrella when it starts.
  phrase: Take an umbrella, it looks like…
  answers:
    category: weather
    feel: wet
    source: from the clouds
    goesWith: an umbrella

rainbow:
  syllables: 2
  firstSound: r
  lastSound: oʊ
  nearRhyme: mango
  describe: An arch of colors in the sky.
  sentence: They say a pot of gold lies at its end.
  phrase: Somewhere over the…
  answers:
    shape: an arch
    appearance: stripes of many colors
    location: in the sky
    goesWith: a pot of gold

lightning:
  syllables: 2
  firstSound: l
  lastSound: ŋ
  rhyme: frightening
  describe: A bright flash in the sky during a storm.
  sentence: It can split a tall tree in two.
  phrase: The storm brought thunder and…
  answers:
    category: weather
    appearance: a bright, jagged flash
    goesWith: thunder
    material: electricity

tornado:
  accepted: [twister, cyclone]
  syllables: 3
  firstSound: t
  lastSound: oʊ
  nearRhyme: potato
  describe: A spinning funnel of wind that wrecks houses.
  sentence: People run to the cellar when the siren sounds.
  phrase: That funnel cloud became a…
  answers:
    category: a storm
    shape: like a funnel
    action: spins very fast
    noise: roars like a train

snowflake:
  syllables: 2
  firstSound: s
  lastSound: k
  nearRhyme: cupcake
  describe: One tiny, lacy ice crystal that falls from the sky.
  sentence: Each one has its own pattern.
  phrase: On my mitten landed a lacy white…
  answers:
    material: ice
    shape: six lacy points
    size: tiny
    action: melts on your tongue

snowman:
  syllables: 2
  firstSound: s
  lastSound: n
  nearRhyme: pan
  describe: A white winter figure with a carrot nose.
  sentence: Children build one in the yard after a blizzard.
  phrase: After the blizzard, the kids built a…
  answers:
    parts: carrot nose, coal eyes
    shape: three big balls
    location: in the yard
    action: melts in the sun

icicle:
  syllables: 3
  firstSound: aɪ
  lastSound: l
  rhyme: bicycle
  describe: A frozen spike that hangs from the roof.
  sentence: It drips when the winter sun comes out.
  phrase: From the frozen gutter hung an…
  answers:
    material: frozen water
    shape: long and pointed
    feel: cold and slippery
    location: hanging from the roof

nest:
  syllables: 1
  firstSound: n
  lastSound: t
  rhyme: best
  describe: The home that a bird builds for its eggs.
  sentence: A robin makes one in your tree each spring.
  phrase: The robin laid eggs in her…
  answers:
    function: holding eggs
    material: twigs and grass
    location: in a tree
    who: birds

feather:
  accepted: [quill]
  syllables: 2
  firstSound: f
  lastSound: ɚ
  rhyme: weather
  describe: One of the soft, light things that cover a bird.
  sentence: You can tickle someone with it.
  phrase: It's as light as a…
  answers:
    source: from a bird
    feel: soft and light
    function: stuffing pillows
    action: floats on the air

shell:
  accepted: [seashell]
  syllables: 1
  firstSound: ʃ
  lastSound: l
  rhyme: bell
  describe: The hard, pretty covering that a clam or scallop leaves behind.
  sentence: You pick one up as you walk along the beach.
  phrase: The shy boy came out of his…
  answers:
    location: at the beach
    feel: hard, with ridges
    shape: like a fan
    function: protecting a clam

web:
  accepted: [spiderweb, cobweb]
  syllables: 1
  firstSound: w
  lastSound: b
  rhyme: ebb
  describe: A sticky net, spun to catch flies.
  sentence: It sparkles with dew on the garden fence.
  phrase: The spider is spinning a…
  answers:
    function: catching flies
    material: silk threads
    feel: sticky
    location: in dark corners

rock:
  accepted: [stone, boulder]
  syllables: 1
  firstSound: r
  lastSound: k
  rhyme: sock
  describe: A hard, gray lump from the ground, bigger than a pebble.
  sentence: Bugs hide under it in the garden.
  phrase: This stale bread is hard as a…
  answers:
    feel: hard and heavy
    color: gray
    location: on the ground
    material: granite

wheelbarrow:
  syllables: 3
  firstSound: w
  lastSound: oʊ
  nearRhyme: sparrow
  describe: A garden cart with two handles and one tire.
  sentence: You tip it forward to dump the load.
  phrase: Push the dirt across the yard in a…
  answers:
    function: hauling dirt
    parts: two handles, one tire
    location: in the garden
    who: gardeners

rake:
  syllables: 1
  firstSound: r
  lastSound: k
  rhyme: lake
  describe: A long garden tool for gathering fallen leaves.
  sentence: You drag it across the lawn every fall.
  phrase: Gather up the leaves with a…
  answers:
    category: a garden tool
    function: gathering leaves
    when: in the fall
    parts: long handle and tines

shovel:
  accepted: [spade]
  syllables: 2
  firstSound: ʃ
  lastSound: l
  nearRhyme: double
  describe: A long tool with a wide blade for digging.
  sentence: You push it into the ground with your foot.
  phrase: Dig the hole with a…
  answers:
    category: a garden tool
    function: digging holes
    parts: handle and blade
    location: in the shed

hose:
  syllables: 1
  firstSound: h
  lastSound: z
  rhyme: toes
  describe: A long rubber tube for spraying water.
  sentence: You unroll it to wash the car.
  phrase: Water the lawn with the garden…
  answers:
    function: spraying water
    material: rubber
    shape: a long tube
    goesWith: a nozzle

watering-can:
  syllables: 4
  firstSound: w
  lastSound: n
  rhyme: pan
  describe: A container with a long spout for sprinkling plants.
  sentence: You fill it at the tap and carry it outside.
  phrase: Sprinkle the flowers with a tin…
  answers:
    function: giving plants a drink
    parts: handle and long spout
    material: metal or plastic
    who: gardeners

lawn-mower:
  accepted: [mower]
  syllables: 3
  firstSound: l
  lastSound: ɚ
  rhyme: slower
  describe: A machine that cuts the grass.
  sentence: You push it up and down the yard on Saturday.
  phrase: Cut the grass with the…
  answers:
    category: a machine
    function: cutting grass
    noise: a loud roar
    parts: engine, blade and wheels

fence:
  syllables: 1
  firstSound: f
  lastSound: s
  rhyme: sense
  describe: A row of posts and boards around a yard.
  sentence: It keeps the dog in and marks your property.
  phrase: A little house with a white picket…
  answers:
    function: closing in a yard
    material: wood
    parts: posts and rails
    location: between neighbors

gate:
  syllables: 1
  firstSound: g
  lastSound: t
  rhyme: late
  describe: A door in a fence.
  sentence: You latch it so the dog stays in.
  phrase: To enter the yard, unlatch the…
  answers:
    action: swings open and shut
    parts: hinges and a latch
    location: in a fence
    material: iron or wood

bench:
  syllables: 1
  firstSound: b
  lastSound: tʃ
  rhyme: wrench
  describe: A long outdoor seat for two or three people.
  sentence: You rest on it and feed the pigeons.
  phrase: We sat down on a park…
  answers:
    function: sitting
    material: wood and iron
    location: beside a path
    size: fits three people

flowerpot:
  accepted: [pot, planter]
  syllables: 3
  firstSound: f
  lastSound: t
  nearRhyme: hot
  describe: A clay container for growing a geranium.
  sentence: It has a hole in the bottom for drainage.
  phrase: The geranium grows in a clay…
  answers:
    material: clay
    function: holding soil and roots
    location: on the patio
    color: reddish brown

birdhouse:
  syllables: 2
  firstSound: b
  lastSound: s
  nearRhyme: mouse
  describe: A little wooden box where wrens can nest.
  sentence: You nail it to a tree and wait for spring.
  phrase: Wrens nest in our little wooden…
  answers:
    material: wood
    parts: roof and round hole
    who: wrens and sparrows
    location: in the yard

pitchfork:
  syllables: 2
  firstSound: p
  lastSound: k
  nearRhyme: New York
  describe: A farm tool with long, sharp prongs for tossing hay.
  sentence: The devil carries one in cartoons.
  phrase: The farmer tossed hay with a…
  answers:
    category: a farm tool
    function: lifting hay
    parts: long, sharp prongs
    location: in a barn

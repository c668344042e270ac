rose:
  syllables: 1
  firstSound: r
  lastSound: z
  rhyme: nose
  describe: A red, sweet-smelling flower with thorns.
  sentence: People give a dozen on Valentine's Day.
  phrase: He gave her a long-stemmed red…
  answers:
    category: a flower
    color: red
    smell: sweet
    parts: petals and thorns

tulip:
  syllables: 2
  firstSound: t
  lastSound: p
  rhyme: julep
  describe: A cup-shaped spring flower from Holland.
  sentence: You plant its bulb in the fall.
  phrase: Holland's most famous flower is the…
  answers:
    category: a flower
    shape: like a cup
    source: from Holland
    location: in the garden

sunflower:
  syllables: 3
  firstSound: s
  lastSound: ɚ
  nearRhyme: tower
  describe: A very tall yellow bloom with seeds that you can eat.
  sentence: It turns its big head to follow the light.
  phrase: That tall, yellow, seed-filled bloom is a…
  answers:
    color: yellow and brown
    size: as tall as a person
    function: seeds and oil
    location: in a field

daisy:
  syllables: 2
  firstSound: d
  lastSound: i
  rhyme: lazy
  describe: A simple flower with white petals and a yellow center.
  sentence: You pluck its petals to see if he loves you.
  phrase: I woke up fresh as a…
  answers:
    category: a flower
    color: white and yellow
    parts: many thin petals
    location: in a meadow

dandelion:
  syllables: 4
  firstSound: d
  lastSound: n
  nearRhyme: iron
  describe: A yellow lawn weed that turns into a white puff.
  sentence: You blow its seeds away and make a wish.
  phrase: That fluffy white weed is a…
  answers:
    category: a weed
    appearance: a fluffy white ball
    location: on the lawn
    action: blows away in the wind

cactus:
  accepted: [saguaro]
  syllables: 2
  firstSound: k
  lastSound: s
  nearRhyme: practice
  describe: A desert plant covered in sharp spines.
  sentence: It needs very little water.
  phrase: In the desert grows a prickly…
  answers:
    category: a plant
    feel: prickly
    location: in the desert
    color: green

grass:
  syllables: 1
  firstSound: g
  lastSound: s
  rhyme: glass
  describe: The thin green blades that cover a lawn.
  sentence: Cows graze on it all day.
  phrase: The park sign says, keep off the…
  answers:
    category: a plant
    color: green
    location: in the yard
    goesWith: a mower

fern:
  syllables: 1
  firstSound: f
  lastSound: n
  rhyme: turn
  describe: A green, shade-loving plant with feathery fronds.
  sentence: It uncurls on the damp forest floor.
  phrase: Those feathery fronds belong to a Boston…
  answers:
    category: a plant
    appearance: green and feathery
    location: in shady woods
    parts: long fronds

clover:
  accepted: [shamrock]
  syllables: 2
  firstSound: k
  lastSound: ɚ
  rhyme: over
  describe: A small lawn plant that is lucky with four leaves.
  sentence: Bees make honey from its little white blossoms.
  phrase: For luck, find a four-leaf…
  answers:
    category: a plant
    color: green
    goesWith: good luck
    location: on the lawn

bamboo:
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: shampoo
  describe: A tall, hollow plant that pandas eat.
  sentence: Its stalks are made into fishing poles and furniture.
  phrase: Pandas love to eat…
  answers:
    category: a plant
    shape: tall, hollow poles
    source: from Asia
    goesWith: pandas

hay:
  accepted: [straw, hay bale, bale]
  syllables: 1
  firstSound: h
  lastSound: eɪ
  rhyme: day
  describe: Dried grass that feeds horses and cows.
  sentence: Farmers stack it in the barn loft.
  phrase: Time for bed, let's hit the…
  answers:
    material: dried grass
    function: feeding horses
    location: in a barn
    feel: dry and scratchy

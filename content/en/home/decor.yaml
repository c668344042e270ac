clock:
  accepted: [wall clock]
  syllables: 1
  firstSound: k
  lastSound: k
  rhyme: rock
  describe: It hangs in a room and tells the time.
  sentence: You set it forward an hour each spring.
  phrase: The nurses worked around the…
  answers:
    function: telling time
    parts: face and hands
    noise: ticking
    shape: round

candle:
  syllables: 2
  firstSound: k
  lastSound: l
  rhyme: handle
  describe: A stick of wax with a wick.
  sentence: You light one when the power goes out.
  phrase: Wax dripped from the burning…
  answers:
    function: giving light
    material: wax
    action: burns and melts
    goesWith: matches

vase:
  syllables: 1
  firstSound: v
  lastSound: s
  rhyme: face
  describe: A tall container for cut flowers.
  sentence: You fill it with water when someone brings a bouquet.
  phrase: Arrange the roses in a…
  answers:
    function: holding flowers
    location: on the table
    material: glass or china
    shape: tall and curved

rug:
  accepted: [carpet]
  syllables: 1
  firstSound: r
  lastSound: g
  rhyme: mug
  describe: A thick woven cover for part of a floor.
  sentence: You can roll it up and carry it outside.
  phrase: Snug as a bug in a…
  answers:
    function: covering the floor
    location: in the living room
    material: wool
    shape: a rectangle

curtains:
  accepted: [drapes, curtain]
  syllables: 2
  firstSound: k
  lastSound: z
  nearRhyme: certain
  describe: A pair of cloth panels that cover a window.
  sentence: You pull them apart to let in the morning sun.
  phrase: Let the sun in. Draw back the…
  answers:
    function: blocking light
    location: at the window
    material: cloth
    goesWith: a rod

blinds:
  accepted: [venetian blinds, shades]
  syllables: 1
  firstSound: b
  lastSound: z
  rhyme: finds
  describe: Thin slats that tilt to cover a window.
  sentence: You pull a cord to raise them.
  phrase: He peeked between the slats of the…
  answers:
    function: blocking light
    location: at the window
    parts: slats and a cord
    action: tilt open and shut

frame:
  accepted: [picture frame]
  syllables: 1
  firstSound: f
  lastSound: m
  rhyme: name
  describe: A border that holds a photo or painting.
  sentence: You buy one to show off your diploma.
  phrase: Put the photo in a gold…
  answers:
    function: holding a photo
    location: on the wall
    shape: a rectangle
    material: wood

grandfather-clock:
  syllables: 4
  firstSound: g
  lastSound: k
  nearRhyme: around the block
  describe: A tall standing timepiece with a pendulum.
  sentence: Families pass this chiming antique down for generations.
  phrase: In the hall chimed a tall…
  answers:
    function: telling time
    size: taller than a person
    noise: deep chimes
    parts: pendulum, weights and face

hourglass:
  accepted: [sand timer]
  syllables: 3
  firstSound: aʊ
  lastSound: s
  nearRhyme: flower class
  describe: It measures minutes with falling grains.
  sentence: You flip it over when the top runs empty.
  phrase: Grains trickle through the neck of an…
  answers:
    function: counting minutes
    shape: narrow in the middle
    action: trickles slowly
    goesWith: board games

matches:
  accepted: [match, matchbox]
  syllables: 2
  firstSound: m
  lastSound: z
  rhyme: patches
  describe: Little wooden sticks that you strike to make fire.
  sentence: Campers keep them dry in their pack.
  phrase: Light the fire with a box of…
  answers:
    function: lighting a fire
    appearance: sticks with red tips
    material: wood
    goesWith: candles

lighter:
  accepted: [cigarette lighter]
  syllables: 2
  firstSound: l
  lastSound: ɚ
  rhyme: writer
  describe: A pocket gadget that makes a small flame.
  sentence: Fans once held them up at rock concerts.
  phrase: For a flame, he flicked his…
  answers:
    function: making a flame
    location: in your pocket
    parts: wheel, flint and fuel
    noise: a click

ashtray:
  syllables: 2
  firstSound: æ
  lastSound: eɪ
  nearRhyme: last day
  describe: A small dish for cigarette butts.
  sentence: Restaurants once had one on every table.
  phrase: Stub out the cigarette in the…
  answers:
    function: holding cigarette butts
    who: smokers
    smell: bad
    shape: round, with notches

wreath:
  syllables: 1
  firstSound: r
  lastSound: θ
  rhyme: teeth
  describe: A ring of evergreen branches for the front door.
  sentence: You hang it up in December with a red bow.
  phrase: On the door hangs a Christmas…
  answers:
    category: a decoration
    shape: a ring
    location: on the front door
    when: at Christmas

birdcage:
  accepted: [cage]
  syllables: 2
  firstSound: b
  lastSound: dʒ
  nearRhyme: third page
  describe: A wire home for a pet canary.
  sentence: You line the bottom with newspaper and add seed.
  phrase: The parakeet perches inside its wire…
  answers:
    function: housing a canary
    parts: bars and a perch
    material: wire
    shape: a dome

aquarium:
  accepted: [fish tank]
  syllables: 4
  firstSound: ə
  lastSound: m
  rhyme: terrarium
  describe: A glass box of water for pets that swim.
  sentence: Watching one calms people in a waiting room.
  phrase: The guppies swim in a ten-gallon…
  answers:
    function: housing guppies
    material: glass
    noise: bubbling
    goesWith: gravel and plants

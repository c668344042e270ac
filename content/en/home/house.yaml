door:
  syllables: 1
  firstSound: d
  lastSound: r
  rhyme: more
  describe: You open it to walk into a room.
  sentence: A gust of wind can slam it shut.
  phrase: Someone is knocking at the…
  answers:
    function: going in and out
    action: swings open
    parts: knob and hinges
    material: wood

window:
  syllables: 2
  firstSound: w
  lastSound: oʊ
  nearRhyme: limbo
  describe: A glass opening in a wall that lets in light.
  sentence: You open it for some fresh air.
  phrase: The baseball broke the neighbor's…
  answers:
    function: letting in light
    material: glass
    parts: panes and a sill
    goesWith: curtains

stairs:
  accepted: [staircase, steps, stairway]
  syllables: 1
  firstSound: s
  lastSound: z
  rhyme: bears
  describe: You climb these to reach the next floor.
  sentence: You hold the railing on the way down.
  phrase: She climbed three flights of…
  answers:
    function: going up and down
    location: between floors
    goesWith: a railing
    material: wood

fireplace:
  accepted: [hearth]
  syllables: 3
  firstSound: f
  lastSound: s
  nearRhyme: higher space
  describe: The brick opening in a room where logs burn.
  sentence: Stockings hang above it at Christmas.
  phrase: Logs crackle in the living room…
  answers:
    function: warming a room
    location: in the living room
    material: brick
    goesWith: logs

chimney:
  syllables: 2
  firstSound: tʃ
  lastSound: i
  nearRhyme: kidney
  describe: A brick stack that lets smoke out of a house.
  sentence: Soot builds up inside it over the winter.
  phrase: Santa comes down the…
  answers:
    function: letting smoke out
    location: on the roof
    material: brick
    goesWith: a fireplace

roof:
  syllables: 1
  firstSound: r
  lastSound: f
  rhyme: goof
  describe: The top covering of a house.
  sentence: You hear the rain drumming on it overhead.
  phrase: Prices have gone through the…
  answers:
    function: keeping rain out
    location: on top of a house
    material: shingles or tiles
    shape: sloped

doorknob:
  accepted: [knob]
  syllables: 2
  firstSound: d
  lastSound: b
  nearRhyme: corn cob
  describe: The round handle that you turn to enter a room.
  sentence: It is hard to twist with wet hands.
  phrase: To go in, turn the round brass…
  answers:
    function: getting into a room
    action: turns
    shape: round
    material: brass

doorbell:
  accepted: [bell]
  syllables: 2
  firstSound: d
  lastSound: l
  nearRhyme: farewell
  describe: The button that visitors press outside your house.
  sentence: The dog barks whenever it chimes.
  phrase: The visitor rang the front…
  answers:
    function: announcing visitors
    noise: ding-dong
    location: on the porch
    parts: a button

key:
  syllables: 1
  firstSound: k
  lastSound: i
  rhyme: tea
  describe: A small piece of metal that opens a lock.
  sentence: Some people hide a spare under the mat.
  phrase: Lock him up and throw away the…
  answers:
    function: opening a lock
    location: in your pocket
    material: metal
    appearance: flat, with a jagged edge

keyhole:
  syllables: 2
  firstSound: k
  lastSound: l
  nearRhyme: ski pole
  describe: The small opening in a lock.
  sentence: It is hard to find when you come home after dark.
  phrase: The nosy butler peeked through the…
  answers:
    function: unlocking a door
    location: under the doorknob
    size: tiny
    shape: a circle above a slot

lock:
  accepted: [padlock]
  syllables: 1
  firstSound: l
  lastSound: k
  rhyme: sock
  describe: A metal fastener that opens with a key.
  sentence: You put one on your bike to stop thieves.
  phrase: The burglar picked the…
  answers:
    function: keeping things safe
    goesWith: a key
    material: metal
    noise: a click

doormat:
  accepted: [mat, welcome mat]
  syllables: 2
  firstSound: d
  lastSound: t
  nearRhyme: format
  describe: A small, rough rug where you wipe your shoes.
  sentence: People often hide a spare key under it.
  phrase: Wipe your muddy feet on the…
  answers:
    function: wiping your shoes
    location: on the porch
    feel: rough and bristly
    shape: a rectangle

radiator:
  accepted: [heater]
  syllables: 4
  firstSound: r
  lastSound: ɚ
  rhyme: gladiator
  describe: A row of iron pipes that warms a room with steam.
  sentence: It clanks in old apartments on winter mornings.
  phrase: Steam hissed from the old cast-iron…
  answers:
    function: warming a room
    location: under a window
    feel: hot
    material: cast iron

fire-extinguisher:
  accepted: [extinguisher]
  syllables: 5
  firstSound: f
  lastSound: ɚ
  describe: A red tank that sprays foam on flames.
  sentence: In an emergency, you pull its pin and aim low.
  phrase: Spray the flames with the…
  answers:
    function: putting out flames
    color: red
    when: in an emergency
    parts: tank, hose and pin

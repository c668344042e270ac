tent:
  syllables: 1
  firstSound: t
  lastSound: t
  rhyme: rent
  describe: A cloth shelter that you sleep in when camping.
  sentence: You put it up with poles and stakes.
  phrase: At the campsite, we pitched our…
  answers:
    function: sleeping outdoors
    parts: poles, stakes and a zipper
    material: nylon or canvas
    when: on a camping trip

lantern:
  accepted: [oil lamp]
  syllables: 2
  firstSound: l
  lastSound: n
  nearRhyme: pattern
  describe: A light in a glass case that you carry by a handle.
  sentence: You hang it up at the campsite after dark.
  phrase: The miner carried a kerosene…
  answers:
    function: giving light
    parts: glass, wick and handle
    when: on a camping trip
    action: it glows

compass:
  syllables: 2
  firstSound: k
  lastSound: s
  rhyme: rumpus
  describe: A tool with a needle that points north.
  sentence: Hikers use it to find their way.
  phrase: Find north with a…
  answers:
    function: finding your way
    action: points north
    shape: round
    goesWith: a map

fishing-rod:
  accepted: [fishing pole, rod]
  syllables: 3
  firstSound: f
  lastSound: d
  rhyme: nod
  describe: A long stick with a reel, a line and a hook.
  sentence: It bends when a trout takes the bait.
  phrase: Reel in a trout with your…
  answers:
    function: catching trout and bass
    parts: reel, line and hook
    shape: long and thin
    location: at the lake

hook:
  accepted: [fishhook]
  syllables: 1
  firstSound: h
  lastSound: k
  rhyme: look
  describe: A sharp, curved piece of metal that holds the bait.
  sentence: You tie it to the end of your line.
  phrase: Put the worm on the…
  answers:
    function: holding bait
    shape: curved like a J
    feel: sharp
    material: metal

hammock:
  syllables: 2
  firstSound: h
  lastSound: k
  nearRhyme: stomach
  describe: A hanging bed tied between two trees.
  sentence: You sway in it for a summer nap.
  phrase: Nap between two trees in a…
  answers:
    function: napping outdoors
    location: between two trees
    material: rope or canvas
    action: it sways

cooler:
  accepted: [ice chest]
  syllables: 2
  firstSound: k
  lastSound: ɚ
  rhyme: ruler
  describe: A box that keeps drinks cold on a picnic.
  sentence: You load it with sodas and carry it to the beach.
  phrase: At the tailgate, the beer's in the…
  answers:
    function: keeping drinks cold
    when: on a picnic
    parts: a lid and a handle
    material: plastic

nail:
  syllables: 1
  firstSound: n
  lastSound: l
  rhyme: mail
  describe: A thin metal spike that you hammer into wood.
  sentence: You tap one into the wall to hang a picture.
  phrase: They fought tooth and…
  answers:
    function: holding boards together
    parts: flat head and sharp point
    material: steel
    goesWith: a hammer

screw:
  syllables: 1
  firstSound: s
  lastSound: u
  rhyme: blue
  describe: A pointed metal fastener that you twist into wood.
  sentence: A tiny one holds your glasses together.
  phrase: The wobbly hinge has a loose…
  answers:
    function: fastening things together
    parts: head, threads and point
    material: metal
    action: it twists into wood

bolt:
  accepted: [nut and bolt]
  syllables: 1
  firstSound: b
  lastSound: t
  rhyme: colt
  describe: A thick, threaded metal pin that fits into a nut.
  sentence: You tighten it with a wrench.
  phrase: For every nut, there is a…
  answers:
    function: fastening metal parts
    goesWith: a nut and a washer
    material: steel
    parts: six-sided head and threads

hinge:
  syllables: 1
  firstSound: h
  lastSound: dʒ
  rhyme: fringe
  describe: The metal joint that a door swings on.
  sentence: A drop of oil stops it from creaking.
  phrase: The door swings on a rusty…
  answers:
    function: letting a door swing
    parts: two plates and a pin
    noise: a squeak
    material: brass or steel

gear:
  accepted: [cog]
  syllables: 1
  firstSound: g
  lastSound: r
  rhyme: near
  describe: A toothed wheel that turns inside a machine.
  sentence: You pick a lower one to bike up a hill.
  phrase: That toothed wheel is a…
  answers:
    function: turning other wheels
    shape: round, with teeth
    material: metal
    location: inside a machine

chain:
  syllables: 1
  firstSound: tʃ
  lastSound: n
  rhyme: rain
  describe: A row of metal links joined together.
  sentence: You wrap it around a gate and add a padlock.
  phrase: The weakest link in the…
  answers:
    function: pulling or locking things
    parts: many links
    noise: a rattle
    material: steel

rope:
  syllables: 1
  firstSound: r
  lastSound: p
  rhyme: soap
  describe: A thick, strong cord of twisted fibers.
  sentence: Two teams pull on it in tug of war.
  phrase: I'm at the end of my…
  answers:
    function: tying and pulling
    feel: rough
    appearance: long and twisted
    location: on a boat

spring:
  accepted: [coil]
  syllables: 1
  firstSound: s
  lastSound: ŋ
  rhyme: king
  describe: A metal spiral that bounces back when you press it.
  sentence: A tiny one makes your pen click.
  phrase: The old mattress has a broken…
  answers:
    action: it bounces back
    shape: a spiral
    material: steel wire
    location: inside a mattress

magnet:
  syllables: 2
  firstSound: m
  lastSound: t
  nearRhyme: dragnet
  describe: A piece of metal that attracts iron.
  sentence: It picks up spilled pins all at once.
  phrase: Iron is attracted to a…
  answers:
    action: it attracts iron
    location: on the fridge door
    parts: north and south poles
    shape: like a horseshoe

brick:
  syllables: 1
  firstSound: b
  lastSound: k
  rhyme: stick
  describe: A red clay block for building walls.
  sentence: A mason sets each one in mortar.
  phrase: Their house is built of red…
  answers:
    function: building walls
    color: reddish brown
    material: baked clay
    feel: rough and heavy

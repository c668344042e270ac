drill:
  accepted: [power drill]
  syllables: 1
  firstSound: d
  lastSound: l
  rhyme: hill
  describe: An electric tool that spins to make holes.
  sentence: You put in a bit and squeeze the trigger.
  phrase: Make the hole with an electric…
  answers:
    category: a tool
    function: making holes
    parts: a bit and a trigger
    noise: a loud whir

chainsaw:
  syllables: 2
  firstSound: tʃ
  lastSound: ɔ
  nearRhyme: in-law
  describe: A loud tool with a motor, for cutting down trees.
  sentence: You hear it roar when crews clear fallen branches.
  phrase: The logger revved up his…
  answers:
    category: a tool
    function: cutting down trees
    noise: a loud roar
    who: a lumberjack

ladder:
  accepted: [stepladder]
  syllables: 2
  firstSound: l
  lastSound: ɚ
  rhyme: sadder
  describe: You climb its rungs to reach high places.
  sentence: Someone holds it steady while you clean the gutters.
  phrase: To reach the roof, climb a…
  answers:
    function: reaching high places
    parts: rungs and rails
    material: wood or aluminum
    location: in the garage

flashlight:
  accepted: [torch]
  syllables: 2
  firstSound: f
  lastSound: t
  nearRhyme: last night
  describe: A handheld lamp that runs on batteries.
  sentence: You reach for it when the power goes out.
  phrase: In a blackout, shine your…
  answers:
    function: seeing in the dark
    parts: bulb, switch and batteries
    when: when the power fails
    action: it shines a beam

battery:
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: flattery
  describe: A small cell that stores power for gadgets.
  sentence: The smoke alarm chirps when it needs a new one.
  phrase: The remote has a dead…
  answers:
    function: powering gadgets
    parts: plus and minus ends
    location: inside the remote
    shape: a cylinder

toolbox:
  accepted: [tool chest]
  syllables: 2
  firstSound: t
  lastSound: s
  nearRhyme: socks
  describe: A metal case for carrying hammers and wrenches.
  sentence: The repairman sets it down and flips its latches.
  phrase: The handyman keeps his wrenches in a…
  answers:
    function: carrying hammers and wrenches
    material: metal
    location: in the garage
    parts: lid, latches and handle

paintbrush:
  accepted: [brush]
  syllables: 2
  firstSound: p
  lastSound: ʃ
  nearRhyme: rush
  describe: A handle with bristles, for putting color on walls.
  sentence: You dip it in the can and wipe off the drips.
  phrase: The artist dips her…
  answers:
    category: a tool
    function: putting on color
    parts: bristles and a handle
    when: when you redecorate

paint:
  accepted: [paint can]
  syllables: 1
  firstSound: p
  lastSound: t
  rhyme: faint
  describe: Colored liquid that you brush onto walls.
  sentence: The bedroom needs two coats of it.
  phrase: The fence needs a fresh coat of…
  answers:
    function: coloring walls
    feel: wet and sticky
    goesWith: a brush or roller
    smell: strong, like chemicals

hard-hat:
  accepted: [helmet]
  syllables: 2
  firstSound: h
  lastSound: t
  rhyme: cat
  describe: A stiff shell that protects a builder's head.
  sentence: Every visitor to a building site must put one on.
  phrase: Every construction worker wears a yellow…
  answers:
    function: protecting your head
    who: a construction worker
    color: often yellow
    material: tough plastic

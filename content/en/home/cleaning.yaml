broom:
  syllables: 1
  firstSound: b
  lastSound: m
  rhyme: zoom
  describe: A long-handled brush for sweeping the floor.
  sentence: A witch rides one on Halloween.
  phrase: Sweep the floor with a…
  answers:
    function: sweeping
    parts: handle and bristles
    material: wood and straw
    goesWith: a dustpan

mop:
  syllables: 1
  firstSound: m
  lastSound: p
  rhyme: top
  describe: A stick with wet strings, for washing the floor.
  sentence: You wring it out over a bucket.
  phrase: Wash the floor with a bucket and…
  answers:
    function: washing floors
    parts: handle and strings
    who: a janitor
    goesWith: a bucket

bucket:
  accepted: [pail]
  syllables: 2
  firstSound: b
  lastSound: t
  nearRhyme: tuck it
  describe: A deep, open container with a handle, for carrying water.
  sentence: You put one under a leak in the roof.
  phrase: It's just a drop in the…
  answers:
    function: carrying water
    shape: round and deep
    material: metal or plastic
    goesWith: a mop

vacuum:
  accepted: [vacuum cleaner]
  syllables: 2
  firstSound: v
  lastSound: m
  nearRhyme: back room
  describe: A machine that sucks dirt out of carpets.
  sentence: The dog hides when you switch it on.
  phrase: Suck up the crumbs with the…
  answers:
    category: an appliance
    action: sucks up dirt
    noise: a loud roar
    goesWith: carpets

dustpan:
  syllables: 2
  firstSound: d
  lastSound: n
  nearRhyme: suntan
  describe: A flat scoop that catches what you sweep up.
  sentence: You hold it against the floor, then empty it.
  phrase: Sweep the crumbs into the…
  answers:
    function: collecting dirt
    goesWith: a broom
    material: plastic
    shape: a flat scoop

sponge:
  syllables: 1
  firstSound: s
  lastSound: dʒ
  rhyme: plunge
  describe: A soft pad full of holes that soaks up water.
  sentence: You squeeze it out after wiping the counter.
  phrase: Her mind soaks things up like a…
  answers:
    function: washing dishes
    feel: soft and squishy
    location: by the sink
    goesWith: soap

squeegee:
  syllables: 2
  firstSound: s
  lastSound: i
  nearRhyme: easy
  describe: A rubber blade on a handle, for wiping windows.
  sentence: You use one on your windshield at the gas station.
  phrase: The window washer wipes with a rubber…
  answers:
    function: wiping glass dry
    who: a window washer
    noise: a squeak
    parts: handle and rubber blade

trash-can:
  accepted: [garbage can, bin]
  syllables: 2
  firstSound: t
  lastSound: n
  nearRhyme: last man
  describe: A container for the things that you throw away.
  sentence: You take it to the curb once a week.
  phrase: Throw the wrapper in the…
  answers:
    function: holding waste
    location: at the curb
    smell: bad
    parts: lid and handles

spray-bottle:
  accepted: [sprayer]
  syllables: 3
  firstSound: s
  lastSound: l
  nearRhyme: clay model
  describe: A container with a trigger that squirts a fine mist.
  sentence: You aim it at the window before you wipe.
  phrase: Mist the plants with a…
  answers:
    function: misting and cleaning
    parts: trigger and nozzle
    material: plastic
    location: under the sink

feather-duster:
  accepted: [duster]
  syllables: 4
  firstSound: f
  lastSound: ɚ
  nearRhyme: cluster
  describe: A fluffy bunch of plumes on a stick, for cleaning shelves.
  sentence: You flick it lightly over lamps and picture frames.
  phrase: The maid flicked her fluffy…
  answers:
    function: cleaning shelves
    feel: soft and fluffy
    parts: handle and plumes
    who: a housekeeper

flyswatter:
  accepted: [swatter]
  syllables: 3
  firstSound: f
  lastSound: ɚ
  nearRhyme: high water
  describe: A mesh flap on a stick, for smacking bugs.
  sentence: You grab it when something buzzes around the kitchen.
  phrase: Smack that buzzing bug with the…
  answers:
    function: smacking bugs
    when: in the summer
    parts: handle and mesh flap
    material: plastic

mousetrap:
  accepted: [trap]
  syllables: 2
  firstSound: m
  lastSound: p
  nearRhyme: mishap
  describe: It snaps shut to catch a small rodent.
  sentence: You set one when something has chewed the cereal box.
  phrase: Put cheese as bait in the…
  answers:
    function: catching rodents
    noise: a snap
    goesWith: cheese
    material: wood and wire

washing-machine:
  accepted: [washer]
  syllables: 4
  firstSound: w
  lastSound: n
  nearRhyme: tangerine
  describe: The appliance that gets your clothes clean.
  sentence: It shakes during the spin cycle.
  phrase: Load the dirty clothes into the…
  answers:
    category: an appliance
    function: cleaning clothes
    location: in the laundry room
    goesWith: detergent

iron:
  accepted: [steam iron]
  syllables: 2
  firstSound: aɪ
  lastSound: n
  nearRhyme: lion
  describe: A hot, flat tool that smooths wrinkled clothes.
  sentence: It can scorch a shirt if you hold it still.
  phrase: Press the shirt with a hot…
  answers:
    category: an appliance
    function: smoothing wrinkles
    feel: hot
    noise: a hiss

ironing-board:
  syllables: 4
  firstSound: aɪ
  lastSound: d
  nearRhyme: extension cord
  describe: A narrow folding table for pressing clothes.
  sentence: It squeaks when you unfold its legs.
  phrase: To press shirts, set up the…
  answers:
    function: pressing clothes
    location: in the laundry room
    shape: long and narrow
    action: folds flat

clothespin:
  accepted: [peg]
  syllables: 2
  firstSound: k
  lastSound: n
  nearRhyme: close in
  describe: A wooden clip that holds laundry on a line.
  sentence: You can also close a bag of chips with one.
  phrase: Clip up wet socks with a wooden…
  answers:
    function: hanging laundry
    action: pinches shut
    material: wood
    size: as long as a finger

clothesline:
  syllables: 2
  firstSound: k
  lastSound: n
  nearRhyme: coastline
  describe: A rope where laundry hangs to dry.
  sentence: Sheets flap on it in the breeze.
  phrase: Hang the wash on the backyard…
  answers:
    function: drying laundry
    location: in the backyard
    parts: rope and two poles
    when: on sunny days

basket:
  syllables: 2
  firstSound: b
  lastSound: t
  rhyme: gasket
  describe: A woven wicker container with a handle.
  sentence: Children fill one with candy at Easter.
  phrase: He put all his eggs in one…
  answers:
    function: carrying things
    material: wicker
    appearance: woven, with a handle
    goesWith: a picnic

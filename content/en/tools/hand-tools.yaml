hammer:
  syllables: 2
  firstSound: h
  lastSound: ɚ
  rhyme: grammar
  describe: A tool for pounding nails.
  sentence: Watch your thumb when you swing it.
  phrase: Drive in the nail with a…
  answers:
    category: a tool
    function: pounding nails
    parts: head, claw and handle
    noise: a loud bang

screwdriver:
  syllables: 3
  firstSound: s
  lastSound: ɚ
  nearRhyme: diver
  describe: A hand tool with a flat or Phillips tip.
  sentence: You twist it to tighten a loose hinge.
  phrase: Hand me the flathead…
  answers:
    category: a tool
    function: tightening hinges
    parts: handle, shaft and tip
    action: it twists

wrench:
  accepted: [spanner]
  syllables: 1
  firstSound: r
  lastSound: tʃ
  rhyme: bench
  describe: A steel tool that fits around nuts and bolts.
  sentence: A plumber turns a pipe with a big one.
  phrase: Tighten the bolt with a…
  answers:
    category: a tool
    function: turning nuts and bolts
    who: a mechanic
    material: steel

pliers:
  syllables: 2
  firstSound: p
  lastSound: z
  rhyme: dryers
  describe: A hinged tool with jaws, for gripping and bending wire.
  sentence: You squeeze them to pull out a bent staple.
  phrase: Grip the wire with a pair of…
  answers:
    category: a tool
    function: gripping and bending
    parts: jaws and two handles
    who: an electrician

saw:
  accepted: [handsaw]
  syllables: 1
  firstSound: s
  lastSound: ɔ
  rhyme: paw
  describe: A tool with a toothed blade for cutting wood.
  sentence: You push and pull it across a board.
  phrase: Cut the board with a…
  answers:
    category: a tool
    function: cutting wood
    parts: a blade with teeth
    who: a carpenter

axe:
  accepted: [ax, hatchet]
  syllables: 1
  firstSound: æ
  lastSound: s
  rhyme: tax
  describe: A long-handled tool with a heavy blade for chopping wood.
  sentence: You swing it to split logs.
  phrase: Chop the firewood with an…
  answers:
    category: a tool
    function: chopping wood
    who: a lumberjack
    feel: heavy and sharp

chisel:
  syllables: 2
  firstSound: tʃ
  lastSound: l
  rhyme: drizzle
  describe: A narrow blade that you tap to carve wood or stone.
  sentence: A sculptor chips away at marble with it.
  phrase: Carve stone with a hammer and…
  answers:
    category: a tool
    function: carving wood or stone
    goesWith: a mallet
    feel: sharp

crowbar:
  accepted: [pry bar]
  syllables: 2
  firstSound: k
  lastSound: r
  nearRhyme: sonar
  describe: A hooked iron lever for forcing things open.
  sentence: You pull up old floorboards with it.
  phrase: Force the crate open with a…
  answers:
    category: a tool
    function: forcing things open
    shape: long, with a hooked end
    material: steel

clamp:
  accepted: [C-clamp]
  syllables: 1
  firstSound: k
  lastSound: p
  rhyme: lamp
  describe: A tool that you tighten to hold glued boards together.
  sentence: You leave it on overnight while the glue dries.
  phrase: Hold the glued boards with a…
  answers:
    category: a tool
    function: holding pieces together
    parts: a frame and a screw
    who: a carpenter

tape-measure:
  accepted: [measuring tape]
  syllables: 3
  firstSound: t
  lastSound: ɚ
  rhyme: treasure
  describe: A long ruler that pulls out and snaps back in.
  sentence: It tells you whether the couch will fit.
  phrase: Check the room's length with a…
  answers:
    category: a tool
    function: finding the length
    appearance: a numbered yellow strip
    action: it snaps back in

level:
  accepted: [spirit level]
  syllables: 2
  firstSound: l
  lastSound: l
  rhyme: bevel
  describe: A tool with a bubble that shows when things are straight.
  sentence: You rest it on a shelf and watch the bubble.
  phrase: The shelf looks crooked, so get a…
  answers:
    category: a tool
    function: getting things straight
    parts: a bubble in a tube
    who: a carpenter

tree:
  accepted: [oak]
  syllables: 1
  firstSound: t
  lastSound: i
  rhyme: key
  describe: A tall plant with a trunk, branches and leaves.
  sentence: You sit in its shade on a hot day.
  phrase: You're barking up the wrong…
  answers:
    category: a plant
    parts: trunk, branches and leaves
    location: in the forest
    size: taller than a house

palm-tree:
  accepted: [palm]
  syllables: 2
  firstSound: p
  lastSound: i
  rhyme: sea
  describe: A tall tropical plant where coconuts grow.
  sentence: It sways in the breeze on a Florida beach.
  phrase: The coconut fell from a swaying…
  answers:
    category: a tropical plant
    parts: tall trunk and fronds
    location: at the beach
    goesWith: coconuts

leaf:
  syllables: 1
  firstSound: l
  lastSound: f
  rhyme: beef
  describe: One flat, green part that grows from a twig.
  sentence: It turns color and drops in the fall.
  phrase: It's time to turn over a new…
  answers:
    category: part of a plant
    color: green
    shape: flat and thin
    location: on a tree

branch:
  accepted: [limb, twig, bough]
  syllables: 1
  firstSound: b
  lastSound: tʃ
  nearRhyme: lunch
  describe: The part of a tree that grows out from the trunk.
  sentence: A strong wind can snap one off.
  phrase: The squirrel ran along a tree…
  answers:
    category: part of a tree
    material: wood
    function: a perch for birds
    shape: long and forked

log:
  syllables: 1
  firstSound: l
  lastSound: g
  rhyme: dog
  describe: A thick, round length cut from a tree trunk.
  sentence: You put another one on the fire.
  phrase: Last night I slept like a…
  answers:
    material: wood
    function: burning in the fireplace
    source: from a tree
    feel: rough and heavy

stump:
  accepted: [tree stump]
  syllables: 1
  firstSound: s
  lastSound: p
  rhyme: jump
  describe: What stays in the ground after a trunk is cut down.
  sentence: You can count the rings on its flat top.
  phrase: They felled the oak, leaving only the…
  answers:
    material: wood
    parts: roots, bark and rings
    shape: short, with a flat top
    location: in the forest

acorn:
  syllables: 2
  firstSound: eɪ
  lastSound: n
  nearRhyme: horn
  describe: The nut of an oak tree.
  sentence: A squirrel buries it for the winter.
  phrase: A mighty oak grows from a little…
  answers:
    category: a nut
    source: from an oak tree
    parts: a little cap
    goesWith: squirrels

pinecone:
  accepted: [cone]
  syllables: 2
  firstSound: p
  lastSound: n
  nearRhyme: phone
  describe: A woody, scaly thing that holds an evergreen's seeds.
  sentence: People glue them on wreaths at Christmas.
  phrase: From the evergreen dropped a prickly brown…
  answers:
    source: from an evergreen
    color: brown
    feel: hard and prickly
    function: holding seeds

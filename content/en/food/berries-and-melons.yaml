strawberry:
  syllables: 3
  firstSound: s
  lastSound: i
  nearRhyme: library
  describe: A red, heart-shaped fruit with seeds on the outside.
  sentence: You slice it over shortcake with cream.
  phrase: Chocolate, vanilla or…
  answers:
    category: a fruit
    color: red
    shape: like a heart
    goesWith: shortcake and cream

blueberries:
  syllables: 3
  firstSound: b
  lastSound: z
  nearRhyme: libraries
  describe: Tiny, round, navy-colored fruits baked in muffins.
  sentence: People in Maine pick them wild each summer.
  phrase: These muffins are bursting with wild Maine…
  answers:
    category: a fruit
    shape: small and round
    source: a bush
    goesWith: muffins and pancakes

raspberry:
  syllables: 3
  firstSound: r
  lastSound: i
  nearRhyme: library
  describe: A small, bumpy red fruit with a hollow middle.
  sentence: You pick it gently from a thorny bush.
  phrase: The blackberry's soft red cousin is the…
  answers:
    category: a fruit
    color: pinkish red
    feel: soft and bumpy
    source: a thorny bush

cherry:
  syllables: 2
  firstSound: tʃ
  lastSound: i
  rhyme: merry
  describe: A small red fruit with a pit and a long stem.
  sentence: It sits on the very top of a sundae.
  phrase: Top the sundae with a…
  answers:
    category: a fruit
    color: dark red
    parts: stem and pit
    source: a tree

grapes:
  syllables: 1
  firstSound: g
  lastSound: s
  rhyme: shapes
  describe: Small fruits that grow in bunches and make wine.
  sentence: You pull them off the stem one by one.
  phrase: Wine is made from…
  answers:
    category: a fruit
    color: purple or green
    source: a vine
    appearance: a hanging bunch

pomegranate:
  syllables: 4
  firstSound: p
  lastSound: t
  rhyme: planet
  describe: A leathery red fruit packed with juicy ruby seeds.
  sentence: Its juice stains your fingers when you break it open.
  phrase: Scoop the ruby seeds from the…
  answers:
    category: a fruit
    color: deep red
    parts: hundreds of juicy seeds
    taste: sweet and tart

watermelon:
  accepted: [melon]
  syllables: 4
  firstSound: w
  lastSound: n
  rhyme: felon
  describe: A huge green fruit, red inside with black seeds.
  sentence: Its juice drips down your chin at summer picnics.
  phrase: Spit out the black seeds from the…
  answers:
    category: a fruit
    color: green outside, red inside
    size: big and heavy
    when: at summer picnics

cantaloupe:
  accepted: [melon, muskmelon]
  syllables: 3
  firstSound: k
  lastSound: p
  rhyme: rope
  describe: A big, round fruit with netted rind and orange flesh.
  sentence: You scoop out its seeds and cut it in wedges.
  phrase: Would you like honeydew or…
  answers:
    category: a fruit
    color: orange inside
    feel: rough, like netting
    source: a vine

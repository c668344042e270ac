popcorn:
  syllables: 2
  firstSound: p
  lastSound: n
  rhyme: horn
  describe: A snack of kernels that burst into white puffs.
  sentence: You hear it bursting in the microwave.
  phrase: At the movies, a tub of buttered…
  answers:
    category: a snack
    appearance: fluffy white puffs
    location: at the movies
    goesWith: butter and salt

chips:
  accepted: [potato chips]
  syllables: 1
  firstSound: tʃ
  lastSound: s
  rhyme: lips
  describe: Thin, crispy, salty slices that come in a bag.
  sentence: You scoop up onion dip with them.
  phrase: Open a bag of potato…
  answers:
    category: a snack
    taste: salty
    feel: thin and crunchy
    goesWith: dip

crackers:
  accepted: [saltines]
  syllables: 2
  firstSound: k
  lastSound: z
  rhyme: backers
  describe: Thin, dry, salty squares that you eat with cheese.
  sentence: You crumble them into your soup.
  phrase: Serve wine with cheese and…
  answers:
    category: a snack
    shape: flat and square
    feel: dry and crisp
    goesWith: cheese or soup

peanut:
  syllables: 2
  firstSound: p
  lastSound: t
  rhyme: shut
  describe: A ballpark snack with two seeds in a bumpy tan shell.
  sentence: It grows underground and is ground into a spread.
  phrase: Feed the circus elephant a…
  answers:
    category: a snack
    parts: a shell, two seeds
    source: under the ground
    location: at the ballpark

walnut:
  syllables: 2
  firstSound: w
  lastSound: t
  rhyme: shut
  describe: Its hard shell holds a kernel shaped like a brain.
  sentence: You chop it up for brownies or banana bread.
  phrase: Crack open a wrinkled English…
  answers:
    appearance: like a little brain
    feel: hard and wrinkled
    source: a tree
    prepare: crack it open

almonds:
  syllables: 2
  firstSound: ɑ
  lastSound: z
  describe: Teardrop-shaped nuts that are made into milk.
  sentence: You toast slivers of them for green beans.
  phrase: Top the green beans with toasted, slivered…
  answers:
    category: nuts
    shape: like teardrops
    color: brown outside, white inside
    source: orchards in California

pistachios:
  syllables: 4
  firstSound: p
  lastSound: z
  nearRhyme: patios
  describe: Green nuts in half-open tan shells.
  sentence: You pry each one open with your thumbs.
  phrase: Those little green nuts are…
  answers:
    category: nuts
    color: green inside
    parts: half-open shells
    taste: salty

raisins:
  syllables: 2
  firstSound: r
  lastSound: z
  nearRhyme: basins
  describe: Sweet, dried grapes.
  sentence: They come in a little red box for snacks.
  phrase: Grapes dry in the sun into…
  answers:
    category: dried fruit
    appearance: small, dark and wrinkled
    taste: sweet
    goesWith: oatmeal

pickle:
  accepted: [gherkin]
  syllables: 2
  firstSound: p
  lastSound: l
  rhyme: nickel
  describe: A cucumber soaked in vinegar.
  sentence: The deli puts one beside your sandwich.
  phrase: A crunchy dill…
  answers:
    color: green
    taste: sour and salty
    location: in a jar
    material: a cucumber

olives:
  syllables: 2
  firstSound: ɑ
  lastSound: z
  describe: Small, salty green or black fruits pressed for oil.
  sentence: The green ones come stuffed with pimento.
  phrase: A dry martini with two…
  answers:
    color: green or black
    taste: salty
    shape: small and oval
    source: trees in Greece

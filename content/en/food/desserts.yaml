cake:
  syllables: 1
  firstSound: k
  lastSound: k
  rhyme: lake
  describe: A big frosted dessert with layers, served at birthdays.
  sentence: The bride and groom cut it together.
  phrase: That's the icing on the…
  answers:
    category: a dessert
    parts: layers and frosting
    when: on birthdays
    prepare: bake it

cupcake:
  syllables: 2
  firstSound: k
  lastSound: k
  rhyme: lake
  describe: A small frosted treat baked in a paper liner.
  sentence: Each guest at the party gets one, with sprinkles.
  phrase: Peel the paper off a frosted…
  answers:
    category: a dessert
    size: enough for one
    parts: frosting and paper liner
    when: at parties

cheesecake:
  syllables: 2
  firstSound: tʃ
  lastSound: k
  rhyme: snake
  describe: A rich, creamy, tangy dessert on a graham cracker crust.
  sentence: You bake it in a springform pan, then chill it.
  phrase: For dessert, creamy New York…
  answers:
    category: a dessert
    taste: rich and creamy
    parts: filling and crumb crust
    goesWith: strawberries

pie:
  syllables: 1
  firstSound: p
  lastSound: aɪ
  rhyme: sky
  describe: A round dessert with fruit baked inside a crust.
  sentence: You serve a warm slice with ice cream.
  phrase: A warm slice of cherry…
  answers:
    category: a dessert
    shape: round
    parts: crust and filling
    when: at Thanksgiving

cookie:
  accepted: [chocolate chip cookie]
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: rookie
  describe: A small, flat, sweet treat that you dunk in milk.
  sentence: You sneak one from the jar.
  phrase: Milk and a chocolate chip…
  answers:
    category: a baked treat
    shape: flat and round
    location: in a jar
    goesWith: a glass of milk

brownie:
  syllables: 2
  firstSound: b
  lastSound: i
  nearRhyme: county
  describe: A fudgy chocolate square baked in a pan.
  sentence: Some people want the chewy corner piece.
  phrase: Cut me a warm, fudgy walnut…
  answers:
    category: a dessert
    shape: square
    taste: rich and chocolaty
    feel: moist and chewy

gingerbread-man:
  accepted: [gingerbread, gingerbread cookie]
  syllables: 4
  firstSound: dʒ
  lastSound: n
  rhyme: pan
  describe: A spiced Christmas treat shaped like a little person.
  sentence: You give him icing eyes and candy buttons.
  phrase: Run, run! Catch me, I'm the…
  answers:
    category: a baked treat
    shape: like a little person
    taste: sweet and spicy
    when: at Christmas

ice-cream:
  accepted: [ice cream cone]
  syllables: 2
  firstSound: aɪ
  lastSound: m
  rhyme: dream
  describe: A frozen dairy dessert served in scoops.
  sentence: You lick it fast before it melts.
  phrase: Two scoops of vanilla…
  answers:
    category: a dessert
    feel: cold and smooth
    location: in the freezer
    goesWith: hot fudge

popsicle:
  accepted: [ice pop]
  syllables: 3
  firstSound: p
  lastSound: l
  nearRhyme: obstacle
  describe: Frozen fruit juice on a stick.
  sentence: It drips down your hand on a hot day.
  phrase: Freeze juice on a stick for a…
  answers:
    category: a frozen treat
    taste: sweet and fruity
    parts: a wooden stick
    when: on hot days

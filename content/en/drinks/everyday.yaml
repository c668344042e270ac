coffee:
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: toffee
  describe: A dark, hot drink made from roasted beans.
  sentence: A cup of it wakes you up in the morning.
  phrase: Regular or decaf? It's freshly brewed…
  answers:
    category: a hot drink
    color: dark brown
    taste: strong and bitter
    source: roasted beans

tea:
  syllables: 1
  firstSound: t
  lastSound: i
  rhyme: key
  describe: A hot drink made by steeping dried leaves.
  sentence: You sip it with honey for a sore throat.
  phrase: Earl Grey is my cup of…
  answers:
    category: a hot drink
    source: dried leaves
    prepare: steep it in hot water
    goesWith: honey and lemon

hot-chocolate:
  accepted: [cocoa, hot cocoa]
  syllables: 3
  firstSound: h
  lastSound: t
  nearRhyme: pocket
  describe: A warm, sweet, brown drink with marshmallows on top.
  sentence: A mug of it warms you after shoveling snow.
  phrase: Marshmallows float in a mug of…
  answers:
    color: brown
    taste: sweet and creamy
    when: on cold winter days
    goesWith: marshmallows

milk:
  syllables: 1
  firstSound: m
  lastSound: k
  rhyme: silk
  describe: The white drink that comes from cows.
  sentence: You pour it over your cereal.
  phrase: The farmer's cows give us fresh…
  answers:
    category: a drink
    color: white
    source: from cows
    goesWith: cookies or cereal

water:
  syllables: 2
  firstSound: w
  lastSound: ɚ
  rhyme: daughter
  describe: The clear drink that comes from the tap.
  sentence: You swallow your pills with a sip of it.
  phrase: Like a fish out of…
  answers:
    category: a drink
    appearance: clear
    source: from the tap
    function: quenching your thirst

orange-juice:
  accepted: [juice]
  syllables: 3
  firstSound: ɔ
  lastSound: s
  rhyme: goose
  describe: A breakfast drink squeezed from Florida's best-known fruit.
  sentence: You buy it by the carton for its vitamin C.
  phrase: For breakfast, a glass of fresh-squeezed…
  answers:
    category: a drink
    taste: sweet and tangy
    when: at breakfast
    prepare: squeeze the fruit

lemonade:
  syllables: 3
  firstSound: l
  lastSound: d
  rhyme: parade
  describe: A summer drink of sour yellow fruit, sugar and water.
  sentence: A cold pitcher of it tastes good on the porch.
  phrase: The kids' sidewalk stand sells ice-cold…
  answers:
    category: a cold drink
    color: pale yellow
    taste: sweet and sour
    when: on hot summer days

soda:
  accepted: [pop, cola, soft drink]
  syllables: 2
  firstSound: s
  lastSound: ə
  rhyme: Dakota
  describe: A sweet, fizzy drink that comes in a can.
  sentence: It sprays everywhere if you shake the can.
  phrase: A fizzy can of diet…
  answers:
    category: a cold drink
    taste: sweet and fizzy
    location: in a vending machine
    noise: it fizzes

milkshake:
  accepted: [shake, malt]
  syllables: 2
  firstSound: m
  lastSound: k
  nearRhyme: cupcake
  describe: A thick, cold drink made of blended ice cream.
  sentence: You order one with a burger at the diner.
  phrase: Blend ice cream into a thick strawberry…
  answers:
    category: a cold drink
    taste: sweet and creamy
    prepare: blend some ice cream
    goesWith: a burger and fries

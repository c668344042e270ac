ketchup:
  accepted: [catsup]
  syllables: 2
  firstSound: k
  lastSound: p
  nearRhyme: setup
  describe: A thick red sauce for burgers and fries.
  sentence: You thump the bottle to get it flowing.
  phrase: Dip your fries in…
  answers:
    color: red
    material: tomatoes
    location: in a bottle
    goesWith: fries

mustard:
  syllables: 2
  firstSound: m
  lastSound: d
  rhyme: custard
  describe: A tangy yellow sauce for hot dogs.
  sentence: The spicy brown kind goes well on pastrami.
  phrase: A spoonful of Dijon…
  answers:
    color: yellow
    taste: sharp and tangy
    location: in a squeeze bottle
    goesWith: hot dogs

salt:
  accepted: [salt shaker]
  syllables: 1
  firstSound: s
  lastSound: t
  rhyme: fault
  describe: White crystals from the sea that season food.
  sentence: It also melts ice on winter roads.
  phrase: Take it with a grain of…
  answers:
    category: a seasoning
    color: white
    source: the sea
    goesWith: pepper

pepper:
  accepted: [black pepper, pepper grinder, pepper mill]
  syllables: 2
  firstSound: p
  lastSound: ɚ
  rhyme: stepper
  describe: A dark table spice that makes you sneeze.
  sentence: The waiter offers a fresh twist over your salad.
  phrase: Pass the salt and…
  answers:
    category: a seasoning
    taste: hot and sharp
    action: makes you sneeze
    goesWith: salt

jam:
  accepted: [jelly, preserves]
  syllables: 1
  firstSound: dʒ
  lastSound: m
  rhyme: ham
  describe: A thick spread of crushed fruit boiled with sugar.
  sentence: You make jars of it from summer berries.
  phrase: Spread the scone with strawberry…
  answers:
    material: fruit and sugar
    feel: thick and sticky
    location: in a jar
    goesWith: toast

peanut-butter:
  syllables: 4
  firstSound: p
  lastSound: ɚ
  rhyme: gutter
  describe: A thick brown sandwich spread that goes with jelly.
  sentence: It sticks to the roof of your mouth.
  phrase: A jar of creamy or chunky…
  answers:
    category: a spread
    color: light brown
    feel: creamy or crunchy
    goesWith: jelly

oil:
  accepted: [olive oil, cooking oil]
  syllables: 1
  firstSound: ɔɪ
  lastSound: l
  nearRhyme: royal
  describe: A slippery golden liquid used for frying.
  sentence: You mix it with vinegar to dress a salad.
  phrase: Drizzle on some extra virgin olive…
  answers:
    function: frying and salad dressing
    color: golden
    feel: slippery
    goesWith: vinegar

syrup:
  accepted: [maple syrup]
  syllables: 2
  firstSound: s
  lastSound: p
  rhyme: stirrup
  describe: A sweet, sticky brown liquid poured on pancakes.
  sentence: People in Vermont boil it down from sap.
  phrase: Pancakes with butter and maple…
  answers:
    source: tree sap
    color: amber
    feel: thick and sticky
    goesWith: pancakes

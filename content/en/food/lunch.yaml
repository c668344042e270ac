pizza:
  syllables: 2
  firstSound: p
  lastSound: ə
  nearRhyme: visa
  describe: Flat, round dough baked with tomato sauce and cheese.
  sentence: It comes to your door in a flat box.
  phrase: A slice of pepperoni…
  answers:
    shape: flat and round
    parts: crust, sauce and cheese
    source: Italy
    prepare: bake it

hamburger:
  accepted: [burger, cheeseburger]
  syllables: 3
  firstSound: h
  lastSound: ɚ
  describe: A ground beef patty in a round bun.
  sentence: You order one with fries at the drive-through.
  phrase: Flip a juicy quarter-pound…
  answers:
    category: fast food
    parts: patty and bun
    prepare: grill it
    goesWith: fries

hot-dog:
  accepted: [frankfurter, frank, wiener]
  syllables: 2
  firstSound: h
  lastSound: g
  rhyme: log
  describe: A long sausage served in a soft bun.
  sentence: A street vendor hands you one with relish.
  phrase: At the ballpark, eat a foot-long…
  answers:
    category: fast food
    parts: sausage and bun
    location: at the ballpark
    goesWith: mustard and relish

sandwich:
  syllables: 2
  firstSound: s
  lastSound: tʃ
  nearRhyme: spinach
  describe: Two slices of bread with a filling between them.
  sentence: You pack one in your lunch bag.
  phrase: A ham and cheese…
  answers:
    parts: bread and filling
    when: at lunch
    location: at a deli
    goesWith: chips and a pickle

taco:
  syllables: 2
  firstSound: t
  lastSound: oʊ
  rhyme: Morocco
  describe: A crunchy, folded tortilla shell filled with meat.
  sentence: Many people eat this Mexican food on Tuesdays.
  phrase: On Tuesday, order a hard-shell…
  answers:
    source: Mexico
    parts: shell, meat and toppings
    shape: folded in half
    goesWith: salsa

french-fries:
  accepted: [fries]
  syllables: 2
  firstSound: f
  lastSound: z
  rhyme: prize
  describe: Thin, crispy sticks of potato cooked in oil.
  sentence: You dip them in ketchup one by one.
  phrase: Put ketchup on the crinkle-cut…
  answers:
    material: potatoes
    shape: long, thin sticks
    taste: salty
    goesWith: a burger and ketchup

sushi:
  syllables: 2
  firstSound: s
  lastSound: i
  nearRhyme: smoothie
  describe: Japanese rolls of rice and raw fish.
  sentence: You lift a piece with chopsticks and dip it.
  phrase: Wasabi and ginger come with…
  answers:
    source: Japan
    parts: rice, fish and seaweed
    shape: small, round rolls
    goesWith: soy sauce

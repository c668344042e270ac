bread:
  accepted: [loaf]
  syllables: 1
  firstSound: b
  lastSound: d
  rhyme: head
  describe: A baked food that you slice for sandwiches.
  sentence: The dough rises before it goes in the oven.
  phrase: The best thing since sliced…
  answers:
    material: flour, water and yeast
    function: making sandwiches
    source: a bakery
    goesWith: butter

bagel:
  syllables: 2
  firstSound: b
  lastSound: l
  rhyme: finagle
  describe: A chewy ring of bread, eaten with cream cheese.
  sentence: New Yorkers order one toasted with lox.
  phrase: Spread cream cheese on a…
  answers:
    category: a kind of bread
    shape: a ring
    feel: dense and chewy
    goesWith: cream cheese

croissant:
  accepted: [crescent roll]
  syllables: 2
  firstSound: k
  lastSound: t
  rhyme: font
  describe: A flaky, buttery French pastry with a curved shape.
  sentence: You have one with coffee at a Paris café.
  phrase: A flaky, buttery French…
  answers:
    category: a pastry
    shape: curved, like the moon
    feel: light and flaky
    source: France

muffin:
  syllables: 2
  firstSound: m
  lastSound: n
  rhyme: toughen
  describe: A small breakfast cake with a big domed top.
  sentence: You might choose bran or blueberry with your coffee.
  phrase: Coffee and a blueberry…
  answers:
    category: a baked treat
    shape: domed on top
    when: at breakfast
    goesWith: coffee

doughnut:
  accepted: [donut]
  syllables: 2
  firstSound: d
  lastSound: t
  rhyme: shut
  describe: A sweet fried ring with a hole in the middle.
  sentence: Someone brings a dozen to the office.
  phrase: Coffee and a glazed…
  answers:
    category: a pastry
    shape: a ring
    taste: sweet
    goesWith: coffee

pretzel:
  syllables: 2
  firstSound: p
  lastSound: l
  nearRhyme: pencil
  describe: A salty snack twisted into a knot.
  sentence: You buy a big soft one with mustard.
  phrase: All twisted up like a…
  answers:
    category: a snack
    shape: a twisted knot
    taste: salty
    goesWith: mustard

cinnamon-roll:
  accepted: [cinnamon bun, sweet roll]
  syllables: 4
  firstSound: s
  lastSound: l
  rhyme: bowl
  describe: A spiral pastry with brown spice and white icing.
  sentence: You unwind it while it is warm and sticky.
  phrase: Spread icing on a warm, swirled…
  answers:
    category: a pastry
    shape: a spiral
    smell: warm and spicy
    feel: soft and sticky

flour:
  syllables: 2
  firstSound: f
  lastSound: ɚ
  rhyme: tower
  describe: White powder ground from wheat, used for baking.
  sentence: You dust the counter with it before rolling dough.
  phrase: Two cups of all-purpose…
  answers:
    function: baking
    color: white
    feel: soft and powdery
    source: wheat

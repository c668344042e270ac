chocolate:
  accepted: [chocolate bar, candy bar]
  syllables: 2
  firstSound: tʃ
  lastSound: t
  nearRhyme: pocket
  describe: A sweet brown treat made from cocoa.
  sentence: You break off a square and let it melt.
  phrase: A square of rich, dark…
  answers:
    color: brown
    taste: rich and sweet
    material: cocoa and sugar
    when: on Valentine's Day

candy:
  accepted: [sweets]
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: handy
  describe: Small sugary treats in bright wrappers.
  sentence: You hand it out at the door on Halloween.
  phrase: Trick-or-treaters fill their bags with…
  answers:
    taste: sweet
    material: sugar
    when: at Halloween
    appearance: bright, twisted wrappers

lollipop:
  accepted: [sucker]
  syllables: 3
  firstSound: l
  lastSound: p
  rhyme: shop
  describe: A round, hard candy on a stick.
  sentence: The bank teller offers one from a jar.
  phrase: After the shot, she licked a…
  answers:
    category: a candy
    shape: round, on a stick
    taste: sweet and fruity
    feel: hard and sticky

candy-cane:
  syllables: 3
  firstSound: k
  lastSound: n
  rhyme: rain
  describe: A striped peppermint stick with a hook.
  sentence: You hang it on the Christmas tree.
  phrase: Santa gave out a striped peppermint…
  answers:
    color: red and white
    shape: like a hook
    taste: minty
    when: at Christmas

marshmallows:
  syllables: 3
  firstSound: m
  lastSound: z
  rhyme: fellows
  describe: Soft, white, sugary puffs used in s'mores.
  sentence: They float on top of hot cocoa.
  phrase: Around the campfire, we toast…
  answers:
    color: white
    feel: soft and squishy
    taste: sweet
    goesWith: hot cocoa

jelly-beans:
  syllables: 3
  firstSound: dʒ
  lastSound: z
  rhyme: jeans
  describe: Small, chewy, kidney-shaped candies in many colors.
  sentence: You pick your favorite colors out of the jar.
  phrase: Fill Easter eggs with chewy, colorful…
  answers:
    category: a candy
    color: many bright colors
    shape: small and oval
    when: at Easter

sugar:
  accepted: [sugar cubes]
  syllables: 2
  firstSound: ʃ
  lastSound: ɚ
  nearRhyme: cooker
  describe: Sweet white crystals that you stir into coffee.
  sentence: A neighbor might borrow a cup of it.
  phrase: Coffee with cream and…
  answers:
    taste: sweet
    color: white
    source: cane or beets
    goesWith: coffee or tea

honey:
  syllables: 2
  firstSound: h
  lastSound: i
  rhyme: money
  describe: A sweet, golden syrup made by bees.
  sentence: You stir it into tea for a sore throat.
  phrase: Bees make…
  answers:
    source: bees
    color: golden
    feel: thick and sticky
    goesWith: tea

egg:
  accepted: [fried egg]
  syllables: 1
  firstSound: ɛ
  lastSound: g
  rhyme: leg
  describe: It has a shell, a white and a yolk.
  sentence: You crack one into the frying pan.
  phrase: The hen laid an…
  answers:
    source: a hen
    parts: shell, white and yolk
    prepare: fry, boil or scramble
    when: at breakfast

bacon:
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: taken
  describe: Salty strips of pork, fried until crisp.
  sentence: It sizzles in the pan on Sunday morning.
  phrase: Bring home the…
  answers:
    category: a meat
    shape: long, wavy strips
    taste: salty and smoky
    goesWith: eggs

toast:
  syllables: 1
  firstSound: t
  lastSound: t
  rhyme: coast
  describe: A slice of bread, heated until brown and crisp.
  sentence: It pops up, ready for butter.
  phrase: Eggs and a slice of buttered…
  answers:
    material: sliced bread
    feel: warm and crisp
    when: at breakfast
    goesWith: butter and jam

pancakes:
  accepted: [flapjacks, hotcakes]
  syllables: 2
  firstSound: p
  lastSound: s
  rhyme: lakes
  describe: Flat, fluffy rounds of batter, flipped on a griddle.
  sentence: You turn them over when the bubbles appear.
  phrase: Pour syrup on a stack of…
  answers:
    shape: flat and round
    prepare: flip them on a griddle
    when: at breakfast
    goesWith: maple syrup

waffle:
  syllables: 2
  firstSound: w
  lastSound: l
  nearRhyme: awful
  describe: A crisp breakfast cake with a grid of little squares.
  sentence: You pour its batter into a hot iron.
  phrase: Pour syrup on a Belgian…
  answers:
    appearance: a grid of squares
    prepare: in a hot iron
    when: at breakfast
    goesWith: maple syrup

cereal:
  syllables: 3
  firstSound: s
  lastSound: l
  rhyme: material
  describe: Crunchy flakes or loops that you eat with milk.
  sentence: You shake it from the box each morning.
  phrase: Pour milk on your bowl of…
  answers:
    material: grain
    location: in a box
    when: at breakfast
    goesWith: cold milk

oatmeal:
  accepted: [porridge]
  syllables: 2
  firstSound: oʊ
  lastSound: l
  rhyme: wheel
  describe: A thick, hot breakfast cereal made from rolled grain.
  sentence: You stir in brown sugar on a cold morning.
  phrase: A hot bowl of steel-cut…
  answers:
    category: a hot cereal
    feel: warm and thick
    when: at breakfast
    goesWith: brown sugar and fruit

omelet:
  accepted: [omelette]
  syllables: 2
  firstSound: ɑ
  lastSound: t
  nearRhyme: comet
  describe: Beaten eggs, cooked flat and folded over a filling.
  sentence: A Denver one has ham, peppers and onions.
  phrase: Break some eggs to make an…
  answers:
    material: beaten eggs
    shape: folded in half
    when: at breakfast
    goesWith: ham and cheese

yogurt:
  syllables: 2
  firstSound: j
  lastSound: t
  describe: A tangy, cultured dairy snack eaten with a spoon.
  sentence: You peel back the foil and stir up the fruit.
  phrase: Granola on top of Greek…
  answers:
    category: a dairy food
    taste: tangy and creamy
    location: in the refrigerator
    goesWith: fruit and granola

butter:
  syllables: 2
  firstSound: b
  lastSound: ɚ
  rhyme: gutter
  describe: A yellow spread churned from cream.
  sentence: It melts on hot toast.
  phrase: Soften a stick of unsalted…
  answers:
    category: a dairy food
    color: pale yellow
    function: spreading on bread
    location: in the refrigerator

cheese:
  accepted: [Swiss cheese]
  syllables: 1
  firstSound: tʃ
  lastSound: z
  rhyme: keys
  describe: A dairy food such as cheddar or Brie.
  sentence: It melts on top of a pizza.
  phrase: Macaroni and…
  answers:
    category: a dairy food
    color: yellow
    material: milk
    goesWith: crackers and wine

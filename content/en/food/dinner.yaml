spaghetti:
  accepted: [pasta]
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: confetti
  describe: Long, thin Italian noodles served with tomato sauce.
  sentence: You twirl it around your fork.
  phrase: Meatballs on top of…
  answers:
    shape: long, thin strands
    source: Italy
    prepare: boil it
    goesWith: meatballs

macaroni:
  accepted: [macaroni and cheese, mac and cheese]
  syllables: 4
  firstSound: m
  lastSound: i
  rhyme: pony
  describe: Small, curved tubes of pasta.
  sentence: You bake it in a creamy cheddar sauce.
  phrase: Boil a box of elbow…
  answers:
    category: a kind of pasta
    shape: little curved tubes
    prepare: boil it
    goesWith: melted cheddar

lasagna:
  syllables: 3
  firstSound: l
  lastSound: ə
  describe: Wide, flat noodles baked in layers with sauce and cheese.
  sentence: You cut a square of it from the hot pan.
  phrase: Layer noodles and ricotta to make…
  answers:
    category: a pasta dish
    parts: many layers
    source: Italy
    prepare: bake it

ravioli:
  syllables: 4
  firstSound: r
  lastSound: i
  rhyme: slowly
  describe: Little square pillows of pasta with a filling.
  sentence: You seal the edges to keep the ricotta in.
  phrase: Stuffed pasta squares are called…
  answers:
    category: a kind of pasta
    shape: like little pillows
    parts: dough and filling
    goesWith: tomato sauce

soup:
  syllables: 1
  firstSound: s
  lastSound: p
  rhyme: group
  describe: A hot liquid meal that you eat with a spoon.
  sentence: It comforts you when you have a cold.
  phrase: A bowl of chicken noodle…
  answers:
    material: broth and vegetables
    prepare: simmer it in a pot
    when: on cold days
    goesWith: crackers

salad:
  syllables: 2
  firstSound: s
  lastSound: d
  rhyme: ballad
  describe: A cold dish of lettuce and raw vegetables.
  sentence: You toss it with dressing before dinner.
  phrase: I'll have the chicken Caesar…
  answers:
    material: lettuce and raw vegetables
    taste: fresh and crisp
    prepare: toss it
    goesWith: dressing

rice:
  syllables: 1
  firstSound: r
  lastSound: s
  rhyme: nice
  describe: Small white grains served with Chinese food.
  sentence: Guests once threw it at weddings.
  phrase: An order of pork fried…
  answers:
    category: a grain
    color: white
    prepare: boil or steam it
    goesWith: beans or stir-fry

beans:
  accepted: [kidney beans]
  syllables: 1
  firstSound: b
  lastSound: z
  rhyme: jeans
  describe: They come in pinto, navy and kidney kinds.
  sentence: In Boston, they simmer for hours in molasses.
  phrase: A can of pork and…
  answers:
    shape: small and oval
    location: in a can
    prepare: soak and simmer them
    goesWith: rice or pork

mashed-potatoes:
  syllables: 4
  firstSound: m
  lastSound: z
  rhyme: tomatoes
  describe: A fluffy white side dish of whipped spuds.
  sentence: You make a well in them for the gravy.
  phrase: Pour gravy on the creamy…
  answers:
    category: a side dish
    feel: soft and fluffy
    when: at Thanksgiving
    goesWith: gravy

pot:
  accepted: [stockpot, saucepan]
  syllables: 1
  firstSound: p
  lastSound: t
  rhyme: hot
  describe: A deep metal container for cooking soup on the stove.
  sentence: You boil pasta in a big one.
  phrase: The stew simmers in a big…
  answers:
    function: cooking soup
    shape: round and deep
    material: steel
    location: on the stove

pan:
  accepted: [frying pan, skillet]
  syllables: 1
  firstSound: p
  lastSound: n
  rhyme: man
  describe: Shallow, round cookware with a long handle, for eggs and bacon.
  sentence: Butter sizzles as it melts in this.
  phrase: Cook the eggs in a frying…
  answers:
    function: cooking eggs and bacon
    shape: round and shallow
    noise: a sizzle
    location: on the stove

kettle:
  accepted: [teakettle]
  syllables: 2
  firstSound: k
  lastSound: l
  rhyme: settle
  describe: A metal pot with a spout that whistles when water boils.
  sentence: You fill it when you want a hot drink.
  phrase: For tea, put on the…
  answers:
    function: boiling water
    location: on the stove
    parts: spout, lid and handle
    material: steel
    noise: a whistle

lid:
  accepted: [cover]
  syllables: 1
  firstSound: l
  lastSound: d
  rhyme: kid
  describe: The top that goes on a pot or a jar.
  sentence: Steam rushes out when you lift it.
  phrase: Let it simmer, and put on the…
  answers:
    function: keeping the heat in
    location: on top of a pot
    shape: round, with a knob
    material: glass or metal

colander:
  accepted: [strainer]
  syllables: 3
  firstSound: k
  lastSound: ɚ
  nearRhyme: calendar
  describe: A bowl full of holes, for draining pasta.
  sentence: You rinse lettuce in it over the sink.
  phrase: Drain the spaghetti in a…
  answers:
    function: draining pasta
    appearance: a bowl with holes
    material: metal
    location: in the sink

cutting-board:
  accepted: [chopping board]
  syllables: 3
  firstSound: k
  lastSound: d
  rhyme: sword
  describe: A flat slab of wood that you slice food on.
  sentence: It protects the counter from your knife.
  phrase: Dice the onions on a wooden…
  answers:
    function: slicing food on
    material: wood
    location: on the counter
    goesWith: a knife

rolling-pin:
  syllables: 3
  firstSound: r
  lastSound: n
  rhyme: thin
  describe: A wooden cylinder with two handles, for flattening dough.
  sentence: You dust it with flour to make pie crust.
  phrase: Flatten the dough with a…
  answers:
    function: flattening dough
    material: wood
    who: a baker
    shape: a long cylinder

measuring-cup:
  syllables: 4
  firstSound: m
  lastSound: p
  rhyme: pup
  describe: A small pitcher with lines that show ounces.
  sentence: It helps you get the amounts right in a recipe.
  phrase: For exactly eight ounces, use a…
  answers:
    function: getting the right amount
    appearance: clear, with red lines
    material: glass or plastic
    when: when you bake

oven-mitt:
  accepted: [oven glove, potholder, mitt]
  syllables: 3
  firstSound: ʌ
  lastSound: t
  rhyme: sit
  describe: A padded cover that protects your hand from hot pans.
  sentence: You slip it on to take out the cookies.
  phrase: Grab the hot pan with an…
  answers:
    function: holding hot pans
    wear: on your hand
    feel: thick and padded
    when: when you bake

apron:
  syllables: 2
  firstSound: eɪ
  lastSound: n
  nearRhyme: patron
  describe: A cover that you tie over your clothes to cook.
  sentence: It catches the splashes when you make sauce.
  phrase: The cook ties on an…
  answers:
    function: keeping your clothes clean
    wear: over your front
    who: a cook
    parts: strings and a pocket

timer:
  accepted: [kitchen timer]
  syllables: 2
  firstSound: t
  lastSound: ɚ
  rhyme: climber
  describe: A gadget that counts down the minutes and then rings.
  sentence: It tells you when the cookies are done.
  phrase: Bake ten minutes, so set the…
  answers:
    function: counting down minutes
    noise: a ding
    when: when you bake
    parts: a dial and a bell

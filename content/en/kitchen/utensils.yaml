spatula:
  accepted: [turner, flipper]
  syllables: 3
  firstSound: s
  lastSound: ə
  describe: A utensil with a wide, flat end for lifting pancakes.
  sentence: You slide it under a fried egg.
  phrase: Lift the pancakes with a…
  answers:
    function: lifting eggs and pancakes
    appearance: flat, with slots
    material: metal or plastic
    goesWith: a frying pan

ladle:
  accepted: [soup ladle]
  syllables: 2
  firstSound: l
  lastSound: l
  rhyme: cradle
  describe: A big, deep spoon with a long handle, for serving broth.
  sentence: You dip it into the punch bowl.
  phrase: Dish out the stew with a…
  answers:
    function: serving broth or punch
    shape: a deep, round scoop
    material: steel
    goesWith: a big pot

whisk:
  syllables: 1
  firstSound: w
  lastSound: k
  rhyme: risk
  describe: A utensil made of wire loops, for beating eggs.
  sentence: It gets the lumps out of gravy.
  phrase: Beat the eggs with a wire…
  answers:
    function: beating eggs
    parts: wire loops and a handle
    who: a cook
    shape: like a balloon

tongs:
  syllables: 1
  firstSound: t
  lastSound: z
  rhyme: songs
  describe: A utensil with two long arms that grab hot food.
  sentence: You turn sausages on the grill with them.
  phrase: Grab ice cubes with a pair of…
  answers:
    function: grabbing hot food
    parts: two long arms
    material: steel
    when: at a barbecue

grater:
  accepted: [cheese grater, shredder]
  syllables: 2
  firstSound: g
  lastSound: ɚ
  rhyme: later
  describe: A metal utensil with sharp holes that you rub cheddar against.
  sentence: Watch your knuckles when you rub carrots on it.
  phrase: Rub the Parmesan against the…
  answers:
    function: making bits of cheddar
    appearance: covered in sharp holes
    feel: rough and sharp
    material: steel

peeler:
  accepted: [vegetable peeler]
  syllables: 2
  firstSound: p
  lastSound: ɚ
  rhyme: dealer
  describe: A small utensil that shaves the skin off potatoes.
  sentence: It takes long, thin strips off a carrot.
  phrase: Skin the spuds with a potato…
  answers:
    function: taking skin off potatoes
    parts: a blade and a handle
    location: in a kitchen drawer
    goesWith: carrots and potatoes

corkscrew:
  accepted: [wine opener]
  syllables: 2
  firstSound: k
  lastSound: u
  nearRhyme: horseshoe
  describe: A metal spiral that pulls the stopper from a bottle.
  sentence: The waiter twists it into your bottle of merlot.
  phrase: For that bottle of merlot, get the…
  answers:
    function: unstopping a bottle
    shape: a spiral
    who: a waiter
    noise: a squeak and a pop

can-opener:
  syllables: 4
  firstSound: k
  lastSound: ɚ
  describe: A gadget with a crank that cuts the lid off tuna.
  sentence: You clamp it on the rim and turn the knob.
  phrase: Get into the tuna with a…
  answers:
    function: cutting off metal lids
    parts: handles, wheel and crank
    location: in a kitchen drawer
    material: metal

funnel:
  syllables: 2
  firstSound: f
  lastSound: l
  rhyme: tunnel
  describe: A cone with a tube, for pouring into narrow bottles.
  sentence: It helps you add oil to the car neatly.
  phrase: Pour the oil in through a…
  answers:
    function: filling narrow bottles
    shape: a cone
    material: metal or plastic
    parts: wide mouth and narrow tube

pizza-cutter:
  accepted: [pizza wheel]
  syllables: 4
  firstSound: p
  lastSound: ɚ
  rhyme: butter
  describe: A round, rolling blade that slices a pepperoni pie.
  sentence: You roll it through hot cheese and crust.
  phrase: Slice the pepperoni pie with a…
  answers:
    function: slicing a pepperoni pie
    parts: round blade and handle
    action: it rolls and slices
    location: in a kitchen drawer

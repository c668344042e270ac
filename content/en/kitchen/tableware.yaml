plate:
  accepted: [dish]
  syllables: 1
  firstSound: p
  lastSound: t
  rhyme: late
  describe: A flat, round thing that you eat dinner from.
  sentence: You pile it with food at a buffet.
  phrase: I have too much on my…
  answers:
    function: holding your meal
    shape: round and flat
    material: china
    location: on the table

bowl:
  syllables: 1
  firstSound: b
  lastSound: l
  rhyme: goal
  describe: A deep, round dish for soup or cereal.
  sentence: You mix cake batter in a big one.
  phrase: Pour the cereal into a…
  answers:
    function: holding soup or cereal
    shape: round and deep
    location: in the cupboard
    goesWith: a spoon

cup:
  accepted: [teacup]
  syllables: 1
  firstSound: k
  lastSound: p
  rhyme: up
  describe: You sip tea from it, and it sits on a saucer.
  sentence: A neighbor might borrow one of sugar.
  phrase: On the saucer sits a…
  answers:
    function: drinking tea
    material: china
    goesWith: a saucer
    parts: a rim and a handle

mug:
  accepted: [coffee mug, cup]
  syllables: 1
  firstSound: m
  lastSound: g
  rhyme: rug
  describe: It is thick and heavy, and holds a big hot drink.
  sentence: You warm your hands around your favorite one.
  phrase: That's my favorite coffee…
  answers:
    function: holding hot drinks
    appearance: thick, with a big handle
    material: pottery
    when: in the morning

glass:
  accepted: [tumbler, drinking glass]
  syllables: 1
  firstSound: g
  lastSound: s
  rhyme: pass
  describe: A clear, breakable thing that you drink water from.
  sentence: You raise it to make a toast.
  phrase: Pour the milk into a tall…
  answers:
    function: holding cold drinks
    appearance: tall and clear
    feel: smooth and cool
    location: in the cupboard

pitcher:
  accepted: [jug]
  syllables: 2
  firstSound: p
  lastSound: ɚ
  rhyme: richer
  describe: A big container with a handle and lip, for pouring lemonade.
  sentence: The waiter refills your water from it.
  phrase: Order beer by the glass or the…
  answers:
    function: pouring cold drinks
    parts: a handle and a lip
    location: on the table
    goesWith: lemonade

teapot:
  syllables: 2
  firstSound: t
  lastSound: t
  nearRhyme: meatloaf
  describe: A round china server with a spout, for brewing Earl Grey.
  sentence: You let the leaves steep inside it.
  phrase: Short and stout, I'm a little…
  answers:
    function: brewing a hot drink
    parts: spout, lid and handle
    material: china
    goesWith: cups and saucers

napkin:
  syllables: 2
  firstSound: n
  lastSound: n
  nearRhyme: captain
  describe: A square of cloth for wiping your mouth at meals.
  sentence: You spread it on your lap at a restaurant.
  phrase: Wipe your mouth with a…
  answers:
    function: wiping your mouth
    material: cloth or paper
    location: on your lap
    when: at meals

tray:
  accepted: [serving tray]
  syllables: 1
  firstSound: t
  lastSound: eɪ
  rhyme: day
  describe: A flat thing with a rim, for carrying food and drinks.
  sentence: You slide it along the counter in a cafeteria.
  phrase: The waiter carries drinks on a…
  answers:
    function: carrying dishes
    shape: flat, with a rim
    who: a waiter
    when: for breakfast in bed

straw:
  accepted: [drinking straw]
  syllables: 1
  firstSound: s
  lastSound: ɔ
  rhyme: law
  describe: A thin tube that you drink through.
  sentence: It comes with your milkshake, wrapped in paper.
  phrase: Sip your soda through a…
  answers:
    function: sipping a drink
    shape: a long, thin tube
    material: plastic or paper
    goesWith: a milkshake

chopsticks:
  syllables: 2
  firstSound: tʃ
  lastSound: s
  nearRhyme: optics
  describe: Two thin wooden rods for eating Chinese food.
  sentence: You pinch noodles between them.
  phrase: Eat sushi with a pair of…
  answers:
    function: picking up food
    material: bamboo
    location: in a Chinese restaurant
    shape: long and thin

fork:
  syllables: 1
  firstSound: f
  lastSound: k
  rhyme: pork
  describe: An eating utensil with four prongs.
  sentence: You twirl spaghetti around it.
  phrase: Eat with a knife and…
  answers:
    function: spearing food
    parts: prongs and a handle
    material: metal
    location: left of the plate

knife:
  syllables: 1
  firstSound: n
  lastSound: f
  rhyme: life
  describe: A utensil with a sharp blade for cutting food.
  sentence: You chop onions with it.
  phrase: Cut the steak with a sharp…
  answers:
    function: cutting food
    parts: a blade and a handle
    feel: sharp
    material: steel

spoon:
  accepted: [teaspoon, tablespoon]
  syllables: 1
  firstSound: s
  lastSound: n
  rhyme: moon
  describe: The utensil that you eat soup with.
  sentence: You stir sugar into your coffee with it.
  phrase: Knife, fork and…
  answers:
    function: eating soup
    shape: a small oval scoop
    material: metal
    location: in the silverware drawer

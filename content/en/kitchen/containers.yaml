bottle:
  syllables: 2
  firstSound: b
  lastSound: l
  rhyme: throttle
  describe: A tall glass container with a narrow neck.
  sentence: You twist off its cap to take a drink.
  phrase: A message in a…
  answers:
    function: holding drinks
    parts: a neck and a cap
    material: glass or plastic
    shape: tall, with a narrow top

jar:
  accepted: [mason jar]
  syllables: 1
  firstSound: dʒ
  lastSound: r
  rhyme: car
  describe: A wide glass container with a lid, for jam or pickles.
  sentence: Its lid can be very hard to twist off.
  phrase: Caught with a hand in the cookie…
  answers:
    function: storing jam or pickles
    material: glass
    location: in the pantry
    parts: a wide mouth and lid

can:
  accepted: [tin can, tin]
  syllables: 1
  firstSound: k
  lastSound: n
  rhyme: man
  describe: A sealed metal container for soup or beans.
  sentence: It keeps food fresh in the pantry for years.
  phrase: Tuna comes in a…
  answers:
    function: keeping food for years
    material: metal
    location: in the pantry
    shape: a cylinder

thermos:
  accepted: [flask]
  syllables: 2
  firstSound: θ
  lastSound: s
  nearRhyme: nervous
  describe: A sealed bottle that keeps coffee hot all day.
  sentence: You pack soup in it for a cold day out.
  phrase: Soup stays hot all day in a…
  answers:
    function: keeping drinks hot
    material: steel
    when: on a picnic
    parts: a stopper and a cup

foil:
  accepted: [aluminum foil, tinfoil]
  syllables: 1
  firstSound: f
  lastSound: l
  rhyme: boil
  describe: A thin, shiny metal sheet for wrapping food.
  sentence: You tear some off to cover the leftovers.
  phrase: Wrap the baked potato in…
  answers:
    function: wrapping food
    color: silver
    feel: thin and crinkly
    location: in a kitchen drawer

paper-towels:
  accepted: [paper towel]
  syllables: 4
  firstSound: p
  lastSound: z
  rhyme: vowels
  describe: Throwaway sheets on a big roll, for kitchen spills.
  sentence: You drain bacon on a few of them.
  phrase: For spills, grab a roll of…
  answers:
    function: wiping up spills
    appearance: a tall white roll
    location: on the counter
    feel: soft and dry

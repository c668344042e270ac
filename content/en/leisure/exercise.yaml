helmet:
  accepted: [football helmet]
  syllables: 2
  firstSound: h
  lastSound: t
  nearRhyme: velvet
  describe: A hard hat that protects your head in sports.
  sentence: You buckle its strap under your chin.
  phrase: Protect your head by wearing a…
  answers:
    function: protecting your head
    wear: on your head
    material: hard plastic
    parts: padding and a chin strap

dumbbell:
  accepted: [weight, hand weight]
  syllables: 2
  firstSound: d
  lastSound: l
  nearRhyme: shell
  describe: A short, heavy bar that you lift with one arm.
  sentence: You use it at the gym to build muscle.
  phrase: Do biceps curls with a ten-pound…
  answers:
    function: building muscle
    feel: heavy
    material: iron
    location: at the gym

treadmill:
  syllables: 2
  firstSound: t
  lastSound: l
  nearRhyme: uphill
  describe: An exercise machine with a moving belt for walking.
  sentence: You can jog for miles on it indoors.
  phrase: At the gym, I run on the…
  answers:
    category: an exercise machine
    function: walking indoors
    parts: a moving belt and rails
    location: at the gym

jump-rope:
  accepted: [skipping rope]
  syllables: 2
  firstSound: dʒ
  lastSound: p
  rhyme: soap
  describe: A cord with two handles that you swing and hop over.
  sentence: Boxers train with one for quick feet.
  phrase: Double Dutch is a game of…
  answers:
    function: hopping for exercise
    parts: a cord and two handles
    who: children and boxers
    location: on a playground

skateboard:
  syllables: 2
  firstSound: s
  lastSound: d
  nearRhyme: sword
  describe: A short deck on four wheels that you ride standing.
  sentence: Teenagers do tricks on it at the park.
  phrase: The teenager does tricks on his four-wheeled…
  answers:
    parts: a deck and four wheels
    who: teenagers
    function: riding and doing tricks
    location: on ramps and sidewalks

skis:
  syllables: 1
  firstSound: s
  lastSound: z
  rhyme: keys
  describe: Two long, narrow boards for gliding down a snowy mountain.
  sentence: You clip your boots into them and grab your poles.
  phrase: Hit the slopes on a pair of…
  answers:
    function: gliding on snow
    shape: long and narrow
    goesWith: boots and poles
    when: in winter

ice-skates:
  accepted: [skates, figure skates]
  syllables: 2
  firstSound: aɪ
  lastSound: s
  rhyme: plates
  describe: Boots with blades for gliding around a rink.
  sentence: You wear them on a frozen pond.
  phrase: At the rink, lace up your…
  answers:
    parts: boots, laces and blades
    wear: on your feet
    location: at the rink
    when: in winter

surfboard:
  accepted: [board]
  syllables: 2
  firstSound: s
  lastSound: d
  nearRhyme: cord
  describe: You stand on it to ride ocean waves.
  sentence: You wax it, then paddle out from the beach.
  phrase: He rides the waves on his…
  answers:
    function: riding waves
    location: at the beach
    shape: long, flat and pointed
    parts: a fin and a leash

sled:
  accepted: [sledge, sleigh]
  syllables: 1
  firstSound: s
  lastSound: d
  rhyme: bread
  describe: Children sit on it to ride down a snowy hill.
  sentence: You pull it back uphill by its rope.
  phrase: The huskies pulled the…
  answers:
    function: riding down snowy hills
    when: in winter
    parts: two runners and a rope
    material: wood and metal

arrow:
  syllables: 2
  firstSound: ɛ
  lastSound: oʊ
  rhyme: pharaoh
  describe: A pointed stick that you shoot from a bow.
  sentence: Its feathers help it fly to the target.
  phrase: Robin Hood carried a bow and…
  answers:
    shape: long, thin and straight
    parts: a point and feathers
    goesWith: a bow
    action: flies to the target

target:
  accepted: [bullseye]
  syllables: 2
  firstSound: t
  lastSound: t
  nearRhyme: market
  describe: The colored rings that an archer aims at.
  sentence: An archer scores most by hitting its center.
  phrase: Your aim was right on…
  answers:
    function: practicing your aim
    appearance: colored rings
    shape: round
    who: archers

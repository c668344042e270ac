hat:
  accepted: [fedora]
  syllables: 1
  firstSound: h
  lastSound: t
  rhyme: cat
  describe: A head covering with a brim all the way around.
  sentence: A gentleman tips his to say hello.
  phrase: Pull a rabbit out of a…
  answers:
    wear: on your head
    parts: brim, crown and band
    material: felt or straw
    function: shading your face

cap:
  accepted: [baseball cap, ball cap]
  syllables: 1
  firstSound: k
  lastSound: p
  rhyme: map
  describe: A soft, sporty hat with a visor in front.
  sentence: Fans wear one with their team's name on it.
  phrase: The pitcher tipped his…
  answers:
    wear: on your head
    parts: a visor and a strap
    function: shading your eyes
    who: pitchers and truck drivers

scarf:
  accepted: [muffler]
  syllables: 1
  firstSound: s
  lastSound: f
  nearRhyme: carve
  describe: A long strip of wool that warms your neck.
  sentence: Its ends blow behind you in the winter wind.
  phrase: Wrap your neck in a warm…
  answers:
    wear: around your neck
    material: wool
    shape: long and narrow
    when: in winter

gloves:
  syllables: 1
  firstSound: g
  lastSound: z
  rhyme: doves
  describe: Hand coverings with a place for each finger.
  sentence: You take them off to dig out your keys.
  phrase: To warm your fingers, put on your…
  answers:
    wear: on your hands
    material: leather or wool
    parts: five fingers each
    when: in winter

mittens:
  syllables: 2
  firstSound: m
  lastSound: z
  rhyme: kittens
  describe: Woolly hand warmers that keep four fingers together.
  sentence: Children wear them to make snowballs.
  phrase: Three little kittens have lost their…
  answers:
    wear: on your hands
    material: wool
    shape: rounded, with a thumb
    when: on snowy days

tie:
  accepted: [necktie]
  syllables: 1
  firstSound: t
  lastSound: aɪ
  rhyme: pie
  describe: A long strip of silk knotted under a man's collar.
  sentence: He loosens it after a day at the office.
  phrase: He wore a suit and…
  answers:
    wear: under your collar
    material: silk
    shape: long and pointed
    goesWith: a suit

bow-tie:
  syllables: 2
  firstSound: b
  lastSound: aɪ
  rhyme: pie
  describe: Men's neckwear shaped like a butterfly.
  sentence: A waiter straightens his at the collar.
  phrase: A tuxedo with a little black…
  answers:
    wear: at your collar
    shape: like a butterfly
    goesWith: a tuxedo
    when: at formal events

belt:
  syllables: 1
  firstSound: b
  lastSound: t
  rhyme: melt
  describe: A leather strap with a buckle that holds up pants.
  sentence: You let it out a notch after a big meal.
  phrase: Hold up your pants with a…
  answers:
    wear: around your waist
    material: leather
    parts: buckle, strap and holes
    function: holding up your pants

glasses:
  accepted: [eyeglasses, spectacles]
  syllables: 2
  firstSound: g
  lastSound: z
  rhyme: classes
  describe: Two clear lenses in a frame that help you see.
  sentence: You wipe them when they fog up.
  phrase: For small print, I need my reading…
  answers:
    function: seeing clearly
    wear: on your nose
    parts: lenses and a frame
    source: from the optician

sunglasses:
  accepted: [shades]
  syllables: 3
  firstSound: s
  lastSound: z
  nearRhyme: classes
  describe: Dark lenses that protect your eyes from bright light.
  sentence: You put them on to drive on a bright day.
  phrase: The star hid her eyes behind designer…
  answers:
    function: cutting the glare
    wear: over your eyes
    parts: dark lenses and a frame
    when: on bright days

umbrella:
  syllables: 3
  firstSound: ʌ
  lastSound: ə
  rhyme: Cinderella
  describe: You hold it over your head to stay dry.
  sentence: A strong wind can blow it inside out.
  phrase: It's raining, so open your…
  answers:
    function: keeping you dry
    parts: handle, ribs and fabric
    when: on rainy days
    shape: like a dome

button:
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: mutton
  describe: A small, round fastener sewn onto a shirt.
  sentence: You push it through a slit to close your cuff.
  phrase: She's as cute as a…
  answers:
    function: fastening clothes
    shape: round, with little holes
    material: plastic
    location: on a shirt

zipper:
  accepted: [zip]
  syllables: 2
  firstSound: z
  lastSound: ɚ
  rhyme: slipper
  describe: A sliding fastener with two rows of teeth.
  sentence: It can get stuck halfway up your jacket.
  phrase: Your fly is open. Pull up your…
  answers:
    function: fastening clothes
    parts: teeth and a pull tab
    location: on jackets and pants
    action: it slides up and down

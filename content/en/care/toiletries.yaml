toothbrush:
  syllables: 2
  firstSound: t
  lastSound: ʃ
  nearRhyme: rush
  describe: A small handle with bristles, for cleaning inside your mouth.
  sentence: The dentist gives you a new one at each checkup.
  phrase: Squeeze the minty paste onto your…
  answers:
    function: cleaning your mouth
    parts: bristles and a handle
    location: by the bathroom sink
    when: morning and night

toothpaste:
  syllables: 2
  firstSound: t
  lastSound: t
  nearRhyme: waste
  describe: A minty cream in a tube that fights cavities.
  sentence: You squeeze out a little, scrub and spit.
  phrase: Fight cavities with a tube of…
  answers:
    function: fighting cavities
    taste: minty
    location: by the bathroom sink
    appearance: cream in a tube

floss:
  accepted: [dental floss]
  syllables: 1
  firstSound: f
  lastSound: s
  rhyme: boss
  describe: A thin string for cleaning between your teeth.
  sentence: It gets out a stuck bit of popcorn.
  phrase: Clean between your teeth with waxed…
  answers:
    function: cleaning between teeth
    appearance: a thin white string
    taste: minty
    when: after meals

dentures:
  accepted: [false teeth, teeth]
  syllables: 2
  firstSound: d
  lastSound: z
  rhyme: adventures
  describe: A removable set of uppers and lowers for chewing.
  sentence: They soak in a glass overnight.
  phrase: At night, Grandpa takes out his…
  answers:
    function: chewing and smiling
    wear: in your mouth
    color: pink and white
    parts: uppers and lowers

soap:
  accepted: [bar of soap]
  syllables: 1
  firstSound: s
  lastSound: p
  rhyme: hope
  describe: You lather it with water to wash your hands.
  sentence: It slips out of your fingers in the bath.
  phrase: Wash your hands with water and…
  answers:
    function: washing your skin
    feel: slippery
    smell: fresh and clean
    action: it makes bubbles

shampoo:
  syllables: 2
  firstSound: ʃ
  lastSound: u
  rhyme: blue
  describe: Liquid soap for washing your hair.
  sentence: It stings if it runs into your eyes.
  phrase: Wash your hair with…
  answers:
    function: washing your hair
    location: in the shower
    goesWith: conditioner
    action: it makes a lather

deodorant:
  accepted: [antiperspirant]
  syllables: 4
  firstSound: d
  lastSound: t
  describe: You rub it under your arms to smell fresh.
  sentence: It can leave white marks on a dark shirt.
  phrase: For sweaty armpits, put on…
  answers:
    function: keeping you smelling fresh
    wear: under your arms
    when: after a shower
    appearance: a stick with a cap

lotion:
  accepted: [hand cream, moisturizer]
  syllables: 2
  firstSound: l
  lastSound: n
  rhyme: ocean
  describe: A smooth liquid that you rub into dry skin.
  sentence: You pump some into your palm in winter.
  phrase: At the beach, rub on suntan…
  answers:
    function: softening dry skin
    feel: smooth and cool
    color: white
    when: after a bath

tissues:
  accepted: [tissue]
  syllables: 2
  firstSound: t
  lastSound: z
  rhyme: issues
  describe: Soft paper sheets for blowing your nose.
  sentence: You reach for them during a sad movie.
  phrase: Runny nose? Grab a box of…
  answers:
    function: blowing your nose
    material: soft paper
    when: when you have a cold
    location: in a cardboard box

toilet-paper:
  accepted: [bathroom tissue]
  syllables: 4
  firstSound: t
  lastSound: ɚ
  rhyme: vapor
  describe: A soft white roll for wiping before you flush.
  sentence: You hang a new roll when only the tube is left.
  phrase: The restroom stall ran out of…
  answers:
    function: wiping yourself
    appearance: a small white roll
    location: in the restroom
    feel: soft and thin

cotton-swab:
  accepted: [swab, cotton bud]
  syllables: 3
  firstSound: k
  lastSound: b
  rhyme: job
  describe: A little stick with fluffy tips, for dabbing on ointment.
  sentence: You dab ointment on a small cut with it.
  phrase: Clean around your ear with a…
  answers:
    function: cleaning small spots
    appearance: a stick with fluffy ends
    location: in the bathroom
    color: white

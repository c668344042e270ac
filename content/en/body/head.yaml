eye:
  syllables: 1
  firstSound: aɪ
  lastSound: aɪ
  rhyme: pie
  describe: The part of your face that you see with.
  sentence: You close one when you wink.
  phrase: You are the apple of my…
  answers:
    category: a body part
    function: seeing
    location: on your face
    color: brown, blue or green

ear:
  syllables: 1
  firstSound: ɪ
  lastSound: r
  rhyme: deer
  describe: The part of your head that you listen with.
  sentence: You hold the phone up to it.
  phrase: She whispered a secret in his…
  answers:
    category: a body part
    function: listening
    location: the side of your head
    parts: a lobe and a drum

nose:
  syllables: 1
  firstSound: n
  lastSound: z
  rhyme: rose
  describe: The part of your face that you smell with.
  sentence: It gets stuffy when you have a cold.
  phrase: Take a tissue and blow your…
  answers:
    category: a body part
    function: smelling and breathing
    location: on your face
    goesWith: a tissue

mouth:
  accepted: [lips]
  syllables: 1
  firstSound: m
  lastSound: θ
  rhyme: south
  describe: The opening in your face for eating and talking.
  sentence: The dentist asks you to open it wide.
  phrase: When you cough, please cover your…
  answers:
    category: a body part
    function: eating and talking
    location: on your face
    parts: teeth, gums and tongue

teeth:
  accepted: [tooth]
  syllables: 1
  firstSound: t
  lastSound: θ
  rhyme: wreath
  describe: The hard white things that you chew with.
  sentence: The dentist cleans them twice a year.
  phrase: Before bed, floss and brush your…
  answers:
    function: biting and chewing
    location: in your mouth
    color: white
    feel: hard and smooth

tongue:
  syllables: 1
  firstSound: t
  lastSound: ŋ
  rhyme: young
  describe: The part inside your mouth that tastes and licks.
  sentence: Hot soup can burn it.
  phrase: It's on the tip of my…
  answers:
    function: tasting and licking
    location: in your mouth
    color: pink
    feel: soft and wet

hair:
  syllables: 1
  firstSound: h
  lastSound: r
  rhyme: bear
  describe: It grows on your head, and a barber cuts it.
  sentence: It turns gray as you get older.
  phrase: Use shampoo to wash your…
  answers:
    location: on your head
    color: black, brown, blond or gray
    feel: soft and silky
    goesWith: a comb

chin:
  syllables: 1
  firstSound: tʃ
  lastSound: n
  rhyme: pin
  describe: The bottom tip of your face, below your lips.
  sentence: A goatee grows there.
  phrase: Buckle the helmet strap under your…
  answers:
    category: a body part
    location: below your mouth
    shape: round or pointed
    goesWith: a beard

eyebrow:
  accepted: [brow]
  syllables: 2
  firstSound: aɪ
  lastSound: aʊ
  nearRhyme: cow
  describe: The arch of short hair just below your forehead.
  sentence: Some people shape it with tweezers.
  phrase: Looking doubtful, she raised one…
  answers:
    location: just below your forehead
    shape: a thin arch
    material: short hairs
    action: lifts when you are surprised

forehead:
  accepted: [brow]
  syllables: 2
  firstSound: f
  lastSound: d
  nearRhyme: bed
  describe: The wide top part of your face, below your hair.
  sentence: It wrinkles when you worry.
  phrase: Checking for fever, Mom felt my…
  answers:
    category: a body part
    location: above your eyes
    shape: wide and flat
    action: wrinkles when you frown

neck:
  accepted: [throat]
  syllables: 1
  firstSound: n
  lastSound: k
  rhyme: deck
  describe: It joins your head to your shoulders.
  sentence: A bad pillow can leave it stiff.
  phrase: A giraffe has a very long…
  answers:
    category: a body part
    function: holding up your head
    location: above your shoulders
    goesWith: a scarf

comb:
  syllables: 1
  firstSound: k
  lastSound: m
  rhyme: home
  describe: A flat strip with teeth, for tidying your hair.
  sentence: The barber holds it along with his scissors.
  phrase: Go over it with a fine-tooth…
  answers:
    function: parting your hair
    parts: a row of teeth
    material: plastic
    who: a barber

hairbrush:
  accepted: [brush]
  syllables: 2
  firstSound: h
  lastSound: ʃ
  nearRhyme: rush
  describe: A paddle with bristles that smooths out tangles.
  sentence: You pull loose strands out of its bristles.
  phrase: Smooth your ponytail with a bristled…
  answers:
    function: smoothing out tangles
    parts: bristles and a handle
    location: on the dresser
    when: in the morning

hair-dryer:
  accepted: [blow dryer]
  syllables: 3
  firstSound: h
  lastSound: ɚ
  rhyme: buyer
  describe: A handheld machine that aims hot air at your wet head.
  sentence: Hotels keep one by the bathroom mirror.
  phrase: After shampooing, plug in the…
  answers:
    action: it sends out hot air
    when: after a shower
    noise: a loud whir
    who: a stylist

razor:
  accepted: [shaver]
  syllables: 2
  firstSound: r
  lastSound: ɚ
  rhyme: laser
  describe: A blade on a handle, for taking off whiskers.
  sentence: It can nick your chin in the morning.
  phrase: He shaves with a…
  answers:
    function: taking off whiskers
    feel: sharp
    parts: blades and a handle
    location: in the bathroom

tweezers:
  syllables: 2
  firstSound: t
  lastSound: z
  rhyme: freezers
  describe: Tiny metal pincers for plucking hairs.
  sentence: They help you pull out a splinter.
  phrase: Pluck your eyebrows with…
  answers:
    function: pulling out splinters
    material: metal
    size: as long as a finger
    parts: two thin arms

nail-clippers:
  accepted: [clippers, nail cutter]
  syllables: 3
  firstSound: n
  lastSound: z
  rhyme: slippers
  describe: A small lever tool that trims what grows on your fingertips.
  sentence: You use them on your toes after a bath.
  phrase: Start a manicure by trimming with…
  answers:
    function: trimming during a manicure
    noise: a sharp click
    parts: a lever and two blades
    material: metal

lipstick:
  syllables: 2
  firstSound: l
  lastSound: k
  rhyme: dipstick
  describe: Creamy color in a tube, for your mouth.
  sentence: It leaves a red mark on a coffee cup.
  phrase: Her kiss left a smudge of red…
  answers:
    category: makeup
    wear: on your mouth
    color: red or pink
    location: in a purse

nail-polish:
  accepted: [polish]
  syllables: 3
  firstSound: n
  lastSound: ʃ
  rhyme: abolish
  describe: Glossy color that you paint on for a manicure.
  sentence: You wave your fingers while it dries.
  phrase: She painted her toes with red…
  answers:
    category: makeup
    wear: on fingers and toes
    smell: strong, like chemicals
    parts: tiny bottle and brush

mascara:
  syllables: 3
  firstSound: m
  lastSound: ə
  rhyme: Sahara
  describe: Dark makeup for your eyelashes.
  sentence: It can run down your cheeks when you cry.
  phrase: Darken your lashes with…
  answers:
    category: makeup
    wear: on your eyelashes
    color: black
    parts: a tube and a wand

perfume:
  accepted: [cologne, fragrance]
  syllables: 2
  firstSound: p
  lastSound: m
  rhyme: room
  describe: A sweet-smelling liquid that a woman sprays on her neck.
  sentence: You try a sample at the department store.
  phrase: She dabbed her wrists with French…
  answers:
    function: smelling nice
    smell: sweet, like flowers
    wear: on your wrists and neck
    appearance: a fancy glass bottle

shoe:
  syllables: 1
  firstSound: ʃ
  lastSound: u
  rhyme: blue
  describe: Everyday footwear with laces that ends below the ankle.
  sentence: You polish it until the leather shines.
  phrase: Bend down and tie your…
  answers:
    wear: on your foot
    material: leather
    parts: sole, heel and laces
    goesWith: a sock

boot:
  accepted: [cowboy boot]
  syllables: 1
  firstSound: b
  lastSound: t
  rhyme: fruit
  describe: Sturdy footwear that reaches up over the ankle.
  sentence: You pull it on to walk through mud.
  phrase: He pulled on his left cowboy…
  answers:
    wear: on your foot
    material: leather
    shape: tall, with a heel
    who: ranchers and hikers

high-heels:
  accepted: [heels, pumps, stilettos]
  syllables: 2
  firstSound: h
  lastSound: z
  rhyme: wheels
  describe: Dressy women's shoes that make you taller.
  sentence: They make her feet ache after a night of dancing.
  phrase: She wobbled along in six-inch…
  answers:
    category: dressy shoes
    who: women
    noise: they click on the floor
    when: at parties

slippers:
  syllables: 2
  firstSound: s
  lastSound: z
  rhyme: zippers
  describe: Soft shoes that you wear around the house.
  sentence: You step into them when you get out of bed.
  phrase: A bathrobe and fuzzy bedroom…
  answers:
    wear: on your feet
    feel: soft and warm
    location: beside the bed
    goesWith: a robe

flip-flops:
  accepted: [sandals, thongs]
  syllables: 2
  firstSound: f
  lastSound: s
  nearRhyme: shops
  describe: Rubber beach shoes with a strap between the toes.
  sentence: They slap against your heels as you walk.
  phrase: Beach shoes with toe straps are called…
  answers:
    wear: on your feet
    material: rubber
    when: in summer
    noise: a slapping sound

socks:
  syllables: 1
  firstSound: s
  lastSound: s
  rhyme: box
  describe: Soft coverings you wear inside your shoes.
  sentence: One of the pair always gets lost in the laundry.
  phrase: Take off your shoes and…
  answers:
    category: clothing
    wear: on your feet
    material: cotton or wool
    location: in a dresser drawer

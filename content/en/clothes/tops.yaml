shirt:
  accepted: [dress shirt]
  syllables: 1
  firstSound: ʃ
  lastSound: t
  rhyme: dirt
  describe: A man's top with a collar, cuffs and buttons.
  sentence: You iron it before you put on a tie.
  phrase: Button your collar and tuck in your…
  answers:
    category: clothing
    parts: collar, sleeves and buttons
    material: cotton
    goesWith: a tie

t-shirt:
  text: T-shirt
  accepted: [tee]
  syllables: 2
  firstSound: t
  lastSound: t
  nearRhyme: dessert
  describe: A casual cotton top with short sleeves and a round neck.
  sentence: You might buy one at a rock concert.
  phrase: He just wore jeans and a…
  answers:
    category: clothing
    parts: short sleeves, round neck
    material: cotton
    when: in warm weather

sweater:
  accepted: [pullover]
  syllables: 2
  firstSound: s
  lastSound: ɚ
  rhyme: letter
  describe: A warm knitted top with long sleeves.
  sentence: You slip it on when the house feels chilly.
  phrase: She knitted him a wool turtleneck…
  answers:
    category: clothing
    material: wool
    feel: soft and warm
    wear: on your upper body

coat:
  accepted: [overcoat, trench coat]
  syllables: 1
  firstSound: k
  lastSound: t
  rhyme: boat
  describe: The long, warm outer layer you wear in winter.
  sentence: You button it up before going out in the cold.
  phrase: Come in and hang up your…
  answers:
    category: clothing
    function: keeping you warm outside
    wear: on top of your clothes
    when: in winter

vest:
  accepted: [waistcoat]
  syllables: 1
  firstSound: v
  lastSound: t
  rhyme: best
  describe: A sleeveless top that buttons over a shirt.
  sentence: A groom wears one under his jacket.
  phrase: A three-piece suit has pants, jacket and…
  answers:
    category: clothing
    parts: buttons and two armholes
    wear: over a shirt
    goesWith: a three-piece suit

suit:
  syllables: 1
  firstSound: s
  lastSound: t
  rhyme: fruit
  describe: A matching jacket and pants for business.
  sentence: A man wears one to a job interview.
  phrase: The banker wore a three-piece…
  answers:
    category: formal clothing
    parts: jacket and pants
    when: at weddings and interviews
    goesWith: a shirt and tie

robe:
  accepted: [bathrobe]
  syllables: 1
  firstSound: r
  lastSound: b
  rhyme: globe
  describe: A long, soft, belted wrap you wear after a shower.
  sentence: You put it on over your pajamas at breakfast.
  phrase: After showering, she tied her terry cloth…
  answers:
    material: terry cloth
    feel: soft and fluffy
    when: after a shower
    goesWith: slippers

pajamas:
  accepted: [PJs]
  syllables: 3
  firstSound: p
  lastSound: z
  rhyme: llamas
  describe: The matching top and pants you wear to bed.
  sentence: You might stay in them on a lazy Sunday.
  phrase: At bedtime, change into your…
  answers:
    category: clothing
    function: sleeping in
    material: cotton or flannel
    when: at night

dress:
  accepted: [sundress]
  syllables: 1
  firstSound: d
  lastSound: s
  rhyme: mess
  describe: A woman's top and skirt, all in one piece.
  sentence: She zips it up the back before the party.
  phrase: She wore a sleeveless cocktail…
  answers:
    category: clothing
    who: women and girls
    parts: a top and a skirt
    when: at parties

bikini:
  accepted: [swimsuit, bathing suit]
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: zucchini
  describe: A woman's two-piece outfit for the beach.
  sentence: She wears it to get a tan by the pool.
  phrase: She sunbathed in a two-piece string…
  answers:
    category: beachwear
    parts: a top and a bottom
    who: women
    wear: at the beach

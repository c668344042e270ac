jeans:
  accepted: [blue jeans, pants]
  syllables: 1
  firstSound: dʒ
  lastSound: z
  rhyme: beans
  describe: Casual denim trousers with five pockets.
  sentence: They fade and soften with every wash.
  phrase: A pair of faded denim…
  answers:
    category: clothing
    material: denim
    wear: on your legs
    parts: pockets, zipper and rivets

shorts:
  syllables: 1
  firstSound: ʃ
  lastSound: s
  rhyme: sports
  describe: Summer pants that end above the knee.
  sentence: They keep your legs cool on a hot day.
  phrase: The tourist wore knee-length Bermuda…
  answers:
    category: clothing
    size: above the knee
    when: in summer
    goesWith: sandals

skirt:
  syllables: 1
  firstSound: s
  lastSound: t
  rhyme: dirt
  describe: Women's clothing that hangs from the waist, around both legs.
  sentence: It swirls around her knees when she dances.
  phrase: She wore a blouse and a pleated…
  answers:
    category: clothing
    who: women and girls
    wear: from the waist down
    goesWith: a blouse

overalls:
  accepted: [dungarees]
  syllables: 3
  firstSound: oʊ
  lastSound: z
  nearRhyme: walls
  describe: Work pants with a bib and shoulder straps.
  sentence: A painter wears them to keep his clothes clean.
  phrase: The farmer wore denim bib…
  answers:
    category: work clothes
    material: denim
    parts: bib, straps and pockets
    who: farmers and painters

ring:
  accepted: [diamond ring, engagement ring]
  syllables: 1
  firstSound: r
  lastSound: ŋ
  rhyme: king
  describe: A band of gold that you wear on a finger.
  sentence: He hid it in his pocket until he proposed.
  phrase: On her finger is a wedding…
  answers:
    category: jewelry
    wear: on your finger
    material: gold
    shape: round

necklace:
  syllables: 2
  firstSound: n
  lastSound: s
  rhyme: reckless
  describe: Jewelry that hangs around your throat.
  sentence: She lifts her hair so you can fasten its clasp.
  phrase: Around her throat hung a pearl…
  answers:
    category: jewelry
    wear: around your throat
    parts: beads and a clasp
    location: in a jewelry box

earrings:
  syllables: 2
  firstSound: ɪ
  lastSound: z
  nearRhyme: clearing
  describe: A pair of jewels that hang beside your face.
  sentence: She got her lobes pierced so she could wear them.
  phrase: She wore a pair of dangling…
  answers:
    category: jewelry
    wear: on your lobes
    action: they dangle and sparkle
    material: gold or silver

watch:
  accepted: [wristwatch]
  syllables: 1
  firstSound: w
  lastSound: tʃ
  rhyme: notch
  describe: A small clock that you strap to your arm.
  sentence: You glance at it when you are running late.
  phrase: Push up your sleeve and check your…
  answers:
    function: telling the time
    wear: just above your hand
    parts: face, hands and strap
    noise: it ticks

crown:
  syllables: 1
  firstSound: k
  lastSound: n
  rhyme: town
  describe: The gold circle that a king wears on his head.
  sentence: A new queen receives it in a grand ceremony.
  phrase: The king wears a golden…
  answers:
    who: kings and queens
    wear: on your head
    material: gold and jewels
    goesWith: a throne

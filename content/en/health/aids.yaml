wheelchair:
  syllables: 2
  firstSound: w
  lastSound: r
  nearRhyme: repair
  describe: A rolling seat for someone who has trouble walking.
  sentence: A nurse pushes you to the hospital door in it.
  phrase: The ramp is for someone in a…
  answers:
    function: getting around while seated
    parts: seat, brakes and footrests
    location: in a hospital
    goesWith: a ramp

walker:
  accepted: [walking frame]
  syllables: 2
  firstSound: w
  lastSound: ɚ
  rhyme: talker
  describe: A four-legged metal support that you hold with both hands.
  sentence: Some people put tennis balls on its feet.
  phrase: After hip surgery, he used a four-legged…
  answers:
    function: keeping you steady
    parts: four legs and two grips
    material: aluminum
    when: after hip surgery

cane:
  accepted: [walking stick]
  syllables: 1
  firstSound: k
  lastSound: n
  rhyme: rain
  describe: A rod with a curved handle that you lean on.
  sentence: You hold it on your stronger side as you step.
  phrase: For balance, he leans on a wooden…
  answers:
    function: keeping your balance
    material: wood or aluminum
    shape: long, with a curved top
    parts: handle and rubber tip

crutches:
  syllables: 2
  firstSound: k
  lastSound: z
  rhyme: touches
  describe: Two long supports that go under your arms.
  sentence: You swing along on them with a sprained ankle.
  phrase: With a broken leg, he's on…
  answers:
    function: keeping weight off a leg
    parts: pads, grips and rubber tips
    material: wood or aluminum
    when: after breaking a leg

stretcher:
  accepted: [gurney]
  syllables: 2
  firstSound: s
  lastSound: ɚ
  nearRhyme: catcher
  describe: A narrow bed for carrying someone to an ambulance.
  sentence: Two people lift it, one at each end.
  phrase: Paramedics carried him out on a…
  answers:
    function: carrying an injured person
    who: paramedics
    location: in an ambulance
    shape: long and flat

hearing-aid:
  syllables: 3
  firstSound: h
  lastSound: d
  rhyme: made
  describe: A small device in your ear that makes sounds louder.
  sentence: You turn it up to follow a conversation.
  phrase: For her deaf ear, she wears a…
  answers:
    function: making sounds louder
    wear: behind your ear
    size: very small
    noise: sometimes a whistle

mask:
  accepted: [face mask]
  syllables: 1
  firstSound: m
  lastSound: k
  rhyme: task
  describe: A cover for your nose and mouth that blocks germs.
  sentence: You loop it over your ears at the clinic.
  phrase: The surgeon wears gloves and a…
  answers:
    function: blocking germs
    wear: over your nose and mouth
    who: a surgeon
    color: often light blue

scale:
  accepted: [bathroom scale]
  syllables: 1
  firstSound: s
  lastSound: l
  rhyme: mail
  describe: You stand on it to see how much you weigh.
  sentence: It may bring bad news after the holidays.
  phrase: To weigh yourself, step on the…
  answers:
    function: checking your weight
    location: on the floor
    action: it shows your pounds
    shape: flat and square

shoulder:
  syllables: 2
  firstSound: ʃ
  lastSound: ɚ
  rhyme: colder
  describe: The joint at the very top of your arm.
  sentence: A purse strap hangs from it.
  phrase: She gave him the cold…
  answers:
    category: a joint
    location: beside your neck
    action: shrugs
    function: lifting your arm

arm:
  syllables: 1
  firstSound: ɑ
  lastSound: m
  nearRhyme: barn
  describe: The long limb between your shoulder and your hand.
  sentence: You slide it into a sleeve.
  phrase: A sling holds up a broken…
  answers:
    category: a body part
    function: reaching and lifting
    parts: elbow and wrist
    goesWith: a sleeve

elbow:
  syllables: 2
  firstSound: ɛ
  lastSound: oʊ
  nearRhyme: yellow
  describe: The joint in the middle of your arm.
  sentence: You might lean on it at the table.
  phrase: Your funny bone is in your…
  answers:
    category: a joint
    function: bending your arm
    location: halfway down your arm
    feel: hard and bony

hand:
  accepted: [palm]
  syllables: 1
  firstSound: h
  lastSound: d
  rhyme: sand
  describe: It has four fingers and a thumb.
  sentence: You wave it to say hello.
  phrase: To ask a question, raise your…
  answers:
    category: a body part
    function: holding things
    parts: fingers and a thumb
    goesWith: a glove

finger:
  accepted: [index finger, pointer]
  syllables: 2
  firstSound: f
  lastSound: ɚ
  rhyme: linger
  describe: A long, thin part of your hand that points.
  sentence: You press a doorbell with it.
  phrase: He slipped the ring on her…
  answers:
    function: pointing and touching
    location: on your hand
    parts: knuckles and a nail
    goesWith: a ring

thumb:
  syllables: 1
  firstSound: θ
  lastSound: m
  rhyme: gum
  describe: The short, thick finger on the side of your hand.
  sentence: A hitchhiker holds it out for a ride.
  phrase: A good gardener has a green…
  answers:
    category: a body part
    function: gripping things
    location: on your hand
    shape: short and thick

leg:
  syllables: 1
  firstSound: l
  lastSound: g
  rhyme: beg
  describe: The long limb between your hip and your foot.
  sentence: A flamingo stands on just one.
  phrase: Good luck on stage! Break a…
  answers:
    category: a body part
    function: standing and walking
    parts: thigh, knee and shin
    goesWith: pants

knee:
  accepted: [kneecap]
  syllables: 1
  firstSound: n
  lastSound: i
  rhyme: tea
  describe: The joint halfway down your leg.
  sentence: It can ache when you climb stairs.
  phrase: He proposed on bended…
  answers:
    category: a joint
    function: bending your leg
    location: between thigh and shin
    feel: hard and bony

foot:
  syllables: 1
  firstSound: f
  lastSound: t
  rhyme: put
  describe: The body part that goes inside a shoe.
  sentence: You tap it in time to music.
  phrase: We got off on the wrong…
  answers:
    category: a body part
    function: standing and walking
    parts: heel, arch and toes
    goesWith: a sock and a shoe

toe:
  accepted: [big toe]
  syllables: 1
  firstSound: t
  lastSound: oʊ
  rhyme: snow
  describe: One of five small parts at the end of your foot.
  sentence: It can poke through a hole in your sock.
  phrase: Ouch! I stubbed my…
  answers:
    category: a body part
    function: keeping your balance
    location: the front of your foot
    action: wiggles

heel:
  syllables: 1
  firstSound: h
  lastSound: l
  rhyme: meal
  describe: The round back part of your foot.
  sentence: New shoes can rub a blister there.
  phrase: His weak spot is his Achilles…
  answers:
    category: a body part
    location: the back of your foot
    shape: round
    feel: firm, with thick skin

kite:
  syllables: 1
  firstSound: k
  lastSound: t
  rhyme: night
  describe: A toy that flies in the wind on a long string.
  sentence: You run across the park to get it in the air.
  phrase: It's windy, so let's go fly a…
  answers:
    action: flies in the wind
    shape: a diamond
    parts: a string and a tail
    when: on a windy day

yo-yo:
  text: yo-yo
  syllables: 2
  firstSound: j
  lastSound: oʊ
  nearRhyme: photo
  describe: A round toy that goes up and down on a string.
  sentence: You flick your wrist, and it spins back to your hand.
  phrase: Going up and down like a…
  answers:
    category: a toy
    action: spins up and down
    shape: round
    parts: two discs and a string

teddy-bear:
  accepted: [teddy, bear]
  syllables: 3
  firstSound: t
  lastSound: r
  rhyme: chair
  describe: A soft, brown stuffed animal with round ears.
  sentence: A child hugs it in bed at night.
  phrase: The child cuddles a fuzzy brown…
  answers:
    category: a toy
    feel: soft and furry
    who: young children
    when: at bedtime

blocks:
  accepted: [building blocks]
  syllables: 1
  firstSound: b
  lastSound: s
  rhyme: socks
  describe: Wooden cubes that children stack.
  sentence: A toddler makes a tower of them and knocks it down.
  phrase: The toddler stacks wooden alphabet…
  answers:
    category: a toy
    shape: cubes
    material: wood
    function: stacking into towers

swing:
  accepted: [swing set]
  syllables: 1
  firstSound: s
  lastSound: ŋ
  rhyme: ring
  describe: A playground seat that hangs from two chains.
  sentence: You pump your legs to go higher on it.
  phrase: At the playground, push me on the…
  answers:
    location: on a playground
    action: goes back and forth
    parts: a seat and two chains
    who: children

slide:
  syllables: 1
  firstSound: s
  lastSound: d
  rhyme: ride
  describe: A smooth playground slope with a ladder.
  sentence: Children climb up, sit, and zoom to the bottom.
  phrase: At the playground, kids go down the…
  answers:
    location: on a playground
    feel: smooth and slippery
    parts: a ladder and a slope
    who: children

seesaw:
  accepted: [teeter-totter]
  syllables: 2
  firstSound: s
  lastSound: ɔ
  nearRhyme: draw
  describe: A playground plank where one child rises as the other drops.
  sentence: It works best when both riders weigh the same.
  phrase: Two kids tip up and down on a…
  answers:
    location: on a playground
    action: tips up and down
    parts: a plank with two seats
    who: two children

trampoline:
  syllables: 3
  firstSound: t
  lastSound: n
  rhyme: bean
  describe: A springy mat on a frame, made for jumping.
  sentence: Children do flips on it in the backyard.
  phrase: The kids bounce on the backyard…
  answers:
    function: bouncing
    location: in the backyard
    parts: a mat and springs
    shape: round

balloon:
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: moon
  describe: A rubber party decoration that you fill with air.
  sentence: It floats away if you let go of the string.
  phrase: Take a pin and pop the…
  answers:
    when: at a party
    material: rubber
    action: it floats
    noise: a loud pop

present:
  accepted: [gift]
  syllables: 2
  firstSound: p
  lastSound: t
  rhyme: pleasant
  describe: Something wrapped in pretty paper, with a bow on top.
  sentence: You find one with your name under the Christmas tree.
  phrase: She unwrapped her birthday…
  answers:
    when: birthdays and Christmas
    appearance: a wrapped box
    parts: paper, ribbon and a bow
    source: from someone who loves you

bed:
  syllables: 1
  firstSound: b
  lastSound: d
  rhyme: red
  describe: The piece of furniture that you sleep in.
  sentence: You make it every morning after you get up.
  phrase: I'm tired, so I'm going to…
  answers:
    category: furniture
    function: sleeping
    when: at night
    goesWith: sheets and pillows

pillow:
  syllables: 2
  firstSound: p
  lastSound: oʊ
  rhyme: willow
  describe: A soft cushion for your head in bed.
  sentence: You flip it over to find the cool side.
  phrase: Asleep before my head hit the…
  answers:
    function: resting your head
    location: on the bed
    feel: soft
    material: feathers or foam

blanket:
  accepted: [throw]
  syllables: 2
  firstSound: b
  lastSound: t
  nearRhyme: banquet
  describe: A warm wool cover for a bed.
  sentence: You add an extra one on cold nights.
  phrase: Wrap the baby in a warm…
  answers:
    function: keeping warm
    location: on the bed
    feel: soft
    material: wool

quilt:
  syllables: 1
  firstSound: k
  lastSound: t
  rhyme: built
  describe: A bed cover sewn from many squares of fabric.
  sentence: Grandma stitched one from scraps of old clothes.
  phrase: She sewed a patchwork…
  answers:
    function: keeping warm
    location: on the bed
    appearance: colorful squares
    material: cotton

mattress:
  syllables: 2
  firstSound: m
  lastSound: s
  nearRhyme: actress
  describe: The thick pad with springs that you sleep on.
  sentence: You can buy a firm one or a soft one.
  phrase: He hid his money under the…
  answers:
    function: sleeping on
    location: on the bed
    material: springs and foam
    goesWith: a fitted sheet

crib:
  syllables: 1
  firstSound: k
  lastSound: b
  rhyme: bib
  describe: A baby's bed with bars on the sides.
  sentence: New parents set it up in the nursery.
  phrase: The baby is asleep in her…
  answers:
    category: furniture
    function: sleeping
    who: babies
    parts: rails and a mattress

bunk-bed:
  accepted: [bunk beds, bunks]
  syllables: 2
  firstSound: b
  lastSound: d
  nearRhyme: cornbread
  describe: Furniture for two sleepers, one above the other.
  sentence: Children argue over who gets the top.
  phrase: The boys share a double-decker…
  answers:
    category: furniture
    function: sleeping
    who: children
    parts: two mattresses and a ladder

alarm-clock:
  accepted: [alarm]
  syllables: 3
  firstSound: ə
  lastSound: k
  nearRhyme: a hard rock
  describe: It shows the time and rings to wake you.
  sentence: You set it at night before an early start.
  phrase: Hit the snooze button on the…
  answers:
    function: waking you up
    location: beside the bed
    noise: a loud ring
    when: in the morning

hanger:
  accepted: [coat hanger, clothes hanger]
  syllables: 2
  firstSound: h
  lastSound: ɚ
  nearRhyme: anger
  describe: A frame with a hook that holds a shirt in the closet.
  sentence: The dry cleaner sends your suit home on one.
  phrase: Put the shirt on a wooden coat…
  answers:
    function: holding up shirts
    location: in the closet
    shape: a triangle with a hook
    material: wood, wire or plastic

mirror:
  syllables: 2
  firstSound: m
  lastSound: ɚ
  rhyme: nearer
  describe: A sheet of glass that shows your reflection.
  sentence: You check your hair in it before going out.
  phrase: Look at yourself in the…
  answers:
    function: seeing yourself
    location: in the bedroom
    material: glass
    appearance: smooth and shiny

nightstand:
  accepted: [bedside table, end table]
  syllables: 2
  firstSound: n
  lastSound: d
  nearRhyme: right hand
  describe: A small piece of furniture right next to your bed.
  sentence: You leave your glasses on it while you sleep.
  phrase: The alarm clock sits on my…
  answers:
    category: furniture
    location: beside the bed
    goesWith: a lamp
    material: wood

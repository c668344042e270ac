chair:
  syllables: 1
  firstSound: tʃ
  lastSound: r
  rhyme: hair
  describe: A seat with a back and four legs, for one person.
  sentence: You push it in when you leave the dinner table.
  phrase: Join us, and pull up a…
  answers:
    category: furniture
    function: sitting on
    parts: seat, back and legs
    goesWith: a table

table:
  accepted: [dining table]
  syllables: 2
  firstSound: t
  lastSound: l
  rhyme: label
  describe: The flat piece of furniture where you eat your meals.
  sentence: The family gathers around it at Thanksgiving.
  phrase: Dinner is ready, so please set the…
  answers:
    category: furniture
    function: eating meals
    parts: a top and four legs
    goesWith: chairs

couch:
  accepted: [sofa]
  syllables: 1
  firstSound: k
  lastSound: tʃ
  rhyme: pouch
  describe: A long, soft seat for three people.
  sentence: Loose change slips down between its cushions.
  phrase: The guest can sleep on the pull-out…
  answers:
    category: furniture
    function: sitting and relaxing
    location: in the living room
    feel: soft

rocking-chair:
  accepted: [rocker]
  syllables: 3
  firstSound: r
  lastSound: r
  nearRhyme: polar bear
  describe: A wooden seat that sways back and forth on curved runners.
  sentence: Its gentle motion puts a baby to sleep.
  phrase: Grandma sways on the porch in her…
  answers:
    category: furniture
    action: sways back and forth
    location: on the porch
    material: wood

stool:
  accepted: [bar stool]
  syllables: 1
  firstSound: s
  lastSound: l
  rhyme: pool
  describe: Just a small round seat on tall legs.
  sentence: You perch on one at the diner counter.
  phrase: He sat on a tall bar…
  answers:
    category: furniture
    function: sitting on
    location: at a counter
    appearance: tall, with a round seat

recliner:
  accepted: [easy chair, armchair]
  syllables: 3
  firstSound: r
  lastSound: ɚ
  rhyme: designer
  describe: A padded seat that leans back and lifts your feet.
  sentence: Dad naps in it during the ball game.
  phrase: Pull the lever, lean back in your…
  answers:
    category: furniture
    action: leans back
    location: in the living room
    parts: footrest and lever

ottoman:
  accepted: [footstool, footrest, hassock]
  syllables: 3
  firstSound: ɑ
  lastSound: n
  nearRhyme: common
  describe: A low, padded block for propping up your legs.
  sentence: It makes an extra seat when guests come.
  phrase: The armchair comes with a matching…
  answers:
    category: furniture
    function: propping up your legs
    location: in the living room
    goesWith: an armchair

high-chair:
  syllables: 2
  firstSound: h
  lastSound: r
  nearRhyme: my hair
  describe: A tall seat with a tray, for feeding a baby.
  sentence: The waiter brings one for your toddler.
  phrase: At mealtime, strap the baby into the…
  answers:
    category: furniture
    who: babies
    when: at mealtimes
    parts: tray, seat and long legs

bookcase:
  accepted: [bookshelf]
  syllables: 2
  firstSound: b
  lastSound: s
  nearRhyme: shoelace
  describe: Tall furniture with shelves for the things you read.
  sentence: Your novels stand in rows on it.
  phrase: Her novels fill a tall oak…
  answers:
    category: furniture
    function: holding novels
    parts: shelves
    material: wood

dresser:
  accepted: [chest of drawers, bureau]
  syllables: 2
  firstSound: d
  lastSound: ɚ
  rhyme: professor
  describe: Low, wide bedroom furniture that holds your folded clothes.
  sentence: A mirror and a jewelry box often sit on top.
  phrase: Fold your sweaters into the bedroom…
  answers:
    category: furniture
    function: storing clothes
    location: in the bedroom
    material: wood

drawer:
  syllables: 1
  firstSound: d
  lastSound: r
  rhyme: floor
  describe: A box that slides out of a desk or dresser.
  sentence: It can jam when you stuff it too full.
  phrase: Spare batteries are in the junk…
  answers:
    function: storing things
    action: slides in and out
    location: in a desk
    material: wood

shelf:
  syllables: 1
  firstSound: ʃ
  lastSound: f
  rhyme: elf
  describe: A flat board on the wall that holds things.
  sentence: You stretch to reach the highest one.
  phrase: Put the book back on the…
  answers:
    function: holding things
    location: on the wall
    shape: long and flat
    material: wood

cabinet:
  accepted: [cupboard]
  syllables: 3
  firstSound: k
  lastSound: t
  describe: Kitchen storage with doors, where you keep the dishes.
  sentence: It hangs on the wall above the counter.
  phrase: Put the clean plates in the upper…
  answers:
    function: storing dishes
    location: in the kitchen
    parts: doors and shelves
    material: wood

closet:
  accepted: [wardrobe]
  syllables: 2
  firstSound: k
  lastSound: t
  rhyme: deposit
  describe: A tiny room where you hang your clothes.
  sentence: Some are big enough to walk into.
  phrase: Every family has skeletons in the…
  answers:
    function: storing clothes
    location: in the bedroom
    parts: doors, rod and shelf
    goesWith: hangers

coat-rack:
  accepted: [coat stand, hat rack]
  syllables: 2
  firstSound: k
  lastSound: k
  nearRhyme: go back
  describe: A standing pole with hooks for jackets.
  sentence: Guests leave their things on it as they come in.
  phrase: Hang your jacket on the hallway…
  answers:
    function: holding jackets
    location: by the front door
    parts: a pole and hooks
    material: wood

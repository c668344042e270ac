broccoli:
  syllables: 3
  firstSound: b
  lastSound: i
  nearRhyme: monopoly
  describe: A green vegetable that looks like a little tree.
  sentence: It goes in a creamy soup with cheddar.
  phrase: Order the Chinese beef and…
  answers:
    category: a vegetable
    color: dark green
    appearance: like a little tree
    prepare: steam it

cauliflower:
  syllables: 4
  firstSound: k
  lastSound: ɚ
  rhyme: shower
  describe: A vegetable that looks like white broccoli.
  sentence: Some people mash it in place of potatoes.
  phrase: Broccoli's white cousin is…
  answers:
    category: a vegetable
    color: white
    appearance: a bumpy, round head
    prepare: steam or roast it

lettuce:
  accepted: [romaine]
  syllables: 2
  firstSound: l
  lastSound: s
  nearRhyme: menace
  describe: The crisp green leaves that make up most salads.
  sentence: You put a leaf of it on a burger.
  phrase: A head of iceberg…
  answers:
    category: a vegetable
    color: light green
    parts: crisp leaves
    function: making salad

cabbage:
  syllables: 2
  firstSound: k
  lastSound: dʒ
  nearRhyme: baggage
  describe: A tight, leafy head that you shred for coleslaw.
  sentence: Germans turn it into sauerkraut.
  phrase: Corned beef and…
  answers:
    category: a vegetable
    shape: round
    parts: tightly packed leaves
    function: making coleslaw

celery:
  syllables: 3
  firstSound: s
  lastSound: i
  nearRhyme: memory
  describe: Crunchy, stringy, pale green stalks.
  sentence: You fill its groove with peanut butter.
  phrase: Chop a stalk of…
  answers:
    category: a vegetable
    color: light green
    feel: crunchy and stringy
    goesWith: peanut butter

asparagus:
  syllables: 4
  firstSound: ə
  lastSound: s
  describe: A vegetable that grows as thin green spears.
  sentence: You snap off the woody ends before cooking.
  phrase: Pour hollandaise over spears of…
  answers:
    category: a vegetable
    shape: long, thin spears
    when: in spring
    prepare: steam or grill it

peas:
  accepted: [pea pod]
  syllables: 1
  firstSound: p
  lastSound: z
  rhyme: keys
  describe: Tiny, round green vegetables that grow in a pod.
  sentence: They keep rolling off your fork.
  phrase: Open the pod and shell the…
  answers:
    category: a vegetable
    color: green
    shape: small and round
    location: in a pod

green-beans:
  accepted: [string beans]
  syllables: 2
  firstSound: g
  lastSound: z
  rhyme: jeans
  describe: Long, thin pods that you snap and cook whole.
  sentence: They go in a holiday casserole with fried onions.
  phrase: The holiday casserole needs French-cut…
  answers:
    category: a vegetable
    shape: long, thin pods
    prepare: trim and steam them
    source: a vine

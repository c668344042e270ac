apple:
  syllables: 2
  firstSound: æ
  lastSound: l
  rhyme: chapel
  describe: A crisp red fruit with a core, pressed for cider.
  sentence: You pick one at the orchard in fall.
  phrase: Snow White bit the poisoned…
  answers:
    category: a fruit
    color: red or green
    taste: sweet and crisp
    parts: skin, core and seeds

pear:
  syllables: 1
  firstSound: p
  lastSound: r
  rhyme: chair
  describe: A green orchard fruit, narrow on top and wide below.
  sentence: It turns soft and juicy in the fruit bowl.
  phrase: She bit into a juicy Bartlett…
  answers:
    category: a fruit
    color: green or yellow
    shape: like a bell
    source: a tree

peach:
  syllables: 1
  firstSound: p
  lastSound: tʃ
  rhyme: beach
  describe: A juicy fruit with fuzzy skin and a pit.
  sentence: You slice it to make a summer cobbler.
  phrase: He ate a sweet Georgia…
  answers:
    category: a fruit
    feel: soft and fuzzy
    color: pink and orange
    parts: skin and a pit

plum:
  syllables: 1
  firstSound: p
  lastSound: m
  rhyme: drum
  describe: A smooth purple fruit with a pit.
  sentence: Its skin is tart, and the inside is sweet.
  phrase: A prune is a dried…
  answers:
    category: a fruit
    color: dark purple
    parts: skin and a pit
    source: a tree

orange:
  syllables: 2
  firstSound: ɔ
  lastSound: dʒ
  nearRhyme: storage
  describe: The sweet citrus fruit squeezed for breakfast juice.
  sentence: You peel it and pull the sections apart.
  phrase: She peeled a juicy navel…
  answers:
    category: a citrus fruit
    shape: round
    taste: sweet and juicy
    source: groves in Florida

lemon:
  syllables: 2
  firstSound: l
  lastSound: n
  nearRhyme: melon
  describe: A sour yellow fruit.
  sentence: You squeeze a wedge of it over fish.
  phrase: Iced tea with a slice of…
  answers:
    category: a citrus fruit
    color: yellow
    taste: sour
    goesWith: tea or fish

lime:
  syllables: 1
  firstSound: l
  lastSound: m
  rhyme: time
  describe: A small, sour, green citrus fruit.
  sentence: A wedge of it comes with a margarita.
  phrase: The soda tastes of lemon and…
  answers:
    category: a citrus fruit
    color: green
    taste: sour
    goesWith: tacos and margaritas

grapefruit:
  syllables: 2
  firstSound: g
  lastSound: t
  nearRhyme: suit
  describe: A big, bitter citrus that is pink inside.
  sentence: You sprinkle on sugar and spoon out the sections.
  phrase: For breakfast, half a pink…
  answers:
    category: a kind of citrus
    color: pink inside
    taste: bitter and tart
    size: like a softball

banana:
  syllables: 3
  firstSound: b
  lastSound: ə
  rhyme: Montana
  describe: A long yellow fruit that you peel.
  sentence: You slice one over your morning cereal.
  phrase: The monkey peeled a…
  answers:
    category: a fruit
    color: yellow
    shape: long and curved
    prepare: peel it

pineapple:
  syllables: 3
  firstSound: p
  lastSound: l
  rhyme: chapel
  describe: A prickly tropical fruit with a crown of spiky leaves.
  sentence: It comes canned in sweet yellow rings.
  phrase: Hawaiian pizza has ham and…
  answers:
    category: a tropical fruit
    feel: rough and prickly
    taste: sweet and tangy
    source: Hawaii

coconut:
  syllables: 3
  firstSound: k
  lastSound: t
  rhyme: shut
  describe: A hard, hairy palm fruit with milk inside.
  sentence: You sprinkle its white flakes on a cake.
  phrase: From the palm tree fell a…
  answers:
    source: a palm tree
    color: brown outside, white inside
    feel: hard and hairy
    prepare: crack it open

kiwi:
  accepted: [kiwifruit]
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: peewee
  describe: A small, fuzzy brown fruit that is green inside.
  sentence: You cut it in half and spoon it out.
  phrase: That fuzzy fruit, green inside, is a…
  answers:
    category: a fruit
    color: brown outside, green inside
    feel: fuzzy
    size: like an egg

mango:
  syllables: 2
  firstSound: m
  lastSound: oʊ
  rhyme: tango
  describe: A tropical fruit with orange flesh and a big flat pit.
  sentence: Indian cooks turn it into sweet chutney.
  phrase: For tropical chutney, peel a ripe…
  answers:
    category: a tropical fruit
    color: red, green and gold
    taste: sweet and juicy
    parts: a big flat pit

avocado:
  syllables: 4
  firstSound: æ
  lastSound: oʊ
  rhyme: Colorado
  describe: A creamy green fruit with one big round pit.
  sentence: You mash it and spread it on toast.
  phrase: For guacamole, mash a ripe…
  answers:
    color: green
    feel: soft and creamy
    parts: one big pit
    goesWith: toast or tacos

bee:
  accepted: [honeybee]
  syllables: 1
  firstSound: b
  lastSound: i
  rhyme: tea
  describe: A striped insect that buzzes and lives in a hive.
  sentence: It carries pollen from flower to flower.
  phrase: She's as busy as a…
  answers:
    category: an insect
    noise: it buzzes
    color: yellow and black
    location: in a hive

butterfly:
  syllables: 3
  firstSound: b
  lastSound: aɪ
  rhyme: lullaby
  describe: An insect with big, beautiful wings that was once a caterpillar.
  sentence: It flutters around the garden on sunny days.
  phrase: The caterpillar turned into a…
  answers:
    category: an insect
    parts: big, patterned wings
    action: it flutters
    location: on flowers

caterpillar:
  syllables: 4
  firstSound: k
  lastSound: ɚ
  nearRhyme: painkiller
  describe: A crawling creature that turns into a butterfly.
  sentence: It chews holes in your garden leaves.
  phrase: A butterfly starts life as a…
  answers:
    action: spins a cocoon
    parts: many little legs
    location: on a leaf
    shape: long and plump

spider:
  syllables: 2
  firstSound: s
  lastSound: ɚ
  rhyme: cider
  describe: A creature with eight legs that spins a web.
  sentence: It hangs from the ceiling by a thread.
  phrase: That web was spun by a…
  answers:
    parts: eight legs
    action: spins a web
    location: in dark corners
    color: black or brown

ant:
  syllables: 1
  firstSound: æ
  lastSound: t
  nearRhyme: can
  describe: A tiny crawling insect that lives in a colony and builds hills.
  sentence: It carries crumbs away from your picnic.
  phrase: That tiny hill belongs to a worker…
  answers:
    category: an insect
    size: tiny
    action: marches in a line
    location: at a picnic

ladybug:
  accepted: [ladybird]
  syllables: 3
  firstSound: l
  lastSound: g
  rhyme: mug
  describe: A small, round, red beetle with black spots.
  sentence: It brings good luck when it lands on you.
  phrase: That spotted red beetle is a…
  answers:
    category: an insect
    appearance: red with black spots
    size: as small as a pea
    location: in the garden

fly:
  accepted: [housefly]
  syllables: 1
  firstSound: f
  lastSound: aɪ
  rhyme: pie
  describe: A buzzing insect that lands on food and gets swatted.
  sentence: It gets in when you leave the screen door open.
  phrase: Grab the swatter and kill that…
  answers:
    category: an insect
    noise: it buzzes
    location: around the garbage
    goesWith: a swatter

dragonfly:
  syllables: 3
  firstSound: d
  lastSound: aɪ
  rhyme: sky
  describe: A long, thin insect with four wings that darts over ponds.
  sentence: It hovers above the water like a tiny helicopter.
  phrase: Over the pond darted a four-winged…
  answers:
    category: an insect
    parts: four clear wings
    shape: long and thin
    location: near a pond

worm:
  accepted: [earthworm]
  syllables: 1
  firstSound: w
  lastSound: m
  rhyme: firm
  describe: A long, soft creature that wriggles through the soil.
  sentence: You put one on a hook to go fishing.
  phrase: The early bird catches the…
  answers:
    action: it wriggles
    location: in the soil
    feel: soft and slimy
    function: fishing bait

snail:
  syllables: 1
  firstSound: s
  lastSound: l
  rhyme: mail
  describe: A slow, slimy creature with a spiral shell.
  sentence: It leaves a shiny trail on the garden path.
  phrase: He's as slow as a…
  answers:
    parts: a spiral shell
    action: creeps along slowly
    feel: slimy
    location: in the garden

scorpion:
  syllables: 3
  firstSound: s
  lastSound: n
  nearRhyme: champion
  describe: A desert creature with pincers and a curled, stinging tail.
  sentence: In Arizona, one may hide in your boot.
  phrase: That curled, stinging tail belongs to a…
  answers:
    parts: pincers and a curled tail
    action: it stings
    location: in the desert
    size: as long as a finger

grasshopper:
  accepted: [locust]
  syllables: 3
  firstSound: g
  lastSound: ɚ
  nearRhyme: shopper
  describe: A green insect that leaps through fields on long back legs.
  sentence: It springs away as you cross a summer meadow.
  phrase: Across the meadow leaped a long-legged green…
  answers:
    category: an insect
    color: green
    action: jumps a long way
    location: in a field

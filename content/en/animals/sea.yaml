fish:
  syllables: 1
  firstSound: f
  lastSound: ʃ
  rhyme: dish
  describe: An animal with fins, scales and gills.
  sentence: You catch it with a rod and reel.
  phrase: She swims like a…
  answers:
    action: it swims
    parts: fins, scales and gills
    location: in the water
    goesWith: a hook and line

shark:
  syllables: 1
  firstSound: ʃ
  lastSound: k
  rhyme: park
  describe: A big ocean hunter with sharp teeth and a tall fin.
  sentence: Swimmers leave the water when they see its fin.
  phrase: Swimmers fear the great white…
  answers:
    category: a big fish
    parts: rows of sharp teeth
    location: in the ocean
    color: gray and white

dolphin:
  accepted: [porpoise]
  syllables: 2
  firstSound: d
  lastSound: n
  nearRhyme: often
  describe: A smart, friendly sea mammal that leaps and clicks.
  sentence: It plays in the waves beside boats.
  phrase: Beside our boat leaped a playful bottlenose…
  answers:
    category: a sea mammal
    noise: clicks and whistles
    action: leaps out of the water
    color: gray

crab:
  syllables: 1
  firstSound: k
  lastSound: b
  rhyme: cab
  describe: A sea creature with claws that walks sideways.
  sentence: It may pinch your toe at the beach.
  phrase: That shell is home to a hermit…
  answers:
    category: a sea creature
    action: walks sideways
    parts: claws and a shell
    location: at the beach

lobster:
  syllables: 2
  firstSound: l
  lastSound: ɚ
  rhyme: mobster
  describe: A long shellfish from Maine with two big claws.
  sentence: You wear a bib and dip it in butter.
  phrase: In Maine, we ate a big red…
  answers:
    category: a shellfish
    parts: big claws and a tail
    color: red when cooked
    goesWith: melted butter

octopus:
  syllables: 3
  firstSound: ɑ
  lastSound: s
  nearRhyme: platypus
  describe: A sea creature with eight arms.
  sentence: It squirts ink to get away.
  phrase: Those eight tentacles belong to an…
  answers:
    category: a sea creature
    parts: eight arms with suckers
    action: squirts ink
    feel: soft and slippery

starfish:
  accepted: [sea star]
  syllables: 2
  firstSound: s
  lastSound: ʃ
  nearRhyme: wish
  describe: An ocean creature with five pointed arms.
  sentence: It clings to rocks in a tide pool.
  phrase: In the tide pool lay a five-armed…
  answers:
    category: an ocean creature
    parts: five arms
    feel: rough and bumpy
    location: in a tide pool

jellyfish:
  syllables: 3
  firstSound: dʒ
  lastSound: ʃ
  rhyme: wish
  describe: A soft, see-through sea creature that drifts and stings.
  sentence: Its long tentacles trail behind it in the water.
  phrase: While swimming, I got stung by a…
  answers:
    category: a sea creature
    action: drifts and stings
    shape: like an umbrella
    feel: soft and slimy

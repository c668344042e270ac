bird:
  accepted: [kingfisher]
  syllables: 1
  firstSound: b
  lastSound: d
  rhyme: word
  describe: Any animal with feathers, wings and a beak.
  sentence: It sings outside your window in the morning.
  phrase: I feel as free as a…
  answers:
    action: it flies
    noise: it chirps
    parts: wings, beak and feathers
    location: in a tree

owl:
  syllables: 1
  firstSound: aʊ
  lastSound: l
  rhyme: towel
  describe: A night bird with big eyes that hoots.
  sentence: It hunts mice after dark.
  phrase: He's as wise as an…
  answers:
    category: a bird
    noise: it hoots
    action: hunts at night
    appearance: round face, big eyes

parrot:
  accepted: [macaw]
  syllables: 2
  firstSound: p
  lastSound: t
  rhyme: carrot
  describe: A colorful bird that copies what you say.
  sentence: This pet says that Polly wants a cracker.
  phrase: On the pirate's shoulder sat a…
  answers:
    category: a bird
    noise: it squawks and talks
    color: red, yellow and blue
    location: in the rainforest

penguin:
  syllables: 2
  firstSound: p
  lastSound: n
  describe: A black and white bird that waddles on the ice.
  sentence: It looks like it is wearing a tuxedo.
  phrase: Across the Antarctic ice waddled a…
  answers:
    category: a bird
    color: black and white
    action: waddles and swims
    location: in Antarctica

swan:
  syllables: 1
  firstSound: s
  lastSound: n
  nearRhyme: lawn
  describe: A graceful white water bird with a long, curved neck.
  sentence: It glides across the lake with its mate.
  phrase: The ugly duckling became a beautiful…
  answers:
    category: a bird
    color: white
    parts: a long, curved neck
    location: on a lake

hawk:
  syllables: 1
  firstSound: h
  lastSound: k
  rhyme: talk
  describe: A sharp-eyed bird of prey, like a small eagle, often red-tailed.
  sentence: It circles over the fields, looking for mice.
  phrase: She watched him like a…
  answers:
    category: a bird of prey
    action: soars and swoops
    parts: talons and a hooked beak
    color: brown

dog:
  accepted: [German shepherd]
  syllables: 1
  firstSound: d
  lastSound: g
  rhyme: log
  describe: A pet that barks.
  sentence: You walk him in the park.
  phrase: Man's best friend is his…
  answers:
    category: a pet
    noise: it barks
    action: wags its tail
    goesWith: a leash and a bone

cat:
  accepted: [kitten, kitty]
  syllables: 1
  firstSound: k
  lastSound: t
  rhyme: hat
  describe: A pet that purrs and meows.
  sentence: She curls up on your lap for a nap.
  phrase: Curiosity killed the…
  answers:
    category: a pet
    noise: it meows
    action: chases mice
    parts: whiskers, paws and claws

horse:
  accepted: [pony]
  syllables: 1
  firstSound: h
  lastSound: s
  rhyme: course
  describe: A big animal with a mane that you saddle and ride.
  sentence: A jockey races one around the track.
  phrase: The cowboy saddled up his…
  answers:
    category: a farm animal
    noise: it neighs
    action: trots and gallops
    location: in a stable

cow:
  syllables: 1
  firstSound: k
  lastSound: aʊ
  rhyme: now
  describe: A farm animal that moos and gives milk.
  sentence: She grazes all day at the dairy farm.
  phrase: The farmer went out to milk the…
  answers:
    category: a farm animal
    noise: it moos
    function: giving milk
    color: black and white

pig:
  accepted: [hog, piglet]
  syllables: 1
  firstSound: p
  lastSound: g
  rhyme: big
  describe: A farm animal with a snout that oinks.
  sentence: Ham and bacon come from this animal.
  phrase: Ham and bacon come from a…
  answers:
    category: a farm animal
    noise: it oinks
    action: rolls in the mud
    parts: snout and curly tail

sheep:
  accepted: [ewe]
  syllables: 1
  firstSound: ʃ
  lastSound: p
  rhyme: sleep
  describe: A farm animal that gives us wool.
  sentence: People count them to fall asleep.
  phrase: To fall asleep, try counting…
  answers:
    category: a farm animal
    noise: it says baa
    function: giving wool
    location: in a pasture

goat:
  syllables: 1
  firstSound: g
  lastSound: t
  rhyme: coat
  describe: A farm animal with horns and a beard.
  sentence: It climbs on rocks and eats almost anything.
  phrase: He's as gruff as an old billy…
  answers:
    category: a farm animal
    noise: it bleats
    parts: horns and a beard
    action: butts with its head

hen:
  accepted: [chicken]
  syllables: 1
  firstSound: h
  lastSound: n
  rhyme: ten
  describe: The female farm bird that clucks and lays eggs.
  sentence: She sleeps in the coop at night.
  phrase: She fusses over us like a mother…
  answers:
    category: a farm bird
    noise: it clucks
    function: laying eggs
    location: in a coop

duck:
  syllables: 1
  firstSound: d
  lastSound: k
  rhyme: luck
  describe: A water bird that quacks.
  sentence: It waddles over to you at the pond.
  phrase: It walks and quacks like a…
  answers:
    category: a bird
    noise: it quacks
    location: on a pond
    parts: bill and webbed feet

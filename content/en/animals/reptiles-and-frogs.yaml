turtle:
  accepted: [tortoise]
  syllables: 2
  firstSound: t
  lastSound: l
  rhyme: hurdle
  describe: A slow pond reptile with a hard shell.
  sentence: It pulls its head in when it is scared.
  phrase: That slow reptile is a snapping…
  answers:
    category: a reptile
    parts: a hard shell
    action: walks slowly
    location: near a pond

snake:
  accepted: [serpent]
  syllables: 1
  firstSound: s
  lastSound: k
  rhyme: cake
  describe: A long reptile that slithers and hisses.
  sentence: It sheds its skin as it grows.
  phrase: Through the grass slithered a…
  answers:
    category: a reptile
    noise: it hisses
    shape: long and thin
    parts: fangs and a forked tongue

lizard:
  syllables: 2
  firstSound: l
  lastSound: d
  rhyme: wizard
  describe: A small, scaly reptile with four legs and a long tail.
  sentence: It suns itself on a warm rock.
  phrase: A gecko is a kind of…
  answers:
    category: a reptile
    feel: dry and scaly
    parts: four legs, long tail
    location: on sunny rocks

frog:
  syllables: 1
  firstSound: f
  lastSound: g
  rhyme: jog
  describe: A small green animal that hops and croaks.
  sentence: It starts life as a tadpole.
  phrase: On the lily pad sat a…
  answers:
    color: green
    noise: it croaks
    action: it hops
    location: on a lily pad

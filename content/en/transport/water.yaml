sailboat:
  accepted: [boat, yacht]
  syllables: 2
  firstSound: s
  lastSound: t
  nearRhyme: coat
  describe: A small vessel with a mast, moved by the wind.
  sentence: It leans over as the breeze carries it across the bay.
  phrase: Wind fills the canvas on a little…
  answers:
    location: on the water
    parts: mast, hull and rudder
    action: moves with the wind
    when: on a breezy day

ship:
  accepted: [cruise ship, ocean liner, boat]
  syllables: 1
  firstSound: ʃ
  lastSound: p
  rhyme: trip
  describe: A huge vessel that carries people across the sea.
  sentence: You sleep in a cabin as it travels between ports.
  phrase: The captain goes down with the…
  answers:
    location: at sea
    size: huge
    parts: decks and cabins
    who: a captain and crew

canoe:
  syllables: 2
  firstSound: k
  lastSound: u
  rhyme: blue
  describe: A narrow, open boat that you paddle.
  sentence: Two people can carry it down to the lake.
  phrase: Paddle down the river in a birchbark…
  answers:
    category: a boat
    shape: narrow with pointed ends
    goesWith: a paddle
    location: at the lake

submarine:
  accepted: [sub]
  syllables: 3
  firstSound: s
  lastSound: n
  rhyme: between
  describe: A navy vessel that travels underwater.
  sentence: Its crew looks out through a periscope.
  phrase: The periscope rose from the navy's…
  answers:
    action: dives underwater
    who: the navy
    parts: a periscope and propeller
    shape: a long tube

anchor:
  syllables: 2
  firstSound: æ
  lastSound: ɚ
  rhyme: banker
  describe: A heavy iron hook that holds a boat in place.
  sentence: Sailors lower it to the sea floor on a chain.
  phrase: Stop the boat and drop the…
  answers:
    function: holding a boat still
    material: iron
    feel: heavy
    goesWith: a chain

airplane:
  accepted: [plane, jet]
  syllables: 2
  firstSound: ɛ
  lastSound: n
  nearRhyme: rain
  describe: A flying machine with two wings.
  sentence: You buckle your seat belt before it takes off.
  phrase: We flew overseas on an…
  answers:
    action: it flies
    parts: wings, engines and a tail
    location: on a runway
    who: a pilot

helicopter:
  accepted: [chopper]
  syllables: 4
  firstSound: h
  lastSound: ɚ
  nearRhyme: doctor
  describe: A flying machine with spinning blades on top.
  sentence: It can land on a hospital roof.
  phrase: Hovering overhead was a rescue…
  answers:
    action: it hovers
    parts: spinning blades
    noise: a loud whirring
    who: a pilot

rocket:
  accepted: [rocket ship, spaceship]
  syllables: 2
  firstSound: r
  lastSound: t
  rhyme: pocket
  describe: A tall, pointed craft that blasts off to the moon.
  sentence: It lifts off in flames after the countdown.
  phrase: Three, two, one, launch the…
  answers:
    action: it blasts off
    shape: tall and pointed
    who: astronauts
    location: on a launch pad

hot-air-balloon:
  accepted: [balloon]
  syllables: 4
  firstSound: h
  lastSound: n
  rhyme: spoon
  describe: A huge, colorful bag that floats people in a basket.
  sentence: A flame makes it rise gently over the fields.
  phrase: Float in a basket under a…
  answers:
    action: it floats
    parts: a basket and a burner
    location: in the sky
    appearance: huge, round and colorful

parachute:
  accepted: [chute]
  syllables: 3
  firstSound: p
  lastSound: t
  rhyme: suit
  describe: A big cloth that opens to slow a skydiver's fall.
  sentence: You pull a cord after you jump from the plane.
  phrase: The skydiver opened his…
  answers:
    function: falling slowly and safely
    who: skydivers
    material: nylon
    location: in the sky

car:
  accepted: [automobile, sedan]
  syllables: 1
  firstSound: k
  lastSound: r
  rhyme: far
  describe: A family vehicle with four wheels and a trunk.
  sentence: You park it in the garage.
  phrase: The dealer sold me a used…
  answers:
    category: a vehicle
    function: driving around
    parts: four wheels and an engine
    location: in the garage

taxi:
  accepted: [cab, taxicab]
  syllables: 2
  firstSound: t
  lastSound: i
  rhyme: waxy
  describe: A yellow car that you pay to ride in.
  sentence: Its meter runs while the driver takes you across town.
  phrase: In New York, hail a yellow…
  answers:
    category: a vehicle
    color: yellow
    location: on city streets
    parts: a meter and roof sign

police-car:
  accepted: [squad car, patrol car, cop car]
  syllables: 3
  firstSound: p
  lastSound: r
  rhyme: jar
  describe: An officer drives this vehicle with flashing lights.
  sentence: It pulls you over when you speed.
  phrase: The officer put the thief in the…
  answers:
    category: a vehicle
    color: black and white
    noise: a siren
    who: an officer

bus:
  accepted: [school bus]
  syllables: 1
  firstSound: b
  lastSound: s
  rhyme: plus
  describe: A long road vehicle that picks up passengers at stops.
  sentence: A yellow one takes children to class.
  phrase: The children ride the big yellow…
  answers:
    category: a vehicle
    function: carrying many people
    parts: rows of seats
    size: very long

truck:
  accepted: [pickup, pickup truck]
  syllables: 1
  firstSound: t
  lastSound: k
  rhyme: duck
  describe: A vehicle with an open bed for hauling loads.
  sentence: You borrow a friend's to move a couch.
  phrase: He hauls lumber in his half-ton…
  answers:
    category: a vehicle
    function: hauling loads
    parts: a cab and a bed
    who: farmers and builders

van:
  accepted: [cargo van, minivan]
  syllables: 1
  firstSound: v
  lastSound: n
  rhyme: pan
  describe: A boxy vehicle with a sliding side door.
  sentence: A plumber keeps his tools in the back of one.
  phrase: The florist drives a white delivery…
  answers:
    category: a vehicle
    shape: like a big box
    parts: a sliding door
    who: delivery drivers

ambulance:
  syllables: 3
  firstSound: æ
  lastSound: s
  describe: A vehicle that rushes sick people to the hospital.
  sentence: Paramedics load a stretcher into the back.
  phrase: He's badly hurt, so call an…
  answers:
    category: an emergency vehicle
    function: rushing to the hospital
    noise: a siren
    who: paramedics

fire-truck:
  accepted: [fire engine]
  syllables: 3
  firstSound: f
  lastSound: k
  rhyme: luck
  describe: A big red emergency vehicle with ladders and hoses.
  sentence: It races to a burning house.
  phrase: The hoses are on the big red…
  answers:
    category: an emergency vehicle
    color: red
    parts: ladders and hoses
    noise: a siren

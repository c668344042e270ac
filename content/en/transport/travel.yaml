suitcase:
  accepted: [luggage, bag]
  syllables: 2
  firstSound: s
  lastSound: s
  nearRhyme: place
  describe: You pack your clothes in it for a trip.
  sentence: You check it in at the airport.
  phrase: On the road, living out of a…
  answers:
    function: carrying clothes
    when: on a trip
    parts: handle, zipper and wheels
    location: at the airport

tire:
  accepted: [wheel]
  syllables: 2
  firstSound: t
  lastSound: ɚ
  rhyme: fire
  describe: A black rubber ring that a car rolls on.
  sentence: You keep a spare one in the trunk.
  phrase: A nail gave us a flat…
  answers:
    material: rubber
    color: black
    shape: round
    location: on a car

steering-wheel:
  accepted: [wheel]
  syllables: 3
  firstSound: s
  lastSound: l
  rhyme: meal
  describe: The round thing that a driver holds to turn the car.
  sentence: You press its middle to honk the horn.
  phrase: Drive with both hands on the…
  answers:
    function: turning the car
    shape: round
    location: in the car
    who: a driver

traffic-light:
  accepted: [stoplight, traffic signal]
  syllables: 3
  firstSound: t
  lastSound: t
  rhyme: night
  describe: It shines red, yellow or green to direct cars.
  sentence: You wait at the corner for it to change.
  phrase: Red, yellow and green glow on a…
  answers:
    function: telling cars when to go
    color: red, yellow and green
    location: at an intersection
    who: drivers

gas-pump:
  accepted: [fuel pump, pump]
  syllables: 2
  firstSound: g
  lastSound: p
  rhyme: jump
  describe: A machine with a hose that fills your car's tank.
  sentence: You swipe your card and lift its nozzle.
  phrase: Hang the fuel nozzle back on the…
  answers:
    function: filling your tank
    parts: a hose and a nozzle
    location: at a service station
    who: drivers

traffic-cone:
  text: cone
  accepted: [traffic cone, pylon]
  syllables: 1
  firstSound: k
  lastSound: n
  rhyme: phone
  describe: A pointed orange marker that guides cars around road work.
  sentence: Workers set out a row to close a lane.
  phrase: Road workers set down an orange…
  answers:
    color: orange and white
    function: warning drivers
    location: near road work
    material: plastic

map:
  accepted: [road map]
  syllables: 1
  firstSound: m
  lastSound: p
  rhyme: cap
  describe: A drawing that shows streets, towns and rivers from above.
  sentence: You unfold it when you are lost.
  phrase: We got lost, so we unfolded the…
  answers:
    function: finding your way
    material: paper
    parts: streets, towns and rivers
    when: on a trip

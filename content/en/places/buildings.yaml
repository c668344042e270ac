house:
  accepted: [home]
  syllables: 1
  firstSound: h
  lastSound: s
  rhyme: mouse
  describe: A building where one family lives.
  sentence: You take out a mortgage to buy one.
  phrase: We bought a three-bedroom…
  answers:
    category: a building
    function: living in
    parts: roof, walls and windows
    who: a family

church:
  accepted: [chapel]
  syllables: 1
  firstSound: tʃ
  lastSound: tʃ
  rhyme: search
  describe: A building with a steeple where Christians worship.
  sentence: Its bells ring after a wedding.
  phrase: On Sunday, we pray at…
  answers:
    category: a building
    happens: people pray and sing
    parts: steeple, pews and altar
    when: on Sundays

hospital:
  syllables: 3
  firstSound: h
  lastSound: l
  nearRhyme: possible
  describe: A large building where doctors and nurses care for patients.
  sentence: You bring flowers to a friend there after surgery.
  phrase: The ambulance rushed him to the…
  answers:
    category: a building
    who: doctors, nurses and patients
    happens: sick people get care
    parts: wards and an emergency room

factory:
  accepted: [plant]
  syllables: 3
  firstSound: f
  lastSound: i
  nearRhyme: battery
  describe: A large building where workers and machines make products.
  sentence: Its whistle blows at the end of a shift.
  phrase: He works the assembly line at the…
  answers:
    category: a building
    happens: machines make products
    parts: smokestacks and assembly lines
    who: shift workers

gas-station:
  accepted: [filling station, service station]
  syllables: 3
  firstSound: g
  lastSound: n
  rhyme: vacation
  describe: The place where you stop to fuel your car.
  sentence: You pull in there when the tank is low.
  phrase: Fill the tank at the nearest…
  answers:
    function: fueling your car
    parts: pumps and a small store
    location: beside the highway
    who: drivers

garage:
  syllables: 2
  firstSound: g
  lastSound: ʒ
  rhyme: massage
  describe: The part of a home where you keep the car.
  sentence: Its wide door rolls up as you pull in.
  phrase: A house with a two-car…
  answers:
    function: parking the car
    location: beside the house
    parts: a wide rolling door
    goesWith: a driveway

barn:
  syllables: 1
  firstSound: b
  lastSound: n
  rhyme: yarn
  describe: A big red farm building for animals and hay.
  sentence: The cows go into it for the night.
  phrase: The farmer stores hay in the…
  answers:
    category: a building
    color: red
    location: on a farm
    function: sheltering animals and hay

cabin:
  accepted: [log cabin]
  syllables: 2
  firstSound: k
  lastSound: n
  nearRhyme: wagon
  describe: A small, rustic wooden house in the woods.
  sentence: You rent one by the lake for a quiet weekend.
  phrase: Lincoln was born in a one-room…
  answers:
    category: a small house
    material: tree trunks
    location: in the woods
    when: on vacation

igloo:
  syllables: 2
  firstSound: ɪ
  lastSound: u
  nearRhyme: blue
  describe: A round shelter built from blocks of snow.
  sentence: You crawl inside it to escape the Arctic wind.
  phrase: A house of snow is called an…
  answers:
    category: a shelter
    material: blocks of snow
    shape: like a dome
    location: in the Arctic

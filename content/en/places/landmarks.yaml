castle:
  syllables: 2
  firstSound: k
  lastSound: l
  rhyme: hassle
  describe: A king's stone fortress with towers and a moat.
  sentence: Knights cross a drawbridge to get inside.
  phrase: A moat surrounds the king's…
  answers:
    material: stone
    parts: towers, walls and a moat
    who: kings and knights
    location: in Europe

lighthouse:
  syllables: 2
  firstSound: l
  lastSound: s
  nearRhyme: mouse
  describe: A tower on the coast whose beam warns ships.
  sentence: Sailors look for its flash on a foggy night.
  phrase: Ships steer by the beam from the…
  answers:
    category: a tower
    function: warning ships
    location: on a rocky coast
    action: it flashes a beam

windmill:
  syllables: 2
  firstSound: w
  lastSound: l
  nearRhyme: hill
  describe: A Dutch tower with four sails that turn in the breeze.
  sentence: It grinds grain into flour on a breezy day.
  phrase: The breeze turns the old Dutch…
  answers:
    function: grinding grain
    parts: four big sails
    location: in Holland
    action: it turns in the breeze

pyramid:
  syllables: 3
  firstSound: p
  lastSound: d
  nearRhyme: period
  describe: A huge Egyptian tomb with sides shaped like triangles.
  sentence: Tourists ride camels across the desert to see it.
  phrase: In Egypt, we saw the Great…
  answers:
    location: in Egypt
    shape: pointed, with four sides
    material: stone blocks
    function: burying a pharaoh

bridge:
  syllables: 1
  firstSound: b
  lastSound: dʒ
  rhyme: fridge
  describe: A structure that carries a road over a river.
  sentence: You pay a toll to drive across it.
  phrase: That's all water under the…
  answers:
    function: crossing water
    location: over a river
    material: steel and concrete
    parts: towers, cables and a road

tunnel:
  syllables: 2
  firstSound: t
  lastSound: l
  rhyme: funnel
  describe: A passage that takes a road through a mountain.
  sentence: Your radio cuts out as you drive through it.
  phrase: The light at the end of the…
  answers:
    appearance: long and dark
    location: under a mountain
    who: drivers and train riders
    shape: like a tube

stadium:
  accepted: [arena]
  syllables: 3
  firstSound: s
  lastSound: m
  nearRhyme: radium
  describe: A huge sports field ringed by thousands of seats.
  sentence: The crowd roars there on game day.
  phrase: Fifty thousand fans packed the football…
  answers:
    happens: teams play big games
    size: holds thousands of people
    parts: field, seats and lights
    noise: a roaring crowd

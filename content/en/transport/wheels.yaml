bicycle:
  accepted: [bike]
  syllables: 3
  firstSound: b
  lastSound: l
  rhyme: icicle
  describe: It has two wheels, and you pedal it.
  sentence: You ring its bell as you ride along the path.
  phrase: He pedals to work on his…
  answers:
    function: riding around
    parts: two wheels and pedals
    goesWith: a helmet
    material: metal

motorcycle:
  accepted: [motorbike]
  syllables: 4
  firstSound: m
  lastSound: l
  rhyme: Michael
  describe: A fast vehicle with two wheels and an engine.
  sentence: Its rider wears a helmet and a leather jacket.
  phrase: A Harley is a kind of…
  answers:
    category: a vehicle
    parts: two wheels and an engine
    noise: a loud roar
    goesWith: a helmet

scooter:
  accepted: [kick scooter]
  syllables: 2
  firstSound: s
  lastSound: ɚ
  rhyme: computer
  describe: A narrow board with two small wheels and a tall handlebar.
  sentence: You stand on it and push off with one foot.
  phrase: Push with one foot on your two-wheeled…
  answers:
    function: riding on the sidewalk
    parts: small wheels and a handlebar
    who: children
    material: metal

wagon:
  syllables: 2
  firstSound: w
  lastSound: n
  rhyme: dragon
  describe: A child's red cart that you pull by a long handle.
  sentence: Kids ride in it while you tow them to the park.
  phrase: Pull the kids in a little red…
  answers:
    color: red
    parts: four wheels and a handle
    function: pulling children and toys
    location: in the yard

stroller:
  accepted: [baby carriage, buggy, pram]
  syllables: 2
  firstSound: s
  lastSound: ɚ
  rhyme: polar
  describe: A seat on wheels for pushing a small child.
  sentence: Parents fold it up to fit in the trunk.
  phrase: Mom pushes the toddler in a…
  answers:
    function: taking an infant for walks
    parts: wheels, hood and handle
    who: parents
    location: in the park

shopping-cart:
  accepted: [cart, grocery cart]
  syllables: 3
  firstSound: ʃ
  lastSound: t
  rhyme: part
  describe: A big wire basket on wheels at the supermarket.
  sentence: You fill it with food and roll it to the checkout.
  phrase: At the supermarket, push a…
  answers:
    function: carrying food you buy
    location: at the supermarket
    material: metal wire
    parts: basket, wheels and handle

refrigerator:
  accepted: [fridge]
  syllables: 5
  firstSound: r
  lastSound: ɚ
  rhyme: elevator
  describe: A tall appliance that keeps food cold.
  sentence: You stick photos on its door with magnets.
  phrase: Keep the milk cold in the…
  answers:
    category: an appliance
    function: keeping food cold
    parts: doors, shelves and drawers
    noise: a low hum

stove:
  accepted: [range, oven]
  syllables: 1
  firstSound: s
  lastSound: v
  rhyme: drove
  describe: An appliance with four burners for cooking.
  sentence: You check that it is off before leaving home.
  phrase: Slaving all day over a hot…
  answers:
    category: an appliance
    function: cooking meals
    parts: burners and knobs
    feel: hot

microwave:
  accepted: [microwave oven]
  syllables: 3
  firstSound: m
  lastSound: v
  nearRhyme: brave
  describe: An appliance that heats food in seconds.
  sentence: Your plate turns around inside it until it beeps.
  phrase: Zap the leftovers in the…
  answers:
    category: an appliance
    function: heating food fast
    noise: a hum and a beep
    location: on the counter

toaster:
  syllables: 2
  firstSound: t
  lastSound: ɚ
  rhyme: poster
  describe: An appliance with two slots that browns bread.
  sentence: Your breakfast pops up out of it.
  phrase: The bread popped out of the…
  answers:
    category: an appliance
    function: browning bread
    parts: slots and a lever
    when: at breakfast

blender:
  syllables: 2
  firstSound: b
  lastSound: ɚ
  rhyme: tender
  describe: An appliance with a jar and spinning blades, for smoothies.
  sentence: It crushes ice with a loud roar.
  phrase: Make a smoothie in the…
  answers:
    category: an appliance
    function: making smoothies
    noise: a loud whir
    parts: jar, blades and motor

mixer:
  accepted: [stand mixer]
  syllables: 2
  firstSound: m
  lastSound: ɚ
  rhyme: fixer
  describe: An appliance with beaters that stirs cake batter.
  sentence: It whips cream while you watch.
  phrase: Beat the batter with an electric…
  answers:
    category: an appliance
    function: beating batter
    who: a baker
    parts: a bowl and beaters

dishwasher:
  syllables: 3
  firstSound: d
  lastSound: ɚ
  describe: A machine that cleans your plates and glasses.
  sentence: You unload its racks and put the plates away.
  phrase: Load the dirty plates into the…
  answers:
    category: an appliance
    function: cleaning plates
    location: under the counter
    when: after meals

coffee-maker:
  accepted: [coffee machine, coffeepot]
  syllables: 4
  firstSound: k
  lastSound: ɚ
  rhyme: baker
  describe: An appliance that brews your morning cup of joe.
  sentence: You fill it with water, a filter and grounds.
  phrase: Put the filter and grounds in the…
  answers:
    category: an appliance
    function: brewing a hot drink
    noise: a drip and a gurgle
    when: in the morning

lamp:
  accepted: [table lamp]
  syllables: 1
  firstSound: l
  lastSound: p
  rhyme: camp
  describe: A light with a base and a shade.
  sentence: You switch it on to read in bed.
  phrase: Put a new shade on the…
  answers:
    function: lighting a room
    location: beside the bed
    parts: shade, bulb and base
    when: at night

light-bulb:
  accepted: [bulb]
  syllables: 2
  firstSound: l
  lastSound: b
  describe: The glass globe that screws into a lamp.
  sentence: In cartoons, it appears when someone has an idea.
  phrase: The lamp needs a new sixty-watt…
  answers:
    action: glows
    location: in a lamp
    material: glass
    shape: like a pear

light-switch:
  accepted: [switch]
  syllables: 2
  firstSound: l
  lastSound: tʃ
  nearRhyme: night pitch
  describe: You flip this on the wall to brighten a room.
  sentence: You feel for it when you walk in after dark.
  phrase: It's dark in here, so flip the…
  answers:
    function: turning lamps on and off
    location: on the wall
    action: flips up and down
    noise: a click

outlet:
  accepted: [socket, electrical outlet]
  syllables: 2
  firstSound: aʊ
  lastSound: t
  nearRhyme: outset
  describe: The place in the wall where you plug things in.
  sentence: Travelers hunt for one to charge their phones.
  phrase: Plug the cord into an…
  answers:
    function: supplying power
    location: on the wall
    appearance: a plate with slots
    goesWith: a plug

plug:
  syllables: 1
  firstSound: p
  lastSound: g
  rhyme: rug
  describe: The end of a power cord, with metal prongs.
  sentence: You push it into the wall to get power.
  phrase: They decided to pull the…
  answers:
    function: connecting to power
    parts: prongs and a cord
    goesWith: an outlet
    material: plastic and metal

chandelier:
  syllables: 3
  firstSound: ʃ
  lastSound: r
  rhyme: souvenir
  describe: A fancy hanging light with many arms.
  sentence: It sparkles above a grand ballroom.
  phrase: From the ceiling hung a crystal…
  answers:
    function: lighting a room
    location: on the ceiling
    appearance: fancy and sparkling
    material: crystal and brass

fan:
  accepted: [electric fan]
  syllables: 1
  firstSound: f
  lastSound: n
  rhyme: pan
  describe: Its spinning blades blow air to cool you.
  sentence: You point it at the bed on hot nights.
  phrase: For a breeze, turn on the electric…
  answers:
    function: keeping cool
    action: blows air
    when: in the summer
    parts: blades and a cage

television:
  accepted: [TV]
  syllables: 4
  firstSound: t
  lastSound: n
  nearRhyme: decision
  describe: A big screen for watching shows at home.
  sentence: You turn it on for the evening news.
  phrase: The game was broadcast live on national…
  answers:
    function: watching shows
    location: in the living room
    parts: screen and speakers
    goesWith: a remote

thermostat:
  syllables: 3
  firstSound: θ
  lastSound: t
  nearRhyme: welcome mat
  describe: The wall control that sets your home's temperature.
  sentence: Families argue over where to set it in winter.
  phrase: For more heat, adjust the…
  answers:
    function: setting the temperature
    location: on the wall
    parts: buttons and a display
    goesWith: a furnace

smoke-detector:
  accepted: [smoke alarm, fire alarm]
  syllables: 4
  firstSound: s
  lastSound: ɚ
  nearRhyme: coat protector
  describe: A disk on the ceiling that beeps when something burns.
  sentence: It chirps at night when its battery runs low.
  phrase: The burnt toast set off the…
  answers:
    function: warning of danger
    location: on the ceiling
    noise: a loud beep
    shape: round and flat

air-conditioner:
  accepted: [AC]
  syllables: 5
  firstSound: ɛ
  lastSound: ɚ
  nearRhyme: commissioner
  describe: A machine in the window that chills a room.
  sentence: It raises your electric bill in July.
  phrase: In a heat wave, run the…
  answers:
    category: an appliance
    function: keeping cool
    when: in the summer
    noise: a hum

book:
  accepted: [novel]
  syllables: 1
  firstSound: b
  lastSound: k
  rhyme: cook
  describe: It has a cover and many pages that you read.
  sentence: You borrow one from the library.
  phrase: Curl up and read a good…
  answers:
    function: reading
    parts: pages and a cover
    material: paper
    location: in a library

newspaper:
  accepted: [paper]
  syllables: 3
  firstSound: n
  lastSound: ɚ
  nearRhyme: skyscraper
  describe: Big folded pages with the day's headlines.
  sentence: It lands on your doorstep every morning.
  phrase: Read the headlines in the morning…
  answers:
    function: reading about the day
    parts: headlines, sports and comics
    color: black and white
    when: in the morning

camera:
  syllables: 3
  firstSound: k
  lastSound: ə
  describe: You use it to take photographs.
  sentence: You look through it and press the button.
  phrase: Say cheese and smile for the…
  answers:
    function: taking pictures
    parts: a lens and a flash
    noise: a click
    who: a photographer

binoculars:
  accepted: [field glasses]
  syllables: 4
  firstSound: b
  lastSound: z
  describe: You hold these to both eyes to see far away.
  sentence: You bring a pair to see from the top seats.
  phrase: Bird watchers look through a pair of…
  answers:
    function: seeing far away
    parts: two tubes with lenses
    who: bird watchers
    wear: around your neck

telescope:
  syllables: 3
  firstSound: t
  lastSound: p
  rhyme: rope
  describe: A long tube for looking at stars and planets.
  sentence: You point it at the moon to see the craters.
  phrase: Look at the stars through a…
  answers:
    function: looking at the stars
    shape: a long tube
    when: at night
    who: an astronomer

easel:
  syllables: 2
  firstSound: i
  lastSound: l
  rhyme: diesel
  describe: A stand with three legs that holds an artist's canvas.
  sentence: A painter sets it up outdoors to work.
  phrase: The painter set the canvas on an…
  answers:
    function: holding a painting
    who: an artist
    parts: three legs and a ledge
    material: wood

yarn:
  accepted: [wool, ball of yarn]
  syllables: 1
  firstSound: j
  lastSound: n
  rhyme: barn
  describe: Thick, soft strands that you knit with.
  sentence: You buy it to make a sweater or scarf.
  phrase: The kitten plays with the knitting…
  answers:
    function: knitting
    feel: soft and fuzzy
    source: from sheep
    goesWith: knitting needles

thread:
  accepted: [spool, spool of thread]
  syllables: 1
  firstSound: θ
  lastSound: d
  rhyme: bed
  describe: A very thin strand that you sew with.
  sentence: You match its color to the shirt you are mending.
  phrase: Sew it with a needle and…
  answers:
    function: sewing
    shape: long and very thin
    material: cotton
    goesWith: a needle

sewing-machine:
  syllables: 4
  firstSound: s
  lastSound: n
  rhyme: clean
  describe: A device with a fast needle that stitches cloth.
  sentence: You press its foot pedal to hem a dress.
  phrase: The tailor stitches on an electric…
  answers:
    function: making clothes
    parts: needle, wheel and pedal
    who: a tailor
    noise: a fast hum

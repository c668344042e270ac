desk:
  syllables: 1
  firstSound: d
  lastSound: k
  rhyme: grotesque
  describe: A work table with drawers.
  sentence: Papers pile up on it at the office.
  phrase: She sits and works at her…
  answers:
    category: furniture
    function: working and writing
    location: in an office
    material: wood

filing-cabinet:
  accepted: [file cabinet]
  syllables: 5
  firstSound: f
  lastSound: t
  describe: A tall set of metal drawers for papers.
  sentence: Old tax records sit inside it, from A to Z.
  phrase: Store the folders in the metal…
  answers:
    function: storing papers
    location: in an office
    parts: deep drawers
    material: metal

calculator:
  syllables: 4
  firstSound: k
  lastSound: ɚ
  nearRhyme: elevator
  describe: A small device with buttons that does math.
  sentence: You reach for it when you do your taxes.
  phrase: Add the numbers on a pocket…
  answers:
    function: doing math
    parts: buttons and a display
    who: an accountant
    size: fits in your hand

typewriter:
  syllables: 3
  firstSound: t
  lastSound: ɚ
  nearRhyme: highlighter
  describe: An old machine whose keys strike letters onto paper.
  sentence: Its bell dings at the end of each line.
  phrase: The novelist pounded on an old manual…
  answers:
    function: putting words on paper
    noise: clacking
    parts: keys, ribbon and roller
    who: a secretary

globe:
  syllables: 1
  firstSound: g
  lastSound: b
  rhyme: robe
  describe: A map of the world on a ball.
  sentence: Children spin it in geography class.
  phrase: To pick a country, spin the…
  answers:
    function: finding countries
    shape: round
    location: in a classroom
    action: spins

magnifying-glass:
  accepted: [magnifier]
  syllables: 5
  firstSound: m
  lastSound: s
  nearRhyme: satisfying class
  describe: A lens with a handle that makes things look bigger.
  sentence: It helps you read the fine print.
  phrase: Sherlock Holmes peered through his…
  answers:
    function: making things look bigger
    parts: lens and handle
    who: a detective
    shape: round

computer:
  accepted: [desktop, PC]
  syllables: 3
  firstSound: k
  lastSound: ɚ
  rhyme: scooter
  describe: A machine with a monitor, keyboard and mouse.
  sentence: Office workers sit in front of one all day.
  phrase: A virus crashed my…
  answers:
    function: email and work
    location: in an office
    parts: screen, keyboard and mouse
    goesWith: a printer

laptop:
  accepted: [laptop computer]
  syllables: 2
  firstSound: l
  lastSound: p
  nearRhyme: backdrop
  describe: A portable machine with a screen that folds over its keyboard.
  sentence: People work on one in coffee shops.
  phrase: To work while flying, she opened her…
  answers:
    function: email and work
    action: folds shut
    parts: screen and keyboard
    size: fits in a bag

keyboard:
  syllables: 2
  firstSound: k
  lastSound: d
  nearRhyme: seaboard
  describe: The rows of letter buttons that you type on.
  sentence: Crumbs get stuck under its space bar.
  phrase: Type on the computer's…
  answers:
    function: typing
    location: on a desk
    parts: letters and a space bar
    goesWith: a mouse

printer:
  syllables: 2
  firstSound: p
  lastSound: ɚ
  rhyme: winter
  describe: A machine that puts computer documents onto paper.
  sentence: It always jams when you are in a hurry.
  phrase: Load more paper into the laser…
  answers:
    function: putting words on paper
    location: in an office
    goesWith: ink and paper
    noise: a whir

cell-phone:
  accepted: [phone, smartphone, mobile phone]
  syllables: 2
  firstSound: s
  lastSound: n
  nearRhyme: well known
  describe: A pocket device for calls and texts.
  sentence: You charge it beside your bed each night.
  phrase: Send a text from your…
  answers:
    function: calling and texting
    location: in your pocket
    parts: screen and camera
    goesWith: a charger

telephone:
  accepted: [phone]
  syllables: 3
  firstSound: t
  lastSound: n
  nearRhyme: microphone
  describe: A device with a cord and receiver, for making calls.
  sentence: You say hello when you pick it up.
  phrase: It's ringing, so answer the old rotary…
  answers:
    function: making calls
    noise: a loud ring
    parts: receiver, dial and cord
    location: on a desk

remote:
  accepted: [remote control, clicker]
  syllables: 2
  firstSound: r
  lastSound: t
  rhyme: boat
  describe: You change channels from the couch with this.
  sentence: It often gets lost between the cushions.
  phrase: To change the channel, grab the…
  answers:
    function: changing channels
    parts: buttons and batteries
    goesWith: a television
    size: fits in your hand

headphones:
  accepted: [earphones, headset]
  syllables: 2
  firstSound: h
  lastSound: z
  nearRhyme: red stones
  describe: Two small speakers on a band, for private listening.
  sentence: You wear them to watch a movie on a plane.
  phrase: She wore a pair of noise-canceling…
  answers:
    function: listening to music
    parts: two cups and a band
    who: a disc jockey
    feel: soft and padded

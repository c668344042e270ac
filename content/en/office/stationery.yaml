pen:
  accepted: [ballpoint pen]
  syllables: 1
  firstSound: p
  lastSound: n
  rhyme: ten
  describe: You write in ink with it.
  sentence: You borrow one to sign a form.
  phrase: Sign in ink with a…
  answers:
    function: writing
    goesWith: paper
    shape: long and thin
    parts: ink, tip and clip

pencil:
  syllables: 2
  firstSound: p
  lastSound: l
  rhyme: stencil
  describe: A wooden writing stick with an eraser on the end.
  sentence: You use it for crosswords, so you can fix mistakes.
  phrase: Sharpen your number two…
  answers:
    function: writing and drawing
    color: yellow
    material: wood
    parts: point and eraser

eraser:
  syllables: 3
  firstSound: ɪ
  lastSound: ɚ
  rhyme: spacer
  describe: A piece of rubber that removes pencil marks.
  sentence: It leaves pink crumbs on the page.
  phrase: Rub out the mistake with an…
  answers:
    function: fixing mistakes
    material: rubber
    color: pink
    goesWith: a pencil

ruler:
  syllables: 2
  firstSound: r
  lastSound: ɚ
  rhyme: cooler
  describe: A flat, foot-long stick for measuring.
  sentence: It helps you draw a straight line.
  phrase: Measure it with a twelve-inch…
  answers:
    function: measuring
    size: one foot long
    shape: long and flat
    material: wood or plastic

scissors:
  accepted: [shears]
  syllables: 2
  firstSound: s
  lastSound: z
  nearRhyme: lizards
  describe: Two joined blades for cutting paper.
  sentence: A barber snips your hair with them.
  phrase: Rock, paper…
  answers:
    function: cutting
    parts: two blades and handles
    feel: sharp
    noise: a snip

stapler:
  syllables: 2
  firstSound: s
  lastSound: ɚ
  nearRhyme: paper
  describe: You press it to fasten pages with bent wire.
  sentence: It jams when the stack is too thick.
  phrase: Fasten the pages by pressing the…
  answers:
    function: fastening pages
    location: on a desk
    noise: a click
    material: metal

paper-clip:
  accepted: [clip]
  syllables: 3
  firstSound: p
  lastSound: p
  nearRhyme: major trip
  describe: A loop of wire that slides on to hold pages together.
  sentence: You can unbend one to press a tiny reset button.
  phrase: Hold the pages with a wire…
  answers:
    function: holding pages together
    material: wire
    size: tiny
    location: on a desk

tape:
  accepted: [tape dispenser, sticky tape]
  syllables: 1
  firstSound: t
  lastSound: p
  rhyme: grape
  describe: A clear adhesive strip that comes on a roll.
  sentence: You tear off a piece to wrap a gift.
  phrase: Wrap the gift with paper and sticky…
  answers:
    function: wrapping gifts
    shape: a roll
    color: clear
    location: on a desk

thumbtack:
  accepted: [pushpin, tack, pin]
  syllables: 2
  firstSound: θ
  lastSound: k
  nearRhyme: come back
  describe: A short, sharp point that holds notes on a bulletin board.
  sentence: It hurts if you step on one barefoot.
  phrase: Stick it on the corkboard with a…
  answers:
    function: posting notes
    location: on a bulletin board
    feel: sharp
    size: tiny

rubber-band:
  accepted: [elastic, elastic band]
  syllables: 3
  firstSound: r
  lastSound: d
  nearRhyme: other hand
  describe: A stretchy loop that holds things together.
  sentence: It stings when it snaps against your wrist.
  phrase: Bundle the letters with a stretchy…
  answers:
    function: holding things together
    feel: stretchy
    shape: a loop
    noise: a snap

notebook:
  accepted: [notepad]
  syllables: 2
  firstSound: n
  lastSound: k
  nearRhyme: coat hook
  describe: Lined pages held together by a wire coil.
  sentence: Students write in one during class.
  phrase: Write it down in your spiral…
  answers:
    function: writing things down
    who: students
    material: paper
    parts: cover, pages and spiral

folder:
  accepted: [file folder, file]
  syllables: 2
  firstSound: f
  lastSound: ɚ
  rhyme: shoulder
  describe: A cardboard cover with a tab, for loose papers.
  sentence: You label one for each year's taxes.
  phrase: Keep the papers in a manila…
  answers:
    function: holding papers
    location: in an office
    material: thin cardboard
    color: tan

clipboard:
  syllables: 2
  firstSound: k
  lastSound: d
  nearRhyme: rip cord
  describe: A stiff panel with a clamp that holds your paper.
  sentence: The receptionist hands you one with forms to fill out.
  phrase: The coach checked off names on his…
  answers:
    function: holding papers
    who: nurses and coaches
    shape: a rectangle
    parts: a metal clamp

calendar:
  syllables: 3
  firstSound: k
  lastSound: ɚ
  nearRhyme: challenger
  describe: A chart of days, weeks and months.
  sentence: You hang up a new one every January.
  phrase: Mark the date on your…
  answers:
    function: keeping track of dates
    location: on the wall
    parts: days, weeks and months
    material: paper

purse:
  accepted: [handbag, pocketbook]
  syllables: 1
  firstSound: p
  lastSound: s
  rhyme: nurse
  describe: A woman carries her wallet, keys and makeup in it.
  sentence: She digs through it to find her lipstick.
  phrase: The thief snatched the lady's…
  answers:
    function: carrying keys and money
    who: women
    material: leather
    wear: over your arm

backpack:
  accepted: [knapsack, book bag]
  syllables: 2
  firstSound: b
  lastSound: k
  nearRhyme: snack
  describe: You carry things in it, strapped over both shoulders.
  sentence: Children take their homework to school in it.
  phrase: The hiker strapped on his heavy…
  answers:
    function: carrying your things
    wear: over both shoulders
    who: students and hikers
    parts: straps, zippers and pockets

wallet:
  accepted: [billfold]
  syllables: 2
  firstSound: w
  lastSound: t
  nearRhyme: solid
  describe: A small leather holder for cash and cards.
  sentence: You take it out of your back pocket to pay.
  phrase: The pickpocket stole the man's…
  answers:
    function: holding cash and cards
    material: leather
    location: in your pocket
    size: fits in your hand

briefcase:
  accepted: [attaché case]
  syllables: 2
  firstSound: b
  lastSound: s
  nearRhyme: place
  describe: A flat, hard bag for carrying business papers.
  sentence: He snaps it open at the start of a meeting.
  phrase: The lawyer carried papers in a leather…
  answers:
    function: carrying papers to work
    material: leather
    who: lawyers and business people
    parts: a handle and two latches

envelope:
  syllables: 3
  firstSound: ɛ
  lastSound: p
  nearRhyme: telescope
  describe: A paper cover for mailing a letter.
  sentence: You lick the flap to close it.
  phrase: Seal the letter in an…
  answers:
    function: mailing a letter
    material: paper
    shape: a rectangle
    goesWith: a stamp

stamp:
  accepted: [postage stamp]
  syllables: 1
  firstSound: s
  lastSound: p
  rhyme: lamp
  describe: A small sticker that pays for mailing a letter.
  sentence: Collectors pay a fortune for a rare one.
  phrase: The letter needs a first-class…
  answers:
    function: mailing a letter
    location: on an envelope
    size: tiny
    feel: sticky on the back

mailbox:
  syllables: 2
  firstSound: m
  lastSound: s
  nearRhyme: pale socks
  describe: The container at the curb where your letters arrive.
  sentence: You raise its red flag when you have something to send.
  phrase: The carrier left letters in the…
  answers:
    function: holding letters
    location: at the curb
    parts: door, post and flag
    material: metal

box:
  accepted: [cardboard box, carton]
  syllables: 1
  firstSound: b
  lastSound: s
  rhyme: fox
  describe: A square brown container with flaps, for shipping things.
  sentence: You pack your dishes in one when you move.
  phrase: Try to think outside the…
  answers:
    function: packing things
    shape: square
    color: brown
    when: on moving day

money:
  accepted: [cash, dollars, bills]
  syllables: 2
  firstSound: m
  lastSound: i
  rhyme: honey
  describe: What you earn, save and spend.
  sentence: You take some out at the bank.
  phrase: As they say, time is…
  answers:
    function: buying things
    location: in a wallet
    source: the bank
    material: paper

coins:
  accepted: [change]
  syllables: 1
  firstSound: k
  lastSound: z
  rhyme: joins
  describe: Small, round pieces of metal money.
  sentence: They jingle in your pocket.
  phrase: Nickels and dimes are…
  answers:
    function: buying things
    shape: round and flat
    material: metal
    location: in your pocket

credit-card:
  accepted: [card, debit card]
  syllables: 3
  firstSound: k
  lastSound: d
  nearRhyme: bodyguard
  describe: A piece of plastic for buying now and paying later.
  sentence: You swipe or tap it at the checkout.
  phrase: Charge it to my…
  answers:
    function: buying things
    location: in a wallet
    material: plastic
    parts: chip and numbers

piggy-bank:
  syllables: 3
  firstSound: p
  lastSound: k
  nearRhyme: fish tank
  describe: A china animal with a slot for saving coins.
  sentence: Children shake it to hear how much they have.
  phrase: The child saves pennies in her…
  answers:
    function: saving coins
    who: children
    color: pink
    parts: slot, snout and legs

safe:
  accepted: [vault]
  syllables: 1
  firstSound: s
  lastSound: f
  rhyme: chafe
  describe: A heavy steel box for locking up valuables.
  sentence: You dial a combination to open it.
  phrase: The burglar cracked the…
  answers:
    function: protecting valuables
    material: steel
    parts: door, dial and handle
    location: in a bank

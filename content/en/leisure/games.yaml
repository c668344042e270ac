dice:
  syllables: 1
  firstSound: d
  lastSound: s
  rhyme: rice
  describe: Small cubes with dots that you throw in games.
  sentence: You shake a pair and hope for double sixes.
  phrase: Take a chance and roll the…
  answers:
    shape: cubes
    color: white with black dots
    function: rolling a number
    location: in a board game

cards:
  accepted: [playing cards]
  syllables: 1
  firstSound: k
  lastSound: z
  rhyme: yards
  describe: You shuffle and deal these for poker.
  sentence: You hold them in a fan and hide your aces.
  phrase: Shuffle the deck of…
  answers:
    function: poker and bridge
    parts: kings, queens and aces
    material: stiff paper
    shape: flat rectangles

dominoes:
  syllables: 3
  firstSound: d
  lastSound: z
  rhyme: toes
  describe: Game tiles with dots that you match end to end.
  sentence: Tip one over, and the whole row falls.
  phrase: They toppled like a row of…
  answers:
    category: a game
    appearance: tiles with dots
    shape: small rectangles
    action: fall in a row

chess:
  accepted: [chess set, chessboard]
  syllables: 1
  firstSound: tʃ
  lastSound: s
  rhyme: dress
  describe: A board game with kings, queens and pawns.
  sentence: You win it by saying checkmate.
  phrase: Checkmate ends a game of…
  answers:
    category: a board game
    parts: kings, knights and pawns
    color: black and white
    who: two players

checkers:
  accepted: [checkerboard]
  syllables: 2
  firstSound: tʃ
  lastSound: z
  rhyme: wreckers
  describe: A board game where red and black discs jump each other.
  sentence: You reach the far side and say, king me.
  phrase: You say king me when playing…
  answers:
    category: a board game
    parts: round, flat pieces
    color: red and black
    who: two players

puzzle:
  accepted: [jigsaw, jigsaw puzzle]
  syllables: 2
  firstSound: p
  lastSound: l
  rhyme: muzzle
  describe: A picture cut into pieces that you fit together.
  sentence: You start with the corners and the edges.
  phrase: The last piece of the…
  answers:
    category: a pastime
    parts: many small pieces
    material: cardboard
    when: on a rainy day

crossword:
  accepted: [crossword puzzle]
  syllables: 2
  firstSound: k
  lastSound: d
  nearRhyme: bird
  describe: A grid that you fill in from clues, across and down.
  sentence: You solve it with a pencil over morning coffee.
  phrase: Seven across is a clue in the…
  answers:
    category: a pastime
    appearance: black and white squares
    location: in the newspaper
    goesWith: a pencil

dart:
  syllables: 1
  firstSound: d
  lastSound: t
  rhyme: heart
  describe: A small pointed thing that you throw at a round board.
  sentence: You aim it at the bullseye in a bar.
  phrase: Aim at the bullseye and throw the…
  answers:
    function: throwing at a board
    parts: a point and fins
    feel: sharp
    location: in a bar

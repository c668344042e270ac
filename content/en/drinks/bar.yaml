wine:
  accepted: [red wine]
  syllables: 1
  firstSound: w
  lastSound: n
  rhyme: nine
  describe: An alcoholic drink made from grapes, red or white.
  sentence: You pull the cork and pour it with dinner.
  phrase: Merlot is a kind of red…
  answers:
    category: an alcoholic drink
    color: red or white
    source: from grapes
    goesWith: cheese

beer:
  syllables: 1
  firstSound: b
  lastSound: r
  rhyme: deer
  describe: A foamy drink brewed from barley and hops.
  sentence: Fans buy a cold one at the ball game.
  phrase: A six-pack of ice-cold…
  answers:
    category: an alcoholic drink
    appearance: golden with white foam
    source: from a brewery
    goesWith: pretzels

champagne:
  accepted: [sparkling wine]
  syllables: 2
  firstSound: ʃ
  lastSound: n
  rhyme: rain
  describe: A bubbly French wine for celebrations.
  sentence: Guests raise a glass of it at a wedding.
  phrase: Toast the New Year with French…
  answers:
    category: an alcoholic drink
    appearance: pale gold with bubbles
    when: at celebrations
    noise: the cork pops

martini:
  accepted: [cocktail]
  syllables: 3
  firstSound: m
  lastSound: i
  rhyme: zucchini
  describe: A drink of gin and vermouth with an olive.
  sentence: The bartender asks if you like it shaken or stirred.
  phrase: Gin and vermouth make a dry…
  answers:
    category: an alcoholic drink
    material: gin and vermouth
    goesWith: a green olive
    prepare: shake it with ice

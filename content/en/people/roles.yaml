king:
  person: true
  syllables: 1
  firstSound: k
  lastSound: ŋ
  rhyme: ring
  describe: A man who wears a crown and rules a country.
  sentence: His son is a prince.
  phrase: It's a feast fit for a…
  answers:
    action: rule a country
    location: in a palace
    appearance: a crown and a robe
    goesWith: a queen

bride:
  person: true
  syllables: 1
  firstSound: b
  lastSound: d
  rhyme: wide
  describe: A woman on her wedding day.
  sentence: She walks down the aisle in white.
  phrase: You may now kiss the…
  answers:
    action: get married
    location: at a wedding
    appearance: a white gown and veil
    goesWith: a groom

cowboy:
  person: true
  accepted: [rancher]
  syllables: 2
  firstSound: k
  lastSound: ɔɪ
  nearRhyme: toy
  describe: A man who herds cattle on horseback out West.
  sentence: You see him in old Western movies.
  phrase: The rodeo steer was roped by a…
  answers:
    action: herd cattle
    location: out West
    appearance: boots and a wide hat
    goesWith: a horse and a lasso

sun:
  syllables: 1
  firstSound: s
  lastSound: n
  rhyme: run
  describe: The bright ball in the sky that lights the day.
  sentence: It rises in the east every morning.
  phrase: The earth goes around the…
  answers:
    function: light and warmth
    location: in the sky
    color: yellow
    action: rises and sets

moon:
  syllables: 1
  firstSound: m
  lastSound: n
  rhyme: spoon
  describe: The big, pale light in the night sky.
  sentence: Astronauts walked on its dusty surface.
  phrase: The cow jumped over the…
  answers:
    location: in the night sky
    shape: round or a crescent
    color: silvery white
    action: circles the earth

earth:
  accepted: [world]
  syllables: 1
  firstSound: ɚ
  lastSound: θ
  rhyme: birth
  describe: The planet that we live on.
  sentence: From space, it looks like a blue marble.
  phrase: We all live on planet…
  answers:
    category: a planet
    shape: round
    parts: land and oceans
    action: circles the sun

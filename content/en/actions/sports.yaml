throw:
  text: throwing
  accepted: [pitching]
  syllables: 2

kick:
  text: kicking
  syllables: 2

lift:
  text: lifting
  accepted: [weightlifting]
  syllables: 2

swim:
  text: swimming
  syllables: 2

dive:
  text: diving
  syllables: 2

surf:
  text: surfing
  syllables: 2

ski:
  text: skiing
  syllables: 2

skate:
  text: skating
  accepted: [ice skating]
  syllables: 2

golf:
  text: golfing
  syllables: 2

bowl:
  text: bowling
  syllables: 2

box:
  text: boxing
  accepted: [punching]
  syllables: 2

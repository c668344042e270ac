throw:
  text: lancer
  accepted: [jeter]
  syllables: 2

kick:
  text: jouer au foot
  accepted: [shooter, tirer, taper dans le ballon]
  syllables: 3

lift:
  text: soulever
  accepted: [lever]
  syllables: 2

swim:
  text: nager
  syllables: 2

dive:
  text: plonger
  syllables: 2

surf:
  text: surfer
  accepted: [faire du surf]
  syllables: 2

ski:
  text: skier
  accepted: [faire du ski]
  syllables: 1

skate:
  text: patiner
  syllables: 3

golf:
  text: jouer au golf
  syllables: 3

bowl:
  text: jouer au bowling
  syllables: 4

box:
  text: boxer
  syllables: 2

toilet:
  accepted: [commode]
  syllables: 2
  firstSound: t
  lastSound: t
  nearRhyme: boil it
  describe: The bathroom seat that flushes.
  sentence: You reach for the plunger when it clogs.
  phrase: Remember to flush the…
  answers:
    location: in the bathroom
    action: flushes
    parts: seat, bowl and tank
    color: white

bathtub:
  accepted: [tub, bath]
  syllables: 2
  firstSound: b
  lastSound: b
  nearRhyme: back rub
  describe: A long basin where you lie and wash yourself.
  sentence: You fill it with warm water and bubbles.
  phrase: The rubber duck floats in the…
  answers:
    function: soaking and washing
    parts: faucet and drain
    color: white
    goesWith: bubbles

shower:
  syllables: 2
  firstSound: ʃ
  lastSound: ɚ
  rhyme: flower
  describe: You stand under its spray to wash yourself.
  sentence: Some people like to sing in there.
  phrase: After the gym, take a quick…
  answers:
    function: washing yourself
    location: in the bathroom
    action: sprays water
    goesWith: soap and shampoo

sink:
  accepted: [basin, washbasin]
  syllables: 1
  firstSound: s
  lastSound: k
  rhyme: pink
  describe: A bowl with a faucet, where you wash your hands.
  sentence: You lean over it to brush your teeth.
  phrase: Wash your hands in the…
  answers:
    function: washing your hands
    location: in the bathroom
    parts: faucet and drain
    material: porcelain

faucet:
  accepted: [tap, spigot]
  syllables: 2
  firstSound: f
  lastSound: t
  nearRhyme: toss it
  describe: The metal spout that you turn on for water.
  sentence: Its drip can keep you awake at night.
  phrase: The plumber fixed the dripping…
  answers:
    function: running water
    location: on the sink
    parts: spout and handle
    material: metal

towel:
  accepted: [bath towel]
  syllables: 2
  firstSound: t
  lastSound: l
  rhyme: vowel
  describe: A thick cloth for drying yourself.
  sentence: You spread one on the sand at the beach.
  phrase: The boxer threw in the…
  answers:
    function: drying off
    when: after a shower
    feel: soft and fluffy
    material: cotton

plunger:
  syllables: 2
  firstSound: p
  lastSound: ɚ
  nearRhyme: under
  describe: A rubber cup on a stick that clears clogs.
  sentence: You pump it up and down until the water drains.
  phrase: Unclog the toilet with a…
  answers:
    function: clearing clogs
    location: in the bathroom
    material: rubber and wood
    who: a plumber

drain:
  syllables: 1
  firstSound: d
  lastSound: n
  rhyme: train
  describe: The hole where water leaves a sink.
  sentence: Hair can clog it in the shower.
  phrase: All that money went down the…
  answers:
    function: letting water out
    location: in the shower floor
    shape: round
    noise: a gurgle

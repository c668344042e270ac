wave:
  text: salutare
  syllables: 4

point:
  text: indicare
  syllables: 4

clap:
  text: applaudire
  accepted: [battere le mani]
  syllables: 4

pray:
  text: pregare
  syllables: 3

salute:
  text: fare il saluto
  accepted: [salutare, fare il saluto militare]
  syllables: 6

bow:
  text: inchinarsi
  accepted: [fare l'inchino]
  syllables: 4

knock:
  text: bussare
  syllables: 3

hug:
  text: abbracciare
  accepted: [abbracciarsi]
  syllables: 4

kiss:
  text: baciare
  accepted: [baciarsi]
  syllables: 3

whisper:
  text: sussurrare
  accepted: [bisbigliare]
  syllables: 4

dance:
  text: ballare
  accepted: [danzare]
  syllables: 3

wave:
  text: waving
  syllables: 2

point:
  text: pointing
  syllables: 2

clap:
  text: clapping
  accepted: [applauding]
  syllables: 2

pray:
  text: praying
  syllables: 2

salute:
  text: saluting
  syllables: 3

bow:
  text: bowing
  syllables: 2
  phonemes: bˈWɪŋ

knock:
  text: knocking
  syllables: 2

hug:
  text: hugging
  accepted: [embracing]
  syllables: 2

kiss:
  text: kissing
  syllables: 2

whisper:
  text: whispering
  syllables: 3

dance:
  text: dancing
  syllables: 2

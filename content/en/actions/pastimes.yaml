read:
  text: reading
  syllables: 2

write:
  text: writing
  syllables: 2

type:
  text: typing
  syllables: 2

cut:
  text: cutting
  syllables: 2

knit:
  text: knitting
  syllables: 2

fish:
  text: fishing
  syllables: 2

juggle:
  text: juggling
  syllables: 3

row:
  text: rowing
  syllables: 2
  phonemes: ɹˈOɪŋ

wave:
  text: faire signe
  accepted: [saluer, dire bonjour, faire coucou]
  syllables: 2

point:
  text: montrer
  accepted: [pointer, désigner]
  syllables: 2

clap:
  text: applaudir
  syllables: 3

pray:
  text: prier
  syllables: 2

salute:
  text: saluer
  syllables: 3

bow:
  text: s'incliner
  accepted: [se pencher, saluer]
  syllables: 3

knock:
  text: frapper
  accepted: [toquer]
  syllables: 2

hug:
  text: s'enlacer
  accepted: [faire un câlin, se serrer dans les bras]
  syllables: 3

kiss:
  text: s'embrasser
  accepted: [embrasser]
  syllables: 3

whisper:
  text: chuchoter
  accepted: [murmurer]
  syllables: 3

dance:
  text: danser
  syllables: 2

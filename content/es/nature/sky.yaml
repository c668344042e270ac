sun:
  text: sol
  gender: m
  article: el
  syllables: 1
  firstSound: s
  lastSound: l
  rhyme: col
  describe: Astro que nos da luz y calor.
  sentence: Sale cada mañana por el este.
  phrase: En la playa tomamos el…
  answers:
    category: una estrella
    action: da luz y calor
    location: en el cielo
    color: amarillo

moon:
  text: luna
  gender: f
  article: la
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: cuna
  describe: Astro que brilla de noche, creciente o menguante.
  sentence: Cuando está llena, ilumina el campo.
  phrase: El lobo aúlla a la…
  answers:
    location: en el cielo
    when: por la noche
    action: crece y mengua
    color: blanco

earth:
  text: Tierra
  gender: f
  article: la
  accepted: [mundo, planeta]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: motosierra
  describe: El astro azul donde vivimos.
  sentence: Tarda un año en rodear el Sol.
  phrase: La Luna gira alrededor de la…
  answers:
    shape: redonda
    parts: mares y continentes
    action: da vueltas
    location: en el espacio

turtle:
  text: tartaruga
  gender: f
  article: a
  accepted: [jabuti, cágado]
  syllables: 4
  firstSound: t
  lastSound: a
  rhyme: ruga
  describe: Réptil lento de casco duro.
  sentence: Esconde a cabeça quando se assusta.
  phrase: Devagar como uma…
  answers:
    category: um réptil
    action: anda devagar
    parts: casco e patas
    feel: dura

snake:
  text: cobra
  gender: f
  article: a
  accepted: [serpente]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: obra
  describe: Réptil comprido que rasteja e dá o bote.
  sentence: No mato, a bota protege da picada.
  phrase: A cascavel é uma…
  answers:
    category: um réptil
    action: rasteja
    location: no mato
    shape: comprido e fino

lizard:
  text: lagarto
  gender: m
  article: o
  accepted: [calango, camaleão]
  syllables: 3
  firstSound: l
  lastSound: u
  rhyme: quarto
  describe: Réptil de quatro patas e rabo comprido.
  sentence: Corre para o mato quando alguém chega.
  phrase: Esticado ao sol feito um…
  answers:
    category: um réptil
    action: toma sol
    feel: escamosa
    location: no mato

frog:
  text: sapo
  gender: m
  article: o
  accepted: [rã, perereca]
  syllables: 2
  firstSound: s
  lastSound: u
  rhyme: papo
  describe: Bicho que pula e coaxa no brejo.
  sentence: Pega insetos com a língua.
  phrase: A princesa beijou o…
  answers:
    location: no brejo
    action: dá saltos
    color: verde
    feel: úmida

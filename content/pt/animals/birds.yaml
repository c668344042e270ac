bird:
  text: passarinho
  gender: m
  article: o
  accepted: [pássaro, ave]
  syllables: 4
  firstSound: p
  lastSound: u
  rhyme: vinho
  describe: Bicho pequeno de penas que voa e canta.
  sentence: Acorda você cantando na janela.
  phrase: Hora da foto! Olha o…
  answers:
    parts: bico, asas e penas
    action: voa e canta
    location: nas árvores
    size: pequeno

owl:
  text: coruja
  gender: f
  article: a
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: suja
  describe: Ave noturna de olhos grandes.
  sentence: É o símbolo da sabedoria.
  phrase: Passa a noite acordado feito uma…
  answers:
    category: uma ave
    when: à noite
    appearance: tem olhos grandes
    action: caça ratos

parrot:
  text: arara
  gender: f
  article: a
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: cara
  describe: Ave grande e colorida, de bico curvo e cauda longa.
  sentence: Voa em casal, gritando, no Pantanal.
  phrase: A prima grande do papagaio é a…
  answers:
    category: uma ave
    color: vermelho e azul
    location: na floresta
    noise: gritos

penguin:
  text: pinguim
  gender: m
  article: o
  syllables: 2
  firstSound: p
  lastSound: ĩ
  rhyme: jardim
  describe: Ave preta e branca que vive no gelo.
  sentence: Anda balançando, como quem veste fraque.
  phrase: Em cima da geladeira fica um…
  answers:
    category: uma ave
    color: preto e branco
    location: no gelo
    action: nada e mergulha

swan:
  text: cisne
  gender: m
  article: o
  syllables: 2
  firstSound: s
  lastSound: i
  nearRhyme: firme
  describe: Ave branca e elegante, de pescoço longo.
  sentence: Dá forma aos pedalinhos do lago.
  phrase: O patinho feio virou um…
  answers:
    category: uma ave
    color: branco
    location: no lago
    appearance: tem pescoço comprido

hawk:
  text: gavião
  gender: m
  article: o
  accepted: [falcão]
  syllables: 3
  firstSound: g
  lastSound: ãw
  rhyme: pão
  describe: Ave de rapina que rouba pintinhos.
  sentence: Plana em círculos sobre o sítio.
  phrase: A galinha protege os pintinhos do…
  answers:
    category: uma ave
    action: voa e caça
    parts: garras e bico
    location: no céu

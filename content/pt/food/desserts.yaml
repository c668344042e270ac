cake:
  text: bolo
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: tijolo
  describe: Doce grande e recheado das festas de aniversário.
  sentence: O primeiro pedaço vai para alguém especial.
  phrase: Apagou as velinhas e cortou o…
  answers:
    taste: doce
    when: no aniversário
    prepare: no forno
    parts: recheio e cobertura

pie:
  text: torta
  gender: f
  article: a
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: porta
  describe: Massa assada e redonda, com recheio de frutas.
  sentence: Vem coberta de tirinhas de massa.
  phrase: Com as maçãs, a vovó assou uma…
  answers:
    category: uma sobremesa
    shape: redondo
    prepare: no forno
    parts: massa e recheio

cookie:
  text: biscoito
  gender: m
  article: o
  accepted: [bolacha, cookie]
  syllables: 3
  firstSound: b
  lastSound: u
  rhyme: oito
  describe: Doce achatado e crocante, com gotas de chocolate.
  sentence: Você molha no leite antes de morder.
  phrase: Abri um pacote de…
  answers:
    taste: doce
    feel: crocante
    shape: redondo
    goesWith: com leite

ice-cream:
  text: sorvete
  gender: m
  article: o
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: tapete
  describe: Doce gelado e cremoso, servido na casquinha.
  sentence: Derrete depressa no calor.
  phrase: Quero duas bolas de…
  answers:
    category: uma sobremesa
    feel: cremosa
    when: no verão
    location: no congelador

popsicle:
  text: picolé
  gender: m
  article: o
  syllables: 3
  firstSound: p
  lastSound: ɛ
  rhyme: café
  describe: Doce gelado preso num palito.
  sentence: O vendedor passa com o carrinho na praia.
  phrase: Derreteu e sobrou só o palito do…
  answers:
    material: de suco congelado
    taste: doce
    when: no verão
    location: na praia

fish:
  text: peixe
  gender: m
  article: o
  syllables: 2
  firstSound: p
  lastSound: i
  rhyme: feixe
  describe: Animal com escamas que vive na água.
  sentence: É o almoço da Sexta-feira Santa.
  phrase: Caiu na rede, é…
  answers:
    location: na água
    parts: escamas e nadadeiras
    feel: escorregadia
    prepare: assando ou fritando

shark:
  text: tubarão
  gender: m
  article: o
  syllables: 3
  firstSound: t
  lastSound: ãw
  rhyme: pão
  describe: Peixe grande e feroz, de dentes afiados.
  sentence: Sua barbatana assusta os banhistas.
  phrase: O surfista foi atacado por um…
  answers:
    category: um peixe
    location: no mar
    appearance: tem dentes afiados
    color: cinza

dolphin:
  text: golfinho
  gender: m
  article: o
  accepted: [boto]
  syllables: 3
  firstSound: g
  lastSound: u
  rhyme: vinho
  describe: Mamífero do mar, esperto e brincalhão.
  sentence: Salta ao lado dos barcos.
  phrase: Nada e salta como um…
  answers:
    location: no mar
    action: dá saltos
    color: cinza
    category: um mamífero

crab:
  text: caranguejo
  gender: m
  article: o
  accepted: [siri]
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: desejo
  describe: Bicho do mangue que anda de lado.
  sentence: Você quebra as patas com um martelinho.
  phrase: Quem anda para trás é…
  answers:
    location: no mangue
    action: anda de lado
    parts: casca e pinças
    prepare: na água fervente

lobster:
  text: lagosta
  gender: f
  article: a
  syllables: 3
  firstSound: l
  lastSound: a
  nearRhyme: resposta
  describe: Fruto do mar grande e caro, com garras.
  sentence: É prato de restaurante de luxo.
  phrase: Rico come caviar e…
  answers:
    location: no mar
    color: vermelho
    parts: garras e antenas
    prepare: na água fervente

octopus:
  text: polvo
  gender: m
  article: o
  syllables: 2
  firstSound: p
  lastSound: u
  nearRhyme: povo
  describe: Animal do mar com oito braços.
  sentence: Solta tinta para fugir.
  phrase: Tantos braços que parece um…
  answers:
    location: no mar
    parts: oito tentáculos
    action: solta tinta
    feel: mole

starfish:
  text: estrela-do-mar
  gender: f
  article: a
  accepted: [estrela]
  syllables: 5
  firstSound: e
  lastSound: r
  rhyme: colar
  describe: Animal do oceano com cinco pontas.
  sentence: Aparece na areia, perto das conchas.
  phrase: Na areia, achei conchas e uma…
  answers:
    parts: cinco pontas
    location: na praia
    feel: áspera
    color: laranja

jellyfish:
  text: água-viva
  gender: f
  article: a
  accepted: [medusa]
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: saliva
  describe: Bicho do mar, gelatinoso, que queima a pele.
  sentence: Vinagre alivia o ardor que ela causa.
  phrase: No mar, fui queimado por uma…
  answers:
    location: no mar
    feel: gelatinosa
    action: queima a pele
    shape: de guarda-chuva

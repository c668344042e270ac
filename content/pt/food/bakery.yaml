bread:
  text: pão
  gender: m
  article: o
  accepted: [pão de forma]
  syllables: 1
  firstSound: p
  lastSound: ãw
  rhyme: mão
  describe: Alimento de trigo, fatiado para fazer sanduíche.
  sentence: Sai quentinho da padaria toda manhã.
  phrase: Passei manteiga no…
  answers:
    material: de farinha e fermento
    location: na padaria
    goesWith: com manteiga
    when: no café da manhã

croissant:
  text: croissant
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: ã
  rhyme: maçã
  describe: Pão de massa folhada, em forma de meia-lua.
  sentence: Na padaria, vem recheado de presunto e queijo.
  phrase: Em Paris, pedi café com um…
  answers:
    shape: de meia-lua
    location: na padaria
    material: de massa folhada
    taste: amanteigado

muffin:
  text: bolinho
  gender: m
  article: o
  accepted: [muffin]
  syllables: 3
  firstSound: b
  lastSound: u
  rhyme: vinho
  describe: Doce pequeno e fofo, assado em forminha de papel.
  sentence: Cabe certinho na lancheira.
  phrase: Na forminha de papel, assei um…
  answers:
    taste: doce
    feel: fofa
    prepare: no forno
    when: no lanche

doughnut:
  text: rosquinha
  gender: f
  article: a
  accepted: [rosca, donut]
  syllables: 3
  firstSound: r
  lastSound: a
  rhyme: galinha
  describe: Doce frito e redondo, com furo no meio.
  sentence: A cobertura com confeitos lambuza os dedos.
  phrase: Doce com furo no meio é…
  answers:
    shape: de argola
    taste: doce
    prepare: fritando
    goesWith: com café

flour:
  text: farinha
  gender: f
  article: a
  accepted: [farinha de trigo, trigo]
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: galinha
  describe: Pó branco usado para fazer pão.
  sentence: Você peneira antes de bater o bolo.
  phrase: A massa leva ovos, leite e…
  answers:
    color: branco
    function: para fazer massas
    feel: fina
    location: na despensa

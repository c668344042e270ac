sailboat:
  text: veleiro
  gender: m
  article: o
  accepted: [barco, barco a vela]
  syllables: 3
  firstSound: v
  lastSound: u
  rhyme: dinheiro
  describe: Navega com mastro, levado pelo vento.
  sentence: Passeia pela baía no fim de semana.
  phrase: O vento sopra no mastro do…
  answers:
    location: no mar
    goesWith: com vento
    parts: casco e mastro
    function: para navegar

ship:
  text: navio
  gender: m
  article: o
  accepted: [transatlântico]
  syllables: 3
  firstSound: n
  lastSound: u
  rhyme: rio
  describe: Embarcação enorme que cruza o oceano.
  sentence: Apita ao deixar o porto.
  phrase: Fizemos um cruzeiro de…
  answers:
    location: no mar
    size: enorme
    function: para viajar
    who: os marinheiros

canoe:
  text: canoa
  gender: f
  article: a
  accepted: [barco]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: coroa
  describe: Embarcação estreita, movida a remo.
  sentence: O ribeirinho vai pescar nela.
  phrase: Desceu o rio remando a…
  answers:
    goesWith: com remo
    location: no rio
    material: de madeira
    shape: comprido

submarine:
  text: submarino
  gender: m
  article: o
  syllables: 4
  firstSound: s
  lastSound: u
  rhyme: menino
  describe: Embarcação que anda debaixo da água.
  sentence: Passa semanas escondido no fundo do oceano.
  phrase: Da água subiu o periscópio do…
  answers:
    location: no fundo do oceano
    action: mergulha
    material: de aço
    parts: hélice e periscópio

anchor:
  text: âncora
  gender: f
  article: a
  syllables: 3
  firstSound: ã
  lastSound: a
  nearRhyme: cânfora
  describe: Peso de ferro que segura o barco.
  sentence: É a tatuagem clássica do marinheiro.
  phrase: O navio parou e lançou a…
  answers:
    function: para segurar o barco
    material: de ferro
    goesWith: com corrente
    location: no fundo do oceano

airplane:
  text: avião
  gender: m
  article: o
  syllables: 3
  firstSound: a
  lastSound: ãw
  rhyme: pão
  describe: Transporte com asas que leva passageiros.
  sentence: Você aperta o cinto antes da decolagem.
  phrase: No aeroporto, embarquei no…
  answers:
    action: voa
    parts: asas e turbinas
    location: no aeroporto
    who: o piloto

helicopter:
  text: helicóptero
  gender: m
  article: o
  syllables: 5
  firstSound: e
  lastSound: u
  describe: Aeronave com hélice em cima.
  sentence: Consegue ficar parado no ar.
  phrase: No topo do prédio pousou um…
  answers:
    action: voa
    parts: hélice e cabine
    who: o piloto
    when: em resgates

rocket:
  text: foguete
  gender: m
  article: o
  syllables: 3
  firstSound: f
  lastSound: i
  rhyme: tapete
  describe: Veículo que sobe para o espaço.
  sentence: Parte depois da contagem regressiva.
  phrase: O astronauta foi à Lua de…
  answers:
    function: para ir ao espaço
    who: os astronautas
    noise: um estrondo
    shape: pontudo

hot-air-balloon:
  text: balão
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: ãw
  rhyme: pão
  describe: Voa com ar quente e leva um cesto.
  sentence: O passeio começa ao nascer do sol.
  phrase: Subimos no cesto para voar de…
  answers:
    action: flutua
    location: no céu
    parts: cesto e lona
    color: várias cores

parachute:
  text: paraquedas
  gender: m
  article: o
  syllables: 4
  firstSound: p
  lastSound: s
  rhyme: moedas
  describe: Lona que se abre para frear o salto.
  sentence: Vai dobrado numa mochila.
  phrase: Saltou do avião de…
  answers:
    function: para descer devagar
    location: no céu
    parts: lona e cordas
    wear: nas costas

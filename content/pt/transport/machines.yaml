tractor:
  text: trator
  gender: m
  article: o
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: amor
  describe: Veículo da roça, com enormes rodas traseiras.
  sentence: Tira os carros do atoleiro.
  phrase: O fazendeiro ara a terra com o…
  answers:
    function: para arar a terra
    location: na fazenda
    appearance: tem rodas enormes
    noise: um ronco

bulldozer:
  text: escavadeira
  gender: f
  article: a
  accepted: [trator de esteira, trator]
  syllables: 5
  firstSound: e
  lastSound: a
  rhyme: cadeira
  describe: Máquina pesada que remove terra com a pá.
  sentence: Abre caminho para a estrada nova.
  phrase: Para remover a terra, chegou a…
  answers:
    function: para remover terra
    location: na obra
    color: amarelo
    size: enorme

crane:
  text: guindaste
  gender: m
  article: o
  accepted: [grua]
  syllables: 3
  firstSound: g
  lastSound: i
  rhyme: contraste
  describe: Máquina alta que ergue cargas pesadas.
  sentence: No porto, descarrega os navios.
  phrase: A viga foi içada pelo…
  answers:
    function: para erguer cargas
    location: na obra
    size: muito alto
    parts: torre, cabo e gancho

forklift:
  text: empilhadeira
  gender: f
  article: a
  syllables: 5
  firstSound: ẽ
  lastSound: a
  rhyme: cadeira
  describe: Veículo com garfos que levanta caixas.
  sentence: Apita ao dar ré no depósito.
  phrase: No depósito, ele é operador de…
  answers:
    function: para erguer cargas
    location: no depósito
    parts: garfos e rodas
    color: laranja

train:
  text: trem
  gender: m
  article: o
  accepted: [locomotiva, maria-fumaça]
  syllables: 1
  firstSound: t
  lastSound: ẽ
  rhyme: bem
  describe: Transporte que anda sobre trilhos.
  sentence: Apita ao chegar à estação.
  phrase: Entrei no último vagão do…
  answers:
    location: nos trilhos
    parts: vários vagões
    noise: um apito
    function: para viajar

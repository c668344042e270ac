castle:
  text: castelo
  gender: m
  article: o
  accepted: [palácio]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: martelo
  describe: Morada de reis, com torres e muralhas.
  sentence: Na praia, as crianças fazem um de areia.
  phrase: A princesa mora no…
  answers:
    who: o rei
    parts: torres e muralhas
    material: de pedra
    size: enorme

lighthouse:
  text: farol
  gender: m
  article: o
  syllables: 2
  firstSound: f
  lastSound: u
  rhyme: sol
  describe: Torre com luz que guia os navios.
  sentence: Pisca a noite toda à beira-mar.
  phrase: O navio seguiu a luz do…
  answers:
    function: para guiar os navios
    location: no litoral
    shape: de torre
    when: à noite

windmill:
  text: moinho
  gender: m
  article: o
  accepted: [moinho de vento]
  syllables: 3
  firstSound: m
  lastSound: u
  rhyme: vinho
  describe: Torre com grandes pás que giram.
  sentence: Enfeita os campos da Holanda.
  phrase: O trigo vira farinha no…
  answers:
    function: para fazer farinha
    parts: torre e pás
    action: gira
    location: no campo

pyramid:
  text: pirâmide
  gender: f
  article: a
  syllables: 4
  firstSound: p
  lastSound: i
  describe: Monumento do Egito, de lados triangulares.
  sentence: Os turistas chegam até lá de camelo.
  phrase: O faraó foi sepultado na…
  answers:
    location: no Egito
    shape: triangular
    material: de pedra
    size: enorme

bridge:
  text: ponte
  gender: f
  article: a
  syllables: 2
  firstSound: p
  lastSound: i
  rhyme: fonte
  describe: Construção que passa por cima do rio.
  sentence: Uma bem longa liga o Rio a Niterói.
  phrase: Muita água passou debaixo da…
  answers:
    function: para atravessar o rio
    material: de aço e concreto
    shape: comprido
    location: sobre a água

tunnel:
  text: túnel
  gender: m
  article: o
  syllables: 2
  firstSound: t
  lastSound: u
  describe: Passagem cavada por dentro do morro.
  sentence: Lá dentro, o rádio sai do ar.
  phrase: Há uma luz no fim do…
  answers:
    location: na estrada
    function: para atravessar o morro
    shape: de arco
    who: os motoristas

stadium:
  text: estádio
  gender: m
  article: o
  accepted: [arena]
  syllables: 3
  firstSound: e
  lastSound: u
  rhyme: rádio
  describe: Campo de jogo cercado de arquibancadas.
  sentence: Treme na hora do gol.
  phrase: A torcida lotou o…
  answers:
    happens: jogos
    who: os torcedores
    parts: campo e arquibancadas
    size: enorme

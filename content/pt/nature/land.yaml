mountain:
  text: montanha
  gender: f
  article: a
  accepted: [serra, morro]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: aranha
  describe: Grande elevação de terra e rocha.
  sentence: Lá em cima, o ar é mais frio.
  phrase: O alpinista escalou a…
  answers:
    size: muito alto
    material: de pedra
    parts: pico e encosta
    who: os alpinistas

island:
  text: ilha
  gender: f
  article: a
  syllables: 2
  firstSound: i
  lastSound: a
  nearRhyme: fila
  describe: Terra cercada de água por todos os lados.
  sentence: Só se chega lá de barco.
  phrase: O náufrago foi parar numa…
  answers:
    location: no mar
    parts: areia e coqueiros
    goesWith: com barco
    when: nas férias

river:
  text: rio
  gender: m
  article: o
  accepted: [riacho]
  syllables: 2
  firstSound: r
  lastSound: u
  rhyme: navio
  describe: Água doce que corre para o mar.
  sentence: Transborda na época das chuvas.
  phrase: Fui pescar na beira do…
  answers:
    action: corre para o mar
    material: de água doce
    parts: nascente e margens
    happens: pescarias

desert:
  text: deserto
  gender: m
  article: o
  accepted: [dunas]
  syllables: 3
  firstSound: d
  lastSound: u
  rhyme: perto
  describe: Região seca, coberta de areia.
  sentence: Ferve de dia e gela à noite.
  phrase: O camelo atravessa o…
  answers:
    material: de areia
    location: na África
    goesWith: com camelo
    size: enorme

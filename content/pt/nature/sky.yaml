sun:
  text: sol
  gender: m
  article: o
  syllables: 1
  firstSound: s
  lastSound: u
  rhyme: farol
  describe: Astro que ilumina o dia.
  sentence: Seca a roupa no varal.
  phrase: Acordei para ver o nascer do…
  answers:
    location: no céu
    action: ilumina e aquece
    color: amarelo
    when: de dia

moon:
  text: lua
  gender: f
  article: a
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: rua
  describe: Astro que clareia a noite.
  sentence: Pode ser nova, crescente ou cheia.
  phrase: Ele vive no mundo da…
  answers:
    location: no céu
    when: à noite
    goesWith: com estrelas
    action: muda de fase

earth:
  text: terra
  gender: f
  article: a
  accepted: [planeta Terra, mundo, planeta]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: serra
  describe: O astro azul onde nós vivemos.
  sentence: Leva um ano para contornar o Sol.
  phrase: A Lua gira em torno da…
  answers:
    shape: redondo
    color: azul
    parts: oceanos e continentes
    action: gira

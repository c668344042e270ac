basketball:
  text: bola de basquete
  gender: f
  article: a
  accepted: [basquete, bola]
  syllables: 6
  firstSound: b
  lastSound: i
  rhyme: raquete
  describe: É laranja, quica e vai para a cesta.
  sentence: É disputada por jogadores bem altos.
  phrase: Arremessei na cesta a…
  answers:
    color: laranja
    shape: redondo
    location: na quadra
    action: quica

soccer-ball:
  text: bola
  gender: f
  article: a
  accepted: [bola de futebol]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: escola
  describe: É redonda e se chuta para o gol.
  sentence: Vive caindo no quintal do vizinho.
  phrase: O jogador chutou a…
  answers:
    function: para jogar
    shape: redondo
    location: no campo
    goesWith: com chuteira

baseball-bat:
  text: taco
  gender: m
  article: o
  accepted: [bastão, taco de beisebol]
  syllables: 2
  firstSound: t
  lastSound: u
  rhyme: macaco
  describe: Peça comprida de madeira para rebater a bola.
  sentence: O jogador segura com as duas mãos.
  phrase: Rebateu a bola com o…
  answers:
    function: para rebater a bola
    material: de madeira
    shape: comprido
    who: os jogadores

racket:
  text: raquete
  gender: f
  article: a
  syllables: 3
  firstSound: r
  lastSound: i
  rhyme: omelete
  describe: Tem cabo e cordas, para jogar tênis.
  sentence: Manda a bolinha por cima da rede.
  phrase: O tenista empunhou a…
  answers:
    function: para jogar tênis
    parts: cabo e cordas
    location: na quadra
    shape: oval

golf-club:
  text: taco de golfe
  gender: m
  article: o
  accepted: [taco]
  syllables: 5
  firstSound: t
  lastSound: i
  nearRhyme: golpe
  describe: Haste de metal que manda a bolinha ao buraco.
  sentence: O jogador leva vários pelo gramado.
  phrase: No gramado, acertou a bolinha com o…
  answers:
    function: para acertar a bolinha
    material: de metal
    shape: comprido e fino
    location: no gramado

bowling-pins:
  text: boliche
  gender: m
  article: o
  accepted: [pinos, pinos de boliche]
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: beliche
  describe: Jogo de derrubar dez peças com uma bola pesada.
  sentence: Você aluga sapatos para entrar na pista.
  phrase: Derrubei tudo na pista de…
  answers:
    category: um jogo
    shape: de garrafa
    goesWith: com bola pesada
    noise: um estrondo

pool-table:
  text: sinuca
  gender: f
  article: a
  accepted: [mesa de sinuca, bilhar]
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: peruca
  describe: Jogo com tacos, bolas e caçapas.
  sentence: No bar, quem perde paga a ficha.
  phrase: Pegue o taco, vamos jogar…
  answers:
    category: um jogo
    location: no bar
    color: verde
    parts: tacos, bolas e caçapas

whistle:
  text: apito
  gender: m
  article: o
  syllables: 3
  firstSound: a
  lastSound: u
  rhyme: pirulito
  describe: O juiz sopra para marcar a falta.
  sentence: O guarda de trânsito leva um no pescoço.
  phrase: O juiz soprou o…
  answers:
    who: o juiz
    noise: um som agudo
    wear: na boca
    material: de metal

trophy:
  text: troféu
  gender: m
  article: o
  accepted: [taça]
  syllables: 2
  firstSound: t
  lastSound: u
  rhyme: chapéu
  describe: Prêmio dourado que o campeão levanta.
  sentence: Fica exposto na vitrine do clube.
  phrase: O campeão ergueu o…
  answers:
    category: um prêmio
    color: dourado
    who: os campeões
    parts: base e alças

medal:
  text: medalha
  gender: f
  article: a
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: toalha
  describe: Prêmio que se pendura no pescoço.
  sentence: Pode ser de ouro, prata ou bronze.
  phrase: No pódio, o atleta mordeu a…
  answers:
    category: um prêmio
    wear: no pescoço
    material: de ouro
    shape: redondo

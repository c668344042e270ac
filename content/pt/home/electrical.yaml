lamp:
  text: abajur
  gender: m
  article: o
  accepted: [luminária]
  syllables: 3
  firstSound: a
  lastSound: r
  nearRhyme: azul
  describe: Luz de cabeceira, com cúpula.
  sentence: Fica aceso enquanto você lê na cama.
  phrase: Na cabeceira, acendi o…
  answers:
    function: para iluminar
    location: ao lado da cama
    parts: base e cúpula
    when: à noite

light-bulb:
  text: lâmpada
  gender: f
  article: a
  syllables: 3
  firstSound: l
  lastSound: a
  nearRhyme: tampa
  describe: Bulbo de vidro que dá luz.
  sentence: Você rosqueia no bocal.
  phrase: Queimou, é preciso trocar a…
  answers:
    function: para iluminar
    material: de vidro
    location: no teto
    shape: de pera

light-switch:
  text: interruptor
  gender: m
  article: o
  accepted: [apagador]
  syllables: 4
  firstSound: ĩ
  lastSound: r
  rhyme: amor
  describe: Botão na parede que acende a luz.
  sentence: No escuro, você tateia até achar.
  phrase: Para acender a luz, aperte o…
  answers:
    function: para acender a luz
    location: na parede
    noise: um clique
    material: de plástico

outlet:
  text: tomada
  gender: f
  article: a
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: escada
  describe: Buraquinhos na parede que fornecem energia.
  sentence: Pôr o dedo ali dá choque.
  phrase: Liguei o ferro na…
  answers:
    function: para ligar aparelhos
    location: na parede
    appearance: tem furinhos
    goesWith: com plugue

plug:
  text: plugue
  gender: m
  article: o
  accepted: [pino, tomada]
  syllables: 2
  firstSound: p
  lastSound: i
  rhyme: alugue
  describe: Ponta do fio que se encaixa na parede.
  sentence: Às vezes precisa de adaptador.
  phrase: Na ponta do fio fica o…
  answers:
    function: para ligar aparelhos
    location: na ponta do fio
    material: de plástico e metal
    size: pequeno

chandelier:
  text: lustre
  gender: m
  article: o
  accepted: [candelabro]
  syllables: 2
  firstSound: l
  lastSound: i
  nearRhyme: ajuste
  describe: Luminária de teto, cheia de cristais.
  sentence: Brilha no meio do salão de festas.
  phrase: Do teto do salão pende um…
  answers:
    function: para iluminar
    location: no teto
    material: de cristal
    parts: braços e pingentes

fan:
  text: ventilador
  gender: m
  article: o
  syllables: 4
  firstSound: v
  lastSound: r
  rhyme: amor
  describe: Aparelho com hélice que refresca.
  sentence: Gira a noite toda no verão.
  phrase: Que calor! Ligue o…
  answers:
    function: para refrescar
    parts: hélice e grade
    when: no verão
    action: gira

television:
  text: televisão
  gender: f
  article: a
  accepted: [TV, tevê, televisor]
  syllables: 4
  firstSound: t
  lastSound: ãw
  rhyme: pão
  describe: Aparelho onde passam as novelas.
  sentence: Reúne a família na hora do jogo.
  phrase: Peguei o controle e liguei a…
  answers:
    function: para ver programas
    location: na sala
    goesWith: com controle remoto
    shape: retangular

air-conditioner:
  text: ar-condicionado
  gender: m
  article: o
  syllables: 7
  firstSound: a
  lastSound: u
  rhyme: telhado
  describe: Aparelho de parede que gela o ambiente.
  sentence: Faz a conta de luz subir no verão.
  phrase: Feche as janelas e ligue o…
  answers:
    function: para refrescar
    location: na parede
    when: no verão
    category: um eletrodoméstico

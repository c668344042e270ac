broom:
  text: vassoura
  gender: f
  article: a
  syllables: 3
  firstSound: v
  lastSound: a
  rhyme: cenoura
  describe: Tem cabo comprido e serve para varrer.
  sentence: Atrás da porta, espanta visita.
  phrase: A bruxa voa na…
  answers:
    function: para varrer
    parts: cabo e cerdas
    when: na faxina
    material: de palha e madeira

mop:
  text: esfregão
  gender: m
  article: o
  accepted: [mop]
  syllables: 3
  firstSound: e
  lastSound: ãw
  rhyme: pão
  describe: Cabo com cordões que lava o piso.
  sentence: Você molha e torce no balde.
  phrase: O marinheiro lava o convés com o…
  answers:
    function: para lavar o chão
    parts: cabo e cordões
    goesWith: com balde
    when: na faxina

bucket:
  text: balde
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: i
  nearRhyme: fraude
  describe: Recipiente com alça para carregar água.
  sentence: Fica embaixo da goteira.
  phrase: Perdeu a paciência e chutou o…
  answers:
    function: para carregar água
    material: de metal
    when: na faxina
    goesWith: com pano de chão

vacuum:
  text: aspirador
  gender: m
  article: o
  accepted: [aspirador de pó]
  syllables: 4
  firstSound: a
  lastSound: r
  rhyme: amor
  describe: Aparelho que suga a sujeira.
  sentence: O barulho dele assusta o cachorro.
  phrase: No tapete, eu passo o…
  answers:
    action: suga a sujeira
    category: um eletrodoméstico
    noise: um ronco
    when: na faxina

dustpan:
  text: pá de lixo
  gender: f
  article: a
  accepted: [pá, pazinha]
  syllables: 4
  firstSound: p
  lastSound: u
  rhyme: bicho
  describe: Recolhe a sujeira que você varreu.
  sentence: Sempre sobra um risquinho de poeira na beirada.
  phrase: Peguei a vassoura e a…
  answers:
    function: para recolher a sujeira
    goesWith: com vassoura
    material: de plástico
    when: na faxina

sponge:
  text: esponja
  gender: f
  article: a
  accepted: [bucha]
  syllables: 3
  firstSound: e
  lastSound: a
  rhyme: monja
  describe: É amarela e verde, e lava a louça.
  sentence: O lado áspero esfrega a panela.
  phrase: Pinguei detergente na…
  answers:
    function: para lavar a louça
    location: na pia
    color: verde e amarelo
    goesWith: com detergente

squeegee:
  text: rodo
  gender: m
  article: o
  accepted: [rodinho]
  syllables: 2
  firstSound: r
  lastSound: u
  rhyme: todo
  describe: Tem cabo e borracha, e puxa a água.
  sentence: Deixa a vidraça sequinha.
  phrase: Puxei a água com o…
  answers:
    function: para puxar a água
    parts: cabo e borracha
    when: na faxina
    goesWith: com balde

trash-can:
  text: lixeira
  gender: f
  article: a
  accepted: [lata de lixo]
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: cadeira
  describe: Recipiente onde se jogam os restos.
  sentence: Você forra com um saco preto.
  phrase: Amassei o papel e joguei na…
  answers:
    function: para jogar os restos
    smell: ruim
    parts: tampa e alças
    location: no quintal

spray-bottle:
  text: borrifador
  gender: m
  article: o
  accepted: [pulverizador, spray]
  syllables: 4
  firstSound: b
  lastSound: r
  rhyme: amor
  describe: Frasco com gatilho que espirra gotinhas.
  sentence: Umedece a roupa na hora de passar.
  phrase: Espirrei água na orquídea com o…
  answers:
    action: espirra água
    parts: frasco e gatilho
    material: de plástico
    when: na faxina

feather-duster:
  text: espanador
  gender: m
  article: o
  syllables: 4
  firstSound: e
  lastSound: r
  rhyme: amor
  describe: Cabo com penas para tirar o pó.
  sentence: Passa de leve entre os enfeites da estante.
  phrase: Tirei o pó com o…
  answers:
    function: para tirar o pó
    parts: cabo e penas
    feel: macia
    when: na faxina

flyswatter:
  text: mata-moscas
  gender: m
  article: o
  syllables: 4
  firstSound: m
  lastSound: s
  rhyme: roscas
  describe: Pazinha furada para acertar insetos.
  sentence: Você espera o bicho pousar e bate.
  phrase: A pazinha de acertar insetos é o…
  answers:
    function: para acertar insetos
    material: de plástico
    parts: cabo e tela
    noise: um estalo

mousetrap:
  text: ratoeira
  gender: f
  article: a
  syllables: 4
  firstSound: r
  lastSound: a
  rhyme: cadeira
  describe: Armadilha de mola com isca de queijo.
  sentence: Fica armada à noite na despensa.
  phrase: O camundongo caiu na…
  answers:
    function: para pegar camundongos
    goesWith: com queijo
    noise: um estalo
    parts: base e mola

washing-machine:
  text: máquina de lavar
  gender: f
  article: a
  accepted: [lavadora, lava-roupas]
  syllables: 6
  firstSound: m
  lastSound: r
  rhyme: mar
  describe: Eletrodoméstico que deixa a roupa limpa.
  sentence: Treme toda na hora de centrifugar.
  phrase: Pus a roupa suja na…
  answers:
    category: um eletrodoméstico
    location: na área de serviço
    goesWith: com sabão em pó
    action: bate e enxágua

iron:
  text: ferro
  gender: m
  article: o
  accepted: [ferro de passar]
  syllables: 2
  firstSound: f
  lastSound: u
  rhyme: berro
  describe: Aparelho quente que alisa a roupa.
  sentence: Solta vapor e marca o vinco da calça.
  phrase: Queimei a camisa com o…
  answers:
    function: para alisar a roupa
    action: esquenta
    goesWith: com tábua
    category: um eletrodoméstico

ironing-board:
  text: tábua de passar
  gender: f
  article: a
  accepted: [tábua]
  syllables: 5
  firstSound: t
  lastSound: r
  rhyme: mar
  describe: Mesa estreita e dobrável para alisar roupa.
  sentence: Fechada, cabe atrás da porta.
  phrase: Liguei o ferro e abri a…
  answers:
    function: para alisar a roupa
    goesWith: com ferro
    location: na área de serviço
    shape: comprido

clothespin:
  text: pregador
  gender: m
  article: o
  accepted: [prendedor]
  syllables: 3
  firstSound: p
  lastSound: r
  rhyme: amor
  describe: Pecinha com mola que segura a roupa no varal.
  sentence: Também fecha o pacote de biscoito.
  phrase: Pendurei a meia com um…
  answers:
    location: no varal
    material: de madeira
    function: para pendurar roupas
    size: pequeno

clothesline:
  text: varal
  gender: m
  article: o
  syllables: 2
  firstSound: v
  lastSound: u
  rhyme: sal
  describe: Corda onde a roupa seca.
  sentence: Quando chove, você corre para recolher tudo.
  phrase: Estendi a roupa no…
  answers:
    function: para secar a roupa
    location: no quintal
    goesWith: com pregador
    material: de corda

basket:
  text: cesta
  gender: f
  article: a
  accepted: [cesto, balaio]
  syllables: 2
  firstSound: s
  lastSound: a
  nearRhyme: festa
  describe: Recipiente de vime trançado, com alça.
  sentence: Na Páscoa, vem cheia de chocolates.
  phrase: O lanche do piquenique vai na…
  answers:
    material: de vime
    function: para carregar coisas
    when: no piquenique
    feel: trançada

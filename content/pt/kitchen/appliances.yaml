refrigerator:
  text: geladeira
  gender: f
  article: a
  accepted: [refrigerador]
  syllables: 4
  firstSound: ʒ
  lastSound: a
  rhyme: cadeira
  describe: Eletrodoméstico que mantém a comida fria.
  sentence: A porta vive cheia de ímãs.
  phrase: Guarde o leite na…
  answers:
    category: um eletrodoméstico
    function: para conservar a comida
    location: na cozinha
    parts: portas e prateleiras

stove:
  text: fogão
  gender: m
  article: o
  syllables: 2
  firstSound: f
  lastSound: ãw
  rhyme: pão
  describe: Tem quatro bocas e um forno.
  sentence: Funciona com botijão de gás.
  phrase: Pus a panela na boca do…
  answers:
    function: para cozinhar
    location: na cozinha
    parts: bocas e forno
    goesWith: com panela

microwave:
  text: micro-ondas
  gender: m
  article: o
  syllables: 4
  firstSound: m
  lastSound: s
  rhyme: redondas
  describe: Forno que esquenta a comida em segundos.
  sentence: O prato gira e, no fim, ele apita.
  phrase: Esquentei um minuto no…
  answers:
    function: para esquentar
    category: um eletrodoméstico
    noise: um apito
    location: na cozinha

toaster:
  text: torradeira
  gender: f
  article: a
  accepted: [tostadeira]
  syllables: 4
  firstSound: t
  lastSound: a
  rhyme: cadeira
  describe: Aparelho que deixa as fatias de pão crocantes.
  sentence: Você abaixa a alavanca e espera dourar.
  phrase: O pão pulou da…
  answers:
    function: para dourar o pão
    category: um eletrodoméstico
    when: no café da manhã
    location: na cozinha

blender:
  text: liquidificador
  gender: m
  article: o
  syllables: 6
  firstSound: l
  lastSound: r
  rhyme: amor
  describe: Aparelho com copo e lâminas que faz vitamina.
  sentence: Se a tampa solta, espirra tudo.
  phrase: Bata a vitamina no…
  answers:
    function: para fazer vitamina
    parts: copo, lâminas e motor
    noise: um ronco
    category: um eletrodoméstico

mixer:
  text: batedeira
  gender: f
  article: a
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: cadeira
  describe: Aparelho que mistura a massa do bolo.
  sentence: As crianças pedem para lamber as pás.
  phrase: Faço claras em neve na…
  answers:
    function: para fazer bolo
    category: um eletrodoméstico
    parts: tigela e pás
    action: gira

dishwasher:
  text: lava-louças
  gender: f
  article: a
  accepted: [máquina de lavar louça]
  syllables: 4
  firstSound: l
  lastSound: s
  nearRhyme: moças
  describe: Eletrodoméstico que limpa pratos e copos.
  sentence: Poupa o trabalho na pia depois do jantar.
  phrase: Encaixei os pratos sujos e liguei a…
  answers:
    function: para limpar os pratos
    category: um eletrodoméstico
    location: na cozinha
    when: depois de comer

coffee-maker:
  text: cafeteira
  gender: f
  article: a
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: cadeira
  describe: Aparelho que coa a bebida preta da manhã.
  sentence: Pinga devagar até encher a jarra.
  phrase: Pus água e pó e liguei a…
  answers:
    category: um eletrodoméstico
    parts: jarra e filtro
    when: de manhã
    goesWith: com xícara

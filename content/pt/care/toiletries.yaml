toothbrush:
  text: escova de dentes
  gender: f
  article: a
  accepted: [escova, escova de dente]
  syllables: 6
  firstSound: e
  lastSound: s
  rhyme: parentes
  describe: Tem cabo e cerdas, e limpa a boca.
  sentence: Fica num copinho sobre a pia.
  phrase: Pus a pasta na…
  answers:
    function: para limpar a boca
    parts: cabo e cerdas
    location: no banheiro
    when: depois de comer

toothpaste:
  text: pasta de dente
  gender: f
  article: a
  accepted: [creme dental, pasta]
  syllables: 5
  firstSound: p
  lastSound: i
  rhyme: quente
  describe: Vem em tubo e limpa o sorriso.
  sentence: Você espreme até o finalzinho.
  phrase: Na escova, ponho um pouco de…
  answers:
    taste: de hortelã
    goesWith: com escova
    location: no banheiro
    action: faz espuma

floss:
  text: fio dental
  gender: m
  article: o
  syllables: 4
  firstSound: f
  lastSound: u
  rhyme: sal
  describe: Linha que tira restos de comida da boca.
  sentence: Você passa com cuidado junto à gengiva.
  phrase: Antes de escovar, passe o…
  answers:
    function: para limpar a boca
    shape: comprido e fino
    when: depois de comer
    location: no banheiro

dentures:
  text: dentadura
  gender: f
  article: a
  accepted: [prótese, chapa]
  syllables: 4
  firstSound: d
  lastSound: a
  rhyme: altura
  describe: Sorriso postiço que se tira da boca.
  sentence: Passa a noite num copo com água.
  phrase: Passei o creme fixador na…
  answers:
    function: para mastigar
    wear: na boca
    material: de resina
    color: rosa e branco

soap:
  text: sabonete
  gender: m
  article: o
  accepted: [sabão]
  syllables: 4
  firstSound: s
  lastSound: i
  rhyme: tapete
  describe: Barra perfumada para lavar o corpo.
  sentence: Escorrega da mão no banho.
  phrase: Lave o rosto com água e…
  answers:
    function: para lavar o corpo
    action: faz espuma
    feel: escorregadia
    location: no banheiro

shampoo:
  text: xampu
  gender: m
  article: o
  accepted: [shampoo]
  syllables: 2
  firstSound: ʃ
  lastSound: u
  rhyme: bambu
  describe: Líquido para lavar o cabelo.
  sentence: Arde quando cai no olho.
  phrase: Antes do condicionador, passe o…
  answers:
    function: para lavar o cabelo
    action: faz espuma
    goesWith: com condicionador
    when: no banho

deodorant:
  text: desodorante
  gender: m
  article: o
  syllables: 5
  firstSound: d
  lastSound: i
  rhyme: elefante
  describe: Produto que evita o cheiro de suor.
  sentence: Você passa antes de vestir a camisa.
  phrase: Debaixo do braço, passo…
  answers:
    wear: nas axilas
    when: depois do banho
    smell: perfumado
    function: para controlar o suor

lotion:
  text: hidratante
  gender: m
  article: o
  accepted: [creme, loção]
  syllables: 4
  firstSound: i
  lastSound: i
  rhyme: elefante
  describe: Produto que amacia a pele seca.
  sentence: Você espalha nas mãos e nas pernas.
  phrase: Pele ressecada pede um bom…
  answers:
    function: para amaciar a pele
    when: depois do banho
    color: branco
    smell: perfumado

tissues:
  text: lenços
  gender: m
  article: os
  accepted: [lenço, lenço de papel]
  syllables: 2
  firstSound: l
  lastSound: s
  rhyme: imensos
  describe: Folhas macias para assoar o nariz.
  sentence: Você puxa um atrás do outro na gripe.
  phrase: Chorei e gastei uma caixa de…
  answers:
    function: para assoar o nariz
    feel: macia
    color: branco
    when: na gripe

toilet-paper:
  text: papel higiênico
  gender: m
  article: o
  syllables: 7
  firstSound: p
  lastSound: u
  nearRhyme: acadêmico
  describe: Rolo branco que fica ao lado da privada.
  sentence: Pode ter folha simples ou dupla.
  phrase: No banheiro, acabou o rolo de…
  answers:
    location: no banheiro
    shape: de rolo
    function: para se limpar
    feel: macia

cotton-swab:
  text: cotonete
  gender: m
  article: o
  accepted: [haste flexível]
  syllables: 4
  firstSound: k
  lastSound: i
  rhyme: raquete
  describe: Palitinho com algodão nas duas pontas.
  sentence: Ajuda a corrigir a maquiagem borrada.
  phrase: Limpei a orelha com um…
  answers:
    function: para limpar a orelha
    material: de plástico e algodão
    size: pequeno
    location: no banheiro

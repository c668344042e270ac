spaghetti:
  text: macarrão
  gender: m
  article: o
  accepted: [espaguete, macarronada]
  syllables: 3
  firstSound: m
  lastSound: ãw
  rhyme: pão
  describe: Massa de fios compridos, servida com molho.
  sentence: Você enrola no garfo.
  phrase: Domingo é dia de frango com…
  answers:
    category: uma massa
    shape: comprido e fino
    prepare: na água fervente
    goesWith: com molho de tomate

lasagna:
  text: lasanha
  gender: f
  article: a
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: aranha
  describe: Massa em camadas, com molho e queijo.
  sentence: Sai borbulhando do forno no domingo.
  phrase: Montei as camadas da…
  answers:
    category: uma massa
    parts: várias camadas
    prepare: no forno
    when: no almoço

ravioli:
  text: ravióli
  gender: m
  article: o
  syllables: 4
  firstSound: r
  lastSound: i
  rhyme: gole
  describe: Massa italiana em quadradinhos recheados.
  sentence: Na cantina, parece um pastelzinho ao molho.
  phrase: Massa recheada? Capelete ou…
  answers:
    category: uma massa
    shape: quadrado
    prepare: na água fervente
    goesWith: com molho de tomate

soup:
  text: sopa
  gender: f
  article: a
  syllables: 2
  firstSound: s
  lastSound: a
  nearRhyme: roupa
  describe: Comida líquida e quente, com legumes.
  sentence: Esquenta o jantar nas noites frias.
  phrase: Caiu uma mosca na minha…
  answers:
    material: de água e legumes
    when: no frio
    prepare: na panela
    goesWith: com pão

salad:
  text: salada
  gender: f
  article: a
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: escada
  describe: Prato frio de folhas e legumes crus.
  sentence: Você tempera com azeite e vinagre.
  phrase: Com alface e tomate, fiz uma…
  answers:
    material: de alface e tomate
    goesWith: com azeite
    when: no almoço
    prepare: lavando e temperando

rice:
  text: arroz
  gender: m
  article: o
  syllables: 2
  firstSound: a
  lastSound: s
  nearRhyme: depois
  describe: Grão branco que se come todo dia.
  sentence: Fica soltinho, refogado com alho.
  phrase: Brasileiro adora feijão com…
  answers:
    category: um grão
    color: branco
    goesWith: com feijão
    prepare: na panela

beans:
  text: feijão
  gender: m
  article: o
  syllables: 2
  firstSound: f
  lastSound: ãw
  rhyme: pão
  describe: Grão de caldo grosso, cozido na pressão.
  sentence: Fica de molho desde a véspera.
  phrase: Todo dia tem arroz com…
  answers:
    category: um grão
    color: marrom
    goesWith: com arroz
    prepare: na panela de pressão

mashed-potatoes:
  text: purê
  gender: m
  article: o
  accepted: [purê de batata]
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: você
  describe: Acompanhamento cremoso, amassado com leite e manteiga.
  sentence: Vai bem com carne moída.
  phrase: Amasse bem até virar um…
  answers:
    feel: cremosa
    prepare: cozinhando e amassando
    goesWith: com carne moída
    when: no almoço

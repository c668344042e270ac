spatula:
  text: espátula
  gender: f
  article: a
  syllables: 4
  firstSound: e
  lastSound: a
  describe: Utensílio achatado para virar panquecas.
  sentence: Solta o ovo do fundo da frigideira.
  phrase: Virei o hambúrguer com a…
  answers:
    function: para virar a comida
    goesWith: com frigideira
    shape: achatado
    location: na cozinha

ladle:
  text: concha de feijão
  gender: f
  article: a
  accepted: [concha]
  syllables: 5
  firstSound: k
  lastSound: ãw
  rhyme: pão
  describe: Colher grande e funda para servir caldo.
  sentence: Fica mergulhada na panela, na hora do almoço.
  phrase: Sobre o arroz, despejei uma…
  answers:
    function: para servir caldo
    material: de metal
    shape: redondo e fundo
    goesWith: com panela

whisk:
  text: batedor
  gender: m
  article: o
  accepted: [fuê, batedor de ovos]
  syllables: 3
  firstSound: b
  lastSound: r
  rhyme: amor
  describe: Utensílio de arames para fazer claras em neve.
  sentence: Cansa o braço, mas desfaz os caroços.
  phrase: Mexa as claras à mão com o…
  answers:
    function: para misturar
    material: de arame
    goesWith: com tigela
    location: na cozinha

tongs:
  text: pegador
  gender: m
  article: o
  accepted: [pinça]
  syllables: 3
  firstSound: p
  lastSound: r
  rhyme: amor
  describe: Utensílio de duas hastes para servir salada.
  sentence: Também vira a carne na grelha.
  phrase: Sirva o macarrão com o…
  answers:
    function: para servir
    parts: duas hastes
    material: de metal
    action: abre e fecha

grater:
  text: ralador
  gender: m
  article: o
  accepted: [ralo]
  syllables: 3
  firstSound: r
  lastSound: r
  rhyme: amor
  describe: Utensílio de furinhos afiados que desfia o queijo.
  sentence: Quem se distrai machuca os dedos nele.
  phrase: Passe a cenoura no…
  answers:
    goesWith: com queijo
    appearance: tem furinhos
    feel: áspera
    material: de metal

peeler:
  text: descascador
  gender: m
  article: o
  syllables: 4
  firstSound: d
  lastSound: r
  rhyme: amor
  describe: Utensílio com lâmina que tira a pele dos legumes.
  sentence: Faz fitas bem finas de cenoura.
  phrase: Tirei a pele da batata com o…
  answers:
    function: para limpar legumes
    parts: cabo e lâmina
    goesWith: com batata
    location: na gaveta

corkscrew:
  text: saca-rolhas
  gender: m
  article: o
  accepted: [abridor de vinho]
  syllables: 4
  firstSound: s
  lastSound: s
  rhyme: folhas
  describe: Espiral de metal que destampa garrafas.
  sentence: Você gira, puxa e ouve o estouro.
  phrase: Para servir o tinto, cadê o…
  answers:
    function: para destampar garrafas
    shape: de espiral
    who: o garçom
    material: de metal e madeira

can-opener:
  text: abridor
  gender: m
  article: o
  accepted: [abridor de latas]
  syllables: 3
  firstSound: a
  lastSound: r
  rhyme: amor
  describe: Utensílio que corta a tampa das conservas.
  sentence: Dá a volta toda no leite condensado.
  phrase: Para a sardinha, preciso do…
  answers:
    function: para cortar tampas
    material: de metal
    location: na gaveta
    goesWith: com conservas

funnel:
  text: funil
  gender: m
  article: o
  syllables: 2
  firstSound: f
  lastSound: u
  rhyme: barril
  describe: Cone com bico para encher garrafas.
  sentence: Evita que o óleo derrame fora do vidro.
  phrase: Enchi a garrafa usando um…
  answers:
    function: para encher garrafas
    shape: de cone
    material: de plástico
    location: na cozinha

pizza-cutter:
  text: cortador de pizza
  gender: m
  article: o
  accepted: [cortador, carretilha]
  syllables: 6
  firstSound: k
  lastSound: a
  nearRhyme: preguiça
  describe: Rodinha afiada que divide a massa em fatias.
  sentence: Rola por cima do queijo derretido.
  phrase: Fatiei a de calabresa com o…
  answers:
    function: para fatiar
    parts: cabo e rodinha
    material: de metal
    location: na gaveta

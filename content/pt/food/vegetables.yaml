carrot:
  text: cenoura
  gender: f
  article: a
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: vassoura
  describe: Raiz comprida e alaranjada.
  sentence: Vira bolo com cobertura de chocolate.
  phrase: Coelho gosta de…
  answers:
    category: um legume
    color: laranja
    shape: comprido
    prepare: ralando

potato:
  text: batata
  gender: f
  article: a
  accepted: [batata-inglesa]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: gravata
  describe: Legume de casca fina que vira purê.
  sentence: Cozida, entra na maionese de domingo.
  phrase: O nhoque é feito de…
  answers:
    category: um legume
    source: da terra
    function: para fazer purê
    prepare: cozinhando ou fritando

sweet-potato:
  text: batata-doce
  gender: f
  article: a
  syllables: 5
  firstSound: b
  lastSound: i
  nearRhyme: trouxe
  describe: Raiz de casca arroxeada e sabor açucarado.
  sentence: É assada na fogueira de São João.
  phrase: Quem malha come frango com…
  answers:
    category: uma raiz
    source: da terra
    prepare: no forno
    when: na festa junina

onion:
  text: cebola
  gender: f
  article: a
  syllables: 3
  firstSound: s
  lastSound: a
  nearRhyme: cenoura
  describe: Tempero em camadas que faz chorar.
  sentence: Em rodelas, doura por cima do bife.
  phrase: Chorei cortando a…
  answers:
    category: um tempero
    parts: várias camadas
    smell: forte
    prepare: refogando

garlic:
  text: alho
  gender: m
  article: o
  syllables: 2
  firstSound: a
  lastSound: u
  nearRhyme: calo
  describe: Tempero branco de cheiro forte, dividido em dentes.
  sentence: Você amassa para refogar o arroz.
  phrase: Amasse dois dentes de…
  answers:
    category: um tempero
    parts: cabeça e dentes
    smell: forte
    color: branco

radish:
  text: rabanete
  gender: m
  article: o
  syllables: 4
  firstSound: r
  lastSound: i
  rhyme: tapete
  describe: Raiz picante, vermelha por fora e branca por dentro.
  sentence: Vai cru na salada, em rodelas finas.
  phrase: Vermelhinho e ardido na salada, é o…
  answers:
    category: uma raiz
    taste: picante
    color: vermelho e branco
    location: na horta

beet:
  text: beterraba
  gender: f
  article: a
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: goiaba
  describe: Raiz roxa e adocicada.
  sentence: Tinge o arroz e mancha as mãos.
  phrase: Suco de laranja, cenoura e…
  answers:
    category: uma raiz
    color: roxo
    taste: adocicado
    prepare: na panela de pressão

mushroom:
  text: cogumelo
  gender: m
  article: o
  accepted: [champignon]
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: martelo
  describe: Fungo de comer, com forma de chapéu.
  sentence: Vai fatiado no estrogonofe.
  phrase: No tronco úmido nasceu um…
  answers:
    category: um fungo
    shape: de chapéu
    location: em lugares úmidos
    goesWith: com estrogonofe

tomato:
  text: tomate
  gender: m
  article: o
  syllables: 3
  firstSound: t
  lastSound: i
  rhyme: abacate
  describe: Fruto vermelho da salada e do molho.
  sentence: Vai picadinho no vinagrete.
  phrase: Macarrão com molho de…
  answers:
    color: vermelho
    shape: redondo
    function: para fazer molho
    goesWith: com alface

cucumber:
  text: pepino
  gender: m
  article: o
  syllables: 3
  firstSound: p
  lastSound: u
  rhyme: menino
  describe: Legume verde e aguado, comido cru na salada.
  sentence: As rodelas refrescam os olhos cansados.
  phrase: É de pequenino que se torce o…
  answers:
    category: um legume
    color: verde
    shape: comprido
    prepare: cortando em rodelas

corn:
  text: milho
  gender: m
  article: o
  accepted: [milho verde]
  syllables: 2
  firstSound: m
  lastSound: u
  rhyme: filho
  describe: Grão amarelo que dá em espiga.
  sentence: Vira pamonha e curau.
  phrase: Comi uma espiga de…
  answers:
    color: amarelo
    parts: sabugo e palha
    when: na festa junina
    goesWith: com manteiga

pumpkin:
  text: abóbora
  gender: f
  article: a
  accepted: [jerimum, moranga]
  syllables: 4
  firstSound: a
  lastSound: a
  nearRhyme: cobra
  describe: Legume grande, redondo e alaranjado.
  sentence: Vira doce com coco e cravo.
  phrase: A carruagem da Cinderela virou…
  answers:
    category: um legume
    color: laranja
    size: grande
    goesWith: com carne seca

eggplant:
  text: berinjela
  gender: f
  article: a
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: panela
  describe: Legume comprido de casca roxa e brilhante.
  sentence: Em fatias, substitui a massa da lasanha.
  phrase: Antepasto de abobrinha e…
  answers:
    category: um legume
    color: roxo
    feel: lisa
    prepare: no forno

bell-pepper:
  text: pimentão
  gender: m
  article: o
  syllables: 3
  firstSound: p
  lastSound: ãw
  rhyme: pão
  describe: Legume oco, verde, vermelho ou amarelo.
  sentence: Vai ao forno recheado de carne.
  phrase: Moqueca leva tomate, cebola e…
  answers:
    category: um legume
    color: verde
    taste: forte
    location: na feira

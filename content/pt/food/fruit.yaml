apple:
  text: maçã
  gender: f
  article: a
  syllables: 2
  firstSound: m
  lastSound: ã
  rhyme: manhã
  describe: Fruta vermelha e crocante, branca por dentro.
  sentence: Na festa junina, ganha calda e palito.
  phrase: Branca de Neve mordeu a…
  answers:
    category: uma fruta
    color: vermelho
    feel: crocante
    goesWith: com canela

pear:
  text: pera
  gender: f
  article: a
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: cera
  describe: Fruta suculenta, fina em cima e larga embaixo.
  sentence: Na feira, fica ao lado da maçã.
  phrase: Na fruteira, tem uva, maçã e…
  answers:
    category: uma fruta
    color: verde
    shape: de sino
    taste: doce

peach:
  text: pêssego
  gender: m
  article: o
  syllables: 3
  firstSound: p
  lastSound: u
  describe: Fruta de pele aveludada e caroço grande.
  sentence: Vem em calda, dentro da lata.
  phrase: Pele macia como casca de…
  answers:
    category: uma fruta
    feel: aveludada
    taste: doce
    goesWith: com creme de leite

plum:
  text: ameixa
  gender: f
  article: a
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: queixa
  describe: Fruta roxa de caroço que solta o intestino.
  sentence: Seca, enfeita o olho de sogra.
  phrase: Manjar branco com calda de…
  answers:
    category: uma fruta
    color: roxo
    shape: redondo
    function: para soltar o intestino

orange:
  text: laranja
  gender: f
  article: a
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: canja
  describe: Fruta cítrica e doce, boa para suco.
  sentence: Acompanha a feijoada, junto com a couve.
  phrase: Encontrei a minha metade da…
  answers:
    category: uma fruta
    parts: casca e gomos
    function: para fazer suco
    shape: redondo

lime:
  text: limão
  gender: m
  article: o
  syllables: 2
  firstSound: l
  lastSound: ãw
  rhyme: pão
  describe: Fruta verde, pequena e muito azeda.
  sentence: Você espreme em cima do peixe.
  phrase: Caipirinha leva cachaça, açúcar e…
  answers:
    category: uma fruta
    color: verde
    taste: azedo
    goesWith: com peixe

banana:
  text: banana
  gender: f
  article: a
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: semana
  describe: Fruta amarela e comprida que dá em penca.
  sentence: Pode ser prata ou nanica.
  phrase: Macaco gosta de…
  answers:
    category: uma fruta
    color: amarelo
    shape: comprido e curvo
    goesWith: com aveia

pineapple:
  text: abacaxi
  gender: m
  article: o
  accepted: [ananás]
  syllables: 4
  firstSound: a
  lastSound: i
  rhyme: aqui
  describe: Fruta de casca áspera, com coroa.
  sentence: O suco fica ótimo com hortelã.
  phrase: Sobrou para mim descascar esse…
  answers:
    category: uma fruta
    parts: casca e coroa
    taste: azedinho
    goesWith: com hortelã

coconut:
  text: coco
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: u
  rhyme: soco
  describe: Fruto de casca dura e polpa branca.
  sentence: Ralado, entra no beijinho e no quindim.
  phrase: Na praia, tomei água de…
  answers:
    category: uma fruta
    color: marrom e branco
    feel: dura
    location: na praia

kiwi:
  text: kiwi
  gender: m
  article: o
  accepted: [quiuí]
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: aqui
  describe: Fruta marrom e peluda, verde por dentro.
  sentence: As rodelas mostram sementinhas pretas.
  phrase: Fruta peludinha de polpa verde é o…
  answers:
    category: uma fruta
    color: marrom e verde
    taste: azedinho
    shape: oval

mango:
  text: manga
  gender: f
  article: a
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: pitanga
  describe: Fruta de polpa amarela, com fiapos e caroço.
  sentence: Pode ser rosa ou espada.
  phrase: Diziam que fazia mal leite com…
  answers:
    category: uma fruta
    taste: doce
    parts: caroço e fiapos
    location: no quintal

avocado:
  text: abacate
  gender: m
  article: o
  syllables: 4
  firstSound: a
  lastSound: i
  rhyme: tomate
  describe: Fruta verde e cremosa, de caroço enorme.
  sentence: Você amassa com açúcar e limão.
  phrase: Vitamina verdinha é de…
  answers:
    category: uma fruta
    color: verde
    feel: cremosa
    function: para fazer vitamina

giraffe:
  text: girafa
  gender: f
  article: a
  syllables: 3
  firstSound: ʒ
  lastSound: a
  rhyme: garrafa
  describe: Animal de pescoço muito comprido.
  sentence: Come as folhas mais altas das árvores.
  phrase: Pescoço comprido como o da…
  answers:
    location: na África
    appearance: tem pescoço comprido
    size: muito alto
    action: come folhas

monkey:
  text: macaco
  gender: m
  article: o
  accepted: [mico]
  syllables: 3
  firstSound: m
  lastSound: u
  rhyme: casaco
  describe: Animal que pula nas árvores e adora banana.
  sentence: Faz caretas no zoológico.
  phrase: Pula de galho em galho feito…
  answers:
    location: na floresta
    action: sobe em árvores
    goesWith: com banana
    noise: gritos

gorilla:
  text: gorila
  gender: m
  article: o
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: mochila
  describe: O maior e mais forte dos macacos.
  sentence: Vive em família nas matas da África.
  phrase: Bateu no peito feito um…
  answers:
    location: na África
    color: preto
    action: bate no peito
    size: grande

camel:
  text: camelo
  gender: m
  article: o
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: cabelo
  describe: Animal do deserto com duas corcovas.
  sentence: Aguenta muitos dias de sede.
  phrase: Cruzou o deserto montado num…
  answers:
    location: no deserto
    parts: duas corcovas
    color: bege
    function: para levar carga

cheetah:
  text: guepardo
  gender: m
  article: o
  accepted: [chita]
  syllables: 3
  firstSound: g
  lastSound: u
  rhyme: dardo
  describe: Felino pintado, o mais veloz do mundo.
  sentence: Dispara atrás das gazelas.
  phrase: O animal mais veloz é o…
  answers:
    category: um felino
    location: na África
    action: corre muito
    appearance: tem pintas pretas

rhinoceros:
  text: rinoceronte
  gender: m
  article: o
  syllables: 5
  firstSound: r
  lastSound: i
  rhyme: ponte
  describe: Animal enorme com chifre no focinho.
  sentence: Toma banho de lama para se refrescar.
  phrase: Chifre no nariz, quem tem é o…
  answers:
    size: enorme
    color: cinza
    appearance: tem chifre no focinho
    location: no zoológico

squirrel:
  text: esquilo
  gender: m
  article: o
  syllables: 3
  firstSound: e
  lastSound: u
  rhyme: grilo
  describe: Roedor de cauda peluda que guarda nozes.
  sentence: Sobe ligeiro pelos troncos do parque.
  phrase: Rói nozes como um…
  answers:
    category: um roedor
    location: nas árvores
    action: guarda nozes
    appearance: tem cauda peluda

buffalo:
  text: búfalo
  gender: m
  article: o
  accepted: [bisão]
  syllables: 3
  firstSound: b
  lastSound: u
  describe: Boi selvagem, grande e peludo.
  sentence: Corre em manadas nos filmes de faroeste.
  phrase: Na ilha de Marajó se cria…
  answers:
    size: enorme
    color: marrom
    parts: chifres e cascos
    location: no campo

hedgehog:
  text: porco-espinho
  gender: m
  article: o
  accepted: [ouriço]
  syllables: 5
  firstSound: p
  lastSound: u
  rhyme: vinho
  describe: Bichinho coberto de pontas afiadas.
  sentence: Vira uma bola quando sente medo.
  phrase: Cabelo arrepiado feito um…
  answers:
    feel: pontuda
    size: pequeno
    location: no mato
    action: vira uma bola

kangaroo:
  text: canguru
  gender: m
  article: o
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: bambu
  describe: Animal que pula com o filhote na bolsa.
  sentence: É o símbolo da Austrália.
  phrase: Pula como um…
  answers:
    location: na Austrália
    action: dá saltos
    parts: bolsa e cauda
    category: um mamífero

koala:
  text: coala
  gender: m
  article: o
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: mala
  describe: Bichinho cinza da Austrália que come eucalipto.
  sentence: Dorme o dia todo agarrado ao tronco.
  phrase: Na Austrália, vi canguru e…
  answers:
    location: na Austrália
    color: cinza
    action: come folhas
    feel: fofa

moose:
  text: alce
  gender: m
  article: o
  syllables: 2
  firstSound: a
  lastSound: i
  nearRhyme: alface
  describe: O maior dos cervos, de chifres largos.
  sentence: Vive nas florestas frias do Canadá.
  phrase: Chifres enormes como os de um…
  answers:
    appearance: tem chifres largos
    location: na floresta
    color: marrom
    size: enorme

panda:
  text: panda
  gender: m
  article: o
  accepted: [urso panda]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: varanda
  describe: Animal preto e branco que come bambu.
  sentence: É o bicho mais querido da China.
  phrase: Na China, quem come bambu é o…
  answers:
    color: preto e branco
    location: na China
    action: come bambu
    feel: fofa

polar-bear:
  text: urso-polar
  gender: m
  article: o
  accepted: [urso, urso branco]
  syllables: 4
  firstSound: u
  lastSound: r
  rhyme: mar
  describe: Grande fera peluda que vive no gelo.
  sentence: Caça focas e se confunde com a neve.
  phrase: No gelo, a foca fugiu do…
  answers:
    location: no gelo
    action: caça focas
    size: enorme
    category: um mamífero

bat:
  text: morcego
  gender: m
  article: o
  syllables: 3
  firstSound: m
  lastSound: u
  rhyme: sossego
  describe: Mamífero que voa à noite.
  sentence: Dorme de cabeça para baixo.
  phrase: O vampiro virou um…
  answers:
    location: na caverna
    when: à noite
    action: dorme pendurado
    category: um mamífero

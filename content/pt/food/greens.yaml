broccoli:
  text: brócolis
  gender: m
  article: o
  accepted: [brócolos]
  syllables: 3
  firstSound: b
  lastSound: s
  describe: Verdura que parece uma arvorezinha.
  sentence: Deixa o arroz verdinho.
  phrase: No vapor, couve-flor e…
  answers:
    category: uma verdura
    color: verde
    shape: de arvorezinha
    prepare: no vapor

cauliflower:
  text: couve-flor
  gender: f
  article: a
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: amor
  describe: Hortaliça branca, parecida com o brócolis.
  sentence: Fica ótima gratinada com molho branco.
  phrase: No vapor, brócolis e…
  answers:
    category: uma verdura
    color: branco
    shape: de buquê
    prepare: no vapor

lettuce:
  text: alface
  gender: f
  article: a
  syllables: 3
  firstSound: a
  lastSound: i
  rhyme: classe
  describe: A folha mais comum da salada.
  sentence: Pode ser lisa, crespa ou americana.
  phrase: Salada de tomate com…
  answers:
    category: uma verdura
    color: verde
    goesWith: com tomate
    location: na horta

cabbage:
  text: repolho
  gender: m
  article: o
  syllables: 3
  firstSound: r
  lastSound: u
  rhyme: molho
  describe: Verdura redonda, de folhas bem apertadas.
  sentence: Suas folhas enrolam os charutinhos.
  phrase: Chucrute é feito de…
  answers:
    category: uma verdura
    shape: redondo
    prepare: refogando
    location: na feira

celery:
  text: salsão
  gender: m
  article: o
  accepted: [aipo]
  syllables: 2
  firstSound: s
  lastSound: ãw
  rhyme: pão
  describe: Verdura de talos longos, crocantes e perfumados.
  sentence: Entra picado no salpicão.
  phrase: Cebola, cenoura e um talo de…
  answers:
    category: uma verdura
    parts: talos e folhas
    feel: crocante
    function: para temperar

asparagus:
  text: aspargos
  gender: m
  article: os
  accepted: [aspargo]
  syllables: 3
  firstSound: a
  lastSound: s
  rhyme: largos
  describe: Brotos verdes e compridos, com ponta de lança.
  sentence: São caros e aparecem em pratos finos.
  phrase: De entrada, um fino creme de…
  answers:
    category: um legume
    color: verde
    shape: comprido e fino
    prepare: no vapor

peas:
  text: ervilhas
  gender: f
  article: as
  accepted: [ervilha]
  syllables: 3
  firstSound: e
  lastSound: s
  rhyme: filhas
  describe: Bolinhas verdes que crescem na vagem.
  sentence: Vêm em lata, como o milho.
  phrase: Uma lata de milho e outra de…
  answers:
    category: um legume
    color: verde
    shape: de bolinha
    goesWith: com milho

green-beans:
  text: vagem
  gender: f
  article: a
  accepted: [vagens]
  syllables: 2
  firstSound: v
  lastSound: ẽ
  rhyme: garagem
  describe: Legume verde e fino, com feijõezinhos dentro.
  sentence: Você tira as pontas antes de refogar.
  phrase: O feijão cresce dentro da…
  answers:
    category: um legume
    color: verde
    shape: comprido e fino
    prepare: refogando

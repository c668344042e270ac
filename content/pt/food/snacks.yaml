popcorn:
  text: pipoca
  gender: f
  article: a
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: minhoca
  describe: Milho que estoura na panela.
  sentence: O cheiro toma conta do cinema.
  phrase: Filme combina com guaraná e…
  answers:
    material: de milho
    noise: estouros
    location: no cinema
    taste: salgado

chips:
  text: salgadinho
  gender: m
  article: o
  accepted: [batatinha, batata chips, batata frita]
  syllables: 4
  firstSound: s
  lastSound: u
  rhyme: vinho
  describe: Petisco fino e crocante, vendido em pacote.
  sentence: O saquinho vem cheio de ar.
  phrase: Sabor queijo ou churrasco, um pacote de…
  answers:
    feel: crocante
    color: amarelo
    when: no lanche
    goesWith: com refrigerante

crackers:
  text: bolacha
  gender: f
  article: a
  accepted: [biscoito, bolachas]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: borracha
  describe: Quadradinho crocante de água e sal.
  sentence: Sai do pacote para acompanhar o chá.
  phrase: Molhei no café com leite uma…
  answers:
    shape: quadrado
    feel: crocante
    taste: salgado
    goesWith: com manteiga

peanut:
  text: amendoim
  gender: m
  article: o
  syllables: 4
  firstSound: a
  lastSound: ĩ
  rhyme: jardim
  describe: Grão de que se faz a paçoca.
  sentence: Torrado, acompanha a cerveja.
  phrase: Pé de moleque é feito de…
  answers:
    prepare: torrando
    function: para fazer paçoca
    feel: crocante
    when: na festa junina

walnut:
  text: noz
  gender: f
  article: a
  accepted: [nozes]
  syllables: 1
  firstSound: n
  lastSound: s
  rhyme: voz
  describe: Fruto seco que parece um pequeno cérebro.
  sentence: Você quebra a casca na ceia de Natal.
  phrase: Pequeno como uma casca de…
  answers:
    category: um fruto seco
    appearance: parece um cérebro
    feel: dura
    when: no Natal

almonds:
  text: amêndoas
  gender: f
  article: as
  accepted: [amêndoa]
  syllables: 3
  firstSound: a
  lastSound: s
  nearRhyme: fazendas
  describe: Frutos secos marrons, em forma de gota.
  sentence: Confeitadas, são lembrança de casamento.
  phrase: Truta com lascas de…
  answers:
    category: um fruto seco
    shape: de gota
    color: marrom
    feel: crocante

pistachios:
  text: pistache
  gender: m
  article: o
  accepted: [pistaches]
  syllables: 3
  firstSound: p
  lastSound: i
  rhyme: guache
  describe: Fruto seco verde, de casca entreaberta.
  sentence: Você abre a casquinha e belisca.
  phrase: Aquele sorvete verde é de…
  answers:
    category: um fruto seco
    color: verde
    taste: salgado
    prepare: torrando

raisins:
  text: passas
  gender: f
  article: as
  accepted: [uva-passa, uvas-passas]
  syllables: 2
  firstSound: p
  lastSound: s
  rhyme: taças
  describe: Frutinhas secas, escuras e enrugadas.
  sentence: Dividem a família na ceia de Natal.
  phrase: No Natal, tem arroz com…
  answers:
    taste: doce
    feel: enrugada
    when: no Natal
    location: no panetone

pickle:
  text: picles
  gender: m
  article: o
  accepted: [pepino em conserva]
  syllables: 2
  firstSound: p
  lastSound: s
  describe: Legume verde curtido no vinagre.
  sentence: Dá um azedinho ao hambúrguer.
  phrase: Legume curtido no vinagre vira…
  answers:
    taste: azedo
    color: verde
    prepare: no vinagre
    goesWith: com hambúrguer

olives:
  text: azeitonas
  gender: f
  article: as
  accepted: [azeitona]
  syllables: 4
  firstSound: a
  lastSound: s
  rhyme: sanfonas
  describe: Frutinhos verdes e salgados da oliveira.
  sentence: Aparecem na pizza e na empada.
  phrase: Verdes ou pretas, um vidro de…
  answers:
    color: verde
    taste: salgado
    source: da oliveira
    shape: oval

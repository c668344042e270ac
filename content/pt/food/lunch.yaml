pizza:
  text: pizza
  gender: f
  article: a
  syllables: 2
  firstSound: p
  lastSound: a
  nearRhyme: preguiça
  describe: Massa redonda, assada com molho e queijo.
  sentence: Chega de moto no sábado à noite.
  phrase: No fim, tudo acaba em…
  answers:
    shape: redondo
    prepare: no forno
    source: da Itália
    material: de massa, molho e queijo

hamburger:
  text: hambúrguer
  gender: m
  article: o
  accepted: [x-burguer]
  syllables: 3
  firstSound: ã
  lastSound: r
  describe: Lanche de pão redondo com carne moída grelhada.
  sentence: Vem com fritas e refrigerante.
  phrase: Na lanchonete, pedi fritas e um…
  answers:
    category: um lanche
    parts: pão, carne e queijo
    prepare: na chapa
    goesWith: com batata frita

hot-dog:
  text: cachorro-quente
  gender: m
  article: o
  accepted: [hot dog]
  syllables: 5
  firstSound: k
  lastSound: i
  rhyme: pente
  describe: Lanche de pão com salsicha.
  sentence: Na barraquinha, ganha batata palha.
  phrase: Pão com salsicha é…
  answers:
    category: um lanche
    parts: pão e salsicha
    goesWith: com mostarda
    shape: comprido

sandwich:
  text: sanduíche
  gender: m
  article: o
  accepted: [misto]
  syllables: 4
  firstSound: s
  lastSound: i
  rhyme: beliche
  describe: Duas fatias de pão com recheio.
  sentence: Você leva embrulhado para o piquenique.
  phrase: Com pão, presunto e queijo, fiz um…
  answers:
    category: um lanche
    parts: pão e recheio
    goesWith: com suco
    location: na padaria

french-fries:
  text: batata frita
  gender: f
  article: a
  accepted: [fritas, batatinha]
  syllables: 5
  firstSound: b
  lastSound: a
  rhyme: bonita
  describe: Palitos dourados e salgados, feitos no óleo.
  sentence: É a porção mais pedida do bar.
  phrase: Arroz, feijão, bife e uma porção de…
  answers:
    shape: de palito
    taste: salgado
    feel: crocante
    prepare: no óleo quente

sushi:
  text: sushi
  gender: m
  article: o
  syllables: 2
  firstSound: s
  lastSound: i
  rhyme: aqui
  describe: Rolinho japonês de arroz, alga e peixe.
  sentence: Você pega com dois pauzinhos.
  phrase: No restaurante japonês, comi…
  answers:
    source: do Japão
    material: de arroz e peixe cru
    goesWith: com molho de soja
    shape: de rolinho

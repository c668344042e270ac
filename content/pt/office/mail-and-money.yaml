envelope:
  text: envelope
  gender: m
  article: o
  syllables: 4
  firstSound: ẽ
  lastSound: i
  rhyme: xarope
  describe: Capa de papel onde vai a carta.
  sentence: Na frente, você escreve o endereço.
  phrase: Pus a carta dentro do…
  answers:
    function: para mandar cartas
    material: de papel
    goesWith: com selo
    shape: retangular

stamp:
  text: selo
  gender: m
  article: o
  syllables: 2
  firstSound: s
  lastSound: u
  rhyme: cabelo
  describe: Figurinha que se cola na carta.
  sentence: Há quem colecione os mais raros.
  phrase: No envelope, colei um…
  answers:
    function: para mandar cartas
    location: no correio
    size: pequeno
    goesWith: com envelope

mailbox:
  text: caixa de correio
  gender: f
  article: a
  accepted: [caixa de correspondência]
  syllables: 6
  firstSound: k
  lastSound: u
  rhyme: passeio
  describe: Lugar na frente da casa onde chegam as cartas.
  sentence: Hoje só recebe contas e propaganda.
  phrase: O carteiro deixou a conta na…
  answers:
    function: para receber cartas
    location: no portão
    who: o carteiro
    material: de metal

box:
  text: caixa
  gender: f
  article: a
  accepted: [caixa de papelão]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: faixa
  describe: Embalagem quadrada, com abas que fecham.
  sentence: A encomenda chega dentro dela.
  phrase: Na mudança, pus os livros numa…
  answers:
    function: para guardar coisas
    shape: quadrado
    when: na mudança
    color: marrom

money:
  text: dinheiro
  gender: m
  article: o
  accepted: [notas, cédulas]
  syllables: 3
  firstSound: dʒ
  lastSound: u
  rhyme: bombeiro
  describe: Papel de valor que paga as compras.
  sentence: Você saca no caixa eletrônico.
  phrase: Dizem que tempo é…
  answers:
    function: para pagar
    location: na carteira
    material: de papel
    source: do banco

coins:
  text: moedas
  gender: f
  article: as
  accepted: [moeda]
  syllables: 3
  firstSound: m
  lastSound: s
  rhyme: quedas
  describe: Dinheiro redondo, de metal.
  sentence: Vêm no troco da padaria.
  phrase: O cofrinho está cheio de…
  answers:
    function: para pagar
    material: de metal
    shape: redondo
    location: no bolso

credit-card:
  text: cartão
  gender: m
  article: o
  accepted: [cartão de crédito]
  syllables: 2
  firstSound: k
  lastSound: ãw
  rhyme: pão
  describe: Plástico do banco para pagar as compras.
  sentence: A fatura chega no fim do mês.
  phrase: Vai pagar em dinheiro ou…
  answers:
    function: para pagar
    material: de plástico
    source: do banco
    goesWith: com senha

piggy-bank:
  text: cofrinho
  gender: m
  article: o
  accepted: [porquinho, cofre, mealheiro]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: vinho
  describe: Bichinho de louça onde se juntam moedas.
  sentence: Quando enche, a criança quebra.
  phrase: Pus a moedinha no…
  answers:
    function: para juntar moedas
    who: as crianças
    material: de louça
    color: rosa

safe:
  text: cofre
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: sofre
  describe: Caixa de aço que abre com segredo.
  sentence: Nos filmes, fica atrás do quadro.
  phrase: As joias estão trancadas no…
  answers:
    function: para guardar dinheiro
    material: de aço
    location: no banco
    goesWith: com senha

bicycle:
  text: bicicleta
  gender: f
  article: a
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: atleta
  describe: Veículo de duas rodas com pedais.
  sentence: A criança aprende com rodinhas dos lados.
  phrase: Pedalei no parque com a minha…
  answers:
    parts: pedais, guidão e rodas
    function: para pedalar
    location: na ciclovia
    category: um veículo

motorcycle:
  text: moto
  gender: f
  article: a
  accepted: [motocicleta]
  syllables: 2
  firstSound: m
  lastSound: u
  rhyme: foto
  describe: Veículo de duas rodas, a gasolina.
  sentence: O entregador de pizza chega nela.
  phrase: Pôs o capacete e subiu na…
  answers:
    category: um veículo
    goesWith: com capacete
    noise: um ronco
    who: os entregadores

scooter:
  text: patinete
  gender: m
  article: o
  syllables: 4
  firstSound: p
  lastSound: i
  rhyme: raquete
  describe: Prancha com rodinhas e guidão.
  sentence: Um pé fica em cima e o outro empurra.
  phrase: De pé, segurando o guidão, andei de…
  answers:
    category: um brinquedo
    parts: guidão e rodinhas
    who: as crianças
    location: na calçada

stroller:
  text: carrinho de bebê
  gender: m
  article: o
  accepted: [carrinho]
  syllables: 6
  firstSound: k
  lastSound: e
  rhyme: você
  describe: Assento com rodas para passear com o neném.
  sentence: A capota protege do sol na pracinha.
  phrase: A mãe passeia empurrando o…
  answers:
    function: para passear
    who: o neném
    parts: capota e rodas
    location: na calçada

shopping-cart:
  text: carrinho de compras
  gender: m
  article: o
  accepted: [carrinho, carrinho de supermercado]
  syllables: 6
  firstSound: k
  lastSound: s
  nearRhyme: contas
  describe: Cesto grande com rodas, empurrado entre as prateleiras.
  sentence: Sempre tem uma rodinha torta.
  phrase: Cheguei ao caixa empurrando o…
  answers:
    function: para levar os produtos
    material: de metal
    parts: cesto e rodinhas
    who: os fregueses

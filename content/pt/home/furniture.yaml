chair:
  text: cadeira
  gender: f
  article: a
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: madeira
  describe: Assento com encosto e quatro pernas.
  sentence: Fica em volta da mesa de jantar.
  phrase: Sente-se, puxe uma…
  answers:
    function: para sentar
    category: um móvel
    material: de madeira
    goesWith: com mesa

table:
  text: mesa
  gender: f
  article: a
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: surpresa
  describe: Móvel onde se servem as refeições.
  sentence: A família se reúne em volta dela.
  phrase: O almoço está na…
  answers:
    category: um móvel
    parts: tampo e quatro pernas
    material: de madeira
    when: nas refeições

couch:
  text: sofá
  gender: m
  article: o
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: chá
  describe: Assento estofado para várias pessoas.
  sentence: Ali você cochila vendo novela.
  phrase: Ajeitei as almofadas do…
  answers:
    function: para sentar
    location: na sala
    feel: macia
    goesWith: com almofadas

rocking-chair:
  text: cadeira de balanço
  gender: f
  article: a
  syllables: 7
  firstSound: k
  lastSound: u
  rhyme: descanso
  describe: Assento que vai para a frente e para trás.
  sentence: Embala o cochilo na varanda.
  phrase: A vovó tricota na…
  answers:
    function: para descansar
    action: vai e volta
    material: de madeira
    location: na varanda

stool:
  text: banqueta
  gender: f
  article: a
  accepted: [banquinho, banco, tamborete]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: caneta
  describe: Assento alto e redondo, só com pernas e tampo.
  sentence: Quebra o galho quando falta cadeira.
  phrase: No balcão, sentei numa…
  answers:
    function: para sentar
    material: de madeira
    location: no bar
    parts: tampo e quatro pernas

recliner:
  text: poltrona
  gender: f
  article: a
  accepted: [cadeira do papai]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: sanfona
  describe: Assento estofado, com braços, para uma pessoa.
  sentence: Você reclina e estica as pernas.
  phrase: Na sala, um sofá e uma…
  answers:
    function: para descansar
    location: na sala
    material: de couro
    parts: braços e encosto

ottoman:
  text: pufe
  gender: m
  article: o
  accepted: [puff]
  syllables: 2
  firstSound: p
  lastSound: i
  rhyme: estufe
  describe: Banquinho estofado para apoiar os pés.
  sentence: Vira assento extra quando chega visita.
  phrase: Estiquei os pés em cima do…
  answers:
    function: para apoiar os pés
    location: na sala
    feel: fofa
    material: de couro

high-chair:
  text: cadeirão
  gender: m
  article: o
  accepted: [cadeirinha, cadeira de bebê]
  syllables: 3
  firstSound: k
  lastSound: ãw
  rhyme: pão
  describe: Assento alto onde o neném come.
  sentence: A bandeja acaba suja de comida.
  phrase: O neném come a papinha no…
  answers:
    who: o neném
    when: nas refeições
    parts: assento, cinto e bandeja
    location: na cozinha

bookcase:
  text: estante
  gender: f
  article: a
  syllables: 3
  firstSound: e
  lastSound: i
  rhyme: elefante
  describe: Móvel alto, com prateleiras para livros.
  sentence: A enciclopédia ocupava uma fileira inteira.
  phrase: Guardei o livro na…
  answers:
    category: um móvel
    function: para guardar livros
    material: de madeira
    location: na sala

dresser:
  text: cômoda
  gender: f
  article: a
  accepted: [gaveteiro]
  syllables: 3
  firstSound: k
  lastSound: a
  describe: Móvel baixo de quarto, para roupas dobradas.
  sentence: Em cima dela ficam os perfumes.
  phrase: O quarto tem cama, armário e…
  answers:
    category: um móvel
    function: para guardar roupas
    location: no quarto
    material: de madeira

drawer:
  text: gaveta
  gender: f
  article: a
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: caneta
  describe: Parte do móvel que desliza para fora.
  sentence: Emperra quando está cheia demais.
  phrase: Os talheres ficam na primeira…
  answers:
    function: para guardar coisas
    action: abre e fecha
    location: na cômoda
    parts: fundo e puxador

shelf:
  text: prateleira
  gender: f
  article: a
  syllables: 4
  firstSound: p
  lastSound: a
  rhyme: cadeira
  describe: Tábua presa na parede para apoiar objetos.
  sentence: Enverga quando o peso é demais.
  phrase: Fiquei na ponta dos pés para alcançar a…
  answers:
    location: na parede
    function: para apoiar objetos
    material: de madeira
    shape: retangular

cabinet:
  text: armário
  gender: m
  article: o
  syllables: 3
  firstSound: a
  lastSound: u
  rhyme: aquário
  describe: Móvel com portas onde fica a louça.
  sentence: Na cozinha, vai em cima da pia.
  phrase: Enxuguei os pratos e guardei no…
  answers:
    category: um móvel
    function: para guardar a louça
    location: na cozinha
    parts: portas e prateleiras

closet:
  text: guarda-roupa
  gender: m
  article: o
  accepted: [armário, roupeiro, closet]
  syllables: 4
  firstSound: g
  lastSound: a
  rhyme: poupa
  describe: Móvel do quarto, cheio de cabides.
  sentence: Os cobertores ficam na parte de cima.
  phrase: Pendurei os vestidos dentro do…
  answers:
    category: um móvel
    location: no quarto
    goesWith: com cabides
    parts: portas e prateleiras

coat-rack:
  text: cabideiro
  gender: m
  article: o
  accepted: [mancebo, cabide]
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: dinheiro
  describe: Haste com ganchos para casacos e chapéus.
  sentence: A visita deixa a bolsa nele ao entrar.
  phrase: Cheguei e pendurei o chapéu no…
  answers:
    function: para pendurar roupas
    location: na entrada
    material: de madeira
    parts: haste e ganchos

purse:
  text: bolsa
  gender: f
  article: a
  syllables: 2
  firstSound: b
  lastSound: a
  nearRhyme: moça
  describe: Acessório com alça onde ela leva suas coisas.
  sentence: A chave sempre some lá no fundo.
  phrase: Ela guardou o batom na…
  answers:
    function: para carregar coisas
    material: de couro
    parts: alça e fecho
    wear: no braço

backpack:
  text: mochila
  gender: f
  article: a
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: fila
  describe: Bolsa que se leva nas costas.
  sentence: Vai para a escola cheia de cadernos.
  phrase: O aluno pôs nas costas a…
  answers:
    wear: nas costas
    who: os estudantes
    parts: alças e bolsos
    function: para carregar coisas

wallet:
  text: carteira
  gender: f
  article: a
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: cadeira
  describe: Guarda dinheiro e documentos no bolso.
  sentence: Você abre na hora de pagar.
  phrase: O ladrão bateu a minha…
  answers:
    function: para guardar dinheiro
    material: de couro
    location: no bolso
    action: abre e fecha

briefcase:
  text: maleta
  gender: f
  article: a
  accepted: [pasta, valise]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: caneta
  describe: Estojo rígido com alça, usado por executivos.
  sentence: Nos filmes, vem cheia de dinheiro.
  phrase: O executivo levava os contratos na…
  answers:
    function: para levar documentos
    material: de couro
    who: os executivos
    shape: retangular

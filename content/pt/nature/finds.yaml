nest:
  text: ninho
  gender: m
  article: o
  syllables: 2
  firstSound: n
  lastSound: u
  rhyme: vinho
  describe: Casa de gravetos feita pelo passarinho.
  sentence: Ali os filhotes esperam de bico aberto.
  phrase: O sabiá choca os ovos no…
  answers:
    material: de gravetos
    location: nas árvores
    who: os passarinhos
    function: para chocar os ovos

feather:
  text: pena
  gender: f
  article: a
  accepted: [pluma]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: antena
  describe: Cada peça leve que cobre as aves.
  sentence: Antigamente, servia para escrever.
  phrase: Leve como uma…
  answers:
    source: das aves
    feel: macia
    function: para voar
    shape: comprido

shell:
  text: concha
  gender: f
  article: a
  accepted: [conchinha]
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: colcha
  describe: Casca dura que o mar deixa na areia.
  sentence: As crianças juntam no baldinho.
  phrase: Ouvi o mar dentro de uma…
  answers:
    location: na praia
    feel: dura
    shape: de leque
    source: do mar

web:
  text: teia
  gender: f
  article: a
  accepted: [teia de aranha]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: areia
  describe: Rede de fios finos que prende insetos.
  sentence: Aparece nos cantos da casa fechada.
  phrase: A mosca ficou presa na…
  answers:
    function: para prender insetos
    location: nos cantos
    feel: pegajosa
    material: de fios de seda

rock:
  text: pedra
  gender: f
  article: a
  accepted: [rocha]
  syllables: 2
  firstSound: p
  lastSound: a
  nearRhyme: regra
  describe: Pedaço duro e cinzento do chão.
  sentence: Atirada no lago, vai direto ao fundo.
  phrase: Duro como uma…
  answers:
    feel: dura
    color: cinza
    location: no chão
    function: para construir muros

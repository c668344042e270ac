bottle:
  text: garrafa
  gender: f
  article: a
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: girafa
  describe: Recipiente de vidro com gargalo.
  sentence: O náufrago manda mensagem dentro de uma.
  phrase: Tirei a rolha da…
  answers:
    material: de vidro
    function: para guardar bebidas
    parts: gargalo e tampa
    color: verde

jar:
  text: pote
  gender: m
  article: o
  accepted: [vidro, frasco]
  syllables: 2
  firstSound: p
  lastSound: i
  rhyme: serrote
  describe: Recipiente de boca larga, com tampa de rosca.
  sentence: A geleia acaba e ele guarda temperos.
  phrase: Foi com muita sede ao…
  answers:
    function: para guardar alimentos
    location: na despensa
    color: transparente
    shape: de cilindro

can:
  text: lata
  gender: f
  article: a
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: batata
  describe: Embalagem de metal para conservas.
  sentence: Vazia, vai para a reciclagem.
  phrase: Apertados como sardinha em…
  answers:
    material: de metal
    shape: de cilindro
    function: para conservar a comida
    goesWith: com abridor

thermos:
  text: garrafa térmica
  gender: f
  article: a
  accepted: [térmica]
  syllables: 6
  firstSound: g
  lastSound: a
  describe: Recipiente que mantém o café quente por horas.
  sentence: O gaúcho leva junto com a cuia.
  phrase: Coei o café direto na…
  answers:
    function: para manter o calor
    goesWith: com café
    shape: de cilindro
    parts: tampa e alças

foil:
  text: papel-alumínio
  gender: m
  article: o
  accepted: [alumínio]
  syllables: 6
  firstSound: p
  lastSound: u
  rhyme: condomínio
  describe: Folha prateada que embrulha alimentos.
  sentence: Você tira no fim para a carne dourar.
  phrase: Cubra a assadeira com…
  answers:
    color: prateado
    function: para cobrir o assado
    shape: de rolo
    location: na cozinha

paper-towels:
  text: papel-toalha
  gender: m
  article: o
  syllables: 5
  firstSound: p
  lastSound: a
  rhyme: medalha
  describe: Rolo de folhas absorventes da cozinha.
  sentence: Você puxa uma folha quando algo derrama.
  phrase: Escorra a fritura no…
  answers:
    function: para secar a gordura
    shape: de rolo
    location: na cozinha
    color: branco

ketchup:
  text: ketchup
  gender: m
  article: o
  accepted: [catchup]
  syllables: 3
  firstSound: k
  lastSound: i
  describe: Molho vermelho e adocicado das lanchonetes.
  sentence: Vem em sachê com a batata frita.
  phrase: Maionese, mostarda e…
  answers:
    category: um molho
    color: vermelho
    material: de tomate
    goesWith: com batata frita

mustard:
  text: mostarda
  gender: f
  article: a
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: guarda
  describe: Molho amarelo e picante para lanches.
  sentence: Você espreme a bisnaga sobre a salsicha.
  phrase: Salada com molho de mel e…
  answers:
    category: um molho
    color: amarelo
    taste: picante
    goesWith: com salsicha

salt:
  text: sal
  gender: m
  article: o
  accepted: [saleiro]
  syllables: 1
  firstSound: s
  lastSound: u
  rhyme: jornal
  describe: Tempero branco que vem do mar.
  sentence: Em excesso, faz a pressão subir.
  phrase: Ponha uma pitada de…
  answers:
    category: um tempero
    color: branco
    source: do mar
    goesWith: com pimenta

pepper:
  text: pimenta
  gender: f
  article: a
  accepted: [pimenta-do-reino]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: quarenta
  describe: Tempero ardido de grãos pretos.
  sentence: Moída na hora, faz espirrar.
  phrase: Tempere com sal e…
  answers:
    category: um tempero
    taste: picante
    color: preto
    prepare: moendo

jam:
  text: geleia
  gender: f
  article: a
  syllables: 3
  firstSound: ʒ
  lastSound: a
  rhyme: ideia
  describe: Doce de fruta para passar no pão.
  sentence: O vidro fica na mesa do café.
  phrase: Torrada com manteiga e…
  answers:
    material: de fruta e açúcar
    taste: doce
    goesWith: com torrada
    feel: pegajosa

peanut-butter:
  text: pasta de amendoim
  gender: f
  article: a
  accepted: [creme de amendoim]
  syllables: 7
  firstSound: p
  lastSound: ĩ
  rhyme: jardim
  describe: Tem gosto de paçoca e se passa no pão.
  sentence: Quem malha come às colheradas.
  phrase: Americano come pão com geleia e…
  answers:
    color: marrom
    feel: pegajosa
    taste: de paçoca
    goesWith: com pão

oil:
  text: azeite
  gender: m
  article: o
  accepted: [óleo, azeite de oliva]
  syllables: 3
  firstSound: a
  lastSound: i
  rhyme: leite
  describe: Líquido dourado, extravirgem, que tempera a salada.
  sentence: Você rega o bacalhau com ele.
  phrase: Regue com um fio de…
  answers:
    function: para temperar
    color: dourado
    goesWith: com salada
    location: na cozinha

pot:
  text: panela
  gender: f
  article: a
  accepted: [caldeirão, caçarola]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: janela
  describe: Recipiente fundo onde se faz a comida.
  sentence: Pode ser de barro ou de pressão.
  phrase: O arroz grudou no fundo da…
  answers:
    function: para cozinhar
    material: de alumínio
    location: no fogão
    goesWith: com tampa

pan:
  text: frigideira
  gender: f
  article: a
  syllables: 4
  firstSound: f
  lastSound: a
  rhyme: cadeira
  describe: Panela rasa de cabo comprido.
  sentence: Nela você faz tapioca e omelete.
  phrase: Quebrei o ovo direto na…
  answers:
    function: para dourar bifes
    location: no fogão
    shape: redondo e raso
    goesWith: com óleo

kettle:
  text: chaleira
  gender: f
  article: a
  syllables: 3
  firstSound: ʃ
  lastSound: a
  rhyme: cadeira
  describe: Vasilha com bico para ferver água.
  sentence: Solta vapor e apita no fogão.
  phrase: A água ferveu na…
  answers:
    function: para ferver água
    location: no fogão
    parts: bico, alça e tampa
    noise: um apito

lid:
  text: tampa
  gender: f
  article: a
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: rampa
  describe: Peça que cobre a panela.
  sentence: Você levanta para espiar o arroz.
  phrase: Toda panela tem sua…
  answers:
    function: para cobrir a panela
    shape: redondo
    material: de metal
    location: na cozinha

colander:
  text: escorredor
  gender: m
  article: o
  syllables: 4
  firstSound: e
  lastSound: r
  rhyme: amor
  describe: Bacia furada que separa a água do macarrão.
  sentence: Também serve para lavar verduras.
  phrase: Despeje o macarrão cozido no…
  answers:
    function: para tirar a água
    appearance: tem furinhos
    goesWith: com macarrão
    location: na pia

cutting-board:
  text: tábua
  gender: f
  article: a
  accepted: [tábua de carne]
  syllables: 2
  firstSound: t
  lastSound: a
  nearRhyme: água
  describe: Placa de madeira onde se cortam alimentos.
  sentence: Fica toda riscada de faca.
  phrase: Piquei a cebola em cima da…
  answers:
    function: para picar alimentos
    material: de madeira
    goesWith: com faca
    shape: retangular

rolling-pin:
  text: rolo
  gender: m
  article: o
  accepted: [rolo de macarrão]
  syllables: 2
  firstSound: r
  lastSound: u
  rhyme: bolo
  describe: Cilindro de madeira que afina a massa.
  sentence: Você enfarinha antes de fazer pastel.
  phrase: Abra a massa com o…
  answers:
    function: para abrir a massa
    material: de madeira
    shape: de cilindro
    goesWith: com farinha

measuring-cup:
  text: copo medidor
  gender: m
  article: o
  accepted: [medidor]
  syllables: 5
  firstSound: k
  lastSound: r
  rhyme: amor
  describe: Jarrinha com marcas que mostram a quantidade.
  sentence: Ajuda a acertar o leite da receita.
  phrase: Confira os duzentos mililitros no…
  answers:
    function: para acertar a quantidade
    appearance: tem riscos e números
    material: de vidro
    location: na cozinha

oven-mitt:
  text: luva térmica
  gender: f
  article: a
  accepted: [luva, luva de cozinha]
  syllables: 5
  firstSound: l
  lastSound: a
  describe: Protege a mão do calor do forno.
  sentence: Fica pendurada ao lado do fogão.
  phrase: Para pegar a assadeira, calce a…
  answers:
    function: para evitar queimaduras
    wear: nas mãos
    feel: acolchoada
    material: de tecido

apron:
  text: avental
  gender: m
  article: o
  syllables: 3
  firstSound: a
  lastSound: u
  rhyme: sal
  describe: Protege a roupa de quem cozinha.
  sentence: Você amarra com um laço nas costas.
  phrase: Para cozinhar, amarrei o…
  answers:
    function: para proteger a roupa
    who: o cozinheiro
    material: de tecido
    parts: alças e bolsos

timer:
  text: cronômetro
  gender: m
  article: o
  accepted: [timer, temporizador]
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: termômetro
  describe: Aparelho que conta os minutos e avisa.
  sentence: Toca na hora de tirar o bolo.
  phrase: Marquei o tempo no…
  answers:
    function: para marcar o tempo
    noise: um toque alto
    location: na cozinha
    parts: ponteiro e números

wheelbarrow:
  text: carrinho de mão
  gender: m
  article: o
  accepted: [carriola, carrinho]
  syllables: 5
  firstSound: k
  lastSound: ãw
  rhyme: pão
  describe: Caçamba de uma roda só, que você empurra.
  sentence: Leva terra de um lado a outro do quintal.
  phrase: O pedreiro leva areia no…
  answers:
    function: para levar carga
    parts: caçamba e roda
    who: o pedreiro
    location: na obra

rake:
  text: rastelo
  gender: m
  article: o
  accepted: [ancinho, ciscador]
  syllables: 3
  firstSound: r
  lastSound: u
  rhyme: martelo
  describe: Vassoura de dentes para juntar folhas.
  sentence: Deixa o gramado limpo depois da ventania.
  phrase: Juntei as folhas secas com o…
  answers:
    function: para juntar folhas
    parts: cabo e dentes
    who: o jardineiro
    location: no jardim

shovel:
  text: pá
  gender: f
  article: a
  syllables: 1
  firstSound: p
  lastSound: a
  rhyme: sofá
  describe: Ferramenta larga para cavar e tirar terra.
  sentence: O pedreiro enche o carrinho com ela.
  phrase: Cavei o buraco com a…
  answers:
    category: uma ferramenta
    function: para cavar
    material: de metal e madeira
    location: na obra

hose:
  text: mangueira
  gender: f
  article: a
  accepted: [borracha]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: cadeira
  describe: Tubo comprido e flexível que leva água.
  sentence: Quando dobra, a água para de sair.
  phrase: Lavei a calçada com a…
  answers:
    function: para molhar as plantas
    shape: comprido e fino
    goesWith: com torneira
    location: no quintal

watering-can:
  text: regador
  gender: m
  article: o
  syllables: 3
  firstSound: r
  lastSound: r
  rhyme: amor
  describe: Balde com bico para molhar as plantas.
  sentence: Faz uma chuvinha sobre a horta.
  phrase: Molhei as flores com o…
  answers:
    function: para molhar as plantas
    parts: alça e bico
    location: no jardim
    who: o jardineiro

lawn-mower:
  text: cortador de grama
  gender: m
  article: o
  accepted: [cortador]
  syllables: 6
  firstSound: k
  lastSound: a
  rhyme: cama
  describe: Máquina de empurrar que apara o jardim.
  sentence: Deixa no ar um cheiro de mato fresco.
  phrase: O jardineiro ligou o…
  answers:
    function: para aparar o jardim
    noise: um ronco
    who: o jardineiro
    parts: motor, lâmina e rodas

fence:
  text: cerca
  gender: f
  article: a
  accepted: [cercado]
  syllables: 2
  firstSound: s
  lastSound: a
  nearRhyme: perda
  describe: Fileira de ripas em volta do terreno.
  sentence: Marca a divisa com o vizinho.
  phrase: O boi pulou a…
  answers:
    function: para fechar o terreno
    material: de madeira
    color: branco
    location: no quintal

gate:
  text: portão
  gender: m
  article: o
  syllables: 2
  firstSound: p
  lastSound: ãw
  rhyme: pão
  describe: Grade que se abre na entrada do quintal.
  sentence: Antigamente, era ali que se namorava.
  phrase: O carteiro bateu palmas no…
  answers:
    location: na entrada
    material: de ferro
    action: abre e fecha
    goesWith: com cadeado

bench:
  text: banco
  gender: m
  article: o
  accepted: [banco de praça]
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: branco
  describe: Assento comprido dos parques e jardins.
  sentence: Ali os aposentados conversam à sombra.
  phrase: No parque, sentei num…
  answers:
    function: para sentar
    location: no parque
    material: de madeira
    shape: comprido

flowerpot:
  text: vaso de planta
  gender: m
  article: o
  accepted: [vaso]
  syllables: 5
  firstSound: v
  lastSound: a
  rhyme: garganta
  describe: Pote de barro cheio de terra.
  sentence: O pratinho embaixo leva areia contra a dengue.
  phrase: Pus terra e a muda no…
  answers:
    material: de barro
    function: para cultivar flores
    location: na varanda
    goesWith: com terra

birdhouse:
  text: casa de passarinho
  gender: f
  article: a
  accepted: [casinha de passarinho, casinha]
  syllables: 7
  firstSound: k
  lastSound: u
  rhyme: vinho
  describe: Abrigo de madeira onde as aves fazem ninho.
  sentence: A entrada é só um buraquinho redondo.
  phrase: Para os canários, pendurei na árvore uma…
  answers:
    material: de madeira
    location: no jardim
    who: as aves
    parts: telhado e poleiro

rose:
  text: rosa
  gender: f
  article: a
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: gostosa
  describe: Flor perfumada, com espinhos no caule.
  sentence: Os apaixonados dão às dúzias.
  phrase: O cravo brigou com a…
  answers:
    category: uma flor
    color: vermelho
    parts: pétalas e espinhos
    smell: perfumado

tulip:
  text: tulipa
  gender: f
  article: a
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: pipa
  describe: Flor em forma de taça, símbolo da Holanda.
  sentence: Nasce de um bulbo e gosta de frio.
  phrase: A flor da Holanda é a…
  answers:
    category: uma flor
    shape: de taça
    source: da Holanda
    color: vermelho

sunflower:
  text: girassol
  gender: m
  article: o
  syllables: 3
  firstSound: ʒ
  lastSound: u
  rhyme: farol
  describe: Flor grande e amarela que acompanha a luz.
  sentence: Suas sementes dão óleo de cozinha.
  phrase: Papagaio come semente de…
  answers:
    category: uma flor
    color: amarelo
    action: acompanha a luz
    location: no campo

daisy:
  text: margarida
  gender: f
  article: a
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: comida
  describe: Flor de pétalas brancas e miolo amarelo.
  sentence: Os apaixonados arrancam pétala por pétala.
  phrase: Brinquei de bem-me-quer com uma…
  answers:
    category: uma flor
    color: branco e amarelo
    location: no jardim
    parts: pétalas e miolo

dandelion:
  text: dente-de-leão
  gender: m
  article: o
  syllables: 5
  firstSound: d
  lastSound: ãw
  rhyme: pão
  describe: Flor que vira um pompom de soprar.
  sentence: Suas sementinhas voam com o vento.
  phrase: Fiz um pedido e soprei o…
  answers:
    category: uma flor
    feel: fofa
    shape: redondo
    location: no campo

cactus:
  text: cacto
  gender: m
  article: o
  accepted: [mandacaru]
  syllables: 2
  firstSound: k
  lastSound: u
  rhyme: pacto
  describe: Planta do deserto, cheia de espinhos.
  sentence: Vive bem com pouquíssima água.
  phrase: Espetei o dedo no espinho do…
  answers:
    category: uma planta
    location: no deserto
    feel: espinhosa
    color: verde

grass:
  text: grama
  gender: f
  article: a
  accepted: [capim, gramado]
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: cama
  describe: Planta baixinha que forra o jardim.
  sentence: É gostoso andar descalço nela.
  phrase: É proibido pisar na…
  answers:
    category: uma planta
    color: verde
    location: no jardim
    size: baixinho

fern:
  text: samambaia
  gender: f
  article: a
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: praia
  describe: Planta de folhas longas e rendadas.
  sentence: Fica pendurada na varanda da avó.
  phrase: No xaxim, plantei uma…
  answers:
    category: uma planta
    color: verde
    location: na varanda
    appearance: tem folhas rendadas

clover:
  text: trevo
  gender: m
  article: o
  accepted: [trevo de quatro folhas]
  syllables: 2
  firstSound: t
  lastSound: u
  rhyme: relevo
  describe: Plantinha verde que dá sorte.
  sentence: Quem acha um guarda na carteira.
  phrase: Para dar sorte, ferradura e…
  answers:
    category: uma planta
    color: verde
    function: para dar sorte
    location: no gramado

bamboo:
  text: bambu
  gender: m
  article: o
  accepted: [taquara]
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: peru
  describe: Planta alta, de caule oco com gomos.
  sentence: Dá uma boa vara de pescar.
  phrase: O panda come broto de…
  answers:
    category: uma planta
    shape: comprido e fino
    parts: vários gomos
    action: verga com o vento

hay:
  text: feno
  gender: m
  article: o
  accepted: [palha]
  syllables: 2
  firstSound: f
  lastSound: u
  rhyme: pequeno
  describe: Capim seco, amarrado para alimentar os animais.
  sentence: Fica empilhado no celeiro.
  phrase: O cavalo comeu um fardo de…
  answers:
    material: de capim seco
    function: para alimentar o gado
    location: na fazenda
    color: dourado

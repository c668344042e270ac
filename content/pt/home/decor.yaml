clock:
  text: relógio
  gender: m
  article: o
  accepted: [relógio de parede]
  syllables: 3
  firstSound: r
  lastSound: u
  nearRhyme: negócio
  describe: Tem ponteiros e marca as horas.
  sentence: Atrasa quando a pilha fica fraca.
  phrase: Vi as horas no…
  answers:
    function: para ver as horas
    parts: ponteiros e números
    shape: redondo
    location: na cozinha

candle:
  text: vela
  gender: f
  article: a
  syllables: 2
  firstSound: v
  lastSound: a
  rhyme: panela
  describe: Bastão de cera com pavio.
  sentence: Na igreja, muitas ardem junto ao altar.
  phrase: Faltou luz, acendi uma…
  answers:
    material: de cera
    function: para iluminar
    action: queima e derrete
    goesWith: com fósforos

vase:
  text: vaso
  gender: m
  article: o
  accepted: [jarro]
  syllables: 2
  firstSound: v
  lastSound: u
  rhyme: atraso
  describe: Peça de porcelana para pôr flores.
  sentence: Enfeita o centro da mesa.
  phrase: Pus as flores no…
  answers:
    function: para pôr flores
    material: de porcelana
    location: na sala
    color: azul e branco

rug:
  text: tapete
  gender: m
  article: o
  syllables: 3
  firstSound: t
  lastSound: i
  rhyme: sorvete
  describe: Peça de tecido que cobre o chão.
  sentence: Os persas são os mais famosos.
  phrase: Varreu a sujeira para debaixo do…
  answers:
    location: no chão
    shape: retangular
    feel: macia
    function: para enfeitar

curtains:
  text: cortina
  gender: f
  article: a
  accepted: [cortinas]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: piscina
  describe: Pano pendurado que cobre a janela.
  sentence: Balança quando o vento entra.
  phrase: No varão da janela, pendurei a…
  answers:
    location: na janela
    material: de tecido
    function: para barrar a luz
    action: abre e fecha

blinds:
  text: persiana
  gender: f
  article: a
  syllables: 4
  firstSound: p
  lastSound: a
  rhyme: banana
  describe: Cortina de lâminas finas.
  sentence: É comum nas janelas de escritório.
  phrase: Puxei a cordinha e subi a…
  answers:
    location: na janela
    parts: lâminas e cordinha
    function: para barrar a luz
    action: sobe e desce

frame:
  text: porta-retrato
  gender: m
  article: o
  accepted: [moldura, porta-retratos]
  syllables: 5
  firstSound: p
  lastSound: u
  rhyme: gato
  describe: Quadrinho de mesa que exibe uma foto.
  sentence: Mostra os netos na estante da sala.
  phrase: Pus a nossa foto num…
  answers:
    function: para mostrar fotos
    location: na estante
    shape: retangular
    material: de madeira e vidro

grandfather-clock:
  text: relógio de pêndulo
  gender: m
  article: o
  accepted: [relógio, carrilhão]
  syllables: 7
  firstSound: r
  lastSound: u
  describe: Móvel alto e antigo que bate as horas.
  sentence: O avô dava corda nele toda semana.
  phrase: No casarão, ouvi as badaladas do…
  answers:
    function: para ver as horas
    noise: badaladas
    material: de madeira
    size: muito alto

hourglass:
  text: ampulheta
  gender: f
  article: a
  syllables: 4
  firstSound: ã
  lastSound: a
  rhyme: caneta
  describe: Marca o tempo com areia caindo.
  sentence: Você vira para começar a contar.
  phrase: A areia escorre dentro da…
  answers:
    function: para marcar o tempo
    material: de vidro e areia
    appearance: tem cintura fina
    when: em jogos

matches:
  text: fósforos
  gender: m
  article: os
  accepted: [fósforo, caixa de fósforos]
  syllables: 3
  firstSound: f
  lastSound: s
  describe: Palitos que você risca para fazer fogo.
  sentence: Ficam guardados perto do fogão.
  phrase: Para acender a vela, risquei dois…
  answers:
    function: para acender o fogo
    material: de madeira
    parts: palito e cabeça
    location: na cozinha

lighter:
  text: isqueiro
  gender: m
  article: o
  syllables: 3
  firstSound: i
  lastSound: u
  rhyme: dinheiro
  describe: Acendedor de bolso, a gás.
  sentence: Você gira a rodinha e sai a chama.
  phrase: Acendeu o cigarro com o…
  answers:
    function: para acender o fogo
    location: no bolso
    who: os fumantes
    material: de plástico

ashtray:
  text: cinzeiro
  gender: m
  article: o
  syllables: 3
  firstSound: s
  lastSound: u
  rhyme: dinheiro
  describe: Pratinho onde se apaga o cigarro.
  sentence: Antigamente, havia um em toda mesa de bar.
  phrase: Apagou o cigarro no…
  answers:
    who: os fumantes
    shape: redondo
    smell: de fumaça
    function: para apagar o cigarro

wreath:
  text: guirlanda
  gender: f
  article: a
  accepted: [coroa de Natal]
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: varanda
  describe: Enfeite redondo de ramos, pendurado na porta.
  sentence: Recebe as visitas em dezembro.
  phrase: Enfeitei a porta com uma…
  answers:
    location: na porta
    shape: de argola
    when: em dezembro
    parts: ramos e laço

birdcage:
  text: gaiola
  gender: f
  article: a
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: bola
  describe: Casinha de grades para passarinho.
  sentence: Você troca a água e o alpiste todo dia.
  phrase: O canário fugiu da…
  answers:
    material: de arame
    parts: grades e poleiro
    who: os passarinhos
    location: na varanda

aquarium:
  text: aquário
  gender: m
  article: o
  syllables: 3
  firstSound: a
  lastSound: u
  rhyme: armário
  describe: Caixa de vidro onde vivem peixes.
  sentence: Olhar as bolhinhas subindo acalma.
  phrase: O peixinho dourado nada no…
  answers:
    function: para criar peixes
    material: de vidro
    location: na sala
    shape: retangular

suitcase:
  text: mala
  gender: f
  article: a
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: sala
  describe: Leva as roupas na viagem.
  sentence: Na volta, é sempre mais difícil de fechar.
  phrase: Vou viajar, já arrumei a…
  answers:
    function: para levar roupas
    when: em viagens
    parts: alça e rodinhas
    location: no aeroporto

tire:
  text: pneu
  gender: m
  article: o
  syllables: 1
  firstSound: p
  lastSound: u
  rhyme: museu
  describe: Parte de borracha da roda.
  sentence: Você calibra no posto.
  phrase: Passei num prego e furou o…
  answers:
    material: de borracha
    shape: redondo
    color: preto
    location: no carro

steering-wheel:
  text: volante
  gender: m
  article: o
  accepted: [direção]
  syllables: 3
  firstSound: v
  lastSound: i
  rhyme: elefante
  describe: Aro que o motorista gira nas curvas.
  sentence: A buzina fica bem no meio.
  phrase: Mantenha as duas mãos no…
  answers:
    function: para guiar
    location: no carro
    shape: redondo
    who: os motoristas

traffic-light:
  text: semáforo
  gender: m
  article: o
  accepted: [sinal, farol, sinaleira]
  syllables: 4
  firstSound: s
  lastSound: u
  describe: Três luzes que controlam o trânsito.
  sentence: No vermelho, todo mundo para.
  phrase: No cruzamento, ficou verde o…
  answers:
    function: para controlar o trânsito
    color: vermelho, amarelo e verde
    location: no cruzamento
    parts: três luzes

gas-pump:
  text: bomba de gasolina
  gender: f
  article: a
  accepted: [bomba, bomba de combustível]
  syllables: 7
  firstSound: b
  lastSound: a
  rhyme: piscina
  describe: Máquina do posto que enche o tanque.
  sentence: O visor mostra os litros e o preço.
  phrase: O frentista puxou a mangueira da…
  answers:
    function: para abastecer
    location: no posto
    who: o frentista
    parts: mangueira e visor

traffic-cone:
  text: cone
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: telefone
  describe: Sinalizador de trânsito, laranja e pontudo.
  sentence: Avisa que há obra na pista.
  phrase: Na baliza, derrubei o…
  answers:
    function: para desviar o trânsito
    color: laranja e branco
    location: na estrada
    material: de plástico

map:
  text: mapa
  gender: m
  article: o
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: capa
  describe: Desenho que mostra ruas, estradas e cidades.
  sentence: Viajava dobrado no porta-luvas.
  phrase: O tesouro está marcado no…
  answers:
    function: para achar o caminho
    material: de papel
    when: em viagens
    who: os turistas

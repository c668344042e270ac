house:
  text: casa
  gender: f
  article: a
  accepted: [sobrado]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: brasa
  describe: Construção onde mora uma família.
  sentence: É bom voltar para ela depois da viagem.
  phrase: Roupa suja se lava em…
  answers:
    function: para morar
    parts: sala, quartos e cozinha
    location: no bairro
    material: de tijolos

church:
  text: igreja
  gender: f
  article: a
  accepted: [capela]
  syllables: 3
  firstSound: i
  lastSound: a
  rhyme: cerveja
  describe: Prédio com torre e cruz, onde se reza.
  sentence: O sino chama os fiéis no domingo.
  phrase: O padre reza a missa na…
  answers:
    happens: missas e casamentos
    parts: torre, sino e altar
    who: os fiéis
    location: na praça

hospital:
  text: hospital
  gender: m
  article: o
  accepted: [pronto-socorro]
  syllables: 3
  firstSound: o
  lastSound: u
  rhyme: sal
  describe: Prédio onde os doentes ficam internados.
  sentence: Tem horário certo para as visitas.
  phrase: A ambulância correu para o…
  answers:
    happens: exames e cirurgias
    who: os pacientes
    function: para tratar doenças
    goesWith: com ambulância

factory:
  text: fábrica
  gender: f
  article: a
  accepted: [indústria]
  syllables: 3
  firstSound: f
  lastSound: a
  nearRhyme: prática
  describe: Prédio com chaminés onde trabalham operários.
  sentence: O apito avisa a troca de turno.
  phrase: O operário trabalha na…
  answers:
    who: os operários
    parts: máquinas e chaminés
    function: para produzir mercadorias
    size: enorme

gas-station:
  text: posto
  gender: m
  article: o
  accepted: [posto de gasolina]
  syllables: 2
  firstSound: p
  lastSound: u
  rhyme: rosto
  describe: Lugar onde se abastece o carro.
  sentence: Ali você também calibra os pneus.
  phrase: O frentista trabalha no…
  answers:
    function: para abastecer
    location: na estrada
    who: os motoristas
    smell: de combustível

garage:
  text: garagem
  gender: f
  article: a
  syllables: 3
  firstSound: g
  lastSound: ẽ
  rhyme: viagem
  describe: Parte da casa onde fica o carro.
  sentence: O portão abre com controle remoto.
  phrase: Guardei o carro na…
  answers:
    function: para guardar o carro
    location: ao lado da casa
    parts: portão e vagas
    who: os motoristas

barn:
  text: celeiro
  gender: m
  article: o
  accepted: [galpão, paiol]
  syllables: 3
  firstSound: s
  lastSound: u
  rhyme: dinheiro
  describe: Construção da fazenda que guarda grãos e feno.
  sentence: Fica cheio depois da colheita.
  phrase: O feno fica guardado no…
  answers:
    location: na fazenda
    function: para guardar a colheita
    material: de madeira
    color: vermelho

cabin:
  text: cabana
  gender: f
  article: a
  accepted: [chalé]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: banana
  describe: Casinha rústica de troncos, no meio do mato.
  sentence: É o refúgio de quem sobe a serra.
  phrase: Só quero um amor e uma…
  answers:
    material: de madeira
    location: na floresta
    size: pequeno
    goesWith: com lareira

igloo:
  text: iglu
  gender: m
  article: o
  syllables: 2
  firstSound: i
  lastSound: u
  rhyme: bambu
  describe: Casa redonda feita de blocos de gelo.
  sentence: Protege do vento no Polo Norte.
  phrase: O esquimó mora no…
  answers:
    material: de gelo
    shape: arredondado
    color: branco
    location: no Polo Norte

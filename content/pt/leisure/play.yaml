kite:
  text: pipa
  gender: f
  article: a
  accepted: [papagaio, pandorga, arraia]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: tulipa
  describe: Brinquedo de papel que voa preso na linha.
  sentence: A rabiola dança com o vento.
  phrase: O menino foi empinar…
  answers:
    category: um brinquedo
    location: no céu
    material: de papel e varetas
    goesWith: com vento

yo-yo:
  text: ioiô
  gender: m
  article: o
  syllables: 2
  firstSound: i
  lastSound: o
  rhyme: avô
  describe: Brinquedo que sobe e desce num cordão.
  sentence: Você prende o barbante no dedo.
  phrase: Sobe e desce feito um…
  answers:
    category: um brinquedo
    action: sobe e desce
    shape: redondo
    parts: discos e cordão

teddy-bear:
  text: ursinho
  gender: m
  article: o
  accepted: [urso de pelúcia, urso]
  syllables: 3
  firstSound: u
  lastSound: u
  rhyme: vinho
  describe: Bicho de brinquedo, marrom e fofo.
  sentence: É o companheiro de berço do bebê.
  phrase: A criança dorme abraçada com o…
  answers:
    category: um brinquedo
    feel: fofa
    who: as crianças
    color: marrom

blocks:
  text: cubos
  gender: m
  article: os
  accepted: [blocos]
  syllables: 2
  firstSound: k
  lastSound: s
  rhyme: tubos
  describe: Peças quadradas com letras, para empilhar.
  sentence: A criança faz uma torre e derruba.
  phrase: O bebê empilhou os…
  answers:
    category: um brinquedo
    function: para empilhar
    material: de madeira
    who: as crianças

swing:
  text: balanço
  gender: m
  article: o
  syllables: 3
  firstSound: b
  lastSound: u
  rhyme: descanso
  describe: Assento pendurado em correntes, no parquinho.
  sentence: A criança pede para empurrar mais alto.
  phrase: Empurrei meu neto no…
  answers:
    location: no parquinho
    action: vai e volta
    parts: assento e correntes
    who: as crianças

slide:
  text: escorregador
  gender: m
  article: o
  accepted: [escorrega]
  syllables: 5
  firstSound: e
  lastSound: r
  rhyme: amor
  describe: Rampa lisa para descer sentado.
  sentence: No sol, esquenta e queima as pernas.
  phrase: No parquinho, desceu pelo…
  answers:
    location: no parquinho
    function: para deslizar
    parts: escada e rampa
    who: as crianças

seesaw:
  text: gangorra
  gender: f
  article: a
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: cachorra
  describe: Brinquedo em que um sobe e o outro desce.
  sentence: O mais pesado fica sempre embaixo.
  phrase: Uma criança sobe e outra desce na…
  answers:
    location: no parquinho
    action: sobe e desce
    who: as crianças
    material: de madeira

trampoline:
  text: cama elástica
  gender: f
  article: a
  accepted: [pula-pula, trampolim]
  syllables: 6
  firstSound: k
  lastSound: a
  rhyme: ginástica
  describe: Lona esticada com molas, para saltar.
  sentence: Forma fila nas festas infantis.
  phrase: As crianças saltam na…
  answers:
    function: para saltar
    parts: lona e molas
    shape: redondo
    when: em festas

balloon:
  text: bexiga
  gender: f
  article: a
  accepted: [balão, bola de soprar]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: formiga
  describe: Enfeite de borracha que se enche de ar.
  sentence: Estoura e assusta a festa inteira.
  phrase: Para a festa, enchi mais uma…
  answers:
    when: no aniversário
    material: de borracha
    noise: estouros
    function: para enfeitar

present:
  text: presente
  gender: m
  article: o
  syllables: 3
  firstSound: p
  lastSound: i
  rhyme: pente
  describe: Embrulho com laço que se dá a alguém.
  sentence: No Natal, espera debaixo da árvore.
  phrase: No aniversário, ganhei um…
  answers:
    when: no aniversário
    parts: caixa, papel e laço
    function: para agradar alguém
    source: da loja

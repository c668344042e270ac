nail:
  text: prego
  gender: m
  article: o
  syllables: 2
  firstSound: p
  lastSound: u
  rhyme: cego
  describe: Haste pontuda que se bate na madeira.
  sentence: Segura o quadro na parede.
  phrase: Com o martelo, bati o…
  answers:
    goesWith: com martelo
    material: de aço
    parts: cabeça e ponta
    function: para prender madeira

screw:
  text: parafuso
  gender: m
  article: o
  syllables: 4
  firstSound: p
  lastSound: u
  rhyme: uso
  describe: Parece um prego, mas tem rosca.
  sentence: Entra na parede com uma bucha.
  phrase: Com a chave de fenda, apertei o…
  answers:
    goesWith: com chave de fenda
    parts: cabeça e rosca
    material: de metal
    function: para montar móveis

hinge:
  text: dobradiça
  gender: f
  article: a
  syllables: 4
  firstSound: d
  lastSound: a
  rhyme: preguiça
  describe: Peça de metal que une a porta ao batente.
  sentence: Range quando falta óleo.
  phrase: A porta rangia, então lubrifiquei a…
  answers:
    location: na porta
    material: de metal
    noise: um rangido
    action: abre e fecha

gear:
  text: engrenagem
  gender: f
  article: a
  syllables: 4
  firstSound: ẽ
  lastSound: ẽ
  rhyme: garagem
  describe: Roda com dentes que move as máquinas.
  sentence: Gira encaixada em outra, dentro do relógio.
  phrase: Sou só uma peça da…
  answers:
    action: gira
    parts: vários dentes
    location: nas máquinas
    material: de aço

chain:
  text: corrente
  gender: f
  article: a
  syllables: 3
  firstSound: k
  lastSound: i
  rhyme: pente
  describe: Fileira de elos de metal.
  sentence: Prende a bicicleta ao poste.
  phrase: O elo mais fraco da…
  answers:
    parts: vários elos
    material: de ferro
    goesWith: com cadeado
    function: para prender

rope:
  text: corda
  gender: f
  article: a
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: borda
  describe: Fios grossos e torcidos, para amarrar.
  sentence: Segura a carga do caminhão.
  phrase: Do lado mais fraco arrebenta a…
  answers:
    function: para amarrar
    material: de sisal
    feel: áspera
    shape: comprido

spring:
  text: mola
  gender: f
  article: a
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: bola
  describe: Espiral de aço que encolhe e volta.
  sentence: No sofá velho, sempre escapa uma.
  phrase: Colchão de espuma ou de…
  answers:
    shape: de espiral
    material: de aço
    action: encolhe e volta
    location: no colchão

magnet:
  text: ímã
  gender: m
  article: o
  syllables: 2
  firstSound: i
  lastSound: ã
  nearRhyme: rima
  describe: Peça que atrai o ferro.
  sentence: Segura recados na porta da geladeira.
  phrase: Atrai como um…
  answers:
    action: atrai o ferro
    shape: de ferradura
    location: na geladeira
    material: de metal

brick:
  text: tijolo
  gender: m
  article: o
  syllables: 3
  firstSound: tʃ
  lastSound: u
  rhyme: bolo
  describe: Bloco de barro para levantar paredes.
  sentence: Chega à obra aos milheiros.
  phrase: O pedreiro assentou mais um…
  answers:
    function: para construir muros
    material: de barro
    goesWith: com cimento
    who: o pedreiro

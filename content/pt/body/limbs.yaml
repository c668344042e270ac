shoulder:
  text: ombro
  gender: m
  article: o
  syllables: 2
  firstSound: õ
  lastSound: u
  nearRhyme: tombo
  describe: Junta que liga o braço ao tronco.
  sentence: Ali você pendura a alça da bolsa.
  phrase: Pode chorar no meu…
  answers:
    location: no alto do braço
    category: uma articulação
    shape: arredondado
    action: sobe e desce

arm:
  text: braço
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: laço
  describe: Membro que vai do ombro à mão.
  sentence: É onde se toma a vacina.
  phrase: Disputaram uma queda de…
  answers:
    category: uma parte do corpo
    parts: cotovelo e pulso
    function: para carregar coisas
    shape: comprido

elbow:
  text: cotovelo
  gender: m
  article: o
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: cabelo
  describe: Junta no meio do braço.
  sentence: Dá choque quando bate na quina.
  phrase: Ciúme dá dor de…
  answers:
    category: uma articulação
    location: no meio do braço
    action: dobra
    shape: pontudo

hand:
  text: mão
  gender: f
  article: a
  syllables: 1
  firstSound: m
  lastSound: ãw
  rhyme: pão
  describe: Parte do corpo com palma e cinco dedos.
  sentence: Você acena com ela na despedida.
  phrase: Fecharam negócio com um aperto de…
  answers:
    function: para pegar as coisas
    parts: palma e dedos
    goesWith: com luva
    category: uma parte do corpo

finger:
  text: dedo
  gender: m
  article: o
  accepted: [indicador]
  syllables: 2
  firstSound: d
  lastSound: u
  rhyme: medo
  describe: Cada uma das cinco pontas da mão.
  sentence: Com ele você toca a campainha.
  phrase: Pôs a aliança no…
  answers:
    function: para apontar
    location: na mão
    goesWith: com anel
    parts: unha e juntas

thumb:
  text: polegar
  gender: m
  article: o
  accepted: [dedão]
  syllables: 3
  firstSound: p
  lastSound: r
  rhyme: mar
  describe: O mais grosso dos cinco da mão.
  sentence: Para cima, diz que está tudo bem.
  phrase: Segure entre o indicador e o…
  answers:
    location: na mão
    function: para fazer joinha
    shape: curto e grosso
    parts: unha e juntas

leg:
  text: perna
  gender: f
  article: a
  accepted: [pernas]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: lanterna
  describe: Membro que vai do quadril ao pé.
  sentence: Fica dormente depois de muito tempo cruzada.
  phrase: Deu um passo maior que a…
  answers:
    function: para andar
    parts: coxa, joelho e canela
    goesWith: com calça
    shape: comprido

knee:
  text: joelho
  gender: m
  article: o
  syllables: 3
  firstSound: ʒ
  lastSound: u
  rhyme: espelho
  describe: Junta no meio da perna.
  sentence: Pode doer ao subir escadas.
  phrase: O menino caiu e ralou o…
  answers:
    category: uma articulação
    location: no meio da perna
    action: dobra
    shape: arredondado

foot:
  text: pé
  gender: m
  article: o
  syllables: 1
  firstSound: p
  lastSound: ɛ
  rhyme: café
  describe: Parte do corpo que pisa no chão.
  sentence: Dói dentro do sapato apertado.
  phrase: Dançando, ele pisou no meu…
  answers:
    function: para andar
    parts: sola e dedos
    goesWith: com sapato
    category: uma parte do corpo

toe:
  text: dedão
  gender: m
  article: o
  accepted: [dedo do pé, dedo]
  syllables: 2
  firstSound: d
  lastSound: ãw
  rhyme: pão
  describe: O maior dos cinco, na ponta do pé.
  sentence: É ele que costuma furar a meia.
  phrase: Dei uma topada com o…
  answers:
    location: na ponta do pé
    parts: unha e juntas
    function: para dar equilíbrio
    shape: curto e grosso

heel:
  text: calcanhar
  gender: m
  article: o
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: mar
  describe: Parte de trás do pé.
  sentence: Sapato novo faz bolha ali.
  phrase: O craque deu um passe de…
  answers:
    location: atrás do pé
    function: para apoiar o corpo
    shape: arredondado
    feel: áspera

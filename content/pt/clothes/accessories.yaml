hat:
  text: chapéu
  gender: m
  article: o
  syllables: 2
  firstSound: ʃ
  lastSound: u
  rhyme: céu
  describe: Cobre a cabeça e tem aba em volta.
  sentence: O de palha aparece na festa junina.
  phrase: Essa foi de tirar o…
  answers:
    wear: na cabeça
    parts: copa e aba
    function: para proteger do sol
    material: de feltro

cap:
  text: boné
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: ɛ
  rhyme: café
  describe: Cobre a cabeça, com aba só na frente.
  sentence: Os jovens usam virado para trás.
  phrase: Virou para trás a aba do…
  answers:
    wear: na cabeça
    function: para proteger do sol
    material: de tecido
    color: azul

scarf:
  text: cachecol
  gender: m
  article: o
  accepted: [manta]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: sol
  describe: Faixa de lã que aquece o pescoço.
  sentence: A avó tricota um bem comprido.
  phrase: No frio, enrolo no pescoço um…
  answers:
    wear: no pescoço
    material: de lã
    when: no frio
    shape: comprido

gloves:
  text: luvas
  gender: f
  article: as
  accepted: [luva]
  syllables: 2
  firstSound: l
  lastSound: s
  rhyme: uvas
  describe: Cobrem e aquecem as mãos.
  sentence: O goleiro sempre entra com as dele.
  phrase: Nas mãos, um par de…
  answers:
    wear: nas mãos
    when: no frio
    material: de couro
    parts: cinco dedos

tie:
  text: gravata
  gender: f
  article: a
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: batata
  describe: Tira de tecido com nó no colarinho.
  sentence: Você afrouxa no fim do expediente.
  phrase: Foi de terno e…
  answers:
    wear: no pescoço
    goesWith: com terno
    material: de seda
    when: em casamentos

bow-tie:
  text: gravata-borboleta
  gender: f
  article: a
  syllables: 7
  firstSound: g
  lastSound: a
  rhyme: caneta
  describe: Lacinho preto usado no colarinho.
  sentence: Completa o traje de gala.
  phrase: O garçom usa colete e…
  answers:
    wear: no pescoço
    shape: de laço
    who: o garçom
    color: preto

belt:
  text: cinto
  gender: m
  article: o
  accepted: [cinturão]
  syllables: 2
  firstSound: s
  lastSound: u
  rhyme: quinto
  describe: Tira de couro que segura a calça.
  sentence: Quem emagrece faz mais um furo.
  phrase: A calça caía, então apertei o…
  answers:
    wear: em volta da barriga
    material: de couro
    parts: fivela e furos
    function: para segurar a calça

glasses:
  text: óculos
  gender: m
  article: os
  accepted: [óculos de grau]
  syllables: 3
  firstSound: ɔ
  lastSound: s
  describe: Duas lentes numa armação, para enxergar melhor.
  sentence: Embaçam com o vapor do café.
  phrase: Para ler, preciso dos meus…
  answers:
    function: para enxergar
    wear: no rosto
    parts: lentes e armação
    source: da ótica

sunglasses:
  text: óculos escuros
  gender: m
  article: os
  accepted: [óculos de sol]
  syllables: 6
  firstSound: ɔ
  lastSound: s
  rhyme: muros
  describe: Lentes pretas que protegem da claridade.
  sentence: Os artistas usam como disfarce.
  phrase: Escondeu as olheiras atrás dos…
  answers:
    wear: no rosto
    when: no verão
    color: preto
    parts: lentes e armação

umbrella:
  text: guarda-chuva
  gender: m
  article: o
  accepted: [sombrinha]
  syllables: 4
  firstSound: g
  lastSound: a
  rhyme: luva
  describe: Você abre sobre a cabeça para ficar seco.
  sentence: Vira do avesso na ventania.
  phrase: O tempo fechou, leve o…
  answers:
    parts: cabo e varetas
    when: no temporal
    action: abre e fecha
    function: para ficar seco

button:
  text: botão
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: ãw
  rhyme: pão
  describe: Pecinha redonda com furos que fecha a camisa.
  sentence: Quando cai, pede agulha e linha.
  phrase: Na camisa, preguei um…
  answers:
    shape: redondo
    location: na camisa
    function: para fechar a roupa
    material: de plástico

zipper:
  text: zíper
  gender: m
  article: o
  accepted: [fecho ecler]
  syllables: 2
  firstSound: z
  lastSound: r
  nearRhyme: líder
  describe: Trilho de dentinhos que une a roupa.
  sentence: Às vezes emperra na jaqueta.
  phrase: Vesti a calça e subi o…
  answers:
    action: abre e fecha
    location: na calça
    material: de metal
    parts: dentes e puxador

cloud:
  text: nuvem
  gender: f
  article: a
  syllables: 2
  firstSound: n
  lastSound: ẽ
  nearRhyme: ferrugem
  describe: Parece algodão flutuando no céu.
  sentence: Fica escura antes de chover.
  phrase: O sol se escondeu atrás da…
  answers:
    location: no céu
    color: branco
    material: de vapor de água
    action: traz chuva

rain:
  text: chuva
  gender: f
  article: a
  accepted: [temporal]
  syllables: 2
  firstSound: ʃ
  lastSound: a
  rhyme: luva
  describe: Água que cai do céu.
  sentence: Deixa um cheiro de terra molhada.
  phrase: Pode tirar o cavalinho da…
  answers:
    source: das nuvens
    action: molha tudo
    material: de gotas de água
    goesWith: com trovão

rainbow:
  text: arco-íris
  gender: m
  article: o
  syllables: 4
  firstSound: a
  lastSound: s
  rhyme: pires
  describe: Faixa de sete cores no céu.
  sentence: Aparece quando o sol encontra a chuva.
  phrase: Tem pote de ouro no fim do…
  answers:
    color: várias cores
    location: no céu
    when: depois da chuva
    shape: curvo

lightning:
  text: raio
  gender: m
  article: o
  accepted: [relâmpago]
  syllables: 2
  firstSound: r
  lastSound: u
  rhyme: maio
  describe: Descarga elétrica que risca o céu.
  sentence: Logo depois vem o trovão.
  phrase: Na tempestade, caiu um…
  answers:
    location: no céu
    when: no temporal
    goesWith: com trovão
    shape: de zigue-zague

tornado:
  text: tornado
  gender: m
  article: o
  accepted: [furacão, redemoinho, ciclone]
  syllables: 3
  firstSound: t
  lastSound: u
  rhyme: telhado
  describe: Funil de vento que gira e destrói.
  sentence: Arranca árvores por onde passa.
  phrase: A casa foi levada pelo vento do…
  answers:
    shape: de funil
    action: gira
    material: de vento
    when: no temporal

snowflake:
  text: floco de neve
  gender: m
  article: o
  accepted: [neve, floco]
  syllables: 5
  firstSound: f
  lastSound: i
  rhyme: leve
  describe: Cristalzinho de gelo que cai do céu.
  sentence: Derrete assim que toca a mão.
  phrase: Do céu gelado caiu, branquinho, um…
  answers:
    material: de gelo
    shape: de estrela
    when: no frio
    size: minúsculo

snowman:
  text: boneco de neve
  gender: m
  article: o
  syllables: 6
  firstSound: b
  lastSound: i
  rhyme: leve
  describe: Figura gelada com nariz de cenoura.
  sentence: Derrete quando o sol aparece.
  phrase: Pus a cenoura no nariz do…
  answers:
    color: branco
    when: no frio
    parts: três bolas
    who: as crianças

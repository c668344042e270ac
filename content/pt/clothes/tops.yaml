shirt:
  text: camisa
  gender: f
  article: a
  accepted: [camisa social]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: brisa
  describe: Roupa com colarinho, mangas e botões.
  sentence: Vai bem passada por baixo do paletó.
  phrase: Abotoei o colarinho da…
  answers:
    category: uma roupa
    parts: gola, mangas e botões
    goesWith: com gravata
    material: de algodão

t-shirt:
  text: camiseta
  gender: f
  article: a
  accepted: [blusa, camisa]
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: caneta
  describe: Roupa leve de malha, com manga curta.
  sentence: É a peça básica do dia a dia.
  phrase: Fui caminhar de tênis, bermuda e…
  answers:
    category: uma roupa
    material: de algodão
    goesWith: com bermuda
    color: verde

sweater:
  text: suéter
  gender: m
  article: o
  accepted: [blusa de lã, blusão, pulôver, malha]
  syllables: 3
  firstSound: s
  lastSound: r
  nearRhyme: repórter
  describe: Agasalho de tricô que se veste pela cabeça.
  sentence: Sai da gaveta quando o inverno chega.
  phrase: Tricotei a gola e as mangas do…
  answers:
    category: uma roupa
    when: no frio
    feel: macia
    color: vermelho

coat:
  text: casaco
  gender: m
  article: o
  accepted: [sobretudo]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: macaco
  describe: Agasalho comprido, abotoado na frente.
  sentence: Vai por cima de toda a roupa.
  phrase: Vai esfriar, leve um…
  answers:
    category: uma roupa
    when: no frio
    parts: gola, mangas e botões
    material: de lã

vest:
  text: colete
  gender: m
  article: o
  syllables: 3
  firstSound: k
  lastSound: i
  rhyme: tapete
  describe: Peça cavada, usada por cima da camisa.
  sentence: O noivo usa por baixo do paletó.
  phrase: Três peças são calça, paletó e…
  answers:
    category: uma roupa
    wear: sobre a camisa
    who: o garçom
    color: cinza

suit:
  text: terno
  gender: m
  article: o
  syllables: 2
  firstSound: t
  lastSound: u
  rhyme: inverno
  describe: Conjunto de paletó e calça.
  sentence: O advogado veste para a audiência.
  phrase: A gravata combina com o…
  answers:
    parts: paletó e calça
    goesWith: com gravata
    when: em casamentos
    source: do alfaiate

robe:
  text: roupão
  gender: m
  article: o
  accepted: [robe]
  syllables: 2
  firstSound: r
  lastSound: ãw
  rhyme: pão
  describe: Veste felpuda de amarrar, para depois do banho.
  sentence: No hotel, fica pendurado no banheiro.
  phrase: Saí do banho e vesti o…
  answers:
    when: depois do banho
    feel: felpuda
    parts: faixa e bolsos
    goesWith: com pantufas

pajamas:
  text: pijama
  gender: m
  article: o
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: cama
  describe: Conjunto de calça e blusa para dormir.
  sentence: No domingo, você fica com ele até tarde.
  phrase: Antes de dormir, visto o…
  answers:
    category: uma roupa
    function: para dormir
    when: à noite
    material: de algodão

dress:
  text: vestido
  gender: m
  article: o
  syllables: 3
  firstSound: v
  lastSound: u
  rhyme: marido
  describe: Roupa feminina que une blusa e saia.
  sentence: Para o baile, ela escolheu um longo.
  phrase: A noiva foi provar o…
  answers:
    category: uma roupa
    when: em festas
    color: vermelho
    goesWith: com salto alto

bikini:
  text: biquíni
  gender: m
  article: o
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: vitrine
  describe: Roupa de banho feminina, de duas peças.
  sentence: Deixa marquinha depois do sol.
  phrase: Na praia, ela usa maiô ou…
  answers:
    location: na praia
    parts: duas peças
    when: no verão
    function: para tomar sol

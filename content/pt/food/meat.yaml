steak:
  text: bife
  gender: m
  article: o
  accepted: [filé]
  syllables: 2
  firstSound: b
  lastSound: i
  rhyme: grife
  describe: Fatia de carne feita na frigideira.
  sentence: Pode ser acebolado ou à milanesa.
  phrase: Bem passado ou malpassado, o seu…
  answers:
    category: uma carne
    source: do boi
    prepare: na frigideira
    goesWith: com cebola

ham:
  text: presunto
  gender: m
  article: o
  accepted: [tender, pernil]
  syllables: 3
  firstSound: p
  lastSound: u
  rhyme: assunto
  describe: Carne rosada de porco, vendida em fatias.
  sentence: Vai dentro do misto quente.
  phrase: Pão com queijo e…
  answers:
    source: do porco
    color: rosa
    goesWith: com queijo
    taste: salgado

sausage:
  text: linguiça
  gender: f
  article: a
  accepted: [salsichão]
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: preguiça
  describe: Carne de porco embutida, em gomos.
  sentence: Pode ser toscana ou calabresa.
  phrase: Falar à toa é encher…
  answers:
    source: do porco
    shape: comprido
    prepare: na brasa
    when: no churrasco

turkey:
  text: peru
  gender: m
  article: o
  accepted: [frango assado, frango]
  syllables: 2
  firstSound: p
  lastSound: u
  rhyme: bambu
  describe: Ave grande, assada na ceia de Natal.
  sentence: Chega à mesa recheado de farofa.
  phrase: No Natal, assamos um…
  answers:
    category: uma ave
    when: no Natal
    prepare: no forno
    goesWith: com farofa

drumstick:
  text: coxa
  gender: f
  article: a
  accepted: [coxa de frango]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: roxa
  describe: Pedaço carnudo da perna da galinha.
  sentence: Você segura pelo osso para comer.
  phrase: Prefere peito, asa ou…
  answers:
    source: da galinha
    parts: carne, pele e osso
    prepare: no forno
    when: no almoço

ribs:
  text: costela
  gender: f
  article: a
  accepted: [costelinha]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: panela
  describe: Carne com uma fileira de ossos compridos.
  sentence: O gaúcho assa por horas no fogo.
  phrase: No churrasco, uma ripa de…
  answers:
    category: uma carne
    parts: vários ossos
    prepare: na brasa
    when: no churrasco

meatballs:
  text: almôndegas
  gender: f
  article: as
  accepted: [almôndega, porpetas]
  syllables: 4
  firstSound: a
  lastSound: s
  describe: Bolinhas de carne moída ao molho.
  sentence: Você enrola uma a uma com as mãos.
  phrase: Enrolei a carne moída para fazer…
  answers:
    material: de carne moída
    shape: de bolinha
    goesWith: com macarrão
    prepare: na panela

salami:
  text: salame
  gender: m
  article: o
  accepted: [salaminho]
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: arame
  describe: Embutido curado, com pintinhas de gordura.
  sentence: Em rodelas com limão, vira petisco.
  phrase: De petisco, queijo, azeitona e…
  answers:
    category: um embutido
    taste: salgado
    prepare: cortando em rodelas
    source: do porco

kebab:
  text: espetinho
  gender: m
  article: o
  accepted: [churrasquinho, espeto]
  syllables: 4
  firstSound: e
  lastSound: u
  rhyme: vinho
  describe: Cubos de carne assados num palito.
  sentence: É vendido na esquina, com farofa.
  phrase: Enfiei a carne no palito e fiz…
  answers:
    material: de carne e legumes
    prepare: na brasa
    goesWith: com farofa
    location: na barraquinha

salmon:
  text: salmão
  gender: m
  article: o
  syllables: 2
  firstSound: s
  lastSound: ãw
  rhyme: pão
  describe: Peixe de carne alaranjada.
  sentence: É servido cru no restaurante japonês.
  phrase: Ao molho de maracujá, um filé de…
  answers:
    category: um peixe
    color: laranja
    prepare: na grelha
    source: de águas frias

shrimp:
  text: camarão
  gender: m
  article: o
  syllables: 3
  firstSound: k
  lastSound: ãw
  rhyme: pão
  describe: Fruto do mar pequeno, rosado e curvado.
  sentence: Na praia, vem frito ao alho e óleo.
  phrase: Na Bahia, comi bobó de…
  answers:
    source: do mar
    color: rosa
    shape: curvo
    prepare: ao alho e óleo

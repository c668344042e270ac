egg:
  text: ovo
  gender: m
  article: o
  syllables: 2
  firstSound: o
  lastSound: u
  nearRhyme: fogo
  describe: Alimento com casca, clara e gema.
  sentence: Frito, vai bem em cima do arroz.
  phrase: A galinha botou um…
  answers:
    source: da galinha
    parts: clara e gema
    prepare: fritando
    location: na geladeira

bacon:
  text: bacon
  gender: m
  article: o
  accepted: [toucinho]
  syllables: 2
  firstSound: b
  lastSound: õ
  describe: Tiras defumadas de barriga de porco.
  sentence: Frito, dá sabor à farofa.
  phrase: Americano adora ovos com…
  answers:
    source: do porco
    taste: salgado
    feel: crocante
    prepare: fritando

toast:
  text: torrada
  gender: f
  article: a
  accepted: [pão torrado]
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: salada
  describe: Fatia de pão dourada e crocante.
  sentence: Acompanha o chá da tarde.
  phrase: Quem está doente toma chá com…
  answers:
    material: de pão
    feel: crocante
    goesWith: com geleia
    when: no café da manhã

pancakes:
  text: panquecas
  gender: f
  article: as
  accepted: [panqueca]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: bonecas
  describe: Discos de massa feitos na frigideira.
  sentence: Há quem vire a massa no ar.
  phrase: Pus mel na pilha de…
  answers:
    shape: redondo
    prepare: na frigideira
    goesWith: com mel
    material: de farinha, ovos e leite

cereal:
  text: cereal
  gender: m
  article: o
  accepted: [cereais]
  syllables: 3
  firstSound: s
  lastSound: u
  rhyme: sal
  describe: Alimento matinal crocante que se come com leite.
  sentence: Vai da caixa para a tigela de manhã.
  phrase: Comi uma barrinha de…
  answers:
    feel: crocante
    goesWith: com leite
    when: no café da manhã
    material: de grãos

oatmeal:
  text: aveia
  gender: f
  article: a
  accepted: [mingau]
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: areia
  describe: Grão em flocos, rico em fibras.
  sentence: Vai por cima da banana amassada.
  phrase: Banana com mel e farelo de…
  answers:
    category: um grão
    goesWith: com banana
    color: bege
    when: no café da manhã

omelet:
  text: omelete
  gender: f
  article: a
  syllables: 4
  firstSound: o
  lastSound: i
  rhyme: raquete
  describe: Prato de ovos batidos, dobrado na frigideira.
  sentence: Resolve um jantar rápido.
  phrase: Bati os ovos para fazer uma…
  answers:
    material: de ovos
    prepare: na frigideira
    color: amarelo
    goesWith: com queijo

yogurt:
  text: iogurte
  gender: m
  article: o
  syllables: 3
  firstSound: i
  lastSound: i
  rhyme: curte
  describe: Leite fermentado e cremoso, vendido em potinho.
  sentence: Muita gente lambe a tampinha.
  phrase: Granola com um potinho de…
  answers:
    material: de leite
    feel: cremosa
    location: na geladeira
    goesWith: com granola

butter:
  text: manteiga
  gender: f
  article: a
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: meiga
  describe: Gordura do leite que se passa no pão.
  sentence: Derrete em cima do cuscuz quente.
  phrase: Café com leite e pão com…
  answers:
    color: amarelo
    material: de leite
    goesWith: com pão
    location: na geladeira

cheese:
  text: queijo
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: u
  rhyme: beijo
  describe: Alimento de leite, amarelo e com furinhos.
  sentence: Vai ralado em cima do macarrão.
  phrase: De sobremesa, goiabada com…
  answers:
    material: de leite
    color: amarelo
    goesWith: com goiabada
    taste: salgado

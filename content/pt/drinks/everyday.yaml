coffee:
  text: café
  gender: m
  article: o
  accepted: [cafezinho]
  syllables: 2
  firstSound: k
  lastSound: ɛ
  rhyme: pé
  describe: Bebida preta e quente que tira o sono.
  sentence: O cheiro acorda a casa de manhã.
  phrase: Peguei o coador para passar um…
  answers:
    category: uma bebida
    color: preto
    when: de manhã
    prepare: no coador

tea:
  text: chá
  gender: m
  article: o
  syllables: 1
  firstSound: ʃ
  lastSound: a
  rhyme: sofá
  describe: Bebida quente feita com ervas.
  sentence: O de camomila ajuda a dormir.
  phrase: Com boldo, fiz um…
  answers:
    category: uma bebida
    material: de ervas
    prepare: na água fervente
    goesWith: com torrada

hot-chocolate:
  text: chocolate quente
  gender: m
  article: o
  accepted: [achocolatado]
  syllables: 6
  firstSound: ʃ
  lastSound: i
  rhyme: pente
  describe: Bebida cremosa de leite com cacau.
  sentence: Uma caneca aquece a noite de inverno.
  phrase: No frio da serra, tomei um…
  answers:
    category: uma bebida
    material: de leite e cacau
    when: no frio
    taste: doce

milk:
  text: leite
  gender: m
  article: o
  syllables: 2
  firstSound: l
  lastSound: i
  rhyme: azeite
  describe: Bebida branca que vem da vaca.
  sentence: Quando ferve, sobe e derrama no fogão.
  phrase: De manhã, tomo café com…
  answers:
    category: uma bebida
    color: branco
    source: da vaca
    goesWith: com café

water:
  text: água
  gender: f
  article: a
  accepted: [água mineral]
  syllables: 2
  firstSound: a
  lastSound: a
  rhyme: mágoa
  describe: Líquido transparente que mata a sede.
  sentence: O médico manda beber dois litros por dia.
  phrase: Que sede! Quero um copo de…
  answers:
    function: para matar a sede
    color: transparente
    source: da fonte
    location: no filtro

orange-juice:
  text: suco
  gender: m
  article: o
  accepted: [suco de laranja, laranjada]
  syllables: 2
  firstSound: s
  lastSound: u
  rhyme: truco
  describe: Bebida feita de fruta espremida.
  sentence: O natural é feito na hora.
  phrase: Espremi as frutas para fazer um…
  answers:
    category: uma bebida
    material: de fruta
    prepare: espremendo
    when: no café da manhã

lemonade:
  text: limonada
  gender: f
  article: a
  accepted: [suco de limão]
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: salada
  describe: Refresco de fruta azeda, água e açúcar.
  sentence: A suíça é batida com casca.
  phrase: Se a vida azedar, faça uma…
  answers:
    category: uma bebida
    taste: azedinho
    goesWith: com gelo
    when: no verão

soda:
  text: refrigerante
  gender: m
  article: o
  accepted: [refri]
  syllables: 5
  firstSound: r
  lastSound: i
  rhyme: elefante
  describe: Bebida doce e com gás.
  sentence: A latinha chia quando você abre.
  phrase: Para beber, água, suco ou…
  answers:
    category: uma bebida
    taste: doce
    appearance: tem bolhinhas
    goesWith: com pizza

milkshake:
  text: milk-shake
  gender: m
  article: o
  syllables: 4
  firstSound: m
  lastSound: i
  nearRhyme: leite
  describe: Bebida grossa de sorvete batido.
  sentence: Vem em copo alto, com canudo.
  phrase: Bati sorvete com leite e fiz um…
  answers:
    category: uma bebida
    material: de sorvete e leite
    feel: cremosa
    location: na lanchonete

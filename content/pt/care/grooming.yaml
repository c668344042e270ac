comb:
  text: pente
  gender: m
  article: o
  syllables: 2
  firstSound: p
  lastSound: i
  rhyme: quente
  describe: Objeto com dentes para arrumar o cabelo.
  sentence: O barbeiro leva um no bolso.
  phrase: Reparti o cabelo com o…
  answers:
    function: para arrumar o cabelo
    material: de plástico
    parts: vários dentes
    who: o barbeiro

hairbrush:
  text: escova
  gender: f
  article: a
  accepted: [escova de cabelo]
  syllables: 3
  firstSound: e
  lastSound: a
  nearRhyme: prova
  describe: Tem cabo e cerdas, e desembaraça os fios.
  sentence: Fica na penteadeira, perto do espelho.
  phrase: Ficou cabelo nas cerdas da…
  answers:
    function: para desembaraçar
    parts: cabo e cerdas
    location: na penteadeira
    goesWith: com secador

hair-dryer:
  text: secador
  gender: m
  article: o
  syllables: 3
  firstSound: s
  lastSound: r
  rhyme: amor
  describe: Aparelho que sopra ar quente no cabelo.
  sentence: Faz barulho o dia todo no salão.
  phrase: Cabelo molhado? Ligue o…
  answers:
    action: sopra ar quente
    location: no salão
    when: depois do banho
    goesWith: com escova

razor:
  text: barbeador
  gender: m
  article: o
  accepted: [gilete, aparelho de barbear]
  syllables: 4
  firstSound: b
  lastSound: r
  rhyme: amor
  describe: Tem lâminas e raspa os pelos do rosto.
  sentence: Desliza sobre a espuma, diante do espelho.
  phrase: Raspei o bigode com o…
  answers:
    function: para raspar os pelos
    parts: cabo e lâminas
    goesWith: com espuma
    location: no banheiro

tweezers:
  text: pinça
  gender: f
  article: a
  syllables: 2
  firstSound: p
  lastSound: a
  nearRhyme: cinza
  describe: Arranca os pelos, um por um.
  sentence: Também tira farpa do dedo.
  phrase: Tirei a sobrancelha com a…
  answers:
    function: para arrancar pelos
    material: de metal
    size: pequeno
    parts: duas pontas

nail-clippers:
  text: cortador de unha
  gender: m
  article: o
  accepted: [cortador]
  syllables: 6
  firstSound: k
  lastSound: a
  rhyme: testemunha
  describe: Pequena alavanca que apara as pontas dos dedos.
  sentence: Dá um estalo a cada aperto.
  phrase: Na gaveta, ficam a lixa e o…
  answers:
    material: de metal
    noise: um estalo
    goesWith: com lixa
    size: pequeno

lipstick:
  text: batom
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: õ
  rhyme: bombom
  describe: Maquiagem que dá cor aos lábios.
  sentence: Deixa marca na xícara.
  phrase: O beijo deixou marca de…
  answers:
    category: maquiagem
    wear: nos lábios
    color: vermelho
    location: na bolsa

nail-polish:
  text: esmalte
  gender: m
  article: o
  syllables: 3
  firstSound: e
  lastSound: i
  rhyme: falte
  describe: Tinta para pintar as unhas.
  sentence: Sai com algodão e acetona.
  phrase: A manicure passou duas camadas de…
  answers:
    wear: nas unhas
    who: a manicure
    smell: forte
    parts: vidrinho e pincel

mascara:
  text: rímel
  gender: m
  article: o
  accepted: [máscara]
  syllables: 2
  firstSound: r
  lastSound: u
  nearRhyme: time
  describe: Maquiagem que alonga os cílios.
  sentence: Escorre quando a pessoa chora.
  phrase: Nos cílios, ela passou…
  answers:
    category: maquiagem
    wear: nos cílios
    color: preto
    parts: tubo e escovinha

perfume:
  text: perfume
  gender: m
  article: o
  accepted: [colônia]
  syllables: 3
  firstSound: p
  lastSound: i
  rhyme: legume
  describe: Líquido cheiroso que se passa na pele.
  sentence: Bastam duas gotas atrás da orelha.
  phrase: Que cheiro bom tem o seu…
  answers:
    smell: de flores
    wear: no pescoço
    when: antes de sair
    location: na penteadeira

hammer:
  text: martelo
  gender: m
  article: o
  syllables: 3
  firstSound: m
  lastSound: u
  rhyme: castelo
  describe: Ferramenta de bater pregos.
  sentence: Quem erra a mira acerta o dedo.
  phrase: Negócio fechado, bateram o…
  answers:
    category: uma ferramenta
    function: para bater pregos
    parts: cabo e cabeça
    who: o carpinteiro

screwdriver:
  text: chave de fenda
  gender: f
  article: a
  syllables: 5
  firstSound: ʃ
  lastSound: a
  rhyme: fazenda
  describe: Ferramenta de ponta chata que gira parafusos.
  sentence: Também ajuda a abrir a lata de tinta.
  phrase: Apertei o parafuso com a…
  answers:
    category: uma ferramenta
    function: para apertar parafusos
    parts: cabo e haste
    who: o eletricista

wrench:
  text: chave de boca
  gender: f
  article: a
  accepted: [chave inglesa, chave]
  syllables: 5
  firstSound: ʃ
  lastSound: a
  nearRhyme: touca
  describe: Ferramenta de aço que aperta porcas.
  sentence: O mecânico tem uma de cada medida.
  phrase: Soltei a porca com a…
  answers:
    category: uma ferramenta
    function: para apertar porcas
    material: de aço
    who: o mecânico

pliers:
  text: alicate
  gender: m
  article: o
  syllables: 4
  firstSound: a
  lastSound: i
  rhyme: tomate
  describe: Ferramenta que aperta, torce e corta arame.
  sentence: O eletricista descasca fios com ele.
  phrase: Cortei o arame com o…
  answers:
    category: uma ferramenta
    function: para torcer arame
    who: o eletricista
    action: abre e fecha

saw:
  text: serrote
  gender: m
  article: o
  accepted: [serra]
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: pote
  describe: Lâmina com dentes para cortar madeira.
  sentence: Vai e vem, soltando pó.
  phrase: O carpinteiro cortou a tábua com o…
  answers:
    category: uma ferramenta
    function: para cortar madeira
    parts: cabo e dentes
    who: o carpinteiro

axe:
  text: machado
  gender: m
  article: o
  syllables: 3
  firstSound: m
  lastSound: u
  rhyme: telhado
  describe: Ferramenta pesada de rachar lenha.
  sentence: Derruba a árvore golpe a golpe.
  phrase: Rachei a lenha com o…
  answers:
    category: uma ferramenta
    function: para rachar lenha
    parts: cabo e lâmina
    who: o lenhador

chisel:
  text: formão
  gender: m
  article: o
  accepted: [cinzel]
  syllables: 2
  firstSound: f
  lastSound: ãw
  rhyme: pão
  describe: Ferramenta de ponta afiada para entalhar madeira.
  sentence: Tira lascas a cada batidinha.
  phrase: O marceneiro entalha com o…
  answers:
    category: uma ferramenta
    function: para entalhar madeira
    parts: cabo e lâmina
    who: o carpinteiro

crowbar:
  text: pé de cabra
  gender: m
  article: o
  accepted: [alavanca]
  syllables: 4
  firstSound: p
  lastSound: a
  nearRhyme: palavra
  describe: Barra de ferro curva para forçar portas.
  sentence: Abre caixotes e arranca pregos.
  phrase: Arrombaram a porta com um…
  answers:
    category: uma ferramenta
    function: para forçar portas
    material: de ferro
    shape: comprido e curvo

tape-measure:
  text: trena
  gender: f
  article: a
  accepted: [fita métrica, metro]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: pena
  describe: Tira de medir que se enrola sozinha.
  sentence: Com ela você vê se o sofá cabe.
  phrase: O pedreiro mediu a parede com a…
  answers:
    function: para medir
    who: o pedreiro
    appearance: tem riscos e números
    action: estica e recolhe

level:
  text: nível
  gender: m
  article: o
  syllables: 2
  firstSound: n
  lastSound: u
  rhyme: incrível
  describe: Régua com bolha que mostra se está reto.
  sentence: Evita que a prateleira fique torta.
  phrase: O pedreiro usa prumo e…
  answers:
    category: uma ferramenta
    function: para ver se está reto
    who: o pedreiro
    parts: régua e bolha

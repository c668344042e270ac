book:
  text: livro
  gender: m
  article: o
  syllables: 2
  firstSound: l
  lastSound: u
  nearRhyme: vivo
  describe: Tem capa e páginas para ler.
  sentence: Você pega emprestado na biblioteca.
  phrase: Li o último capítulo do…
  answers:
    function: para ler
    parts: capa e páginas
    location: na estante
    material: de papel

newspaper:
  text: jornal
  gender: m
  article: o
  syllables: 2
  firstSound: ʒ
  lastSound: u
  rhyme: sal
  describe: Folhas impressas com as notícias do dia.
  sentence: O de ontem embrulha peixe.
  phrase: Saiu na primeira página do…
  answers:
    function: para ler as notícias
    material: de papel
    location: na banca
    when: de manhã

camera:
  text: câmera
  gender: f
  article: a
  accepted: [máquina fotográfica, câmara]
  syllables: 3
  firstSound: k
  lastSound: a
  nearRhyme: tâmara
  describe: Aparelho para tirar retratos.
  sentence: Antigamente, levava um rolo de filme.
  phrase: Sorria e olhe para a…
  answers:
    function: para tirar retratos
    parts: lente e botão
    noise: um clique
    when: em viagens

binoculars:
  text: binóculo
  gender: m
  article: o
  accepted: [binóculos]
  syllables: 4
  firstSound: b
  lastSound: u
  nearRhyme: óculos
  describe: Dois tubos com lentes para ver de longe.
  sentence: Aproxima o passarinho lá no alto.
  phrase: Espiou de longe com o…
  answers:
    function: para ver de longe
    wear: nos olhos
    parts: dois tubos
    color: preto

telescope:
  text: telescópio
  gender: m
  article: o
  accepted: [luneta]
  syllables: 4
  firstSound: t
  lastSound: u
  rhyme: microscópio
  describe: Instrumento para observar as estrelas.
  sentence: Mostra as crateras da Lua.
  phrase: O astrônomo olha pelo…
  answers:
    function: para ver as estrelas
    when: à noite
    parts: tubo e tripé
    who: os astrônomos

easel:
  text: cavalete
  gender: m
  article: o
  syllables: 4
  firstSound: k
  lastSound: i
  rhyme: tapete
  describe: Suporte de três pernas para pintar quadros.
  sentence: O artista arma o seu diante da paisagem.
  phrase: O pintor apoiou a tela no…
  answers:
    function: para apoiar a tela
    who: o pintor
    material: de madeira
    parts: três pernas

yarn:
  text: lã
  gender: f
  article: a
  accepted: [novelo, novelo de lã]
  syllables: 1
  firstSound: l
  lastSound: ã
  rhyme: maçã
  describe: Fio grosso e macio para tricotar.
  sentence: Nas mãos da avó, vira cachecol.
  phrase: A ovelha nos dá a…
  answers:
    function: para tricotar
    source: da ovelha
    feel: macia
    goesWith: com agulhas

thread:
  text: linha
  gender: f
  article: a
  accepted: [carretel]
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: farinha
  describe: Fio fino de costurar.
  sentence: Você molha a ponta para passar no buraquinho.
  phrase: Costurei com agulha e…
  answers:
    function: para costurar
    goesWith: com agulha
    material: de algodão
    shape: comprido e fino

sewing-machine:
  text: máquina de costura
  gender: f
  article: a
  syllables: 7
  firstSound: m
  lastSound: a
  rhyme: altura
  describe: Aparelho com agulha e pedal para fazer roupas.
  sentence: A avó fazia os vestidos da família nela.
  phrase: O alfaiate pisa no pedal da…
  answers:
    function: para fazer roupas
    parts: agulha e pedal
    who: o alfaiate
    goesWith: com linha

pen:
  text: caneta
  gender: f
  article: a
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: gaveta
  describe: Serve para escrever com tinta.
  sentence: Às vezes vaza no bolso da camisa.
  phrase: Para assinar, me empresta uma…
  answers:
    function: para escrever
    goesWith: com papel
    color: azul
    shape: comprido e fino

pencil:
  text: lápis
  gender: m
  article: o
  syllables: 2
  firstSound: l
  lastSound: s
  nearRhyme: grátis
  describe: É de madeira e escreve com grafite.
  sentence: O marceneiro leva um atrás da orelha.
  phrase: Quebrou a ponta do…
  answers:
    function: para escrever
    material: de madeira e grafite
    goesWith: com borracha
    location: no estojo

eraser:
  text: borracha
  gender: f
  article: a
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: bolacha
  describe: Apaga o que o lápis escreveu.
  sentence: Deixa farelinhos no caderno.
  phrase: Errei e apaguei com a…
  answers:
    function: para apagar
    goesWith: com lápis
    location: no estojo
    feel: macia

ruler:
  text: régua
  gender: f
  article: a
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: légua
  describe: Tira reta, marcada em centímetros.
  sentence: Ajuda a sublinhar o título no caderno.
  phrase: Tracei uma reta com a…
  answers:
    function: para medir
    appearance: tem riscos e números
    material: de madeira
    location: na escola

scissors:
  text: tesoura
  gender: f
  article: a
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: cenoura
  describe: Tem duas lâminas e corta papel.
  sentence: A costureira tem ciúme da sua.
  phrase: Recortei a figura com a…
  answers:
    function: para cortar
    parts: lâminas e argolas
    who: a costureira
    action: abre e fecha

stapler:
  text: grampeador
  gender: m
  article: o
  syllables: 4
  firstSound: g
  lastSound: r
  rhyme: amor
  describe: Aparelho que você aperta para prender folhas.
  sentence: Deixa um ferrinho no canto do papel.
  phrase: Prendi as folhas apertando o…
  answers:
    function: para prender papéis
    location: no escritório
    noise: um estalo
    material: de metal

paper-clip:
  text: clipe
  gender: m
  article: o
  accepted: [clipes]
  syllables: 2
  firstSound: k
  lastSound: i
  rhyme: gripe
  describe: Araminho dobrado que segura papéis.
  sentence: Prende a foto ao documento.
  phrase: Juntei as folhas com um…
  answers:
    function: para prender papéis
    material: de arame
    size: pequeno
    location: no escritório

tape:
  text: fita adesiva
  gender: f
  article: a
  accepted: [durex, fita]
  syllables: 6
  firstSound: f
  lastSound: a
  rhyme: saliva
  describe: Tira transparente que gruda, vendida em rolo.
  sentence: O difícil é achar a ponta.
  phrase: Fechei o embrulho com…
  answers:
    function: para colar
    shape: de rolo
    feel: pegajosa
    color: transparente

thumbtack:
  text: tachinha
  gender: f
  article: a
  accepted: [percevejo, alfinete]
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: galinha
  describe: Preguinho de cabeça colorida para prender avisos.
  sentence: Você empurra com o polegar na cortiça.
  phrase: Prendi o recado no mural com uma…
  answers:
    function: para prender papéis
    location: no mural
    shape: pontudo
    size: pequeno

rubber-band:
  text: elástico
  gender: m
  article: o
  accepted: [liga, borrachinha]
  syllables: 4
  firstSound: e
  lastSound: u
  rhyme: plástico
  describe: Argola fina que estica e volta.
  sentence: Se puxar demais, arrebenta no dedo.
  phrase: Prendi o maço de notas com um…
  answers:
    action: estica
    function: para prender papéis
    shape: de argola
    location: no escritório

notebook:
  text: caderno
  gender: m
  article: o
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: terno
  describe: Folhas com linhas, presas por espiral.
  sentence: A avó anota as receitas nele.
  phrase: O aluno copiou a lição no…
  answers:
    function: para escrever
    parts: capa, folhas e espiral
    who: os estudantes
    location: na mochila

folder:
  text: pasta
  gender: f
  article: a
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: basta
  describe: Capa de cartolina para guardar documentos.
  sentence: Nela você leva os exames ao médico.
  phrase: Organizei os documentos numa…
  answers:
    function: para guardar documentos
    material: de cartolina
    location: no escritório
    shape: retangular

clipboard:
  text: prancheta
  gender: f
  article: a
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: caneta
  describe: Placa com presilha para escrever em pé.
  sentence: O técnico desenha a jogada nela.
  phrase: O pesquisador prendeu a ficha na…
  answers:
    function: para apoiar o papel
    parts: placa e presilha
    shape: retangular
    goesWith: com caneta

calendar:
  text: calendário
  gender: m
  article: o
  accepted: [folhinha]
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: armário
  describe: Mostra os dias e os meses do ano.
  sentence: Nele você procura o próximo feriado.
  phrase: Marquei a data no…
  answers:
    function: para ver a data
    parts: dias, semanas e meses
    location: na parede
    material: de papel

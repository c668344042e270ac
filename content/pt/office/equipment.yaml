desk:
  text: escrivaninha
  gender: f
  article: a
  accepted: [mesa, birô]
  syllables: 5
  firstSound: e
  lastSound: a
  rhyme: galinha
  describe: Móvel com gavetas para estudar e trabalhar.
  sentence: Vive coberta de papéis e canetas.
  phrase: Para estudar, sento à minha…
  answers:
    category: um móvel
    function: para estudar
    parts: tampo e gavetas
    material: de madeira

filing-cabinet:
  text: arquivo
  gender: m
  article: o
  accepted: [fichário]
  syllables: 3
  firstSound: a
  lastSound: u
  rhyme: curativo
  describe: Móvel de aço com gavetas para documentos.
  sentence: As pastas ficam em ordem alfabética.
  phrase: A secretária guardou a ficha no…
  answers:
    function: para guardar documentos
    location: no escritório
    material: de aço
    parts: gavetas e pastas

calculator:
  text: calculadora
  gender: f
  article: a
  syllables: 5
  firstSound: k
  lastSound: a
  rhyme: professora
  describe: Maquininha de fazer contas.
  sentence: Ajuda a somar as despesas do mês.
  phrase: Fiz a conta na…
  answers:
    function: para fazer contas
    parts: teclas e visor
    location: no escritório
    who: o contador

typewriter:
  text: máquina de escrever
  gender: f
  article: a
  accepted: [máquina de datilografia]
  syllables: 7
  firstSound: m
  lastSound: r
  rhyme: prazer
  describe: Aparelho antigo com teclas que batem no papel.
  sentence: Toca um sininho no fim da linha.
  phrase: A secretária batia as cartas na…
  answers:
    function: para bater cartas
    parts: teclas, rolo e fita
    location: no escritório
    who: a secretária

globe:
  text: globo
  gender: m
  article: o
  accepted: [globo terrestre]
  syllables: 2
  firstSound: g
  lastSound: u
  rhyme: lobo
  describe: Bola com o mapa do mundo.
  sentence: Você gira para achar um país.
  phrase: Na aula de geografia, girei o…
  answers:
    shape: redondo
    function: para ver os países
    location: na escola
    action: gira

magnifying-glass:
  text: lupa
  gender: f
  article: a
  accepted: [lente de aumento]
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: garupa
  describe: Vidro com cabo que amplia as letras.
  sentence: Ajuda a ler a bula do remédio.
  phrase: O detetive procura pistas com a…
  answers:
    function: para ver detalhes
    who: o detetive
    parts: vidro e cabo
    shape: redondo

computer:
  text: computador
  gender: m
  article: o
  accepted: [micro]
  syllables: 4
  firstSound: k
  lastSound: r
  rhyme: amor
  describe: Máquina com monitor e teclado.
  sentence: Às vezes trava no meio do trabalho.
  phrase: Salvei o arquivo no…
  answers:
    function: para trabalhar
    parts: tela e teclado
    location: no escritório
    goesWith: com impressora

laptop:
  text: notebook
  gender: m
  article: o
  accepted: [laptop, computador]
  syllables: 4
  firstSound: n
  lastSound: i
  rhyme: truque
  describe: Aparelho portátil, com tela que fecha sobre o teclado.
  sentence: Vai na mochila para a reunião.
  phrase: Para trabalhar, abri no colo o…
  answers:
    function: para trabalhar
    parts: tela e teclado
    action: abre e fecha
    wear: no colo

keyboard:
  text: teclado
  gender: m
  article: o
  syllables: 3
  firstSound: t
  lastSound: u
  rhyme: telhado
  describe: Peça do computador com botões de letras.
  sentence: Sua barra mais comprida dá espaço.
  phrase: Digitei a senha no…
  answers:
    function: para digitar
    parts: letras e números
    goesWith: com computador
    shape: retangular

printer:
  text: impressora
  gender: f
  article: a
  syllables: 4
  firstSound: ĩ
  lastSound: a
  rhyme: professora
  describe: Máquina que passa o texto da tela ao papel.
  sentence: A folha sempre enrosca na hora da pressa.
  phrase: Troquei o cartucho da…
  answers:
    function: para tirar cópias
    goesWith: com papel e tinta
    location: no escritório
    noise: um zumbido

cell-phone:
  text: celular
  gender: m
  article: o
  accepted: [telefone, smartphone]
  syllables: 3
  firstSound: s
  lastSound: r
  rhyme: mar
  describe: Aparelho de bolso para ligações e mensagens.
  sentence: Nele chegam as fotos dos netos.
  phrase: Acabou a bateria do meu…
  answers:
    function: para ligar para alguém
    location: no bolso
    goesWith: com carregador
    action: toca e vibra

telephone:
  text: telefone
  gender: m
  article: o
  syllables: 4
  firstSound: t
  lastSound: i
  rhyme: trombone
  describe: Aparelho com fio para falar com quem está longe.
  sentence: Você tira do gancho e diz alô.
  phrase: Está tocando! Atenda o…
  answers:
    function: para ligar para alguém
    noise: um toque alto
    parts: disco, gancho e fio
    location: na sala

remote:
  text: controle remoto
  gender: m
  article: o
  accepted: [controle]
  syllables: 6
  firstSound: k
  lastSound: u
  rhyme: foto
  describe: Aparelhinho que muda o canal de longe.
  sentence: Vive sumindo no vão do sofá.
  phrase: Mudei de canal com o…
  answers:
    function: para mudar de canal
    goesWith: com televisão
    parts: botões e pilhas
    location: na sala

headphones:
  text: fone de ouvido
  gender: m
  article: o
  accepted: [fone, fones]
  syllables: 6
  firstSound: f
  lastSound: u
  rhyme: vestido
  describe: Par de conchas para escutar música sozinho.
  sentence: No ônibus, o som fica só para você.
  phrase: Para escutar música, pus o…
  answers:
    function: para escutar música
    wear: nas orelhas
    goesWith: com celular
    parts: arco e fio

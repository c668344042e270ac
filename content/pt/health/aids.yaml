wheelchair:
  text: cadeira de rodas
  gender: f
  article: a
  syllables: 6
  firstSound: k
  lastSound: s
  rhyme: modas
  describe: Assento que leva a pessoa de um lugar a outro.
  sentence: Sobe pela rampa de acesso.
  phrase: O enfermeiro empurrou o paciente sentado na…
  answers:
    function: para se locomover
    location: no hospital
    goesWith: com rampa
    parts: assento e freios

walker:
  text: andador
  gender: m
  article: o
  syllables: 3
  firstSound: ã
  lastSound: r
  rhyme: amor
  describe: Apoio de quatro pés, segurado com as duas mãos.
  sentence: Você empurra à frente a cada passo.
  phrase: Trocou a bengala por um…
  answers:
    function: para dar apoio
    material: de alumínio
    parts: quatro pés
    when: depois de uma cirurgia

cane:
  text: bengala
  gender: f
  article: a
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: mala
  describe: Bastão de cabo curvo que ajuda a caminhar.
  sentence: Fica encostada ao lado da poltrona.
  phrase: O vovô anda apoiado na…
  answers:
    function: para dar apoio
    material: de madeira
    shape: comprido e curvo
    when: na caminhada

crutches:
  text: muletas
  gender: f
  article: as
  accepted: [muleta]
  syllables: 3
  firstSound: m
  lastSound: s
  rhyme: canetas
  describe: Par de apoios que vai debaixo dos braços.
  sentence: Ajudam até a hora de tirar o gesso.
  phrase: Quebrou a perna e anda de…
  answers:
    function: para dar apoio
    material: de alumínio
    who: quem quebrou a perna
    goesWith: com gesso

stretcher:
  text: maca
  gender: f
  article: a
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: vaca
  describe: Cama estreita para transportar feridos.
  sentence: Entra pela traseira da ambulância.
  phrase: O jogador saiu de campo na…
  answers:
    function: para levar pacientes
    location: na ambulância
    who: os socorristas
    shape: comprido

hearing-aid:
  text: aparelho auditivo
  gender: m
  article: o
  accepted: [aparelho de ouvido]
  syllables: 8
  firstSound: a
  lastSound: u
  rhyme: arquivo
  describe: Pecinha atrás da orelha que ajuda a escutar.
  sentence: Apita quando está mal encaixado.
  phrase: Para escutar melhor, o vovô usa…
  answers:
    function: para escutar
    wear: nas orelhas
    size: pequeno
    goesWith: com pilha

mask:
  text: máscara
  gender: f
  article: a
  syllables: 3
  firstSound: m
  lastSound: a
  nearRhyme: chácara
  describe: Proteção que cobre o nariz e a boca.
  sentence: Todo mundo usou na pandemia.
  phrase: O cirurgião põe touca, luvas e…
  answers:
    wear: no rosto
    function: para evitar contágio
    who: o médico
    parts: tecido e elásticos

scale:
  text: balança
  gender: f
  article: a
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: criança
  describe: Aparelho que mostra o seu peso.
  sentence: Na farmácia, fica perto da porta.
  phrase: Para me pesar, subi na…
  answers:
    function: para pesar
    location: na farmácia
    parts: ponteiro e números
    goesWith: com dieta

bed:
  text: cama
  gender: f
  article: a
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: grama
  describe: Móvel onde se dorme.
  sentence: Você arruma toda manhã.
  phrase: Deu sono, vou para a…
  answers:
    function: para dormir
    location: no quarto
    parts: cabeceira e estrado
    goesWith: com lençol

pillow:
  text: travesseiro
  gender: m
  article: o
  syllables: 4
  firstSound: t
  lastSound: u
  rhyme: dinheiro
  describe: Apoio macio para a cabeça ao dormir.
  sentence: Uns preferem alto, outros baixinho.
  phrase: Troquei a fronha do…
  answers:
    function: para apoiar a cabeça
    location: na cama
    feel: fofa
    goesWith: com fronha

blanket:
  text: cobertor
  gender: m
  article: o
  accepted: [manta, coberta]
  syllables: 3
  firstSound: k
  lastSound: r
  rhyme: amor
  describe: Peça grossa de lã que aquece na cama.
  sentence: Sai do alto do armário no inverno.
  phrase: Deus dá o frio conforme o…
  answers:
    function: para esquentar
    material: de lã
    location: na cama
    when: no frio

quilt:
  text: colcha
  gender: f
  article: a
  accepted: [colcha de retalhos]
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: coxa
  describe: Pano de quadrados coloridos que enfeita a cama.
  sentence: A avó costurou com sobras de tecido.
  phrase: Sobre o lençol, estendi a…
  answers:
    location: na cama
    color: várias cores
    material: de tecido
    function: para enfeitar

mattress:
  text: colchão
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: ãw
  rhyme: pão
  describe: Parte macia da cama, de espuma ou molas.
  sentence: O ortopédico faz bem para a coluna.
  phrase: Guardava dinheiro debaixo do…
  answers:
    function: para dormir
    location: na cama
    material: de espuma
    shape: retangular

crib:
  text: berço
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: terço
  describe: Caminha com grades para o bebê.
  sentence: É montado antes de o neném nascer.
  phrase: Educação vem de…
  answers:
    who: o bebê
    function: para dormir
    parts: grades e colchão
    location: no quarto

bunk-bed:
  text: beliche
  gender: m
  article: o
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: boliche
  describe: Duas camas, uma em cima da outra.
  sentence: Os irmãos disputam o andar de cima.
  phrase: Dormi na parte de cima do…
  answers:
    function: para dormir
    parts: duas camas e escada
    location: no quarto
    who: as crianças

alarm-clock:
  text: despertador
  gender: m
  article: o
  accepted: [relógio]
  syllables: 4
  firstSound: d
  lastSound: r
  rhyme: amor
  describe: Toca de manhã para acordar você.
  sentence: Você desliga e dorme mais cinco minutos.
  phrase: Acordei com o toque do…
  answers:
    function: para acordar
    when: de manhã
    noise: um toque alto
    location: no quarto

hanger:
  text: cabide
  gender: m
  article: o
  syllables: 3
  firstSound: k
  lastSound: i
  rhyme: divide
  describe: Peça com gancho para pendurar camisas.
  sentence: Evita que a roupa amasse no armário.
  phrase: Pendurei a camisa no…
  answers:
    function: para pendurar roupas
    location: no guarda-roupa
    shape: triangular
    material: de madeira

mirror:
  text: espelho
  gender: m
  article: o
  syllables: 3
  firstSound: e
  lastSound: u
  rhyme: joelho
  describe: Vidro que reflete a sua imagem.
  sentence: Quebrar um dá sete anos de azar.
  phrase: Antes de sair, me olho no…
  answers:
    function: para se olhar
    material: de vidro
    action: reflete a imagem
    feel: lisa

nightstand:
  text: mesa de cabeceira
  gender: f
  article: a
  accepted: [criado-mudo, mesinha]
  syllables: 7
  firstSound: m
  lastSound: a
  rhyme: cadeira
  describe: Móvel pequeno ao lado da cama.
  sentence: Ali ficam os óculos enquanto você dorme.
  phrase: O abajur do quarto fica na…
  answers:
    category: um móvel
    location: ao lado da cama
    goesWith: com abajur
    material: de madeira

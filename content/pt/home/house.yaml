door:
  text: porta
  gender: f
  article: a
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: torta
  describe: Você abre para entrar em casa.
  sentence: Bate com força quando venta.
  phrase: Tem alguém batendo na…
  answers:
    function: para entrar e sair
    material: de madeira
    parts: maçaneta e dobradiças
    goesWith: com chave

window:
  text: janela
  gender: f
  article: a
  syllables: 3
  firstSound: ʒ
  lastSound: a
  rhyme: panela
  describe: Abertura na parede para entrar luz e ar.
  sentence: Dali você vê o movimento da rua.
  phrase: No ônibus, gosto de sentar na…
  answers:
    location: na parede
    material: de madeira e vidro
    goesWith: com cortina
    action: abre e fecha

stairs:
  text: escadaria
  gender: f
  article: a
  accepted: [escada]
  syllables: 5
  firstSound: e
  lastSound: a
  rhyme: bacia
  describe: Longa série de degraus, com corrimão.
  sentence: Há quem suba de joelhos, pagando promessa.
  phrase: Subi os cem degraus da…
  answers:
    function: para subir e descer
    parts: degraus e corrimão
    location: entre os andares
    material: de madeira

fireplace:
  text: lareira
  gender: f
  article: a
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: cadeira
  describe: Lugar da sala onde se acende o fogo.
  sentence: Na serra, aquece as noites de inverno.
  phrase: Tomamos vinho ao calor da…
  answers:
    function: para esquentar
    goesWith: com lenha
    when: no frio
    material: de tijolos

chimney:
  text: chaminé
  gender: f
  article: a
  syllables: 3
  firstSound: ʃ
  lastSound: ɛ
  rhyme: café
  describe: Tubo no telhado por onde sai a fumaça.
  sentence: Por dentro, fica preta de fuligem.
  phrase: Papai Noel desce pela…
  answers:
    action: solta fumaça
    location: no telhado
    material: de tijolos
    goesWith: com lareira

roof:
  text: telhado
  gender: m
  article: o
  syllables: 3
  firstSound: t
  lastSound: u
  rhyme: machado
  describe: Cobertura inclinada da casa.
  sentence: Quando tem furo, aparece goteira.
  phrase: O gato subiu no…
  answers:
    function: para cobrir a casa
    location: no alto da casa
    material: de barro
    goesWith: com calha

doorknob:
  text: maçaneta
  gender: f
  article: a
  accepted: [trinco]
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: caneta
  describe: Peça que você gira para abrir a porta.
  sentence: No hotel, você pendura o aviso nela.
  phrase: Para entrar, girei a…
  answers:
    function: para abrir a porta
    location: na porta
    material: de metal
    shape: redondo

doorbell:
  text: campainha
  gender: f
  article: a
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: galinha
  describe: Botão que avisa que chegou visita.
  sentence: O cachorro late assim que ouve.
  phrase: A visita tocou a…
  answers:
    function: para chamar o morador
    location: na entrada
    noise: um toque alto
    who: as visitas

key:
  text: chave
  gender: f
  article: a
  syllables: 2
  firstSound: ʃ
  lastSound: i
  rhyme: nave
  describe: Pecinha de metal que destranca a porta.
  sentence: Você deixa uma cópia com o vizinho.
  phrase: Tranquei a porta com a…
  answers:
    function: para abrir a porta
    material: de metal
    location: no bolso
    goesWith: com fechadura

keyhole:
  text: fechadura
  gender: f
  article: a
  accepted: [buraco da fechadura]
  syllables: 4
  firstSound: f
  lastSound: a
  rhyme: altura
  describe: Lugar da porta onde entra a chave.
  sentence: O curioso espia por ela.
  phrase: Enfiei a chave na…
  answers:
    function: para trancar
    location: na porta
    goesWith: com chave
    material: de metal

lock:
  text: cadeado
  gender: m
  article: o
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: telhado
  describe: Tranca portátil, com um arco de aço.
  sentence: Protege a mala na viagem.
  phrase: Fechei o portão com corrente e…
  answers:
    function: para trancar
    material: de metal
    goesWith: com corrente
    location: no portão

doormat:
  text: capacho
  gender: m
  article: o
  accepted: [tapete]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: cacho
  describe: Peça áspera na entrada, para limpar os pés.
  sentence: Há quem esconda a chave embaixo dele.
  phrase: Antes de entrar, limpe os pés no…
  answers:
    function: para limpar os pés
    location: na entrada
    feel: áspera
    shape: retangular

radiator:
  text: aquecedor
  gender: m
  article: o
  accepted: [radiador]
  syllables: 4
  firstSound: a
  lastSound: r
  rhyme: amor
  describe: Aparelho que esquenta o quarto no inverno.
  sentence: No Sul, fica ligado nas noites geladas.
  phrase: Que frio! Ligue o…
  answers:
    function: para esquentar
    when: no frio
    material: de metal
    location: no quarto

fire-extinguisher:
  text: extintor
  gender: m
  article: o
  syllables: 3
  firstSound: e
  lastSound: r
  rhyme: amor
  describe: Cilindro vermelho que apaga o fogo.
  sentence: Fica pendurado no corredor do prédio.
  phrase: Em caso de incêndio, use o…
  answers:
    function: para apagar o fogo
    color: vermelho
    shape: de cilindro
    location: no corredor

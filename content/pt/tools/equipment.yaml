drill:
  text: furadeira
  gender: f
  article: a
  accepted: [parafusadeira]
  syllables: 4
  firstSound: f
  lastSound: a
  rhyme: cadeira
  describe: Ferramenta elétrica que faz buracos na parede.
  sentence: A do vizinho acorda você no sábado.
  phrase: Encaixei a broca na…
  answers:
    category: uma ferramenta
    function: para fazer buracos
    goesWith: com broca
    noise: um ronco

chainsaw:
  text: motosserra
  gender: f
  article: a
  accepted: [serra elétrica]
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: terra
  describe: Máquina com corrente que derruba árvores.
  sentence: Você puxa a cordinha e ela ronca.
  phrase: O lenhador ligou a…
  answers:
    function: para cortar árvores
    noise: um ronco
    who: o lenhador
    parts: corrente e alça

ladder:
  text: escada
  gender: f
  article: a
  syllables: 3
  firstSound: e
  lastSound: a
  rhyme: salada
  describe: Tem degraus e ajuda a alcançar o alto.
  sentence: Passar por baixo dela dá azar.
  phrase: Para trocar a lâmpada, subi na…
  answers:
    function: para subir e descer
    parts: vários degraus
    material: de alumínio
    who: o pintor

flashlight:
  text: lanterna
  gender: f
  article: a
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: perna
  describe: Luz de mão que funciona a pilha.
  sentence: O vigia leva uma na ronda.
  phrase: No apagão, liguei a…
  answers:
    function: para iluminar
    goesWith: com pilha
    when: no apagão
    shape: de cilindro

battery:
  text: pilha
  gender: f
  article: a
  accepted: [bateria]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: filha
  describe: Pequeno cilindro que dá energia aos aparelhos.
  sentence: Tem um lado positivo e outro negativo.
  phrase: O vovô ouve radinho de…
  answers:
    function: para dar energia
    shape: de cilindro
    location: no controle remoto
    size: pequeno

toolbox:
  text: caixa de ferramentas
  gender: f
  article: a
  syllables: 7
  firstSound: k
  lastSound: s
  rhyme: pimentas
  describe: Maleta onde ficam martelo e alicate.
  sentence: Sai do armário quando algo quebra.
  phrase: Guardei o martelo na…
  answers:
    who: o mecânico
    when: nos consertos
    material: de metal
    location: na garagem

paintbrush:
  text: pincel
  gender: m
  article: o
  accepted: [trincha]
  syllables: 2
  firstSound: p
  lastSound: u
  rhyme: papel
  describe: Tem cabo e cerdas, e espalha a tinta.
  sentence: Alcança os cantinhos da parede.
  phrase: Molhei na tinta o…
  answers:
    function: para pintar
    parts: cabo e cerdas
    who: o pintor
    goesWith: com tinta

paint:
  text: tinta
  gender: f
  article: a
  accepted: [lata de tinta]
  syllables: 2
  firstSound: tʃ
  lastSound: a
  rhyme: quinta
  describe: Líquido que dá cor às paredes.
  sentence: Enquanto está fresca, mancha a roupa.
  phrase: A parede levou duas demãos de…
  answers:
    function: para dar cor
    goesWith: com pincel
    smell: forte
    who: o pintor

hard-hat:
  text: capacete
  gender: m
  article: o
  syllables: 4
  firstSound: k
  lastSound: i
  rhyme: tapete
  describe: Proteção dura para a cabeça.
  sentence: É obrigatório para entrar na obra.
  phrase: Na obra, proteja a cabeça com o…
  answers:
    wear: na cabeça
    location: na obra
    color: amarelo
    feel: dura

plate:
  text: prato
  gender: m
  article: o
  syllables: 2
  firstSound: p
  lastSound: u
  rhyme: gato
  describe: Louça rasa e redonda onde se come.
  sentence: Na mesa, fica entre o garfo e a faca.
  phrase: Comeu tudo e raspou o…
  answers:
    function: para pôr a comida
    shape: redondo e raso
    material: de louça
    goesWith: com talheres

bowl:
  text: tigela
  gender: f
  article: a
  accepted: [cumbuca, vasilha]
  syllables: 3
  firstSound: tʃ
  lastSound: a
  rhyme: panela
  describe: Louça funda e redonda, para caldo ou cereal.
  sentence: Nela você mistura os ovos e a farinha.
  phrase: Gosto de açaí na…
  answers:
    shape: redondo e fundo
    material: de louça
    goesWith: com colher
    function: para tomar sopa

cup:
  text: xícara
  gender: f
  article: a
  syllables: 3
  firstSound: ʃ
  lastSound: a
  nearRhyme: chácara
  describe: Peça de louça com asa e pires.
  sentence: Serve de medida nas receitas de bolo.
  phrase: Servi o cafezinho na…
  answers:
    function: para tomar café
    goesWith: com pires
    material: de porcelana
    size: pequeno

mug:
  text: caneca
  gender: f
  article: a
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: boneca
  describe: Copo de louça grosso, com asa.
  sentence: No escritório, cada um tem a sua.
  phrase: Tomo café com leite numa grande…
  answers:
    function: para tomar café
    material: de louça
    shape: de cilindro
    color: vermelho

glass:
  text: copo
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: u
  nearRhyme: foco
  describe: Recipiente de vidro para beber água.
  sentence: O de requeijão acaba ficando na cozinha.
  phrase: Que sede! Encha o meu…
  answers:
    function: para beber
    material: de vidro
    color: transparente
    location: no armário

pitcher:
  text: jarra
  gender: f
  article: a
  accepted: [jarro]
  syllables: 2
  firstSound: ʒ
  lastSound: a
  rhyme: barra
  describe: Recipiente com alça e bico para servir suco.
  sentence: Vai à mesa cheia de limonada.
  phrase: Suco para todos? Traga uma…
  answers:
    function: para servir suco
    parts: alça e bico
    location: na mesa
    goesWith: com copos

teapot:
  text: bule
  gender: m
  article: o
  syllables: 2
  firstSound: b
  lastSound: i
  rhyme: tule
  describe: Peça de louça com bico para servir chá.
  sentence: Faz conjunto com as xícaras da avó.
  phrase: Ainda tem café no…
  answers:
    function: para servir chá
    parts: bico, alça e tampa
    material: de louça
    goesWith: com xícara

napkin:
  text: guardanapo
  gender: m
  article: o
  syllables: 4
  firstSound: g
  lastSound: u
  rhyme: sapo
  describe: Paninho para limpar a boca à mesa.
  sentence: No restaurante, você abre sobre o colo.
  phrase: Limpei a boca com o…
  answers:
    function: para limpar a boca
    location: na mesa
    material: de tecido
    when: nas refeições

tray:
  text: bandeja
  gender: f
  article: a
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: igreja
  describe: Tabuleiro para levar copos e pratos.
  sentence: Nela o café da manhã chega à cama.
  phrase: O garçom equilibra os copos na…
  answers:
    function: para servir
    who: o garçom
    shape: retangular
    material: de madeira

straw:
  text: canudo
  gender: m
  article: o
  accepted: [canudinho]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: veludo
  describe: Tubinho para sugar a bebida.
  sentence: Faz barulho quando o suco acaba.
  phrase: Tomei água de coco de…
  answers:
    function: para beber
    shape: comprido e fino
    material: de plástico
    goesWith: com refrigerante

chopsticks:
  text: pauzinhos
  gender: m
  article: os
  accepted: [hashi, palitinhos]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: vizinhos
  describe: Par de varetas que serve de talher no Japão.
  sentence: Pegar arroz com eles exige prática.
  phrase: Peguei o sushi com os dois…
  answers:
    function: para comer
    material: de madeira
    goesWith: com sushi
    shape: comprido e fino

fork:
  text: garfo
  gender: m
  article: o
  syllables: 2
  firstSound: g
  lastSound: u
  nearRhyme: barco
  describe: Talher com dentes para espetar.
  sentence: Com ele você enrola o macarrão.
  phrase: Quem come bem é bom de…
  answers:
    category: um talher
    function: para espetar a comida
    goesWith: com faca
    material: de metal

knife:
  text: faca
  gender: f
  article: a
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: vaca
  describe: Talher que corta.
  sentence: De vez em quando, precisa ser amolada.
  phrase: Comer de garfo e…
  answers:
    function: para cortar
    parts: cabo e lâmina
    goesWith: com garfo
    location: na cozinha

spoon:
  text: colher
  gender: f
  article: a
  syllables: 2
  firstSound: k
  lastSound: r
  rhyme: mulher
  describe: Talher de tomar sopa.
  sentence: Com ela você mexe o café.
  phrase: Garfo, faca e…
  answers:
    category: um talher
    function: para tomar sopa
    material: de metal
    location: na gaveta

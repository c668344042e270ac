tent:
  text: barraca
  gender: f
  article: a
  accepted: [tenda]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: vaca
  describe: Abrigo de lona para acampar.
  sentence: Você prende no chão com estacas.
  phrase: No acampamento, armamos a…
  answers:
    function: para acampar
    material: de lona
    shape: triangular
    goesWith: com saco de dormir

lantern:
  text: lampião
  gender: m
  article: o
  accepted: [lamparina, candeeiro]
  syllables: 3
  firstSound: l
  lastSound: ãw
  rhyme: pão
  describe: Luz antiga a querosene, com vidro e alça.
  sentence: Clareava as noites na roça.
  phrase: Pôs querosene e acendeu o…
  answers:
    function: para iluminar
    goesWith: com querosene
    location: no sítio
    parts: vidro, pavio e alça

compass:
  text: bússola
  gender: f
  article: a
  syllables: 3
  firstSound: b
  lastSound: a
  describe: Instrumento que aponta o norte.
  sentence: Orienta quem se perde na mata.
  phrase: Achei o norte com a…
  answers:
    function: para achar o rumo
    action: aponta o norte
    shape: redondo
    who: os marinheiros

fishing-rod:
  text: vara de pescar
  gender: f
  article: a
  accepted: [vara, caniço]
  syllables: 5
  firstSound: v
  lastSound: r
  rhyme: mar
  describe: Haste comprida com linha e anzol.
  sentence: Enverga quando o bicho morde a isca.
  phrase: Prendi a linha e o molinete na…
  answers:
    parts: linha, anzol e molinete
    location: na beira do rio
    shape: comprido e fino
    goesWith: com isca

hook:
  text: anzol
  gender: m
  article: o
  syllables: 2
  firstSound: ã
  lastSound: u
  rhyme: farol
  describe: Ganchinho que fisga o peixe.
  sentence: Vai amarrado na ponta da linha.
  phrase: Pus a isca no…
  answers:
    function: para pescar
    shape: de gancho
    material: de metal
    goesWith: com isca

hammock:
  text: rede
  gender: f
  article: a
  syllables: 2
  firstSound: r
  lastSound: i
  nearRhyme: verde
  describe: Cama de pano, pendurada pelas pontas.
  sentence: Embala o cochilo depois do almoço.
  phrase: Na varanda, armei a…
  answers:
    function: para descansar
    location: na varanda
    action: balança
    material: de algodão

cooler:
  text: caixa térmica
  gender: f
  article: a
  accepted: [cooler, isopor]
  syllables: 5
  firstSound: k
  lastSound: a
  describe: Baú portátil que mantém as bebidas geladas.
  sentence: Vai à praia cheia de latinhas.
  phrase: Pus gelo e cerveja na…
  answers:
    function: para gelar bebidas
    goesWith: com gelo
    location: na praia
    material: de plástico

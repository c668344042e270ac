bee:
  text: abelha
  gender: f
  article: a
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: orelha
  describe: Inseto que faz mel.
  sentence: Sua ferroada dói bastante.
  phrase: Mel puro de…
  answers:
    category: um inseto
    action: faz mel
    noise: um zumbido
    location: na colmeia

butterfly:
  text: borboleta
  gender: f
  article: a
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: caneta
  describe: Inseto de asas grandes que sai do casulo.
  sentence: Pousa de flor em flor.
  phrase: A lagarta virou…
  answers:
    category: um inseto
    parts: asas e antenas
    location: no jardim
    source: do casulo

caterpillar:
  text: lagarta
  gender: f
  article: a
  accepted: [taturana]
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: carta
  describe: Bichinho comprido que vira borboleta.
  sentence: Deixa a couve toda furada.
  phrase: Antes de ser borboleta, era uma…
  answers:
    action: come folhas
    shape: comprido
    location: na horta
    feel: mole

spider:
  text: aranha
  gender: f
  article: a
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: montanha
  describe: Bicho de oito patas que tece fios.
  sentence: Mora no canto do teto.
  phrase: No sótão, só tem teia de…
  answers:
    parts: oito patas
    action: faz teia
    location: nos cantos
    size: pequeno

ant:
  text: formiga
  gender: f
  article: a
  accepted: [saúva]
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: amiga
  describe: Inseto miúdo que anda em fila.
  sentence: Sempre acha o açucareiro.
  phrase: A cigarra e a…
  answers:
    category: um inseto
    action: carrega folhas
    size: minúsculo
    location: no jardim

ladybug:
  text: joaninha
  gender: f
  article: a
  syllables: 4
  firstSound: ʒ
  lastSound: a
  rhyme: galinha
  describe: Besourinho vermelho de pintas pretas.
  sentence: Dizem que dá sorte quando pousa em você.
  phrase: Vermelha de bolinhas pretas, parece uma…
  answers:
    category: um inseto
    color: vermelho e preto
    shape: redondo
    location: no jardim

fly:
  text: mosca
  gender: f
  article: a
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: rosca
  describe: Inseto que zumbe e pousa na comida.
  sentence: Você espanta com o pano de prato.
  phrase: Na minha sopa caiu uma…
  answers:
    category: um inseto
    noise: um zumbido
    location: no lixo
    color: preto

dragonfly:
  text: libélula
  gender: f
  article: a
  accepted: [lavadeira]
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: célula
  describe: Inseto fino, de quatro asas transparentes.
  sentence: Paira sobre a lagoa como um helicóptero.
  phrase: Sobre a lagoa, pairava uma…
  answers:
    category: um inseto
    parts: quatro asas
    location: no lago
    shape: comprido e fino

worm:
  text: minhoca
  gender: f
  article: a
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: pipoca
  describe: Bicho mole e comprido que vive na terra.
  sentence: Aparece quando você cava a horta.
  phrase: De isca, pus no anzol uma…
  answers:
    location: na terra
    feel: mole
    shape: comprido e fino
    function: para pescar

snail:
  text: caracol
  gender: m
  article: o
  accepted: [caramujo]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: sol
  describe: Bichinho lento que leva a casa nas costas.
  sentence: Deixa um rastro brilhante no muro.
  phrase: Enrolado como a concha do…
  answers:
    action: anda devagar
    parts: concha e antenas
    location: no jardim
    feel: gosmenta

scorpion:
  text: escorpião
  gender: m
  article: o
  syllables: 4
  firstSound: e
  lastSound: ãw
  rhyme: pão
  describe: Bicho venenoso com ferrão na cauda.
  sentence: Pode se esconder dentro do sapato.
  phrase: No entulho, levou uma picada de…
  answers:
    parts: pinças e ferrão
    action: dá picadas
    location: no entulho
    color: amarelo

grasshopper:
  text: gafanhoto
  gender: m
  article: o
  accepted: [grilo]
  syllables: 4
  firstSound: g
  lastSound: u
  rhyme: garoto
  describe: Inseto verde e saltador que devora plantações.
  sentence: Chega em nuvens sobre a lavoura.
  phrase: A lavoura sofreu uma praga de…
  answers:
    category: um inseto
    color: verde
    action: dá saltos
    location: no campo

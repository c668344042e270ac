eye:
  text: olho
  gender: m
  article: o
  accepted: [olhos]
  syllables: 2
  firstSound: o
  lastSound: u
  nearRhyme: rolo
  describe: Parte do rosto que serve para ver.
  sentence: Arde quando entra sabão.
  phrase: Caiu um cisco no meu…
  answers:
    function: para enxergar
    location: no rosto
    parts: pupila e cílios
    action: pisca

ear:
  text: orelha
  gender: f
  article: a
  accepted: [ouvido]
  syllables: 3
  firstSound: o
  lastSound: a
  rhyme: abelha
  describe: Parte da cabeça onde vai o brinco.
  sentence: Esquenta quando falam de você.
  phrase: Estou com a pulga atrás da…
  answers:
    function: para escutar
    location: na cabeça
    goesWith: com brinco
    shape: de concha

nose:
  text: nariz
  gender: m
  article: o
  syllables: 2
  firstSound: n
  lastSound: s
  rhyme: feliz
  describe: Parte do rosto que sente os cheiros.
  sentence: Fica entupido na gripe.
  phrase: Sou dono do meu próprio…
  answers:
    function: para cheirar
    location: no rosto
    action: espirra
    goesWith: com lenço

mouth:
  text: boca
  gender: f
  article: a
  accepted: [lábios]
  syllables: 2
  firstSound: b
  lastSound: a
  nearRhyme: touca
  describe: Parte do rosto que fala e come.
  sentence: O dentista pede para abrir bem.
  phrase: Esse cheiro dá água na…
  answers:
    function: para falar e comer
    location: no rosto
    goesWith: com batom
    action: sorri

teeth:
  text: dentes
  gender: m
  article: os
  accepted: [dente]
  syllables: 2
  firstSound: d
  lastSound: s
  rhyme: parentes
  describe: São brancos e servem para mastigar.
  sentence: Aparecem quando você sorri.
  phrase: Depois de comer, escove os…
  answers:
    function: para mastigar
    location: na boca
    color: branco
    feel: dura

tongue:
  text: língua
  gender: f
  article: a
  syllables: 2
  firstSound: l
  lastSound: a
  nearRhyme: pinga
  describe: Parte da boca que sente o sabor.
  sentence: Fica ardendo com café muito quente.
  phrase: A palavra está na ponta da…
  answers:
    function: para sentir o gosto
    location: na boca
    color: rosa
    feel: úmida

hair:
  text: cabelo
  gender: m
  article: o
  accepted: [cabelos]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: camelo
  describe: Fios que crescem na cabeça.
  sentence: Fica branco com a idade.
  phrase: Fui ao salão cortar o…
  answers:
    location: na cabeça
    goesWith: com pente
    color: castanho
    action: cresce

chin:
  text: queixo
  gender: m
  article: o
  syllables: 2
  firstSound: k
  lastSound: u
  rhyme: eixo
  describe: Ponta do rosto, abaixo da boca.
  sentence: Treme quando faz muito frio.
  phrase: Foi de cair o…
  answers:
    location: abaixo da boca
    category: uma parte do corpo
    goesWith: com cavanhaque
    shape: arredondado

eyebrow:
  text: sobrancelha
  gender: f
  article: a
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: abelha
  describe: Faixa de pelos acima do olho.
  sentence: Sobe quando você se espanta.
  phrase: Com a pinça, ela fez a…
  answers:
    location: acima do olho
    material: de pelos
    shape: de arco
    goesWith: com pinça

forehead:
  text: testa
  gender: f
  article: a
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: festa
  describe: Parte do rosto acima das sobrancelhas.
  sentence: Ali você sente se alguém tem febre.
  phrase: Preocupado, ele franziu a…
  answers:
    location: no alto do rosto
    action: franze
    goesWith: com franja
    category: uma parte do corpo

neck:
  text: pescoço
  gender: m
  article: o
  syllables: 3
  firstSound: p
  lastSound: u
  rhyme: almoço
  describe: Liga a cabeça ao tronco.
  sentence: Fica duro com o torcicolo.
  phrase: Estou com a corda no…
  answers:
    function: para sustentar a cabeça
    goesWith: com colar
    parts: nuca e garganta
    category: uma parte do corpo

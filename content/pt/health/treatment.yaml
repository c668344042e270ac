pills:
  text: comprimidos
  gender: m
  article: os
  accepted: [remédios, remédio, pílulas, cápsulas]
  syllables: 4
  firstSound: k
  lastSound: s
  rhyme: vestidos
  describe: Medicamentos pequenos que se engolem com água.
  sentence: Você toma de oito em oito horas.
  phrase: Na farmácia, comprei uma cartela de…
  answers:
    function: para tratar doenças
    location: na farmácia
    goesWith: com água
    size: pequeno

bandage:
  text: curativo
  gender: m
  article: o
  accepted: [band-aid]
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: arquivo
  describe: Tira adesiva que cobre um machucado.
  sentence: Puxa os pelinhos na hora de tirar.
  phrase: Cortei o dedo e fiz um…
  answers:
    function: para proteger a ferida
    wear: na pele
    color: bege
    location: na farmácia

thermometer:
  text: termômetro
  gender: m
  article: o
  syllables: 4
  firstSound: t
  lastSound: u
  rhyme: quilômetro
  describe: Instrumento que mede a febre.
  sentence: Apita debaixo do braço.
  phrase: Medi a febre com o…
  answers:
    function: para medir a febre
    wear: nas axilas
    when: na gripe
    shape: comprido e fino

stethoscope:
  text: estetoscópio
  gender: m
  article: o
  syllables: 5
  firstSound: e
  lastSound: u
  rhyme: telescópio
  describe: Instrumento do médico para ouvir o coração.
  sentence: Encosta gelado no seu peito.
  phrase: O médico ouviu meu peito com o…
  answers:
    function: para ouvir o coração
    who: o médico
    wear: no pescoço
    location: no consultório

syringe:
  text: seringa
  gender: f
  article: a
  accepted: [injeção]
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: moringa
  describe: Tubo com agulha para aplicar vacina.
  sentence: Também serve para tirar sangue.
  phrase: A enfermeira encaixou a agulha na…
  answers:
    function: para dar vacina
    parts: tubo e agulha
    who: a enfermeira
    material: de plástico

inhaler:
  text: bombinha
  gender: f
  article: a
  accepted: [inalador]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: galinha
  describe: Remédio de apertar e aspirar, para a asma.
  sentence: Um jato alivia a falta de ar.
  phrase: Na crise de asma, use a…
  answers:
    function: para respirar melhor
    who: quem tem asma
    wear: na boca
    material: de plástico

x-ray:
  text: radiografia
  gender: f
  article: a
  accepted: [raio x, chapa]
  syllables: 6
  firstSound: r
  lastSound: a
  rhyme: bacia
  describe: Imagem que mostra os ossos.
  sentence: O médico olha contra a luz.
  phrase: A fratura apareceu na…
  answers:
    category: um exame
    function: para ver os ossos
    color: preto e branco
    location: no hospital

first-aid-kit:
  text: primeiros socorros
  gender: m
  article: os
  accepted: [kit de primeiros socorros, maleta de primeiros socorros]
  syllables: 6
  firstSound: p
  lastSound: s
  nearRhyme: cachorros
  describe: Material de emergência, numa caixa com cruz.
  sentence: Ali tem gaze e esparadrapo para qualquer machucado.
  phrase: O bombeiro prestou os…
  answers:
    function: para cuidar de feridas
    when: em emergências
    parts: gaze e esparadrapo
    color: vermelho e branco

pillbox:
  text: porta-comprimidos
  gender: m
  article: o
  accepted: [porta-remédios, caixinha de remédios]
  syllables: 6
  firstSound: p
  lastSound: s
  rhyme: vestidos
  describe: Estojo que separa as pílulas por dia.
  sentence: Você abastece no domingo para a semana toda.
  phrase: Organizei as pílulas da semana no…
  answers:
    function: para organizar as pílulas
    parts: sete divisões
    material: de plástico
    when: todo dia

microscope:
  text: microscópio
  gender: m
  article: o
  syllables: 4
  firstSound: m
  lastSound: u
  rhyme: telescópio
  describe: Aparelho de laboratório para ver coisas minúsculas.
  sentence: Mostra as células de uma gota de sangue.
  phrase: Bactéria só se vê no…
  answers:
    function: para ver células
    location: no laboratório
    who: os cientistas
    parts: tubo e lentes

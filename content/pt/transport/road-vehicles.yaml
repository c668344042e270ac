car:
  text: carro
  gender: m
  article: o
  accepted: [automóvel]
  syllables: 2
  firstSound: k
  lastSound: u
  rhyme: barro
  describe: Veículo de passeio com quatro rodas.
  sentence: Muita gente lava o seu no sábado.
  phrase: Na garagem, estacionei o…
  answers:
    category: um veículo
    parts: motor, volante e rodas
    location: na garagem
    goesWith: com gasolina

taxi:
  text: táxi
  gender: m
  article: o
  syllables: 2
  firstSound: t
  lastSound: i
  describe: Carro de praça que cobra pela corrida.
  sentence: Você faz sinal e ele encosta.
  phrase: Paguei caro pela corrida de…
  answers:
    function: para levar passageiros
    color: amarelo
    location: no ponto
    category: um veículo

police-car:
  text: viatura
  gender: f
  article: a
  accepted: [carro de polícia]
  syllables: 4
  firstSound: v
  lastSound: a
  rhyme: altura
  describe: Veículo com sirene que faz a ronda.
  sentence: Fica parada em frente à delegacia.
  phrase: O preso foi levado na…
  answers:
    function: para fazer a ronda
    noise: uma sirene
    who: os guardas
    location: na delegacia

bus:
  text: ônibus
  gender: m
  article: o
  accepted: [ônibus escolar]
  syllables: 3
  firstSound: o
  lastSound: s
  nearRhyme: bônus
  describe: Veículo grande que leva muitos passageiros.
  sentence: Vem lotado no fim da tarde.
  phrase: Fiquei esperando no ponto de…
  answers:
    function: para levar passageiros
    size: grande
    location: no ponto
    parts: bancos e janelas

truck:
  text: caminhonete
  gender: f
  article: a
  accepted: [picape, camionete]
  syllables: 5
  firstSound: k
  lastSound: i
  rhyme: raquete
  describe: Carro com caçamba aberta atrás.
  sentence: Enfrenta bem a estrada de terra.
  phrase: Pus a carga na caçamba da…
  answers:
    function: para levar carga
    parts: cabine e caçamba
    location: na fazenda
    category: um veículo

van:
  text: van
  gender: f
  article: a
  accepted: [furgão, perua]
  syllables: 1
  firstSound: v
  lastSound: ã
  rhyme: maçã
  describe: Veículo alto e fechado, com porta de correr.
  sentence: Faz entregas pela cidade inteira.
  phrase: Para levar doze pessoas, alugamos uma…
  answers:
    category: um veículo
    function: para fazer entregas
    color: branco
    appearance: tem porta de correr

ambulance:
  text: ambulância
  gender: f
  article: a
  syllables: 4
  firstSound: ã
  lastSound: a
  rhyme: distância
  describe: Veículo que leva doentes ao hospital.
  sentence: No trânsito, todos abrem caminho para ela.
  phrase: Ele passou mal, chame uma…
  answers:
    function: para levar pacientes
    noise: uma sirene
    who: os socorristas
    when: em emergências

fire-truck:
  text: caminhão de bombeiros
  gender: m
  article: o
  accepted: [carro de bombeiros]
  syllables: 7
  firstSound: k
  lastSound: s
  rhyme: coqueiros
  describe: Veículo vermelho que corre para apagar incêndios.
  sentence: Leva uma escada enorme em cima.
  phrase: No incêndio, ouvi a sirene do…
  answers:
    function: para apagar o fogo
    color: vermelho
    noise: uma sirene
    parts: escada e mangueira

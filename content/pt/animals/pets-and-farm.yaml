dog:
  text: cachorro
  gender: m
  article: o
  accepted: [cão, pastor-alemão]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: morro
  describe: Animal de estimação que late.
  sentence: Abana o rabo quando você chega.
  phrase: O melhor amigo do homem é o…
  answers:
    category: um animal de estimação
    noise: latidos
    action: guarda a casa
    goesWith: com osso

cat:
  text: gato
  gender: m
  article: o
  accepted: [gatinho, gata]
  syllables: 2
  firstSound: g
  lastSound: u
  rhyme: prato
  describe: Animal de estimação que mia.
  sentence: Ronrona deitado no seu colo.
  phrase: O rato fugiu do…
  answers:
    category: um animal de estimação
    noise: miados
    action: caça ratos
    feel: macia

horse:
  text: cavalo
  gender: m
  article: o
  accepted: [égua]
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: galo
  describe: Animal de montar, com crina.
  sentence: Galopa pelo pasto da fazenda.
  phrase: O príncipe chegou montado num…
  answers:
    location: na fazenda
    noise: relinchos
    function: para montar
    parts: crina e cascos

cow:
  text: vaca
  gender: f
  article: a
  syllables: 2
  firstSound: v
  lastSound: a
  rhyme: faca
  describe: Animal que muge e dá leite.
  sentence: É ordenhada cedinho no curral.
  phrase: O bezerro mama na…
  answers:
    location: na fazenda
    noise: mugidos
    action: dá leite
    color: preto e branco

pig:
  text: porco
  gender: m
  article: o
  accepted: [leitão, porquinho]
  syllables: 2
  firstSound: p
  lastSound: u
  nearRhyme: corpo
  describe: Animal de focinho chato que vive no chiqueiro.
  sentence: Adora rolar na lama.
  phrase: Feijoada leva orelha e pé de…
  answers:
    location: no chiqueiro
    noise: grunhidos
    action: rola na lama
    parts: focinho e rabinho

sheep:
  text: ovelha
  gender: f
  article: a
  accepted: [carneiro]
  syllables: 3
  firstSound: o
  lastSound: a
  rhyme: orelha
  describe: Animal que dá lã.
  sentence: É tosquiada quando chega o calor.
  phrase: A lã vem da…
  answers:
    location: na fazenda
    action: dá lã
    color: branco
    feel: fofa

goat:
  text: bode
  gender: m
  article: o
  accepted: [cabra, cabrito]
  syllables: 2
  firstSound: b
  lastSound: i
  rhyme: pagode
  describe: Animal de chifres e barbicha que berra.
  sentence: No sertão, come de tudo e dá marradas.
  phrase: Ele tem uma barbicha de…
  answers:
    parts: chifres e barbicha
    noise: berros
    location: no sertão
    smell: forte

hen:
  text: galinha
  gender: f
  article: a
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: farinha
  describe: Ave que cacareja e bota ovos.
  sentence: Cisca no terreiro com os pintinhos.
  phrase: Para a gripe, canja de…
  answers:
    category: uma ave
    action: bota ovos
    noise: cacarejos
    location: no quintal

duck:
  text: pato
  gender: m
  article: o
  accepted: [pata, marreco]
  syllables: 2
  firstSound: p
  lastSound: u
  rhyme: gato
  describe: Ave de bico chato que nada na lagoa.
  sentence: Anda rebolando pelo sítio.
  phrase: No tucupi, o paraense cozinha o…
  answers:
    category: uma ave
    location: no lago
    action: nada e mergulha
    appearance: tem bico chato

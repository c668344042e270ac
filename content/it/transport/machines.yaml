tractor:
  text: trattore
  gender: m
  article: il
  syllables: 3
  firstSound: t
  lastSound: e
  rhyme: dottore
  describe: Il mezzo agricolo dalle grandi ruote.
  sentence: Sulle strade di campagna rallenta tutti.
  phrase: Il contadino ara con il…
  answers:
    function: ad arare
    who: il contadino
    location: nei campi
    appearance: ha ruote enormi

bulldozer:
  text: ruspa
  gender: f
  article: la
  accepted: [bulldozer, scavatrice]
  syllables: 2
  firstSound: r
  lastSound: a
  nearRhyme: busta
  describe: Il mezzo con cingoli e pala che sposta la terra.
  sentence: Dopo la frana libera la strada.
  phrase: A spianare il terreno arriva la…
  answers:
    function: a spostare la terra
    location: in cantiere
    parts: pala e cingoli
    color: giallo

crane:
  text: gru
  gender: f
  article: la
  syllables: 1
  firstSound: g
  lastSound: u
  rhyme: bambù
  describe: L'altissima macchina che solleva i carichi in cantiere.
  sentence: Il suo braccio gira sopra i tetti.
  phrase: Sul cantiere svetta una…
  answers:
    function: a sollevare i carichi
    location: in cantiere
    parts: torre, braccio e gancio
    size: più di un palazzo

forklift:
  text: muletto
  gender: m
  article: il
  accepted: [carrello elevatore]
  syllables: 3
  firstSound: m
  lastSound: o
  rhyme: tetto
  describe: Il piccolo mezzo con le forche per sollevare le merci.
  sentence: In magazzino scarica i camion.
  phrase: Il magazziniere sposta i bancali con il…
  answers:
    function: a sollevare i carichi
    location: in magazzino
    parts: due forche
    goesWith: con i bancali

train:
  text: treno
  gender: m
  article: il
  accepted: [locomotiva]
  syllables: 2
  firstSound: t
  lastSound: o
  rhyme: fieno
  describe: Il mezzo che viaggia sui binari.
  sentence: I pendolari lo aspettano ogni mattina.
  phrase: Vado in stazione a prendere il…
  answers:
    category: un mezzo di trasporto
    location: sui binari
    parts: motrice e vagoni
    noise: un fischio

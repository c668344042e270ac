wine:
  text: vino
  gender: m
  article: il
  syllables: 2
  firstSound: v
  lastSound: o
  rhyme: cuscino
  describe: La bevanda alcolica fatta con l'uva.
  sentence: Invecchia nelle botti in cantina.
  phrase: Un fiasco di…
  answers:
    category: una bevanda alcolica
    source: dall'uva
    color: rosso
    location: in cantina

beer:
  text: birra
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: mirra
  describe: La bevanda bionda con la schiuma.
  sentence: Si ordina alla spina con la pizza.
  phrase: Un boccale di…
  answers:
    category: una bevanda alcolica
    taste: amarognolo
    source: dall'orzo
    goesWith: con la pizza

champagne:
  text: spumante
  gender: m
  article: lo
  accepted: [champagne, prosecco]
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: volante
  describe: Il vino con le bollicine per brindare.
  sentence: A Capodanno il suo tappo salta.
  phrase: A mezzanotte si brinda con lo…
  answers:
    function: a brindare
    when: a Capodanno
    noise: un botto
    taste: frizzante

martini:
  text: aperitivo
  gender: m
  article: l'
  accepted: [cocktail, martini]
  syllables: 5
  firstSound: a
  lastSound: o
  rhyme: arrivo
  describe: La bevanda che si prende al bar prima di cena.
  sentence: Arriva con olive e salatini.
  phrase: Prima di cena prendiamo un…
  answers:
    category: una bevanda alcolica
    when: prima di cena
    location: al bar
    goesWith: con le olive

chocolate:
  text: cioccolato
  gender: m
  article: il
  accepted: [cioccolata]
  syllables: 4
  firstSound: tʃ
  lastSound: o
  rhyme: gelato
  describe: Il dolce di cacao, fondente o al latte.
  sentence: A Pasqua prende la forma di un uovo.
  phrase: Una tavoletta di…
  answers:
    source: dal cacao
    color: marrone
    taste: dolce
    action: si scioglie al caldo

candy:
  text: caramelle
  gender: f
  article: le
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: stampelle
  describe: I dolcetti incartati da succhiare.
  sentence: La nonna le tiene in borsa per i nipoti.
  phrase: Alla menta, un pacchetto di…
  answers:
    taste: dolce
    material: di zucchero
    color: di tanti colori
    size: pochi centimetri

lollipop:
  text: lecca lecca
  gender: m
  article: il
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: bistecca
  describe: La caramella sul bastoncino.
  sentence: I bambini lo succhiano alle giostre.
  phrase: Il bambino succhia un coloratissimo…
  answers:
    taste: dolce
    parts: caramella e bastoncino
    shape: rotonda e piatta
    color: di tanti colori

sugar:
  text: zucchero
  gender: m
  article: lo
  accepted: [zollette]
  syllables: 3
  firstSound: ts
  lastSound: o
  nearRhyme: numero
  describe: I granelli bianchi che addolciscono.
  sentence: Al bar si trova in bustina.
  phrase: Nel caffè, un cucchiaino di…
  answers:
    taste: dolce
    color: bianco
    goesWith: con il caffè
    source: da canna o barbabietola

honey:
  text: miele
  gender: m
  article: il
  syllables: 2
  firstSound: m
  lastSound: e
  nearRhyme: mele
  describe: Il cibo dolce e dorato delle api.
  sentence: Un cucchiaino calma il mal di gola.
  phrase: Le api fanno il…
  answers:
    source: dalle api
    taste: dolce
    color: giallo dorato
    goesWith: con il latte

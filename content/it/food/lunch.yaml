pizza:
  text: pizza
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: stizza
  describe: Il disco di pasta con pomodoro e mozzarella.
  sentence: La migliore esce dal forno a legna.
  phrase: Sabato sera andiamo a mangiare una…
  answers:
    shape: rotonda
    prepare: al forno
    source: da Napoli
    goesWith: con la birra

hamburger:
  text: hamburger
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: r
  describe: Il panino americano con il disco di carne macinata.
  sentence: I ragazzi lo addentano a due mani.
  phrase: "Un panino americano: patatine fritte e un…"
  answers:
    parts: pane, carne e formaggio
    source: dall'America
    prepare: sulla piastra
    goesWith: con le patatine

hot-dog:
  text: hot dog
  gender: m
  article: l'
  syllables: 2
  firstSound: ɔ
  lastSound: g
  describe: Il lungo panino americano con la salsiccia.
  sentence: Si compra al chiosco, caldo, con la senape.
  phrase: "Pane lungo, salsiccia e senape: ecco un…"
  answers:
    parts: pane e salsiccia
    source: dall'America
    shape: allungata
    goesWith: con la senape

sandwich:
  text: panino
  gender: m
  article: il
  accepted: [tramezzino, sandwich]
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: vino
  describe: Si mangia con le mani, imbottito di prosciutto o salame.
  sentence: Si porta in gita avvolto nella stagnola.
  phrase: A pranzo mangio al volo un…
  answers:
    prepare: si taglia e si farcisce
    location: al bar
    when: a pranzo
    goesWith: con il prosciutto

french-fries:
  text: patatine fritte
  gender: f
  article: le
  accepted: [patate fritte, patatine]
  syllables: 6
  firstSound: p
  lastSound: e
  rhyme: slitte
  describe: I bastoncini dorati cotti nell'olio bollente.
  sentence: I bambini le intingono nella maionese.
  phrase: Per i bambini, cotoletta e…
  answers:
    category: un contorno
    shape: a bastoncino
    taste: salato
    prepare: nell'olio bollente

sushi:
  text: sushi
  gender: m
  article: il
  syllables: 2
  firstSound: s
  lastSound: i
  rhyme: gusci
  describe: I bocconcini giapponesi di riso e pesce crudo.
  sentence: Si intinge nella salsa di soia.
  phrase: Al ristorante giapponese si mangia il…
  answers:
    source: dal Giappone
    parts: riso, pesce e alga
    goesWith: con le bacchette
    shape: a rotolo

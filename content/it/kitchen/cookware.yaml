pot:
  text: pentola
  gender: f
  article: la
  accepted: [casseruola]
  syllables: 3
  firstSound: p
  lastSound: a
  nearRhyme: mensola
  describe: Il recipiente alto in cui si cuoce la pasta.
  sentence: Quando scotta si prende con le presine.
  phrase: Qualcosa bolle in…
  answers:
    function: a cuocere la pasta
    material: di acciaio
    location: sui fornelli
    goesWith: con il coperchio

pan:
  text: padella
  gender: f
  article: la
  accepted: [tegame]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: ciambella
  describe: Il recipiente basso col manico lungo, per friggere.
  sentence: Il cuoco ci fa saltare la pasta.
  phrase: Faccio saltare le verdure in…
  answers:
    function: a friggere
    location: sui fornelli
    shape: rotonda e piatta
    goesWith: con l'olio

kettle:
  text: bollitore
  gender: m
  article: il
  syllables: 4
  firstSound: b
  lastSound: e
  rhyme: dottore
  describe: Il recipiente col beccuccio per scaldare l'acqua.
  sentence: Si mette sul fuoco per una tisana.
  phrase: Sul fornello fischia il…
  answers:
    function: a scaldare l'acqua
    noise: un fischio
    material: di acciaio
    location: sui fornelli

lid:
  text: coperchio
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  nearRhyme: cerchio
  describe: Il disco che chiude la pentola.
  sentence: Quando si solleva esce il vapore.
  phrase: Ogni pentola ha il suo…
  answers:
    function: a chiudere la pentola
    shape: rotonda
    material: di acciaio
    location: in cucina

colander:
  text: scolapasta
  gender: m
  article: lo
  accepted: [colapasta]
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: basta
  describe: Il recipiente bucato che separa gli spaghetti dall'acqua.
  sentence: Aspetta nel lavello a fine cottura.
  phrase: Verso gli spaghetti cotti nello…
  answers:
    function: a togliere l'acqua
    appearance: ha i buchi
    location: in cucina
    goesWith: con gli spaghetti

cutting-board:
  text: tagliere
  gender: m
  article: il
  syllables: 3
  firstSound: t
  lastSound: e
  rhyme: bicchiere
  describe: L'asse di legno su cui si affetta.
  sentence: In osteria arriva carico di salumi e formaggi.
  phrase: Trito la cipolla sul…
  answers:
    function: ad affettare i cibi
    material: di legno
    goesWith: con il coltello
    location: in cucina

rolling-pin:
  text: mattarello
  gender: m
  article: il
  accepted: [matterello]
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: cappello
  describe: Il cilindro di legno per stendere la pasta.
  sentence: La nonna lo infarina per fare le tagliatelle.
  phrase: Tiro la sfoglia con il…
  answers:
    function: a stendere la pasta
    material: di legno
    shape: a cilindro
    goesWith: con la farina

measuring-cup:
  text: misurino
  gender: m
  article: il
  accepted: [dosatore, caraffa graduata]
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: vino
  describe: Il recipiente con le tacche per i liquidi.
  sentence: Si riempie fino al segno, come dice la ricetta.
  phrase: Per la quantità esatta di latte uso il…
  answers:
    function: a controllare le quantità
    parts: tacche e beccuccio
    location: in cucina
    appearance: trasparente

oven-mitt:
  text: guanto da forno
  gender: m
  article: il
  accepted: [guanto, presina]
  syllables: 5
  firstSound: g
  lastSound: o
  rhyme: giorno
  describe: Si infila sulla mano contro le scottature in cucina.
  sentence: Si cerca quando le lasagne sono pronte.
  phrase: Per la teglia bollente infilo il…
  answers:
    function: a prendere le teglie
    wear: sulle mani
    material: di stoffa imbottita
    location: in cucina

apron:
  text: grembiule
  gender: m
  article: il
  syllables: 3
  firstSound: g
  lastSound: e
  rhyme: baule
  describe: Si lega in vita per proteggere i vestiti cucinando.
  sentence: Si prende tutti gli schizzi di sugo.
  phrase: Per cucinare mi allaccio il…
  answers:
    function: a ripararsi dagli schizzi
    wear: sopra i vestiti
    who: il cuoco
    parts: lacci e tasca

timer:
  text: contaminuti
  gender: m
  article: il
  accepted: [timer]
  syllables: 5
  firstSound: k
  lastSound: i
  rhyme: saluti
  describe: Il piccolo orologio che suona a fine cottura.
  sentence: Si carica appena infornata la torta.
  phrase: La pasta è pronta, è suonato il…
  answers:
    function: a misurare il tempo
    noise: un trillo
    location: in cucina
    goesWith: con il forno

tent:
  text: tenda
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: merenda
  describe: Il riparo di tela per il campeggio.
  sentence: Si fissa al terreno con i picchetti.
  phrase: In campeggio si dorme in…
  answers:
    function: a dormire all'aperto
    location: in campeggio
    material: di tela robusta
    parts: teli, pali e picchetti

lantern:
  text: lanterna
  gender: f
  article: la
  accepted: [lume]
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: caverna
  describe: La lampada col manico e la fiamma dietro il vetro.
  sentence: Un tempo illuminava la strada verso la stalla.
  phrase: Il viandante si fa luce con la…
  answers:
    function: a fare luce
    material: di vetro e metallo
    when: di notte
    parts: manico e stoppino

compass:
  text: bussola
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  nearRhyme: nuvola
  describe: Lo strumento con l'ago che indica il nord.
  sentence: Nel bosco si consulta insieme alla cartina.
  phrase: È disorientato, ha perso la…
  answers:
    function: a orientarsi
    action: indica il nord
    who: i marinai
    shape: rotonda

fishing-rod:
  text: canna da pesca
  gender: f
  article: la
  accepted: [canna]
  syllables: 5
  firstSound: k
  lastSound: a
  rhyme: fresca
  describe: L'asta flessibile con lenza e mulinello.
  sentence: Si piega quando la trota abbocca.
  phrase: Monto il mulinello sulla…
  answers:
    parts: lenza e mulinello
    shape: lunga e sottile
    location: in riva al fiume
    goesWith: con l'esca

hook:
  text: amo
  gender: m
  article: l'
  syllables: 2
  firstSound: a
  lastSound: o
  nearRhyme: mano
  describe: Il piccolo uncino in fondo alla lenza.
  sentence: Ci si infila il verme come esca.
  phrase: Il pesce ha abboccato al mio…
  answers:
    function: a pescare
    shape: a uncino
    material: di metallo
    goesWith: con l'esca

hammock:
  text: amaca
  gender: f
  article: l'
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: lumaca
  describe: Il letto di tela sospeso tra due alberi.
  sentence: D'estate ci si dondola all'ombra.
  phrase: Tra due alberi dondolo sulla mia…
  answers:
    function: a rilassarsi
    location: tra due alberi
    material: di tela robusta
    action: dondola

cooler:
  text: borsa frigo
  gender: f
  article: la
  accepted: [borsa termica, frigo portatile, ghiacciaia]
  syllables: 4
  firstSound: b
  lastSound: o
  rhyme: rigo
  describe: Il contenitore che tiene fresche le bibite in gita.
  sentence: A Ferragosto sta sotto l'ombrellone.
  phrase: In spiaggia, le bibite fresche sono nella…
  answers:
    action: tiene fresche le bibite
    when: in gita
    material: di plastica
    parts: manico e coperchio

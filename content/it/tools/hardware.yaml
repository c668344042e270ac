nail:
  text: chiodo
  gender: m
  article: il
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: brodo
  describe: La punta di ferro che si batte col martello.
  sentence: Se finisce sotto una gomma, la buca.
  phrase: Per appendere il quadro pianto un…
  answers:
    function: ad appendere i quadri
    material: di ferro
    goesWith: con il martello
    parts: testa e punta

screw:
  text: vite
  gender: f
  article: la
  syllables: 2
  firstSound: v
  lastSound: e
  rhyme: matite
  describe: Sembra un chiodo, ma entra girando.
  sentence: Montato il mobile, ne avanza sempre una.
  phrase: Nel tassello stringo la…
  answers:
    function: a fissare i pezzi
    material: di metallo
    shape: a spirale
    goesWith: con il tassello

bolt:
  text: bullone
  gender: m
  article: il
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: limone
  describe: La grossa vite con il dado.
  sentence: Se arrugginisce è duro da allentare.
  phrase: Con la chiave inglese stringo il…
  answers:
    function: a fissare i pezzi
    material: di acciaio
    parts: vite e dado
    who: il meccanico

hinge:
  text: cardine
  gender: m
  article: il
  accepted: [cerniera]
  syllables: 3
  firstSound: k
  lastSound: e
  nearRhyme: argine
  describe: Il perno di metallo su cui gira la porta.
  sentence: Quando cigola basta una goccia d'olio.
  phrase: La porta gira sul suo…
  answers:
    action: fa girare la porta
    material: di ottone
    noise: un cigolio
    parts: perno e due piastre

gear:
  text: ingranaggio
  gender: m
  article: l'
  accepted: [ruota dentata, rotella]
  syllables: 4
  firstSound: i
  lastSound: o
  rhyme: formaggio
  describe: Il disco a denti che muove un meccanismo.
  sentence: Dentro l'orologio ne fa girare un altro.
  phrase: Nel meccanismo si è inceppato un…
  answers:
    function: a trasmettere il movimento
    material: di metallo
    location: nei motori
    shape: rotonda

chain:
  text: catena
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: altalena
  describe: Una fila di anelli di ferro agganciati.
  sentence: Con il lucchetto lega la bici al palo.
  phrase: L'anello debole della…
  answers:
    function: a legare
    material: di ferro
    parts: tanti anelli
    goesWith: con il lucchetto

rope:
  text: corda
  gender: f
  article: la
  accepted: [fune]
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: sorda
  describe: È lunga, intrecciata e serve a legare.
  sentence: Gli alpinisti le affidano la vita.
  phrase: Si spezza, se si tira troppo la…
  answers:
    function: a legare
    material: di canapa
    who: marinai e alpinisti
    goesWith: con i nodi

spring:
  text: molla
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: colla
  describe: La spirale di metallo che si schiaccia e scatta.
  sentence: Nel vecchio materasso ce n'è una che cigola.
  phrase: Scattare come una…
  answers:
    shape: a spirale
    material: di acciaio
    action: si schiaccia e scatta
    location: nel materasso

magnet:
  text: calamita
  gender: f
  article: la
  accepted: [magnete]
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: matita
  describe: Il pezzo di metallo che attira il ferro.
  sentence: Dai viaggi se ne porta una per il frigorifero.
  phrase: Attira come una…
  answers:
    action: attira il ferro
    shape: a ferro di cavallo
    parts: due poli
    function: a raccogliere gli spilli

brick:
  text: mattone
  gender: m
  article: il
  syllables: 3
  firstSound: m
  lastSound: e
  rhyme: limone
  describe: Il blocco rosso per costruire i muri.
  sentence: Si posa sulla malta con la cazzuola.
  phrase: Il muratore posa un altro…
  answers:
    function: a costruire i muri
    material: di terracotta
    who: il muratore
    shape: rettangolare

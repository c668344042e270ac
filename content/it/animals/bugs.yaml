bee:
  text: ape
  gender: f
  article: l'
  syllables: 2
  firstSound: a
  lastSound: e
  nearRhyme: rapa
  describe: L'insetto che fa il miele.
  sentence: Vola di fiore in fiore per il polline.
  phrase: Dall'alveare esce ronzando una piccola…
  answers:
    category: un insetto
    action: fa il miele
    noise: un ronzio
    location: nell'alveare

butterfly:
  text: farfalla
  gender: f
  article: la
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: spalla
  describe: L'insetto dalle grandi ali delicate e decorate.
  sentence: In primavera si posa leggera sui fiori.
  phrase: Il bruco diventa una…
  answers:
    category: un insetto
    parts: ali e antenne
    location: sui fiori
    action: vola

caterpillar:
  text: bruco
  gender: m
  article: il
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: buco
  describe: La larva che diventerà farfalla.
  sentence: Nell'orto rosicchia le foglie del cavolo.
  phrase: Prima di essere farfalla era un…
  answers:
    category: una larva
    action: mangia le foglie
    location: nell'orto
    shape: lunga e sottile

spider:
  text: ragno
  gender: m
  article: il
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: bagno
  describe: La bestiola a otto zampe che tesse la tela.
  sentence: Aspetta le mosche in un angolo del soffitto.
  phrase: La mosca finisce nella tela del…
  answers:
    action: tesse la tela
    parts: otto zampe
    location: negli angoli
    size: pochi centimetri

ant:
  text: formica
  gender: f
  article: la
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: amica
  describe: Il piccolo insetto laborioso che cammina in fila.
  sentence: Trascina una briciola fino alla tana.
  phrase: La cicala e la…
  answers:
    category: un insetto
    action: raccoglie le briciole
    size: pochi millimetri
    location: sotto terra

ladybug:
  text: coccinella
  gender: f
  article: la
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: padella
  describe: L'insetto rosso con i puntini neri.
  sentence: Se si posa sulla mano porta fortuna.
  phrase: Rossa a puntini neri come una…
  answers:
    category: un insetto
    color: rosso e nero
    shape: rotonda
    location: sulle foglie

fly:
  text: mosca
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: losca
  describe: L'insetto nero che ronza intorno al cibo.
  sentence: D'estate entra in cucina e sbatte sui vetri.
  phrase: Che silenzio! Si sentirebbe volare una…
  answers:
    category: un insetto
    noise: un ronzio
    color: nero
    action: si posa sul cibo

dragonfly:
  text: libellula
  gender: f
  article: la
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: cellula
  describe: L'insetto degli stagni con quattro lunghe ali trasparenti.
  sentence: Resta sospesa in aria come un elicottero.
  phrase: Sullo stagno vola, lunga e sottile, una…
  answers:
    category: un insetto
    location: nello stagno
    parts: quattro ali trasparenti
    shape: lunga e sottile

worm:
  text: verme
  gender: m
  article: il
  accepted: [lombrico]
  syllables: 2
  firstSound: v
  lastSound: e
  rhyme: terme
  describe: La bestiola molle e lunga che scava nella terra.
  sentence: Il pescatore lo infila sull'amo.
  phrase: Nudo come un…
  answers:
    location: sotto terra
    action: striscia
    feel: molle
    shape: lunga e sottile

snail:
  text: lumaca
  gender: f
  article: la
  accepted: [chiocciola]
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: amaca
  describe: La bestiola che striscia con il guscio addosso.
  sentence: Esce dopo la pioggia e lascia una scia.
  phrase: Lento come una…
  answers:
    action: striscia
    parts: guscio e antenne
    location: nell'orto
    feel: molle

scorpion:
  text: scorpione
  gender: m
  article: lo
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: limone
  describe: L'animale con le chele e la coda velenosa.
  sentence: Si nasconde nelle crepe dei vecchi muri.
  phrase: Nello zodiaco, dopo la bilancia viene lo…
  answers:
    action: punge con la coda
    parts: chele e pungiglione
    location: sotto i sassi
    size: pochi centimetri

grasshopper:
  text: cavalletta
  gender: f
  article: la
  accepted: [locusta]
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: forchetta
  describe: L'insetto verde che fa grandi salti.
  sentence: In sciame divora interi raccolti.
  phrase: Salta nell'erba come una…
  answers:
    category: un insetto
    color: verde
    action: salta
    location: nei prati

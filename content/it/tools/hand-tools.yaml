hammer:
  text: martello
  gender: m
  article: il
  syllables: 3
  firstSound: m
  lastSound: o
  rhyme: coltello
  describe: L'attrezzo per piantare i chiodi.
  sentence: Se si sbaglia mira, finisce sul dito.
  phrase: Tra l'incudine e il…
  answers:
    function: a piantare i chiodi
    parts: testa e manico
    who: il falegname
    noise: colpi secchi

screwdriver:
  text: cacciavite
  gender: m
  article: il
  accepted: [giravite]
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: matite
  describe: L'attrezzo con la punta a taglio o a stella.
  sentence: Si ruota col polso per montare un mobile.
  phrase: Smonto la presa con il…
  answers:
    function: a montare e smontare
    parts: manico e punta
    who: l'elettricista
    category: un attrezzo

wrench:
  text: chiave inglese
  gender: f
  article: la
  accepted: [chiave]
  syllables: 5
  firstSound: k
  lastSound: e
  rhyme: paese
  describe: L'attrezzo che stringe dadi e bulloni.
  sentence: Il meccanico ne ha una per ogni misura.
  phrase: Stringo il bullone con la…
  answers:
    function: a stringere i bulloni
    material: di acciaio
    who: il meccanico
    category: un attrezzo

pliers:
  text: pinza
  gender: f
  article: la
  accepted: [pinze, tenaglia]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: grinza
  describe: L'attrezzo a due manici per afferrare e stringere.
  sentence: L'elettricista la usa per torcere i cavi.
  phrase: Piego il fil di ferro con la…
  answers:
    function: ad afferrare
    parts: manici e ganasce
    who: l'elettricista
    category: un attrezzo

saw:
  text: sega
  gender: f
  article: la
  accepted: [segaccio]
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: bottega
  describe: L'attrezzo con la lama dentata per il legno.
  sentence: Va avanti e indietro finché l'asse si divide.
  phrase: Il falegname taglia l'asse con la…
  answers:
    function: a tagliare il legno
    parts: lama dentata e manico
    who: il falegname
    feel: tagliente

axe:
  text: ascia
  gender: f
  article: l'
  accepted: [accetta, scure]
  syllables: 2
  firstSound: a
  lastSound: a
  nearRhyme: faccia
  describe: L'attrezzo con la lama pesante per spaccare la legna.
  sentence: Dopo il lavoro resta piantata nel ceppo.
  phrase: Il boscaiolo spacca la legna con la sua…
  answers:
    function: a spaccare la legna
    parts: lama e manico
    who: il boscaiolo
    feel: tagliente

chisel:
  text: scalpello
  gender: m
  article: lo
  syllables: 3
  firstSound: s
  lastSound: o
  rhyme: cappello
  describe: La lama che si batte col martello per intagliare.
  sentence: Colpo dopo colpo, stacca riccioli di legno.
  phrase: Lo scultore lavora con martello e…
  answers:
    function: a intagliare
    who: il falegname
    goesWith: con il martello
    parts: lama e manico

crowbar:
  text: piede di porco
  gender: m
  article: il
  accepted: [leva, palanchino]
  syllables: 5
  firstSound: p
  lastSound: o
  nearRhyme: orco
  describe: La sbarra di ferro ricurva per forzare le porte.
  sentence: Schioda in un attimo il coperchio di una cassa.
  phrase: Il ladro forza la porta con il…
  answers:
    function: a forzare e schiodare
    material: di ferro
    shape: lunga e curva
    category: un attrezzo

clamp:
  text: morsetto
  gender: m
  article: il
  accepted: [morsa]
  syllables: 3
  firstSound: m
  lastSound: o
  rhyme: tetto
  describe: L'attrezzo a vite che tiene stretti due pezzi.
  sentence: Si lascia chiuso finché la colla asciuga.
  phrase: Blocco le assi incollate con un…
  answers:
    function: a tenere fermi i pezzi
    who: il falegname
    material: di ferro
    parts: arco e vite

tape-measure:
  text: metro
  gender: m
  article: il
  accepted: [flessometro]
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: dietro
  describe: Il nastro con i numeri per prendere le misure.
  sentence: Lasciato andare, si riavvolge di scatto.
  phrase: Misuro la parete con il…
  answers:
    function: a prendere le misure
    parts: nastro e custodia
    who: il falegname
    action: si riavvolge

level:
  text: livella
  gender: f
  article: la
  accepted: [bolla]
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: padella
  describe: Lo strumento che mostra se un piano è dritto.
  sentence: Si appoggia sulla mensola prima di fissarla.
  phrase: Il muratore controlla il piano con la…
  answers:
    function: a mettere in piano
    who: il muratore
    shape: lunga e stretta
    color: giallo

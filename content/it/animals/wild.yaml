giraffe:
  text: giraffa
  gender: f
  article: la
  syllables: 3
  firstSound: dʒ
  lastSound: a
  rhyme: caraffa
  describe: L'animale africano dal collo lunghissimo.
  sentence: Bruca le foglie in cima agli alberi.
  phrase: Ha il collo lungo come una…
  answers:
    appearance: ha il collo lungo
    location: nella savana
    action: mangia le foglie
    size: alcuni metri

monkey:
  text: scimmia
  gender: f
  article: la
  accepted: [scimmietta, macaco]
  syllables: 2
  firstSound: ʃ
  lastSound: a
  nearRhyme: bimba
  describe: L'animale agile e dispettoso che somiglia all'uomo.
  sentence: Allo zoo sbuccia le banane.
  phrase: L'uomo discende dalla…
  answers:
    action: si arrampica
    location: nella foresta
    goesWith: con le banane
    category: un mammifero

gorilla:
  text: gorilla
  gender: m
  article: il
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: camomilla
  describe: La scimmia più grande e forte.
  sentence: Si batte i pugni sul petto.
  phrase: Più grosso dello scimpanzé è il…
  answers:
    category: una grande scimmia
    color: nero
    location: nella foresta
    action: si batte il petto

camel:
  text: cammello
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: cappello
  describe: L'animale del deserto con due gobbe.
  sentence: Nel presepe accompagna i re magi.
  phrase: Attraversare il deserto a dorso di…
  answers:
    parts: due gobbe
    location: nel deserto
    action: porta carichi pesanti
    color: marrone chiaro

cheetah:
  text: ghepardo
  gender: m
  article: il
  syllables: 3
  firstSound: g
  lastSound: o
  rhyme: biliardo
  describe: Il felino a macchie più veloce del mondo.
  sentence: Raggiunge la gazzella in pochi secondi.
  phrase: Più veloce del leopardo c'è il…
  answers:
    category: un felino
    action: corre velocissimo
    location: nella savana
    appearance: ha il pelo maculato

rhinoceros:
  text: rinoceronte
  gender: m
  article: il
  syllables: 5
  firstSound: r
  lastSound: e
  rhyme: ponte
  describe: Il grosso animale con un corno sul muso.
  sentence: Se si arrabbia, carica a testa bassa.
  phrase: Ha un corno sul naso, è il…
  answers:
    appearance: ha un corno
    location: nella savana
    color: grigio
    size: alcuni metri

squirrel:
  text: scoiattolo
  gender: m
  article: lo
  syllables: 4
  firstSound: s
  lastSound: o
  rhyme: barattolo
  describe: Il roditore degli alberi dalla coda folta.
  sentence: Nasconde le provviste per l'inverno.
  phrase: Sul ramo rosicchia una ghianda lo…
  answers:
    category: un roditore
    location: sugli alberi
    appearance: ha la coda folta
    goesWith: con le ghiande

buffalo:
  text: bisonte
  gender: m
  article: il
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: ponte
  describe: Il grosso bovino selvatico delle praterie americane.
  sentence: Quando la sua mandria corre, la terra trema.
  phrase: Nella prateria carica come un…
  answers:
    category: un bovino selvatico
    location: nella prateria
    parts: gobba e corna
    color: marrone

hedgehog:
  text: riccio
  gender: m
  article: il
  accepted: [porcospino]
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: pasticcio
  describe: Il piccolo animale coperto di aculei.
  sentence: Se ha paura si appallottola.
  phrase: È timido, si chiude a…
  answers:
    feel: pungente
    action: si appallottola
    location: in giardino
    category: un mammifero

kangaroo:
  text: canguro
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: tamburo
  describe: L'animale australiano che avanza a balzi.
  sentence: Porta il piccolo in una tasca sulla pancia.
  phrase: In Australia salta il…
  answers:
    action: salta
    location: in Australia
    parts: marsupio e lunga coda
    category: un mammifero

koala:
  text: koala
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: scala
  describe: L'animale australiano simile a un orsetto grigio.
  sentence: Dorme tutto il giorno abbracciato a un tronco.
  phrase: Abbracciato all'eucalipto dorme il…
  answers:
    location: in Australia
    color: grigio
    action: mangia le foglie
    feel: soffice

moose:
  text: alce
  gender: m
  article: l'
  syllables: 2
  firstSound: a
  lastSound: e
  nearRhyme: calcio
  describe: Il più grande cervo, dalle corna larghe e piatte.
  sentence: In Svezia capita che attraversi la strada.
  phrase: Nei boschi canadesi spuntano le corna di un…
  answers:
    appearance: ha corna enormi
    location: nelle foreste del nord
    color: marrone
    category: un mammifero

panda:
  text: panda
  gender: m
  article: il
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: ghirlanda
  describe: L'orso bianco e nero della Cina.
  sentence: È il simbolo degli animali da proteggere.
  phrase: In Cina mangia il bambù il…
  answers:
    color: bianco e nero
    location: in Cina
    action: mangia il bambù
    category: un mammifero

polar-bear:
  text: orso polare
  gender: m
  article: l'
  accepted: [orso, orso bianco]
  syllables: 5
  firstSound: o
  lastSound: e
  rhyme: mare
  describe: Il grande predatore dalla pelliccia candida.
  sentence: Caccia le foche tra i ghiacci.
  phrase: Sulla banchisa la foca scappa da un…
  answers:
    location: tra i ghiacci
    action: caccia le foche
    category: un predatore
    appearance: ha la pelliccia candida

bat:
  text: pipistrello
  gender: m
  article: il
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: cappello
  describe: Il mammifero che vola di notte.
  sentence: Al tramonto esce a caccia di zanzare.
  phrase: Dorme a testa in giù come un…
  answers:
    action: vola di notte
    location: nelle grotte
    category: un mammifero
    parts: ali di pelle

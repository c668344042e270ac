helmet:
  text: casco
  gender: m
  article: il
  syllables: 2
  firstSound: k
  lastSound: o
  nearRhyme: tasca
  describe: La protezione rigida che avvolge tutta la testa.
  sentence: Si allaccia sotto il mento prima della gara.
  phrase: In moto è obbligatorio il…
  answers:
    function: a proteggere la testa
    wear: in testa
    material: di plastica dura
    who: atleti e motociclisti

dumbbell:
  text: manubrio
  gender: m
  article: il
  accepted: [peso, pesi]
  syllables: 3
  firstSound: m
  lastSound: o
  nearRhyme: dubbio
  describe: L'attrezzo da palestra che si solleva con una mano.
  sentence: Su e giù, fa crescere i bicipiti.
  phrase: Per allenare il braccio sollevo un…
  answers:
    function: a rinforzare i muscoli
    location: in palestra
    material: di ferro
    parts: sbarra e dischi

treadmill:
  text: tapis roulant
  gender: m
  article: il
  accepted: [tappeto]
  syllables: 4
  firstSound: t
  lastSound: n
  describe: L'attrezzo per correre restando sul posto.
  sentence: Ci si fanno chilometri anche quando fuori piove.
  phrase: In palestra corro sul…
  answers:
    function: a correre sul posto
    location: in palestra
    parts: nastro e maniglie
    category: un attrezzo sportivo

jump-rope:
  text: corda per saltare
  gender: f
  article: la
  accepted: [corda]
  syllables: 6
  firstSound: k
  lastSound: e
  rhyme: mare
  describe: Ha due manopole e si fa girare sotto i piedi.
  sentence: La usano i pugili e le bambine in cortile.
  phrase: Il pugile si allena facendo girare la…
  answers:
    function: ad allenarsi
    parts: due manopole
    who: pugili e bambini
    shape: lunga e sottile

skateboard:
  text: skateboard
  gender: m
  article: lo
  accepted: [skate]
  syllables: 2
  firstSound: s
  lastSound: d
  describe: La tavola con quattro rotelle.
  sentence: I ragazzi ci fanno acrobazie in piazza.
  phrase: Il ragazzo salta sulla rampa con lo…
  answers:
    parts: tavola e quattro rotelle
    who: i ragazzi
    function: a fare acrobazie
    material: di legno

skis:
  text: sci
  gender: m
  article: gli
  syllables: 1
  firstSound: ʃ
  lastSound: i
  rhyme: così
  describe: Le due assi lunghe per scivolare sulla neve.
  sentence: Si agganciano agli scarponi.
  phrase: Scendo in pista con gli…
  answers:
    function: a scendere sulla neve
    wear: ai piedi
    when: d'inverno
    location: in montagna

ice-skates:
  text: pattini
  gender: m
  article: i
  syllables: 3
  firstSound: p
  lastSound: i
  nearRhyme: attimi
  describe: Gli stivaletti con la lama per il ghiaccio.
  sentence: La prima volta che si mettono, si cade spesso.
  phrase: Scivolo sul ghiaccio con i…
  answers:
    function: a scivolare sul ghiaccio
    wear: ai piedi
    parts: lama e lacci
    when: d'inverno

surfboard:
  text: tavola da surf
  gender: f
  article: la
  accepted: [surf, tavola]
  syllables: 5
  firstSound: t
  lastSound: f
  describe: L'asse per cavalcare le onde.
  sentence: Ci si sta in piedi, in equilibrio sul mare.
  phrase: Cavalca le onde sulla sua…
  answers:
    function: a cavalcare le onde
    location: nel mare
    shape: lunga e piatta
    action: galleggia

sled:
  text: slitta
  gender: f
  article: la
  accepted: [slittino]
  syllables: 2
  firstSound: z
  lastSound: a
  rhyme: soffitta
  describe: Il veicolo di legno che scivola sulla neve.
  sentence: I bambini la trascinano in cima alla discesa.
  phrase: Babbo Natale arriva sulla…
  answers:
    function: a scendere sulla neve
    material: di legno
    when: d'inverno
    who: i bambini

arrow:
  text: freccia
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: treccia
  describe: L'asta appuntita che si tira con l'arco.
  sentence: Quella di Cupido fa innamorare.
  phrase: L'arciere scocca la…
  answers:
    goesWith: con l'arco
    parts: punta, asta e piume
    shape: lunga e sottile
    function: a colpire il bersaglio

target:
  text: bersaglio
  gender: m
  article: il
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: ventaglio
  describe: Il disco a cerchi colorati a cui si mira.
  sentence: Chi ne prende il centro fa più punti.
  phrase: Una gara di tiro al…
  answers:
    function: a esercitare la mira
    shape: rotonda
    appearance: a cerchi colorati
    goesWith: con le frecce

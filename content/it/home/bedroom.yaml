bed:
  text: letto
  gender: m
  article: il
  syllables: 2
  firstSound: l
  lastSound: o
  rhyme: aspetto
  describe: Il mobile su cui si dorme.
  sentence: Ogni mattina si rifà.
  phrase: Ho sonno, vado a…
  answers:
    function: a dormire
    location: in camera
    parts: rete e testiera
    category: un mobile

pillow:
  text: cuscino
  gender: m
  article: il
  accepted: [guanciale]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: vino
  describe: Il sostegno morbido per la testa di chi dorme.
  sentence: Si infila nella federa.
  phrase: Appoggio la testa sul…
  answers:
    function: ad appoggiare la testa
    location: sul letto
    feel: soffice
    goesWith: con la federa

blanket:
  text: coperta
  gender: f
  article: la
  accepted: [plaid]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: aperta
  describe: Il panno di lana che scalda chi dorme.
  sentence: Si tiene sulle gambe davanti alla televisione.
  phrase: Ho freddo, sul letto aggiungo una…
  answers:
    function: a stare al caldo
    material: di lana
    location: sul letto
    when: d'inverno

quilt:
  text: trapunta
  gender: f
  article: la
  accepted: [piumone]
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: giunta
  describe: La coperta imbottita e cucita a riquadri.
  sentence: Si tira fuori dall'armadio ai primi freddi.
  phrase: D'inverno sul letto stendo una soffice…
  answers:
    function: a stare al caldo
    location: sul letto
    parts: stoffa e imbottitura
    appearance: a riquadri colorati

mattress:
  text: materasso
  gender: m
  article: il
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: sasso
  describe: Il grande rettangolo imbottito su cui si dorme.
  sentence: Può essere a molle o di lattice.
  phrase: Nascondere i soldi sotto il…
  answers:
    function: a dormire
    location: sul letto
    shape: rettangolare
    parts: molle e imbottitura

crib:
  text: culla
  gender: f
  article: la
  accepted: [lettino]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: nulla
  describe: Il piccolo mobile dove dorme il neonato.
  sentence: La mamma ci si china per la ninna nanna.
  phrase: Il neonato dorme nella…
  answers:
    who: i neonati
    function: a dormire
    parts: sponde e materassino
    location: nella cameretta

bunk-bed:
  text: letto a castello
  gender: m
  article: il
  syllables: 6
  firstSound: l
  lastSound: o
  rhyme: cappello
  describe: Due posti per dormire, uno sopra l'altro.
  sentence: I fratelli litigano per stare in alto.
  phrase: Uno sopra e uno sotto, dormono nel…
  answers:
    function: a dormire in due
    parts: due piani e scaletta
    location: nella cameretta
    material: di legno

alarm-clock:
  text: sveglia
  gender: f
  article: la
  syllables: 2
  firstSound: z
  lastSound: a
  rhyme: teglia
  describe: L'orologio che suona al mattino.
  sentence: Si punta la sera, prima di dormire.
  phrase: Alle sette suona la…
  answers:
    function: ad alzarsi in orario
    noise: un trillo
    location: sul comodino
    when: al mattino

hanger:
  text: gruccia
  gender: f
  article: la
  accepted: [stampella, appendino, ometto]
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: cannuccia
  describe: Il sostegno con il gancio per giacche e camicie.
  sentence: In lavanderia la danno insieme al vestito stirato.
  phrase: Nell'armadio metto la camicia sulla…
  answers:
    function: a tenere i vestiti
    location: nell'armadio
    shape: a triangolo
    material: di legno

mirror:
  text: specchio
  gender: m
  article: lo
  syllables: 2
  firstSound: s
  lastSound: o
  rhyme: vecchio
  describe: La lastra che riflette la nostra immagine.
  sentence: Romperlo porta sette anni di guai.
  phrase: Mi guardo allo…
  answers:
    function: a guardarsi
    material: di vetro
    action: riflette le immagini
    shape: ovale

nightstand:
  text: comodino
  gender: m
  article: il
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: vino
  describe: Il mobiletto accanto al letto.
  sentence: La sera ci si posano libro e occhiali.
  phrase: La sveglia è sul…
  answers:
    category: un mobile
    location: accanto al letto
    material: di legno
    goesWith: con la sveglia

castle:
  text: castello
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: martello
  describe: L'antica dimora con torri e ponte levatoio.
  sentence: Si dice che ci abiti un fantasma.
  phrase: Il principe vive nel…
  answers:
    parts: torri e mura
    who: re e regine
    material: di pietra
    location: su una collina

lighthouse:
  text: faro
  gender: m
  article: il
  syllables: 2
  firstSound: f
  lastSound: o
  rhyme: caro
  describe: La torre luminosa che guida le navi.
  sentence: Il suo guardiano vive solo davanti al mare.
  phrase: Sulla scogliera lampeggia il…
  answers:
    function: a guidare le navi
    location: sulla costa
    when: di notte
    shape: a torre

windmill:
  text: mulino
  gender: m
  article: il
  accepted: [mulino a vento]
  syllables: 3
  firstSound: m
  lastSound: o
  rhyme: vino
  describe: L'edificio con le pale che macina il grano.
  sentence: In Olanda se ne vede uno tra i tulipani.
  phrase: Il contadino porta il grano al…
  answers:
    function: a macinare il grano
    parts: quattro grandi pale
    location: in Olanda
    goesWith: con la farina

pyramid:
  text: piramide
  gender: f
  article: la
  syllables: 4
  firstSound: p
  lastSound: e
  nearRhyme: lapide
  describe: La grande tomba a punta dei faraoni.
  sentence: I turisti la raggiungono in cammello.
  phrase: Il faraone è sepolto nella…
  answers:
    location: in Egitto
    shape: a triangolo
    material: di pietra
    category: un monumento

bridge:
  text: ponte
  gender: m
  article: il
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: fronte
  describe: La costruzione che unisce due rive.
  sentence: A Venezia ce n'è uno a ogni canale.
  phrase: Attraverso il fiume sul…
  answers:
    function: ad attraversare il fiume
    location: sopra l'acqua
    parts: piloni e cavi
    material: di acciaio

tunnel:
  text: galleria
  gender: f
  article: la
  accepted: [tunnel, traforo]
  syllables: 4
  firstSound: g
  lastSound: a
  rhyme: libreria
  describe: Il passaggio scavato dentro la montagna.
  sentence: Entrando si accendono i fari e la radio tace.
  phrase: Si fa buio, il treno entra in…
  answers:
    function: ad attraversare la montagna
    location: in autostrada
    shape: ad arco
    happens: si accendono i fari

stadium:
  text: stadio
  gender: m
  article: lo
  syllables: 2
  firstSound: s
  lastSound: o
  rhyme: armadio
  describe: Il grande campo sportivo circondato da gradinate.
  sentence: La domenica si riempie di cori e bandiere.
  phrase: I tifosi vanno allo…
  answers:
    happens: si gioca la partita
    parts: campo e gradinate
    who: calciatori e tifosi
    noise: cori e applausi

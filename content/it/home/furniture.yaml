chair:
  text: sedia
  gender: f
  article: la
  accepted: [seggiola]
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: commedia
  describe: Il mobile con quattro gambe e uno schienale.
  sentence: Se arriva un ospite se ne aggiunge una.
  phrase: Si accomodi, prenda una…
  answers:
    category: un mobile
    parts: gambe e schienale
    material: di legno
    goesWith: con il tavolo

table:
  text: tavolo
  gender: m
  article: il
  accepted: [tavola]
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: cavolo
  describe: Il mobile attorno a cui si mangia.
  sentence: A Natale si allunga per i parenti.
  phrase: Al ristorante ho prenotato un…
  answers:
    category: un mobile
    parts: piano e quattro gambe
    material: di legno
    goesWith: con le sedie

couch:
  text: divano
  gender: m
  article: il
  accepted: [sofà]
  syllables: 3
  firstSound: d
  lastSound: o
  rhyme: mano
  describe: Il sedile imbottito per più persone.
  sentence: Ci si appisola davanti alla televisione.
  phrase: In salotto mi sdraio sul…
  answers:
    category: un mobile
    location: in salotto
    parts: cuscini e braccioli
    feel: soffice

rocking-chair:
  text: sedia a dondolo
  gender: f
  article: la
  accepted: [dondolo]
  syllables: 6
  firstSound: s
  lastSound: o
  rhyme: ciondolo
  describe: La poltroncina che oscilla avanti e indietro.
  sentence: Scricchiola piano accanto al camino.
  phrase: La nonna si culla sulla…
  answers:
    action: oscilla avanti e indietro
    material: di legno
    function: a rilassarsi
    who: i nonni

stool:
  text: sgabello
  gender: m
  article: lo
  syllables: 3
  firstSound: z
  lastSound: o
  rhyme: cappello
  describe: Il sedile alto fatto solo di piano e gambe.
  sentence: Il pianista ne regola l'altezza.
  phrase: Al bancone mi siedo sullo…
  answers:
    function: a sedersi
    location: al bar
    material: di legno
    parts: piano tondo e gambe

recliner:
  text: poltrona
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: corona
  describe: Il sedile imbottito con i braccioli, per una persona.
  sentence: Il nonno ci fa il pisolino.
  phrase: Leggo il giornale sprofondato in…
  answers:
    function: a rilassarsi
    location: in salotto
    material: di pelle
    parts: schienale e braccioli

ottoman:
  text: poggiapiedi
  gender: m
  article: il
  accepted: [pouf]
  syllables: 4
  firstSound: p
  lastSound: i
  rhyme: arredi
  describe: Lo sgabello basso e imbottito per allungare le gambe.
  sentence: Sta davanti alla poltrona.
  phrase: In poltrona, allungo le gambe sul…
  answers:
    function: a riposare le gambe
    location: in salotto
    goesWith: con la poltrona
    material: di pelle

high-chair:
  text: seggiolone
  gender: m
  article: il
  syllables: 4
  firstSound: s
  lastSound: e
  rhyme: limone
  describe: Il posto rialzato dove mangiano i bambini piccoli.
  sentence: Dopo la pappa è tutto da pulire.
  phrase: Il bimbo mangia la pappa sul…
  answers:
    who: i bambini piccoli
    when: all'ora della pappa
    parts: vassoio e cinghie
    location: in cucina

bookcase:
  text: libreria
  gender: f
  article: la
  accepted: [scaffale]
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: scrivania
  describe: Il mobile a ripiani per romanzi ed enciclopedie.
  sentence: A chi ama leggere occupa un'intera parete.
  phrase: Rimetto il romanzo nella…
  answers:
    category: un mobile
    function: a tenere i volumi
    parts: tanti ripiani
    material: di legno

dresser:
  text: comò
  gender: m
  article: il
  accepted: [cassettiera, cassettone]
  syllables: 2
  firstSound: k
  lastSound: ɔ
  rhyme: oblò
  describe: Il mobile basso della camera, per la biancheria.
  sentence: Sopra ci stanno le foto e il portagioie.
  phrase: Tre civette sul…
  answers:
    category: un mobile
    location: in camera
    function: a tenere la biancheria
    material: di legno

drawer:
  text: cassetto
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: tetto
  describe: Lo scomparto del mobile che si apre tirando.
  sentence: In cucina contiene le posate.
  phrase: Ho un sogno nel…
  answers:
    function: a riporre le cose
    action: scorre avanti e indietro
    location: dentro un mobile
    material: di legno

shelf:
  text: mensola
  gender: f
  article: la
  accepted: [ripiano]
  syllables: 3
  firstSound: m
  lastSound: a
  nearRhyme: pentola
  describe: L'asse fissata al muro per appoggiare oggetti.
  sentence: Si monta con due staffe e i tasselli.
  phrase: Per i soprammobili fisso al muro una…
  answers:
    function: ad appoggiare le cose
    location: sul muro
    material: di legno
    shape: lunga e piatta

cabinet:
  text: credenza
  gender: f
  article: la
  accepted: [armadietto, pensile]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: partenza
  describe: Il mobile con le ante per piatti e tazze.
  sentence: La nonna ci nascondeva i biscotti.
  phrase: Il servizio buono è nella…
  answers:
    category: un mobile
    location: in cucina
    parts: ante e ripiani
    function: a tenere le stoviglie

closet:
  text: armadio
  gender: m
  article: l'
  accepted: [guardaroba]
  syllables: 3
  firstSound: a
  lastSound: o
  rhyme: stadio
  describe: Il grande mobile dove si appendono i vestiti.
  sentence: Si svuota per il cambio di stagione.
  phrase: I vestiti sono appesi in un…
  answers:
    category: un mobile
    location: in camera
    function: a tenere i vestiti
    parts: ante e ripiani

coat-rack:
  text: attaccapanni
  gender: m
  article: l'
  accepted: [appendiabiti]
  syllables: 5
  firstSound: a
  lastSound: i
  rhyme: danni
  describe: Il sostegno con i ganci per cappotti e cappelli.
  sentence: Gli ospiti ci lasciano la giacca entrando.
  phrase: All'ingresso, per i cappotti, c'è un…
  answers:
    function: a reggere i cappotti
    location: all'ingresso
    parts: asta e ganci
    material: di legno

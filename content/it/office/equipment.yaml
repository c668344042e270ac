desk:
  text: scrivania
  gender: f
  article: la
  accepted: [scrittoio]
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: libreria
  describe: Il tavolo con i cassetti per studiare e lavorare.
  sentence: Si riempie presto di carte e pratiche.
  phrase: L'impiegato è seduto alla…
  answers:
    category: un mobile
    location: in ufficio
    function: a studiare e lavorare
    material: di legno

filing-cabinet:
  text: schedario
  gender: m
  article: lo
  accepted: [archivio, classificatore, cassettiera]
  syllables: 3
  firstSound: s
  lastSound: o
  rhyme: calendario
  describe: Il mobile di metallo per le pratiche d'ufficio.
  sentence: Dentro, tutto è in ordine alfabetico.
  phrase: La segretaria cerca la pratica nello…
  answers:
    function: a ordinare i documenti
    location: in ufficio
    material: di metallo
    category: un mobile

calculator:
  text: calcolatrice
  gender: f
  article: la
  syllables: 5
  firstSound: k
  lastSound: e
  rhyme: cornice
  describe: L'apparecchio tascabile per fare i conti.
  sentence: Aiuta a dividere la spesa della cena.
  phrase: Faccio le somme con la…
  answers:
    function: a fare i conti
    parts: tasti e schermo
    who: il ragioniere
    location: in ufficio

typewriter:
  text: macchina da scrivere
  gender: f
  article: la
  accepted: [macchina per scrivere]
  syllables: 7
  firstSound: m
  lastSound: e
  rhyme: vivere
  describe: Il vecchio apparecchio a tasti per battere le lettere.
  sentence: A fine riga suonava un campanello.
  phrase: La dattilografa batte sulla…
  answers:
    function: a battere le lettere
    parts: tasti, rullo e nastro
    noise: un ticchettio
    who: la dattilografa

globe:
  text: mappamondo
  gender: m
  article: il
  accepted: [globo]
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: rotondo
  describe: La sfera girevole con oceani e continenti.
  sentence: Ci si punta il dito sognando un viaggio.
  phrase: Cerco l'Australia facendo girare il…
  answers:
    function: a studiare la geografia
    shape: rotonda
    location: a scuola
    action: gira su un perno

magnifying-glass:
  text: lente
  gender: f
  article: la
  accepted: [lente d'ingrandimento]
  syllables: 2
  firstSound: l
  lastSound: e
  rhyme: serpente
  describe: Il vetro col manico che fa vedere meglio i dettagli.
  sentence: Il collezionista la passa sui francobolli.
  phrase: L'investigatore cerca le impronte con la…
  answers:
    function: a vedere cose minuscole
    material: di vetro
    shape: rotonda
    who: l'investigatore

computer:
  text: computer
  gender: m
  article: il
  accepted: [calcolatore]
  syllables: 3
  firstSound: k
  lastSound: r
  describe: La macchina elettronica con schermo e tastiera.
  sentence: In ufficio, se si blocca, si riavvia.
  phrase: L'impiegato lavora tutto il giorno al…
  answers:
    function: a studiare e lavorare
    parts: schermo e tastiera
    location: sulla scrivania
    who: gli impiegati

laptop:
  text: portatile
  gender: m
  article: il
  accepted: [computer, computer portatile]
  syllables: 4
  firstSound: p
  lastSound: e
  rhyme: volatile
  describe: L'apparecchio con schermo e tastiera che si chiude a libro.
  sentence: In treno si apre sulle ginocchia per lavorare.
  phrase: In ufficio uso il fisso, in viaggio il…
  answers:
    function: a lavorare ovunque
    parts: schermo e tastiera
    when: in viaggio
    shape: rettangolare e sottile

keyboard:
  text: tastiera
  gender: f
  article: la
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: bandiera
  describe: La parte del computer con lettere e numeri.
  sentence: Ci finiscono dentro le briciole della merenda.
  phrase: Al computer, le dita battono sulla…
  answers:
    function: a scrivere al computer
    noise: un ticchettio
    location: sulla scrivania
    shape: rettangolare

printer:
  text: stampante
  gender: f
  article: la
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: volante
  describe: La macchina che mette su carta i documenti del computer.
  sentence: Sul più bello si inceppa un foglio.
  phrase: È finita la cartuccia della…
  answers:
    action: mette i testi su carta
    location: in ufficio
    goesWith: con il computer
    parts: cartucce e vassoio

cell-phone:
  text: cellulare
  gender: m
  article: il
  accepted: [telefonino, telefono, smartphone]
  syllables: 4
  firstSound: tʃ
  lastSound: e
  rhyme: mare
  describe: L'apparecchio tascabile per chiamate e messaggi.
  sentence: La sera si mette in carica.
  phrase: Sono fuori casa, mi chiami sul…
  answers:
    function: a chiamare
    location: in tasca
    noise: uno squillo
    parts: schermo e batteria

telephone:
  text: telefono
  gender: m
  article: il
  syllables: 4
  firstSound: t
  lastSound: o
  nearRhyme: citofono
  describe: L'apparecchio di casa con la cornetta.
  sentence: Un tempo si girava il disco per fare il numero.
  phrase: Pronto? Rispondo al…
  answers:
    function: a chiamare
    noise: uno squillo
    parts: cornetta, disco e filo
    location: all'ingresso

remote:
  text: telecomando
  gender: m
  article: il
  syllables: 5
  firstSound: t
  lastSound: o
  rhyme: quando
  describe: L'apparecchio a tasti per cambiare canale.
  sentence: Finisce sempre tra i cuscini del divano.
  phrase: Cambio canale con il…
  answers:
    function: a cambiare canale
    parts: tasti e pile
    location: in salotto
    material: di plastica

headphones:
  text: cuffie
  gender: f
  article: le
  accepted: [cuffia]
  syllables: 2
  firstSound: k
  lastSound: e
  nearRhyme: buffe
  describe: Si mettono sulle orecchie per ascoltare musica.
  sentence: In treno lasciano in pace i vicini.
  phrase: Ascolto la musica con le…
  answers:
    function: ad ascoltare musica
    wear: sulle orecchie
    parts: archetto e cuscinetti
    who: i ragazzi

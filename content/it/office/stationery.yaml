pen:
  text: penna
  gender: f
  article: la
  accepted: [biro]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: antenna
  describe: Serve a scrivere con l'inchiostro.
  sentence: In banca è legata a una catenella.
  phrase: Carta e…
  answers:
    function: a scrivere
    parts: punta e inchiostro
    shape: lunga e sottile
    location: nell'astuccio

pencil:
  text: matita
  gender: f
  article: la
  accepted: [lapis]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: margherita
  describe: Il bastoncino di legno con la mina.
  sentence: Quando si spunta va temperata.
  phrase: Un disegno a…
  answers:
    function: a disegnare
    material: di legno
    goesWith: con la gomma
    location: nell'astuccio

eraser:
  text: gomma
  gender: f
  article: la
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: somma
  describe: Serve a cancellare i segni di matita.
  sentence: Lascia tante briciole sul foglio.
  phrase: Cancello l'errore con la…
  answers:
    function: a cancellare
    goesWith: con la matita
    location: nell'astuccio
    who: gli studenti

ruler:
  text: righello
  gender: m
  article: il
  accepted: [riga]
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: cappello
  describe: L'asticella con i centimetri per tracciare linee dritte.
  sentence: A scuola serve nell'ora di geometria.
  phrase: Traccio una linea con il…
  answers:
    function: a tracciare linee dritte
    shape: lunga e piatta
    parts: tacche e numeri
    who: gli studenti

scissors:
  text: forbici
  gender: f
  article: le
  accepted: [forbice]
  syllables: 3
  firstSound: f
  lastSound: i
  nearRhyme: codici
  describe: Due lame incrociate con gli anelli per le dita.
  sentence: Il sindaco le usa per il nastro dell'inaugurazione.
  phrase: Taglio la stoffa con le…
  answers:
    function: a tagliare
    parts: due lame e anelli
    who: la sarta
    feel: tagliente

stapler:
  text: cucitrice
  gender: f
  article: la
  accepted: [spillatrice, pinzatrice]
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: cornice
  describe: L'attrezzo che unisce i fogli con punti di metallo.
  sentence: Si schiaccia sull'angolo delle fotocopie.
  phrase: Sono finiti i punti della…
  answers:
    function: a unire i fogli
    location: in ufficio
    noise: uno scatto
    goesWith: con i punti metallici

paper-clip:
  text: graffetta
  gender: f
  article: la
  accepted: [fermaglio]
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: forchetta
  describe: Il filo di metallo ripiegato che tiene insieme i fogli.
  sentence: Si sfila e lascia la carta intatta.
  phrase: Tengo insieme due fogli con una…
  answers:
    function: a unire i fogli
    material: di metallo
    size: pochi centimetri
    location: in ufficio

tape:
  text: nastro adesivo
  gender: m
  article: il
  accepted: [scotch]
  syllables: 6
  firstSound: n
  lastSound: o
  rhyme: arrivo
  describe: La striscia trasparente in rotolo che attacca.
  sentence: Se ne cerca l'inizio con l'unghia.
  phrase: Chiudo il pacco con il…
  answers:
    function: ad attaccare
    shape: a rotolo
    appearance: trasparente
    location: sulla scrivania

thumbtack:
  text: puntina
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: gallina
  describe: Il chiodino che si preme col pollice.
  sentence: Se cade a terra, attenzione ai piedi scalzi.
  phrase: Fisso l'avviso in bacheca con una…
  answers:
    function: a fissare i fogli
    location: in bacheca
    feel: pungente
    material: di plastica e metallo

rubber-band:
  text: elastico
  gender: m
  article: l'
  syllables: 4
  firstSound: e
  lastSound: o
  rhyme: fantastico
  describe: L'anello di gomma che si allunga.
  sentence: Se si tira troppo, si spezza e pizzica.
  phrase: Lego i capelli con un…
  answers:
    function: a tenere insieme
    material: di gomma
    action: si allunga
    shape: ad anello

notebook:
  text: quaderno
  gender: m
  article: il
  accepted: [taccuino, blocco]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: inverno
  describe: I fogli rilegati, a righe o a quadretti.
  sentence: La maestra lo ritira per correggere.
  phrase: Scrivo i compiti sul…
  answers:
    function: a scrivere
    material: di carta
    who: gli studenti
    parts: pagine e copertina

folder:
  text: cartellina
  gender: f
  article: la
  accepted: [cartella]
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: gallina
  describe: La custodia sottile e pieghevole per i fogli.
  sentence: Si porta dal medico con tutti i referti.
  phrase: Raccolgo i documenti in una…
  answers:
    function: a ordinare i documenti
    location: in ufficio
    shape: rettangolare e sottile
    who: gli impiegati

calendar:
  text: calendario
  gender: m
  article: il
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: lampadario
  describe: Mostra i giorni e i mesi dell'anno.
  sentence: A gennaio se ne appende uno nuovo.
  phrase: Segno la data sul…
  answers:
    function: a ricordare le date
    parts: dodici mesi
    location: sul muro
    material: di carta

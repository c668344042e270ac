door:
  text: porta
  gender: f
  article: la
  accepted: [uscio]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: scorta
  describe: Si apre per entrare in una stanza.
  sentence: Con la corrente d'aria sbatte.
  phrase: Qualcuno bussa alla…
  answers:
    function: a entrare e uscire
    material: di legno
    parts: maniglia e serratura
    shape: rettangolare

window:
  text: finestra
  gender: f
  article: la
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: minestra
  describe: L'apertura con i vetri che dà luce alla stanza.
  sentence: Al mattino si spalanca per cambiare aria.
  phrase: Mi affaccio alla…
  answers:
    action: fa entrare la luce
    parts: vetri e davanzale
    goesWith: con le tende
    shape: rettangolare

stairs:
  text: scale
  gender: f
  article: le
  accepted: [scala, scalinata]
  syllables: 2
  firstSound: s
  lastSound: e
  rhyme: giornale
  describe: I gradini che portano da un piano all'altro.
  sentence: A farle di corsa viene il fiatone.
  phrase: L'ascensore è rotto, prendo le…
  answers:
    function: a salire e scendere
    parts: gradini e ringhiera
    location: tra due piani
    material: di legno o marmo

fireplace:
  text: camino
  gender: m
  article: il
  accepted: [caminetto, focolare]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: vino
  describe: Il posto del salotto dove arde la legna.
  sentence: Ci si appende la calza della Befana.
  phrase: Il fuoco scoppietta nel…
  answers:
    function: a scaldare la casa
    goesWith: con la legna
    when: d'inverno
    material: di mattoni

chimney:
  text: comignolo
  gender: m
  article: il
  accepted: [camino, fumaiolo]
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: mignolo
  describe: La torretta sul tetto da cui esce il fumo.
  sentence: La cicogna ci fa sopra il nido.
  phrase: Sul tetto, il fumo esce dal…
  answers:
    location: sul tetto
    material: di mattoni
    shape: a torretta
    smell: di fuliggine

roof:
  text: tetto
  gender: m
  article: il
  syllables: 2
  firstSound: t
  lastSound: o
  rhyme: berretto
  describe: La copertura della casa, fatta di tegole.
  sentence: Se si rompe, piove in soffitta.
  phrase: Vivere sotto lo stesso…
  answers:
    function: a riparare la casa
    parts: travi e tegole
    shape: spiovente
    location: in cima alla casa

doorknob:
  text: pomello
  gender: m
  article: il
  accepted: [maniglia]
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: cappello
  describe: L'impugnatura tonda della porta.
  sentence: Quello d'ottone si lucida finché brilla.
  phrase: Per aprire la porta giro il…
  answers:
    function: ad aprire la porta
    shape: rotonda
    material: di ottone
    location: sulla porta

doorbell:
  text: campanello
  gender: m
  article: il
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: cappello
  describe: Il pulsante che si preme per farsi aprire.
  sentence: Quando squilla, il cane corre alla porta.
  phrase: Il postino suona il…
  answers:
    function: a farsi aprire
    noise: un trillo
    location: accanto alla porta
    who: gli ospiti

key:
  text: chiave
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: nave
  describe: Si gira nella serratura per aprire.
  sentence: Se ne lascia una copia alla vicina.
  phrase: Chiudo la porta a…
  answers:
    function: ad aprire la porta
    material: di metallo
    goesWith: con la serratura
    location: in tasca

keyhole:
  text: serratura
  gender: f
  article: la
  accepted: [toppa]
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: cintura
  describe: Il congegno della porta in cui entra la chiave.
  sentence: Se si blocca, si chiama il fabbro.
  phrase: Spiare dal buco della…
  answers:
    function: a chiudere la porta
    location: sulla porta
    goesWith: con la chiave
    material: di metallo

lock:
  text: lucchetto
  gender: m
  article: il
  syllables: 3
  firstSound: l
  lastSound: o
  rhyme: tetto
  describe: La piccola serratura portatile con l'arco di metallo.
  sentence: Gli innamorati lo attaccano ai ponti.
  phrase: Lego la bici con catena e…
  answers:
    function: a chiudere a chiave
    material: di metallo
    goesWith: con la catena
    noise: uno scatto

doormat:
  text: zerbino
  gender: m
  article: lo
  accepted: [tappetino]
  syllables: 3
  firstSound: dz
  lastSound: o
  rhyme: vino
  describe: La stuoia davanti alla porta di casa.
  sentence: C'è chi ci nasconde sotto la chiave.
  phrase: Mi pulisco le scarpe sullo…
  answers:
    function: a pulirsi le scarpe
    location: davanti alla porta
    shape: rettangolare
    material: di fibra di cocco

radiator:
  text: termosifone
  gender: m
  article: il
  accepted: [calorifero, radiatore]
  syllables: 5
  firstSound: t
  lastSound: e
  rhyme: limone
  describe: L'elemento di ghisa che scalda la stanza.
  sentence: In autunno si sfiata perché gorgoglia.
  phrase: Metto i calzini ad asciugare sul…
  answers:
    function: a scaldare la casa
    when: d'inverno
    location: sotto la finestra
    material: di metallo

fire-extinguisher:
  text: estintore
  gender: m
  article: l'
  syllables: 4
  firstSound: e
  lastSound: e
  rhyme: dottore
  describe: La bombola rossa per spegnere il fuoco.
  sentence: È appeso nei corridoi di scuole e uffici.
  phrase: Al fuoco! Presto, prendete un…
  answers:
    function: a spegnere il fuoco
    color: rosso
    action: spruzza schiuma
    when: nelle emergenze

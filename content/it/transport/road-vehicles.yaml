car:
  text: macchina
  gender: f
  article: la
  accepted: [auto, automobile]
  syllables: 3
  firstSound: m
  lastSound: a
  nearRhyme: pagina
  describe: Il veicolo di famiglia, a quattro ruote.
  sentence: In centro è difficile parcheggiarla.
  phrase: Ho la patente e guido la…
  answers:
    category: un mezzo di trasporto
    parts: volante e quattro ruote
    location: in strada
    goesWith: con la patente

taxi:
  text: taxi
  gender: m
  article: il
  accepted: [tassì]
  syllables: 2
  firstSound: t
  lastSound: i
  nearRhyme: sassi
  describe: L'auto pubblica con autista, a pagamento.
  sentence: Aspetta i clienti in fila davanti alla stazione.
  phrase: Per l'aeroporto chiamo un…
  answers:
    category: un mezzo di trasporto
    location: davanti alla stazione
    appearance: ha un'insegna sul tetto
    who: i turisti

police-car:
  text: auto della polizia
  gender: f
  article: l'
  accepted: [volante, macchina della polizia, pattuglia]
  syllables: 8
  firstSound: a
  lastSound: a
  rhyme: libreria
  describe: Il veicolo degli agenti, con sirena e lampeggianti.
  sentence: Quando compare nello specchietto, tutti rallentano.
  phrase: I ladri scappano, inseguiti da una veloce…
  answers:
    function: a inseguire i ladri
    noise: la sirena
    who: gli agenti
    location: in strada

bus:
  text: autobus
  gender: m
  article: l'
  accepted: [pullman, bus, corriera, scuolabus]
  syllables: 3
  firstSound: a
  lastSound: s
  describe: Il grande mezzo pubblico che fa le fermate in strada.
  sentence: Al mattino è pieno di studenti.
  phrase: Alla fermata sta arrivando un…
  answers:
    category: un mezzo di trasporto
    location: alla fermata
    parts: tanti sedili
    goesWith: con il biglietto

truck:
  text: camioncino
  gender: m
  article: il
  accepted: [pick-up, furgoncino, camion]
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: vino
  describe: Il piccolo veicolo da lavoro con il cassone aperto.
  sentence: Il fruttivendolo ci porta le cassette al mercato.
  phrase: Carico la legna sul cassone del…
  answers:
    function: a trasportare le merci
    parts: cabina e cassone
    location: in strada
    who: il muratore

van:
  text: furgone
  gender: m
  article: il
  accepted: [furgoncino]
  syllables: 3
  firstSound: f
  lastSound: e
  rhyme: limone
  describe: Il veicolo chiuso per consegnare le merci.
  sentence: Si noleggia per un piccolo trasloco.
  phrase: Il corriere carica i pacchi sul…
  answers:
    function: a trasportare le merci
    who: il corriere
    color: bianco
    location: in strada

ambulance:
  text: ambulanza
  gender: f
  article: l'
  accepted: [autoambulanza]
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: vacanza
  describe: Il veicolo che porta i feriti in ospedale.
  sentence: Quando passa a sirene spiegate, tutti accostano.
  phrase: Lo portano al pronto soccorso in…
  answers:
    function: a trasportare i feriti
    noise: la sirena
    when: nelle emergenze
    goesWith: con la barella

fire-truck:
  text: camion dei pompieri
  gender: m
  article: il
  accepted: [autopompa, autobotte]
  syllables: 6
  firstSound: k
  lastSound: i
  rhyme: bicchieri
  describe: Il grande mezzo rosso che accorre agli incendi.
  sentence: Esce dalla caserma a sirene spiegate.
  phrase: C'è un incendio, arriva il…
  answers:
    function: a spegnere il fuoco
    color: rosso
    noise: la sirena
    parts: scala e idranti

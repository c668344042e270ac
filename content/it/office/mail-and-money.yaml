envelope:
  text: busta
  gender: f
  article: la
  accepted: [lettera]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: frusta
  describe: L'involucro di carta per la posta.
  sentence: Davanti ci si scrive l'indirizzo.
  phrase: Piego il foglio e lo infilo nella…
  answers:
    function: a spedire la posta
    material: di carta
    goesWith: con il francobollo
    shape: rettangolare

stamp:
  text: francobollo
  gender: m
  article: il
  syllables: 4
  firstSound: f
  lastSound: o
  rhyme: pollo
  describe: Il quadratino dentellato che si incolla sulle lettere.
  sentence: Si compra dal tabaccaio, e c'è chi lo colleziona.
  phrase: Sulla cartolina attacco il…
  answers:
    function: a spedire la posta
    location: sulla busta
    size: pochi centimetri
    source: dal tabaccaio

mailbox:
  text: cassetta della posta
  gender: f
  article: la
  accepted: [cassetta delle lettere, buca delle lettere]
  syllables: 7
  firstSound: k
  lastSound: a
  rhyme: crosta
  describe: Il contenitore davanti a casa per la corrispondenza.
  sentence: Spesso è piena di bollette e pubblicità.
  phrase: Ho trovato una cartolina nella…
  answers:
    function: a ricevere la corrispondenza
    location: davanti a casa
    material: di metallo
    goesWith: con buste e cartoline

box:
  text: scatola
  gender: f
  article: la
  accepted: [scatolone, cartone]
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: spatola
  describe: Il contenitore quadrato per imballare le cose.
  sentence: Nel trasloco si riempie e si chiude col nastro.
  phrase: Le scarpe nuove sono ancora nella…
  answers:
    category: un contenitore
    shape: a cubo
    when: nei traslochi
    function: a riporre le cose

money:
  text: soldi
  gender: m
  article: i
  accepted: [banconote, denaro]
  syllables: 2
  firstSound: s
  lastSound: i
  nearRhyme: saldi
  describe: Si guadagnano lavorando e servono a pagare.
  sentence: Si prelevano allo sportello della banca.
  phrase: Costa un sacco di…
  answers:
    function: a pagare
    material: di carta
    location: nel portafoglio
    source: dalla banca

coins:
  text: monete
  gender: f
  article: le
  accepted: [spiccioli, monetine]
  syllables: 3
  firstSound: m
  lastSound: e
  rhyme: rete
  describe: I soldi tondi di metallo.
  sentence: Si ricevono di resto e pesano in tasca.
  phrase: Nel salvadanaio tintinnano le…
  answers:
    function: a pagare
    material: di metallo
    shape: rotonda e piatta
    noise: un tintinnio

credit-card:
  text: carta di credito
  gender: f
  article: la
  accepted: [bancomat, carta]
  syllables: 6
  firstSound: k
  lastSound: o
  nearRhyme: debito
  describe: La tessera della banca per pagare.
  sentence: Alla cassa si avvicina al lettore.
  phrase: Paga in contanti o con la…
  answers:
    function: a pagare
    material: di plastica
    location: nel portafoglio
    shape: rettangolare

piggy-bank:
  text: salvadanaio
  gender: m
  article: il
  syllables: 5
  firstSound: s
  lastSound: o
  rhyme: cucchiaio
  describe: Il porcellino con la fessura per i risparmi.
  sentence: Quando è pieno si rompe.
  phrase: Infilo le monetine nel…
  answers:
    function: a risparmiare
    shape: a porcellino
    material: di ceramica
    goesWith: con le monete

safe:
  text: cassaforte
  gender: f
  article: la
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: pianoforte
  describe: L'armadio blindato per soldi e valori.
  sentence: Si apre solo con la combinazione.
  phrase: I gioielli sono chiusi in…
  answers:
    function: a proteggere i valori
    material: di acciaio
    location: in banca
    goesWith: con la combinazione

dice:
  text: dadi
  gender: m
  article: i
  syllables: 2
  firstSound: d
  lastSound: i
  rhyme: gradi
  describe: I cubetti con i puntini da uno a sei.
  sentence: Nel gioco dell'oca dicono di quanto avanzare.
  phrase: Tocca a me tirare i…
  answers:
    function: a giocare
    shape: a cubo
    parts: sei facce
    color: bianco e nero

cards:
  text: carte
  gender: f
  article: le
  accepted: [carte da gioco]
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: parte
  describe: Stanno in un mazzo, con assi e figure.
  sentence: Si distribuiscono per la briscola.
  phrase: Prima della partita si mescolano le…
  answers:
    function: a fare una partita
    parts: quattro semi
    shape: rettangolare
    location: in un mazzo

dominoes:
  text: domino
  gender: m
  article: il
  syllables: 3
  firstSound: d
  lastSound: o
  nearRhyme: comico
  describe: Il gioco con le tessere a puntini.
  sentence: Si accostano i pezzi con lo stesso numero.
  phrase: Cadono in fila le tessere del…
  answers:
    category: un gioco da tavolo
    parts: ventotto tessere
    color: bianco e nero
    shape: rettangolare

chess:
  text: scacchi
  gender: m
  article: gli
  accepted: [scacchiera]
  syllables: 2
  firstSound: s
  lastSound: i
  rhyme: tacchi
  describe: Il gioco con re, regina, torri e cavalli.
  sentence: Si pensa a lungo prima di ogni mossa.
  phrase: Muovo l'alfiere nella partita a…
  answers:
    category: un gioco da tavolo
    parts: re, regina e pedoni
    color: bianco e nero
    who: due giocatori

checkers:
  text: dama
  gender: f
  article: la
  syllables: 2
  firstSound: d
  lastSound: a
  rhyme: pigiama
  describe: Il gioco con le pedine tonde che si mangiano.
  sentence: Si avanza in diagonale, una casella alla volta.
  phrase: Prendo le pedine e giochiamo a…
  answers:
    category: un gioco da tavolo
    parts: pedine e caselle
    who: due giocatori
    appearance: a quadretti

puzzle:
  text: puzzle
  gender: m
  article: il
  syllables: 2
  firstSound: p
  lastSound: l
  describe: Il gioco di pezzi a incastro che formano un'immagine.
  sentence: Conviene cominciare dagli angoli e dai bordi.
  phrase: Manca l'ultimo pezzo del…
  answers:
    category: un passatempo
    parts: tanti pezzi
    material: di cartone
    function: a comporre un'immagine

crossword:
  text: cruciverba
  gender: m
  article: il
  accepted: [parole crociate]
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: superba
  describe: Il gioco con definizioni orizzontali e verticali.
  sentence: Si risolve a matita sotto l'ombrellone.
  phrase: Sette verticale, e ho finito il…
  answers:
    category: un passatempo
    parts: caselle e definizioni
    location: sul giornale
    goesWith: con la matita

dart:
  text: freccetta
  gender: f
  article: la
  accepted: [dardo]
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: forchetta
  describe: La piccola punta con le alette, da lanciare a mano.
  sentence: In birreria si tira a turno.
  phrase: Miro al bersaglio e lancio la…
  answers:
    function: a colpire il bersaglio
    parts: punta e alette
    location: in birreria
    feel: pungente

doctor:
  text: medico
  person: true
  gender: m
  article: il
  accepted: [dottore]
  syllables: 3
  firstSound: m
  lastSound: o
  nearRhyme: dedica
  describe: Visita i malati e prescrive le cure.
  sentence: Nel suo studio si aspetta il proprio turno.
  phrase: Ho la febbre, chiamo il…
  answers:
    action: cura i malati
    location: in ambulatorio
    wear: il camice bianco
    goesWith: con lo stetoscopio

nurse:
  text: infermiera
  person: true
  gender: f
  article: l'
  syllables: 4
  firstSound: i
  lastSound: a
  rhyme: bandiera
  describe: La donna che assiste i malati in reparto.
  sentence: Passa al mattino a cambiare la flebo.
  phrase: Il prelievo me lo fa una brava…
  answers:
    action: assiste i malati
    location: in ospedale
    wear: la divisa
    goesWith: con siringhe e cerotti

chef:
  text: cuoco
  person: true
  gender: m
  article: il
  accepted: [chef]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: fuoco
  describe: Prepara i piatti al ristorante.
  sentence: Assaggia il sugo prima di servirlo.
  phrase: Tutto squisito, complimenti al…
  answers:
    action: prepara da mangiare
    location: al ristorante
    wear: un alto cappello bianco
    goesWith: con le pentole

waiter:
  text: cameriere
  person: true
  gender: m
  article: il
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: bicchiere
  describe: Serve ai tavoli del ristorante.
  sentence: Prende le ordinazioni e porta il conto.
  phrase: Lascio la mancia al…
  answers:
    action: serve ai tavoli
    location: al ristorante
    wear: gilè e farfallino
    goesWith: con il vassoio

firefighter:
  text: pompiere
  person: true
  gender: m
  article: il
  accepted: [vigile del fuoco]
  syllables: 3
  firstSound: p
  lastSound: e
  rhyme: bicchiere
  describe: Per mestiere spegne gli incendi.
  sentence: Sale sulla scala per salvare un gatto.
  phrase: Tra le fiamme entra un coraggioso…
  answers:
    action: spegne gli incendi
    location: in caserma
    wear: casco e tuta
    goesWith: con l'idrante

police-officer:
  text: poliziotto
  person: true
  gender: m
  article: il
  accepted: [poliziotta, agente, vigile]
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: biscotto
  describe: Porta la divisa e arresta i ladri.
  sentence: Al posto di blocco chiede i documenti.
  phrase: Il ladro è stato arrestato da un…
  answers:
    action: arresta i ladri
    location: in questura
    wear: la divisa
    goesWith: con le manette

farmer:
  text: contadino
  person: true
  gender: m
  article: il
  accepted: [agricoltore, fattore]
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: vino
  describe: Lavora la terra e alleva gli animali.
  sentence: Si alza all'alba per il raccolto.
  phrase: Nel campo zappa il…
  answers:
    action: coltiva la terra
    location: nei campi
    wear: un cappello di paglia
    goesWith: con il trattore

teacher:
  text: maestra
  person: true
  gender: f
  article: la
  accepted: [insegnante, professoressa]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: finestra
  describe: La donna che fa lezione alle elementari.
  sentence: Scrive alla lavagna e corregge i quaderni.
  phrase: "In classe: buongiorno, signora…"
  answers:
    action: fa lezione
    location: a scuola
    who: i bambini
    goesWith: con la lavagna

judge:
  text: giudice
  person: true
  gender: f
  article: la
  accepted: [magistrato, magistrata]
  syllables: 3
  firstSound: dʒ
  lastSound: e
  nearRhyme: indice
  describe: In tribunale decide chi ha ragione.
  sentence: Entra in aula e tutti si alzano.
  phrase: In tribunale legge la sentenza la…
  answers:
    action: pronuncia le sentenze
    location: in tribunale
    wear: la toga
    goesWith: con il martelletto

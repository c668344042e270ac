lamp:
  text: lampada
  gender: f
  article: la
  accepted: [abat-jour, lume]
  syllables: 3
  firstSound: l
  lastSound: a
  nearRhyme: trappola
  describe: Sta sul tavolino e fa luce.
  sentence: Si accende per leggere a letto.
  phrase: Sul comodino accendo la…
  answers:
    function: a fare luce
    location: sul comodino
    when: la sera
    parts: base, filo e interruttore

light-bulb:
  text: lampadina
  gender: f
  article: la
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: gallina
  describe: Il bulbo di vetro che si illumina.
  sentence: Per cambiarla si svita.
  phrase: Si è fulminata la…
  answers:
    function: a fare luce
    material: di vetro
    shape: a pera
    goesWith: con l'interruttore

light-switch:
  text: interruttore
  gender: m
  article: l'
  syllables: 5
  firstSound: i
  lastSound: e
  rhyme: dottore
  describe: Il tasto sul muro che accende la luce.
  sentence: Al buio si cerca a tentoni.
  phrase: Per accendere la luce basta premere un…
  answers:
    function: ad accendere la luce
    location: sul muro
    noise: uno scatto
    material: di plastica

outlet:
  text: presa
  gender: f
  article: la
  accepted: [presa elettrica]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: spesa
  describe: I fori nel muro da cui arriva la corrente.
  sentence: Se ne cerca una per caricare il telefono.
  phrase: Infilo la spina nella…
  answers:
    function: a dare corrente
    location: sul muro
    goesWith: con la spina
    material: di plastica

plug:
  text: spina
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: gallina
  describe: La parte del cavo che entra nella presa.
  sentence: Durante il temporale conviene sfilarla dal muro.
  phrase: Spengo tutto e stacco la…
  answers:
    function: a collegare gli apparecchi
    location: in fondo al cavo
    goesWith: con la presa
    material: di plastica e metallo

chandelier:
  text: lampadario
  gender: m
  article: il
  syllables: 4
  firstSound: l
  lastSound: o
  rhyme: calendario
  describe: Pende dal soffitto e illumina la stanza.
  sentence: Con il terremoto oscilla.
  phrase: Dal soffitto pende un…
  answers:
    function: a fare luce
    location: sul soffitto
    parts: bracci e gocce
    material: di ottone e cristallo

fan:
  text: ventilatore
  gender: m
  article: il
  syllables: 5
  firstSound: v
  lastSound: e
  rhyme: dottore
  describe: L'apparecchio con le pale che muove l'aria.
  sentence: Acceso sulla scrivania, fa volare i fogli.
  phrase: Che caldo! Faccio girare le pale del…
  answers:
    function: a rinfrescarsi
    when: d'estate
    parts: pale e griglia
    noise: un ronzio

television:
  text: televisione
  gender: f
  article: la
  accepted: [televisore, tivù]
  syllables: 5
  firstSound: t
  lastSound: e
  rhyme: limone
  describe: L'apparecchio per guardare film e programmi.
  sentence: Alle otto si accende per le notizie.
  phrase: La sera sul divano guardo la…
  answers:
    function: a guardare i programmi
    location: in salotto
    parts: schermo e altoparlanti
    shape: rettangolare

thermostat:
  text: termostato
  gender: m
  article: il
  syllables: 4
  firstSound: t
  lastSound: o
  nearRhyme: apostolo
  describe: Il comando a muro che regola il riscaldamento.
  sentence: D'inverno si imposta su venti gradi.
  phrase: Regolo la temperatura di casa con il…
  answers:
    function: a regolare il riscaldamento
    location: sul muro
    goesWith: con la caldaia
    when: d'inverno

air-conditioner:
  text: condizionatore
  gender: m
  article: il
  accepted: [climatizzatore, aria condizionata]
  syllables: 6
  firstSound: k
  lastSound: e
  rhyme: dottore
  describe: L'impianto che raffredda la stanza d'estate.
  sentence: Si usa a finestre chiuse e pesa sulla bolletta.
  phrase: Che afa! Chiudo le finestre e accendo il…
  answers:
    function: a rinfrescare la casa
    when: d'estate
    goesWith: con il telecomando
    category: un elettrodomestico

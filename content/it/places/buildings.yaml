house:
  text: casa
  gender: f
  article: la
  accepted: [villetta, villa]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: rasa
  describe: L'edificio in cui abita una famiglia.
  sentence: Per comprarla si fa il mutuo.
  phrase: Dopo il lavoro torno a…
  answers:
    function: ad abitarci
    parts: tetto, muri e finestre
    material: di mattoni
    category: un edificio

church:
  text: chiesa
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: spesa
  describe: L'edificio dove si celebra la messa.
  sentence: La domenica le sue campane chiamano i fedeli.
  phrase: Si sono sposati in…
  answers:
    happens: si prega
    parts: altare e campanile
    location: in piazza
    when: la domenica

hospital:
  text: ospedale
  gender: m
  article: l'
  accepted: [clinica]
  syllables: 4
  firstSound: o
  lastSound: e
  rhyme: giornale
  describe: L'edificio dove si curano e si operano i malati.
  sentence: Ci si va a trovare un parente in reparto.
  phrase: Lo hanno ricoverato in…
  answers:
    happens: si curano i malati
    parts: reparti e sale operatorie
    who: medici e pazienti
    goesWith: con l'ambulanza

factory:
  text: fabbrica
  gender: f
  article: la
  accepted: [industria, stabilimento]
  syllables: 3
  firstSound: f
  lastSound: a
  nearRhyme: pratica
  describe: L'edificio con le ciminiere dove si producono le merci.
  sentence: La sua sirena segna la fine del turno.
  phrase: Gli operai lavorano in…
  answers:
    happens: si producono le merci
    who: gli operai
    parts: capannoni e ciminiere
    location: in periferia

gas-station:
  text: distributore
  gender: m
  article: il
  accepted: [benzinaio, stazione di servizio]
  syllables: 5
  firstSound: d
  lastSound: e
  rhyme: dottore
  describe: Il posto dove si fa il pieno.
  sentence: Si cerca quando l'auto è in riserva.
  phrase: Per fare il pieno mi fermo al…
  answers:
    happens: si fa il pieno
    location: lungo la strada
    who: gli automobilisti
    parts: pompe e tettoia

garage:
  text: garage
  gender: m
  article: il
  accepted: [box, autorimessa]
  syllables: 2
  firstSound: g
  lastSound: ʒ
  describe: Il locale di casa dove si tiene la macchina.
  sentence: Dietro la saracinesca finiscono anche bici e scatoloni.
  phrase: La sera metto la macchina in…
  answers:
    function: a custodire la macchina
    location: accanto alla casa
    parts: la saracinesca
    happens: si parcheggia

barn:
  text: fienile
  gender: m
  article: il
  accepted: [granaio]
  syllables: 3
  firstSound: f
  lastSound: e
  rhyme: cortile
  describe: L'edificio di campagna dove si conserva il foraggio.
  sentence: I bambini ci saltavano nella paglia.
  phrase: Le balle di paglia stanno nel…
  answers:
    function: a conservare il foraggio
    location: in campagna
    who: il contadino
    material: di legno

cabin:
  text: baita
  gender: f
  article: la
  accepted: [capanna, rifugio, chalet]
  syllables: 2
  firstSound: b
  lastSound: a
  nearRhyme: gita
  describe: La casetta di tronchi in alta montagna.
  sentence: Dopo la camminata ci si mangia la polenta.
  phrase: In montagna dormiamo in una…
  answers:
    location: in montagna
    material: di legno
    happens: ci si scalda al camino
    who: pastori ed escursionisti

igloo:
  text: iglù
  gender: m
  article: l'
  accepted: [igloo]
  syllables: 2
  firstSound: i
  lastSound: u
  rhyme: bambù
  describe: La casa a cupola fatta di ghiaccio.
  sentence: Ci si entra carponi, al riparo dalla bufera.
  phrase: Al Polo Nord si dorme in un…
  answers:
    material: di ghiaccio
    shape: a cupola
    location: al Polo Nord
    function: a ripararsi dal freddo

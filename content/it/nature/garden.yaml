wheelbarrow:
  text: carriola
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: scuola
  describe: Ha una ruota e due manici, e trasporta terra.
  sentence: Troppo carica, si rovescia di lato.
  phrase: Il muratore spinge la…
  answers:
    function: a trasportare la terra
    parts: ruota, vasca e manici
    who: il muratore
    location: in giardino

rake:
  text: rastrello
  gender: m
  article: il
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: cappello
  describe: L'attrezzo a denti per radunare le foglie.
  sentence: Si passa anche sulla ghiaia del vialetto.
  phrase: Raccolgo le foglie secche con il…
  answers:
    function: a radunare le foglie
    parts: manico e denti
    who: il giardiniere
    when: in autunno

shovel:
  text: pala
  gender: f
  article: la
  accepted: [badile, vanga]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: scala
  describe: L'attrezzo per scavare e spostare la terra.
  sentence: Dopo una nevicata libera il vialetto.
  phrase: Piccone e…
  answers:
    function: a scavare
    parts: lama e manico
    material: di metallo e legno
    who: il muratore

hose:
  text: tubo
  gender: m
  article: il
  accepted: [canna, pompa, tubo dell'acqua]
  syllables: 2
  firstSound: t
  lastSound: o
  rhyme: cubo
  describe: È lungo, di gomma, e serve per innaffiare.
  sentence: Se si piega, il getto si ferma.
  phrase: Per bagnare il prato srotolo il…
  answers:
    function: a bagnare le piante
    material: di gomma
    location: in giardino
    goesWith: con il rubinetto

watering-can:
  text: annaffiatoio
  gender: m
  article: l'
  accepted: [innaffiatoio]
  syllables: 5
  firstSound: a
  lastSound: o
  rhyme: vassoio
  describe: Il recipiente dal lungo becco per bagnare i fiori.
  sentence: Le sere d'estate si riempie per l'orto.
  phrase: Bagno i gerani con un…
  answers:
    function: a bagnare le piante
    parts: manico e beccuccio
    location: in giardino
    material: di metallo

lawn-mower:
  text: tosaerba
  gender: m
  article: il
  accepted: [tagliaerba, falciatrice]
  syllables: 4
  firstSound: t
  lastSound: a
  rhyme: cruciverba
  describe: La macchina che si spinge per rasare il prato.
  sentence: Il sabato mattina si sente quello del vicino.
  phrase: Sul prato passo il…
  answers:
    function: a rasare il prato
    parts: lame, ruote e motore
    noise: un rombo
    who: il giardiniere

fence:
  text: staccionata
  gender: f
  article: la
  accepted: [steccato, recinto, recinzione]
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: patata
  describe: La fila di assi di legno intorno a un prato.
  sentence: Ogni tanto va ridipinta, paletto per paletto.
  phrase: Il cavallo salta la…
  answers:
    function: a segnare il confine
    material: di legno
    location: in giardino
    parts: assi e paletti

gate:
  text: cancello
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: cappello
  describe: La porta di ferro a sbarre del giardino.
  sentence: Si spalanca per far entrare l'auto.
  phrase: All'ingresso della villa cigola il…
  answers:
    function: a chiudere l'ingresso
    material: di ferro
    parts: sbarre e serratura
    noise: un cigolio

bench:
  text: panchina
  gender: f
  article: la
  accepted: [panca]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: gallina
  describe: Il lungo sedile dei giardini pubblici.
  sentence: I pensionati ci chiacchierano all'ombra.
  phrase: Al parco mi siedo su una…
  answers:
    function: a sedersi
    location: al parco
    material: di metallo e legno
    parts: assi e schienale

flowerpot:
  text: vaso da fiori
  gender: m
  article: il
  accepted: [vaso]
  syllables: 5
  firstSound: v
  lastSound: i
  rhyme: colori
  describe: Il recipiente di terracotta per le piante.
  sentence: Sul fondo ha un buco per l'acqua.
  phrase: Pianto i gerani in un…
  answers:
    function: a coltivare le piante
    material: di terracotta
    location: sul balcone
    goesWith: con il terriccio

birdhouse:
  text: casetta per uccelli
  gender: f
  article: la
  accepted: [casetta]
  syllables: 7
  firstSound: k
  lastSound: i
  rhyme: piselli
  describe: Il piccolo rifugio di legno per passeri e cince.
  sentence: Si appende a un albero in primavera.
  phrase: Per i passeri ho costruito una…
  answers:
    function: a ospitare i passeri
    material: di legno
    location: sugli alberi
    parts: tetto e foro tondo

pitchfork:
  text: forcone
  gender: m
  article: il
  accepted: [forca]
  syllables: 3
  firstSound: f
  lastSound: e
  rhyme: limone
  describe: L'attrezzo del contadino con lunghe punte di ferro.
  sentence: Nei disegni lo impugna il diavolo.
  phrase: Sollevo il fieno con il…
  answers:
    function: a sollevare il fieno
    parts: manico e punte
    who: il contadino
    location: nella stalla

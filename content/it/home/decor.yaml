clock:
  text: orologio
  gender: m
  article: l'
  accepted: [orologio da parete]
  syllables: 4
  firstSound: o
  lastSound: o
  rhyme: elogio
  describe: Ha le lancette e segna il tempo.
  sentence: In cucina ticchetta appeso al muro.
  phrase: Preciso come un…
  answers:
    function: a misurare il tempo
    parts: quadrante e lancette
    noise: un ticchettio
    location: sul muro

candle:
  text: candela
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: mela
  describe: Il cilindro di cera con lo stoppino.
  sentence: Si accende quando manca la corrente.
  phrase: Una cena a lume di…
  answers:
    function: a fare luce
    material: di cera
    goesWith: con i fiammiferi
    action: si consuma piano

vase:
  text: vaso
  gender: m
  article: il
  syllables: 2
  firstSound: v
  lastSound: o
  rhyme: naso
  describe: Il recipiente per i fiori recisi.
  sentence: Si riempie d'acqua quando arriva un mazzo.
  phrase: Metto le rose nel…
  answers:
    function: a tenere i fiori
    material: di ceramica
    location: in salotto
    color: bianco e blu

rug:
  text: tappeto
  gender: m
  article: il
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: aceto
  describe: Il tessuto decorato che copre il pavimento.
  sentence: Quello persiano è il più pregiato.
  phrase: Nascondere la polvere sotto il…
  answers:
    location: sul pavimento
    material: di lana
    shape: rettangolare
    feel: soffice

curtains:
  text: tende
  gender: f
  article: le
  accepted: [tendine]
  syllables: 2
  firstSound: t
  lastSound: e
  rhyme: merende
  describe: I teli appesi davanti alla finestra.
  sentence: La sera si accostano contro gli sguardi dei vicini.
  phrase: Entra troppo sole, tiro le…
  answers:
    function: a ripararsi dalla luce
    location: alla finestra
    material: di stoffa
    appearance: a pieghe

blinds:
  text: veneziana
  gender: f
  article: la
  accepted: [veneziane]
  syllables: 4
  firstSound: v
  lastSound: a
  rhyme: banana
  describe: La tenda fatta di lamelle orizzontali.
  sentence: In ufficio si inclina per regolare la luce.
  phrase: Inclino le lamelle della…
  answers:
    function: a regolare la luce
    location: alla finestra
    parts: lamelle e cordicella
    shape: rettangolare

frame:
  text: cornice
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: e
  rhyme: vernice
  describe: Il bordo che circonda un quadro.
  sentence: Quella d'argento custodisce la foto del matrimonio.
  phrase: Metto la foto in una bella…
  answers:
    function: a esporre le foto
    shape: rettangolare
    location: sul muro
    goesWith: con il quadro

grandfather-clock:
  text: pendolo
  gender: m
  article: il
  accepted: [orologio a pendolo, pendola]
  syllables: 3
  firstSound: p
  lastSound: o
  nearRhyme: dondolo
  describe: Il mobile alto e antico che batte le ore.
  sentence: Il nonno lo caricava ogni domenica.
  phrase: Avanti e indietro oscilla il…
  answers:
    action: batte le ore
    noise: un rintocco
    material: di legno
    location: in salotto

hourglass:
  text: clessidra
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  nearRhyme: sidro
  describe: Misura il tempo con la sabbia.
  sentence: Quando si svuota si capovolge.
  phrase: La sabbia scende nella…
  answers:
    function: a misurare il tempo
    material: di vetro e legno
    parts: due ampolle e sabbia
    shape: stretta al centro

matches:
  text: fiammiferi
  gender: m
  article: i
  accepted: [cerini]
  syllables: 4
  firstSound: f
  lastSound: i
  rhyme: frigoriferi
  describe: I bastoncini che si sfregano per fare fuoco.
  sentence: Se sono umidi fanno cilecca.
  phrase: Per il fuoco, una scatola di…
  answers:
    function: ad accendere il fuoco
    material: di legno
    smell: di zolfo
    parts: bastoncino e capocchia

lighter:
  text: accendino
  gender: m
  article: l'
  syllables: 4
  firstSound: a
  lastSound: o
  rhyme: vino
  describe: L'oggetto tascabile a gas che fa una fiammella.
  sentence: I fumatori se lo prestano di continuo.
  phrase: Ho le sigarette, mi manca un…
  answers:
    action: fa una fiammella
    who: i fumatori
    location: in tasca
    parts: rotella e serbatoio

ashtray:
  text: posacenere
  gender: m
  article: il
  accepted: [portacenere]
  syllables: 5
  firstSound: p
  lastSound: e
  nearRhyme: genere
  describe: Il piattino per i mozziconi.
  sentence: Si trova sui tavolini fuori dal bar.
  phrase: Spengo la sigaretta nel…
  answers:
    function: a raccogliere i mozziconi
    who: i fumatori
    smell: di fumo
    shape: rotonda

wreath:
  text: ghirlanda
  gender: f
  article: la
  accepted: [corona]
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: panda
  describe: Il cerchio di rami intrecciati che decora la casa.
  sentence: A dicembre dà il benvenuto agli ospiti.
  phrase: A Natale appendo alla porta una…
  answers:
    when: a Natale
    location: sulla porta
    shape: ad anello
    parts: rami, bacche e fiocco

birdcage:
  text: gabbia
  gender: f
  article: la
  accepted: [gabbietta, voliera]
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: sabbia
  describe: La casetta con le sbarre per gli uccellini.
  sentence: Dentro ha il trespolo e la vaschetta del miglio.
  phrase: Il canarino è chiuso in…
  answers:
    function: a tenere gli uccellini
    material: di metallo
    parts: sbarre e sportellino
    goesWith: con il canarino

aquarium:
  text: acquario
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: o
  rhyme: calendario
  describe: La vasca di vetro per i pesci.
  sentence: Guardarlo in salotto rilassa.
  phrase: I pesci tropicali nuotano in un…
  answers:
    function: a tenere i pesci
    material: di vetro
    location: in salotto
    shape: rettangolare

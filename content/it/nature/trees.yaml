tree:
  text: albero
  gender: m
  article: l'
  accepted: [pianta]
  syllables: 3
  firstSound: a
  lastSound: o
  nearRhyme: gambero
  describe: Ha radici, tronco e chioma.
  sentence: D'estate ci si riposa alla sua ombra.
  phrase: Il gatto si è arrampicato su un…
  answers:
    parts: tronco, rami e foglie
    location: nel bosco
    action: fa ombra
    size: alcuni metri

palm-tree:
  text: palma
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: calma
  describe: L'albero tropicale con un ciuffo di grandi foglie.
  sentence: Fa ombra sul lungomare.
  phrase: I datteri crescono sulla…
  answers:
    category: un albero
    location: nei paesi caldi
    appearance: ha un ciuffo verde
    goesWith: con i datteri

leaf:
  text: foglia
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: voglia
  describe: È verde, sottile e spunta dal ramo.
  sentence: In autunno ingiallisce e cade.
  phrase: Tremare come una…
  answers:
    color: verde
    location: sugli alberi
    action: cade in autunno
    shape: ovale e appuntita

branch:
  text: ramo
  gender: m
  article: il
  accepted: [rametto]
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: ricamo
  describe: Il braccio dell'albero che porta le foglie.
  sentence: Quando è secco si pota.
  phrase: L'uccellino si posa sul…
  answers:
    location: sugli alberi
    material: di legno
    parts: foglie e gemme
    shape: lunga e sottile

log:
  text: tronco
  gender: m
  article: il
  accepted: [ciocco]
  syllables: 2
  firstSound: t
  lastSound: o
  nearRhyme: tonto
  describe: Il grosso fusto dell'albero.
  sentence: In segheria diventa tante assi.
  phrase: La corteccia ricopre il…
  answers:
    material: di legno
    shape: a cilindro
    location: nel bosco
    parts: corteccia e anelli

stump:
  text: ceppo
  gender: m
  article: il
  accepted: [tronco tagliato]
  syllables: 2
  firstSound: tʃ
  lastSound: o
  rhyme: zeppo
  describe: Quel che resta nel terreno di un albero abbattuto.
  sentence: Nel bosco fa da sedile a chi è stanco.
  phrase: Si spacca la legna sopra un…
  answers:
    location: nel bosco
    material: di legno
    parts: radici e anelli
    shape: corta e tozza

acorn:
  text: ghianda
  gender: f
  article: la
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: panda
  describe: Il frutto della quercia.
  sentence: I cinghiali la cercano tra le foglie.
  phrase: Dalla quercia cade una…
  answers:
    source: dalla quercia
    appearance: ha un cappuccio
    goesWith: con lo scoiattolo
    color: marrone

pinecone:
  text: pigna
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: vigna
  describe: Il frutto legnoso a scaglie degli abeti.
  sentence: A Natale si dipinge d'oro per decorare.
  phrase: I pinoli stanno dentro la…
  answers:
    location: nel bosco
    parts: tante scaglie
    color: marrone
    smell: di resina

bicycle:
  text: bicicletta
  gender: f
  article: la
  accepted: [bici]
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: forchetta
  describe: Il mezzo a due ruote con i pedali.
  sentence: Da piccoli si impara a usarla con le rotelle.
  phrase: Pedalo, faccio un giro in…
  answers:
    category: un mezzo di trasporto
    parts: pedali, sella e manubrio
    noise: un campanello
    location: in strada

motorcycle:
  text: moto
  gender: f
  article: la
  accepted: [motocicletta]
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: foto
  describe: Il mezzo a due ruote, potente e rombante.
  sentence: In curva si piega verso l'asfalto.
  phrase: Metto il casco e salgo sulla…
  answers:
    category: un mezzo di trasporto
    noise: un rombo
    goesWith: con il casco
    parts: due ruote e sella

scooter:
  text: monopattino
  gender: m
  article: il
  syllables: 5
  firstSound: m
  lastSound: o
  nearRhyme: pettine
  describe: La pedana con due ruote e un manubrio.
  sentence: Quello elettrico sfreccia per le vie del centro.
  phrase: Il bimbo si spinge col piede sul…
  answers:
    parts: pedana, ruote e manubrio
    who: i ragazzi
    function: a spostarsi
    material: di metallo

wagon:
  text: carretto
  gender: m
  article: il
  accepted: [carrettino, carrellino]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: tetto
  describe: Il cassone a quattro ruote da tirare a mano.
  sentence: I bambini ci portano a spasso i giocattoli.
  phrase: L'asinello tira il…
  answers:
    function: a portare le cose
    parts: manico e quattro ruote
    color: rosso
    who: i bambini

stroller:
  text: passeggino
  gender: m
  article: il
  accepted: [carrozzina]
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: vino
  describe: Il seggiolino a ruote per portare fuori i bimbi.
  sentence: Si piega per entrare nel bagagliaio.
  phrase: La mamma spinge il…
  answers:
    function: a portare i bimbi
    parts: ruote e cappottina
    who: i genitori
    location: al parco

shopping-cart:
  text: carrello
  gender: m
  article: il
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: cappello
  describe: Il grande cesto a ruote del supermercato.
  sentence: Si sgancia infilando una moneta.
  phrase: Metto la spesa nel…
  answers:
    function: a fare la spesa
    location: al supermercato
    material: di metallo
    parts: cesto e quattro ruote

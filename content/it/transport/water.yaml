sailboat:
  text: barca a vela
  gender: f
  article: la
  accepted: [barca, veliero]
  syllables: 5
  firstSound: b
  lastSound: a
  rhyme: candela
  describe: Va sul mare spinta dal vento.
  sentence: Durante la regata si inclina sulle onde.
  phrase: Col vento in poppa fila la…
  answers:
    location: nel mare
    parts: scafo, albero e timone
    goesWith: con il vento
    action: scivola sulle onde

ship:
  text: nave
  gender: f
  article: la
  accepted: [transatlantico, traghetto]
  syllables: 2
  firstSound: n
  lastSound: e
  rhyme: chiave
  describe: Il grande mezzo che porta i passeggeri per mare.
  sentence: Ci si sale per una crociera.
  phrase: Dal porto salpa la…
  answers:
    category: un mezzo di trasporto
    location: nel mare
    parts: prua, poppa e cabine
    who: i marinai

canoe:
  text: canoa
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: boa
  describe: La barca stretta che si spinge con la pagaia.
  sentence: Sul fiume basta poco per ribaltarla.
  phrase: Scendo le rapide in…
  answers:
    goesWith: con la pagaia
    shape: lunga e stretta
    location: sul fiume
    action: galleggia

submarine:
  text: sottomarino
  gender: m
  article: il
  accepted: [sommergibile]
  syllables: 5
  firstSound: s
  lastSound: o
  rhyme: vino
  describe: La nave che viaggia in profondità.
  sentence: Spia la superficie con il periscopio.
  phrase: Dall'acqua spunta il periscopio di un…
  answers:
    action: viaggia in profondità
    parts: elica e periscopio
    material: di acciaio
    shape: allungata

anchor:
  text: ancora
  gender: f
  article: l'
  syllables: 3
  firstSound: a
  lastSound: a
  nearRhyme: mandorla
  describe: Il pesante ferro che tiene ferma la nave.
  sentence: I marinai se la fanno tatuare sul braccio.
  phrase: La nave getta la sua pesante…
  answers:
    function: a fermare la nave
    material: di ferro
    location: sui fondali
    goesWith: con la catena

beach:
  text: spiaggia
  gender: f
  article: la
  accepted: [mare]
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: viaggia
  describe: La distesa di sabbia davanti alle onde.
  sentence: Ad agosto si riempie di bagnanti.
  phrase: Pianto l'ombrellone sulla…
  answers:
    happens: si prende il sole
    material: di sabbia
    when: d'estate
    goesWith: con l'ombrellone

pool:
  text: piscina
  gender: f
  article: la
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: gallina
  describe: La grande vasca in cui si nuota.
  sentence: Ci si entra con cuffia e costume.
  phrase: Vado a nuotare in…
  answers:
    happens: si nuota
    smell: di cloro
    shape: rettangolare
    parts: vasca e trampolino

well:
  text: pozzo
  gender: m
  article: il
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: singhiozzo
  describe: Lo scavo profondo da cui si attinge l'acqua.
  sentence: Ci si getta una moneta per un desiderio.
  phrase: Calo il secchio nel…
  answers:
    function: ad attingere l'acqua
    parts: carrucola e secchio
    material: di pietra
    location: in cortile

city:
  text: città
  gender: f
  article: la
  accepted: [metropoli]
  syllables: 2
  firstSound: tʃ
  lastSound: a
  rhyme: papà
  describe: Il grande centro abitato, pieno di palazzi.
  sentence: All'ora di punta si blocca per il traffico.
  phrase: Vivere in campagna o in…
  answers:
    parts: strade, piazze e palazzi
    noise: il rumore del traffico
    happens: si vive e si lavora
    size: molti chilometri

shirt:
  text: camicia
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  nearRhyme: valigia
  describe: L'indumento con colletto, polsini e bottoni.
  sentence: Si stira bene e si porta sotto la giacca.
  phrase: Che fortuna, è nato con la…
  answers:
    category: un indumento
    parts: colletto e polsini
    material: di cotone
    goesWith: con la cravatta

t-shirt:
  text: maglietta
  gender: f
  article: la
  accepted: [maglia]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: forchetta
  describe: L'indumento di cotone a maniche corte.
  sentence: D'estate se ne cambia una al giorno.
  phrase: In pantaloncini e…
  answers:
    category: un indumento
    material: di cotone
    when: d'estate
    parts: maniche corte

sweater:
  text: maglione
  gender: m
  article: il
  accepted: [pullover, golf]
  syllables: 3
  firstSound: m
  lastSound: e
  rhyme: limone
  describe: L'indumento pesante di lana che si infila dalla testa.
  sentence: La nonna lo faceva ai ferri.
  phrase: Fa freddo, sopra la camicia metto il…
  answers:
    category: un indumento
    material: di lana
    when: d'inverno
    feel: soffice

coat:
  text: cappotto
  gender: m
  article: il
  accepted: [paltò]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: biscotto
  describe: L'indumento lungo e pesante per uscire d'inverno.
  sentence: A teatro si lascia al guardaroba.
  phrase: Fuori gela, si abbottoni il…
  answers:
    category: un indumento
    when: d'inverno
    wear: sopra i vestiti
    parts: bavero e bottoni

vest:
  text: gilè
  gender: m
  article: il
  accepted: [gilet, panciotto]
  syllables: 2
  firstSound: dʒ
  lastSound: ɛ
  rhyme: caffè
  describe: L'indumento smanicato che si abbottona sotto la giacca.
  sentence: Il nonno ci teneva l'orologio a catena.
  phrase: "Tre pezzi: giacca, pantaloni e…"
  answers:
    wear: sopra la camicia
    parts: bottoni e taschini
    material: di stoffa
    when: nelle cerimonie

suit:
  text: completo
  gender: m
  article: il
  accepted: [abito, vestito]
  syllables: 3
  firstSound: k
  lastSound: o
  nearRhyme: tappeto
  describe: Giacca e pantaloni della stessa stoffa.
  sentence: Il sarto lo cuce su misura.
  phrase: Giacca e pantaloni uguali fanno un…
  answers:
    parts: giacca e pantaloni
    when: nelle cerimonie
    goesWith: con la cravatta
    color: blu

robe:
  text: accappatoio
  gender: m
  article: l'
  syllables: 5
  firstSound: a
  lastSound: o
  rhyme: vassoio
  describe: L'indumento di spugna con la cintura.
  sentence: Si porta in piscina per asciugarsi.
  phrase: Esco dalla doccia e infilo un morbido…
  answers:
    function: ad asciugarsi
    material: di spugna
    when: dopo la doccia
    parts: maniche e cintura

pajamas:
  text: pigiama
  gender: m
  article: il
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: dama
  describe: Casacca e pantaloni per dormire.
  sentence: Di giorno sta piegato sotto il cuscino.
  phrase: Prima di dormire mi metto il…
  answers:
    when: di notte
    material: di cotone
    parts: casacca e pantaloni
    location: sotto il cuscino

dress:
  text: vestito
  gender: m
  article: il
  accepted: [abito]
  syllables: 3
  firstSound: v
  lastSound: o
  rhyme: dito
  describe: L'indumento da donna con corpetto e gonna uniti.
  sentence: Si prova in camerino prima di una festa.
  phrase: La sposa ha scelto il suo…
  answers:
    category: un indumento
    who: le donne
    parts: corpetto e gonna
    material: di stoffa

bikini:
  text: bikini
  gender: m
  article: il
  accepted: [costume, due pezzi]
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: bambini
  describe: Reggiseno e mutandina per il mare.
  sentence: Lascia il segno dell'abbronzatura.
  phrase: La ragazza prende il sole in…
  answers:
    location: in spiaggia
    when: d'estate
    who: le donne
    function: a fare il bagno

comb:
  text: pettine
  gender: m
  article: il
  syllables: 3
  firstSound: p
  lastSound: e
  nearRhyme: redine
  describe: Ha una fila di denti e riordina i capelli.
  sentence: Il barbiere lo tiene nel taschino.
  phrase: Tutti i nodi vengono al…
  answers:
    function: a fare la riga
    parts: tanti denti
    material: di plastica
    who: il barbiere

hairbrush:
  text: spazzola
  gender: f
  article: la
  syllables: 3
  firstSound: s
  lastSound: a
  nearRhyme: trappola
  describe: Ha manico e setole e liscia i capelli.
  sentence: Il parrucchiere la usa per la piega.
  phrase: Ai capelli, cento colpi di…
  answers:
    function: a lisciare i capelli
    parts: manico e setole
    location: in bagno
    who: il parrucchiere

hair-dryer:
  text: fon
  gender: m
  article: il
  accepted: [asciugacapelli, phon]
  syllables: 1
  firstSound: f
  lastSound: n
  describe: L'apparecchio che soffia aria calda sulla testa.
  sentence: Si accende dopo lo shampoo.
  phrase: La piega si fa con spazzola e…
  answers:
    action: soffia aria calda
    location: in bagno
    when: dopo la doccia
    who: il parrucchiere

razor:
  text: rasoio
  gender: m
  article: il
  accepted: [lametta]
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: vassoio
  describe: L'arnese affilato per farsi la barba.
  sentence: Si passa sulle guance insaponate.
  phrase: Essere sul filo del…
  answers:
    function: a farsi la barba
    feel: tagliente
    location: in bagno
    goesWith: con la schiuma

tweezers:
  text: pinzetta
  gender: f
  article: la
  accepted: [pinzette]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: forchetta
  describe: Il piccolo arnese per strappare i peli.
  sentence: Aiuta a togliere una scheggia dal dito.
  phrase: Le sopracciglia si sfoltiscono con la…
  answers:
    function: a strappare i peli
    material: di metallo
    parts: due punte
    who: l'estetista

nail-clippers:
  text: tagliaunghie
  gender: m
  article: il
  accepted: [tronchesino]
  syllables: 4
  firstSound: t
  lastSound: e
  nearRhyme: lunghe
  describe: Il piccolo arnese a leva per la manicure.
  sentence: A ogni scatto ne salta via un pezzetto.
  phrase: Al posto delle forbicine uso il…
  answers:
    function: a curare le mani
    material: di metallo
    noise: uno scatto
    location: in bagno

lipstick:
  text: rossetto
  gender: m
  article: il
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: tetto
  describe: Il trucco che colora le labbra.
  sentence: Lascia il segno sulla tazzina.
  phrase: Sulle labbra, un filo di…
  answers:
    category: un cosmetico
    wear: sulle labbra
    location: nella borsa
    shape: a bastoncino

nail-polish:
  text: smalto
  gender: m
  article: lo
  syllables: 2
  firstSound: z
  lastSound: o
  rhyme: salto
  describe: Il colore lucido per le unghie.
  sentence: Si toglie con l'acetone.
  phrase: Sulle unghie si mette lo…
  answers:
    category: un cosmetico
    wear: sulle unghie
    parts: boccetta e pennellino
    smell: pungente

mascara:
  text: mascara
  gender: m
  article: il
  accepted: [rimmel]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: zanzara
  describe: Il trucco che allunga le ciglia.
  sentence: Se si piange, cola nero sulle guance.
  phrase: Sulle ciglia si mette il…
  answers:
    category: un cosmetico
    wear: sulle ciglia
    color: nero
    parts: tubetto e scovolino

perfume:
  text: profumo
  gender: m
  article: il
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: consumo
  describe: Il liquido dal buon odore che si spruzza addosso.
  sentence: Se ne mette un po' prima di uscire.
  phrase: Dietro le orecchie, due gocce di…
  answers:
    smell: di fiori
    wear: su collo e polsi
    location: in una boccetta
    when: prima di uscire

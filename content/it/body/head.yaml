eye:
  text: occhio
  gender: m
  article: l'
  syllables: 2
  firstSound: ɔ
  lastSound: o
  nearRhyme: secchio
  describe: L'organo della vista.
  sentence: Lacrima se ci entra un granello di sabbia.
  phrase: Per questa volta chiudo un…
  answers:
    function: a vedere
    location: sul viso
    parts: pupilla e palpebra
    goesWith: con il collirio

ear:
  text: orecchio
  gender: m
  article: l'
  accepted: [orecchia]
  syllables: 3
  firstSound: o
  lastSound: o
  rhyme: secchio
  describe: L'organo dell'udito.
  sentence: Ci si appoggia il telefono per ascoltare.
  phrase: Parli più forte, sono sordo da un…
  answers:
    function: a sentire
    location: ai lati della testa
    parts: lobo e timpano
    category: una parte del corpo

nose:
  text: naso
  gender: m
  article: il
  syllables: 2
  firstSound: n
  lastSound: o
  rhyme: vaso
  describe: La parte del viso che sente gli odori.
  sentence: Con il raffreddore cola e diventa rosso.
  phrase: Prendo il fazzoletto e mi soffio il…
  answers:
    function: a sentire gli odori
    location: sul viso
    parts: due narici
    goesWith: con il fazzoletto

mouth:
  text: bocca
  gender: f
  article: la
  accepted: [labbra]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: tocca
  describe: La parte del viso per mangiare e parlare.
  sentence: Dal dentista si tiene spalancata.
  phrase: Mi viene l'acquolina in…
  answers:
    function: a mangiare e parlare
    location: sul viso
    parts: denti e lingua
    action: sorride

teeth:
  text: denti
  gender: m
  article: i
  syllables: 2
  firstSound: d
  lastSound: i
  rhyme: parenti
  describe: Sono bianchi e servono a masticare.
  sentence: Si lavano dopo ogni pasto.
  phrase: Un sorriso a trentadue…
  answers:
    function: a masticare
    location: in bocca
    color: bianco
    goesWith: con lo spazzolino

tongue:
  text: lingua
  gender: f
  article: la
  syllables: 2
  firstSound: l
  lastSound: a
  nearRhyme: cinghia
  describe: Il muscolo della bocca che sente i sapori.
  sentence: Si tira fuori per leccare il gelato.
  phrase: Ce l'ho sulla punta della…
  answers:
    function: a sentire i sapori
    location: in bocca
    color: rosa
    action: lecca

hair:
  text: capelli
  gender: m
  article: i
  accepted: [chioma]
  syllables: 3
  firstSound: k
  lastSound: i
  rhyme: quelli
  describe: Crescono sulla testa, lisci o ricci.
  sentence: Con gli anni diventano bianchi.
  phrase: Vado dal parrucchiere a tagliarmi i…
  answers:
    location: sulla testa
    goesWith: con il pettine
    color: castano
    shape: lunga e sottile

chin:
  text: mento
  gender: m
  article: il
  syllables: 2
  firstSound: m
  lastSound: o
  nearRhyme: vento
  describe: La punta del viso, sotto la bocca.
  sentence: Ci cresce il pizzetto.
  phrase: È ingrassato, ha il doppio…
  answers:
    location: sotto la bocca
    goesWith: con la barba
    shape: arrotondata
    category: una parte del viso

eyebrow:
  text: sopracciglio
  gender: m
  article: il
  syllables: 4
  firstSound: s
  lastSound: o
  rhyme: coniglio
  describe: L'arco di peli tra occhio e fronte.
  sentence: Si ritocca con la pinzetta.
  phrase: Perplesso, inarca un…
  answers:
    location: sotto la fronte
    shape: ad arco
    parts: tanti piccoli peli
    function: a riparare l'occhio

forehead:
  text: fronte
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: e
  rhyme: ponte
  describe: La parte del viso tra occhi e capelli.
  sentence: Si tocca per sentire se c'è febbre.
  phrase: Guadagnarsi il pane con il sudore della…
  answers:
    location: sopra gli occhi
    category: una parte del viso
    action: si corruga
    goesWith: con la frangia

neck:
  text: collo
  gender: m
  article: il
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: controllo
  describe: Unisce la testa alle spalle.
  sentence: Con un colpo d'aria resta bloccato.
  phrase: Una sciarpa intorno al…
  answers:
    function: a girare la testa
    location: sopra le spalle
    parts: gola e nuca
    goesWith: con la sciarpa

guitar:
  text: chitarra
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: sbarra
  describe: Lo strumento musicale a sei corde.
  sentence: Accompagna le canzoni intorno al falò.
  phrase: Il cantautore strimpella la…
  answers:
    category: uno strumento musicale
    parts: sei corde
    material: di legno
    goesWith: con il plettro

piano:
  text: pianoforte
  gender: m
  article: il
  accepted: [piano]
  syllables: 4
  firstSound: p
  lastSound: e
  rhyme: cassaforte
  describe: Il grande strumento con i tasti bianchi e neri.
  sentence: Ai concerti si usa quello a coda.
  phrase: Le dita corrono sui tasti del…
  answers:
    category: uno strumento musicale
    parts: tasti e pedali
    color: nero
    location: a teatro

violin:
  text: violino
  gender: m
  article: il
  syllables: 3
  firstSound: v
  lastSound: o
  rhyme: vino
  describe: Il piccolo strumento che si suona con l'archetto.
  sentence: Si tiene tra il mento e la spalla.
  phrase: Teso come una corda di…
  answers:
    category: uno strumento musicale
    goesWith: con l'archetto
    material: di legno
    parts: quattro corde

drum:
  text: tamburo
  gender: m
  article: il
  accepted: [rullante]
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: canguro
  describe: Lo strumento che si batte con due bacchette.
  sentence: Dà il passo alla banda del paese.
  phrase: Un rullo di…
  answers:
    category: uno strumento musicale
    goesWith: con le bacchette
    shape: a cilindro
    function: a dare il ritmo

trumpet:
  text: tromba
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: colomba
  describe: Lo strumento squillante di ottone, con tre pistoni.
  sentence: In caserma suona la sveglia.
  phrase: Uno squillo di…
  answers:
    category: uno strumento a fiato
    material: di ottone
    noise: uno squillo
    parts: tre pistoni

saxophone:
  text: sassofono
  gender: m
  article: il
  accepted: [sax]
  syllables: 4
  firstSound: s
  lastSound: o
  rhyme: microfono
  describe: Lo strumento a fiato dorato, a forma di pipa.
  sentence: La sua voce calda riempie i locali notturni.
  phrase: Nel liscio suonano fisarmonica, clarinetto e…
  answers:
    category: uno strumento a fiato
    material: di ottone
    shape: a pipa
    noise: caldo e vellutato

trombone:
  text: trombone
  gender: m
  article: il
  syllables: 3
  firstSound: t
  lastSound: e
  rhyme: limone
  describe: Lo strumento di ottone con il tubo che scorre.
  sentence: Nella banda si allunga e si accorcia a ogni nota.
  phrase: Scorre avanti e indietro il tubo del…
  answers:
    category: uno strumento a fiato
    material: di ottone
    location: nella banda
    noise: grave e potente

flute:
  text: flauto
  gender: m
  article: il
  accepted: [flauto traverso]
  syllables: 2
  firstSound: f
  lastSound: o
  rhyme: cauto
  describe: Lo strumento a fiato sottile, dritto e con i fori.
  sentence: A scuola si impara quello dolce.
  phrase: L'incantatore di serpenti suona il…
  answers:
    category: uno strumento a fiato
    shape: lunga e sottile
    color: argento
    noise: dolce e acuto

harp:
  text: arpa
  gender: f
  article: l'
  syllables: 2
  firstSound: a
  lastSound: a
  nearRhyme: barca
  describe: Il grande strumento triangolare con le corde da pizzicare.
  sentence: Nei dipinti la suonano gli angeli.
  phrase: L'angelo pizzica le corde della sua…
  answers:
    category: uno strumento musicale
    parts: tante corde
    shape: a triangolo
    noise: dolce e delicato

harmonica:
  text: armonica
  gender: f
  article: l'
  accepted: [armonica a bocca]
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: elettronica
  describe: Il piccolo strumento che si fa scorrere sulle labbra.
  sentence: Suona sia soffiando sia aspirando.
  phrase: Il vagabondo soffia nella sua vecchia…
  answers:
    category: uno strumento a fiato
    location: in tasca
    shape: rettangolare
    material: di metallo e legno

accordion:
  text: fisarmonica
  gender: f
  article: la
  syllables: 5
  firstSound: f
  lastSound: a
  rhyme: elettronica
  describe: Lo strumento a mantice che si apre e si chiude.
  sentence: Fa ballare il liscio alle feste di paese.
  phrase: Una mazurca al suono della…
  answers:
    category: uno strumento musicale
    parts: mantice e tasti
    when: alle feste di paese
    wear: sul petto

tambourine:
  text: tamburello
  gender: m
  article: il
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: cappello
  describe: Il cerchio con pelle e sonagli, da battere e scuotere.
  sentence: Accompagna i balli popolari del sud.
  phrase: La tarantella si balla al ritmo del…
  answers:
    category: uno strumento musicale
    parts: cerchio, pelle e sonagli
    shape: rotonda
    noise: un tintinnio

xylophone:
  text: xilofono
  gender: m
  article: lo
  accepted: [silofono]
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: microfono
  describe: Lo strumento con le tavolette di legno da percuotere.
  sentence: I bambini ne hanno uno tutto colorato.
  phrase: Batto i martelletti sulle tavolette dello…
  answers:
    category: uno strumento musicale
    material: di legno
    parts: tavolette in fila
    goesWith: con i martelletti

microphone:
  text: microfono
  gender: m
  article: il
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: sassofono
  describe: Ci si parla dentro per amplificare la voce.
  sentence: Troppo vicino alle casse, fischia.
  phrase: Il cantante canta al…
  answers:
    function: ad amplificare la voce
    who: i cantanti
    location: sul palco
    goesWith: con le casse

record:
  text: disco
  gender: m
  article: il
  accepted: [vinile]
  syllables: 2
  firstSound: d
  lastSound: o
  rhyme: capisco
  describe: Il cerchio nero con la musica incisa nei solchi.
  sentence: Se è graffiato, la puntina salta.
  phrase: Sul grammofono gira un…
  answers:
    function: ad ascoltare musica
    color: nero
    shape: rotonda e piatta
    goesWith: con la puntina

radio:
  text: radio
  gender: f
  article: la
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: stadio
  describe: L'apparecchio per ascoltare musica e notizie.
  sentence: Si gira la manopola per cercare la stazione.
  phrase: In macchina ascolto la…
  answers:
    function: ad ascoltare musica
    parts: antenna e manopole
    noise: voci e canzoni
    location: in casa o in auto

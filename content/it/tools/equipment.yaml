drill:
  text: trapano
  gender: m
  article: il
  syllables: 3
  firstSound: t
  lastSound: o
  nearRhyme: sedano
  describe: L'attrezzo elettrico che fa i buchi.
  sentence: Quello del vicino sveglia tutto il palazzo.
  phrase: Buco il muro con il…
  answers:
    function: a fare i buchi
    parts: punta e motore
    noise: un forte ronzio
    goesWith: con i tasselli

chainsaw:
  text: motosega
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: bottega
  describe: L'attrezzo a scoppio che abbatte gli alberi.
  sentence: Si avvia tirando una cordicella.
  phrase: Il boscaiolo accende la…
  answers:
    function: ad abbattere gli alberi
    who: il boscaiolo
    noise: un rombo
    parts: lama e catena

ladder:
  text: scala
  gender: f
  article: la
  accepted: [scaletta]
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: pala
  describe: L'attrezzo a pioli per arrivare in alto.
  sentence: Passarci sotto porta sfortuna.
  phrase: Per cambiare la lampadina salgo sulla…
  answers:
    function: a salire in alto
    parts: tanti pioli
    material: di metallo
    who: l'imbianchino

flashlight:
  text: torcia
  gender: f
  article: la
  accepted: [pila]
  syllables: 2
  firstSound: t
  lastSound: a
  nearRhyme: sporca
  describe: La lampada a batterie che si tiene in mano.
  sentence: Si cerca nel cassetto quando salta la corrente.
  phrase: In cantina mi faccio luce con la…
  answers:
    function: a fare luce
    when: al buio
    goesWith: con le batterie
    shape: a cilindro

battery:
  text: pila
  gender: f
  article: la
  accepted: [batteria]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: fila
  describe: Il cilindretto che dà energia ai piccoli apparecchi.
  sentence: Quando è esaurita va nel contenitore apposito.
  phrase: L'orologio è fermo, si è scaricata la…
  answers:
    function: a dare energia
    shape: a cilindro
    location: nel telecomando
    parts: due poli

toolbox:
  text: cassetta degli attrezzi
  gender: f
  article: la
  accepted: [cassetta, portattrezzi]
  syllables: 8
  firstSound: k
  lastSound: i
  nearRhyme: pezzi
  describe: Il contenitore per martello, pinze e cacciaviti.
  sentence: L'idraulico la posa a terra e si mette al lavoro.
  phrase: Rimetto il martello nella…
  answers:
    function: a tenere gli utensili
    material: di metallo
    who: l'idraulico
    parts: manico e scomparti

paintbrush:
  text: pennello
  gender: m
  article: il
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: martello
  describe: Ha manico e setole e stende il colore.
  sentence: Dopo l'uso si lava con l'acquaragia.
  phrase: Dipingo la ringhiera con il…
  answers:
    function: a dipingere
    parts: manico e setole
    who: l'imbianchino
    goesWith: con la vernice

paint:
  text: vernice
  gender: f
  article: la
  accepted: [pittura, tinta]
  syllables: 3
  firstSound: v
  lastSound: e
  rhyme: cornice
  describe: Il colore liquido da stendere col pennello.
  sentence: Sulla panchina un cartello avvisa che è fresca.
  phrase: Al cancello serve una mano di…
  answers:
    function: a colorare
    location: in un barattolo
    smell: pungente
    goesWith: con il pennello

hard-hat:
  text: elmetto
  gender: m
  article: l'
  accepted: [casco, caschetto]
  syllables: 3
  firstSound: e
  lastSound: o
  rhyme: tetto
  describe: Il copricapo rigido degli operai.
  sentence: Salva la testa se cade un mattone.
  phrase: In cantiere ogni operaio porta in testa un…
  answers:
    function: a proteggere la testa
    location: in cantiere
    color: giallo
    who: gli operai

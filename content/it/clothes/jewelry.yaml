ring:
  text: anello
  gender: m
  article: l'
  syllables: 3
  firstSound: a
  lastSound: o
  rhyme: cappello
  describe: Il gioiello che si porta al dito.
  sentence: Si dona per chiedere la mano.
  phrase: Per il fidanzamento le ha regalato un…
  answers:
    category: un gioiello
    wear: al dito
    material: d'oro
    shape: rotonda

necklace:
  text: collana
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: banana
  describe: Il gioiello che scende sul petto.
  sentence: Si chiude con un gancetto dietro la nuca.
  phrase: Infilare le perle di una…
  answers:
    category: un gioiello
    material: di perle
    parts: gancetto e ciondolo
    when: nelle cerimonie

earrings:
  text: orecchini
  gender: m
  article: gli
  syllables: 4
  firstSound: o
  lastSound: i
  rhyme: bambini
  describe: I gioielli che si portano ai lobi.
  sentence: Per metterli servono due buchini.
  phrase: Ai lobi porta un paio di…
  answers:
    category: un gioiello
    wear: ai lobi
    material: d'oro
    parts: gancetto e pietra

watch:
  text: orologio da polso
  gender: m
  article: l'
  accepted: [orologio]
  syllables: 7
  firstSound: o
  lastSound: o
  nearRhyme: morso
  describe: Ha il cinturino e segna il tempo.
  sentence: Si scosta la manica per guardarlo.
  phrase: Allaccio il cinturino del mio…
  answers:
    function: a misurare il tempo
    wear: al braccio
    parts: cinturino e lancette
    noise: un ticchettio

crown:
  text: corona
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: poltrona
  describe: Il cerchio d'oro sulla testa dei sovrani.
  sentence: Passa all'erede insieme al trono.
  phrase: Il re ha lo scettro e la…
  answers:
    wear: in testa
    material: d'oro
    who: re e regine
    goesWith: con lo scettro

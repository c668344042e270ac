wheelchair:
  text: sedia a rotelle
  gender: f
  article: la
  accepted: [carrozzina, carrozzella]
  syllables: 6
  firstSound: s
  lastSound: e
  rhyme: stampelle
  describe: L'ausilio per spostarsi stando comodi, spinti da qualcuno.
  sentence: Per superare i gradini le serve una rampa.
  phrase: L'infermiere spinge il paziente sulla…
  answers:
    function: a spostarsi
    parts: schienale, freni e pedane
    location: in ospedale
    goesWith: con la rampa

walker:
  text: deambulatore
  gender: m
  article: il
  accepted: [girello]
  syllables: 6
  firstSound: d
  lastSound: e
  rhyme: dottore
  describe: Il telaio da spingere a due mani per camminare.
  sentence: Dopo un'operazione aiuta a fare i primi passi.
  phrase: Cammina appoggiando tutte e due le mani al…
  answers:
    function: a camminare
    material: di metallo
    parts: impugnature e rotelle
    who: chi ha poco equilibrio

cane:
  text: bastone
  gender: m
  article: il
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: limone
  describe: L'asta con il manico curvo per appoggiarsi camminando.
  sentence: Il nonno lo prende per la passeggiata.
  phrase: Il nonno cammina appoggiandosi al…
  answers:
    function: ad appoggiarsi
    material: di legno
    parts: manico curvo e puntale
    who: gli anziani

crutches:
  text: stampelle
  gender: f
  article: le
  accepted: [grucce]
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: caramelle
  describe: I due sostegni per chi ha una gamba rotta.
  sentence: Si appoggiano sotto le ascelle a ogni passo.
  phrase: È ingessato e cammina con le…
  answers:
    function: a camminare
    material: di metallo
    when: dopo una frattura
    goesWith: con il gesso

stretcher:
  text: barella
  gender: f
  article: la
  accepted: [lettiga]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: padella
  describe: La brandina per trasportare i feriti.
  sentence: Si carica sull'ambulanza.
  phrase: Il calciatore esce dal campo in…
  answers:
    function: a trasportare i feriti
    location: sull'ambulanza
    who: i soccorritori
    parts: ruote e cinghie

hearing-aid:
  text: apparecchio acustico
  gender: m
  article: l'
  accepted: [protesi acustica]
  syllables: 8
  firstSound: a
  lastSound: o
  rhyme: rustico
  describe: Il piccolo dispositivo che aiuta a sentire.
  sentence: A volte fischia, e va regolato.
  phrase: Sente poco, all'orecchio porta un…
  answers:
    function: a sentire meglio
    wear: dietro l'orecchio
    size: pochi centimetri
    goesWith: con le pile

mask:
  text: mascherina
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: farina
  describe: Copre naso e bocca contro i contagi.
  sentence: Durante la pandemia la portavano tutti.
  phrase: Il chirurgo mette guanti e…
  answers:
    function: a proteggersi dai germi
    wear: su naso e bocca
    parts: tessuto e due elastici
    who: il chirurgo

scale:
  text: bilancia
  gender: f
  article: la
  accepted: [pesapersone]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: arancia
  describe: Lo strumento che segna i chili.
  sentence: Dopo le feste dà brutte notizie.
  phrase: Per pesarmi salgo sulla…
  answers:
    function: a pesarsi
    location: in bagno
    parts: pedana e lancetta
    who: chi è a dieta

sailboat:
  text: velero
  gender: m
  article: el
  accepted: [barco de vela, barco]
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: plumero
  describe: Nave con mástil que empuja el viento.
  sentence: En verano fondea en las calas.
  phrase: Ganó la regata con su…
  answers:
    function: para navegar
    parts: mástil, casco y timón
    location: en el mar
    goesWith: con el viento

ship:
  text: barco
  gender: m
  article: el
  accepted: [buque, crucero, transatlántico]
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: marco
  describe: Vehículo grande que navega por el mar.
  sentence: Hay quien se marea en su cubierta.
  phrase: Del puerto zarpa el…
  answers:
    category: un transporte
    function: para navegar
    parts: proa, popa y cubierta
    location: en el puerto

canoe:
  text: canoa
  gender: f
  article: la
  accepted: [piragua, barca]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: anchoa
  describe: Bote estrecho y ligero, de remo.
  sentence: Se alquila para bajar el río.
  phrase: Bajamos el río remando en…
  answers:
    function: para navegar
    shape: alargada
    goesWith: con un remo
    location: en el río

submarine:
  text: submarino
  gender: m
  article: el
  syllables: 4
  firstSound: s
  lastSound: o
  rhyme: vino
  describe: Nave que viaja bajo el agua.
  sentence: Su tripulación pasa semanas en las profundidades.
  phrase: Asoma el periscopio del…
  answers:
    action: se sumerge
    parts: periscopio y hélice
    material: de acero
    location: bajo el agua

anchor:
  text: ancla
  gender: f
  article: el
  syllables: 2
  firstSound: a
  lastSound: a
  nearRhyme: palanca
  describe: Hierro pesado que sujeta el barco al fondo.
  sentence: Los marineros se la tatúan en el brazo.
  phrase: El barco echó el…
  answers:
    function: para sujetar el barco
    material: de hierro
    goesWith: con una cadena
    location: en el puerto

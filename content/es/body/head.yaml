eye:
  text: ojo
  gender: m
  article: el
  syllables: 2
  firstSound: o
  lastSound: o
  nearRhyme: oso
  describe: Órgano con el que vemos.
  sentence: Se cierra al hacer un guiño.
  phrase: Me guiñó un…
  answers:
    function: para ver
    location: en la cara
    parts: pupila y párpado
    goesWith: con las gafas

ear:
  text: oreja
  gender: f
  article: la
  accepted: [oído]
  syllables: 3
  firstSound: o
  lastSound: a
  rhyme: ceja
  describe: Parte de la cabeza que recoge los sonidos.
  sentence: De ella cuelga el pendiente.
  phrase: Tiene la mosca detrás de la…
  answers:
    function: para escuchar
    location: en la cabeza
    goesWith: con los pendientes
    parts: el lóbulo

nose:
  text: nariz
  gender: f
  article: la
  syllables: 2
  firstSound: n
  lastSound: θ
  rhyme: maíz
  describe: Parte de la cara con la que olemos.
  sentence: Se tapona con el catarro.
  phrase: Con el pañuelo me sueno la…
  answers:
    function: para oler
    location: en la cara
    parts: dos agujeros
    goesWith: con un pañuelo

mouth:
  text: boca
  gender: f
  article: la
  accepted: [labios]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: roca
  describe: Parte de la cara para comer y hablar.
  sentence: El dentista pide abrirla bien.
  phrase: Se me hace agua la…
  answers:
    function: para comer y hablar
    location: en la cara
    parts: lengua y dientes
    action: sonríe y besa

teeth:
  text: dientes
  gender: m
  article: los
  accepted: [dentadura]
  syllables: 2
  firstSound: d
  lastSound: s
  rhyme: puentes
  describe: Piezas blancas con las que mordemos.
  sentence: Se cepillan después de comer.
  phrase: Se defendió con uñas y…
  answers:
    function: para masticar
    color: blanco
    location: en la boca
    feel: duro

tongue:
  text: lengua
  gender: f
  article: la
  syllables: 2
  firstSound: l
  lastSound: a
  nearRhyme: yegua
  describe: Músculo de la boca que nota los sabores.
  sentence: Con ella se lame un helado.
  phrase: Lo tengo en la punta de la…
  answers:
    function: para saborear
    color: rosa
    location: en la boca
    feel: húmedo

hair:
  text: pelo
  gender: m
  article: el
  accepted: [cabello, melena]
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: celo
  describe: Lo que crece en la cabeza y se peina.
  sentence: Con los años se llena de canas.
  phrase: Con champú me lavo el…
  answers:
    location: en la cabeza
    color: castaño
    goesWith: con un peine
    feel: suave

chin:
  text: barbilla
  gender: f
  article: la
  accepted: [mentón]
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: silla
  describe: Punta de la cara, bajo la boca.
  sentence: Al pensar, se apoya en la mano.
  phrase: La perilla crece en la…
  answers:
    location: bajo la boca
    shape: redondeada
    category: una parte del cuerpo
    goesWith: con la perilla

eyebrow:
  text: ceja
  gender: f
  article: la
  syllables: 2
  firstSound: θ
  lastSound: a
  rhyme: abeja
  describe: Arco de pelo encima del ojo.
  sentence: Se depila con pinzas.
  phrase: Sorprendido, arqueó una…
  answers:
    location: encima del ojo
    shape: de arco
    material: de pelo
    function: para frenar el sudor

forehead:
  text: frente
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: e
  rhyme: puente
  describe: Parte de la cara sobre las cejas.
  sentence: Se toca para ver si hay fiebre.
  phrase: Se secó el sudor de la…
  answers:
    location: sobre las cejas
    action: se arruga
    goesWith: con el flequillo
    category: una parte del cuerpo

neck:
  text: cuello
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: sello
  describe: Une la cabeza con el tronco.
  sentence: Duele cuando hay tortícolis.
  phrase: Estoy con el agua al…
  answers:
    function: para girar la cabeza
    location: sobre los hombros
    goesWith: con una bufanda
    parts: nuca y nuez

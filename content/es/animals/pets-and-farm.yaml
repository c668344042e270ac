dog:
  text: perro
  gender: m
  article: el
  accepted: [pastor alemán]
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: hierro
  describe: Animal de compañía que ladra.
  sentence: Se saca a pasear con correa.
  phrase: El mejor amigo del hombre es el…
  answers:
    category: una mascota
    noise: ladra
    action: guarda la casa
    goesWith: con una correa

cat:
  text: gato
  gender: m
  article: el
  accepted: [gatito]
  syllables: 2
  firstSound: g
  lastSound: o
  rhyme: pato
  describe: Animal de compañía que maúlla.
  sentence: Ronronea cuando lo acarician.
  phrase: El ratón huye del…
  answers:
    category: una mascota
    noise: maúlla
    action: caza ratones
    feel: suave

horse:
  text: caballo
  gender: m
  article: el
  accepted: [yegua]
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: rayo
  describe: Animal con crines que galopa y relincha.
  sentence: Lleva herraduras y duerme en la cuadra.
  phrase: El jinete monta a…
  answers:
    noise: relincha
    action: galopa
    parts: crines y cola
    location: en la cuadra

cow:
  text: vaca
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: hamaca
  describe: Animal que muge y da leche.
  sentence: Pasta en los prados del norte.
  phrase: El toro y la…
  answers:
    noise: muge
    action: da leche
    color: blanco y negro
    location: en el prado

pig:
  text: cerdo
  gender: m
  article: el
  accepted: [cochino, puerco, gorrino, marrano]
  syllables: 2
  firstSound: θ
  lastSound: o
  rhyme: recuerdo
  describe: Animal de granja que da el jamón.
  sentence: Se revuelca en el barro.
  phrase: Unas manitas de…
  answers:
    noise: gruñe
    action: se revuelca
    parts: hocico y rabo
    location: en la granja

sheep:
  text: oveja
  gender: f
  article: la
  syllables: 3
  firstSound: o
  lastSound: a
  rhyme: ceja
  describe: Animal que bala y da lana.
  sentence: El pastor la lleva en el rebaño.
  phrase: Queso manchego, de leche de…
  answers:
    noise: bala
    action: da lana
    color: blanco
    location: en el prado

goat:
  text: cabra
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: palabra
  describe: Animal con cuernos y barba que trepa riscos.
  sentence: Con su leche se hace queso de rulo.
  phrase: Siempre tira al monte la…
  answers:
    noise: bala
    parts: cuernos y barba
    action: trepa
    location: en el monte

hen:
  text: gallina
  gender: f
  article: la
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: harina
  describe: Ave de corral que pone huevos.
  sentence: Sus pollitos la siguen a todas partes.
  phrase: En el corral cacarea la…
  answers:
    category: un ave
    noise: cacarea
    action: pone huevos
    location: en la granja

duck:
  text: pato
  gender: m
  article: el
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: gato
  describe: Ave de pico plano que nada.
  sentence: En el parque le echan pan.
  phrase: En el estanque nada un…
  answers:
    category: un ave
    noise: grazna
    appearance: pico plano y naranja
    location: en el estanque

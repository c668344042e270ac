tent:
  text: tienda de campaña
  gender: f
  article: la
  accepted: [tienda]
  syllables: 6
  firstSound: t
  lastSound: a
  rhyme: caña
  describe: Refugio de lona para dormir al aire libre.
  sentence: Se sujeta al suelo con piquetas.
  phrase: Los excursionistas montan la…
  answers:
    function: para dormir
    material: de lona
    shape: triangular
    goesWith: con un saco de dormir

lantern:
  text: farol
  gender: m
  article: el
  accepted: [quinqué, candil, lámpara]
  syllables: 2
  firstSound: f
  lastSound: l
  rhyme: col
  describe: Luz con asa y llama tras un cristal.
  sentence: Antes alumbraba el camino a la cuadra.
  phrase: El sereno llevaba chuzo y…
  answers:
    function: para alumbrar
    material: de cristal y metal
    parts: asa y mecha
    when: por la noche

compass:
  text: brújula
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  nearRhyme: cúpula
  describe: Instrumento cuya aguja señala el norte.
  sentence: Ayuda al montañero entre la niebla.
  phrase: Me oriento con mapa y…
  answers:
    function: para orientarse
    action: señala el norte
    shape: redonda
    goesWith: con un mapa

fishing-rod:
  text: caña
  gender: f
  article: la
  accepted: [caña de pescar]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: araña
  describe: Vara larga con sedal y carrete.
  sentence: Se dobla cuando pica una trucha.
  phrase: El pescador lanza la…
  answers:
    function: para pescar
    parts: sedal y carrete
    shape: larga y fina
    location: en el río

hook:
  text: anzuelo
  gender: m
  article: el
  syllables: 3
  firstSound: a
  lastSound: o
  rhyme: pelo
  describe: Gancho pequeño para pescar.
  sentence: En él se pincha el cebo.
  phrase: El pez mordió el…
  answers:
    function: para pescar
    shape: de gancho
    material: de metal
    goesWith: con el cebo

hammock:
  text: hamaca
  gender: f
  article: la
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: vaca
  describe: Tela colgada por los extremos para tumbarse.
  sentence: Se mece durante la siesta de verano.
  phrase: Entre dos palmeras colgué una…
  answers:
    function: para descansar
    material: de tela
    action: se balancea
    location: en el jardín

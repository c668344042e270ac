strawberry:
  text: fresa
  gender: f
  article: la
  accepted: [fresón]
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: mesa
  describe: Fruta roja con pepitas por fuera.
  sentence: En primavera se toma con nata.
  phrase: Un helado de nata y…
  answers:
    category: una fruta
    color: rojo
    goesWith: con nata
    when: en primavera

blueberries:
  text: arándanos
  gender: m
  article: los
  syllables: 4
  firstSound: a
  lastSound: s
  nearRhyme: plátanos
  describe: Frutos del bosque pequeños, redondos y azules.
  sentence: Se echa un puñado al yogur.
  phrase: Moras, frambuesas y…
  answers:
    category: frutos del bosque
    color: azul
    shape: redonda
    goesWith: con yogur

raspberry:
  text: frambuesa
  gender: f
  article: la
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: mesa
  describe: Fruto rojo parecido a la mora.
  sentence: Es delicada y adorna muchas tartas.
  phrase: Parece una mora roja, pero es una…
  answers:
    category: una fruta
    color: rojo
    taste: agridulce
    source: de un arbusto

cherry:
  text: cereza
  gender: f
  article: la
  accepted: [picota, guinda]
  syllables: 3
  firstSound: θ
  lastSound: a
  rhyme: jueza
  describe: Fruta roja pequeña, con hueso y rabito.
  sentence: En junio se coge del árbol.
  phrase: Colgada de la oreja, como pendiente, una…
  answers:
    category: una fruta
    color: rojo
    parts: hueso y rabito
    shape: redonda

grapes:
  text: uvas
  gender: f
  article: las
  accepted: [racimo]
  syllables: 2
  firstSound: u
  lastSound: s
  nearRhyme: dudas
  describe: Fruta con la que se hace el vino.
  sentence: Se recogen en la vendimia.
  phrase: En Nochevieja tomamos las doce…
  answers:
    category: una fruta
    source: de la vid
    when: en Nochevieja
    function: para hacer vino

pomegranate:
  text: granada
  gender: f
  article: la
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: ensalada
  describe: Fruta con corona, llena de pepitas rojas.
  sentence: En otoño se echa a la escarola.
  phrase: Para la escarola, saco las pepitas de una…
  answers:
    category: una fruta
    color: rojo
    parts: cáscara y pepitas
    when: en otoño

watermelon:
  text: sandía
  gender: f
  article: la
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: policía
  describe: Fruta enorme, verde por fuera y roja por dentro.
  sentence: Refresca mucho en la playa.
  phrase: En verano, melón y…
  answers:
    category: una fruta
    size: muy grande
    color: verde y rojo
    when: en verano

cantaloupe:
  text: melón
  gender: m
  article: el
  syllables: 2
  firstSound: m
  lastSound: n
  rhyme: limón
  describe: Fruta grande que se toma con jamón.
  sentence: En verano se corta en tajadas.
  phrase: De postre hay sandía o…
  answers:
    category: una fruta
    taste: dulce
    goesWith: con jamón
    when: en verano

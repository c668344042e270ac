apple:
  text: manzana
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: rana
  describe: Fruta redonda y crujiente, como la reineta.
  sentence: Está muy rica asada al horno.
  phrase: La sidra se hace con…
  answers:
    category: una fruta
    color: rojo
    shape: redonda
    function: para hacer sidra

pear:
  text: pera
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: bañera
  describe: Fruta verde, estrecha arriba y ancha abajo.
  sentence: De postre, se cuece en vino tinto.
  phrase: De agua o de conferencia, una…
  answers:
    category: una fruta
    color: verde
    shape: de bombilla
    taste: dulce

peach:
  text: melocotón
  gender: m
  article: el
  syllables: 4
  firstSound: m
  lastSound: n
  rhyme: melón
  describe: Fruta con hueso y piel de terciopelo.
  sentence: Se vende en lata, en almíbar.
  phrase: En almíbar hay piña o…
  answers:
    category: una fruta
    feel: aterciopelado
    color: naranja
    when: en verano

plum:
  text: ciruela
  gender: f
  article: la
  syllables: 3
  firstSound: θ
  lastSound: a
  rhyme: vela
  describe: Fruta morada, de piel lisa y con hueso.
  sentence: Seca, ayuda a ir al baño.
  phrase: La claudia es un tipo de…
  answers:
    category: una fruta
    color: morado
    parts: piel, pulpa y hueso
    when: en verano

orange:
  text: naranja
  gender: f
  article: la
  syllables: 3
  firstSound: n
  lastSound: a
  rhyme: granja
  describe: Cítrico dulce, mayor que la mandarina.
  sentence: En invierno se exprime cada mañana.
  phrase: Desayuno un zumo de…
  answers:
    category: una fruta
    parts: piel y gajos
    function: para hacer zumo
    shape: redonda

lemon:
  text: limón
  gender: m
  article: el
  syllables: 2
  firstSound: l
  lastSound: n
  rhyme: melón
  describe: Fruta amarilla y muy ácida.
  sentence: Se exprime sobre los calamares.
  phrase: Más ácido que un…
  answers:
    category: una fruta
    color: amarillo
    taste: ácido
    goesWith: con pescado

lime:
  text: lima
  gender: f
  article: la
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: prima
  describe: Cítrico verde, pequeño y ácido.
  sentence: Se exprime en los cócteles.
  phrase: El mojito lleva ron, hierbabuena y…
  answers:
    category: una fruta
    color: verde
    taste: ácido
    goesWith: con cócteles

grapefruit:
  text: pomelo
  gender: m
  article: el
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: pelo
  describe: Cítrico grande y amargo, rosado por dentro.
  sentence: Hay quien desayuna medio con azúcar.
  phrase: Parece una naranja rosa, pero es un…
  answers:
    category: una fruta
    taste: amargo
    color: rosa por dentro
    function: para hacer zumo

banana:
  text: plátano
  gender: m
  article: el
  accepted: [banana]
  syllables: 3
  firstSound: p
  lastSound: o
  nearRhyme: rábano
  describe: Fruta amarilla, larga y curva.
  sentence: Su piel en el suelo hace resbalar.
  phrase: El mono pela un…
  answers:
    category: una fruta
    color: amarillo
    shape: larga y curva
    taste: dulce

pineapple:
  text: piña
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: niña
  describe: Fruta tropical con una corona de hojas.
  sentence: Viene en lata, en rodajas con agujero.
  phrase: La pizza hawaiana lleva jamón y…
  answers:
    category: una fruta tropical
    color: amarillo por dentro
    feel: áspero
    prepare: en rodajas

coconut:
  text: coco
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: loco
  describe: Fruto duro y peludo, blanco por dentro.
  sentence: En la feria lo venden en trozos.
  phrase: De la palmera cayó un…
  answers:
    category: una fruta tropical
    source: de una palmera
    feel: duro
    color: marrón y blanco

kiwi:
  text: kiwi
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: i
  nearRhyme: biquini
  describe: Fruta de piel peluda, verde por dentro.
  sentence: Se parte y se come con cucharilla.
  phrase: Verde y con pepitas negras, el…
  answers:
    category: una fruta
    color: verde por dentro
    feel: peludo
    taste: agridulce

mango:
  text: mango
  gender: m
  article: el
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: tango
  describe: Fruta tropical anaranjada, de hueso grande y plano.
  sentence: Maduro, se corta en dados muy jugosos.
  phrase: Frutas tropicales como la papaya y el…
  answers:
    category: una fruta tropical
    taste: dulce
    shape: ovalada
    parts: piel, pulpa y hueso

avocado:
  text: aguacate
  gender: m
  article: el
  syllables: 4
  firstSound: a
  lastSound: e
  rhyme: bate
  describe: Fruto verde y cremoso, de hueso grande.
  sentence: Se aplasta sobre la tostada.
  phrase: El guacamole se hace con…
  answers:
    category: una fruta tropical
    color: verde
    feel: cremoso
    function: para hacer guacamole

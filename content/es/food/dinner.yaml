spaghetti:
  text: espaguetis
  gender: m
  article: los
  accepted: [pasta]
  syllables: 4
  firstSound: e
  lastSound: s
  nearRhyme: juguetes
  describe: Fideos italianos muy largos y finos.
  sentence: Se enrollan con el tenedor.
  phrase: A la boloñesa me gustan los…
  answers:
    shape: larga y fina
    prepare: en agua hirviendo
    goesWith: con tomate
    material: de trigo

macaroni:
  text: macarrones
  gender: m
  article: los
  accepted: [coditos]
  syllables: 4
  firstSound: m
  lastSound: s
  rhyme: tacones
  describe: Pasta corta en forma de tubo.
  sentence: Se gratinan con tomate y queso.
  phrase: Con chorizo y tomate, un plato de…
  answers:
    category: pasta
    shape: de tubo
    prepare: en agua hirviendo
    goesWith: con queso

lasagna:
  text: lasaña
  gender: f
  article: la
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: caña
  describe: Capas de pasta con carne y bechamel.
  sentence: Sale del horno bien gratinada.
  phrase: Con láminas de pasta hago canelones y…
  answers:
    category: pasta
    appearance: varias capas
    prepare: al horno
    goesWith: con bechamel

ravioli:
  text: raviolis
  gender: m
  article: los
  syllables: 3
  firstSound: r
  lastSound: s
  rhyme: bolis
  describe: Cuadraditos de pasta rellenos.
  sentence: Suben a flote cuando están cocidos.
  phrase: Esas almohadillas de pasta son…
  answers:
    category: pasta
    shape: cuadrada
    prepare: en agua hirviendo
    goesWith: con tomate

soup:
  text: sopa
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: copa
  describe: Plato de caldo con fideos.
  sentence: En invierno hace entrar en calor.
  phrase: El cocido empieza con la…
  answers:
    material: de caldo y fideos
    goesWith: con una cuchara
    prepare: en la olla
    when: en invierno

salad:
  text: ensalada
  gender: f
  article: la
  syllables: 4
  firstSound: e
  lastSound: a
  rhyme: granada
  describe: Plato frío de lechuga y tomate.
  sentence: Se pone en el centro para compartir.
  phrase: Voy a aliñar la…
  answers:
    material: de lechuga y tomate
    goesWith: con aceite y vinagre
    category: un primer plato
    when: en verano

rice:
  text: arroz
  gender: m
  article: el
  syllables: 2
  firstSound: a
  lastSound: θ
  rhyme: voz
  describe: Granos blancos para hacer paella.
  sentence: Se tira a los novios en la boda.
  phrase: La paella se hace con…
  answers:
    category: un cereal
    color: blanco
    function: para hacer paella
    prepare: en agua hirviendo

beans:
  text: alubias
  gender: f
  article: las
  accepted: [judías, habichuelas, fabes]
  syllables: 3
  firstSound: a
  lastSound: s
  rhyme: lluvias
  describe: Legumbres con forma de riñón.
  sentence: Se dejan en remojo la noche antes.
  phrase: Lentejas, garbanzos y…
  answers:
    category: una legumbre
    shape: de riñón
    goesWith: con chorizo
    prepare: en la olla

mashed-potatoes:
  text: puré
  gender: m
  article: el
  syllables: 2
  firstSound: p
  lastSound: e
  rhyme: té
  describe: Patatas cocidas y aplastadas con leche.
  sentence: Acompaña a la carne en salsa.
  phrase: Trituro las patatas para hacer…
  answers:
    material: de patata
    feel: cremoso
    goesWith: con carne
    category: una guarnición

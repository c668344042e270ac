refrigerator:
  text: nevera
  gender: f
  article: la
  accepted: [frigorífico, frigo]
  syllables: 3
  firstSound: n
  lastSound: a
  rhyme: pera
  describe: Electrodoméstico que mantiene fríos los alimentos.
  sentence: Su puerta se llena de imanes.
  phrase: Meta la leche en la…
  answers:
    category: un electrodoméstico
    function: para enfriar la comida
    parts: baldas y congelador
    location: en la cocina

stove:
  text: cocina
  gender: f
  article: la
  accepted: [cocina de gas]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: harina
  describe: Aparato con cuatro fuegos para guisar.
  sentence: La de butano se enciende con cerillas.
  phrase: Limpio los quemadores de la…
  answers:
    category: un electrodoméstico
    function: para guisar
    parts: fuegos y mandos
    goesWith: con ollas y sartenes

microwave:
  text: microondas
  gender: m
  article: el
  syllables: 4
  firstSound: m
  lastSound: s
  rhyme: redondas
  describe: Horno rápido con un plato que gira.
  sentence: Descongela el pan en un minuto.
  phrase: Caliento la leche en el…
  answers:
    category: un electrodoméstico
    function: para calentar la comida
    noise: pita
    location: en la cocina

toaster:
  text: tostadora
  gender: f
  article: la
  accepted: [tostador]
  syllables: 4
  firstSound: t
  lastSound: a
  rhyme: lavadora
  describe: Aparato con ranuras que dora el pan.
  sentence: En el fondo se le acumulan migas.
  phrase: El pan salta de la…
  answers:
    category: un electrodoméstico
    function: para dorar el pan
    parts: ranuras y palanca
    when: en el desayuno

blender:
  text: batidora
  gender: f
  article: la
  accepted: [licuadora]
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: lavadora
  describe: Aparato con cuchillas que tritura alimentos.
  sentence: Con ella se liga la mayonesa.
  phrase: Trituro el gazpacho con la…
  answers:
    category: un electrodoméstico
    function: para triturar
    parts: vaso y cuchillas
    noise: zumba

dishwasher:
  text: lavavajillas
  gender: m
  article: el
  accepted: [lavaplatos, friegaplatos]
  syllables: 5
  firstSound: l
  lastSound: s
  rhyme: cerillas
  describe: Electrodoméstico que limpia vasos y cubiertos.
  sentence: Se carga tras comer, con una pastilla.
  phrase: Meta los cacharros sucios en el…
  answers:
    category: un electrodoméstico
    function: para limpiar los cacharros
    parts: bandejas y puerta
    when: después de comer

coffee-maker:
  text: cafetera
  gender: f
  article: la
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: pera
  describe: Aparato que prepara el solo y el cortado.
  sentence: Por la mañana borbotea y perfuma la casa.
  phrase: Para hacer un cortado, pongo la…
  answers:
    category: un electrodoméstico
    parts: jarra y filtro
    noise: borbotea
    when: en el desayuno

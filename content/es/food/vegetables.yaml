carrot:
  text: zanahoria
  gender: f
  article: la
  syllables: 4
  firstSound: θ
  lastSound: a
  rhyme: memoria
  describe: Raíz naranja y alargada.
  sentence: Dicen que es buena para la vista.
  phrase: El conejo come una…
  answers:
    category: una hortaliza
    color: naranja
    shape: alargada
    feel: crujiente

potato:
  text: patata
  gender: f
  article: la
  accepted: [papa]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: bata
  describe: Tubérculo que se fríe o se cuece.
  sentence: Se pela y se echa al guiso.
  phrase: Una tortilla de…
  answers:
    category: un tubérculo
    color: marrón
    location: bajo tierra
    prepare: frita o cocida

sweet-potato:
  text: boniato
  gender: m
  article: el
  accepted: [batata]
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: gato
  describe: Tubérculo dulce, naranja por dentro.
  sentence: En otoño se asa con las castañas.
  phrase: Parece una patata dulce, pero es un…
  answers:
    category: un tubérculo
    taste: dulce
    prepare: al horno
    when: en otoño

onion:
  text: cebolla
  gender: f
  article: la
  syllables: 3
  firstSound: θ
  lastSound: a
  rhyme: olla
  describe: Hortaliza con capas que hace llorar.
  sentence: Se pocha para empezar el sofrito.
  phrase: Me lloran los ojos al picar…
  answers:
    category: una hortaliza
    parts: muchas capas
    action: hace llorar
    smell: fuerte

garlic:
  text: ajo
  gender: m
  article: el
  syllables: 2
  firstSound: a
  lastSound: o
  nearRhyme: gallo
  describe: Bulbo blanco con dientes y olor fuerte.
  sentence: Se machaca en el mortero con perejil.
  phrase: Sofría un diente de…
  answers:
    category: un condimento
    color: blanco
    smell: fuerte
    goesWith: con perejil

radish:
  text: rábano
  gender: m
  article: el
  accepted: [rabanito]
  syllables: 3
  firstSound: r
  lastSound: o
  nearRhyme: plátano
  describe: Raíz pequeña y picante, roja por fuera.
  sentence: Se come crudo en la ensalada.
  phrase: Rojo y picante, primo del nabo, el…
  answers:
    category: una hortaliza
    color: rojo y blanco
    taste: picante
    prepare: en ensalada

beet:
  text: remolacha
  gender: f
  article: la
  syllables: 4
  firstSound: r
  lastSound: a
  rhyme: hacha
  describe: Raíz morada y dulce que tiñe mucho.
  sentence: Se compra cocida para la ensalada.
  phrase: Azúcar de caña o de…
  answers:
    category: una hortaliza
    color: morado
    taste: dulce
    prepare: en ensalada

mushroom:
  text: seta
  gender: f
  article: la
  accepted: [champiñón, hongo]
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: cometa
  describe: Crece en el bosque, con pie y sombrero.
  sentence: En otoño se busca con cesta y navaja.
  phrase: El níscalo es un tipo de…
  answers:
    parts: pie y sombrero
    location: en el bosque
    when: en otoño
    prepare: a la plancha

tomato:
  text: tomate
  gender: m
  article: el
  syllables: 3
  firstSound: t
  lastSound: e
  rhyme: bate
  describe: Hortaliza roja, base del gazpacho.
  sentence: Se restriega en el pan con aceite.
  phrase: Se puso rojo como un…
  answers:
    category: una hortaliza
    color: rojo
    function: para hacer gazpacho
    source: de la huerta

cucumber:
  text: pepino
  gender: m
  article: el
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: vino
  describe: Hortaliza verde y alargada que se come cruda.
  sentence: Sus rodajas refrescan los ojos.
  phrase: El gazpacho lleva tomate, pimiento y…
  answers:
    category: una hortaliza
    color: verde
    shape: alargada
    prepare: en ensalada

corn:
  text: maíz
  gender: m
  article: el
  accepted: [mazorca, panocha]
  syllables: 2
  firstSound: m
  lastSound: θ
  rhyme: nariz
  describe: Cereal de granos gordos y amarillos.
  sentence: Se les echa a las gallinas.
  phrase: Palomitas de…
  answers:
    category: un cereal
    color: amarillo
    function: para hacer palomitas
    location: en el campo

pumpkin:
  text: calabaza
  gender: f
  article: la
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: taza
  describe: Hortaliza enorme, redonda y naranja.
  sentence: En otoño se toma en crema.
  phrase: El hada convirtió en carroza una…
  answers:
    category: una hortaliza
    color: naranja
    size: muy grande
    when: en otoño

eggplant:
  text: berenjena
  gender: f
  article: la
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: avena
  describe: Hortaliza alargada de piel morada y brillante.
  sentence: Se fríe en rodajas y se toma con miel.
  phrase: La escalivada lleva pimiento, cebolla y…
  answers:
    category: una hortaliza
    color: morado
    feel: liso
    prepare: frita o rellena

bell-pepper:
  text: pimiento
  gender: m
  article: el
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: viento
  describe: Hortaliza hueca, verde o roja.
  sentence: Asado, se pela y se corta en tiras.
  phrase: Morrón o del piquillo, el…
  answers:
    category: una hortaliza
    color: verde
    prepare: frito o asado
    source: de la huerta

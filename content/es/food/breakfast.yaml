egg:
  text: huevo
  gender: m
  article: el
  syllables: 2
  firstSound: w
  lastSound: o
  rhyme: nuevo
  describe: Alimento con cáscara, clara y yema.
  sentence: Frito, está muy rico con patatas.
  phrase: La gallina ha puesto un…
  answers:
    parts: clara y yema
    source: de la gallina
    shape: ovalada
    prepare: frito o cocido

bacon:
  text: beicon
  gender: m
  article: el
  accepted: [panceta, tocino]
  syllables: 2
  firstSound: b
  lastSound: n
  nearRhyme: reino
  describe: Tiras ahumadas de cerdo que se fríen.
  sentence: En la sartén queda muy crujiente.
  phrase: Los ingleses desayunan huevos con…
  answers:
    source: del cerdo
    taste: salado
    prepare: en la sartén
    goesWith: con huevos

toast:
  text: tostadas
  gender: f
  article: las
  accepted: [tostada]
  syllables: 3
  firstSound: t
  lastSound: s
  rhyme: ensaladas
  describe: Rebanadas de pan doradas y crujientes.
  sentence: Por la mañana se untan con mantequilla.
  phrase: Desayuno café y un par de…
  answers:
    material: de pan
    feel: crujiente
    goesWith: con mantequilla
    when: en el desayuno

pancakes:
  text: tortitas
  gender: f
  article: las
  syllables: 3
  firstSound: t
  lastSound: s
  rhyme: palomitas
  describe: Dulces planos y redondos, apilados con sirope.
  sentence: Se meriendan con nata en la cafetería.
  phrase: Con nata y sirope, unas…
  answers:
    shape: redonda y plana
    prepare: en la sartén
    goesWith: con nata
    when: en la merienda

waffle:
  text: gofre
  gender: m
  article: el
  syllables: 2
  firstSound: g
  lastSound: e
  rhyme: cofre
  describe: Dulce de masa con huecos en cuadrícula.
  sentence: En la feria lo venden con chocolate.
  phrase: El dulce belga de cuadritos es el…
  answers:
    appearance: una cuadrícula
    taste: dulce
    goesWith: con chocolate
    when: en la merienda

cereal:
  text: cereales
  gender: m
  article: los
  syllables: 4
  firstSound: θ
  lastSound: s
  rhyme: animales
  describe: Copos o aritos crujientes para desayunar.
  sentence: Vienen en una caja de cartón.
  phrase: Un tazón de leche con…
  answers:
    feel: crujiente
    goesWith: con leche
    material: de trigo o maíz
    when: en el desayuno

oatmeal:
  text: avena
  gender: f
  article: la
  accepted: [gachas]
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: cadena
  describe: Cereal en copos que se cuece con leche.
  sentence: Es un desayuno con mucha fibra.
  phrase: Desayuno copos de…
  answers:
    category: un cereal
    appearance: copos pequeños
    goesWith: con leche
    when: en el desayuno

omelet:
  text: tortilla
  gender: f
  article: la
  accepted: [tortilla francesa]
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: silla
  describe: Plato de huevos batidos y cuajados.
  sentence: Se le da la vuelta en la sartén.
  phrase: Un pincho de…
  answers:
    material: de huevos
    color: amarillo
    prepare: en la sartén
    when: en la cena

yogurt:
  text: yogur
  gender: m
  article: el
  syllables: 2
  firstSound: ʝ
  lastSound: r
  rhyme: sur
  describe: Postre de leche fermentada, en vasito.
  sentence: Puede ser natural o de sabores.
  phrase: De postre, flan, natillas o un…
  answers:
    category: un lácteo
    feel: cremoso
    location: en la nevera
    goesWith: con una cucharilla

butter:
  text: mantequilla
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: silla
  describe: Grasa de la leche que se unta.
  sentence: Se derrite sobre el pan caliente.
  phrase: Tostadas con mermelada y…
  answers:
    category: un lácteo
    color: amarillo
    function: para untar
    location: en la nevera

cheese:
  text: queso
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: beso
  describe: Alimento de leche, tierno o curado.
  sentence: El manchego es muy famoso.
  phrase: A los ratones les gusta el…
  answers:
    category: un lácteo
    material: de leche
    color: amarillo
    goesWith: con membrillo

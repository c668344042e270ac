coffee:
  text: café
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: e
  rhyme: té
  describe: Bebida negra que quita el sueño.
  sentence: Se pide solo o cortado.
  phrase: Después de comer, una taza de…
  answers:
    category: una bebida
    color: negro
    taste: amargo
    when: en el desayuno

tea:
  text: té
  gender: m
  article: el
  accepted: [infusión]
  syllables: 1
  firstSound: t
  lastSound: e
  rhyme: pie
  describe: Bebida caliente de hojas, muy inglesa.
  sentence: Su bolsita reposa en la taza.
  phrase: A las cinco, los ingleses toman el…
  answers:
    category: una bebida
    material: de hojas secas
    prepare: en agua hirviendo
    goesWith: con limón

hot-chocolate:
  text: chocolate caliente
  gender: m
  article: el
  accepted: [chocolate, chocolate a la taza]
  syllables: 7
  firstSound: tʃ
  lastSound: e
  rhyme: frente
  describe: Bebida espesa de cacao que humea.
  sentence: Reconforta en las tardes de invierno.
  phrase: Mojo los churros en el…
  answers:
    category: una bebida
    material: de leche y cacao
    goesWith: con churros
    when: en invierno

milk:
  text: leche
  gender: f
  article: la
  syllables: 2
  firstSound: l
  lastSound: e
  rhyme: aproveche
  describe: Bebida blanca que dan las vacas.
  sentence: Puede ser entera o desnatada.
  phrase: Un café con…
  answers:
    category: un lácteo
    color: blanco
    source: de la vaca
    goesWith: con galletas

water:
  text: agua
  gender: f
  article: el
  syllables: 2
  firstSound: a
  lastSound: a
  nearRhyme: jaula
  describe: Bebida transparente que quita la sed.
  sentence: Sale al abrir el grifo.
  phrase: Tengo sed, deme un vaso de…
  answers:
    category: una bebida
    color: transparente
    function: para quitar la sed
    source: del manantial

orange-juice:
  text: zumo
  gender: m
  article: el
  accepted: [zumo de naranja, jugo]
  syllables: 2
  firstSound: θ
  lastSound: o
  rhyme: humo
  describe: Bebida de fruta exprimida.
  sentence: Se bebe enseguida, por las vitaminas.
  phrase: Exprimo naranjas para hacer…
  answers:
    category: una bebida
    material: de fruta
    prepare: con el exprimidor
    when: en el desayuno

lemonade:
  text: limonada
  gender: f
  article: la
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: granada
  describe: Bebida casera, amarilla, ácida y con azúcar.
  sentence: En verano se sirve en jarra con hielo.
  phrase: Una jarra de naranjada o de…
  answers:
    category: una bebida
    color: amarillo
    taste: agridulce
    when: en verano

soda:
  text: refresco
  gender: m
  article: el
  accepted: [cola]
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: fresco
  describe: Bebida dulce con gas, en lata.
  sentence: En el bar lo sirven con hielo.
  phrase: El menú incluye agua, vino, cerveza o…
  answers:
    category: una bebida
    taste: dulce
    appearance: con burbujas
    goesWith: con hielo

milkshake:
  text: batido
  gender: m
  article: el
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: nido
  describe: Bebida espesa de leche y fruta triturada.
  sentence: Se sirve con nata y pajita.
  phrase: Con leche y fresas preparo un…
  answers:
    category: una bebida
    material: de leche y fruta
    goesWith: con una pajita
    when: en la merienda

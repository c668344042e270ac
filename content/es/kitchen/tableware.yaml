plate:
  text: plato
  gender: m
  article: el
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: gato
  describe: Pieza redonda de vajilla donde se come.
  sentence: Puede ser hondo o llano.
  phrase: Con pan rebaño el…
  answers:
    function: para servir la comida
    shape: redonda y plana
    material: de loza
    location: en la mesa

bowl:
  text: bol
  gender: m
  article: el
  accepted: [cuenco, tazón]
  syllables: 1
  firstSound: b
  lastSound: l
  rhyme: col
  describe: Recipiente hondo y redondo para los cereales.
  sentence: En él se mezclan los ingredientes.
  phrase: Bata los huevos en un…
  answers:
    shape: redonda y honda
    material: de loza
    goesWith: con cereales
    when: en el desayuno

cup:
  text: taza
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: calabaza
  describe: Recipiente pequeño con asa para el café.
  sentence: Se sirve sobre un platito.
  phrase: Chocolate a la…
  answers:
    function: para tomar café
    material: de porcelana
    parts: un asa
    goesWith: con una cucharilla

glass:
  text: vaso
  gender: m
  article: el
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: paso
  describe: Recipiente de cristal para beber agua.
  sentence: De noche se deja lleno en la mesilla.
  phrase: La gota que colma el…
  answers:
    function: para beber
    material: de cristal
    color: transparente
    location: en la mesa

pitcher:
  text: jarra
  gender: f
  article: la
  accepted: [jarro]
  syllables: 2
  firstSound: x
  lastSound: a
  rhyme: guitarra
  describe: Recipiente con asa y pico para servir agua.
  sentence: Con ella se llenan los vasos.
  phrase: La sangría se sirve en una…
  answers:
    function: para servir agua
    parts: asa y pico
    material: de loza
    location: en la mesa

teapot:
  text: tetera
  gender: f
  article: la
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: pera
  describe: Vasija con pitorro para servir infusiones.
  sentence: Los ingleses la sacan a las cinco.
  phrase: La infusión reposa en la…
  answers:
    function: para servir infusiones
    parts: asa, tapa y pitorro
    material: de porcelana
    goesWith: con tazas

napkin:
  text: servilleta
  gender: f
  article: la
  syllables: 4
  firstSound: s
  lastSound: a
  rhyme: seta
  describe: Paño para limpiarse al comer.
  sentence: Se extiende sobre las rodillas en el restaurante.
  phrase: Límpiese la boca con la…
  answers:
    function: para limpiarse
    material: de tela
    goesWith: con el mantel
    when: en las comidas

tray:
  text: bandeja
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: ceja
  describe: Superficie plana para llevar vasos y platos.
  sentence: En ella llega el desayuno a la cama.
  phrase: El camarero trae los cafés en una…
  answers:
    function: para llevar los platos
    shape: rectangular
    who: los camareros
    material: de madera

straw:
  text: pajita
  gender: f
  article: la
  accepted: [caña, cañita]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: tirita
  describe: Tubo fino para sorber bebidas.
  sentence: Hace ruido al acabarse el granizado.
  phrase: Sorbo la horchata con una…
  answers:
    function: para sorber
    shape: de tubo
    goesWith: con un refresco
    material: de plástico o cartón

chopsticks:
  text: palillos
  gender: m
  article: los
  accepted: [palillos chinos]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: cuchillos
  describe: Dos varitas para tomar comida asiática.
  sentence: Coger el arroz con ellos tiene su truco.
  phrase: Los japoneses comen con…
  answers:
    function: para comer
    material: de madera
    shape: larga y fina
    goesWith: con arroz

fork:
  text: tenedor
  gender: m
  article: el
  syllables: 3
  firstSound: t
  lastSound: r
  rhyme: tambor
  describe: Cubierto con púas para pinchar.
  sentence: Se pone a la izquierda del plato.
  phrase: Cuchara, cuchillo y…
  answers:
    category: un cubierto
    function: para pinchar la comida
    parts: mango y púas
    material: de metal

knife:
  text: cuchillo
  gender: m
  article: el
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: anillo
  describe: Cubierto con filo para cortar.
  sentence: De vez en cuando hay que afilarlo.
  phrase: Corto el pan con el…
  answers:
    category: un cubierto
    function: para cortar
    parts: mango y hoja
    location: en la cocina

spoon:
  text: cuchara
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: cara
  describe: Cubierto para tomar caldos.
  sentence: Sirve para medir el jarabe.
  phrase: La sopa se toma con…
  answers:
    category: un cubierto
    function: para tomar sopa
    material: de metal
    location: en la mesa

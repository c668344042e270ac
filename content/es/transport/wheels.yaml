bicycle:
  text: bicicleta
  gender: f
  article: la
  accepted: [bici]
  syllables: 4
  firstSound: b
  lastSound: a
  rhyme: seta
  describe: Vehículo de dos ruedas con pedales.
  sentence: De niños aprendemos con ruedines.
  phrase: Pedaleo en mi…
  answers:
    category: un vehículo
    parts: pedales, sillín y manillar
    function: para pasear
    goesWith: con un casco

motorcycle:
  text: moto
  gender: f
  article: la
  accepted: [motocicleta]
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: foto
  describe: Vehículo de dos ruedas que gasta gasolina.
  sentence: Se cuela entre los coches en los atascos.
  phrase: Se puso el casco y arrancó la…
  answers:
    category: un vehículo
    parts: dos ruedas y manillar
    noise: ruge
    goesWith: con un casco

scooter:
  text: patinete
  gender: m
  article: el
  syllables: 4
  firstSound: p
  lastSound: e
  rhyme: filete
  describe: Tabla con dos ruedas y manillar.
  sentence: Ahora muchos van al trabajo en uno eléctrico.
  phrase: Se impulsa con un pie en su…
  answers:
    function: para desplazarse
    parts: tabla, ruedas y manillar
    who: los niños
    location: en el parque

stroller:
  text: cochecito
  gender: m
  article: el
  accepted: [carrito, sillita, carro]
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: perrito
  describe: Asiento con ruedas y capota para el bebé.
  sentence: Se pliega para meterlo en el maletero.
  phrase: Paseo al bebé en su…
  answers:
    function: para pasear
    who: los bebés
    parts: capota y ruedas
    location: en el parque

shopping-cart:
  text: carro
  gender: m
  article: el
  accepted: [carrito, carro de la compra]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: tarro
  describe: Cesta grande con ruedas para hacer la compra.
  sentence: Se suelta metiendo una moneda.
  phrase: En el supermercado empujo el…
  answers:
    function: para llevar la compra
    material: de metal
    parts: cesta y ruedas
    location: en el supermercado

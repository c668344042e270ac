envelope:
  text: sobre
  gender: m
  article: el
  syllables: 2
  firstSound: s
  lastSound: e
  rhyme: pobre
  describe: Funda de papel para enviar una carta.
  sentence: Por detrás se escribe el remite.
  phrase: Meta la carta en el…
  answers:
    function: para enviar cartas
    material: de papel
    shape: rectangular
    goesWith: con un sello

stamp:
  text: sello
  gender: m
  article: el
  syllables: 2
  firstSound: s
  lastSound: o
  rhyme: cuello
  describe: Estampa pequeña que se pega en las cartas.
  sentence: Hay quien los colecciona en álbumes.
  phrase: A la carta le falta el…
  answers:
    function: para enviar cartas
    material: de papel
    location: en el estanco
    appearance: con bordes dentados

mailbox:
  text: buzón
  gender: m
  article: el
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: melón
  describe: Caja donde el cartero deja el correo.
  sentence: Suele llenarse de propaganda.
  phrase: Eche la carta al…
  answers:
    function: para recibir cartas
    material: de metal
    who: el cartero
    location: en la entrada

box:
  text: caja
  gender: f
  article: la
  accepted: [caja de cartón]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: baja
  describe: Recipiente de cartón con solapas.
  sentence: En las mudanzas se cierra con precinto.
  phrase: Los zapatos nuevos vienen en su…
  answers:
    function: para guardar cosas
    material: de cartón
    shape: cuadrada
    when: en las mudanzas

money:
  text: billetes
  gender: m
  article: los
  accepted: [dinero]
  syllables: 3
  firstSound: b
  lastSound: s
  rhyme: juguetes
  describe: Papeles con valor que sirven para pagar.
  sentence: Salen del cajero automático.
  phrase: Un fajo de…
  answers:
    function: para pagar
    material: de papel
    location: en la cartera
    source: del banco

coins:
  text: monedas
  gender: f
  article: las
  accepted: [calderilla]
  syllables: 3
  firstSound: m
  lastSound: s
  rhyme: ruedas
  describe: Piezas redondas de metal para pagar.
  sentence: Se dejan de propina en el platillo.
  phrase: Billetes y…
  answers:
    function: para pagar
    material: de metal
    shape: redonda y plana
    noise: tintinea

credit-card:
  text: tarjeta
  gender: f
  article: la
  accepted: [tarjeta de crédito]
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: seta
  describe: Plástico del banco para pagar.
  sentence: Se mete en el cajero automático.
  phrase: Puede pagar en efectivo o con…
  answers:
    function: para pagar
    material: de plástico
    location: en la cartera
    shape: rectangular

piggy-bank:
  text: hucha
  gender: f
  article: la
  accepted: [alcancía]
  syllables: 2
  firstSound: u
  lastSound: a
  rhyme: ducha
  describe: Cerdito con ranura para ahorrar.
  sentence: Cuando está llena, se rompe.
  phrase: El niño echa sus ahorros a la…
  answers:
    function: para ahorrar
    shape: de cerdito
    material: de barro
    goesWith: con monedas

safe:
  text: caja fuerte
  gender: f
  article: la
  accepted: [caja de caudales]
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: suerte
  describe: Armario blindado para objetos de valor.
  sentence: En las películas se esconde tras un cuadro.
  phrase: Olvidé la combinación de la…
  answers:
    function: para guardar dinero
    material: de acero
    location: en el banco
    parts: puerta y rueda

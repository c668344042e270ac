bottle:
  text: botella
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: estrella
  describe: Envase de vidrio con cuello estrecho.
  sentence: Vacía, va al contenedor verde.
  phrase: Vamos a descorchar una…
  answers:
    function: para guardar líquidos
    material: de cristal
    parts: cuello y tapón
    goesWith: con vino

jar:
  text: tarro
  gender: m
  article: el
  accepted: [bote, frasco]
  syllables: 2
  firstSound: t
  lastSound: o
  rhyme: carro
  describe: Envase de cristal de boca ancha.
  sentence: A veces cuesta desenroscar su tapa.
  phrase: La miel viene en un…
  answers:
    function: para guardar conservas
    material: de cristal
    parts: una tapa de rosca
    location: en la despensa

can:
  text: lata
  gender: f
  article: la
  accepted: [bote]
  syllables: 2
  firstSound: l
  lastSound: a
  rhyme: bata
  describe: Envase metálico para conservas.
  sentence: Se abre tirando de la anilla.
  phrase: Como sardinas en…
  answers:
    function: para guardar conservas
    material: de metal
    shape: de cilindro
    location: en la despensa

thermos:
  text: termo
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: o
  rhyme: enfermo
  describe: Botella que mantiene caliente la bebida.
  sentence: Su tapa sirve de vaso en las excursiones.
  phrase: Llevo el café caliente en un…
  answers:
    function: para conservar el calor
    material: de metal
    goesWith: con el café
    when: en las excursiones

foil:
  text: papel de aluminio
  gender: m
  article: el
  accepted: [papel de plata]
  syllables: 7
  firstSound: p
  lastSound: o
  rhyme: dominio
  describe: Lámina metálica para envolver comida.
  sentence: Después de usarlo se hace una bola.
  phrase: Envuelvo el bocadillo en…
  answers:
    function: para envolver comida
    color: plateado
    shape: de rollo
    noise: cruje

paper-towels:
  text: papel de cocina
  gender: m
  article: el
  accepted: [rollo de cocina, papel]
  syllables: 6
  firstSound: p
  lastSound: a
  rhyme: harina
  describe: Hojas absorbentes enrolladas, junto al fregadero.
  sentence: Se arranca un trozo si algo se derrama.
  phrase: Escurro las croquetas sobre…
  answers:
    function: para secar y limpiar
    shape: de rollo
    color: blanco
    location: en la encimera

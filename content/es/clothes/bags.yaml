purse:
  text: bolso
  gender: m
  article: el
  syllables: 2
  firstSound: b
  lastSound: o
  nearRhyme: bolo
  describe: Complemento con asas para llevar cosas personales.
  sentence: Las llaves siempre acaban en su fondo.
  phrase: De un tirón le robaron el…
  answers:
    function: para llevar cosas
    material: de piel
    parts: asa y cierre
    wear: en el brazo

backpack:
  text: mochila
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: pila
  describe: Bolsa que se lleva a la espalda.
  sentence: Acompaña al peregrino todo el camino.
  phrase: El niño lleva los libros en la…
  answers:
    function: para llevar cosas
    wear: en la espalda
    who: los estudiantes
    parts: correas y bolsillos

wallet:
  text: cartera
  gender: f
  article: la
  accepted: [billetera, billetero]
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: pera
  describe: Funda de bolsillo para dinero y tarjetas.
  sentence: Se saca a la hora de pagar.
  phrase: En el metro me robaron la…
  answers:
    function: para guardar dinero
    material: de piel
    wear: en el bolsillo
    when: al pagar

briefcase:
  text: maletín
  gender: m
  article: el
  accepted: [cartera]
  syllables: 3
  firstSound: m
  lastSound: n
  rhyme: delfín
  describe: Estuche rígido con asa para documentos.
  sentence: El abogado lo lleva al juzgado.
  phrase: El ejecutivo lleva los papeles en el…
  answers:
    function: para llevar documentos
    material: de piel
    who: los ejecutivos
    parts: asa y cierre

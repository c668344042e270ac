chair:
  text: silla
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: ardilla
  describe: Asiento con respaldo y cuatro patas.
  sentence: Se arrima a la mesa para comer.
  phrase: Siéntese a la mesa, acerque una…
  answers:
    category: un mueble
    function: para sentarse
    parts: respaldo y patas
    material: de madera

table:
  text: mesa
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: pesa
  describe: Mueble con patas sobre el que comemos.
  sentence: Se cubre con un mantel.
  phrase: A comer, ya está puesta la…
  answers:
    category: un mueble
    parts: tablero y patas
    goesWith: con sillas
    location: en el comedor

couch:
  text: sofá
  gender: m
  article: el
  accepted: [tresillo]
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: mamá
  describe: Asiento mullido para varias personas.
  sentence: Ahí se echa la siesta viendo la tele.
  phrase: En el salón me tumbo en el…
  answers:
    category: un mueble
    feel: blando
    location: en el salón
    goesWith: con cojines

rocking-chair:
  text: mecedora
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: lavadora
  describe: Silla que se balancea.
  sentence: Su vaivén ayuda a dormir al bebé.
  phrase: La abuela se balancea en su…
  answers:
    category: un mueble
    action: se balancea
    material: de madera
    noise: cruje

stool:
  text: taburete
  gender: m
  article: el
  accepted: [banqueta]
  syllables: 4
  firstSound: t
  lastSound: e
  rhyme: filete
  describe: Asiento alto y redondo, solo con patas.
  sentence: Cabe debajo de la encimera.
  phrase: En la barra me siento en un…
  answers:
    function: para sentarse
    parts: asiento y patas
    material: de madera
    location: en el bar

recliner:
  text: sillón
  gender: m
  article: el
  accepted: [butaca]
  syllables: 2
  firstSound: s
  lastSound: n
  rhyme: melón
  describe: Asiento mullido con brazos, para una persona.
  sentence: El de orejas es ideal para leer.
  phrase: El abuelo dormita en su…
  answers:
    category: un mueble
    function: para descansar
    parts: brazos y respaldo
    location: en el salón

ottoman:
  text: puf
  gender: m
  article: el
  accepted: [reposapiés, escabel]
  syllables: 1
  firstSound: p
  lastSound: f
  nearRhyme: luz
  describe: Asiento bajo y mullido, como un gran cojín.
  sentence: Se arrima al sofá para estirar las piernas.
  phrase: Frente al sillón, descanso los pies en el…
  answers:
    function: para apoyar las piernas
    feel: blando
    material: de piel
    location: en el salón

high-chair:
  text: trona
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: corona
  describe: Silla alta con bandeja para bebés.
  sentence: Acaba manchada de papilla.
  phrase: El bebé come sentado en su…
  answers:
    who: los bebés
    parts: bandeja y patas
    goesWith: con un babero
    when: en las comidas

bookcase:
  text: estantería
  gender: f
  article: la
  accepted: [librería]
  syllables: 5
  firstSound: e
  lastSound: a
  rhyme: sandía
  describe: Mueble con baldas para los libros.
  sentence: En la biblioteca llega hasta el techo.
  phrase: Coloque la enciclopedia en la…
  answers:
    category: un mueble
    parts: varias baldas
    material: de madera
    goesWith: con novelas

dresser:
  text: cómoda
  gender: f
  article: la
  accepted: [cajonera]
  syllables: 3
  firstSound: k
  lastSound: a
  nearRhyme: góndola
  describe: Mueble bajo y ancho con cajones para ropa.
  sentence: Suele tener encima un espejo y el joyero.
  phrase: Las sábanas, al cajón de la…
  answers:
    category: un mueble
    function: para guardar la ropa
    material: de madera
    location: en el dormitorio

drawer:
  text: cajón
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: n
  rhyme: melón
  describe: Parte del mueble que sale al tirar.
  sentence: Se atasca cuando está muy lleno.
  phrase: Los cubiertos están en el primer…
  answers:
    function: para guardar cosas
    parts: fondo y tirador
    action: se abre y se cierra
    location: en los muebles

shelf:
  text: balda
  gender: f
  article: la
  accepted: [estante, repisa, estantería]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: falda
  describe: Tabla fijada a la pared para poner cosas.
  sentence: Se comba con el peso de los libros.
  phrase: Sobre dos escuadras coloco una…
  answers:
    function: para poner cosas
    material: de madera
    location: en la pared
    shape: larga y plana

cabinet:
  text: alacena
  gender: f
  article: la
  accepted: [armario, aparador]
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: avena
  describe: Mueble con puertas donde va la vajilla.
  sentence: En el pueblo guardaba también las conservas.
  phrase: La abuela guardaba la loza en la…
  answers:
    category: un mueble
    function: para guardar la vajilla
    parts: puertas y baldas
    location: en la cocina

closet:
  text: armario
  gender: m
  article: el
  accepted: [ropero]
  syllables: 3
  firstSound: a
  lastSound: o
  rhyme: calendario
  describe: Mueble con puertas para colgar las prendas.
  sentence: Se ordena al cambiar de temporada.
  phrase: Guarde el traje en el…
  answers:
    category: un mueble
    parts: puertas y barra
    goesWith: con perchas
    location: en el dormitorio

coat-rack:
  text: perchero
  gender: m
  article: el
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: velero
  describe: Poste con ganchos para los abrigos.
  sentence: Las visitas dejan ahí la chaqueta.
  phrase: Al entrar, cuelgo el sombrero en el…
  answers:
    function: para colgar abrigos
    parts: pie y ganchos
    material: de madera
    location: en la entrada

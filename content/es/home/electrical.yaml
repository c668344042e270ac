lamp:
  text: lámpara
  gender: f
  article: la
  syllables: 3
  firstSound: l
  lastSound: a
  nearRhyme: cámara
  describe: Objeto con pantalla y bombilla que alumbra.
  sentence: Se enciende para leer en la cama.
  phrase: En la mesilla enciendo la…
  answers:
    function: para alumbrar
    parts: pie y pantalla
    location: en la mesilla
    when: por la noche

light-bulb:
  text: bombilla
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: silla
  describe: Globo de cristal que da luz.
  sentence: Se enrosca en la lámpara.
  phrase: Se ha fundido la…
  answers:
    function: para alumbrar
    material: de cristal
    shape: de pera
    location: en la lámpara

light-switch:
  text: interruptor
  gender: m
  article: el
  accepted: [llave de la luz]
  syllables: 4
  firstSound: i
  lastSound: r
  rhyme: tambor
  describe: Tecla de la pared que enciende y apaga.
  sentence: A oscuras se busca a tientas.
  phrase: Para dar la luz, pulse el…
  answers:
    function: para encender y apagar
    location: en la pared
    material: de plástico
    noise: un chasquido

plug:
  text: enchufe
  gender: m
  article: el
  accepted: [clavija]
  syllables: 3
  firstSound: e
  lastSound: e
  nearRhyme: estuche
  describe: Pieza con dos patillas que toma la corriente.
  sentence: En el extranjero necesita un adaptador.
  phrase: Al final del cable está el…
  answers:
    function: para conectar aparatos
    parts: cable y patillas
    material: de plástico y metal
    goesWith: con un alargador

fan:
  text: ventilador
  gender: m
  article: el
  syllables: 4
  firstSound: b
  lastSound: r
  rhyme: tambor
  describe: Aparato con aspas que da aire.
  sentence: Gira toda la noche en agosto.
  phrase: ¡Qué calor! Enchufe el…
  answers:
    function: para dar aire
    parts: aspas y rejilla
    action: da vueltas
    when: en verano

television:
  text: televisión
  gender: f
  article: la
  accepted: [tele, televisor]
  syllables: 4
  firstSound: t
  lastSound: n
  rhyme: melón
  describe: Aparato con pantalla para ver programas.
  sentence: El sofá se coloca enfrente.
  phrase: Vemos las noticias en la…
  answers:
    function: para ver programas
    location: en el salón
    goesWith: con el mando
    shape: rectangular

thermostat:
  text: termostato
  gender: m
  article: el
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: gato
  describe: Mando que regula la temperatura de casa.
  sentence: En invierno se pone a veinte grados.
  phrase: La calefacción se regula con el…
  answers:
    function: para regular la temperatura
    location: en la pared
    goesWith: con la caldera
    parts: rueda y números

air-conditioner:
  text: aire acondicionado
  gender: m
  article: el
  accepted: [aire, climatizador]
  syllables: 8
  firstSound: a
  lastSound: o
  rhyme: helado
  describe: Aparato fijo que enfría la habitación.
  sentence: En agosto hace subir la factura.
  phrase: Cierre las ventanas, está puesto el…
  answers:
    function: para enfriar la casa
    when: en verano
    goesWith: con el mando
    noise: zumba

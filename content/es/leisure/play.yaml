kite:
  text: cometa
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: seta
  describe: Juguete que vuela atado a un hilo.
  sentence: En la playa sube con su larga cola.
  phrase: Hace viento, vamos a volar la…
  answers:
    category: un juguete
    shape: de rombo
    action: vuela
    when: cuando hace viento

yo-yo:
  text: yoyó
  gender: m
  article: el
  syllables: 2
  firstSound: ʝ
  lastSound: o
  rhyme: dominó
  describe: Juguete redondo que se enrolla en un cordel.
  sentence: Se ata al dedo y se deja caer.
  phrase: Sube y baja como un…
  answers:
    category: un juguete
    action: sube y baja
    shape: redonda
    parts: dos discos y cordel

teddy-bear:
  text: peluche
  gender: m
  article: el
  accepted: [osito, oso, oso de peluche]
  syllables: 3
  firstSound: p
  lastSound: e
  rhyme: estuche
  describe: Muñeco blando y suave con forma de animal.
  sentence: Se gana en la tómbola de la feria.
  phrase: El niño duerme abrazado a su…
  answers:
    category: un juguete
    feel: suave
    who: los niños
    location: en la cama

swing:
  text: columpio
  gender: m
  article: el
  syllables: 3
  firstSound: k
  lastSound: o
  nearRhyme: rubio
  describe: Asiento colgado de cadenas para balancearse.
  sentence: Los niños piden subir más y más alto.
  phrase: Empujo a mi nieta en el…
  answers:
    action: se balancea
    parts: asiento y cadenas
    who: los niños
    location: en el parque

slide:
  text: tobogán
  gender: m
  article: el
  syllables: 3
  firstSound: t
  lastSound: n
  rhyme: pan
  describe: Rampa por la que se deslizan los niños.
  sentence: Se sube por la escalera y se baja sentado.
  phrase: El niño se tira por el…
  answers:
    function: para deslizarse
    parts: escalera y rampa
    who: los niños
    location: en el parque

seesaw:
  text: balancín
  gender: m
  article: el
  accepted: [subibaja]
  syllables: 3
  firstSound: b
  lastSound: n
  rhyme: delfín
  describe: Tabla donde dos niños se elevan por turnos.
  sentence: El que pesa más se queda en tierra.
  phrase: Un niño en cada punta del…
  answers:
    function: para jugar
    shape: larga y plana
    who: dos niños
    location: en el parque

trampoline:
  text: cama elástica
  gender: f
  article: la
  accepted: [trampolín]
  syllables: 6
  firstSound: k
  lastSound: a
  rhyme: fantástica
  describe: Lona tensa con muelles para saltar.
  sentence: En la feria se sube descalzo.
  phrase: Los niños rebotan en la…
  answers:
    function: para saltar
    parts: lona y muelles
    shape: redonda
    location: en la feria

balloon:
  text: globo
  gender: m
  article: el
  syllables: 2
  firstSound: g
  lastSound: o
  rhyme: lobo
  describe: Bolsa de goma que se infla soplando.
  sentence: Explota si se pincha.
  phrase: Se hinchó como un…
  answers:
    material: de goma
    action: flota
    when: en los cumpleaños
    function: para adornar

present:
  text: regalo
  gender: m
  article: el
  accepted: [obsequio, paquete]
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: palo
  describe: Sorpresa envuelta en papel, con lazo.
  sentence: Al abrirlo, se dan las gracias.
  phrase: Por su cumpleaños le hice un…
  answers:
    function: para dar una sorpresa
    parts: caja, papel y lazo
    when: en los cumpleaños
    shape: cuadrada

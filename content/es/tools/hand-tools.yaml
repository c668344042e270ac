hammer:
  text: martillo
  gender: m
  article: el
  syllables: 3
  firstSound: m
  lastSound: o
  rhyme: anillo
  describe: Herramienta para golpear clavos.
  sentence: Un descuido con él, y duele el pulgar.
  phrase: Golpeo el clavo con el…
  answers:
    category: una herramienta
    function: para clavar
    parts: mango y cabeza
    noise: golpes secos

screwdriver:
  text: destornillador
  gender: m
  article: el
  syllables: 5
  firstSound: d
  lastSound: r
  rhyme: tambor
  describe: Herramienta de punta plana o de estrella.
  sentence: Se gira con la muñeca al montar muebles.
  phrase: Aprieto el tirafondo con el…
  answers:
    category: una herramienta
    function: para apretar y aflojar
    parts: mango y punta
    who: los electricistas

wrench:
  text: llave inglesa
  gender: f
  article: la
  accepted: [llave, llave fija]
  syllables: 5
  firstSound: ʝ
  lastSound: a
  rhyme: mesa
  describe: Herramienta de boca abierta para girar tuercas.
  sentence: El mecánico la tiene llena de grasa.
  phrase: Aflojo la tuerca con la…
  answers:
    category: una herramienta
    function: para apretar tuercas
    material: de acero
    who: los mecánicos

pliers:
  text: alicates
  gender: m
  article: los
  accepted: [alicate]
  syllables: 4
  firstSound: a
  lastSound: s
  rhyme: tomates
  describe: Herramienta de dos brazos para agarrar y doblar.
  sentence: El electricista pela cables con ellos.
  phrase: Doblo el alambre con los…
  answers:
    category: una herramienta
    function: para doblar alambre
    parts: mangos y boca
    who: los electricistas

saw:
  text: serrucho
  gender: m
  article: el
  accepted: [sierra]
  syllables: 3
  firstSound: s
  lastSound: o
  rhyme: mucho
  describe: Herramienta de hoja ancha y dentada.
  sentence: Va y viene hasta partir el tablón.
  phrase: El carpintero corta con el…
  answers:
    category: una herramienta
    function: para cortar madera
    parts: mango y dientes
    who: los carpinteros

axe:
  text: hacha
  gender: f
  article: el
  syllables: 2
  firstSound: a
  lastSound: a
  rhyme: remolacha
  describe: Herramienta con filo para partir leña.
  sentence: Se deja clavada en un tronco.
  phrase: El leñador afila el…
  answers:
    category: una herramienta
    function: para partir leña
    parts: mango y hoja
    who: los leñadores

chisel:
  text: formón
  gender: m
  article: el
  accepted: [cincel, escoplo]
  syllables: 2
  firstSound: f
  lastSound: n
  rhyme: melón
  describe: Herramienta de filo recto para tallar madera.
  sentence: Saca virutas a golpes de mazo.
  phrase: El ebanista talla con gubia y…
  answers:
    category: una herramienta
    function: para tallar madera
    parts: mango y hoja
    who: los carpinteros

crowbar:
  text: palanca
  gender: f
  article: la
  accepted: [pata de cabra, palanqueta]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: blanca
  describe: Barra de hierro para forzar cosas.
  sentence: Con ella se levantan tablas clavadas.
  phrase: Forzaron la puerta haciendo…
  answers:
    category: una herramienta
    function: para forzar y levantar
    material: de hierro
    shape: larga y curva

tape-measure:
  text: metro
  gender: m
  article: el
  accepted: [cinta métrica, flexómetro]
  syllables: 2
  firstSound: m
  lastSound: o
  nearRhyme: centro
  describe: Tira enrollable con números para medir.
  sentence: Al soltarlo se recoge de golpe.
  phrase: Para medir la pared, deme el…
  answers:
    category: una herramienta
    function: para medir
    action: se enrolla
    who: los carpinteros

level:
  text: nivel
  gender: m
  article: el
  syllables: 2
  firstSound: n
  lastSound: l
  rhyme: miel
  describe: Herramienta con una burbuja que indica lo horizontal.
  sentence: Avisa si el cuadro está torcido.
  phrase: El albañil mira la burbuja del…
  answers:
    category: una herramienta
    function: para dejar las cosas rectas
    appearance: una regla con burbujas
    who: los albañiles

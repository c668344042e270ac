clock:
  text: reloj
  gender: m
  article: el
  accepted: [reloj de pared]
  syllables: 2
  firstSound: r
  lastSound: x
  nearRhyme: arroz
  describe: Aparato con agujas que marca la hora.
  sentence: En Nochevieja todos miran el de la plaza.
  phrase: Miro la hora en el…
  answers:
    function: para saber la hora
    parts: agujas y números
    shape: redonda
    location: en la pared

candle:
  text: vela
  gender: f
  article: la
  accepted: [cirio]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: ciruela
  describe: Barra de cera con mecha.
  sentence: Se enciende cuando hay un apagón.
  phrase: Le puso al santo una…
  answers:
    function: para alumbrar
    material: de cera
    action: se derrite
    goesWith: con cerillas

vase:
  text: jarrón
  gender: m
  article: el
  accepted: [florero]
  syllables: 2
  firstSound: x
  lastSound: n
  rhyme: melón
  describe: Vasija alta de adorno, para ramos.
  sentence: El de porcelana china vale una fortuna.
  phrase: Ponga las rosas en el…
  answers:
    function: para adornar
    material: de porcelana
    goesWith: con un ramo
    location: en el salón

rug:
  text: alfombra
  gender: f
  article: la
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: sombra
  describe: Tejido grueso que cubre el suelo.
  sentence: Se enrolla y se guarda en verano.
  phrase: Barrió el polvo debajo de la…
  answers:
    location: en el suelo
    material: de lana
    shape: rectangular
    feel: suave

curtains:
  text: cortinas
  gender: f
  article: las
  syllables: 3
  firstSound: k
  lastSound: s
  rhyme: gallinas
  describe: Telas que cuelgan delante de la ventana.
  sentence: Se descuelgan de la barra para lavarlas.
  phrase: Entra mucho sol, corra las…
  answers:
    function: para tapar la luz
    material: de tela
    location: en la ventana
    goesWith: con una barra

blinds:
  text: persiana
  gender: f
  article: la
  accepted: [veneciana]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: rana
  describe: Láminas que suben y bajan en la ventana.
  sentence: Deja el cuarto a oscuras para la siesta.
  phrase: Ya es de día, suba la…
  answers:
    function: para tapar la luz
    parts: láminas y cuerda
    location: en la ventana
    action: sube y baja

frame:
  text: marco
  gender: m
  article: el
  accepted: [portarretratos, portafotos]
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: barco
  describe: Borde que rodea una foto o un cuadro.
  sentence: Luce en el aparador con el retrato familiar.
  phrase: Puse la foto en un…
  answers:
    function: para lucir una foto
    shape: rectangular
    material: de madera
    location: en el salón

hourglass:
  text: reloj de arena
  gender: m
  article: el
  syllables: 6
  firstSound: r
  lastSound: a
  rhyme: avena
  describe: Mide el tiempo con granitos que caen.
  sentence: Al vaciarse, se le da la vuelta.
  phrase: Grano a grano, cuenta los minutos el…
  answers:
    function: para medir el tiempo
    material: de cristal y madera
    shape: estrecha en el centro
    action: se vacía despacio

matches:
  text: cerillas
  gender: f
  article: las
  accepted: [fósforos]
  syllables: 3
  firstSound: θ
  lastSound: s
  rhyme: varillas
  describe: Palitos que prenden al rasparlos.
  sentence: Con ellas se enciende el fogón.
  phrase: Para encender, una caja de…
  answers:
    function: para encender
    material: de madera
    parts: palito y cabeza
    location: en una cajita

lighter:
  text: mechero
  gender: m
  article: el
  accepted: [encendedor]
  syllables: 3
  firstSound: m
  lastSound: o
  rhyme: velero
  describe: Aparato de bolsillo que da llama.
  sentence: Los fumadores siempre lo pierden.
  phrase: ¿Tiene fuego? Tome mi…
  answers:
    function: para dar fuego
    parts: rueda, piedra y gas
    who: los fumadores
    wear: en el bolsillo

ashtray:
  text: cenicero
  gender: m
  article: el
  syllables: 4
  firstSound: θ
  lastSound: o
  rhyme: velero
  describe: Platillo para las colillas.
  sentence: Está en las mesas de las terrazas.
  phrase: Apague el cigarro en el…
  answers:
    function: para dejar las colillas
    who: los fumadores
    shape: redonda
    location: en las terrazas

birdcage:
  text: jaula
  gender: f
  article: la
  syllables: 2
  firstSound: x
  lastSound: a
  nearRhyme: flauta
  describe: Casa de barrotes para un pájaro.
  sentence: Dentro se pone agua y alpiste.
  phrase: El canario canta en su…
  answers:
    function: para guardar un pájaro
    parts: barrotes y puerta
    material: de metal
    goesWith: con un canario

aquarium:
  text: pecera
  gender: f
  article: la
  accepted: [acuario]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: pera
  describe: Recipiente de cristal para mascotas que nadan.
  sentence: Relaja mirar sus burbujas en el salón.
  phrase: La carpa dorada nada en su…
  answers:
    material: de cristal
    location: en el salón
    goesWith: con agua y plantas
    shape: rectangular

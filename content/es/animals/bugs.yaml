bee:
  text: abeja
  gender: f
  article: la
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: ceja
  describe: Insecto que hace la miel.
  sentence: Va de flor en flor buscando polen.
  phrase: De la colmena salió una…
  answers:
    category: un insecto
    action: hace miel
    noise: zumba
    location: en la colmena

butterfly:
  text: mariposa
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: rosa
  describe: Insecto de alas grandes y vistosas.
  sentence: En primavera revolotea entre las flores.
  phrase: La oruga se convierte en…
  answers:
    category: un insecto
    parts: alas y antenas
    action: revolotea
    location: en el jardín

caterpillar:
  text: oruga
  gender: f
  article: la
  accepted: [gusano]
  syllables: 3
  firstSound: o
  lastSound: a
  rhyme: lechuga
  describe: Larva que se convierte en mariposa.
  sentence: Se come las hojas del huerto.
  phrase: Antes de ser mariposa, fue…
  answers:
    category: una larva
    shape: alargada
    action: come hojas
    location: en el jardín

spider:
  text: araña
  gender: f
  article: la
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: caña
  describe: Bicho de ocho patas que teje.
  sentence: Espera a las moscas en un rincón.
  phrase: Una tela de…
  answers:
    parts: ocho patas
    action: teje y atrapa moscas
    location: en los rincones
    size: pequeño

ant:
  text: hormiga
  gender: f
  article: la
  syllables: 3
  firstSound: o
  lastSound: a
  rhyme: amiga
  describe: Insecto diminuto y trabajador que va en fila.
  sentence: Se lleva las migas de la merienda.
  phrase: La cigarra y la…
  answers:
    category: un insecto
    size: diminuto
    action: carga migas
    location: bajo tierra

ladybug:
  text: mariquita
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: tirita
  describe: Insecto rojo con puntos negros.
  sentence: Dicen que da suerte si se posa encima.
  phrase: Roja y con lunares, vuela la…
  answers:
    category: un insecto
    color: rojo y negro
    shape: redonda
    location: en el jardín

fly:
  text: mosca
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: a
  rhyme: rosca
  describe: Insecto negro y pesado que ronda la comida.
  sentence: En verano molesta durante la siesta.
  phrase: Camarero, en mi sopa hay una…
  answers:
    category: un insecto
    color: negro
    noise: zumba
    action: vuela

dragonfly:
  text: libélula
  gender: f
  article: la
  accepted: [caballito del diablo]
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: célula
  describe: Insecto alargado con cuatro alas transparentes.
  sentence: En verano vuela sobre las charcas.
  phrase: Como un helicóptero diminuto vuela la…
  answers:
    category: un insecto
    parts: cuatro alas
    shape: larga y fina
    location: en las charcas

worm:
  text: lombriz
  gender: f
  article: la
  accepted: [gusano]
  syllables: 2
  firstSound: l
  lastSound: θ
  rhyme: maíz
  describe: Animal largo y blando que vive bajo tierra.
  sentence: El pescador la usa de cebo.
  phrase: Al cavar la tierra húmeda salió una…
  answers:
    shape: larga y fina
    feel: blando
    location: bajo tierra
    action: se arrastra

snail:
  text: caracol
  gender: m
  article: el
  syllables: 3
  firstSound: k
  lastSound: l
  rhyme: bol
  describe: Animal lento con la casa a cuestas.
  sentence: Sale tras la lluvia y deja baba.
  phrase: Saca los cuernos al sol el…
  answers:
    parts: concha y cuernos
    action: se arrastra
    feel: baboso
    location: en el jardín

scorpion:
  text: escorpión
  gender: m
  article: el
  accepted: [alacrán]
  syllables: 3
  firstSound: e
  lastSound: n
  rhyme: melón
  describe: Bicho con pinzas y aguijón en la cola.
  sentence: Se esconde bajo las piedras.
  phrase: En el desierto le picó un…
  answers:
    parts: pinzas y aguijón
    action: pica con la cola
    location: en el desierto
    size: pequeño

grasshopper:
  text: saltamontes
  gender: m
  article: el
  syllables: 4
  firstSound: s
  lastSound: s
  rhyme: horizontes
  describe: Insecto verde que da grandes brincos.
  sentence: En verano sale disparado entre la hierba.
  phrase: Parece un grillo verde, pero es un…
  answers:
    category: un insecto
    color: verde
    action: da brincos
    location: en el campo

comb:
  text: peine
  gender: m
  article: el
  syllables: 2
  firstSound: p
  lastSound: e
  nearRhyme: aceite
  describe: Utensilio plano con púas para el pelo.
  sentence: El barbero lo maneja junto con las tijeras.
  phrase: Me hago la raya del pelo con el…
  answers:
    function: para arreglar el pelo
    parts: púas
    material: de plástico
    location: en el baño

hairbrush:
  text: cepillo
  gender: m
  article: el
  accepted: [cepillo del pelo]
  syllables: 3
  firstSound: θ
  lastSound: o
  rhyme: anillo
  describe: Utensilio con mango y cerdas para la melena.
  sentence: Quita los enredos cada mañana.
  phrase: Me desenredo la melena con el…
  answers:
    function: para desenredar
    parts: mango y cerdas
    material: de madera
    location: en el baño

hair-dryer:
  text: secador
  gender: m
  article: el
  syllables: 3
  firstSound: s
  lastSound: r
  rhyme: tambor
  describe: Aparato que echa aire caliente al pelo.
  sentence: Suena todo el día en la peluquería.
  phrase: Con el pelo mojado, enchufo el…
  answers:
    category: un aparato
    action: echa aire caliente
    noise: zumba
    location: en la peluquería

razor:
  text: maquinilla
  gender: f
  article: la
  accepted: [cuchilla]
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: silla
  describe: Utensilio con hojas para afeitarse.
  sentence: Se pasa por la cara con espuma.
  phrase: Me afeito con la…
  answers:
    function: para afeitarse
    goesWith: con espuma
    parts: mango y hojas
    location: en el baño

tweezers:
  text: pinzas
  gender: f
  article: las
  accepted: [pinzas de depilar]
  syllables: 2
  firstSound: p
  lastSound: s
  nearRhyme: cintas
  describe: Utensilio de dos puntas para arrancar pelitos.
  sentence: Sirven para sacar una astilla.
  phrase: Me arreglo las cejas con unas…
  answers:
    function: para arrancar pelitos
    material: de metal
    size: pequeño
    location: en el neceser

nail-clippers:
  text: cortaúñas
  gender: m
  article: el
  syllables: 4
  firstSound: k
  lastSound: s
  rhyme: pezuñas
  describe: Utensilio con palanca para la manicura.
  sentence: Se usa dedo por dedo, tras la ducha.
  phrase: Para la pedicura, lima y…
  answers:
    function: para la manicura
    material: de metal
    parts: palanca y filo
    location: en el neceser

lipstick:
  text: pintalabios
  gender: m
  article: el
  accepted: [barra de labios, carmín]
  syllables: 4
  firstSound: p
  lastSound: s
  rhyme: sabios
  describe: Maquillaje que da color a la boca.
  sentence: Deja marca en la copa.
  phrase: El beso le dejó una marca de…
  answers:
    category: maquillaje
    color: rojo
    wear: en la boca
    location: en el neceser

nail-polish:
  text: esmalte
  gender: m
  article: el
  accepted: [pintaúñas]
  syllables: 3
  firstSound: e
  lastSound: e
  nearRhyme: tomate
  describe: Laca de color para la manicura.
  sentence: Se quita con acetona.
  phrase: La manicura acaba con una capa de…
  answers:
    function: para la manicura
    parts: frasco y pincel
    smell: fuerte
    location: en el neceser

mascara:
  text: rímel
  gender: m
  article: el
  accepted: [máscara]
  syllables: 2
  firstSound: r
  lastSound: l
  nearRhyme: simple
  describe: Maquillaje que alarga las pestañas.
  sentence: Se aplica con un cepillito.
  phrase: Al llorar se le corrió el…
  answers:
    category: maquillaje
    color: negro
    wear: en las pestañas
    parts: tubo y cepillito

perfume:
  text: perfume
  gender: m
  article: el
  accepted: [colonia]
  syllables: 3
  firstSound: p
  lastSound: e
  rhyme: resume
  describe: Líquido caro que se usa para oler bien.
  sentence: Bastan unas gotas en el cuello.
  phrase: Huele de maravilla este frasco de…
  answers:
    function: para oler bien
    smell: a flores
    wear: en el cuello
    location: en un frasco

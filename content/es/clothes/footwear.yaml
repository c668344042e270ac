shoe:
  text: zapato
  gender: m
  article: el
  syllables: 3
  firstSound: θ
  lastSound: o
  rhyme: gato
  describe: Calzado de vestir con cordones.
  sentence: Se limpia con betún.
  phrase: Tengo una china en el…
  answers:
    category: calzado
    wear: en los pies
    parts: suela y cordones
    material: de piel

boot:
  text: bota
  gender: f
  article: la
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: pelota
  describe: Calzado alto que cubre el tobillo.
  sentence: Protege del barro en el campo.
  phrase: El jinete lleva la espuela en la…
  answers:
    category: calzado
    wear: en los pies
    parts: caña y tacón
    when: en invierno

high-heels:
  text: tacones
  gender: m
  article: los
  accepted: [zapatos de tacón, zapatos]
  syllables: 3
  firstSound: t
  lastSound: s
  rhyme: macarrones
  describe: Calzado de mujer que hace más alta.
  sentence: Tras la boda, dejan los pies doloridos.
  phrase: Para parecer más alta, lleva…
  answers:
    category: calzado
    wear: en los pies
    function: para ganar altura
    when: en las bodas

slippers:
  text: zapatillas
  gender: f
  article: las
  accepted: [pantuflas]
  syllables: 4
  firstSound: θ
  lastSound: s
  rhyme: cerillas
  describe: Calzado cómodo para estar en casa.
  sentence: De noche esperan junto a la cama.
  phrase: En casa voy en bata y…
  answers:
    category: calzado
    function: para estar en casa
    feel: suave
    goesWith: con una bata

flip-flops:
  text: chanclas
  gender: f
  article: las
  accepted: [chancletas]
  syllables: 2
  firstSound: tʃ
  lastSound: s
  rhyme: anclas
  describe: Calzado de goma con tira entre los dedos.
  sentence: Se llevan para ducharse en la piscina.
  phrase: A la playa, en bañador y…
  answers:
    category: calzado
    material: de goma
    when: en verano
    location: en la playa

socks:
  text: calcetines
  gender: m
  article: los
  syllables: 4
  firstSound: k
  lastSound: s
  rhyme: patines
  describe: Prendas de punto que cubren los pies.
  sentence: En la lavadora se desparejan.
  phrase: Antes de los zapatos, me pongo los…
  answers:
    wear: en los pies
    material: de algodón
    goesWith: con los zapatos
    location: en el cajón

baseball:
  text: pelota
  gender: f
  article: la
  accepted: [pelota de béisbol, bola]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: bota
  describe: Objeto redondo que se lanza con la mano.
  sentence: El perro corre a buscarla.
  phrase: Con el bate golpeo la…
  answers:
    function: para jugar
    shape: redonda
    color: blanco
    goesWith: con un bate

basketball:
  text: balón de baloncesto
  gender: m
  article: el
  accepted: [balón, pelota, pelota de baloncesto]
  syllables: 7
  firstSound: b
  lastSound: o
  rhyme: gesto
  describe: Bola naranja que se mete en la canasta.
  sentence: Los jugadores lo botan por la cancha.
  phrase: Por el aro entra el…
  answers:
    function: para encestar
    color: naranja
    action: bota
    location: en la cancha

soccer-ball:
  text: balón
  gender: m
  article: el
  accepted: [pelota, balón de fútbol]
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: melón
  describe: Bola de cuero para jugar al fútbol.
  sentence: Si entra en la portería, es gol.
  phrase: El delantero chuta el…
  answers:
    function: para jugar al fútbol
    shape: redonda
    color: blanco y negro
    action: bota

baseball-bat:
  text: bate
  gender: m
  article: el
  accepted: [bate de béisbol]
  syllables: 2
  firstSound: b
  lastSound: e
  rhyme: tomate
  describe: Palo grueso para jugar al béisbol.
  sentence: Se agarra con las dos manos para golpear.
  phrase: En béisbol se golpea con el…
  answers:
    function: para golpear la pelota
    material: de madera
    shape: alargada
    feel: duro

racket:
  text: raqueta
  gender: f
  article: la
  syllables: 3
  firstSound: r
  lastSound: a
  rhyme: seta
  describe: Pala con cuerdas para golpear la pelota.
  sentence: Con ella se saca sobre la red.
  phrase: Al tenis se juega con…
  answers:
    function: para jugar al tenis
    parts: mango y cuerdas
    shape: ovalada
    goesWith: con una pelota

golf-club:
  text: palo de golf
  gender: m
  article: el
  accepted: [palo]
  syllables: 4
  firstSound: p
  lastSound: f
  nearRhyme: gol
  describe: Vara metálica para llevar la bola al hoyo.
  sentence: Se lleva en una bolsa por el césped.
  phrase: Hacia el hoyo, golpeo con el…
  answers:
    function: para golpear la pelota
    material: de metal
    shape: larga y fina
    parts: mango y cabeza

bowling-pins:
  text: bolos
  gender: m
  article: los
  syllables: 2
  firstSound: b
  lastSound: s
  rhyme: polos
  describe: Piezas de pie que se derriban jugando.
  sentence: Tirarlos todos es hacer un pleno.
  phrase: Hice un pleno jugando a los…
  answers:
    category: un juego
    shape: de botella
    color: blanco
    action: caen al golpearlos

pool-table:
  text: billar
  gender: m
  article: el
  accepted: [mesa de billar]
  syllables: 2
  firstSound: b
  lastSound: r
  rhyme: pulgar
  describe: Juego con tacos y bolas sobre paño verde.
  sentence: Antes de tirar se pone tiza.
  phrase: Hice carambola jugando al…
  answers:
    category: un juego
    goesWith: con tacos y bolas
    color: verde
    location: en el bar

whistle:
  text: silbato
  gender: m
  article: el
  accepted: [pito]
  syllables: 3
  firstSound: s
  lastSound: o
  rhyme: gato
  describe: Instrumento pequeño que sopla el árbitro.
  sentence: El guardia lo usa para parar el tráfico.
  phrase: El árbitro toca el…
  answers:
    function: para avisar
    who: los árbitros
    noise: un sonido agudo
    material: de metal

trophy:
  text: copa
  gender: f
  article: la
  accepted: [trofeo]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: sopa
  describe: Premio dorado con asas para el campeón.
  sentence: El club la guarda en su vitrina.
  phrase: El capitán levantó la…
  answers:
    category: un premio
    color: dorado
    who: los campeones
    location: en una vitrina

medal:
  text: medalla
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: valla
  describe: Premio redondo que se cuelga al cuello.
  sentence: Puede ser de oro, plata o bronce.
  phrase: En el podio le colgaron la…
  answers:
    category: un premio
    wear: en el cuello
    shape: redonda y plana
    material: de oro

fish:
  text: pez
  gender: m
  article: el
  accepted: [pescado]
  syllables: 1
  firstSound: p
  lastSound: θ
  rhyme: nuez
  describe: Animal con escamas y aletas.
  sentence: Nada en el río y respira por branquias.
  phrase: Por la boca muere el…
  answers:
    parts: aletas y escamas
    action: nada y bucea
    location: en el agua
    feel: resbaladizo

shark:
  text: tiburón
  gender: m
  article: el
  syllables: 3
  firstSound: t
  lastSound: n
  rhyme: melón
  describe: Gran pez cazador de dientes afilados.
  sentence: Su aleta asusta a los bañistas.
  phrase: Al surfista le mordió un…
  answers:
    category: un pez
    color: gris
    appearance: dientes afilados
    location: en el mar

dolphin:
  text: delfín
  gender: m
  article: el
  syllables: 2
  firstSound: d
  lastSound: n
  rhyme: violín
  describe: Mamífero marino, listo y juguetón.
  sentence: Salta junto a los barcos.
  phrase: En el acuario hace piruetas el…
  answers:
    category: un mamífero
    color: gris
    action: nada y salta
    location: en el mar

crab:
  text: cangrejo
  gender: m
  article: el
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: espejo
  describe: Animal con pinzas que anda de lado.
  sentence: Se esconde entre las rocas de la playa.
  phrase: Va hacia atrás, como el…
  answers:
    category: un marisco
    parts: pinzas y caparazón
    action: anda de lado
    location: en la playa

lobster:
  text: langosta
  gender: f
  article: la
  accepted: [bogavante]
  syllables: 3
  firstSound: l
  lastSound: a
  rhyme: costa
  describe: Marisco grande y caro, de antenas largas.
  sentence: Se pone roja al cocerla.
  phrase: Cenaron a lo grande, caviar y…
  answers:
    category: un marisco
    color: rojo
    parts: pinzas y caparazón
    location: en el mar

octopus:
  text: pulpo
  gender: m
  article: el
  syllables: 2
  firstSound: p
  lastSound: o
  nearRhyme: pulso
  describe: Animal marino con ocho tentáculos.
  sentence: Se sirve con pimentón y patatas.
  phrase: A la gallega, una ración de…
  answers:
    parts: ocho tentáculos
    action: suelta tinta
    prepare: a la gallega
    location: en el mar

starfish:
  text: estrella de mar
  gender: f
  article: la
  accepted: [estrella]
  syllables: 5
  firstSound: e
  lastSound: r
  rhyme: pulgar
  describe: Animal del océano con cinco puntas.
  sentence: Aparece pegada a las rocas de la orilla.
  phrase: En la orilla, con cinco brazos, una…
  answers:
    parts: cinco brazos
    color: naranja
    feel: áspero
    location: en la playa

jellyfish:
  text: medusa
  gender: f
  article: la
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: blusa
  describe: Animal marino gelatinoso que pica.
  sentence: En verano llega flotando a la orilla.
  phrase: En la playa me picó una…
  answers:
    feel: gelatinoso
    shape: de paraguas
    action: flota y pica
    location: en el mar

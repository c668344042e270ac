shirt:
  text: camisa
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: risa
  describe: Prenda con cuello, puños y botones.
  sentence: Se plancha antes de ir a la oficina.
  phrase: La corbata combina con la…
  answers:
    category: ropa
    parts: cuello, puños y botones
    material: de algodón
    goesWith: con una corbata

t-shirt:
  text: camiseta
  gender: f
  article: la
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: cometa
  describe: Prenda de algodón, de manga corta.
  sentence: Los futbolistas la intercambian tras el partido.
  phrase: Hay que sudar la…
  answers:
    category: ropa
    material: de algodón
    appearance: de manga corta
    when: en verano

sweater:
  text: jersey
  gender: m
  article: el
  accepted: [suéter]
  syllables: 2
  firstSound: x
  lastSound: i
  rhyme: rey
  describe: Prenda de lana cerrada y con mangas.
  sentence: La abuela lo teje para el invierno.
  phrase: De lana y cuello alto, un…
  answers:
    category: ropa
    material: de lana
    function: para abrigarse
    when: en invierno

coat:
  text: abrigo
  gender: m
  article: el
  accepted: [gabardina, chaquetón]
  syllables: 3
  firstSound: a
  lastSound: o
  rhyme: amigo
  describe: Prenda larga y gruesa para salir en invierno.
  sentence: Al llegar se deja en el perchero.
  phrase: Hace frío, póngase el…
  answers:
    category: ropa
    material: de paño
    when: en invierno
    parts: solapas y botones

vest:
  text: chaleco
  gender: m
  article: el
  syllables: 3
  firstSound: tʃ
  lastSound: o
  rhyme: muñeco
  describe: Prenda abotonada que deja fuera los brazos.
  sentence: En el coche llevamos uno reflectante.
  phrase: El traje lleva chaqueta, pantalón y…
  answers:
    category: ropa
    wear: sobre la camisa
    goesWith: con un traje
    parts: botones y bolsillos

suit:
  text: traje
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: e
  rhyme: garaje
  describe: Chaqueta y pantalón a juego.
  sentence: Se lleva con corbata a las bodas.
  phrase: El sastre me hizo un…
  answers:
    category: ropa
    parts: chaqueta y pantalón
    goesWith: con una corbata
    when: en las bodas

robe:
  text: bata
  gender: f
  article: la
  accepted: [albornoz, batín]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: lata
  describe: Prenda de casa que se ata con cinturón.
  sentence: Se pone al salir de la cama.
  phrase: Encima del pijama me pongo la…
  answers:
    function: para estar en casa
    wear: sobre el pijama
    feel: suave
    goesWith: con las zapatillas

pajamas:
  text: pijama
  gender: m
  article: el
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: cama
  describe: Ropa de dos piezas para dormir.
  sentence: Se guarda bajo la almohada.
  phrase: Para acostarme me pongo el…
  answers:
    category: ropa
    function: para dormir
    when: por la noche
    material: de algodón

dress:
  text: vestido
  gender: m
  article: el
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: nido
  describe: Prenda de mujer con cuerpo y falda unidos.
  sentence: El de flamenca lleva lunares.
  phrase: La novia estrena un precioso…
  answers:
    category: ropa
    parts: cuerpo y falda
    material: de tela
    when: en las fiestas

bikini:
  text: biquini
  gender: m
  article: el
  syllables: 3
  firstSound: b
  lastSound: i
  rhyme: mini
  describe: Bañador de dos piezas.
  sentence: Deja marcas al tomar el sol.
  phrase: En la playa lleva bañador o…
  answers:
    function: para bañarse
    parts: dos piezas
    location: en la playa
    when: en verano

hat:
  text: sombrero
  gender: m
  article: el
  syllables: 3
  firstSound: s
  lastSound: o
  rhyme: velero
  describe: Prenda para la cabeza, con ala y copa.
  sentence: Los caballeros lo levantaban al saludar.
  phrase: Ante usted, me quito el…
  answers:
    wear: en la cabeza
    parts: ala y copa
    material: de fieltro
    function: para protegerse del sol

cap:
  text: gorra
  gender: f
  article: la
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: ahorra
  describe: Prenda para la cabeza, con visera.
  sentence: Algunos jóvenes la llevan hacia atrás.
  phrase: El músico callejero pasa la…
  answers:
    wear: en la cabeza
    parts: una visera
    material: de tela
    function: para protegerse del sol

scarf:
  text: bufanda
  gender: f
  article: la
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: panda
  describe: Prenda larga de lana para el cuello.
  sentence: Los hinchas llevan la de su equipo.
  phrase: Gorro, guantes y…
  answers:
    wear: en el cuello
    material: de lana
    when: en invierno
    function: para abrigarse

gloves:
  text: guantes
  gender: m
  article: los
  syllables: 2
  firstSound: g
  lastSound: s
  rhyme: guisantes
  describe: Prendas que abrigan las manos, dedo a dedo.
  sentence: En invierno siempre se pierde uno.
  phrase: Con las manos frías, me pongo los…
  answers:
    wear: en las manos
    material: de piel
    when: en invierno
    parts: cinco dedos

mittens:
  text: manoplas
  gender: f
  article: las
  accepted: [guantes]
  syllables: 3
  firstSound: m
  lastSound: s
  rhyme: coplas
  describe: Prendas de lana que solo separan el pulgar.
  sentence: Los niños las llevan en la nieve.
  phrase: Cuatro dedos van juntos en las…
  answers:
    function: para abrigarse
    material: de lana
    when: en invierno
    goesWith: con un gorro

tie:
  text: corbata
  gender: f
  article: la
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: lata
  describe: Tira de tela anudada sobre la camisa.
  sentence: Su nudo se afloja tras la boda.
  phrase: Va de traje y…
  answers:
    wear: en el cuello
    material: de seda
    goesWith: con un traje
    shape: alargada

bow-tie:
  text: pajarita
  gender: f
  article: la
  syllables: 4
  firstSound: p
  lastSound: a
  rhyme: tirita
  describe: Lazo elegante para el cuello de la camisa.
  sentence: La llevan camareros y directores de orquesta.
  phrase: Va de esmoquin y…
  answers:
    wear: en el cuello
    shape: de lazo
    goesWith: con un esmoquin
    when: en las bodas

belt:
  text: cinturón
  gender: m
  article: el
  accepted: [cinto, correa]
  syllables: 3
  firstSound: θ
  lastSound: n
  rhyme: melón
  describe: Tira con hebilla que sujeta el pantalón.
  sentence: Tras una comilona se afloja un agujero.
  phrase: Hay que apretarse el…
  answers:
    function: para sujetar el pantalón
    material: de piel
    parts: hebilla y agujeros
    shape: larga y fina

glasses:
  text: gafas
  gender: f
  article: las
  accepted: [lentes]
  syllables: 2
  firstSound: g
  lastSound: s
  rhyme: jirafas
  describe: Dos cristales con montura para ver mejor.
  sentence: Se gradúan en la óptica.
  phrase: Para leer me pongo las…
  answers:
    function: para ver mejor
    parts: cristales y montura
    wear: en la cara
    location: en la óptica

sunglasses:
  text: gafas de sol
  gender: f
  article: las
  accepted: [gafas]
  syllables: 4
  firstSound: g
  lastSound: l
  rhyme: col
  describe: Cristales oscuros que protegen los ojos.
  sentence: Se llevan al conducir en verano.
  phrase: Si la luz deslumbra, me pongo las…
  answers:
    function: para proteger los ojos
    appearance: cristales oscuros
    wear: en la cara
    when: en verano

umbrella:
  text: paraguas
  gender: m
  article: el
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: enaguas
  describe: Se abre para protegerse de la lluvia.
  sentence: El viento fuerte le da la vuelta.
  phrase: Está lloviendo, coja el…
  answers:
    when: cuando llueve
    parts: tela, varillas y mango
    action: se abre y se cierra
    goesWith: con un impermeable

button:
  text: botón
  gender: m
  article: el
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: melón
  describe: Pieza redonda que pasa por el ojal.
  sentence: Si se cae, hay que coserlo.
  phrase: A la camisa le falta un…
  answers:
    function: para abrochar
    shape: redonda y plana
    location: en la camisa
    goesWith: con el ojal

zipper:
  text: cremallera
  gender: f
  article: la
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: pera
  describe: Cierre con dientes que sube y baja.
  sentence: A veces se atasca con la tela.
  phrase: Cierro la cazadora subiendo la…
  answers:
    function: para cerrar la ropa
    parts: dientes y tirador
    material: de metal
    action: sube y baja

giraffe:
  text: jirafa
  gender: f
  article: la
  syllables: 3
  firstSound: x
  lastSound: a
  rhyme: garrafa
  describe: Animal africano de cuello larguísimo.
  sentence: Come las hojas más altas.
  phrase: El animal más alto es la…
  answers:
    appearance: cuello muy largo
    size: muy grande
    action: come hojas
    location: en la sabana

monkey:
  text: mono
  gender: m
  article: el
  accepted: [macaco]
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: cono
  describe: Animal que trepa y come plátanos.
  sentence: En el zoo imita nuestros gestos.
  phrase: De liana en liana salta el…
  answers:
    category: un mamífero
    action: trepa
    goesWith: con plátanos
    location: en la selva

gorilla:
  text: gorila
  gender: m
  article: el
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: pila
  describe: El simio más grande y fuerte.
  sentence: Se golpea el pecho con los puños.
  phrase: El chimpancé, el orangután y el…
  answers:
    category: un simio
    color: negro
    size: muy grande
    location: en la selva

camel:
  text: camello
  gender: m
  article: el
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: sello
  describe: Animal del desierto con dos jorobas.
  sentence: Aguanta muchos días con poca agua.
  phrase: Cruzó el desierto montado en un…
  answers:
    parts: dos jorobas
    color: marrón
    action: lleva carga
    location: en el desierto

cheetah:
  text: guepardo
  gender: m
  article: el
  syllables: 3
  firstSound: g
  lastSound: o
  rhyme: dardo
  describe: Felino con manchas, el mejor corredor.
  sentence: En los documentales persigue gacelas.
  phrase: El animal más veloz es el…
  answers:
    category: un felino
    appearance: con manchas negras
    action: corre muy rápido
    location: en la sabana

rhinoceros:
  text: rinoceronte
  gender: m
  article: el
  syllables: 5
  firstSound: r
  lastSound: e
  rhyme: bisonte
  describe: Animal enorme con un cuerno en el hocico.
  sentence: Se baña en barro y embiste.
  phrase: Con su gran cuerno embiste el…
  answers:
    appearance: un gran cuerno
    color: gris
    size: muy grande
    action: embiste

squirrel:
  text: ardilla
  gender: f
  article: la
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: silla
  describe: Roedor de cola esponjosa que trepa árboles.
  sentence: Guarda nueces para el invierno.
  phrase: En el pino roe piñones una…
  answers:
    category: un roedor
    appearance: cola grande y peluda
    action: trepa
    location: en el bosque

buffalo:
  text: bisonte
  gender: m
  article: el
  accepted: [búfalo]
  syllables: 3
  firstSound: b
  lastSound: e
  rhyme: rinoceronte
  describe: Toro salvaje y lanudo, con joroba.
  sentence: Pasta en manadas en las praderas americanas.
  phrase: En la cueva prehistórica hay pintado un…
  answers:
    parts: cuernos y joroba
    color: marrón
    size: muy grande
    location: en las praderas

hedgehog:
  text: erizo
  gender: m
  article: el
  syllables: 3
  firstSound: e
  lastSound: o
  rhyme: chorizo
  describe: Animal pequeño cubierto de púas.
  sentence: Si se asusta, se hace una bola.
  phrase: Tiene más púas que un…
  answers:
    appearance: lleno de púas
    size: pequeño
    action: se hace una bola
    location: en el campo

kangaroo:
  text: canguro
  gender: m
  article: el
  syllables: 3
  firstSound: k
  lastSound: o
  rhyme: seguro
  describe: Animal saltarín con una bolsa en la tripa.
  sentence: Lleva a su cría a todas partes.
  phrase: Con su cría en la bolsa salta el…
  answers:
    category: un mamífero
    action: da brincos
    parts: bolsa y cola larga
    location: en las llanuras australianas

koala:
  text: koala
  gender: m
  article: el
  syllables: 3
  firstSound: k
  lastSound: a
  rhyme: pala
  describe: Animal gris australiano que come eucalipto.
  sentence: Duerme todo el día en un árbol.
  phrase: Abrazado al eucalipto duerme el…
  answers:
    color: gris
    action: come eucalipto
    feel: peludo
    location: en los árboles

moose:
  text: alce
  gender: m
  article: el
  syllables: 2
  firstSound: a
  lastSound: e
  nearRhyme: parche
  describe: Ciervo enorme de astas anchas y planas.
  sentence: Cruza las carreteras de los países fríos.
  phrase: Más grande que el reno es el…
  answers:
    appearance: astas anchas
    size: muy grande
    color: marrón
    location: en el bosque

panda:
  text: panda
  gender: m
  article: el
  accepted: [oso panda]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: bufanda
  describe: Oso chino, blanco y negro.
  sentence: Pasa el día masticando cañas.
  phrase: Come bambú el oso…
  answers:
    color: blanco y negro
    action: come bambú
    location: en los bosques chinos
    feel: peludo

polar-bear:
  text: oso polar
  gender: m
  article: el
  accepted: [oso, oso blanco]
  syllables: 4
  firstSound: o
  lastSound: r
  rhyme: pulgar
  describe: Gran fiera blanca que vive entre hielos.
  sentence: Aguanta el frío gracias a su grueso pelaje.
  phrase: Sobre el hielo caza focas el…
  answers:
    color: blanco
    size: muy grande
    action: caza focas
    location: en el hielo

bat:
  text: murciélago
  gender: m
  article: el
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: archipiélago
  describe: Mamífero que vuela de noche.
  sentence: Duerme colgado boca abajo.
  phrase: El vampiro se convierte en…
  answers:
    category: un mamífero
    action: caza de noche
    location: en las cuevas
    appearance: un ratón con alas

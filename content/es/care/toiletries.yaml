toothbrush:
  text: cepillo de dientes
  gender: m
  article: el
  accepted: [cepillo]
  syllables: 6
  firstSound: θ
  lastSound: s
  rhyme: puentes
  describe: Utensilio con cerdas para limpiar la boca.
  sentence: Se guarda en un vaso del lavabo.
  phrase: Pongo la pasta en el…
  answers:
    function: para limpiar la boca
    parts: mango y cerdas
    when: después de comer
    location: en el baño

toothpaste:
  text: pasta de dientes
  gender: f
  article: la
  accepted: [pasta, dentífrico]
  syllables: 5
  firstSound: p
  lastSound: s
  rhyme: puentes
  describe: Crema con flúor para limpiar la boca.
  sentence: Deja el aliento fresco.
  phrase: Contra las caries, un tubo de…
  answers:
    function: para limpiar la boca
    taste: a menta
    location: en un tubo
    when: después de comer

floss:
  text: hilo dental
  gender: m
  article: el
  accepted: [seda dental]
  syllables: 4
  firstSound: i
  lastSound: l
  rhyme: sal
  describe: Hebra fina para limpiar entre las muelas.
  sentence: Se saca un trozo de su cajita.
  phrase: Entre las muelas me paso el…
  answers:
    function: para limpiar entre las muelas
    shape: larga y fina
    when: después de comer
    location: en el baño

dentures:
  text: dentadura
  gender: f
  article: la
  accepted: [dentadura postiza]
  syllables: 4
  firstSound: d
  lastSound: a
  rhyme: pintura
  describe: Prótesis de la boca para masticar.
  sentence: Pasa la noche en un vaso.
  phrase: Para masticar, el abuelo se pone la…
  answers:
    function: para masticar
    wear: en la boca
    category: una prótesis
    color: blanco y rosa

soap:
  text: jabón
  gender: m
  article: el
  syllables: 2
  firstSound: x
  lastSound: n
  rhyme: melón
  describe: Pastilla que hace espuma para lavarse.
  sentence: Mojado, se escurre de las manos.
  phrase: Lávese con agua y…
  answers:
    function: para lavarse
    feel: resbaladizo
    action: hace espuma
    smell: a limpio

shampoo:
  text: champú
  gender: m
  article: el
  syllables: 2
  firstSound: tʃ
  lastSound: u
  rhyme: iglú
  describe: Jabón líquido para el pelo.
  sentence: Escuece si entra en los ojos.
  phrase: Me lavo la cabeza con…
  answers:
    function: para lavar el pelo
    action: hace espuma
    location: en la ducha
    smell: a limpio

deodorant:
  text: desodorante
  gender: m
  article: el
  syllables: 5
  firstSound: d
  lastSound: e
  rhyme: volante
  describe: Producto contra el olor a sudor.
  sentence: Se pone al salir de la ducha.
  phrase: En las axilas me echo…
  answers:
    function: para oler bien
    wear: en las axilas
    when: después de la ducha
    location: en el baño

lotion:
  text: crema
  gender: f
  article: la
  accepted: [loción]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: tema
  describe: Producto blanco que hidrata la piel.
  sentence: Se extiende por las manos secas.
  phrase: Para la piel seca, póngase…
  answers:
    function: para hidratar la piel
    color: blanco
    feel: suave
    when: después de la ducha

tissues:
  text: pañuelos
  gender: m
  article: los
  accepted: [clínex]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: caramelos
  describe: Papeles suaves para sonarse la nariz.
  sentence: Con ellos se secan las lágrimas.
  phrase: Para el catarro, un paquete de…
  answers:
    function: para sonarse
    material: de papel
    feel: suave
    when: con el catarro

toilet-paper:
  text: papel higiénico
  gender: m
  article: el
  accepted: [papel, papel de váter]
  syllables: 6
  firstSound: p
  lastSound: o
  nearRhyme: médico
  describe: Rollo blanco que cuelga junto al retrete.
  sentence: Al acabarse, queda un tubo de cartón.
  phrase: En el baño falta un rollo de…
  answers:
    function: para limpiarse
    shape: de rollo
    color: blanco
    location: en el baño

cotton-swab:
  text: bastoncillo
  gender: m
  article: el
  syllables: 4
  firstSound: b
  lastSound: o
  rhyme: anillo
  describe: Palito con algodón en las puntas.
  sentence: Sirve para retocar el maquillaje.
  phrase: Se limpia las orejas con un…
  answers:
    function: para limpiar las orejas
    parts: palito y algodón
    size: pequeño
    location: en el baño

spatula:
  text: espátula
  gender: f
  article: la
  accepted: [paleta]
  syllables: 4
  firstSound: e
  lastSound: a
  nearRhyme: báscula
  describe: Utensilio plano para voltear la comida.
  sentence: Despega el pescado de la plancha.
  phrase: Volteo la hamburguesa con la…
  answers:
    function: para voltear la comida
    shape: larga y plana
    goesWith: con la sartén
    location: en la cocina

ladle:
  text: cucharón
  gender: m
  article: el
  accepted: [cazo, cacillo]
  syllables: 3
  firstSound: k
  lastSound: n
  rhyme: melón
  describe: Utensilio hondo de mango largo para servir.
  sentence: Con dos se llena el plato de lentejas.
  phrase: Sirvo la sopa con el…
  answers:
    function: para servir la sopa
    material: de metal
    goesWith: con la olla
    shape: redonda y honda

whisk:
  text: varillas
  gender: f
  article: las
  accepted: [batidor]
  syllables: 3
  firstSound: b
  lastSound: s
  rhyme: cerillas
  describe: Utensilio de alambres curvos para montar nata.
  sentence: Deshacen los grumos de la bechamel.
  phrase: Monto las claras con las…
  answers:
    function: para montar nata
    parts: mango y alambres
    goesWith: con un bol
    location: en la cocina

grater:
  text: rallador
  gender: m
  article: el
  syllables: 3
  firstSound: r
  lastSound: r
  rhyme: tambor
  describe: Utensilio con agujeros afilados que desmenuza queso.
  sentence: Al usarlo, cuidado con los nudillos.
  phrase: Paso la zanahoria por el…
  answers:
    function: para desmenuzar
    appearance: lleno de agujeros
    material: de metal
    goesWith: con queso

peeler:
  text: pelador
  gender: m
  article: el
  accepted: [pelapatatas]
  syllables: 3
  firstSound: p
  lastSound: r
  rhyme: tambor
  describe: Utensilio con cuchilla para quitar mondas.
  sentence: Saca tiras muy finas del calabacín.
  phrase: Mondo las zanahorias con el…
  answers:
    function: para quitar la monda
    parts: mango y cuchilla
    goesWith: con zanahorias
    location: en la cocina

corkscrew:
  text: sacacorchos
  gender: m
  article: el
  accepted: [abridor]
  syllables: 4
  firstSound: s
  lastSound: s
  nearRhyme: bizcochos
  describe: Utensilio con espiral para destapar botellas.
  sentence: El camarero lo lleva en el bolsillo.
  phrase: Abro el vino con el…
  answers:
    function: para destapar botellas
    parts: mango y espiral
    goesWith: con vino
    who: los camareros

can-opener:
  text: abrelatas
  gender: m
  article: el
  accepted: [abridor]
  syllables: 4
  firstSound: a
  lastSound: s
  rhyme: patatas
  describe: Utensilio que corta la tapa de las conservas.
  sentence: Hace falta cuando se rompe la anilla.
  phrase: Para destapar el atún necesito el…
  answers:
    function: para destapar conservas
    parts: mangos y rueda
    material: de metal
    location: en la cocina

funnel:
  text: embudo
  gender: m
  article: el
  syllables: 3
  firstSound: e
  lastSound: o
  rhyme: felpudo
  describe: Cono hueco para pasar líquidos.
  sentence: Evita derramar el aceite de la garrafa.
  phrase: Relleno la botella con un…
  answers:
    function: para llenar botellas
    shape: de cono
    material: de plástico
    location: en la cocina

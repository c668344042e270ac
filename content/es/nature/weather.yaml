cloud:
  text: nube
  gender: f
  article: la
  syllables: 2
  firstSound: n
  lastSound: e
  rhyme: sube
  describe: Masa blanca que flota en el cielo.
  sentence: Cuando se pone gris, anuncia lluvia.
  phrase: Al sol lo tapa una…
  answers:
    location: en el cielo
    color: blanco
    appearance: como de algodón
    material: de vapor de agua

rain:
  text: lluvia
  gender: f
  article: la
  syllables: 2
  firstSound: ʝ
  lastSound: a
  rhyme: rubia
  describe: Agua que cae de las nubes.
  sentence: Deja la calle llena de charcos.
  phrase: Cantando bajo la…
  answers:
    source: de las nubes
    material: de gotas de agua
    action: moja
    goesWith: con un paraguas

rainbow:
  text: arcoíris
  gender: m
  article: el
  accepted: [arco iris]
  syllables: 4
  firstSound: a
  lastSound: s
  nearRhyme: crisis
  describe: Banda curva de siete colores en el cielo.
  sentence: Aparece cuando llueve y hace sol.
  phrase: Los siete colores del…
  answers:
    color: de muchos colores
    shape: curva
    location: en el cielo
    when: tras la lluvia

lightning:
  text: rayo
  gender: m
  article: el
  accepted: [relámpago]
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: caballo
  describe: Descarga eléctrica de una tormenta.
  sentence: Poco después se oye el trueno.
  phrase: Durante la tormenta cayó un…
  answers:
    location: en el cielo
    when: en las tormentas
    goesWith: con el trueno
    appearance: una línea de luz

tornado:
  text: tornado
  gender: m
  article: el
  accepted: [torbellino]
  syllables: 3
  firstSound: t
  lastSound: o
  rhyme: helado
  describe: Embudo de viento que gira y arrasa.
  sentence: A su paso arranca tejados y árboles.
  phrase: Ese remolino gigante es un…
  answers:
    shape: de embudo
    material: de viento
    action: da vueltas
    when: en las tormentas

snowflake:
  text: copo de nieve
  gender: m
  article: el
  accepted: [copo]
  syllables: 5
  firstSound: k
  lastSound: e
  rhyme: llueve
  describe: Estrellita de hielo que cae del cielo.
  sentence: Se derrite al tocar la mano.
  phrase: Blanco y ligero, cae un…
  answers:
    shape: de estrella
    feel: frío
    source: de las nubes
    when: en invierno

snowman:
  text: muñeco de nieve
  gender: m
  article: el
  accepted: [muñeco]
  syllables: 6
  firstSound: m
  lastSound: e
  rhyme: llueve
  describe: Figura blanca con nariz de zanahoria.
  sentence: Se derrite cuando sale el sol.
  phrase: Con tres bolas heladas hicimos un…
  answers:
    color: blanco
    feel: frío
    goesWith: con bufanda y sombrero
    when: en invierno

icicle:
  text: carámbanos
  gender: m
  article: los
  accepted: [carámbano, chuzos, témpanos]
  syllables: 4
  firstSound: k
  lastSound: s
  nearRhyme: plátanos
  describe: Puntas de hielo que cuelgan del tejado.
  sentence: Gotean cuando les da el sol.
  phrase: Con la helada, del alero cuelgan…
  answers:
    material: de hielo
    shape: puntiaguda
    location: en el tejado
    when: en invierno

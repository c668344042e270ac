broom:
  text: escoba
  gender: f
  article: la
  syllables: 3
  firstSound: e
  lastSound: a
  rhyme: joroba
  describe: Utensilio de palo largo para barrer.
  sentence: Se pasa por la cocina tras comer.
  phrase: La bruja vuela en su…
  answers:
    function: para barrer
    parts: palo y cerdas
    goesWith: con el recogedor
    material: de madera y paja

mop:
  text: fregona
  gender: f
  article: la
  accepted: [mocho]
  syllables: 3
  firstSound: f
  lastSound: a
  rhyme: trona
  describe: Palo con tiras para lavar el suelo.
  sentence: Se pasa después de barrer.
  phrase: Escurro en el cubo la…
  answers:
    function: para limpiar el suelo
    parts: palo y tiras
    goesWith: con un cubo
    feel: húmedo

bucket:
  text: cubo
  gender: m
  article: el
  accepted: [balde]
  syllables: 2
  firstSound: k
  lastSound: o
  rhyme: tubo
  describe: Recipiente con asa para acarrear agua.
  sentence: Se pone debajo de la gotera.
  phrase: Meta la fregona en el…
  answers:
    function: para llevar agua
    material: de metal
    parts: un asa
    goesWith: con la fregona

vacuum:
  text: aspiradora
  gender: f
  article: la
  accepted: [aspirador]
  syllables: 5
  firstSound: a
  lastSound: a
  rhyme: lavadora
  describe: Aparato que se traga el polvo.
  sentence: Su ruido asusta al gato.
  phrase: Por la alfombra paso la…
  answers:
    category: un electrodoméstico
    function: para quitar el polvo
    parts: tubo, cable y ruedas
    noise: zumba

dustpan:
  text: recogedor
  gender: m
  article: el
  accepted: [pala]
  syllables: 4
  firstSound: r
  lastSound: r
  rhyme: tambor
  describe: Utensilio donde se echa lo barrido.
  sentence: Se vacía en la basura.
  phrase: La escoba y el…
  answers:
    function: para retirar lo barrido
    material: de plástico
    goesWith: con la escoba
    location: en la cocina

sponge:
  text: esponja
  gender: f
  article: la
  accepted: [estropajo]
  syllables: 3
  firstSound: e
  lastSound: a
  rhyme: monja
  describe: Objeto blando y poroso que absorbe agua.
  sentence: Se estruja y suelta espuma.
  phrase: Absorbe como una…
  answers:
    function: para fregar
    feel: blando
    action: absorbe agua
    goesWith: con jabón

trash-can:
  text: cubo de basura
  gender: m
  article: el
  accepted: [cubo]
  syllables: 6
  firstSound: k
  lastSound: a
  rhyme: pintura
  describe: Recipiente con tapa para los desperdicios.
  sentence: Cada noche se le cambia la bolsa.
  phrase: Tire las mondas al…
  answers:
    function: para tirar los desperdicios
    parts: tapa y asas
    smell: a podrido
    goesWith: con una bolsa

spray-bottle:
  text: pulverizador
  gender: m
  article: el
  accepted: [espray, vaporizador]
  syllables: 5
  firstSound: p
  lastSound: r
  rhyme: tambor
  describe: Botella con gatillo que rocía líquido.
  sentence: Con él se humedece la ropa al planchar.
  phrase: Rocío las plantas con el…
  answers:
    function: para rociar
    parts: botella y gatillo
    material: de plástico
    goesWith: con un trapo

feather-duster:
  text: plumero
  gender: m
  article: el
  syllables: 3
  firstSound: p
  lastSound: o
  rhyme: velero
  describe: Utensilio suave con mango para quitar el polvo.
  sentence: Se pasa entre las figuritas del salón.
  phrase: Quito el polvo con el…
  answers:
    function: para quitar el polvo
    feel: suave
    appearance: un penacho con mango
    when: al hacer limpieza

flyswatter:
  text: matamoscas
  gender: m
  article: el
  syllables: 4
  firstSound: m
  lastSound: s
  rhyme: roscas
  describe: Paleta de rejilla para aplastar insectos.
  sentence: En verano se tiene siempre a mano.
  phrase: Aplastó al bicho con el…
  answers:
    function: para aplastar insectos
    parts: mango y rejilla
    material: de plástico
    when: en verano

mousetrap:
  text: ratonera
  gender: f
  article: la
  accepted: [trampa, cepo]
  syllables: 4
  firstSound: r
  lastSound: a
  rhyme: pera
  describe: Artilugio con muelle para cazar roedores.
  sentence: Se deja de noche en el desván.
  phrase: Puso queso de cebo en la…
  answers:
    function: para cazar roedores
    parts: tabla y muelle
    goesWith: con queso
    noise: un chasquido

washing-machine:
  text: lavadora
  gender: f
  article: la
  syllables: 4
  firstSound: l
  lastSound: a
  rhyme: mecedora
  describe: Electrodoméstico que hace la colada.
  sentence: Tiembla mucho al centrifugar.
  phrase: Meto la ropa sucia en la…
  answers:
    category: un electrodoméstico
    function: para hacer la colada
    parts: tambor y puerta
    goesWith: con detergente

iron:
  text: plancha
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: mancha
  describe: Aparato caliente que alisa la ropa.
  sentence: Suelta vapor sobre las camisas.
  phrase: Está arrugado, pásele la…
  answers:
    category: un electrodoméstico
    function: para quitar arrugas
    action: echa vapor
    feel: caliente

ironing-board:
  text: tabla de planchar
  gender: f
  article: la
  accepted: [tabla]
  syllables: 5
  firstSound: t
  lastSound: r
  rhyme: pulgar
  describe: Mesa plegable donde se alisa la ropa.
  sentence: Se guarda de pie tras la puerta.
  phrase: Para alisar las camisas, despliego la…
  answers:
    function: para alisar la ropa
    parts: patas y funda
    shape: alargada
    action: se pliega

clothespin:
  text: pinza
  gender: f
  article: la
  accepted: [pinza de la ropa]
  syllables: 2
  firstSound: p
  lastSound: a
  nearRhyme: cinta
  describe: Pieza con muelle que sujeta la ropa tendida.
  sentence: A veces se cae al patio.
  phrase: Tiendo el calcetín con una…
  answers:
    function: para tender
    material: de madera
    size: pequeño
    location: en el tendedero

clothesline:
  text: tendedero
  gender: m
  article: el
  accepted: [tendal]
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: velero
  describe: Cuerdas donde se seca la colada.
  sentence: Si llueve, hay que correr a vaciarlo.
  phrase: Cuelgo la ropa mojada en el…
  answers:
    function: para secar la ropa
    parts: cuerdas y postes
    goesWith: con pinzas
    location: en el patio

basket:
  text: cesta
  gender: f
  article: la
  accepted: [cesto, canasta]
  syllables: 2
  firstSound: θ
  lastSound: a
  rhyme: fiesta
  describe: Recipiente de mimbre con asa.
  sentence: En Navidad llega llena de turrones.
  phrase: Puso todos los huevos en la misma…
  answers:
    function: para llevar cosas
    material: de mimbre
    parts: un asa
    when: al buscar setas

nest:
  text: nido
  gender: m
  article: el
  syllables: 2
  firstSound: n
  lastSound: o
  rhyme: batido
  describe: Casa de ramitas que hacen los pájaros.
  sentence: La cigüeña lo pone en el campanario.
  phrase: El polluelo se cayó del…
  answers:
    material: de ramitas
    who: los pájaros
    location: en los árboles
    goesWith: con huevos

feather:
  text: pluma
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: espuma
  describe: Cada pieza ligera que cubre a las aves.
  sentence: Antes se mojaba en tinta para escribir.
  phrase: Ligero como una…
  answers:
    source: de las aves
    feel: suave
    shape: alargada
    function: para volar

shell:
  text: concha
  gender: f
  article: la
  accepted: [vieira]
  syllables: 2
  firstSound: k
  lastSound: a
  nearRhyme: colcha
  describe: Caparazón que se recoge en la playa.
  sentence: El peregrino la cuelga de su mochila.
  phrase: La almeja se esconde en su…
  answers:
    location: en la playa
    shape: de abanico
    feel: duro
    who: los peregrinos

web:
  text: telaraña
  gender: f
  article: la
  accepted: [tela de araña]
  syllables: 4
  firstSound: t
  lastSound: a
  rhyme: caña
  describe: Red de hilos que atrapa moscas.
  sentence: Aparece en los rincones del desván.
  phrase: Con el plumero quito del techo una…
  answers:
    function: para atrapar moscas
    appearance: una red fina
    feel: pegajoso
    location: en los rincones

rock:
  text: piedra
  gender: f
  article: la
  accepted: [roca, pedrusco]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: hiedra
  describe: Trozo duro de mineral que hay por el suelo.
  sentence: Se tira al río para que rebote.
  phrase: Tropezó dos veces con la misma…
  answers:
    feel: duro
    color: gris
    location: en el campo
    function: para hacer muros

pot:
  text: olla
  gender: f
  article: la
  accepted: [cazuela, cacerola, puchero]
  syllables: 2
  firstSound: o
  lastSound: a
  rhyme: joya
  describe: Recipiente hondo con dos asas para cocer.
  sentence: En ella hierven las lentejas.
  phrase: El cocido se hace en la…
  answers:
    function: para guisar
    material: de metal
    parts: tapa y asas
    location: en la cocina

pan:
  text: sartén
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: n
  rhyme: tren
  describe: Recipiente con mango para freír.
  sentence: Cuando está vieja, todo se pega.
  phrase: Frío el huevo en la…
  answers:
    function: para freír
    shape: redonda y plana
    goesWith: con aceite
    location: en la cocina

kettle:
  text: hervidor
  gender: m
  article: el
  accepted: [tetera]
  syllables: 3
  firstSound: e
  lastSound: r
  rhyme: tambor
  describe: Recipiente con pitorro para calentar agua.
  sentence: Silba cuando empieza a salir vapor.
  phrase: Caliento agua para infusiones en el…
  answers:
    function: para calentar agua
    material: de metal
    noise: silba
    parts: asa, tapa y pitorro

lid:
  text: tapa
  gender: f
  article: la
  accepted: [tapadera]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: mapa
  describe: Pieza redonda que cubre la olla.
  sentence: Al levantarla sale el vapor.
  phrase: Póngale a la cazuela su…
  answers:
    function: para cubrir la olla
    shape: redonda
    material: de metal
    location: en la cocina

colander:
  text: escurridor
  gender: m
  article: el
  accepted: [colador]
  syllables: 4
  firstSound: e
  lastSound: r
  rhyme: tambor
  describe: Cuenco con agujeros para quitar el agua.
  sentence: En él se deja la lechuga recién lavada.
  phrase: Vuelco la pasta cocida en el…
  answers:
    function: para quitar el agua
    appearance: lleno de agujeros
    goesWith: con la pasta
    location: en la cocina

cutting-board:
  text: tabla
  gender: f
  article: la
  accepted: [tabla de cortar]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: habla
  describe: Madera plana sobre la que se corta.
  sentence: Protege la encimera del cuchillo.
  phrase: Pico la cebolla sobre la…
  answers:
    function: para cortar encima
    material: de madera
    shape: rectangular
    goesWith: con un cuchillo

rolling-pin:
  text: rodillo
  gender: m
  article: el
  syllables: 3
  firstSound: r
  lastSound: o
  rhyme: anillo
  describe: Cilindro de madera para aplanar la masa.
  sentence: Se enharina antes de hacer empanada.
  phrase: Estiro la masa con el…
  answers:
    function: para estirar la masa
    material: de madera
    shape: de cilindro
    goesWith: con harina

oven-mitt:
  text: manopla
  gender: f
  article: la
  accepted: [guante, guante de horno]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: copla
  describe: Funda acolchada para coger cosas calientes.
  sentence: Cuelga de un gancho junto a los fogones.
  phrase: Saco la bandeja del horno con la…
  answers:
    function: para evitar quemaduras
    material: de tela acolchada
    goesWith: con el horno
    location: en la cocina

apron:
  text: delantal
  gender: m
  article: el
  accepted: [mandil]
  syllables: 3
  firstSound: d
  lastSound: l
  rhyme: sal
  describe: Prenda que protege la ropa al cocinar.
  sentence: Se ata a la espalda con un lazo.
  phrase: Para cocinar me pongo el…
  answers:
    function: para evitar manchas
    material: de tela
    who: los cocineros
    parts: cintas y bolsillo

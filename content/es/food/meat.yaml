steak:
  text: filete
  gender: m
  article: el
  accepted: [bistec, entrecot, chuleta]
  syllables: 3
  firstSound: f
  lastSound: e
  rhyme: cohete
  describe: Tajada de ternera a la plancha.
  sentence: Se pide al punto o muy hecho.
  phrase: Con huevo y pan rallado empano un…
  answers:
    category: carne
    source: de la ternera
    prepare: a la plancha
    goesWith: con patatas fritas

ham:
  text: jamón
  gender: m
  article: el
  syllables: 2
  firstSound: x
  lastSound: n
  rhyme: melón
  describe: Pata de cerdo curada o cocida.
  sentence: Se corta en lonchas muy finas.
  phrase: De primero, melón con…
  answers:
    source: del cerdo
    taste: salado
    prepare: en lonchas
    location: en la charcutería

sausage:
  text: salchichas
  gender: f
  article: las
  accepted: [longanizas]
  syllables: 3
  firstSound: s
  lastSound: s
  rhyme: fichas
  describe: Carne fresca embutida en tripas finas.
  sentence: Los alemanes las toman con cerveza.
  phrase: Los perritos calientes se hacen con…
  answers:
    category: carne
    shape: alargada
    prepare: en la sartén
    goesWith: con mostaza

turkey:
  text: pavo
  gender: m
  article: el
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: clavo
  describe: Ave grande que se asa en Navidad.
  sentence: Sale del horno relleno y dorado.
  phrase: En Nochebuena trinchamos el…
  answers:
    category: carne
    prepare: al horno
    when: en Navidad
    parts: pechuga, alas y muslos

drumstick:
  text: muslo
  gender: m
  article: el
  accepted: [muslito]
  syllables: 2
  firstSound: m
  lastSound: o
  nearRhyme: mulo
  describe: Parte carnosa de la pata del pollo.
  sentence: Se come agarrándolo por el hueso.
  phrase: Del pollo, la pechuga o el…
  answers:
    category: carne
    source: del pollo
    prepare: al horno
    parts: carne, piel y hueso

ribs:
  text: costillas
  gender: f
  article: las
  accepted: [costillar]
  syllables: 3
  firstSound: k
  lastSound: s
  rhyme: cerillas
  describe: Huesos del pecho del cerdo, con carne.
  sentence: En la barbacoa se comen con los dedos.
  phrase: De cerdo y con salsa barbacoa, unas…
  answers:
    category: carne
    source: del cerdo
    prepare: a la brasa
    appearance: huesos en fila

meatballs:
  text: albóndigas
  gender: f
  article: las
  syllables: 4
  firstSound: a
  lastSound: s
  nearRhyme: góndolas
  describe: Bolas de carne picada en salsa.
  sentence: Se enharinan y se fríen antes de guisarlas.
  phrase: Con carne picada hago hamburguesas y…
  answers:
    material: de carne picada
    shape: redonda
    prepare: en salsa
    goesWith: con patatas

salami:
  text: salchichón
  gender: m
  article: el
  accepted: [salami, fuet]
  syllables: 3
  firstSound: s
  lastSound: n
  rhyme: melón
  describe: Embutido curado con granos de pimienta.
  sentence: Va en rodajas en el bocadillo.
  phrase: Jamón, chorizo y…
  answers:
    category: un embutido
    source: del cerdo
    prepare: en rodajas
    goesWith: con pan

kebab:
  text: brochetas
  gender: f
  article: las
  accepted: [pinchos, pinchitos, pinchos morunos]
  syllables: 3
  firstSound: b
  lastSound: s
  rhyme: muletas
  describe: Trozos de carne y verdura ensartados en palos.
  sentence: Se les da la vuelta en la parrilla.
  phrase: Ensarto carne y pimiento para hacer…
  answers:
    material: de carne y verdura
    shape: alargada
    prepare: a la brasa
    when: en las barbacoas

salmon:
  text: salmón
  gender: m
  article: el
  syllables: 2
  firstSound: s
  lastSound: n
  rhyme: melón
  describe: Pescado de carne anaranjada.
  sentence: Remonta los ríos para poner sus huevos.
  phrase: Ahumado, con eneldo y alcaparras, el…
  answers:
    category: un pescado
    color: naranja
    prepare: a la plancha
    location: en la pescadería

shrimp:
  text: gamba
  gender: f
  article: la
  accepted: [langostino, camarón]
  syllables: 2
  firstSound: g
  lastSound: a
  rhyme: samba
  describe: Marisco pequeño y rosado que se pela.
  sentence: Al ajillo se sirve en cazuela.
  phrase: De la cazuela al ajillo pincho una…
  answers:
    category: un marisco
    color: rosa
    prepare: al ajillo
    source: del mar

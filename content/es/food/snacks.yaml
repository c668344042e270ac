popcorn:
  text: palomitas
  gender: f
  article: las
  syllables: 4
  firstSound: p
  lastSound: s
  rhyme: tortitas
  describe: Granos de maíz que estallan con calor.
  sentence: Se hacen en el microondas, en bolsa.
  phrase: En el cine comemos…
  answers:
    material: de maíz
    color: blanco
    taste: salado
    location: en el cine

peanut:
  text: cacahuete
  gender: m
  article: el
  accepted: [maní]
  syllables: 4
  firstSound: k
  lastSound: e
  rhyme: filete
  describe: Fruto seco con dos granos en una vaina.
  sentence: En el bar lo ponen salado.
  phrase: El elefante coge con la trompa un…
  answers:
    category: un fruto seco
    parts: cáscara y dos granos
    taste: salado
    when: en el aperitivo

walnut:
  text: nuez
  gender: f
  article: la
  syllables: 1
  firstSound: n
  lastSound: θ
  rhyme: pez
  describe: Fruto seco que parece un cerebro.
  sentence: Hay que cascarla para comerla.
  phrase: El fruto del nogal es la…
  answers:
    category: un fruto seco
    shape: de cerebro
    feel: duro
    goesWith: con miel

almonds:
  text: almendras
  gender: f
  article: las
  syllables: 3
  firstSound: a
  lastSound: s
  nearRhyme: piedras
  describe: Frutos secos del turrón y el mazapán.
  sentence: Se toman fritas o garrapiñadas.
  phrase: El turrón lleva miel y…
  answers:
    category: un fruto seco
    shape: ovalada
    color: marrón
    function: para hacer turrón

pistachios:
  text: pistachos
  gender: m
  article: los
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: muchachos
  describe: Frutos secos verdes, de cáscara entreabierta.
  sentence: Se abren con la uña, uno tras otro.
  phrase: Los frutos secos verdes son los…
  answers:
    category: un fruto seco
    color: verde
    taste: salado
    when: en el aperitivo

raisins:
  text: pasas
  gender: f
  article: las
  syllables: 2
  firstSound: p
  lastSound: s
  rhyme: casas
  describe: Uvas secas y arrugadas.
  sentence: Endulzan las espinacas con piñones.
  phrase: Para la memoria, rabillos de…
  answers:
    source: de la uva
    feel: arrugado
    taste: dulce
    goesWith: con piñones

pickle:
  text: pepinillo
  gender: m
  article: el
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: anillo
  describe: Encurtido verde, alargado y crujiente.
  sentence: Va pinchado en las banderillas del bar.
  phrase: La banderilla lleva aceituna, cebolleta y…
  answers:
    category: un encurtido
    color: verde
    prepare: en vinagre
    when: en el aperitivo

olives:
  text: aceitunas
  gender: f
  article: las
  accepted: [olivas]
  syllables: 4
  firstSound: a
  lastSound: s
  rhyme: vacunas
  describe: Frutos verdes de aperitivo, con hueso o rellenos.
  sentence: En el bar las ponen con la caña.
  phrase: Rellenas de anchoa, unas…
  answers:
    color: verde
    shape: ovalada
    taste: salado
    when: en el aperitivo

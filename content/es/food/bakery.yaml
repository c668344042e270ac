bread:
  text: pan
  gender: m
  article: el
  accepted: [pan de molde]
  syllables: 1
  firstSound: p
  lastSound: n
  rhyme: imán
  describe: Alimento básico con corteza y miga.
  sentence: Se compra a diario, recién hecho.
  phrase: Deme una barra de…
  answers:
    material: de harina y agua
    parts: corteza y miga
    function: para hacer bocadillos
    prepare: al horno

croissant:
  text: cruasán
  gender: m
  article: el
  syllables: 2
  firstSound: k
  lastSound: n
  rhyme: pan
  describe: Bollo de hojaldre con dos cuernos.
  sentence: En la cafetería lo sirven a la plancha.
  phrase: El bollo francés más famoso es el…
  answers:
    category: un bollo
    shape: de media luna
    material: de hojaldre
    when: en el desayuno

muffin:
  text: magdalena
  gender: f
  article: la
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: avena
  describe: Bollo pequeño en un molde de papel.
  sentence: Se moja en la leche al desayunar.
  phrase: Un bollito casero con copete es una…
  answers:
    category: un bollo
    feel: esponjoso
    prepare: al horno
    when: en el desayuno

doughnut:
  text: rosquilla
  gender: f
  article: la
  accepted: [dónut, berlina]
  syllables: 3
  firstSound: r
  lastSound: a
  rhyme: silla
  describe: Dulce frito con un agujero en medio.
  sentence: Suele llevar un baño de azúcar.
  phrase: Un dulce en forma de aro es una…
  answers:
    category: un bollo
    shape: de aro
    taste: dulce
    when: en la merienda

flour:
  text: harina
  gender: f
  article: la
  syllables: 3
  firstSound: a
  lastSound: a
  rhyme: cocina
  describe: Polvo blanco de trigo molido.
  sentence: Con ella se reboza el pescado.
  phrase: La bechamel lleva leche, mantequilla y…
  answers:
    color: blanco
    source: del trigo
    function: para hacer pan
    location: en la despensa

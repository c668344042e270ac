cake:
  text: tarta
  gender: f
  article: la
  accepted: [pastel]
  syllables: 2
  firstSound: t
  lastSound: a
  rhyme: carta
  describe: Dulce grande que lleva velas de cumpleaños.
  sentence: Los novios la cortan en la boda.
  phrase: Sopla las velas de la…
  answers:
    category: un postre
    material: de bizcocho y chocolate
    goesWith: con velas
    when: en los cumpleaños

cheesecake:
  text: tarta de queso
  gender: f
  article: la
  accepted: [tarta]
  syllables: 5
  firstSound: t
  lastSound: o
  rhyme: beso
  describe: Postre cremoso con base de galleta y mermelada.
  sentence: En el restaurante la sirven con frutos rojos.
  phrase: Con galleta, requesón y mermelada hago una…
  answers:
    category: un postre
    feel: cremoso
    goesWith: con mermelada
    taste: dulce

pie:
  text: pastel
  gender: m
  article: el
  accepted: [tarta]
  syllables: 2
  firstSound: p
  lastSound: l
  rhyme: miel
  describe: Dulce de masa horneada, relleno de fruta.
  sentence: Se deja enfriar en la ventana.
  phrase: Solo falta la guinda del…
  answers:
    category: un postre
    material: de masa y fruta
    prepare: al horno
    shape: redonda

cookie:
  text: galleta
  gender: f
  article: la
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: seta
  describe: Dulce plano, redondo y crujiente.
  sentence: Se ablanda al mojarla en la leche.
  phrase: Del paquete de marías cojo una…
  answers:
    shape: redonda y plana
    feel: crujiente
    goesWith: con leche
    prepare: al horno

brownie:
  text: bizcocho
  gender: m
  article: el
  accepted: [bizcocho de chocolate]
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: ocho
  describe: Dulce esponjoso que sube en el horno.
  sentence: Sus medidas se toman con un yogur.
  phrase: Con huevos, harina y levadura horneo un…
  answers:
    feel: esponjoso
    material: de harina, huevos y chocolate
    prepare: al horno
    when: en la merienda

ice-cream:
  text: helado
  gender: m
  article: el
  accepted: [cucurucho]
  syllables: 3
  firstSound: e
  lastSound: o
  rhyme: tejado
  describe: Postre muy frío que se sirve en bolas.
  sentence: En verano se derrite enseguida.
  phrase: Una tarrina con dos bolas de…
  answers:
    category: un postre
    feel: frío
    taste: dulce
    when: en verano

popsicle:
  text: polo
  gender: m
  article: el
  accepted: [helado]
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: solo
  describe: Hielo de sabores con un palo.
  sentence: Los niños lo chupan en la piscina.
  phrase: Congelo zumo con un palito y hago un…
  answers:
    material: de hielo y zumo
    feel: frío
    goesWith: con un palito
    when: en verano

mountain:
  text: montaña
  gender: f
  article: la
  accepted: [monte, sierra]
  syllables: 3
  firstSound: m
  lastSound: a
  rhyme: caña
  describe: Gran elevación del terreno.
  sentence: En invierno su cumbre se cubre de nieve.
  phrase: Unos prefieren la playa y otros la…
  answers:
    size: muy grande
    parts: cima y laderas
    material: de roca
    goesWith: con nieve

island:
  text: isla
  gender: f
  article: la
  syllables: 2
  firstSound: i
  lastSound: a
  nearRhyme: pista
  describe: Tierra rodeada de agua por todas partes.
  sentence: Se llega a ella en barco.
  phrase: Mallorca es una…
  answers:
    location: en el mar
    parts: playas y costa
    goesWith: con palmeras
    appearance: tierra rodeada de agua

river:
  text: río
  gender: m
  article: el
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: tío
  describe: Corriente de agua que va al mar.
  sentence: En sus orillas se pescan truchas.
  phrase: Bajo el puente pasa el…
  answers:
    action: corre hacia el mar
    parts: cauce y orillas
    goesWith: con un puente
    noise: un murmullo

desert:
  text: desierto
  gender: m
  article: el
  accepted: [dunas]
  syllables: 3
  firstSound: d
  lastSound: o
  rhyme: abierto
  describe: Gran extensión seca de arena.
  sentence: Los camellos lo cruzan buscando un oasis.
  phrase: Eso es predicar en el…
  answers:
    material: de arena
    appearance: seco y dorado
    goesWith: con camellos
    happens: hace mucho calor

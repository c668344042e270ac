eat:
  text: comer
  syllables: 2

drink:
  text: beber
  syllables: 2

cook:
  text: cocinar
  accepted: [guisar, freír]
  syllables: 3

stir:
  text: remover
  accepted: [mezclar, revolver]
  syllables: 3

pour:
  text: servir
  accepted: [verter, echar]
  syllables: 2

chop:
  text: cortar
  accepted: [picar, trocear]
  syllables: 2

wash:
  text: lavarse
  accepted: [lavar, lavarse las manos]
  syllables: 3

brush:
  text: cepillarse
  accepted: [cepillarse los dientes, lavarse los dientes]
  syllables: 4

shop:
  text: comprar
  accepted: [hacer la compra]
  syllables: 2

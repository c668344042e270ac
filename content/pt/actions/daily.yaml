eat:
  text: comer
  accepted: [almoçar, jantar]
  syllables: 2

drink:
  text: beber
  accepted: [tomar]
  syllables: 2

cook:
  text: cozinhar
  accepted: [fritar]
  syllables: 3

stir:
  text: mexer
  accepted: [misturar]
  syllables: 2

pour:
  text: servir
  accepted: [despejar, encher]
  syllables: 2

chop:
  text: fatiar
  accepted: [cortar, picar]
  syllables: 3

wash:
  text: lavar
  accepted: [lavar as mãos]
  syllables: 2

brush:
  text: escovar
  accepted: [escovar os dentes]
  syllables: 3

shop:
  text: comprar
  accepted: [fazer compras]
  syllables: 2

eat:
  text: manger
  syllables: 2

drink:
  text: boire
  syllables: 1

cook:
  text: cuisiner
  accepted: [faire la cuisine]
  syllables: 3

stir:
  text: mélanger
  accepted: [remuer, touiller]
  syllables: 3

pour:
  text: verser
  accepted: [servir]
  syllables: 2

chop:
  text: couper
  accepted: [trancher, émincer]
  syllables: 2

wash:
  text: se laver les mains
  accepted: [se laver, laver]
  syllables: 5

brush:
  text: se brosser les dents
  accepted: [se laver les dents, brosser]
  syllables: 5

shop:
  text: faire les courses
  accepted: [acheter]
  syllables: 3

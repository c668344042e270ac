eat:
  text: eating
  syllables: 2

drink:
  text: drinking
  accepted: [sipping]
  syllables: 2

cook:
  text: cooking
  accepted: [frying]
  syllables: 2

stir:
  text: stirring
  accepted: [mixing]
  syllables: 2

pour:
  text: pouring
  syllables: 2

chop:
  text: chopping
  accepted: [slicing, cutting]
  syllables: 2

wash:
  text: washing
  syllables: 2

brush:
  text: brushing
  syllables: 2

shop:
  text: shopping
  syllables: 2

eat:
  text: mangiare
  syllables: 3

drink:
  text: bere
  syllables: 2

cook:
  text: cucinare
  accepted: [cuocere]
  syllables: 4

stir:
  text: mescolare
  accepted: [girare, mischiare]
  syllables: 4

pour:
  text: versare
  syllables: 3

chop:
  text: affettare
  accepted: [tagliare, tritare]
  syllables: 4

wash:
  text: lavarsi
  accepted: [lavare, lavarsi le mani]
  syllables: 3

brush:
  text: lavarsi i denti
  accepted: [spazzolare]
  syllables: 6

shop:
  text: fare la spesa
  accepted: [comprare]
  syllables: 5

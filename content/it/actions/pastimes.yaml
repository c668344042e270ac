read:
  text: leggere
  syllables: 3

write:
  text: scrivere
  syllables: 3

type:
  text: digitare
  accepted: [scrivere al computer, battere]
  syllables: 4

cut:
  text: tagliare
  accepted: [ritagliare]
  syllables: 3

knit:
  text: lavorare a maglia
  accepted: [sferruzzare, fare la maglia]
  syllables: 7

fish:
  text: pescare
  syllables: 3

juggle:
  text: fare il giocoliere
  accepted: [giocolare]
  syllables: 7

row:
  text: remare
  accepted: [vogare]
  syllables: 3

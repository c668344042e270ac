full:
  text: pieno
  accepted: [piena]
  syllables: 2

empty:
  text: vuoto
  accepted: [vuota]
  syllables: 2

open:
  text: aperto
  accepted: [aperta]
  syllables: 3

closed:
  text: chiuso
  accepted: [chiusa]
  syllables: 2

hot:
  text: caldo
  accepted: [calda, bollente]
  syllables: 2

cold:
  text: freddo
  accepted: [fredda, gelido, gelida]
  syllables: 2

clean:
  text: pulito
  accepted: [pulita]
  syllables: 3

dirty:
  text: sporco
  accepted: [sporca]
  syllables: 2

wet:
  text: bagnato
  accepted: [bagnata]
  syllables: 3

broken:
  text: rotto
  accepted: [rotta]
  syllables: 2

burnt:
  text: bruciato
  accepted: [bruciata]
  syllables: 3

rotten:
  text: marcio
  accepted: [marcia]
  syllables: 2

rusty:
  text: arrugginito
  accepted: [arrugginita]
  syllables: 5

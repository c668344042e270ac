run:
  text: correre
  syllables: 3

walk:
  text: camminare
  accepted: [passeggiare]
  syllables: 4

jump:
  text: saltare
  syllables: 3

sit:
  text: sedersi
  accepted: [sedere, stare seduto]
  syllables: 3

kneel:
  text: inginocchiarsi
  syllables: 5

crawl:
  text: gattonare
  accepted: [andare carponi]
  syllables: 4

climb:
  text: salire
  accepted: [arrampicarsi]
  syllables: 3

fall:
  text: cadere
  accepted: [scivolare]
  syllables: 3

stretch:
  text: allungarsi
  accepted: [stiracchiarsi, fare ginnastica]
  syllables: 4

sleep:
  text: dormire
  syllables: 3

meditate:
  text: meditare
  accepted: [fare yoga]
  syllables: 4

drive:
  text: guidare
  syllables: 3

ride:
  text: pedalare
  accepted: [andare in bicicletta]
  syllables: 4

swing:
  text: dondolarsi
  accepted: [dondolare, andare in altalena]
  syllables: 4

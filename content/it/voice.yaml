# How the studio speaks Italian. studio/voice/README.md explains each setting.
edition: 1
speakers: { im_nicola: 1 }
speed: 0.85
espeak: it
passage: Domenica siamo andati al mercato per pane, formaggio e pesce. Poi i bambini hanno giocato con il cane in piazza, e la sera è piovuto.
carrier: { phonemes: la parˈɔla ˈɛt., pause: 5, sequel: pˈunto finˈale. }
tail: -7
# Model-labelled. A grave accent marks an open e or o, and an acute one a closed one.
respellings:
  # Loanwords.
  baseball: bèsbol
  bowling: bùling
  cotton: còtton
  cowboy: caubòi
  cracker: crècher
  hot dog: òt dòg
  jeans: gins
  ketchup: chèciap
  muffin: màffin
  popcorn: popcòrn
  puzzle: pàsol
  salopette: salopèt
  shampoo: sciàmpo
  skateboard: schéitbord
  surf: sèrf
  tapis roulant: tapì rulàn
  yo-yo: "[[joj'O]]"
  yogurt: iògurt
  # Stress.
  amaca: amàca
  ananas: ànanas
  "ancora(?! \\p{L})": àncora
  appisola: appìsola
  arrotolano: arròtolano
  bicipiti: bicìpiti
  braciola: braciòla
  capita: càpita
  gorgoglio: "[[gorgol^'io]]"
  impilano: impìlano
  nocciolo: nòcciolo
  picciolo: picciòlo
  retina: retìna
  semini: semìni
  senape: sènape
  sfrigolano: sfrìgolano
  srotola: sròtola
  utensil([ei]): utensìl$1
  # Open and closed vowels.
  aragosta: aragósta
  bev([eo]): bév$1
  broccolo: bròccolo
  chilometr([oi]): chilòmetr$1
  coll([ao]): còll$1
  cono: còno
  elmo: élmo
  freccetta: freccétta
  ghiacciolo: ghiacciòlo
  lavavetri: lavavétri
  mel([ae]): mél$1
  (micro|peri|steto|tele)scopio: $1scòpio
  mocio: mòcio
  neve: néve
  orologio: orològio
  per([ae]): pér$1
  "(?<=(?:da|si) )pesca": pésca
  (poggia)?piedi: $1pièdi
  re: ré
  sposa: spòsa
  torta: tórta
  voglia: vòglia
  zeppo: zéppo
  # Other sounds.
  benzina: "[[bendz'ina]]"
  gazzella: "[[gadz:'Ella]]"
  motosega: "[[motos'ega]]"
  risale: "[[ris'ale]]"
  risucchia: "[[ris'uk:ja]]"
  ronza: "[[r'ondza]]"
  ronzando: "[[rondz'ando]]"
  tagliaunghie: "[[tal^a'uNgje]]"
  zucca: "[[ts'uk:a]]"
  zucchero: "[[ts'uk:ero]]"
# An r between [[ and ]] comes out as the English one.
rewrites:
  - [ɹ, r]

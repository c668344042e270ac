# How the studio speaks Portuguese. studio/voice/README.md explains each setting.
edition: 1
speakers: { pm_alex: 1 }
speed: 0.85
espeak: pt-br
passage: No domingo fomos à feira comprar pão, queijo e laranjas. Depois as crianças brincaram com o cachorro na rua, e à noite choveu.
carrier: { phonemes: a pˌalˈavræ ɛt., pause: 5, sequel: pˈoŋtʊ finˈW. }
tail: 4

rewrites:
  # The voice drops a last r unless it is a tap.
  - ["r(?=[ .,:?!…]|$)", ɾ]
  # A last "é" must be stressed to be heard.
  - [" ɛ([…?])$", " ˈɛ$1"]
  # Brazilians say an l that closes a syllable as w, which espeak misses in "sol" and "volta".
  - ["(?<=[ɔou])l(?![ˈˌaeiouyjæɐɛɔʊAIWY])", w]
  # An unstressed e or o is closed: almôndegas, arroxeada, felpudo, móvel.
  - [dɛɡæs, deɡæs]
  - [axɔʃ, axoʃ]
  - ["(?<=fˌ|sˌ|ɔv)ɛʊ", eʊ]
  # Kokoro has one symbol for the tch of ketchup.
  - [tʃ, ʧ]
  # The beats that the bank counts in croissant, iogurte, tábua and higiênico.
  - [krˌuas, krwas]
  - [ˌioɡˈu, joɡˈu]
  - [ˈabuæ, ˈabwæ]
  - [iʒjˈen, iʒiˈen]

# Words that espeak gets wrong: a pattern, then a spelling by ear or [[espeak's own phonemes]].
respellings:
  # Before a pause, espeak reads these as the names of letters.
  o(?=…): u
  e(?=[…,]): i
  (?<=, )é(?=…): "[['E]]"
  # Loanwords.
  croissant: cruassã
  ioiô: "[[joj'o]]"
  ketchup: quetchúpi
  milk-shake: milque cheique
  notebook: noutibúque
  skate: isqueite
  # espeak stresses a weak word that follows a hyphen.
  bem-me-quer: bem me quer
  curvar-se: curvarse
  dente-de-leão: dente de leão
  estrela-do-mar: estrela do mar
  sente-se: sêntisse
  sentou-se: sentousse
  # Open and closed e and o.
  aperto: apêrto
  boldo: bôldo
  broto: brôto
  brotos: brôtos
  colher: colhér
  consertos: consêrtos
  controle: contrôle
  fecho: fêcho
  molho: môlho
  paraquedas: paraquédas
  patinete: patinéte
  pera: pêra
  piloto: pilôto
  prancheta: pranchêta
  rodo: rôdo
  rolo: rôlo
  socorros: socórros
  solta: sólta
  sopro: sôpro
  sossego: sossêgo
  tempero: tempêro
  temperos: tempêros
  toco: tôco
  topo: tôpo
  torre: tôrre
  troco: trôco
  # Open in the verb, closed in the noun or adjective.
  escova(?! os): escôva
  (?<!tem )gosto(?= de): gósto
  (?<!me )olho: ôlho
  (?<=pele |carne |região )seca|^seca(?=,): sêca

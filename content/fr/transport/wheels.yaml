bicycle:
  text: vélo
  gender: m
  article: le
  accepted: [bicyclette]
  syllables: 2
  firstSound: v
  lastSound: o
  rhyme: stylo
  describe: Un deux-roues à pédales.
  sentence: En juillet, il est le roi du Tour de France.
  phrase: Le cycliste enfourche son…
  answers:
    parts: guidon, selle et pédales
    action: ça roule
    location: sur la piste cyclable
    function: à se déplacer

motorcycle:
  text: moto
  gender: f
  article: la
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: marteau
  describe: Un gros deux-roues à essence.
  sentence: Elle se faufile dans les embouteillages.
  phrase: Blouson de cuir, il enfourche sa…
  answers:
    category: un véhicule
    noise: ça vrombit
    goesWith: un casque
    parts: deux roues, un guidon

scooter:
  text: trottinette
  gender: f
  article: la
  accepted: [patinette]
  syllables: 3
  firstSound: t
  lastSound: t
  rhyme: fourchette
  describe: Une planche à guidon qu'on pousse du pied.
  sentence: En ville, elle est souvent électrique.
  phrase: Debout, l'enfant file sur sa…
  answers:
    who: les enfants
    parts: deux roues, un guidon
    action: ça roule
    location: en ville

wagon:
  text: charrette
  gender: f
  article: la
  accepted: [chariot, remorque]
  syllables: 2
  firstSound: ʃ
  lastSound: t
  rhyme: fourchette
  describe: Une petite caisse à roues qu'on tire à la main.
  sentence: Les enfants y promènent leurs jouets.
  phrase: Tirer derrière soi une petite…
  answers:
    color: rouge
    parts: quatre roues, une poignée
    who: les enfants
    function: à transporter des jouets

stroller:
  text: poussette
  gender: f
  article: la
  syllables: 2
  firstSound: p
  lastSound: t
  rhyme: fourchette
  describe: Un siège à roues pour promener un petit enfant.
  sentence: On la plie pour monter dans le bus.
  phrase: Promener bébé dans sa…
  answers:
    function: à promener bébé
    who: les parents
    parts: des roues, une capote
    location: au parc

shopping-cart:
  text: chariot
  gender: m
  article: le
  accepted: [caddie]
  syllables: 2
  firstSound: ʃ
  lastSound: o
  rhyme: marteau
  describe: Le grand panier à roulettes du supermarché.
  sentence: On le libère avec un jeton.
  phrase: Entre les rayons, je pousse mon…
  answers:
    location: au supermarché
    function: à porter les courses
    material: en métal
    goesWith: un jeton

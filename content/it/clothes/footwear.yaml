shoe:
  text: scarpa
  gender: f
  article: la
  syllables: 2
  firstSound: s
  lastSound: a
  rhyme: sciarpa
  describe: La calzatura bassa con suola e lacci.
  sentence: Se è stretta fa venire le vesciche.
  phrase: Togliersi un sassolino dalla…
  answers:
    wear: ai piedi
    parts: suola e lacci
    material: di pelle
    function: a camminare

boot:
  text: stivale
  gender: m
  article: lo
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: sale
  describe: La calzatura alta che copre il polpaccio.
  sentence: Si calza per andare a cavallo.
  phrase: L'Italia ha la forma di uno…
  answers:
    wear: ai piedi
    material: di pelle
    parts: gambale e tacco
    when: d'inverno

high-heels:
  text: tacchi
  gender: m
  article: i
  accepted: [scarpe col tacco, tacchi a spillo]
  syllables: 2
  firstSound: t
  lastSound: i
  rhyme: scacchi
  describe: Rendono le donne più alte ed eleganti.
  sentence: Sul selciato si rischia una storta.
  phrase: Per sembrare più alta mette i…
  answers:
    wear: ai piedi
    who: le donne
    when: nelle cerimonie
    noise: un ticchettio

slippers:
  text: pantofole
  gender: f
  article: le
  accepted: [ciabatte]
  syllables: 4
  firstSound: p
  lastSound: e
  nearRhyme: frottole
  describe: Le calzature morbide e calde da casa.
  sentence: La mattina aspettano accanto al letto.
  phrase: A casa, in vestaglia e…
  answers:
    wear: ai piedi
    when: quando si è a casa
    feel: soffice
    material: di lana

flip-flops:
  text: infradito
  gender: f
  article: le
  accepted: [ciabattine]
  syllables: 4
  firstSound: i
  lastSound: o
  rhyme: vestito
  describe: I sandali di gomma con il laccetto accanto all'alluce.
  sentence: In spiaggia schioccano a ogni passo.
  phrase: Al mare, ai piedi, un paio di…
  answers:
    wear: ai piedi
    material: di gomma
    when: d'estate
    location: in spiaggia

socks:
  text: calzini
  gender: m
  article: i
  accepted: [calze, calzettoni]
  syllables: 3
  firstSound: k
  lastSound: i
  rhyme: bambini
  describe: Si infilano ai piedi prima delle scarpe.
  sentence: Dopo il bucato ne manca sempre uno.
  phrase: Canottiera, mutande e…
  answers:
    wear: ai piedi
    material: di cotone
    location: nel cassetto
    goesWith: con le scarpe

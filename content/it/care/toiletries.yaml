toothbrush:
  text: spazzolino
  gender: m
  article: lo
  syllables: 4
  firstSound: s
  lastSound: o
  rhyme: vino
  describe: Ha manico e setole e pulisce i denti.
  sentence: Sta nel bicchiere sul lavandino.
  phrase: Il dentifricio si mette sullo…
  answers:
    function: a lavarsi i denti
    parts: manico e setole
    location: in bagno
    when: dopo i pasti

toothpaste:
  text: dentifricio
  gender: m
  article: il
  syllables: 4
  firstSound: d
  lastSound: o
  rhyme: ufficio
  describe: La pasta alla menta per l'igiene della bocca.
  sentence: Si spreme sullo spazzolino.
  phrase: Spazzolino e…
  answers:
    taste: di menta
    location: in un tubetto
    when: dopo i pasti
    goesWith: con lo spazzolino

floss:
  text: filo interdentale
  gender: m
  article: il
  syllables: 7
  firstSound: f
  lastSound: e
  rhyme: sale
  describe: Il cordino cerato per l'igiene della bocca.
  sentence: Toglie i resti di cibo vicino alle gengive.
  phrase: Dopo lo spazzolino si passa il…
  answers:
    function: a pulire le fessure
    shape: lunga e sottile
    when: dopo i pasti
    location: in bagno

dentures:
  text: dentiera
  gender: f
  article: la
  accepted: [protesi]
  syllables: 3
  firstSound: d
  lastSound: a
  rhyme: cerniera
  describe: L'apparecchio che si mette in bocca per masticare.
  sentence: Di notte riposa in un bicchiere.
  phrase: Per masticare, il nonno mette la…
  answers:
    function: a masticare
    wear: in bocca
    material: di resina
    color: bianco e rosa

soap:
  text: sapone
  gender: m
  article: il
  accepted: [saponetta]
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: limone
  describe: Fa la schiuma e lava le mani.
  sentence: Bagnato, scivola nel lavandino.
  phrase: Lavarsi con acqua e…
  answers:
    function: a lavarsi le mani
    action: fa la schiuma
    location: in bagno
    smell: di pulito

shampoo:
  text: shampoo
  gender: m
  article: lo
  syllables: 2
  firstSound: ʃ
  lastSound: o
  rhyme: campo
  describe: Il detergente per i capelli.
  sentence: Se va negli occhi brucia.
  phrase: Prima del balsamo si usa lo…
  answers:
    function: a lavare i capelli
    action: fa la schiuma
    location: nella doccia
    goesWith: con il balsamo

deodorant:
  text: deodorante
  gender: m
  article: il
  syllables: 5
  firstSound: d
  lastSound: e
  rhyme: volante
  describe: Il prodotto da mettere sotto le ascelle.
  sentence: D'estate mantiene freschi tutto il giorno.
  phrase: Sotto le ascelle si mette il…
  answers:
    function: a coprire il sudore
    wear: sotto le ascelle
    when: dopo la doccia
    location: in bagno

lotion:
  text: crema
  gender: f
  article: la
  accepted: [lozione]
  syllables: 2
  firstSound: k
  lastSound: a
  rhyme: problema
  describe: Si spalma per ammorbidire la pelle.
  sentence: D'inverno cura le mani screpolate.
  phrase: Sulla pelle secca si spalma la…
  answers:
    function: a idratare la pelle
    category: un cosmetico
    color: bianco
    when: dopo la doccia

tissues:
  text: fazzoletti
  gender: m
  article: i
  accepted: [fazzolettini, veline]
  syllables: 4
  firstSound: f
  lastSound: i
  rhyme: spaghetti
  describe: Sono di carta e servono a soffiarsi il naso.
  sentence: Asciugano le lacrime davanti a un film.
  phrase: Per il raffreddore, un pacchetto di…
  answers:
    function: a soffiarsi il naso
    material: di carta
    when: con il raffreddore
    color: bianco

toilet-paper:
  text: carta igienica
  gender: f
  article: la
  syllables: 6
  firstSound: k
  lastSound: a
  nearRhyme: domenica
  describe: Il rotolo appeso accanto al gabinetto.
  sentence: Quando finisce resta solo il tubo.
  phrase: In bagno è finito il rotolo di…
  answers:
    function: a pulirsi
    location: in bagno
    shape: a rotolo
    color: bianco

cotton-swab:
  text: cotton fioc
  gender: m
  article: il
  accepted: [bastoncino]
  syllables: 3
  firstSound: k
  lastSound: k
  nearRhyme: fiocco
  describe: L'asticella con l'ovatta per le orecchie.
  sentence: Si usa piano, dopo la doccia.
  phrase: Si pulisce le orecchie con un…
  answers:
    function: a pulire le orecchie
    parts: due punte di ovatta
    location: in bagno
    size: pochi centimetri

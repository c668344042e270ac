pills:
  text: pillole
  gender: f
  article: le
  accepted: [pastiglie, compresse, medicine, pasticche, capsule]
  syllables: 3
  firstSound: p
  lastSound: e
  nearRhyme: piccole
  describe: I piccoli farmaci da inghiottire.
  sentence: Si mandano giù con un sorso d'acqua.
  phrase: Per la pressione prendo due…
  answers:
    function: a curarsi
    source: dalla farmacia
    goesWith: con un bicchiere d'acqua
    size: pochi millimetri

bandage:
  text: cerotto
  gender: m
  article: il
  syllables: 3
  firstSound: tʃ
  lastSound: o
  rhyme: biscotto
  describe: La striscia adesiva che copre una piccola ferita.
  sentence: Conviene toglierlo con uno strappo deciso.
  phrase: Sul taglietto metto un…
  answers:
    function: a coprire una ferita
    wear: sulla pelle
    parts: garza e adesivo
    source: dalla farmacia

thermometer:
  text: termometro
  gender: m
  article: il
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: chilometro
  describe: Lo strumento che misura la febbre.
  sentence: Si tiene qualche minuto sotto l'ascella.
  phrase: Mi misuro la febbre con il…
  answers:
    function: a misurare la febbre
    when: con l'influenza
    shape: lunga e sottile
    source: dalla farmacia

stethoscope:
  text: stetoscopio
  gender: m
  article: lo
  accepted: [fonendoscopio]
  syllables: 4
  firstSound: s
  lastSound: o
  rhyme: microscopio
  describe: Lo strumento del medico per ascoltare il cuore.
  sentence: Appoggiato sulla schiena è sempre freddo.
  phrase: Il medico ascolta i polmoni con lo…
  answers:
    function: ad ascoltare il cuore
    who: il medico
    wear: al collo
    parts: tubo e auricolari

syringe:
  text: siringa
  gender: f
  article: la
  syllables: 3
  firstSound: s
  lastSound: a
  rhyme: meringa
  describe: Ha ago e stantuffo e serve per le iniezioni.
  sentence: Si usa una volta sola e si butta.
  phrase: La puntura si fa con la…
  answers:
    function: a fare le iniezioni
    parts: ago e stantuffo
    who: l'infermiera
    material: di plastica

inhaler:
  text: inalatore
  gender: m
  article: l'
  syllables: 5
  firstSound: i
  lastSound: e
  rhyme: dottore
  describe: La bomboletta di medicina per chi ha l'asma.
  sentence: Si preme e si respira a fondo.
  phrase: Per l'asma porta sempre con sé un…
  answers:
    function: a respirare meglio
    who: chi ha l'asma
    parts: bomboletta e boccaglio
    source: dalla farmacia

x-ray:
  text: radiografia
  gender: f
  article: la
  accepted: [lastra, raggi]
  syllables: 5
  firstSound: r
  lastSound: a
  rhyme: libreria
  describe: L'immagine in bianco e nero delle ossa.
  sentence: L'ortopedico la guarda in controluce.
  phrase: Forse l'osso è rotto, serve una…
  answers:
    function: a vedere le ossa
    color: bianco e nero
    location: in ospedale
    when: dopo una caduta

first-aid-kit:
  text: pronto soccorso
  gender: m
  article: il
  accepted: [cassetta di pronto soccorso, kit di pronto soccorso]
  syllables: 5
  firstSound: p
  lastSound: o
  rhyme: orso
  describe: La valigetta con il necessario per le medicazioni.
  sentence: Si riconosce dalla croce sul coperchio.
  phrase: Le garze sono nella cassetta del…
  answers:
    function: a medicare le ferite
    parts: garze, cerotti e disinfettante
    color: rosso e bianco
    when: nelle emergenze

pillbox:
  text: portapillole
  gender: m
  article: il
  accepted: [portapastiglie]
  syllables: 5
  firstSound: p
  lastSound: e
  nearRhyme: piccole
  describe: La scatolina a scomparti per le medicine.
  sentence: Si riempie la domenica per tutta la settimana.
  phrase: Le compresse della settimana sono nel…
  answers:
    function: a ricordare le medicine
    parts: sette scomparti
    material: di plastica
    when: ogni giorno

microscope:
  text: microscopio
  gender: m
  article: il
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: telescopio
  describe: Lo strumento per vedere cellule e batteri.
  sentence: Ci si mette un vetrino sotto la lente.
  phrase: I batteri si vedono solo al…
  answers:
    function: a vedere cose minuscole
    location: in laboratorio
    who: gli scienziati
    goesWith: con il vetrino

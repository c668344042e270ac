rose:
  text: rosa
  gender: f
  article: la
  syllables: 2
  firstSound: r
  lastSound: a
  rhyme: sposa
  describe: Il fiore profumato con le spine.
  sentence: Rossa, si regala per amore.
  phrase: Ha le spine anche la più bella…
  answers:
    category: un fiore
    parts: petali e spine
    color: rosso
    smell: dolce e intenso

tulip:
  text: tulipano
  gender: m
  article: il
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: divano
  describe: Il fiore a calice simbolo dell'Olanda.
  sentence: Il suo bulbo si pianta in autunno.
  phrase: Il fiore olandese è il…
  answers:
    category: un fiore
    source: dall'Olanda
    shape: a calice
    parts: bulbo, stelo e petali

sunflower:
  text: girasole
  gender: m
  article: il
  syllables: 4
  firstSound: dʒ
  lastSound: e
  rhyme: gole
  describe: L'alto fiore giallo che segue la luce.
  sentence: A luglio colora interi campi in Toscana.
  phrase: Olio di semi di…
  answers:
    category: un fiore
    color: giallo
    location: nei campi
    action: segue la luce

daisy:
  text: margherita
  gender: f
  article: la
  accepted: [pratolina]
  syllables: 4
  firstSound: m
  lastSound: a
  rhyme: matita
  describe: Il fiore dai petali bianchi e dal cuore giallo.
  sentence: Gli innamorati ne staccano i petali uno a uno.
  phrase: Mi ama? Sfoglio la…
  answers:
    category: un fiore
    color: bianco e giallo
    location: nei prati
    parts: petali e stelo

dandelion:
  text: soffione
  gender: m
  article: il
  accepted: [tarassaco, dente di leone]
  syllables: 3
  firstSound: s
  lastSound: e
  rhyme: limone
  describe: Il fiore di campo che diventa una palla di piumini.
  sentence: Basta un alito e i suoi semi volano via.
  phrase: Volano nel vento i semi del…
  answers:
    category: un fiore
    location: nei prati
    shape: rotonda
    action: vola via

cactus:
  text: cactus
  gender: m
  article: il
  syllables: 2
  firstSound: k
  lastSound: s
  describe: La pianta spinosa del deserto.
  sentence: Gli basta pochissima acqua.
  phrase: Spinoso come un…
  answers:
    category: una pianta grassa
    location: nel deserto
    feel: pungente
    color: verde

grass:
  text: erba
  gender: f
  article: l'
  accepted: [prato]
  syllables: 2
  firstSound: ɛ
  lastSound: a
  nearRhyme: serva
  describe: I fili verdi che coprono il terreno.
  sentence: Appena tagliata ha un buon profumo.
  phrase: Sottile come un filo di…
  answers:
    color: verde
    location: in giardino
    shape: a fili sottili
    action: cresce in fretta

fern:
  text: felce
  gender: f
  article: la
  syllables: 2
  firstSound: f
  lastSound: e
  nearRhyme: dolce
  describe: La pianta del sottobosco dalle foglie come piume.
  sentence: Cresce all'ombra, vicino ai funghi.
  phrase: Nel sottobosco, tra il muschio, cresce una…
  answers:
    category: una pianta
    location: nel bosco
    color: verde
    appearance: ha foglie frastagliate

clover:
  text: quadrifoglio
  gender: m
  article: il
  accepted: [trifoglio]
  syllables: 4
  firstSound: k
  lastSound: o
  rhyme: scoglio
  describe: La rara piantina di prato che porta fortuna.
  sentence: Chi lo trova lo fa seccare in un libro.
  phrase: Che fortuna, nel prato ho trovato un…
  answers:
    action: porta fortuna
    location: nei prati
    color: verde
    size: pochi centimetri

bamboo:
  text: bambù
  gender: m
  article: il
  syllables: 2
  firstSound: b
  lastSound: u
  rhyme: gru
  describe: La pianta orientale dal fusto cavo e nodoso.
  sentence: È il cibo preferito del panda.
  phrase: Una canna di…
  answers:
    category: una pianta
    source: dalla Cina
    goesWith: con il panda
    shape: lunga e sottile

hay:
  text: fieno
  gender: m
  article: il
  accepted: [paglia, balla di fieno]
  syllables: 2
  firstSound: f
  lastSound: o
  rhyme: treno
  describe: L'erba secca che mangiano le mucche.
  sentence: D'estate si falcia e asciuga al sole.
  phrase: Il cavallo mangia biada e…
  answers:
    function: a nutrire il bestiame
    color: giallo dorato
    location: nella stalla
    smell: di erba secca

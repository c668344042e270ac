king:
  text: roi
  gender: m
  article: le
  person: true
  syllables: 1
  firstSound: r
  lastSound: a
  rhyme: noix
  describe: Il porte une couronne et gouverne un pays.
  sentence: Son fils est un prince.
  phrase: La reine et le…
  answers:
    action: gouverner un pays
    location: dans un château
    wear: une couronne
    goesWith: une reine

bride:
  text: mariée
  gender: f
  article: la
  person: true
  syllables: 2
  firstSound: m
  lastSound: e
  rhyme: panier
  describe: La femme en blanc, le jour de ses noces.
  sentence: Elle lance son bouquet à ses amies.
  phrase: À la noce, on crie vive la…
  answers:
    action: dire oui
    location: à la mairie
    wear: une robe blanche
    goesWith: un bouquet

cowboy:
  text: cow-boy
  gender: m
  article: le
  person: true
  syllables: 2
  firstSound: k
  lastSound: j
  nearRhyme: feuille
  describe: Un gardien de troupeaux à cheval, en Amérique.
  sentence: Dans les films, il dégaine très vite.
  phrase: Un lasso et un chapeau de…
  answers:
    action: garder les troupeaux
    location: en Amérique
    wear: un grand chapeau
    goesWith: un lasso

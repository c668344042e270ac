guitar:
  text: guitare
  gender: f
  article: la
  syllables: 2
  firstSound: g
  lastSound: r
  rhyme: canard
  describe: Un instrument à six cordes que l'on gratte.
  sentence: Elle accompagne les chansons autour du feu.
  phrase: Gratter quelques accords de…
  answers:
    category: un instrument de musique
    parts: un manche, six cordes
    material: en bois
    source: d'Espagne

piano:
  text: piano
  gender: m
  article: le
  accepted: [piano à queue]
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: marteau
  describe: Un grand instrument à touches noires et blanches.
  sentence: Les déménageurs redoutent son poids.
  phrase: Faire ses gammes au…
  answers:
    category: un instrument de musique
    parts: un clavier, des pédales
    color: noir et blanc
    location: dans le salon

violin:
  text: violon
  gender: m
  article: le
  syllables: 2
  firstSound: v
  lastSound: õ
  rhyme: ballon
  describe: Un petit instrument à cordes et à archet.
  sentence: On le cale sous le menton.
  phrase: L'archet glisse sur les cordes du…
  answers:
    category: un instrument de musique
    goesWith: un archet
    material: en bois
    location: dans un orchestre

drum:
  text: tambour
  gender: m
  article: le
  accepted: [caisse claire]
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: four
  describe: Un instrument qu'on frappe avec deux baguettes.
  sentence: Il donne le pas au défilé.
  phrase: Attention, roulement de…
  answers:
    category: un instrument de musique
    goesWith: des baguettes
    shape: en cylindre
    noise: un roulement

trumpet:
  text: trompette
  gender: f
  article: la
  syllables: 2
  firstSound: t
  lastSound: t
  rhyme: fourchette
  describe: Un instrument en cuivre à trois pistons.
  sentence: Le musicien gonfle les joues pour en jouer.
  phrase: Le clairon ressemble à la…
  answers:
    category: un instrument de musique
    color: doré
    parts: trois pistons, un pavillon
    location: dans une fanfare

saxophone:
  text: saxophone
  gender: m
  article: le
  accepted: [saxo]
  syllables: 3
  firstSound: s
  lastSound: n
  rhyme: couronne
  describe: Un instrument doré en forme de grosse pipe.
  sentence: On mouille son anche avant de jouer.
  phrase: En jazz, un solo de…
  answers:
    category: un instrument de musique
    color: doré
    appearance: à une grosse pipe
    parts: un bec, des clés

trombone:
  text: trombone à coulisse
  gender: m
  article: le
  accepted: [trombone]
  syllables: 5
  firstSound: t
  lastSound: s
  rhyme: dentifrice
  describe: Un instrument en cuivre dont le tube s'allonge.
  sentence: Le musicien tend le bras pour changer de note.
  phrase: Dans la fanfare, trompette, tuba et…
  answers:
    category: un instrument de musique
    color: doré
    location: dans une fanfare
    noise: un son grave

flute:
  text: flûte
  gender: f
  article: la
  accepted: [flûte traversière]
  syllables: 1
  firstSound: f
  lastSound: t
  rhyme: parachute
  describe: Un instrument fin, percé de trous, où l'on souffle.
  sentence: Dans l'orchestre, elle se tient sur le côté.
  phrase: Le charmeur de serpents joue de la…
  answers:
    category: un instrument de musique
    shape: long et fin
    color: argenté
    noise: un son aigu

harp:
  text: harpe
  gender: f
  article: la
  syllables: 1
  firstSound: a
  lastSound: p
  rhyme: carpe
  describe: Un grand instrument triangulaire aux cordes pincées.
  sentence: La musicienne l'appuie contre son épaule.
  phrase: Les anges jouent de la…
  answers:
    category: un instrument de musique
    parts: des dizaines de cordes
    shape: en triangle
    location: dans un orchestre

harmonica:
  text: harmonica
  gender: m
  article: l'
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: avocat
  describe: Un petit instrument qu'on fait glisser sur les lèvres.
  sentence: On souffle et on aspire pour en jouer.
  phrase: Pour un petit air, soufflez dans votre…
  answers:
    category: un instrument de musique
    location: dans la poche
    material: en métal
    shape: rectangulaire

accordion:
  text: accordéon
  gender: m
  article: l'
  syllables: 4
  firstSound: a
  lastSound: õ
  rhyme: ballon
  describe: Un instrument à soufflet et à bretelles.
  sentence: Il fait valser les guinguettes.
  phrase: Pour le bal musette, apportez votre…
  answers:
    category: un instrument de musique
    parts: un soufflet, des touches
    location: au bal
    action: ça s'étire

banjo:
  text: banjo
  gender: m
  article: le
  syllables: 2
  firstSound: b
  lastSound: o
  rhyme: marteau
  describe: Une sorte de guitare américaine à caisse ronde.
  sentence: On l'entend dans les vieux orchestres de jazz.
  phrase: En Louisiane, on gratte son…
  answers:
    category: un instrument de musique
    shape: rond
    source: d'Amérique
    parts: un manche, des cordes

tambourine:
  text: tambourin
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: ẽ
  rhyme: lapin
  describe: Un cercle tendu de peau, garni de petites cymbales.
  sentence: Les enfants le secouent à la fête de l'école.
  phrase: Faire tinter les petites cymbales du…
  answers:
    category: un instrument de musique
    shape: rond et plat
    noise: ça tinte
    parts: une peau, des cymbales

xylophone:
  text: xylophone
  gender: m
  article: le
  syllables: 3
  firstSound: g
  lastSound: n
  rhyme: couronne
  describe: Un instrument à lames de bois qu'on frappe.
  sentence: Les petits y jouent leurs premières notes.
  phrase: Taper sur les lames du…
  answers:
    category: un instrument de musique
    material: en bois
    parts: une rangée de lames
    goesWith: des baguettes

microphone:
  text: micro
  gender: m
  article: le
  accepted: [microphone]
  syllables: 2
  firstSound: m
  lastSound: o
  rhyme: marteau
  describe: On parle dedans pour amplifier sa voix.
  sentence: Le maire le tapote avant son discours.
  phrase: Le chanteur prend le…
  answers:
    function: à amplifier la voix
    who: les chanteurs
    location: sur scène
    goesWith: des haut-parleurs

record:
  text: disque
  gender: m
  article: le
  accepted: [vinyle]
  syllables: 1
  firstSound: d
  lastSound: k
  rhyme: risque
  describe: Une galette noire où la musique est gravée.
  sentence: Quand il est rayé, la chanson saute.
  phrase: Un quarante-cinq tours, c'est un…
  answers:
    function: à écouter de la musique
    shape: rond et plat
    color: noir
    action: ça tourne

radio:
  text: radio
  gender: f
  article: la
  accepted: [poste, transistor]
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: marteau
  describe: L'appareil qui capte les stations sur les ondes.
  sentence: Elle donne les informations pendant le petit déjeuner.
  phrase: Cette chanson passe souvent à la…
  answers:
    function: à écouter les informations
    parts: une antenne, des boutons
    location: dans la cuisine
    when: le matin

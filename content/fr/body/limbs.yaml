shoulder:
  text: épaule
  gender: f
  article: l'
  syllables: 2
  firstSound: e
  lastSound: l
  rhyme: rôle
  describe: L'articulation tout en haut du bras.
  sentence: On y passe la bandoulière de son sac.
  phrase: Je peux pleurer sur votre…
  answers:
    category: une articulation
    location: en haut du bras
    function: à lever le bras
    shape: arrondi

arm:
  text: bras
  gender: m
  article: le
  syllables: 1
  firstSound: b
  lastSound: a
  rhyme: chocolat
  describe: Le membre entre l'épaule et la main.
  sentence: On le tend pour la prise de sang.
  phrase: Une baguette sous le…
  answers:
    category: un membre
    function: à porter
    parts: le coude, le poignet
    goesWith: une manche

elbow:
  text: coude
  gender: m
  article: le
  syllables: 1
  firstSound: k
  lastSound: d
  nearRhyme: route
  describe: L'articulation au milieu du bras.
  sentence: On le pose sur la table pour s'appuyer.
  phrase: Pousser son voisin du…
  answers:
    category: une articulation
    location: au milieu du bras
    function: à plier le bras
    shape: pointu

hand:
  text: main
  gender: f
  article: la
  syllables: 1
  firstSound: m
  lastSound: ẽ
  rhyme: lapin
  describe: Au bout du bras, elle a cinq doigts.
  sentence: On l'agite pour dire au revoir.
  phrase: Pour se saluer, on se serre la…
  answers:
    parts: une paume, cinq doigts
    function: à saisir
    location: au bout du bras
    goesWith: un gant

finger:
  text: doigt
  gender: m
  article: le
  accepted: [index]
  syllables: 1
  firstSound: d
  lastSound: a
  rhyme: toit
  describe: Chaque main en compte cinq.
  sentence: À l'école, on le lève pour répondre.
  phrase: C'est impoli de montrer du…
  answers:
    function: à montrer
    parts: un ongle, trois phalanges
    goesWith: une bague
    shape: long et fin

thumb:
  text: pouce
  gender: m
  article: le
  syllables: 1
  firstSound: p
  lastSound: s
  rhyme: pamplemousse
  describe: Le plus gros doigt de la main.
  sentence: On le lève pour faire du stop.
  phrase: Le bébé suce son…
  answers:
    category: un doigt
    location: sur la main
    size: court et épais
    function: à saisir

leg:
  text: jambe
  gender: f
  article: la
  syllables: 1
  firstSound: ʒ
  lastSound: b
  nearRhyme: lampe
  describe: Le membre entre la hanche et le pied.
  sentence: Assis, on la croise sur l'autre.
  phrase: Au ski, il s'est cassé la…
  answers:
    category: un membre
    function: à marcher
    parts: cuisse, genou et mollet
    goesWith: un pantalon

knee:
  text: genou
  gender: m
  article: le
  syllables: 2
  firstSound: ʒ
  lastSound: u
  rhyme: chou
  describe: L'articulation au milieu de la jambe.
  sentence: Il fait parfois mal dans les escaliers.
  phrase: La rotule est l'os du…
  answers:
    category: une articulation
    location: au milieu de la jambe
    parts: la rotule
    function: à plier la jambe

foot:
  text: pied
  gender: m
  article: le
  syllables: 1
  firstSound: p
  lastSound: e
  rhyme: panier
  describe: La partie du corps qu'on glisse dans la chaussure.
  sentence: Il gonfle après une longue marche.
  phrase: Vous me marchez sur le…
  answers:
    function: à marcher
    parts: un talon, cinq orteils
    goesWith: une chaussure
    location: au bout de la jambe

toe:
  text: orteil
  gender: m
  article: l'
  accepted: [doigt de pied, gros orteil]
  syllables: 2
  firstSound: ɔ
  lastSound: j
  rhyme: soleil
  describe: Chaque pied en compte cinq.
  sentence: On se le cogne contre le lit.
  phrase: La chaussette trouée laisse passer votre…
  answers:
    location: au bout du pied
    parts: un ongle
    size: petit
    function: à garder l'équilibre

heel:
  text: talon
  gender: m
  article: le
  syllables: 2
  firstSound: t
  lastSound: õ
  rhyme: ballon
  describe: La partie arrière du pied.
  sentence: Les chaussures neuves y font des ampoules.
  phrase: Le point faible d'Achille, c'est son…
  answers:
    location: à l'arrière du pied
    shape: arrondi
    function: à prendre appui
    feel: dur

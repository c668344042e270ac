bird:
  text: oiseau
  gender: m
  article: l'
  accepted: [martin-pêcheur]
  syllables: 2
  firstSound: w
  lastSound: o
  rhyme: marteau
  describe: Un animal à plumes qui vole et chante.
  sentence: L'hiver, on lui laisse des graines.
  phrase: Dans le nid chante un bel…
  answers:
    parts: un bec, des ailes
    action: ça vole
    noise: ça chante
    location: dans les arbres

owl:
  text: chouette
  gender: f
  article: la
  accepted: [hibou]
  syllables: 1
  firstSound: ʃ
  lastSound: t
  rhyme: fourchette
  describe: Un rapace de nuit à tête ronde.
  sentence: On l'entend hululer près de la grange.
  phrase: La hulotte est une…
  answers:
    category: un oiseau
    when: la nuit
    noise: ça hulule
    location: en forêt

parrot:
  text: perroquet
  gender: m
  article: le
  accepted: [ara]
  syllables: 3
  firstSound: p
  lastSound: ɛ
  rhyme: balai
  describe: Un oiseau coloré qui sait parler.
  sentence: Il se perche sur l'épaule du pirate.
  phrase: Tout répéter comme un…
  answers:
    category: un oiseau
    action: ça répète tout
    color: de toutes les couleurs
    source: des pays chauds

penguin:
  text: pingouin
  gender: m
  article: le
  accepted: [manchot]
  syllables: 2
  firstSound: p
  lastSound: ẽ
  rhyme: foin
  describe: Un oiseau noir et blanc de la banquise.
  sentence: Il glisse sur le ventre avant de plonger.
  phrase: Sur la banquise se dandine un…
  answers:
    category: un oiseau
    color: noir et blanc
    location: sur la banquise
    action: ça se dandine

swan:
  text: cygne
  gender: m
  article: le
  syllables: 1
  firstSound: s
  lastSound: ɲ
  rhyme: vigne
  describe: Un grand oiseau blanc au long cou gracieux.
  sentence: Il glisse sur le lac du parc.
  phrase: Le vilain petit canard devient un…
  answers:
    category: un oiseau
    color: blanc
    location: sur un lac
    parts: un long cou

hawk:
  text: faucon
  gender: m
  article: le
  accepted: [buse, épervier]
  syllables: 2
  firstSound: f
  lastSound: õ
  rhyme: ballon
  describe: Un rapace très rapide, dressé pour la chasse.
  sentence: Il revient se poser sur le gant.
  phrase: Pèlerin ou crécerelle, c'est un…
  answers:
    category: un rapace
    action: ça chasse en vol
    parts: un bec, des serres
    location: dans le ciel

pills:
  text: médicaments
  gender: m
  article: les
  accepted: [gélules, comprimés, pilules, cachets]
  syllables: 4
  firstSound: m
  lastSound: ã
  rhyme: volant
  describe: Ce qu'on avale pour se soigner.
  sentence: Le pharmacien les délivre sur ordonnance.
  phrase: Matin et soir, je prends mes…
  answers:
    function: à se soigner
    location: à la pharmacie
    goesWith: un verre d'eau
    size: tout petit

bandage:
  text: pansement
  gender: m
  article: le
  accepted: [sparadrap]
  syllables: 2
  firstSound: p
  lastSound: ã
  rhyme: volant
  describe: Une bande collante qui protège une plaie.
  sentence: On l'arrache d'un coup sec.
  phrase: Sur la coupure, on colle un…
  answers:
    function: à protéger une plaie
    feel: collant
    location: à la pharmacie
    wear: sur la peau

thermometer:
  text: thermomètre
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: r
  rhyme: fenêtre
  describe: L'instrument qui mesure la fièvre.
  sentence: Pendant la grippe, il affiche trente-neuf.
  phrase: Prendre sa température avec un…
  answers:
    function: à prendre la température
    shape: long et fin
    when: quand on est malade
    location: à la pharmacie

stethoscope:
  text: stéthoscope
  gender: m
  article: le
  syllables: 3
  firstSound: s
  lastSound: p
  rhyme: enveloppe
  describe: L'instrument du médecin pour écouter le cœur.
  sentence: Il est tout froid sur la poitrine.
  phrase: Le docteur m'ausculte avec son…
  answers:
    function: à écouter le cœur
    who: le médecin
    wear: autour du cou
    feel: froid

syringe:
  text: seringue
  gender: f
  article: la
  accepted: [piqûre]
  syllables: 2
  firstSound: s
  lastSound: g
  rhyme: meringue
  describe: Un tube à piston, terminé par une aiguille.
  sentence: On détourne les yeux quand elle approche du bras.
  phrase: Injecter le vaccin avec une…
  answers:
    function: à vacciner
    who: l'infirmière
    parts: un piston, une aiguille
    feel: pointu

inhaler:
  text: inhalateur
  gender: m
  article: l'
  accepted: [aérosol]
  syllables: 4
  firstSound: i
  lastSound: r
  rhyme: tracteur
  describe: Un petit appareil qui envoie un médicament aux bronches.
  sentence: Une bouffée suffit pour retrouver son souffle.
  phrase: Crise d'asthme ? Prenez votre…
  answers:
    function: à mieux respirer
    who: les asthmatiques
    location: dans la poche
    material: en plastique

x-ray:
  text: radiographie
  gender: f
  article: la
  accepted: [radio]
  syllables: 4
  firstSound: r
  lastSound: i
  rhyme: tapis
  describe: Une image des os, en noir et blanc.
  sentence: Le médecin la regarde devant la lumière.
  phrase: La fracture se voit sur la…
  answers:
    function: à voir les os
    color: noir et blanc
    location: à l'hôpital
    when: après une chute

first-aid-kit:
  text: trousse de secours
  gender: f
  article: la
  accepted: [trousse à pharmacie]
  syllables: 4
  firstSound: t
  lastSound: r
  rhyme: tambour
  describe: Une mallette avec pansements et désinfectant.
  sentence: On en garde une dans la voiture.
  phrase: Un blessé ! Allez chercher la…
  answers:
    function: aux premiers soins
    color: rouge et blanc
    parts: pansements, compresses et ciseaux
    when: après un accident

pillbox:
  text: pilulier
  gender: m
  article: le
  accepted: [semainier]
  syllables: 3
  firstSound: p
  lastSound: e
  rhyme: panier
  describe: Une boîte à médicaments, avec une case par jour.
  sentence: L'infirmière le remplit chaque lundi.
  phrase: Répartir ses cachets dans le…
  answers:
    function: à trier les médicaments
    parts: sept cases
    material: en plastique
    when: matin et soir

microscope:
  text: microscope
  gender: m
  article: le
  syllables: 3
  firstSound: m
  lastSound: p
  rhyme: enveloppe
  describe: L'instrument de laboratoire qui grossit l'infiniment petit.
  sentence: Au collège, on y regarde une goutte d'eau.
  phrase: Observer des cellules au…
  answers:
    function: à voir les cellules
    location: au laboratoire
    who: les chercheurs
    parts: des lentilles, une molette

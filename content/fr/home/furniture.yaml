chair:
  text: chaise
  gender: f
  article: la
  syllables: 1
  firstSound: ʃ
  lastSound: z
  rhyme: fraise
  describe: Un siège à dossier et à quatre pieds.
  sentence: On en ajoute une pour l'invité surprise.
  phrase: Asseyez-vous, prenez une…
  answers:
    function: à s'asseoir
    parts: un dossier, quatre pieds
    material: en bois
    goesWith: une table

table:
  text: table
  gender: f
  article: la
  syllables: 1
  firstSound: t
  lastSound: l
  rhyme: sable
  describe: Le meuble autour duquel on mange.
  sentence: Le dimanche, on lui met une belle nappe.
  phrase: Le dîner est prêt, tous à…
  answers:
    category: un meuble
    parts: un plateau, quatre pieds
    material: en bois
    goesWith: des chaises

couch:
  text: canapé
  gender: m
  article: le
  accepted: [divan, sofa]
  syllables: 3
  firstSound: k
  lastSound: e
  rhyme: café
  describe: Un long siège confortable pour plusieurs personnes.
  sentence: On s'y endort parfois devant le film.
  phrase: Deux fauteuils et un…
  answers:
    function: à s'asseoir
    location: dans le salon
    feel: moelleux
    goesWith: des coussins

rocking-chair:
  text: fauteuil à bascule
  gender: m
  article: le
  accepted: [chaise à bascule, rocking-chair]
  syllables: 5
  firstSound: f
  lastSound: l
  rhyme: libellule
  describe: Un siège qui se balance d'avant en arrière.
  sentence: On s'y berce au coin du feu.
  phrase: Grand-mère se balance dans son…
  answers:
    action: ça se balance
    material: en bois
    noise: ça grince
    function: à se reposer

stool:
  text: tabouret
  gender: m
  article: le
  syllables: 3
  firstSound: t
  lastSound: ɛ
  rhyme: balai
  describe: Un siège tout simple, juste un rond sur des pieds.
  sentence: On le glisse sous le comptoir de la cuisine.
  phrase: Au bar, perché sur un…
  answers:
    function: à s'asseoir
    material: en bois
    location: au bar
    shape: rond

recliner:
  text: fauteuil
  gender: m
  article: le
  accepted: [fauteuil relax]
  syllables: 2
  firstSound: f
  lastSound: j
  rhyme: feuille
  describe: Un siège rembourré à accoudoirs, pour une personne.
  sentence: Grand-père y fait sa sieste.
  phrase: Bien calé au fond de son…
  answers:
    function: à se reposer
    location: dans le salon
    material: en cuir
    parts: un dossier, deux accoudoirs

ottoman:
  text: pouf
  gender: m
  article: le
  accepted: [repose-pieds]
  syllables: 1
  firstSound: p
  lastSound: f
  rhyme: touffe
  describe: Un siège bas, comme un gros coussin.
  sentence: On y allonge les jambes devant la télévision.
  phrase: Au salon, poser ses pieds sur le…
  answers:
    function: à poser les pieds
    location: dans le salon
    feel: moelleux
    material: en cuir

high-chair:
  text: chaise haute
  gender: f
  article: la
  accepted: [chaise de bébé]
  syllables: 2
  firstSound: ʃ
  lastSound: t
  rhyme: côte
  describe: Le siège surélevé où mange un tout-petit.
  sentence: Sa tablette finit couverte de purée.
  phrase: Pour manger, bébé est dans sa…
  answers:
    who: les bébés
    when: pendant le repas
    location: dans la cuisine
    parts: une tablette, un harnais

bookcase:
  text: bibliothèque
  gender: f
  article: la
  syllables: 4
  firstSound: b
  lastSound: k
  rhyme: pastèque
  describe: Le meuble où l'on range les livres.
  sentence: Ses rayons plient sous les dictionnaires.
  phrase: Remettre le roman dans la…
  answers:
    category: un meuble
    function: à ranger les livres
    location: dans le salon
    material: en bois

dresser:
  text: commode
  gender: f
  article: la
  syllables: 2
  firstSound: k
  lastSound: d
  rhyme: code
  describe: Un meuble bas à grands tiroirs.
  sentence: On y range le linge bien plié.
  phrase: Dans le premier tiroir de la…
  answers:
    category: un meuble
    function: à ranger le linge
    location: dans la chambre
    parts: des tiroirs

drawer:
  text: tiroir
  gender: m
  article: le
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: miroir
  describe: Le casier qui coulisse dans un meuble.
  sentence: Trop plein, il se coince.
  phrase: Ranger les couverts dans le…
  answers:
    function: à ranger
    action: ça coulisse
    location: dans un meuble
    parts: un fond, une poignée

shelf:
  text: étagère
  gender: f
  article: l'
  syllables: 3
  firstSound: e
  lastSound: r
  rhyme: rivière
  describe: Une planche fixée au mur pour poser des objets.
  sentence: On vérifie au niveau qu'elle est bien droite.
  phrase: Aligner des bibelots sur une…
  answers:
    location: au mur
    material: en bois
    function: à poser des objets
    shape: long et plat

cabinet:
  text: placard
  gender: m
  article: le
  accepted: [buffet]
  syllables: 2
  firstSound: p
  lastSound: r
  rhyme: guitare
  describe: Un rangement de cuisine fermé par des portes.
  sentence: On se cogne la tête quand il reste ouvert.
  phrase: Ranger les bols propres dans le…
  answers:
    function: à ranger la vaisselle
    location: dans la cuisine
    parts: des portes, des étagères
    material: en bois

closet:
  text: penderie
  gender: f
  article: la
  accepted: [armoire, placard, dressing]
  syllables: 2
  firstSound: p
  lastSound: i
  rhyme: tapis
  describe: Le rangement où les vêtements sont sur des cintres.
  sentence: Le matin, on hésite devant pour s'habiller.
  phrase: Accrocher ses robes dans la…
  answers:
    function: à ranger les vêtements
    location: dans la chambre
    goesWith: des cintres
    parts: une tringle, des portes

coat-rack:
  text: portemanteau
  gender: m
  article: le
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: marteau
  describe: Un support à crochets pour vestes et chapeaux.
  sentence: Il penche quand les invités sont nombreux.
  phrase: Accrochez votre veste au…
  answers:
    location: dans l'entrée
    function: à accrocher les vestes
    parts: un pied, des crochets
    material: en bois

steak:
  text: steak
  gender: m
  article: le
  accepted: [bifteck, entrecôte]
  syllables: 1
  firstSound: s
  lastSound: k
  rhyme: pastèque
  describe: Une tranche de bœuf grillée.
  sentence: Au bistrot, il arrive avec des frites.
  phrase: Saignant ou à point, votre…
  answers:
    category: de la viande
    source: du bœuf
    prepare: à la poêle
    goesWith: des frites

ham:
  text: jambon
  gender: m
  article: le
  syllables: 2
  firstSound: ʒ
  lastSound: õ
  rhyme: ballon
  describe: De la cuisse de porc, cuite ou séchée.
  sentence: Avec du beurre, il garnit la baguette.
  phrase: Chez le charcutier, quatre tranches de…
  answers:
    category: de la charcuterie
    color: rose
    source: du porc
    goesWith: de la purée

sausage:
  text: saucisses
  gender: f
  article: les
  accepted: [chipolatas]
  syllables: 2
  firstSound: s
  lastSound: s
  rhyme: dentifrice
  describe: Des boyaux remplis de chair, à griller.
  sentence: On les pique avant de les cuire.
  phrase: Au barbecue, des merguez et des…
  answers:
    category: de la charcuterie
    shape: allongé
    prepare: au barbecue
    goesWith: des lentilles

turkey:
  text: dinde
  gender: f
  article: la
  accepted: [dinde rôtie]
  syllables: 1
  firstSound: d
  lastSound: d
  nearRhyme: pointe
  describe: La grosse volaille du réveillon.
  sentence: On la farcit avec des marrons.
  phrase: À Noël, on découpe la…
  answers:
    category: une volaille
    when: à Noël
    prepare: au four
    goesWith: des marrons

drumstick:
  text: cuisse de poulet
  gender: f
  article: la
  accepted: [pilon, cuisse]
  syllables: 4
  firstSound: k
  lastSound: ɛ
  rhyme: balai
  describe: Un morceau de volaille qu'on tient par l'os.
  sentence: En pique-nique, on la mange avec les doigts.
  phrase: Une aile, un blanc ou une…
  answers:
    category: de la volaille
    parts: peau, chair et os
    prepare: au four
    color: doré

ribs:
  text: travers de porc
  gender: m
  article: les
  accepted: [travers, côtes de porc]
  syllables: 4
  firstSound: t
  lastSound: r
  rhyme: ressort
  describe: Une rangée d'os de cochon, charnus et grillés.
  sentence: On les ronge avec les doigts.
  phrase: Laqués au miel, on ronge les…
  answers:
    category: de la viande
    prepare: au barbecue
    parts: une rangée d'os
    feel: collant

meatballs:
  text: boulettes
  gender: f
  article: les
  accepted: [boulettes de viande]
  syllables: 2
  firstSound: b
  lastSound: t
  rhyme: fourchette
  describe: De la viande hachée roulée en grosses billes.
  sentence: Elles mijotent dans la sauce tomate.
  phrase: Rouler la viande hachée en petites…
  answers:
    category: de la viande
    shape: rond
    goesWith: de la sauce tomate
    prepare: à la poêle

salami:
  text: saucisson
  gender: m
  article: le
  accepted: [salami]
  syllables: 3
  firstSound: s
  lastSound: õ
  rhyme: ballon
  describe: Une charcuterie sèche qu'on coupe en rondelles.
  sentence: À l'apéritif, on lui retire sa peau.
  phrase: Du vin rouge et une rondelle de…
  answers:
    category: de la charcuterie
    when: à l'apéritif
    prepare: en rondelles
    source: du porc

kebab:
  text: brochettes
  gender: f
  article: les
  syllables: 2
  firstSound: b
  lastSound: t
  rhyme: fourchette
  describe: Des morceaux de viande enfilés sur des piques.
  sentence: On les retourne au-dessus des braises.
  phrase: Enfiler viande et poivrons pour faire des…
  answers:
    prepare: au barbecue
    parts: pique, viande et poivrons
    when: en été
    shape: long et fin

salmon:
  text: saumon
  gender: m
  article: le
  accepted: [pavé de saumon]
  syllables: 2
  firstSound: s
  lastSound: õ
  rhyme: ballon
  describe: Un poisson à chair rose qui remonte les rivières.
  sentence: Aux fêtes, on le sert fumé.
  phrase: À l'oseille, un pavé de…
  answers:
    category: un poisson
    color: rose orangé
    prepare: en papillote
    goesWith: du citron

shrimp:
  text: crevette
  gender: f
  article: la
  accepted: [gambas]
  syllables: 2
  firstSound: k
  lastSound: t
  rhyme: fourchette
  describe: Un petit crustacé rose qu'on décortique.
  sentence: On la trempe dans la mayonnaise.
  phrase: Avec une épuisette, on pêche la…
  answers:
    category: un crustacé
    color: rose
    source: de la mer
    goesWith: de la mayonnaise

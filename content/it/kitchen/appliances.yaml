refrigerator:
  text: frigorifero
  gender: m
  article: il
  accepted: [frigo]
  syllables: 5
  firstSound: f
  lastSound: o
  rhyme: fiammifero
  describe: L'elettrodomestico che tiene i cibi al fresco.
  sentence: Sulla sua porta si attaccano le calamite.
  phrase: Il latte si conserva in…
  answers:
    category: un elettrodomestico
    function: a conservare i cibi
    location: in cucina
    parts: sportello e ripiani

stove:
  text: fornelli
  gender: m
  article: i
  accepted: [cucina, cucina a gas, fornello]
  syllables: 3
  firstSound: f
  lastSound: i
  rhyme: piselli
  describe: I fuochi su cui si mettono le pentole.
  sentence: Quando il latte trabocca, tocca pulirli.
  phrase: Il cuoco è sempre ai…
  answers:
    function: a cuocere i cibi
    parts: fuochi e manopole
    goesWith: con le pentole
    who: il cuoco

microwave:
  text: microonde
  gender: m
  article: il
  accepted: [forno a microonde]
  syllables: 4
  firstSound: m
  lastSound: e
  rhyme: bionde
  describe: L'elettrodomestico che scalda i cibi in un minuto.
  sentence: Il piatto gira, poi suona un campanello.
  phrase: Scaldo gli avanzi nel…
  answers:
    category: un elettrodomestico
    function: a scaldare i cibi
    location: in cucina
    parts: sportello e piatto girevole

toaster:
  text: tostapane
  gender: m
  article: il
  syllables: 4
  firstSound: t
  lastSound: e
  rhyme: cane
  describe: L'apparecchio che abbrustolisce le fette a colazione.
  sentence: Quando ha finito, le fa saltare su.
  phrase: Le fette saltano fuori dal…
  answers:
    function: ad abbrustolire le fette
    location: in cucina
    when: a colazione
    parts: due fessure e levetta

blender:
  text: frullatore
  gender: m
  article: il
  syllables: 4
  firstSound: f
  lastSound: e
  rhyme: dottore
  describe: L'elettrodomestico con le lame che rende liquida la frutta.
  sentence: Va chiuso bene, o schizza dappertutto.
  phrase: Metto latte e fragole nel…
  answers:
    category: un elettrodomestico
    parts: bicchiere e lame
    noise: un forte ronzio
    goesWith: con la frutta

mixer:
  text: impastatrice
  gender: f
  article: l'
  accepted: [planetaria, sbattitore]
  syllables: 5
  firstSound: i
  lastSound: e
  rhyme: cornice
  describe: L'elettrodomestico che lavora farina, acqua e lievito.
  sentence: Risparmia fatica alle braccia di chi fa il pane.
  phrase: Farina e uova girano nella mia nuova…
  answers:
    category: un elettrodomestico
    parts: ciotola e frusta
    who: il pasticciere
    function: a mescolare gli ingredienti

dishwasher:
  text: lavastoviglie
  gender: f
  article: la
  accepted: [lavapiatti]
  syllables: 5
  firstSound: l
  lastSound: e
  rhyme: bottiglie
  describe: L'elettrodomestico che pulisce pentole, posate e bicchieri.
  sentence: Dopo cena si carica e si mette la pastiglia.
  phrase: Metto i bicchieri sporchi in…
  answers:
    category: un elettrodomestico
    location: in cucina
    when: dopo i pasti
    parts: sportello e cestelli

coffee-maker:
  text: caffettiera
  gender: f
  article: la
  accepted: [macchina del caffè]
  syllables: 4
  firstSound: k
  lastSound: a
  rhyme: bandiera
  describe: L'apparecchio che prepara la bevanda scura del mattino.
  sentence: Quando borbotta, il profumo riempie la cucina.
  phrase: Metto acqua e miscela macinata nella…
  answers:
    when: al mattino
    location: in cucina
    noise: un gorgoglio
    parts: filtro e caraffa

steak:
  syllables: 1
  firstSound: s
  lastSound: k
  rhyme: lake
  describe: A thick slice of beef, cooked on a grill.
  sentence: You order it rare, medium or well done.
  phrase: Grill a juicy T-bone…
  answers:
    category: a meat
    source: a cow
    prepare: grill it
    goesWith: a baked potato

ham:
  syllables: 1
  firstSound: h
  lastSound: m
  rhyme: jam
  describe: Pink, cured meat from a pig's leg.
  sentence: It goes in a sandwich with Swiss cheese.
  phrase: For Easter, a honey-glazed…
  answers:
    category: a meat
    color: pink
    source: a pig
    when: at Easter

sausage:
  accepted: [bratwurst]
  syllables: 2
  firstSound: s
  lastSound: dʒ
  nearRhyme: cottage
  describe: Seasoned ground pork stuffed in a casing.
  sentence: At breakfast, it comes in links or patties.
  phrase: A link of spicy Italian…
  answers:
    category: a meat
    shape: long and plump
    material: ground pork and spices
    prepare: fry or grill it

turkey:
  accepted: [roast turkey]
  syllables: 2
  firstSound: t
  lastSound: i
  rhyme: jerky
  describe: The big bird that you eat at Thanksgiving.
  sentence: Its leftovers fill sandwiches for days.
  phrase: On Thanksgiving, we carve the…
  answers:
    category: a meat
    when: at Thanksgiving
    prepare: hours in the oven
    goesWith: stuffing and gravy

drumstick:
  accepted: [chicken leg, chicken]
  syllables: 2
  firstSound: d
  lastSound: k
  rhyme: brick
  describe: The piece of poultry that you hold by its bone.
  sentence: It is dark meat with its own handle.
  phrase: A wing, a thigh or a…
  answers:
    category: a meat
    parts: meat on one bone
    prepare: fry or roast it
    shape: like a club

ribs:
  accepted: [spareribs]
  syllables: 1
  firstSound: r
  lastSound: z
  rhyme: bibs
  describe: A row of meaty bones in barbecue sauce.
  sentence: You eat them with your fingers and many napkins.
  phrase: A rack of baby back…
  answers:
    category: a meat
    parts: a row of bones
    taste: sweet and smoky
    goesWith: barbecue sauce

meatballs:
  syllables: 2
  firstSound: m
  lastSound: z
  rhyme: walls
  describe: Little rounds of ground beef, simmered in sauce.
  sentence: The Swedish kind come in creamy gravy.
  phrase: Spaghetti and…
  answers:
    material: ground beef
    shape: small and round
    prepare: simmer them in sauce
    goesWith: spaghetti

salami:
  accepted: [pepperoni]
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: pastrami
  describe: A hard, cured Italian sausage with white specks.
  sentence: The deli slices it thin for your sub.
  phrase: At the deli, he ordered hard Italian…
  answers:
    category: a deli meat
    appearance: red with white specks
    taste: salty and garlicky
    source: Italy

kebab:
  accepted: [shish kebab, kabob, skewer]
  syllables: 2
  firstSound: k
  lastSound: b
  rhyme: job
  describe: Chunks of meat and vegetables grilled on a stick.
  sentence: You slide the pieces off onto your rice.
  phrase: Grill a lamb shish…
  answers:
    parts: meat, vegetables and a stick
    prepare: grill it
    source: the Middle East
    goesWith: rice

salmon:
  syllables: 2
  firstSound: s
  lastSound: n
  rhyme: famine
  describe: A pink fish that swims upstream.
  sentence: You eat it smoked on a bagel.
  phrase: A bagel with cream cheese and smoked…
  answers:
    category: a fish
    color: pinkish orange
    source: rivers in Alaska
    prepare: grill or smoke it

shrimp:
  accepted: [prawn]
  syllables: 1
  firstSound: ʃ
  lastSound: p
  rhyme: limp
  describe: A small, curled pink shellfish.
  sentence: You hold its tail and dip it in cocktail sauce.
  phrase: Peel and devein the…
  answers:
    category: seafood
    color: pink
    shape: small and curled
    goesWith: cocktail sauce

carrot:
  syllables: 2
  firstSound: k
  lastSound: t
  rhyme: parrot
  describe: A long, crunchy orange vegetable.
  sentence: People say it is good for your eyes.
  phrase: The snowman's nose is a…
  answers:
    category: a vegetable
    color: orange
    shape: long and pointed
    source: under the ground

potato:
  accepted: [spud]
  syllables: 3
  firstSound: p
  lastSound: oʊ
  rhyme: tomato
  describe: A brown vegetable that you bake, mash or fry.
  sentence: Farmers in Idaho dig it out of the ground.
  phrase: Steak with a baked…
  answers:
    category: a vegetable
    prepare: bake, mash or fry
    source: under the ground
    goesWith: butter and sour cream

sweet-potato:
  accepted: [yam]
  syllables: 4
  firstSound: s
  lastSound: oʊ
  rhyme: tomato
  describe: A sugary orange root that you bake in its skin.
  sentence: At Thanksgiving, it goes in a casserole under marshmallows.
  phrase: Melt marshmallows on a baked…
  answers:
    category: a vegetable
    color: orange inside
    prepare: bake it
    when: at Thanksgiving

onion:
  syllables: 2
  firstSound: ʌ
  lastSound: n
  rhyme: bunion
  describe: A vegetable with layers that makes you cry.
  sentence: You can fry it in crispy rings.
  phrase: I cry when I chop an…
  answers:
    category: a vegetable
    smell: strong and sharp
    parts: many layers
    action: makes your eyes water

garlic:
  syllables: 2
  firstSound: g
  lastSound: k
  nearRhyme: Arctic
  describe: A strong-smelling white bulb made of cloves.
  sentence: It stays on your breath after an Italian meal.
  phrase: Crush two cloves of…
  answers:
    smell: strong and sharp
    color: white
    parts: cloves in papery skin
    prepare: peel and crush it

radish:
  syllables: 2
  firstSound: r
  lastSound: ʃ
  nearRhyme: vanish
  describe: A small, peppery red root that is white inside.
  sentence: You slice it raw to give a salad some bite.
  phrase: Slice a peppery little red…
  answers:
    category: a vegetable
    color: red outside, white inside
    taste: crisp and peppery
    goesWith: salad

beet:
  accepted: [beetroot]
  syllables: 1
  firstSound: b
  lastSound: t
  rhyme: seat
  describe: A dark purple root that stains your hands.
  sentence: It gives borscht its deep color.
  phrase: He blushed as red as a…
  answers:
    category: a vegetable
    color: dark purple
    taste: sweet and earthy
    prepare: roast or pickle it

mushroom:
  syllables: 2
  firstSound: m
  lastSound: m
  rhyme: bloom
  describe: A fungus with a cap and a stem.
  sentence: It pops up in the woods after rain.
  phrase: A portobello is a big…
  answers:
    category: a fungus
    parts: cap and stem
    shape: like a little umbrella
    location: in damp woods

tomato:
  syllables: 3
  firstSound: t
  lastSound: oʊ
  rhyme: potato
  describe: The round red vegetable used to make ketchup.
  sentence: It ripens on the vine in your summer garden.
  phrase: Bacon, lettuce and…
  answers:
    color: red
    shape: round
    source: a vine
    function: sauce and salads

cucumber:
  syllables: 3
  firstSound: k
  lastSound: ɚ
  rhyme: number
  describe: A long green vegetable that is made into pickles.
  sentence: At a spa, its slices go on your eyes.
  phrase: As cool as a…
  answers:
    category: a vegetable
    color: green
    taste: cool and watery
    goesWith: salad

corn:
  accepted: [corn on the cob]
  syllables: 1
  firstSound: k
  lastSound: n
  rhyme: horn
  describe: A vegetable with rows of yellow kernels.
  sentence: You pull off the husk and boil it.
  phrase: Butter a hot ear of…
  answers:
    category: a vegetable
    color: yellow
    parts: kernels and husk
    goesWith: butter and salt

pumpkin:
  syllables: 2
  firstSound: p
  lastSound: n
  nearRhyme: napkin
  describe: A big orange squash that you carve at Halloween.
  sentence: It makes a spiced pie for Thanksgiving.
  phrase: For Halloween, we carve a…
  answers:
    color: orange
    shape: round with ribs
    when: at Halloween
    source: a vine

eggplant:
  accepted: [aubergine]
  syllables: 2
  firstSound: ɛ
  lastSound: t
  rhyme: chant
  describe: A large, glossy purple vegetable with a green cap.
  sentence: Italian cooks bread it and bake it with Parmesan.
  phrase: That big, glossy purple vegetable is an…
  answers:
    category: a vegetable
    color: dark purple
    feel: smooth and spongy
    goesWith: tomato sauce and Parmesan

bell-pepper:
  accepted: [pepper, green pepper]
  syllables: 3
  firstSound: b
  lastSound: ɚ
  rhyme: stepper
  describe: A hollow, mild vegetable that comes green, red or yellow.
  sentence: You stuff it with rice and beef, then bake it.
  phrase: For fajitas, slice a sweet green…
  answers:
    category: a vegetable
    color: green, red or yellow
    appearance: shiny and hollow
    prepare: slice or stuff it

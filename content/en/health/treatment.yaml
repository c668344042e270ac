pills:
  accepted: [tablets, medicine, medication]
  syllables: 1
  firstSound: p
  lastSound: z
  rhyme: hills
  describe: Small, solid doses that you swallow with water.
  sentence: The pharmacist counts them into a bottle.
  phrase: For insomnia, he takes sleeping…
  answers:
    function: treating an illness
    source: the pharmacy
    size: small enough to swallow
    goesWith: a glass of water

bandage:
  accepted: [adhesive bandage, Band-Aid]
  syllables: 2
  firstSound: b
  lastSound: dʒ
  nearRhyme: manage
  describe: A strip that covers a cut while it heals.
  sentence: It stings a little when you peel it off.
  phrase: Cover the wound with a…
  answers:
    function: covering a cut
    feel: sticky
    color: tan
    location: in the medicine cabinet

thermometer:
  syllables: 4
  firstSound: θ
  lastSound: ɚ
  rhyme: speedometer
  describe: An instrument that shows your temperature.
  sentence: You hold it under your tongue when you feel sick.
  phrase: Take your temperature with a…
  answers:
    function: checking for a fever
    when: when you feel sick
    shape: long and thin
    who: a nurse

stethoscope:
  syllables: 3
  firstSound: s
  lastSound: p
  nearRhyme: telescope
  describe: An instrument for listening to your heart.
  sentence: It feels cold on your chest at a checkup.
  phrase: Doctors hear your heartbeat through a…
  answers:
    function: listening to your heart
    who: a doctor
    wear: around the neck
    parts: earpieces, tube and disk

syringe:
  accepted: [needle]
  syllables: 2
  firstSound: s
  lastSound: dʒ
  rhyme: hinge
  describe: A tube with a plunger, for giving injections.
  sentence: The nurse taps it to get the bubbles out.
  phrase: Draw the vaccine up into a…
  answers:
    function: giving injections
    who: a nurse
    parts: a barrel and a plunger
    feel: a sharp pinch

inhaler:
  accepted: [puffer]
  syllables: 3
  firstSound: ɪ
  lastSound: ɚ
  rhyme: sailor
  describe: A small device that sprays asthma medicine into your lungs.
  sentence: You shake it, press it and breathe in deeply.
  phrase: For her asthma, she carries an…
  answers:
    function: helping you breathe
    who: someone with asthma
    noise: a short hiss
    location: in a pocket or purse

x-ray:
  text: X-ray
  syllables: 2
  firstSound: ɛ
  lastSound: eɪ
  nearRhyme: essay
  describe: A picture that shows your bones.
  sentence: You wear a lead apron while the dentist takes one.
  phrase: To see the broken bone, take an…
  answers:
    function: finding broken bones
    color: black and white
    location: in a hospital
    who: a doctor

first-aid-kit:
  syllables: 3
  firstSound: f
  lastSound: t
  rhyme: sit
  describe: A box of bandages and supplies for small emergencies.
  sentence: You keep one in the car in case someone gets hurt.
  phrase: Gauze and bandages are in the…
  answers:
    function: treating small injuries
    parts: gauze, tape and ointment
    appearance: a case with a cross
    when: in an emergency

pillbox:
  accepted: [pill organizer]
  syllables: 2
  firstSound: p
  lastSound: s
  nearRhyme: socks
  describe: A case that sorts your medicine by day of the week.
  sentence: You fill its seven compartments every Sunday.
  phrase: Sort the week's tablets into a…
  answers:
    function: sorting your medicine
    parts: seven little lids
    material: plastic
    when: every day

microscope:
  syllables: 3
  firstSound: m
  lastSound: p
  nearRhyme: envelope
  describe: An instrument with lenses that makes tiny things look big.
  sentence: The lab looks at your blood cells through it.
  phrase: Germs can be seen under a…
  answers:
    function: seeing tiny things
    who: a scientist
    location: in a lab
    parts: lenses, knobs and a light

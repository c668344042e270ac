doctor:
  person: true
  accepted: [physician]
  syllables: 2
  firstSound: d
  lastSound: ɚ
  nearRhyme: locker
  describe: The person who examines you and prescribes medicine.
  sentence: You go to one for a yearly checkup.
  phrase: Feeling sick? Make an appointment with your…
  answers:
    action: treat sick people
    location: in a clinic
    appearance: a long white coat
    goesWith: a stethoscope

nurse:
  person: true
  syllables: 1
  firstSound: n
  lastSound: s
  rhyme: purse
  describe: A hospital worker who helps the doctor care for patients.
  sentence: She comes to your bedside and takes your pulse.
  phrase: An RN is a registered…
  answers:
    action: care for patients
    location: in a hospital
    appearance: dressed in scrubs
    goesWith: shots and bandages

chef:
  person: true
  accepted: [cook]
  syllables: 1
  firstSound: ʃ
  lastSound: f
  rhyme: deaf
  describe: The person in charge of a restaurant kitchen.
  sentence: He tastes the sauce before it is served.
  phrase: Delicious! My compliments to the…
  answers:
    action: make fine meals
    location: in a restaurant kitchen
    appearance: a tall white hat
    goesWith: pots and pans

waiter:
  person: true
  accepted: [server]
  syllables: 2
  firstSound: w
  lastSound: ɚ
  rhyme: later
  describe: The man who brings your food in a restaurant.
  sentence: He tells you about the specials of the day.
  phrase: He served us well, so tip the…
  answers:
    action: take your order
    location: in a restaurant
    appearance: a vest and bow tie
    goesWith: a tray and a menu

firefighter:
  person: true
  accepted: [fireman]
  syllables: 3
  firstSound: f
  lastSound: ɚ
  nearRhyme: lighter
  describe: Someone whose job is putting out burning buildings.
  sentence: This hero rides in a big red truck.
  phrase: The blaze was doused by a brave…
  answers:
    action: put out flames
    location: on a big red truck
    appearance: a helmet and heavy coat
    goesWith: a hose and a ladder

police-officer:
  person: true
  accepted: [policeman, cop, police, officer]
  syllables: 5
  firstSound: p
  lastSound: ɚ
  describe: Someone in a blue uniform who arrests criminals.
  sentence: This person drives a patrol car with a siren.
  phrase: The thief was arrested by a…
  answers:
    action: keep law and order
    location: in a patrol car
    appearance: a dark blue uniform
    goesWith: a badge and handcuffs

farmer:
  person: true
  syllables: 2
  firstSound: f
  lastSound: ɚ
  rhyme: armor
  describe: A person who grows crops and raises cows.
  sentence: He is up at dawn to drive the tractor.
  phrase: Old MacDonald, who grew crops, was a…
  answers:
    action: grow crops
    location: out in the fields
    appearance: overalls and a straw hat
    goesWith: a tractor

teacher:
  person: true
  accepted: [professor, instructor]
  syllables: 2
  firstSound: t
  lastSound: ɚ
  rhyme: creature
  describe: The person who gives lessons at a school.
  sentence: She grades homework in the evening.
  phrase: Today our class had a substitute…
  answers:
    action: give lessons
    location: in a classroom
    goesWith: chalk and books
    category: a school worker

judge:
  person: true
  syllables: 1
  firstSound: dʒ
  lastSound: dʒ
  rhyme: fudge
  describe: The one in a black robe who runs a courtroom.
  sentence: People in court say "Your Honor" to this person.
  phrase: The gavel was banged by the…
  answers:
    action: decide court cases
    location: in a courtroom
    appearance: a long black robe
    goesWith: a gavel

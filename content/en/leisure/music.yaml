guitar:
  accepted: [acoustic guitar]
  syllables: 2
  firstSound: g
  lastSound: r
  rhyme: star
  describe: A wooden instrument with six strings that you strum.
  sentence: A country singer plays one on stage.
  phrase: He strummed a chord on his…
  answers:
    category: a musical instrument
    parts: six strings and a neck
    material: wood
    who: rock and country singers

piano:
  accepted: [grand piano]
  syllables: 3
  firstSound: p
  lastSound: oʊ
  rhyme: soprano
  describe: A large instrument with black and white keys.
  sentence: You sit on a bench and play it with both hands.
  phrase: The concert hall has a baby grand…
  answers:
    category: a musical instrument
    parts: keys and pedals
    size: big and heavy
    location: in a concert hall

violin:
  accepted: [fiddle]
  syllables: 3
  firstSound: v
  lastSound: n
  rhyme: begin
  describe: A string instrument that you hold under your chin.
  sentence: You draw a bow across it in an orchestra.
  phrase: Under her chin, she plays the…
  answers:
    category: a musical instrument
    goesWith: a bow
    material: wood
    location: in an orchestra

drum:
  accepted: [snare drum]
  syllables: 1
  firstSound: d
  lastSound: m
  rhyme: thumb
  describe: A round instrument that you hit with two sticks.
  sentence: It keeps the rhythm in a marching band.
  phrase: March to the beat of a different…
  answers:
    category: a musical instrument
    noise: boom and rat-a-tat
    goesWith: two sticks
    shape: round

trumpet:
  accepted: [horn, cornet]
  syllables: 2
  firstSound: t
  lastSound: t
  rhyme: dump it
  describe: A brass instrument with three valves and a bright sound.
  sentence: It plays the high notes in a marching band.
  phrase: The jazz player blew his three-valved brass…
  answers:
    category: a musical instrument
    material: brass
    parts: three valves and a mouthpiece
    noise: a loud, bright blast

saxophone:
  accepted: [sax]
  syllables: 3
  firstSound: s
  lastSound: n
  rhyme: stone
  describe: A curved brass jazz instrument with a reed.
  sentence: It hangs from a neck strap while you play.
  phrase: The jazz musician plays the tenor…
  answers:
    category: a musical instrument
    material: brass
    shape: curved like a J
    location: in a jazz band

trombone:
  syllables: 2
  firstSound: t
  lastSound: n
  rhyme: alone
  describe: A brass instrument with a long slide.
  sentence: You push your arm out to play a lower note.
  phrase: In the band, he plays the slide…
  answers:
    category: a musical instrument
    material: brass
    parts: a long slide
    location: in a marching band

flute:
  syllables: 1
  firstSound: f
  lastSound: t
  rhyme: boot
  describe: A thin silver instrument that you hold sideways and blow.
  sentence: Its high notes sound like a bird.
  phrase: She blew softly across her silver…
  answers:
    category: a musical instrument
    shape: a long, thin tube
    color: silver
    noise: high, soft notes

harp:
  syllables: 1
  firstSound: h
  lastSound: p
  rhyme: tarp
  describe: A tall instrument with many strings that you pluck.
  sentence: It leans on your shoulder while you play.
  phrase: The angel plucked a golden…
  answers:
    category: a musical instrument
    shape: a tall triangle
    parts: many strings
    who: angels

harmonica:
  accepted: [mouth organ]
  syllables: 4
  firstSound: h
  lastSound: ə
  rhyme: Monica
  describe: A pocket instrument that you slide across your lips.
  sentence: You breathe in and out to play the blues on it.
  phrase: The blues singer blew on his pocket…
  answers:
    category: a musical instrument
    size: fits in a pocket
    material: metal
    who: blues players

accordion:
  accepted: [squeezebox]
  syllables: 4
  firstSound: ə
  lastSound: n
  nearRhyme: historian
  describe: An instrument with keys that you stretch and press together.
  sentence: You strap it to your chest to play a polka.
  phrase: The polka player squeezes his…
  answers:
    category: a musical instrument
    parts: keys, buttons and folds
    action: stretches in and out
    who: polka bands

banjo:
  syllables: 2
  firstSound: b
  lastSound: oʊ
  nearRhyme: mango
  describe: A round string instrument for bluegrass music.
  sentence: You pick it fast, and it twangs.
  phrase: The bluegrass player picks a five-string…
  answers:
    category: a musical instrument
    shape: round with a long neck
    noise: a twang
    who: bluegrass players

tambourine:
  syllables: 3
  firstSound: t
  lastSound: n
  rhyme: green
  describe: A round instrument with metal jingles that you shake.
  sentence: A singer taps it against her hip.
  phrase: The singer shook a round, jingling…
  answers:
    category: a musical instrument
    shape: round
    noise: a jingle
    parts: small metal discs

xylophone:
  accepted: [glockenspiel]
  syllables: 3
  firstSound: z
  lastSound: n
  rhyme: bone
  describe: An instrument with a row of bars that you strike.
  sentence: Its shortest bars make the highest notes.
  phrase: In alphabet books, X is for…
  answers:
    category: a musical instrument
    parts: a row of bars
    goesWith: two mallets
    material: wood

microphone:
  accepted: [mic]
  syllables: 3
  firstSound: m
  lastSound: n
  rhyme: cone
  describe: You speak into it to make your voice louder.
  sentence: A singer holds it close to her mouth.
  phrase: On stage, please speak into the…
  answers:
    function: making your voice louder
    location: on a stage
    who: singers and reporters
    goesWith: a loudspeaker

record:
  accepted: [vinyl, album]
  syllables: 2
  firstSound: r
  lastSound: d
  rhyme: checkered
  describe: A black disc with grooves that plays music.
  sentence: You lower the needle onto it as it spins.
  phrase: You sound like a broken…
  answers:
    function: playing music
    shape: round and flat
    color: black
    goesWith: a turntable

radio:
  syllables: 3
  firstSound: r
  lastSound: oʊ
  nearRhyme: patio
  describe: You tune it to a station to hear music or news.
  sentence: You listen to it in the car.
  phrase: The DJ played our song on the…
  answers:
    function: hearing music and news
    parts: dial, speaker and antenna
    location: in the car
    action: picks up stations

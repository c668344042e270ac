baseball:
  accepted: [ball]
  syllables: 2
  firstSound: b
  lastSound: l
  nearRhyme: tall
  describe: A pitcher throws this white thing with red stitches.
  sentence: Fans try to catch one after a home run.
  phrase: The pitcher plays major league…
  answers:
    color: white with red stitches
    size: fits in your hand
    goesWith: a bat and glove
    who: a pitcher

basketball:
  accepted: [ball]
  syllables: 3
  firstSound: b
  lastSound: l
  rhyme: wall
  describe: You dribble this orange thing and shoot it through a hoop.
  sentence: Tall players bounce it down the court.
  phrase: He dribbled and dunked the…
  answers:
    color: orange
    shape: round
    action: it bounces
    goesWith: a hoop

football:
  accepted: [ball]
  syllables: 2
  firstSound: f
  lastSound: l
  nearRhyme: hall
  describe: A quarterback throws this brown, pointed thing.
  sentence: You carry it into the end zone to score.
  phrase: The quarterback threw the…
  answers:
    color: brown with white laces
    shape: oval with pointed ends
    material: leather
    who: a quarterback

soccer-ball:
  accepted: [ball]
  syllables: 3
  firstSound: s
  lastSound: l
  rhyme: call
  describe: You kick this round, black and white thing into a goal.
  sentence: Only the goalie may use hands on it.
  phrase: At the World Cup, they kick a…
  answers:
    color: black and white
    shape: round
    function: kicking into a goal
    location: on a grass field

baseball-bat:
  accepted: [bat]
  syllables: 3
  firstSound: b
  lastSound: t
  rhyme: hat
  describe: A wooden club for hitting a home run.
  sentence: You swing it when the pitcher throws.
  phrase: At home plate, he swung the…
  answers:
    function: hitting home runs
    material: wood
    shape: long and rounded
    location: at home plate

racket:
  accepted: [tennis racket]
  syllables: 2
  firstSound: r
  lastSound: t
  rhyme: jacket
  describe: A frame with strings for hitting a ball over a net.
  sentence: You swing it to serve on the court.
  phrase: Hit the tennis ball with your…
  answers:
    function: hitting a ball
    parts: strings and a handle
    shape: oval
    location: on a court

golf-club:
  accepted: [club, iron]
  syllables: 2
  firstSound: g
  lastSound: b
  rhyme: tub
  describe: A long metal stick for hitting a ball off a tee.
  sentence: A caddie hands you one from the bag.
  phrase: On the tee, he swung his…
  answers:
    function: hitting a small white ball
    material: metal
    goesWith: a tee
    location: on the fairway

hockey-stick:
  accepted: [stick]
  syllables: 3
  firstSound: h
  lastSound: k
  rhyme: brick
  describe: A player uses it to hit a puck across the ice.
  sentence: You wrap tape around its curved blade.
  phrase: Shoot the puck with your…
  answers:
    function: hitting a puck
    shape: long with a curved blade
    location: at the ice rink
    material: wood

bowling-pins:
  accepted: [pins, bowling]
  syllables: 3
  firstSound: b
  lastSound: z
  rhyme: twins
  describe: You roll a heavy ball to knock down ten of these.
  sentence: They stand at the end of the lane.
  phrase: A strike knocks down all ten…
  answers:
    color: white with red stripes
    shape: like bottles
    location: down the lane
    action: they fall over

pool-table:
  accepted: [billiard table, pool]
  syllables: 3
  firstSound: p
  lastSound: l
  rhyme: label
  describe: A game surface with green felt and six pockets.
  sentence: You lean over it to sink the eight ball.
  phrase: Rack up the balls on the…
  answers:
    appearance: covered in green felt
    parts: six pockets
    goesWith: cues and balls
    location: in a bar

whistle:
  syllables: 2
  firstSound: w
  lastSound: l
  rhyme: bristle
  describe: A referee blows it to stop the game.
  sentence: A coach wears one around the neck.
  phrase: The referee blew the…
  answers:
    noise: a high, sharp sound
    who: referees and coaches
    material: metal
    size: fits in a pocket

trophy:
  accepted: [cup, award]
  syllables: 2
  firstSound: t
  lastSound: i
  rhyme: Sophie
  describe: A tall gold prize that the winning team lifts.
  sentence: You show it off on a shelf after you win.
  phrase: The champions held up their…
  answers:
    category: a prize
    color: gold
    who: the winning team
    location: on a shelf

medal:
  accepted: [gold medal]
  syllables: 2
  firstSound: m
  lastSound: l
  rhyme: pedal
  describe: A round prize that hangs on a ribbon.
  sentence: A soldier gets one for bravery.
  phrase: She won an Olympic gold…
  answers:
    category: a prize
    shape: round and flat
    wear: around your neck
    who: Olympic winners

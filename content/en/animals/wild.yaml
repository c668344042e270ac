giraffe:
  syllables: 2
  firstSound: dʒ
  lastSound: f
  rhyme: laugh
  describe: The tallest animal, with a very long neck.
  sentence: It eats leaves from the treetops in Africa.
  phrase: The longest neck belongs to the…
  answers:
    category: a wild animal
    appearance: long neck, brown patches
    size: as tall as a tree
    location: in Africa

monkey:
  syllables: 2
  firstSound: m
  lastSound: i
  rhyme: chunky
  describe: A playful, long-tailed animal that swings through trees and loves bananas.
  sentence: It chatters and climbs the ropes at the zoo.
  phrase: Swinging by its tail was a little…
  answers:
    category: a wild animal
    action: swings through trees
    location: in the jungle
    goesWith: bananas

gorilla:
  accepted: [ape]
  syllables: 3
  firstSound: g
  lastSound: ə
  rhyme: vanilla
  describe: A huge, black, hairy jungle animal that beats its chest.
  sentence: A big silverback leads the family.
  phrase: Beating its chest was an eight-hundred-pound…
  answers:
    category: a wild animal
    action: beats its chest
    appearance: big, black and hairy
    location: in the jungle

camel:
  syllables: 2
  firstSound: k
  lastSound: l
  rhyme: mammal
  describe: A desert animal with humps on its back.
  sentence: It can walk for days between drinks of water.
  phrase: They crossed the Sahara riding on a…
  answers:
    category: a desert animal
    parts: one or two humps
    function: carrying people and loads
    color: sandy brown

cheetah:
  syllables: 2
  firstSound: tʃ
  lastSound: ə
  rhyme: pita
  describe: A spotted wild cat, the fastest runner of all.
  sentence: It chases antelope across the African plains.
  phrase: The fastest animal on land is the…
  answers:
    category: a big cat
    action: runs very fast
    appearance: tan with black spots
    location: in Africa

rhinoceros:
  accepted: [rhino]
  syllables: 4
  firstSound: r
  lastSound: s
  describe: A huge gray animal with a horn on its nose.
  sentence: It lowers its head and charges when angry.
  phrase: That horn-nosed beast is a…
  answers:
    category: a wild animal
    parts: a horn on its nose
    feel: thick, tough skin
    size: as big as a car

squirrel:
  syllables: 2
  firstSound: s
  lastSound: l
  nearRhyme: girl
  describe: A small, bushy-tailed animal that climbs trees and buries nuts.
  sentence: It steals seeds from the bird feeder.
  phrase: The acorns were buried by a bushy-tailed…
  answers:
    category: a rodent
    parts: a bushy tail
    action: buries nuts
    location: in the park

buffalo:
  accepted: [bison]
  syllables: 3
  firstSound: b
  lastSound: oʊ
  nearRhyme: bungalow
  describe: A huge, shaggy animal that roamed the Great Plains in herds.
  sentence: You can see herds of them at Yellowstone.
  phrase: Oh, give me a home where the…
  answers:
    category: a wild animal
    appearance: big, brown and shaggy
    location: on the prairie
    parts: horns and a hump

hedgehog:
  syllables: 2
  firstSound: h
  lastSound: g
  nearRhyme: leapfrog
  describe: A small, prickly animal that rolls into a ball.
  sentence: It sniffs around English gardens at night.
  phrase: That spiny little ball is a curled-up…
  answers:
    category: a small animal
    feel: prickly
    action: rolls into a ball
    size: fits in your hands

kangaroo:
  syllables: 3
  firstSound: k
  lastSound: u
  rhyme: shampoo
  describe: An Australian animal that hops on big back feet.
  sentence: She carries her baby in a pouch.
  phrase: In Australia, we saw a hopping…
  answers:
    category: a wild animal
    action: it hops
    parts: pouch and long tail
    location: in Australia

koala:
  accepted: [koala bear]
  syllables: 3
  firstSound: k
  lastSound: ə
  rhyme: impala
  describe: A gray, furry Australian animal that eats eucalyptus leaves.
  sentence: It hugs a tree and sleeps most of the day.
  phrase: Up the eucalyptus tree sat a cuddly…
  answers:
    appearance: gray with fluffy ears
    action: sleeps in trees
    location: in Australia
    goesWith: eucalyptus leaves

moose:
  syllables: 1
  firstSound: m
  lastSound: s
  rhyme: juice
  describe: The largest kind of deer, with wide, flat antlers.
  sentence: It wades in the lakes of Maine and Alaska.
  phrase: Those huge antlers belong to a bull…
  answers:
    category: a wild animal
    parts: huge antlers
    location: in the northern woods
    size: bigger than a horse

panda:
  accepted: [panda bear, giant panda]
  syllables: 2
  firstSound: p
  lastSound: ə
  rhyme: veranda
  describe: A black and white animal from China that eats bamboo.
  sentence: Crowds line up at the zoo to see its cub.
  phrase: China's famous bamboo eater is the…
  answers:
    category: a wild animal
    color: black and white
    source: from China
    goesWith: bamboo

polar-bear:
  accepted: [bear]
  syllables: 3
  firstSound: p
  lastSound: r
  rhyme: chair
  describe: A huge white animal that hunts seals on Arctic ice.
  sentence: She raises her cubs in a den of snow.
  phrase: The Arctic's great white hunter is the…
  answers:
    category: a wild animal
    appearance: big, with white fur
    location: in the Arctic
    action: hunts seals

bat:
  syllables: 1
  firstSound: b
  lastSound: t
  rhyme: mat
  describe: A furry animal that flies at night and hangs upside down.
  sentence: It swoops out of its cave at dusk.
  phrase: He's as blind as a…
  answers:
    action: flies at night
    location: in a cave
    parts: leathery wings
    goesWith: Halloween

questions:
  category: What kind of thing is it?
  function: What is it for?
  appearance: What does it look like?
  color: What color is it?
  shape: What shape is it?
  size: How big is it?
  taste: How does it taste?
  location: Where do you find it?
  material: What is it made of?
  parts: What parts does it have?
  feel: How does it feel?
  noise: What noise does it make?
  smell: How does it smell?
  action: What does it do?
  who: Who uses it?
  when: When do you use it?
  goesWith: What goes with it?
  source: Where does it come from?
  prepare: How do you prepare it?
  wear: Where do you wear it?
  happens: What happens there?
  firstSound: What is the first sound?
  lastSound: What is the last sound?
  rhyme: What does the word rhyme with?
  syllables: How many beats are in the word?

# Asked in their place when the word names a person.
personQuestions:
  category: What kind of person are they?
  function: How do they help?
  appearance: What do they look like?
  color: What color do they wear?
  size: How big are they?
  location: Where do you find them?
  noise: What do they sound like?
  action: What do they do?
  who: Who needs them?
  when: When do you see them?
  goesWith: What goes with them?
  wear: What do they wear?

sentenceQuestions:
  who: Who?
  doing: Doing what?
  where: Where?
  why: Why?
  more: Tell me more.

syllables: [one beat, two beats, three beats, four beats, five beats, six beats, seven beats]
noRhyme: nothing rhymes with it

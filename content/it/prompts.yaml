questions:
  category: Che tipo di cosa è?
  function: A che cosa serve?
  appearance: Che aspetto ha?
  color: Di che colore è?
  shape: Che forma ha?
  size: Quanto è grande?
  taste: Che sapore ha?
  location: Dove si trova?
  material: Di che materiale è?
  parts: Che parti ha?
  feel: Com'è al tatto?
  noise: Che suono fa?
  smell: Che odore ha?
  action: Che cosa fa?
  who: Chi usa questa cosa?
  when: Quando si usa?
  goesWith: Con che cosa si associa?
  source: Da dove viene?
  prepare: Come si prepara?
  wear: Dove si mette?
  happens: Che cosa succede lì?
  firstSound: Qual è il primo suono?
  lastSound: Qual è l'ultimo suono?
  rhyme: Con che cosa fa rima?
  syllables: Quante sillabe ha la parola?

# Asked in their place when the word names a person.
personQuestions:
  category: Che tipo di persona è?
  function: In che modo aiuta?
  appearance: Che aspetto ha questa persona?
  color: Di che colore si veste?
  size: Che statura ha?
  location: Dove si incontra?
  noise: Che voce ha?
  action: Che cosa fa questa persona?
  who: Chi ha bisogno di questa persona?
  when: Quando si incontra?
  goesWith: Con che cosa si associa questa persona?
  wear: Che cosa indossa?

sentenceQuestions:
  who: Chi?
  doing: Che cosa fa?
  where: Dove?
  why: Perché?
  more: Mi dica di più.

syllables:
  - una sillaba
  - due sillabe
  - tre sillabe
  - quattro sillabe
  - cinque sillabe
  - sei sillabe
  - sette sillabe
  - otto sillabe
noRhyme: non ha una rima

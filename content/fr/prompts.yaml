# "Ça" and "c'est" fit any gender and number, so no question gives the word's away.
questions:
  category: C'est quel genre de chose ?
  function: À quoi ça sert ?
  appearance: À quoi ça ressemble ?
  color: C'est de quelle couleur ?
  shape: C'est de quelle forme ?
  size: C'est de quelle taille ?
  taste: Quel goût ça a ?
  location: Où est-ce que ça se trouve ?
  material: C'est fait en quoi ?
  parts: De quoi ça se compose ?
  feel: C'est comment, au toucher ?
  noise: Quel bruit ça fait ?
  smell: Qu'est-ce que ça sent ?
  action: Qu'est-ce que ça fait ?
  who: Qui s'en sert ?
  when: Ça fait penser à quel moment ?
  goesWith: Qu'est-ce qui va avec ?
  source: D'où ça vient ?
  prepare: Comment ça se prépare ?
  wear: Où est-ce que ça se porte ?
  happens: Qu'est-ce qu'on y fait ?
  firstSound: Quel est le premier son ?
  lastSound: Quel est le dernier son ?
  rhyme: Avec quoi rime ce mot ?
  syllables: Combien de syllabes a ce mot ?

# Asked in their place when the word names a person.
personQuestions:
  category: C'est quel genre de personne ?
  function: Comment cette personne nous aide-t-elle ?
  appearance: À quoi ressemble cette personne ?
  color: Quelle couleur porte cette personne ?
  size: Quelle taille fait cette personne ?
  location: Où trouve-t-on cette personne ?
  noise: Comment est sa voix ?
  action: Quel est son rôle ?
  who: Qui a besoin de cette personne ?
  when: Quand voit-on cette personne ?
  goesWith: Qu'est-ce qui va avec cette personne ?
  wear: Que porte cette personne ?

sentenceQuestions:
  who: Qui ?
  doing: Que fait cette personne ?
  where: Où ?
  why: Pourquoi ?
  more: Dites-m'en davantage.

syllables:
  [
    une syllabe,
    deux syllabes,
    trois syllabes,
    quatre syllabes,
    cinq syllabes,
    six syllabes,
    sept syllabes,
    huit syllabes,
  ]
noRhyme: ce mot n'a pas de rime simple

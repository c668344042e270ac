happy:
  text: feliz
  accepted: [alegre, contente]
  syllables: 2

sad:
  text: triste
  syllables: 2

old:
  text: velho
  accepted: [velha, idoso, idosa]
  syllables: 2

young:
  text: jovem
  accepted: [novo, nova, moço, moça]
  syllables: 2

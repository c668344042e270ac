happy:
  text: content
  accepted: [contente, heureux, heureuse, joyeux, joyeuse]
  syllables: 2

sad:
  text: triste
  accepted: [malheureux, malheureuse]
  syllables: 1

old:
  text: vieux
  accepted: [vieille, âgé, âgée]
  syllables: 1

young:
  text: jeune
  syllables: 1

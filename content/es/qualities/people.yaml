happy:
  text: feliz
  accepted: [contento, contenta, alegre]
  syllables: 2

sad:
  text: triste
  syllables: 2

old:
  text: viejo
  accepted: [vieja, mayor, anciano]
  syllables: 2

young:
  text: joven
  syllables: 2

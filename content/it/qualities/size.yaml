big:
  text: grande
  accepted: [grosso, grossa]
  syllables: 2

small:
  text: piccolo
  accepted: [piccola]
  syllables: 3

tall:
  text: alto
  accepted: [alta]
  syllables: 2

long:
  text: lungo
  accepted: [lunga]
  syllables: 2

short:
  text: corto
  accepted: [corta]
  syllables: 2

thick:
  text: spesso
  accepted: [spessa, grosso, grossa]
  syllables: 2

thin:
  text: sottile
  accepted: [fine]
  syllables: 3

heavy:
  text: pesante
  syllables: 3

light:
  text: leggero
  accepted: [leggera]
  syllables: 3

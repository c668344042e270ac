big:
  text: grande
  syllables: 2

small:
  text: pequeño
  accepted: [pequeña, chico]
  syllables: 3

tall:
  text: alto
  accepted: [alta]
  syllables: 2

long:
  text: largo
  accepted: [larga]
  syllables: 2

short:
  text: corto
  accepted: [corta]
  syllables: 2

thick:
  text: grueso
  accepted: [gruesa, gordo]
  syllables: 2

thin:
  text: fino
  accepted: [fina, delgado]
  syllables: 2

heavy:
  text: pesado
  accepted: [pesada]
  syllables: 3

light:
  text: ligero
  accepted: [ligera, liviano]
  syllables: 3

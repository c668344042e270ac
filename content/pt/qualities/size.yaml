big:
  text: grande
  accepted: [maior]
  syllables: 2

small:
  text: pequeno
  accepted: [pequena, menor]
  syllables: 3

tall:
  text: alto
  accepted: [alta]
  syllables: 2

long:
  text: comprido
  accepted: [comprida, longo, longa]
  syllables: 3

short:
  text: curto
  accepted: [curta]
  syllables: 2

thick:
  text: grosso
  accepted: [grossa]
  syllables: 2

thin:
  text: fino
  accepted: [fina]
  syllables: 2

heavy:
  text: pesado
  accepted: [pesada]
  syllables: 3

light:
  text: leve
  syllables: 2

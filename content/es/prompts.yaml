questions:
  category: ¿Qué tipo de cosa es?
  function: ¿Para qué sirve?
  appearance: ¿Qué aspecto tiene?
  color: ¿De qué color es?
  shape: ¿Qué forma tiene?
  size: ¿De qué tamaño es?
  taste: ¿Qué sabor tiene?
  location: ¿Dónde se encuentra?
  material: ¿De qué se hace?
  parts: ¿Qué partes tiene?
  feel: ¿Qué tacto tiene?
  noise: ¿Qué ruido hace?
  smell: ¿Cómo huele?
  action: ¿Qué hace?
  who: ¿Quién usa esto?
  when: ¿En qué momento es habitual?
  goesWith: ¿Con qué suele ir?
  source: ¿De dónde viene?
  prepare: ¿Cómo se prepara?
  wear: ¿Dónde se lleva?
  happens: ¿Qué pasa allí?
  firstSound: ¿Cuál es el primer sonido?
  lastSound: ¿Cuál es el último sonido?
  rhyme: ¿Con qué rima la palabra?
  syllables: ¿Cuántas sílabas tiene la palabra?

# Asked in their place when the word names a person.
personQuestions:
  category: ¿Qué tipo de persona es?
  function: ¿Cómo ayuda esta persona?
  appearance: ¿Qué aspecto tiene esta persona?
  color: ¿De qué color viste?
  size: ¿Qué estatura tiene?
  location: ¿Dónde suele estar esta persona?
  noise: ¿Cómo suena su voz?
  action: ¿Qué hace esta persona?
  who: ¿Quién necesita a esta persona?
  when: ¿Cuándo se ve a esta persona?
  goesWith: ¿Con qué se ve a esta persona?
  wear: ¿Qué ropa lleva?

sentenceQuestions:
  who: ¿Quién?
  doing: ¿Qué hace?
  where: ¿Dónde?
  why: ¿Por qué?
  more: Cuénteme más.

syllables:
  - una sílaba
  - dos sílabas
  - tres sílabas
  - cuatro sílabas
  - cinco sílabas
  - seis sílabas
  - siete sílabas
  - ocho sílabas
noRhyme: no rima con ninguna palabra

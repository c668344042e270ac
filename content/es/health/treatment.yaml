pills:
  text: pastillas
  gender: f
  article: las
  accepted: [píldoras, cápsulas, comprimidos]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: cerillas
  describe: Medicinas pequeñas que se tragan con agua.
  sentence: Se recogen en la farmacia con receta.
  phrase: Para la tensión tomo unas…
  answers:
    function: para curarse
    location: en la farmacia
    goesWith: con un vaso de agua
    size: pequeño

bandage:
  text: tirita
  gender: f
  article: la
  accepted: [apósito]
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: pajarita
  describe: Adhesivo pequeño que tapa una herida.
  sentence: Alivia la rozadura del zapato.
  phrase: Me corté y me puse una…
  answers:
    function: para tapar heridas
    action: se pega
    location: en el botiquín
    wear: en la piel

thermometer:
  text: termómetro
  gender: m
  article: el
  syllables: 4
  firstSound: t
  lastSound: o
  rhyme: kilómetro
  describe: Instrumento que mide la fiebre.
  sentence: Se coloca en la axila.
  phrase: Tiene fiebre, póngale el…
  answers:
    function: para medir la fiebre
    wear: en la axila
    location: en el botiquín
    noise: pita

stethoscope:
  text: fonendoscopio
  gender: m
  article: el
  accepted: [fonendo, estetoscopio]
  syllables: 5
  firstSound: f
  lastSound: o
  rhyme: telescopio
  describe: Instrumento médico para escuchar el corazón.
  sentence: Se nota frío sobre el pecho.
  phrase: El médico me ausculta con el…
  answers:
    function: para escuchar el corazón
    who: los sanitarios
    wear: en el cuello
    location: en el hospital

syringe:
  text: jeringuilla
  gender: f
  article: la
  accepted: [jeringa, inyección]
  syllables: 4
  firstSound: x
  lastSound: a
  rhyme: silla
  describe: Tubo con émbolo y aguja.
  sentence: Con ella sacan sangre para los análisis.
  phrase: La enfermera carga la vacuna en la…
  answers:
    function: para poner vacunas
    parts: aguja y émbolo
    who: los sanitarios
    action: pincha

inhaler:
  text: inhalador
  gender: m
  article: el
  syllables: 4
  firstSound: i
  lastSound: r
  rhyme: tambor
  describe: Aparato de bolsillo para el asma.
  sentence: Se agita, se aprieta y se respira hondo.
  phrase: El asmático lleva siempre su…
  answers:
    function: para respirar mejor
    who: los asmáticos
    material: de plástico
    location: en la farmacia

x-ray:
  text: radiografía
  gender: f
  article: la
  accepted: [placa]
  syllables: 5
  firstSound: r
  lastSound: a
  rhyme: sandía
  describe: Imagen médica que muestra los huesos.
  sentence: El médico la mira al trasluz.
  phrase: Para ver la fractura me hicieron una…
  answers:
    function: para ver los huesos
    color: blanco y negro
    location: en el hospital
    when: tras una lesión

first-aid-kit:
  text: botiquín
  gender: m
  article: el
  syllables: 3
  firstSound: b
  lastSound: n
  rhyme: delfín
  describe: Maletín de primeros auxilios.
  sentence: Se abre cuando alguien se hace un corte.
  phrase: Las vendas están en el…
  answers:
    function: para curar heridas
    goesWith: con gasas y vendas
    appearance: un maletín con una cruz
    when: en una urgencia

pillbox:
  text: pastillero
  gender: m
  article: el
  syllables: 4
  firstSound: p
  lastSound: o
  rhyme: velero
  describe: Cajita que ordena la medicación por días.
  sentence: Se rellena una vez por semana.
  phrase: La medicación semanal va en el…
  answers:
    function: para ordenar la medicación
    parts: siete casillas
    material: de plástico
    when: a diario

microscope:
  text: microscopio
  gender: m
  article: el
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: telescopio
  describe: Instrumento para ver cosas diminutas.
  sentence: Con él se examina una gota de sangre.
  phrase: Las células se ven al…
  answers:
    function: para ver lo diminuto
    who: los científicos
    location: en el laboratorio
    parts: tubo y lentes

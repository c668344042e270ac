guitar:
  text: guitarra
  gender: f
  article: la
  syllables: 3
  firstSound: g
  lastSound: a
  rhyme: jarra
  describe: Instrumento de seis cuerdas que se rasguea.
  sentence: Acompaña al cantaor de flamenco.
  phrase: Flamenco con cante, palmas y…
  answers:
    category: un instrumento
    parts: seis cuerdas y mástil
    material: de madera
    goesWith: con el flamenco

piano:
  text: piano
  gender: m
  article: el
  accepted: [piano de cola]
  syllables: 2
  firstSound: p
  lastSound: o
  rhyme: mano
  describe: Instrumento grande con teclas blancas y negras.
  sentence: Se toca sentado en una banqueta.
  phrase: Las teclas y los pedales del…
  answers:
    category: un instrumento
    parts: teclas y pedales
    color: blanco y negro
    size: muy grande

violin:
  text: violín
  gender: m
  article: el
  syllables: 2
  firstSound: b
  lastSound: n
  rhyme: delfín
  describe: Instrumento pequeño de cuerda, tocado con arco.
  sentence: Se apoya bajo la barbilla.
  phrase: Con el arco toca el…
  answers:
    category: un instrumento
    material: de madera
    goesWith: con un arco
    location: en la orquesta

drum:
  text: tambor
  gender: m
  article: el
  accepted: [caja]
  syllables: 2
  firstSound: t
  lastSound: r
  rhyme: secador
  describe: Instrumento que se golpea con dos baquetas.
  sentence: Marca el paso en las procesiones.
  phrase: Un redoble de…
  answers:
    category: un instrumento
    shape: de cilindro
    noise: un redoble
    when: en las procesiones

trumpet:
  text: trompeta
  gender: f
  article: la
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: seta
  describe: Instrumento dorado de viento, con tres pistones.
  sentence: Suena muy fuerte entre los mariachis.
  phrase: Hinchando los carrillos, toca la…
  answers:
    category: un instrumento
    material: de metal
    parts: boquilla y pistones
    location: en la banda

saxophone:
  text: saxofón
  gender: m
  article: el
  accepted: [saxo]
  syllables: 3
  firstSound: s
  lastSound: n
  rhyme: melón
  describe: Instrumento dorado de viento, con forma de pipa.
  sentence: El músico se lo cuelga del cuello.
  phrase: Toca el clarinete y también el…
  answers:
    category: un instrumento
    shape: de pipa
    color: dorado
    parts: boquilla y llaves

trombone:
  text: trombón
  gender: m
  article: el
  syllables: 2
  firstSound: t
  lastSound: n
  rhyme: melón
  describe: Instrumento de viento con una vara deslizante.
  sentence: Se alarga y se acorta al sonar.
  phrase: Moviendo la vara se toca el…
  answers:
    category: un instrumento
    parts: vara y campana
    noise: un sonido grave
    location: en la banda

flute:
  text: flauta
  gender: f
  article: la
  accepted: [flauta travesera]
  syllables: 2
  firstSound: f
  lastSound: a
  rhyme: astronauta
  describe: Instrumento de viento, un tubo fino con agujeros.
  sentence: La dulce se aprende en el colegio.
  phrase: Por casualidad sonó la…
  answers:
    category: un instrumento
    shape: de tubo
    noise: un sonido agudo
    location: en la orquesta

harp:
  text: arpa
  gender: f
  article: el
  syllables: 2
  firstSound: a
  lastSound: a
  nearRhyme: barca
  describe: Instrumento grande y triangular, con muchas cuerdas.
  sentence: Se apoya en el hombro y se pulsa.
  phrase: Los ángeles tocan el…
  answers:
    category: un instrumento
    shape: triangular
    parts: muchas cuerdas
    location: en la orquesta

harmonica:
  text: armónica
  gender: f
  article: la
  syllables: 4
  firstSound: a
  lastSound: a
  rhyme: electrónica
  describe: Instrumento de bolsillo que suena soplando y aspirando.
  sentence: Se desliza de lado por los labios.
  phrase: Junto al fuego, el vaquero toca la…
  answers:
    category: un instrumento
    material: de metal
    shape: rectangular
    wear: en el bolsillo

accordion:
  text: acordeón
  gender: m
  article: el
  syllables: 4
  firstSound: a
  lastSound: n
  rhyme: melón
  describe: Instrumento con fuelle y teclas.
  sentence: Anima las verbenas del pueblo.
  phrase: Se estira y encoge como un…
  answers:
    category: un instrumento
    parts: fuelle y teclas
    action: se estira y se encoge
    when: en las verbenas

tambourine:
  text: pandereta
  gender: f
  article: la
  accepted: [pandero]
  syllables: 4
  firstSound: p
  lastSound: a
  rhyme: seta
  describe: Aro con parche y sonajas.
  sentence: El tuno la golpea dando saltos.
  phrase: Villancicos con zambomba y…
  answers:
    category: un instrumento
    shape: redonda
    noise: tintinea
    when: en Navidad

xylophone:
  text: xilófono
  gender: m
  article: el
  accepted: [xilofón]
  syllables: 4
  firstSound: s
  lastSound: o
  rhyme: micrófono
  describe: Instrumento de láminas de madera que se golpean.
  sentence: Los niños tienen uno de colores.
  phrase: Con dos mazas toco las láminas del…
  answers:
    category: un instrumento
    parts: láminas en fila
    material: de madera
    goesWith: con dos mazas

microphone:
  text: micrófono
  gender: m
  article: el
  accepted: [micro]
  syllables: 4
  firstSound: m
  lastSound: o
  rhyme: xilófono
  describe: Aparato que recoge la voz para amplificarla.
  sentence: El periodista lo acerca al entrevistado.
  phrase: El cantante agarra el…
  answers:
    function: para amplificar la voz
    who: los cantantes
    location: en el escenario
    goesWith: con un altavoz

record:
  text: disco
  gender: m
  article: el
  accepted: [vinilo]
  syllables: 2
  firstSound: d
  lastSound: o
  rhyme: marisco
  describe: Círculo negro con música grabada.
  sentence: Gira bajo la aguja en los guateques.
  phrase: El cantante ha grabado un…
  answers:
    function: para escuchar música
    shape: redonda y plana
    color: negro
    action: da vueltas

radio:
  text: radio
  gender: f
  article: la
  accepted: [transistor]
  syllables: 2
  firstSound: r
  lastSound: o
  rhyme: estadio
  describe: Aparato para escuchar emisoras.
  sentence: Los domingos se siguen en ella los partidos.
  phrase: Una emisora de…
  answers:
    category: un aparato
    function: para escuchar las noticias
    parts: antena y altavoz
    noise: voces y música

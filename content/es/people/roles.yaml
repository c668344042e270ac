king:
  text: rey
  person: true
  gender: m
  article: el
  accepted: [monarca]
  syllables: 1
  firstSound: r
  lastSound: i
  rhyme: jersey
  describe: Hombre con corona que ocupa el trono.
  sentence: Da un discurso en Nochebuena.
  phrase: Sota, caballo y…
  answers:
    action: ocupa el trono
    location: en un palacio
    wear: corona y manto
    goesWith: con un cetro

bride:
  text: novia
  person: true
  gender: f
  article: la
  syllables: 2
  firstSound: n
  lastSound: a
  nearRhyme: copia
  describe: Mujer que se casa vestida de blanco.
  sentence: Lanza el ramo a sus amigas.
  phrase: Ya puede besar a la…
  answers:
    action: se casa
    wear: vestido blanco y velo
    goesWith: con un ramo
    when: en las bodas

cowboy:
  text: vaquero
  person: true
  gender: m
  article: el
  syllables: 3
  firstSound: b
  lastSound: o
  rhyme: velero
  describe: Jinete del Oeste que conduce el ganado.
  sentence: En las películas lleva revólver y espuelas.
  phrase: En el rodeo lanza el lazo el…
  answers:
    action: monta a caballo
    location: en un rancho
    wear: sombrero y botas
    goesWith: con un lazo

beach:
  text: praia
  gender: f
  article: a
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: saia
  describe: Faixa de areia à beira do mar.
  sentence: Fica lotada nas férias de janeiro.
  phrase: Nadou, nadou e morreu na…
  answers:
    parts: areia e mar
    when: no verão
    happens: banhos de mar
    location: no litoral

pool:
  text: piscina
  gender: f
  article: a
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: cortina
  describe: Tanque de água feito para nadar.
  sentence: No clube, tem a parte rasa e a funda.
  phrase: Pulei do trampolim na…
  answers:
    function: para nadar
    location: no clube
    smell: de cloro
    when: no verão

well:
  text: poço
  gender: m
  article: o
  accepted: [cacimba]
  syllables: 2
  firstSound: p
  lastSound: u
  rhyme: almoço
  describe: Buraco fundo de onde se tira água.
  sentence: O balde desce preso na corda.
  phrase: Chegou ao fundo do…
  answers:
    function: para tirar água
    location: no sítio
    goesWith: com balde e corda
    shape: redondo

city:
  text: cidade
  gender: f
  article: a
  accepted: [metrópole]
  syllables: 3
  firstSound: s
  lastSound: i
  rhyme: saudade
  describe: Lugar cheio de prédios, ruas e gente.
  sentence: Quem manda nela é o prefeito.
  phrase: Saiu da roça e foi para a…
  answers:
    parts: ruas e prédios
    noise: buzinas
    size: enorme
    happens: trânsito e comércio

shoe:
  text: sapato
  gender: m
  article: o
  syllables: 3
  firstSound: s
  lastSound: u
  rhyme: gato
  describe: Calçado social de couro, com cadarço.
  sentence: Brilha depois de engraxado.
  phrase: Ele é uma pedra no meu…
  answers:
    wear: nos pés
    material: de couro
    parts: sola e cadarço
    goesWith: com meia

boot:
  text: bota
  gender: f
  article: a
  accepted: [botina]
  syllables: 2
  firstSound: b
  lastSound: a
  rhyme: nota
  describe: Calçado de cano alto.
  sentence: Protege a canela no meio do mato.
  phrase: O peão prendeu a espora na…
  answers:
    wear: nos pés
    material: de couro
    who: o vaqueiro
    parts: cano e salto

high-heels:
  text: salto alto
  gender: m
  article: o
  accepted: [sapato de salto, salto, scarpin]
  syllables: 4
  firstSound: s
  lastSound: u
  rhyme: asfalto
  describe: Calçado feminino que levanta o calcanhar.
  sentence: No fim da festa, vai na mão.
  phrase: Ela desfilou de vestido longo e…
  answers:
    wear: nos pés
    when: em festas
    color: vermelho
    goesWith: com vestido

slippers:
  text: pantufas
  gender: f
  article: as
  accepted: [pantufa]
  syllables: 3
  firstSound: p
  lastSound: s
  rhyme: estufas
  describe: Calçados fofos e quentes de usar em casa.
  sentence: Esperam ao lado da cama no inverno.
  phrase: Vesti o pijama e calcei as…
  answers:
    wear: nos pés
    feel: fofa
    when: no frio
    goesWith: com pijama

flip-flops:
  text: chinelos
  gender: m
  article: os
  accepted: [chinelo, sandálias]
  syllables: 3
  firstSound: ʃ
  lastSound: s
  rhyme: martelos
  describe: Calçados de borracha com tira entre os dedos.
  sentence: Você tira para pisar na areia.
  phrase: Para a praia, calcei os…
  answers:
    wear: nos pés
    material: de borracha
    parts: sola e tiras
    when: no verão

socks:
  text: meias
  gender: f
  article: as
  accepted: [meia]
  syllables: 2
  firstSound: m
  lastSound: s
  rhyme: veias
  describe: Vestem os pés dentro do sapato.
  sentence: Uma delas sempre some na lavagem.
  phrase: Antes do tênis, calce as…
  answers:
    wear: nos pés
    material: de algodão
    goesWith: com sapato
    feel: macia

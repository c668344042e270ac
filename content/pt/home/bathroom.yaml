toilet:
  text: privada
  gender: f
  article: a
  accepted: [vaso sanitário, vaso]
  syllables: 3
  firstSound: p
  lastSound: a
  rhyme: escada
  describe: Assento de louça que fica no banheiro.
  sentence: Sempre tem quem deixe a tampa levantada.
  phrase: Dei descarga na…
  answers:
    location: no banheiro
    material: de louça
    parts: assento, tampa e descarga
    color: branco

bathtub:
  text: banheira
  gender: f
  article: a
  syllables: 3
  firstSound: b
  lastSound: a
  rhyme: cadeira
  describe: Tanque onde a pessoa se lava deitada.
  sentence: Cheia de água morna, relaxa o corpo.
  phrase: Relaxei na espuma, deitado na…
  answers:
    function: para se lavar e relaxar
    goesWith: com espuma
    shape: oval
    parts: torneira e ralo

shower:
  text: chuveiro
  gender: m
  article: o
  accepted: [ducha]
  syllables: 3
  firstSound: ʃ
  lastSound: u
  rhyme: dinheiro
  describe: Joga água do alto na hora do banho.
  sentence: No frio, você muda a chave para inverno.
  phrase: Gosto de cantar debaixo do…
  answers:
    function: para tomar banho
    location: no banheiro
    action: solta água
    goesWith: com sabonete

sink:
  text: pia
  gender: f
  article: a
  accepted: [lavatório]
  syllables: 2
  firstSound: p
  lastSound: a
  rhyme: bacia
  describe: Bacia fixa, com torneira, para lavar as mãos.
  sentence: Ali você escova os dentes.
  phrase: Lavei as mãos na…
  answers:
    function: para lavar as mãos
    location: no banheiro
    parts: torneira e ralo
    material: de louça

faucet:
  text: torneira
  gender: f
  article: a
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: cadeira
  describe: Peça que você gira para sair água.
  sentence: Mal fechada, pinga a noite toda.
  phrase: Para poupar água, feche a…
  answers:
    action: solta água
    location: na pia
    material: de metal
    noise: um pinga-pinga

towel:
  text: toalha
  gender: f
  article: a
  syllables: 3
  firstSound: t
  lastSound: a
  rhyme: medalha
  describe: Pano felpudo para secar o corpo.
  sentence: Molhada em cima da cama, dá briga.
  phrase: Saí do banho enrolado na…
  answers:
    function: para se enxugar
    feel: felpuda
    when: depois do banho
    material: de algodão

plunger:
  text: desentupidor
  gender: m
  article: o
  syllables: 5
  firstSound: d
  lastSound: r
  rhyme: amor
  describe: Ventosa com cabo que libera o cano.
  sentence: Com umas bombeadas, a água volta a descer.
  phrase: Água parada na pia? Use o…
  answers:
    function: para liberar o cano
    material: de borracha e madeira
    parts: cabo e ventosa
    location: no banheiro

drain:
  text: ralo
  gender: m
  article: o
  syllables: 2
  firstSound: r
  lastSound: u
  rhyme: cavalo
  describe: Gradinha no chão por onde a água escoa.
  sentence: Vive entupindo de cabelo.
  phrase: O dinheiro foi pelo…
  answers:
    function: para escoar a água
    location: no chão
    appearance: tem furinhos
    material: de metal

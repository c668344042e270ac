chocolate:
  text: chocolate
  gender: m
  article: o
  syllables: 4
  firstSound: ʃ
  lastSound: i
  rhyme: tomate
  describe: Doce marrom feito de cacau.
  sentence: Derrete na boca, quadradinho por quadradinho.
  phrase: Ovo de Páscoa é de…
  answers:
    material: de cacau
    color: marrom
    taste: doce
    when: na Páscoa

candy:
  text: balas
  gender: f
  article: as
  accepted: [bala, confeitos]
  syllables: 2
  firstSound: b
  lastSound: s
  rhyme: malas
  describe: Docinhos de chupar, embrulhados em papel torcido.
  sentence: Às vezes vêm no lugar do troco.
  phrase: Ganhei pirulitos, chicletes e…
  answers:
    taste: doce
    material: de açúcar
    function: para adoçar a boca
    size: pequeno

lollipop:
  text: pirulito
  gender: m
  article: o
  syllables: 4
  firstSound: p
  lastSound: u
  rhyme: apito
  describe: Doce duro e colorido, preso num palito.
  sentence: A criança lambe até pintar a língua.
  phrase: Bala com palito é…
  answers:
    taste: doce
    shape: redondo
    who: as crianças
    material: de açúcar

jelly-beans:
  text: jujubas
  gender: f
  article: as
  accepted: [jujuba, balas de goma]
  syllables: 3
  firstSound: ʒ
  lastSound: s
  rhyme: tubas
  describe: Docinhos macios e coloridos, parecidos com feijões.
  sentence: Todo mundo escolhe as vermelhas do saquinho.
  phrase: Coloridas e de mastigar, são as…
  answers:
    taste: doce
    color: várias cores
    shape: de feijão
    when: em festas

sugar:
  text: açúcar
  gender: m
  article: o
  syllables: 3
  firstSound: a
  lastSound: r
  nearRhyme: nuca
  describe: Pó branco que adoça.
  sentence: Pode ser refinado ou cristal.
  phrase: Café com adoçante ou com…
  answers:
    taste: doce
    color: branco
    source: da cana
    goesWith: com café

honey:
  text: mel
  gender: m
  article: o
  syllables: 1
  firstSound: m
  lastSound: u
  rhyme: papel
  describe: Líquido doce feito pelas abelhas.
  sentence: Com limão, alivia a garganta.
  phrase: A abelha faz…
  answers:
    source: das abelhas
    taste: doce
    color: dourado
    feel: pegajosa

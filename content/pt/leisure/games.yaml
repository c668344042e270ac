dice:
  text: dados
  gender: m
  article: os
  accepted: [dado]
  syllables: 2
  firstSound: d
  lastSound: s
  rhyme: lados
  describe: Cubinhos com pontos de um a seis.
  sentence: Dizem quantas casas você anda no jogo.
  phrase: Sua vez, jogue os…
  answers:
    shape: de cubo
    when: em jogos
    color: preto e branco
    parts: seis lados

cards:
  text: baralho
  gender: m
  article: o
  accepted: [cartas]
  syllables: 3
  firstSound: b
  lastSound: u
  rhyme: galho
  describe: Conjunto com quatro naipes para jogar.
  sentence: Sai da gaveta para o truco.
  phrase: O coringa faz parte do…
  answers:
    function: para jogar
    parts: quatro naipes
    material: de papel
    shape: retangular

dominoes:
  text: dominó
  gender: m
  article: o
  syllables: 3
  firstSound: d
  lastSound: ɔ
  rhyme: avó
  describe: Jogo de pedras retangulares com pontinhos.
  sentence: Os aposentados jogam na praça.
  phrase: Caíram em fila, como peças de…
  answers:
    category: um jogo
    parts: vinte e oito pedras
    color: preto e branco
    shape: retangular

chess:
  text: xadrez
  gender: m
  article: o
  syllables: 2
  firstSound: ʃ
  lastSound: s
  rhyme: vez
  describe: Jogo com rei, torres, bispos e cavalos.
  sentence: Cada lance pede muita concentração.
  phrase: Dei xeque-mate na partida de…
  answers:
    category: um jogo
    parts: tabuleiro e peças
    color: preto e branco
    who: dois jogadores

checkers:
  text: damas
  gender: f
  article: as
  accepted: [dama, jogo de damas]
  syllables: 2
  firstSound: d
  lastSound: s
  rhyme: camas
  describe: Passatempo de tabuleiro com peças redondas.
  sentence: Você pula na diagonal e come a peça.
  phrase: O tabuleiro serve para xadrez e…
  answers:
    category: um passatempo
    parts: tabuleiro e peças
    color: vermelho e preto
    who: dois jogadores

puzzle:
  text: quebra-cabeça
  gender: m
  article: o
  syllables: 5
  firstSound: k
  lastSound: a
  nearRhyme: promessa
  describe: Jogo de encaixar peças para formar uma figura.
  sentence: É mais fácil começar pelas bordas.
  phrase: Falta uma peça para montar o…
  answers:
    category: um passatempo
    parts: muitas peças
    function: para montar uma figura
    material: de papelão

crossword:
  text: palavras cruzadas
  gender: f
  article: as
  accepted: [cruzadinha, cruzadas]
  syllables: 6
  firstSound: p
  lastSound: s
  rhyme: escadas
  describe: Passatempo de preencher quadradinhos com letras.
  sentence: Tem dicas na horizontal e na vertical.
  phrase: No jornal, gosto de fazer…
  answers:
    category: um passatempo
    location: no jornal
    goesWith: com lápis
    parts: dicas e quadradinhos

dart:
  text: dardo
  gender: m
  article: o
  syllables: 2
  firstSound: d
  lastSound: u
  rhyme: guepardo
  describe: Flechinha que se atira com a mão.
  sentence: No bar, os amigos testam a pontaria.
  phrase: Mirei no alvo e lancei o…
  answers:
    function: para acertar o alvo
    shape: pontudo
    size: pequeno
    when: em jogos

doctor:
  text: médico
  gender: m
  article: o
  person: true
  accepted: [doutor]
  syllables: 3
  firstSound: m
  lastSound: u
  nearRhyme: crédito
  describe: Profissional que examina e receita remédios.
  sentence: Ele pede exames e dá atestado.
  phrase: Marquei consulta com o…
  answers:
    location: no consultório
    action: trata os doentes
    wear: jaleco
    goesWith: com estetoscópio

nurse:
  text: enfermeira
  gender: f
  article: a
  person: true
  syllables: 4
  firstSound: ẽ
  lastSound: a
  rhyme: cadeira
  describe: Ela cuida dos pacientes e aplica injeções.
  sentence: Passa no quarto para trocar o soro.
  phrase: No plantão, o médico e a…
  answers:
    location: no hospital
    action: aplica injeções
    who: os pacientes
    goesWith: com seringa

chef:
  text: cozinheiro
  gender: m
  article: o
  person: true
  accepted: [chef, mestre-cuca]
  syllables: 4
  firstSound: k
  lastSound: u
  rhyme: dinheiro
  describe: Profissional que prepara a comida do restaurante.
  sentence: Prova o molho antes de servir.
  phrase: Que comida boa! Parabéns ao…
  answers:
    location: no restaurante
    action: faz a comida
    wear: chapéu branco
    goesWith: com panela

waiter:
  text: garçom
  gender: m
  article: o
  person: true
  syllables: 2
  firstSound: g
  lastSound: õ
  rhyme: bombom
  describe: Ele serve as mesas do restaurante.
  sentence: Ganha gorjeta pelo bom atendimento.
  phrase: Pedi a conta ao…
  answers:
    location: no restaurante
    action: serve as mesas
    goesWith: com bandeja
    wear: colete e gravata

firefighter:
  text: bombeiro
  gender: m
  article: o
  person: true
  syllables: 3
  firstSound: b
  lastSound: u
  rhyme: dinheiro
  describe: Profissional que apaga incêndios.
  sentence: Chega num caminhão vermelho.
  phrase: Pegou fogo! Chame o…
  answers:
    action: apaga o fogo
    location: no quartel
    goesWith: com mangueira
    wear: capacete e botas

police-officer:
  text: policial
  gender: m
  article: o
  person: true
  accepted: [guarda, polícia]
  syllables: 4
  firstSound: p
  lastSound: u
  rhyme: sal
  describe: Profissional de farda que prende ladrões.
  sentence: Faz a ronda pelo bairro.
  phrase: O ladrão foi algemado pelo…
  answers:
    action: prende ladrões
    location: na delegacia
    wear: farda
    goesWith: com viatura

farmer:
  text: fazendeiro
  gender: m
  article: o
  person: true
  accepted: [agricultor, lavrador]
  syllables: 4
  firstSound: f
  lastSound: u
  rhyme: dinheiro
  describe: Dono de terras que planta e cria animais.
  sentence: Acorda com o galo para cuidar da roça.
  phrase: O dono do gado é o…
  answers:
    location: no campo
    action: planta e colhe
    wear: chapéu de palha
    goesWith: com trator

teacher:
  text: professora
  gender: f
  article: a
  person: true
  accepted: [professor]
  syllables: 4
  firstSound: p
  lastSound: a
  rhyme: doutora
  describe: Ela ensina os alunos na escola.
  sentence: Leva provas para corrigir em casa.
  phrase: O aluno levou uma maçã para a…
  answers:
    location: na escola
    action: dá aulas
    who: os estudantes
    goesWith: com quadro e giz

judge:
  text: juíza
  gender: f
  article: a
  person: true
  accepted: [juiz]
  syllables: 3
  firstSound: ʒ
  lastSound: a
  rhyme: camisa
  describe: Ela dá a sentença no tribunal.
  sentence: Bate o martelo e pede silêncio.
  phrase: Com a palavra, a meritíssima…
  answers:
    location: no tribunal
    action: dá a sentença
    wear: toga
    goesWith: com martelo

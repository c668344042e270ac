questions:
  category: Que tipo de coisa é?
  function: Para que serve?
  appearance: Que aparência tem?
  color: De que cor é?
  shape: Qual é o formato?
  size: Qual é o tamanho?
  taste: Que gosto tem?
  location: Onde se encontra?
  material: De que isso é feito?
  parts: Que partes tem?
  feel: Como é a textura?
  noise: Que barulho faz?
  smell: Que cheiro tem?
  action: O que isso faz?
  who: Quem usa?
  when: Em que ocasião?
  goesWith: Combina com o quê?
  source: De onde vem?
  prepare: Como se prepara?
  wear: Em que parte do corpo se usa?
  happens: O que acontece lá?
  firstSound: Qual é o primeiro som?
  lastSound: Qual é o último som?
  rhyme: A palavra rima com o quê?
  syllables: Quantas sílabas tem a palavra?

# Asked in their place when the word names a person.
personQuestions:
  category: Que tipo de pessoa é?
  function: Como essa pessoa ajuda?
  appearance: Como é essa pessoa?
  color: Que cor essa pessoa veste?
  size: Qual é o tamanho dessa pessoa?
  location: Onde você encontra essa pessoa?
  noise: Como é a voz dessa pessoa?
  action: O que essa pessoa faz?
  who: Quem precisa dessa pessoa?
  when: Quando você vê essa pessoa?
  goesWith: Essa pessoa combina com o quê?
  wear: O que essa pessoa veste?

sentenceQuestions:
  who: Quem?
  doing: Fazendo o quê?
  where: Onde?
  why: Por quê?
  more: Conte mais.

syllables:
  [
    uma sílaba,
    duas sílabas,
    três sílabas,
    quatro sílabas,
    cinco sílabas,
    seis sílabas,
    sete sílabas,
    oito sílabas,
  ]
noRhyme: nada rima com essa palavra

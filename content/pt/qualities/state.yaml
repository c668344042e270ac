full:
  text: cheio
  accepted: [cheia]
  syllables: 2

empty:
  text: vazio
  accepted: [vazia]
  syllables: 3

open:
  text: aberto
  accepted: [aberta]
  syllables: 3

closed:
  text: fechado
  accepted: [fechada]
  syllables: 3

hot:
  text: quente
  syllables: 2

cold:
  text: frio
  accepted: [fria, gelado, gelada]
  syllables: 2

clean:
  text: limpo
  accepted: [limpa]
  syllables: 2

dirty:
  text: sujo
  accepted: [suja]
  syllables: 2

wet:
  text: molhado
  accepted: [molhada]
  syllables: 3

broken:
  text: quebrado
  accepted: [quebrada]
  syllables: 3

burnt:
  text: queimado
  accepted: [queimada]
  syllables: 3

rotten:
  text: podre
  accepted: [estragado, estragada]
  syllables: 2

rusty:
  text: enferrujado
  accepted: [enferrujada]
  syllables: 5

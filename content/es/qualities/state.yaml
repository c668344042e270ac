full:
  text: lleno
  accepted: [llena]
  syllables: 2

empty:
  text: vacío
  accepted: [vacía]
  syllables: 3

open:
  text: abierto
  accepted: [abierta]
  syllables: 3

closed:
  text: cerrado
  accepted: [cerrada]
  syllables: 3

hot:
  text: caliente
  syllables: 3

cold:
  text: frío
  accepted: [fría, helado]
  syllables: 2

clean:
  text: limpio
  accepted: [limpia]
  syllables: 2

dirty:
  text: sucio
  accepted: [sucia, manchado, manchada]
  syllables: 2

wet:
  text: mojado
  accepted: [mojada, empapado, empapada]
  syllables: 3

broken:
  text: roto
  accepted: [rota]
  syllables: 2

burnt:
  text: quemado
  accepted: [quemada]
  syllables: 3

rotten:
  text: podrido
  accepted: [podrida]
  syllables: 3

rusty:
  text: oxidado
  accepted: [oxidada]
  syllables: 4

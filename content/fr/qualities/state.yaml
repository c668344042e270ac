full:
  text: plein
  accepted: [pleine, rempli, remplie]
  syllables: 1

empty:
  text: vide
  syllables: 1

open:
  text: ouvert
  accepted: [ouverte]
  syllables: 2

closed:
  text: fermé
  accepted: [fermée]
  syllables: 2

hot:
  text: chaud
  accepted: [chaude, brûlant, brûlante]
  syllables: 1

cold:
  text: froid
  accepted: [froide, glacé, glacée]
  syllables: 1

clean:
  text: propre
  syllables: 1

dirty:
  text: sale
  accepted: [taché, tachée]
  syllables: 1

wet:
  text: mouillé
  accepted: [mouillée, trempé, trempée]
  syllables: 2

broken:
  text: cassé
  accepted: [cassée, brisé, brisée]
  syllables: 2

burnt:
  text: brûlé
  accepted: [brûlée]
  syllables: 2

rotten:
  text: pourri
  accepted: [pourrie, moisi, moisie]
  syllables: 2

rusty:
  text: rouillé
  accepted: [rouillée]
  syllables: 2

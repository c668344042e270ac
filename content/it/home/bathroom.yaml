toilet:
  text: gabinetto
  gender: m
  article: il
  accepted: [water, vaso, tazza]
  syllables: 4
  firstSound: g
  lastSound: o
  rhyme: tetto
  describe: Il sanitario su cui ci si siede per i bisogni.
  sentence: Dopo averlo usato si tira lo sciacquone.
  phrase: Abbasso la tavoletta del…
  answers:
    function: a fare i bisogni
    location: in bagno
    material: di ceramica
    parts: tavoletta e sciacquone

bathtub:
  text: vasca
  gender: f
  article: la
  accepted: [vasca da bagno]
  syllables: 2
  firstSound: v
  lastSound: a
  rhyme: tasca
  describe: Il grande sanitario in cui ci si lava sdraiati.
  sentence: Si riempie di acqua calda e schiuma.
  phrase: Mi immergo nell'acqua calda della…
  answers:
    function: a lavarsi
    parts: rubinetto e tappo
    goesWith: con la schiuma
    size: quanto una persona

shower:
  text: doccia
  gender: f
  article: la
  syllables: 2
  firstSound: d
  lastSound: a
  rhyme: goccia
  describe: Il getto d'acqua per lavarsi in piedi.
  sentence: C'è chi ci canta sotto.
  phrase: Sono sudato, mi faccio una…
  answers:
    function: a lavarsi
    location: in bagno
    parts: soffione e piatto
    when: dopo lo sport

sink:
  text: lavandino
  gender: m
  article: il
  accepted: [lavabo]
  syllables: 4
  firstSound: l
  lastSound: o
  rhyme: vino
  describe: Il sanitario dove ci si sciacqua mani e viso.
  sentence: Di solito sta sotto lo specchio.
  phrase: Mi sciacquo le mani nel…
  answers:
    function: a sciacquarsi le mani
    location: in bagno
    material: di ceramica
    parts: rubinetto e scarico

faucet:
  text: rubinetto
  gender: m
  article: il
  syllables: 4
  firstSound: r
  lastSound: o
  rhyme: tetto
  describe: Si gira per far uscire l'acqua.
  sentence: Se gocciola, si chiama l'idraulico.
  phrase: Bevo l'acqua del…
  answers:
    action: fa uscire l'acqua
    material: di metallo
    location: sul lavandino
    parts: manopola e bocchetta

towel:
  text: asciugamano
  gender: m
  article: l'
  accepted: [salvietta]
  syllables: 5
  firstSound: a
  lastSound: o
  rhyme: divano
  describe: Il telo di spugna da usare dopo essersi lavati.
  sentence: Sta appeso accanto al lavandino.
  phrase: Ho il viso bagnato, mi passi un…
  answers:
    function: a tamponare la pelle
    material: di spugna
    location: in bagno
    feel: soffice

plunger:
  text: sturalavandini
  gender: m
  article: lo
  accepted: [ventosa]
  syllables: 6
  firstSound: s
  lastSound: i
  rhyme: bambini
  describe: La coppa di gomma col manico che libera gli scarichi.
  sentence: Si preme su e giù finché l'acqua scende.
  phrase: Lo scarico è intasato, prendo lo…
  answers:
    function: a liberare gli scarichi
    material: di gomma e legno
    location: in bagno
    who: l'idraulico

drain:
  text: scarico
  gender: m
  article: lo
  accepted: [piletta]
  syllables: 3
  firstSound: s
  lastSound: o
  nearRhyme: manico
  describe: Il foro con la griglia da cui scende l'acqua.
  sentence: Nella doccia si riempie di capelli.
  phrase: Chiamo l'idraulico, si è intasato lo…
  answers:
    action: porta via l'acqua
    location: nella doccia
    shape: rotonda
    noise: un gorgoglio

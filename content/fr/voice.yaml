# How the studio speaks French. studio/voice/README.md explains each setting.
edition: 1
# Kokoro's one French voice is a woman's, so it is moved from the mean woman toward the mean man.
speakers: { ff_siwis: 1, .m_.+: 1.2, .f_.+: -1.2 }
speed: 0.85
espeak: fr-fr
passage: Dimanche, nous sommes allés au marché pour du pain, du fromage et des oranges. Puis les enfants ont joué avec le chien dans la cour.
carrier: { phonemes: lə mˈo ɛt., pause: 5, sequel: pwˈɛ̃ finˈal. }
tail: 2

rewrites:
  # espeak turns the first vowel of "kiwi" into a glide, even when given its phonemes.
  - [kjw, kiw]
  # A phrase's last word is stressed, or it would be too short to carry the rise.
  - ["( [^ ˈ]*?)ˌ?([aeiouyɑɔɛøœə][^ ˈ]*…)$", $1ˈ$2]
  - ["(?<=[nv]ˈ)o(?=tʁ…)", ɔ]

# Words that espeak gets wrong: a pattern, then a spelling by ear or [[espeak's own phonemes]].
respellings:
  # espeak makes liaisons that French forbids (lait‿et, élèves‿écoutent), and a hyphen stops them.
  # Every word takes one before a vowel, except those listed, whose liaison is expected.
  ? "(?!(?:un|les|des|aux|ces|mes|ses|nos|vos|leurs|mon|son|quelques|deux|trois|six|dix|vingt|\
    on|nous|vous|ils|elles|en|dans|sous|sans|chez|dont|quand|est|sont|tout|très|plus|bien|\
    petit|grandes|fines) |(?:petits|petites|grands?|gros|vieux) (?!(?:et|à|en|y) ))\
    (\\p{L}+[dnstxz])(?= [aeiouyhàâéèêîœ])"
  : $1 -
  vingt(?= heures): vinte
  # Loanwords, and French words that espeak takes for English.
  banjo: bandjo
  barbecue: barbekiou
  bowling: "[[bul'iN]]"
  bretzel: brètzèl
  bulldozer: buldozère
  cake: kèque
  camping: "[[kA~p'iN]]"
  chantilly: chantillie
  chips: chipse
  cocktails?: coctèle
  cookie: couqui
  cow-boy: "[[kob'Oj]]"
  foot: foute
  footballeur: foutboleur
  hamburger: ambeurgueur
  hot-dog: "[[Otd'Og]]"
  igloo: iglou
  jazz: djaze
  ketchup: "[[kEtS'Wp]]"
  menthe: mante
  moud: mou
  muffin: meufine
  pizza: pidza
  pull: pule
  puzzle: "[[p'Wzl]]"
  sandwich: sandouitche
  steak: stèque
  stéthoscope: stétoscope
  supporters: supportères
  surf: seurphe
  tee-shirt: ticheurte
  # Letters wrongly sounded or dropped.
  amer: amère
  ananas: ananasse
  biceps: bicèpse
  bronzer: bronzé
  cacahuète: cacaouète
  céleri: cèlri
  cheville: chevilles
  compagnie: "[[kO~pan^'i]]"
  d'Achille: d'Achile
  dos: dau
  enneigée?: "[[A~nEZ'e]]"
  (?:jouent|joues): joue
  (lasagne|ligne|montagne|roue)s: $1
  mayonnaise: maillonnaise
  médecin: médcin
  montgolfière: mongolfière
  nounours: nounourse
  ouate: "[[w'at]]"
  persil: perci
  porc: port
  secouent: secoue
  serpillière: serpillère
  sourcils?: sourci
  thermos: tèrmosse
  tournevis: tournevisse
  vis: visse
  # A closed o, in a target and its rhyme.
  rose: rauze
  chose: chauze
  # A syllable that espeak swallows.
  boucles(?= d'oreilles): "[[b'ukl@]]"
  brouette: "[[bru:'Et]]"
  clouer: "[[klu:'e]]"
  coffre-fort: "[[kOfr@f'Or]]"
  ouvre-boîte: "[[uvr@bw'at]]"
  quatre(?= pattes): "[[k'atr@]]"
  sucre(?= d'orge): "[[s'ykr@]]"
  table(?= de nuit): "[[t'abl@]]"
  # Said one way or another, by their sense.
  fils(?= de | tissés): fil
  (?<=[dl]es )os: eaux
  (?<=double )six: sisse
  (?<=à )l'est: l'este

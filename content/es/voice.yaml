# How the studio speaks Spanish. studio/voice/README.md explains each setting.
edition: 1
speakers: { em_alex: 1 }
speed: 0.85
espeak: es
passage: El domingo fuimos al mercado a por pan, queso y naranjas. Luego los niños jugaron con el perro en la plaza, y por la noche llovió.
carrier: { phonemes: la palˈaβɾa ˈes., pause: 5, sequel: pˈunto finˈal. }
tail: 4

# Words that espeak gets wrong: a pattern, then a spelling by ear or [[espeak's own phonemes]].
respellings:
  cigüeña: "[[TiQw'en^a]]"
  desagüe: "[[des'aQwe]]"
  hawaiana: jawayana
  inyecciones: "[[,injekTj'ones]]"
  pingüino: "[[piNgw'ino]]"
  pizza: pitsa
  sándwich: "[[s'aNgwitS]]"

# How the studio speaks English. studio/voice/README.md explains each setting.
edition: 1
speakers: { am_michael: 1 }
speed: 0.85
espeak: en-us
passage: On Sunday we walked to the market for fresh bread, cheese and a few big oranges. Then the children played in the garden, just by the shed.
carrier: { phonemes: ðə wˈɜɹd ɪz., pause: 10, sequel: pˈAʤ tˈɛn. }
tail: 2

# From espeak's IPA to the symbols that Kokoro's American voices learned.
rewrites:
  - [ʔˌ?n̩, tᵊn]
  - ["(.)̩", ᵊ$1]
  - [ɚɹ?, əɹ]
  - [ɜːɹ?, ɜɹ]
  - [oʊ, O]
  - [eɪ?, A]
  - [aɪ, I]
  - [aʊ, W]
  - [ɔɪ, Y]
  - ["[ːʲ̃]", ""]
  - [ɪə, iə]
  - [o, ɔ]
  - [r, ɹ]
  - [g, ɡ]
  - [x, k]
  - [ɬ, l]
  - [ɾ, T]
  - [ʔ, t]
  # espeak joins "on the" and "for a" into one word, and reads a last "a" as the letter's name.
  - ['(?<=\S)(?=ð[əɪ][ …])', " "]
  - ["(?<=^| )(fəɹ|əv)əɹ?(?=n?[ …])", $1 ɐ]
  - [" [ˈˌ]?A…$", " ɐ…"]
  # A phrase's last word is stressed, or it would be too short to carry the rise.
  - ["(?<= [^ ˈˌəɐ]*)[əɐ](?=[nv]?…$)", ʌ]
  - [" ʌn…$", " æn…"]
  - ["( [^ ˈ]*?)ˌ?([AIOWYiuæɑɔɛɜɪʊʌ][^ ˈ]*…)$", $1ˈ$2]

# Words that espeak gets wrong: a pattern, then a spelling by ear or [[espeak's own phonemes]].
respellings:
  arctic's: "[['A@ktIks]]"
  banged: "[[b'aNd]]"
  bass: "[[b'as]]"
  blouse: "[[bl'aUs]]"
  bunion: "[[b'Vnj@n]]"
  cereal: "[[s'Iri@l]]"
  croissant: "[[kr@s'A:nt]]"
  cupboard: "[[k'Vb3d]]"
  devein: "[[di:v'eIn]]"
  eucalyptus: "[[j,u:k@l'Ipt@s]]"
  ganoush: "[[g@n'u:S]]"
  genoa: "[[dZ'EnoU@]]"
  hero: "[[h'IroU]]"
  hitchhiker: "[[h'ItShaIk3]]"
  hollandaise: "[[h'0l@nd,eIz]]"
  kangaroo: "[[k,aNg@r'u:]]"
  mascara: "[[mask'Er@]]"
  oatmeal: "[['oUtm,i:l]]"
  onion: "[['Vnj@n]]"
  onions: "[['Vnj@nz]]"
  overalls: "[['oUv3r,O:lz]]"
  period: "[[p'Iri@d]]"
  photographs: "[[f'oUt#@gr,afs]]"
  pinecone: "[[p'aIn]] [[k,oUn]]"
  pomegranate: "[[p'0m@gr,an@t]]"
  portobello: "[[p,O@t#@b'EloU]]"
  raspberry: "[[r'azb,Eri]]"
  ricotta: "[[rIk'0t#@]]"
  ringed: "[[r'INd]]"
  s'mores: "[[sm'O@z]]"
  salsa: "[[s'A:ls@]]"
  scissors: "[[s'Iz3z]]"
  secretary: "[[s'Ekr@t,Eri]]"
  smooths: "[[sm'u:Dz]]"
  stirrup: "[[st'3:@p]]"
  tambourine: "[[t,amb@r'i:n]]"
  thanksgiving: "[[T,aNksg'IvIN]]"
  thumbtack: "[[T'Vmt,ak]]"
  trampoline: "[[tr,amp@l'i:n]]"
  trousers: "[[tr'aUz3z]]"
  tulip: "[[t'u:lIp]]"
  tulips: "[[t'u:lIps]]"
  vermouth: "[[v3m'u:T]]"
  # Said one way or another, by their sense.
  close(?= a ): cloze
  lead(?= apron): led
  (?<!nine |saves |their |our )lives: livz
  A(?= to Z): "[['eI]]"

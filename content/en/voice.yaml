# How the studio speaks English. studio/voice/README.md explains each setting.
edition: 1
speakers: { am_michael: 1 }
speed: 0.85
espeak: en-us
carrier: { phonemes: ðə wˈɜɹd ɪz., pause: 10 }

# From espeak's IPA to the symbols that Kokoro's American voices learned.
rewrites:
  - [ʔˌ?n̩, tᵊn]
  - ["(.)̩", ᵊ$1]
  - [ɚɹ?, əɹ]
  - [ɜːɹ?, ɜɹ]
  - ["[ːʲ̃]", ""]
  - [oʊ, O]
  - [eɪ?, A]
  - [aɪ, I]
  - [aʊ, W]
  - [ɔɪ, Y]
  - [ɪə, iə]
  - [o, ɔ]
  - [r, ɹ]
  - [g, ɡ]
  - [x, k]
  - [ɬ, l]
  - [ɾ, T]
  - [ʔ, t]
  # espeak joins "on the" into one word, and reads a last "a" as the letter's name.
  - ['(?<=\S)(?=ð[əɪ][ …])', " "]
  - [" [ˈˌ]?A…$", " ɐ…"]

respellings: {}

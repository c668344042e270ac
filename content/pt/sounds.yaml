# `shown` must read as a sound, never as a letter's name. The voice says `phonemes`, and `keep`
# cuts the sound out of that (see studio/voice/README.md).

# A stop needs a short, neutral vowel after it to start a word. At the end of one it gets none.
p:
  first: { shown: /p/, phonemes: pˈɐ }
  last: { shown: /p/, phonemes: ˈʌp, keep: release }
b:
  first: { shown: /b/, phonemes: bˈɐ }
  last: { shown: /b/, phonemes: bˈɐ, keep: clipped }
t:
  first: { shown: /t/, phonemes: tˈɐ }
  last: { shown: /t/, phonemes: ˈʌt, keep: release }
d:
  first: { shown: /d/, phonemes: dˈɐ }
  last: { shown: /d/, phonemes: dˈɐ, keep: clipped }
k:
  first: { shown: /k/, phonemes: kˈɐ }
  last: { shown: /k/, phonemes: ˈʌk, keep: release }
g:
  first: { shown: /g/, phonemes: ɡˈɐ }
  last: { shown: /g/, phonemes: ɡˈɐ, keep: clipped }
tʃ:
  first: { shown: /tch/, phonemes: ʧˈɐ }
  last: { shown: /tch/, phonemes: ˈʌʧ, keep: release }
dʒ:
  first: { shown: /dj/, phonemes: ʤˈɐ }
  last: { shown: /dj/, phonemes: ʤˈɐ, keep: clipped }

# These can be held.
f: { shown: fff, phonemes: fˈɐ, keep: hiss }
s: { shown: sss, phonemes: sˈɐ, keep: hiss }
ʃ: { shown: chhh, phonemes: ʃˈɐ, keep: hiss }
v: { shown: vvv, phonemes: vˈɐ, keep: buzz }
z: { shown: zzz, phonemes: zˈɐ, keep: buzz }
ʒ: { shown: jjj, phonemes: ʒˈɐ, keep: buzz }
m:
  first: { shown: mmm, phonemes: mˈɐ, keep: stretched }
  last: { shown: mmm, phonemes: mˈɐ, keep: hum }
n:
  first: { shown: nnn, phonemes: nˈɐ, keep: stretched }
  last: { shown: nnn, phonemes: nˈɐ, keep: hum }
l:
  first: { shown: lll, phonemes: lˈɐ, keep: stretched }
  last: { shown: lll, phonemes: lˈɐ, keep: hum }

# These are heard only on the way into a vowel.
r: { shown: rrr, phonemes: xˈɐ }

# Vowels.
a: { shown: á, phonemes: ˈa }
ɛ: { shown: é, phonemes: ˈɛ }
e: { shown: ê, phonemes: ˈe }
i: { shown: iii, phonemes: ˈi }
ɔ: { shown: ó, phonemes: ˈɔ }
o: { shown: ô, phonemes: ˈo }
u: { shown: uuu, phonemes: ˈu }
ã: { shown: ã, phonemes: ˈɐ̃ }
ẽ: { shown: em, phonemes: ˈAŋ }
ĩ: { shown: im, phonemes: ˈiŋ }
õ: { shown: om, phonemes: ˈoŋ }
ũ: { shown: um, phonemes: ˈũŋ }
ãw: { shown: ão, phonemes: ˈɐ̃ʊ̃ }

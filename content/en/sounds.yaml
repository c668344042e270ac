# `shown` must read as a sound, never as a letter's name. The voice says `phonemes`, and `keep`
# cuts the sound out of that (see studio/voice/README.md).

# A stop needs a short vowel after it to start a word. At the end of one it gets none.
p:
  first: { shown: puh, phonemes: pˈʌ }
  last: { shown: -pp, phonemes: ˈʌp, keep: release }
b:
  first: { shown: buh, phonemes: bˈʌ }
  last: { shown: -bb, phonemes: bˈʌ, keep: clipped }
t:
  first: { shown: tuh, phonemes: tˈʌ }
  last: { shown: -tt, phonemes: ˈʌt, keep: release }
d:
  first: { shown: duh, phonemes: dˈʌ }
  last: { shown: -dd, phonemes: dˈʌ, keep: clipped }
k:
  first: { shown: kuh, phonemes: kˈʌ }
  last: { shown: -ck, phonemes: ˈʌk, keep: release }
g:
  first: { shown: guh, phonemes: ɡˈʌ }
  last: { shown: -gg, phonemes: ɡˈʌ, keep: clipped }
tʃ:
  first: { shown: chuh, phonemes: ʧˈʌ }
  last: { shown: -tch, phonemes: ˈʌʧ, keep: release }
dʒ:
  first: { shown: juh, phonemes: ʤˈʌ }
  last: { shown: -dge, phonemes: ʤˈʌ, keep: clipped }

# These can be held.
f: { shown: fff, phonemes: fˈʌ, keep: hiss }
θ: { shown: thh, phonemes: θˈʌ, keep: hiss }
s: { shown: sss, phonemes: sˈʌ, keep: hiss }
ʃ: { shown: shh, phonemes: ʃˈʌ, keep: hiss }
v: { shown: vvv, phonemes: vˈʌ, keep: buzz }
z: { shown: zzz, phonemes: zˈʌ, keep: buzz }
ʒ: { shown: zhh, phonemes: ʒˈʌ, keep: buzz }
m:
  first: { shown: mmm, phonemes: mˈʌ, keep: stretched }
  last: { shown: mmm, phonemes: mˈʌ, keep: hum }
n:
  first: { shown: nnn, phonemes: nˈʌ, keep: stretched }
  last: { shown: nnn, phonemes: nˈʌ, keep: hum }
ŋ: { shown: -ng, phonemes: ŋˈʌ, keep: hum }
l:
  first: { shown: lll, phonemes: lˈʌ, keep: stretched }
  last: { shown: lll, phonemes: lˈʌ, keep: hum }
r:
  first: { shown: rrr, phonemes: ɹˈʌ, keep: stretched }
  last: { shown: rrr, phonemes: ˈɜɹ }

# These are heard only on the way into a vowel.
ð: { shown: thuh, phonemes: ðˈʌ }
h: { shown: huh, phonemes: hˈʌ }
w: { shown: wuh, phonemes: wˈʌ }
j: { shown: yuh, phonemes: jˈʌ }

# Vowels.
i: { shown: ee, phonemes: ˈi }
ɪ: { shown: ih, phonemes: ˈɪp, keep: vowel }
eɪ: { shown: ay, phonemes: ˈAd, keep: vowel }
ɛ: { shown: eh, phonemes: ˈɛ }
æ: { shown: aa, phonemes: ˈæ }
ɑ: { shown: ah, phonemes: ˈɑ }
ɔ: { shown: aw, phonemes: ˈɔ }
oʊ: { shown: oh, phonemes: ˈOb, keep: vowel }
ʊ: { shown: uu, phonemes: ˈʊ }
u: { shown: oo, phonemes: ˈu }
ʌ: { shown: uh, phonemes: ˈʌ }
ə: { shown: uh, phonemes: ˈʌ }
ɚ: { shown: er, phonemes: ˈɜɹ }
aɪ: { shown: igh, phonemes: ˈI }
aʊ: { shown: ow, phonemes: ˈW }
ɔɪ: { shown: oy, phonemes: ˈY }

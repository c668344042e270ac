# `shown` must read as a sound, never as a letter's name. The voice says `phonemes`, and `keep`
# cuts the sound out of that (see studio/voice/README.md).

# A stop needs a short, neutral vowel after it to start a word. At the end of one it gets none.
p:
  first: { shown: /p/, phonemes: pˈə }
  last: { shown: /p/, phonemes: ˈʌp, keep: release }
b:
  first: { shown: /b/, phonemes: bˈə }
  last: { shown: /b/, phonemes: bˈə, keep: clipped }
t:
  first: { shown: /t/, phonemes: tˈə }
  last: { shown: /t/, phonemes: ˈʌt, keep: release }
d:
  first: { shown: /d/, phonemes: dˈə }
  last: { shown: /d/, phonemes: dˈə, keep: clipped }
k:
  first: { shown: /k/, phonemes: kˈə }
  last: { shown: /k/, phonemes: ˈʌk, keep: release }
g:
  first: { shown: /g/, phonemes: ɡˈə }
  last: { shown: /g/, phonemes: ɡˈə, keep: clipped }
tʃ:
  first: { shown: /tch/, phonemes: ʧˈə }
  last: { shown: /tch/, phonemes: ˈʌʧ, keep: release }
dʒ:
  first: { shown: /dj/, phonemes: ʤˈə }
  last: { shown: /dj/, phonemes: ʤˈə, keep: clipped }

# These can be held.
f: { shown: fff, phonemes: fˈə, keep: hiss }
s: { shown: sss, phonemes: sˈə, keep: hiss }
ʃ: { shown: chhh, phonemes: ʃˈə, keep: hiss }
v: { shown: vvv, phonemes: vˈə, keep: buzz }
z: { shown: zzz, phonemes: zˈə, keep: buzz }
ʒ: { shown: jjj, phonemes: ʒˈə, keep: buzz }
m:
  first: { shown: mmm, phonemes: mˈə, keep: stretched }
  last: { shown: mmm, phonemes: mˈə, keep: hum }
n:
  first: { shown: nnn, phonemes: nˈə, keep: stretched }
  last: { shown: nnn, phonemes: nˈə, keep: hum }
l:
  first: { shown: lll, phonemes: lˈə, keep: stretched }
  last: { shown: lll, phonemes: lˈə, keep: hum }
ŋ: { shown: /ng/, phonemes: ŋˈə, keep: hum }

# These are heard only on the way into a vowel.
ɲ: { shown: /gn/, phonemes: ɲˈə }
r: { shown: rrr, phonemes: ʁˈə }
j: { shown: /ye/, phonemes: jˈə }
w: { shown: /oue/, phonemes: wˈə }
ɥ: { shown: /u/, phonemes: ɥˈə }

# Vowels.
a: { shown: aaa, phonemes: ˈa, keep: held }
ɛ: { shown: èèè, phonemes: ˈɛ, keep: held }
e: { shown: ééé, phonemes: ˈe, keep: held }
i: { shown: iii, phonemes: ˈi, keep: held }
ɔ: { shown: /o/, phonemes: ˈɔ, keep: held }
o: { shown: ooo, phonemes: ˈo, keep: held }
u: { shown: ou, phonemes: ˈu, keep: held }
y: { shown: uuu, phonemes: ˈy, keep: held }
ø: { shown: eu, phonemes: ˈø, keep: held }
œ: { shown: œu, phonemes: ˈœ, keep: held }
ã: { shown: an, phonemes: ˈɑ̃ }
ẽ: { shown: in, phonemes: ˈɛ̃ }
õ: { shown: on, phonemes: ˈɔ̃ }

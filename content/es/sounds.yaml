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
  first: { shown: /ch/, phonemes: ʧˈə }
  last: { shown: /ch/, phonemes: ˈʌʧ, keep: release }

# These can be held.
f: { shown: fff, phonemes: fˈə, keep: hiss }
θ: { shown: zzz, phonemes: θˈə, keep: hiss }
s: { shown: sss, phonemes: sˈə, keep: hiss }
x: { shown: jjj, phonemes: xˈə, keep: hiss }
m:
  first: { shown: mmm, phonemes: mˈə, keep: stretched }
  last: { shown: mmm, phonemes: mˈə, keep: hum }
n:
  first: { shown: nnn, phonemes: nˈə, keep: stretched }
  last: { shown: nnn, phonemes: nˈə, keep: hum }
l:
  first: { shown: lll, phonemes: lˈə, keep: stretched }
  last: { shown: lll, phonemes: lˈə, keep: hum }

# These are heard only on the way into a vowel.
ɲ: { shown: /ñ/, phonemes: ɲˈə }
r: { shown: rrr, phonemes: rˈə }
ʝ: { shown: /y/, phonemes: ʝˈə }
w: { shown: /u/, phonemes: wˈə }

# Vowels.
a: { shown: aaa, phonemes: ˈa, keep: held }
e: { shown: eee, phonemes: ˈe, keep: held }
i: { shown: iii, phonemes: ˈi, keep: held }
o: { shown: ooo, phonemes: ˈo, keep: held }
u: { shown: uuu, phonemes: ˈu, keep: held }

/** What the app is made with. The studio lists each photograph and 3D model beside the packs. */
export const CREDITS = [
  { kind: "voice", title: "Kokoro-82M", author: "hexgrad", license: "Apache 2.0" },
  { kind: "model", title: "MakeHuman", author: "The MakeHuman community", license: "CC0" },
  {
    kind: "model",
    title: "Face units, from NAVER’s Anny",
    author: "Mika Suominen",
    license: "CC0",
  },
  {
    kind: "font",
    title: "Atkinson Hyperlegible Next",
    author: "Braille Institute of America",
    license: "SIL OFL 1.1",
  },
  { kind: "font", title: "Source Serif 4", author: "Adobe", license: "SIL OFL 1.1" },
  { kind: "font", title: "Material Symbols", author: "Google", license: "Apache 2.0" },
  { kind: "software", title: "React Native", author: "Meta Platforms", license: "MIT" },
  { kind: "software", title: "Expo", author: "650 Industries", license: "MIT" },
] as const;

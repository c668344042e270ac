export const about = {
  about: {
    title: "About Sayable",
    summary: "How to help, privacy and credits",
    version: "Version {{version}}",
    guide: "Helping someone practice",
    privacy: "Privacy",
    making: "How it was made",
    points: {
      wait: { title: "Wait first", body: "Count slowly to ten. The word often comes by itself." },
      leastHelp: {
        title: "Give the least help that works",
        body: "Offer one cue at a time, and wait after each. If guessing is upsetting, choose “Most help first”.",
      },
      sound: { title: "Say the sound, not the letter", body: "For “fish”, say “fff”, not “eff”." },
      finish: {
        title: "End on the word",
        body: "However it was found, say it together two or three times. Count it as correct if a listener would know it.",
      },
      often: {
        title: "Little and often",
        body: "Practice the words that matter to the person, on most days. Stop when they are tired.",
      },
      onDevice: {
        title: "Everything stays on this device",
        body: "There are no accounts, ads or analytics, and Sayable never uses the microphone. Photos are kept without their location.",
      },
      noBackup: {
        title: "Only a report that you send leaves it",
        body: "Nothing is backed up to a cloud, so removing Sayable removes its data. Email the reports that you need to keep.",
      },
      pictures: {
        title: "Pictures",
        body: "Most animals and a few places are openly licensed photographs. They were cropped, some with the background extended, and keep their licenses. The other pictures are computer renders, and the people in them are not real.",
      },
      voice: {
        title: "Voice",
        body: "The voice is synthetic. It was made with a neural speech model and checked by a speech recognizer, not recorded by a person.",
      },
      words: {
        title: "Words and cues",
        body: "A language model wrote and checked them. No clinician or native speaker has reviewed them, and Sayable does not replace a speech-language therapist.",
      },
    },
  },
  credits: {
    title: "Credits and licenses",
    voice: "Voice: {{title}}",
    font: "Font: {{title}}",
    software: "Software: {{title}}",
    photograph: "Photograph, cropped: {{title}}",
    model: "3D model, adapted: {{title}}",
  },
};

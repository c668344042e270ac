import { createFakeAudio } from "../../test/fakes/audio";
import { createSpeaker } from "../speaker";

function setUp() {
  const audio = createFakeAudio();
  const content = {
    clips: { cue: ["food", 0, 9], word: ["food", 9, 9] },
    audioPacks: { food: 1 },
  };
  return { audio, speaker: createSpeaker(audio, () => content) };
}

it("never plays a clip that finishes loading after a later request", async () => {
  const { audio, speaker } = setUp();
  const sayings = [speaker.say("word"), speaker.say("cue", 0.75)];
  audio.finishLoading("cue");
  audio.finishLoading("word");
  await Promise.all(sayings);
  expect(audio.played).toEqual([["fake://cue", 0.75]]);
});

it("stays silent if the item changes while a clip is loading", async () => {
  const { audio, speaker } = setUp();
  const sayings = [speaker.say("word"), speaker.say()];
  audio.finishLoading("word");
  await Promise.all(sayings);
  expect(audio.played).toEqual([]);
});

it("marks a clip that will not load, and clears the mark once it plays", async () => {
  const { audio, speaker } = setUp();
  const failing = speaker.say("word");
  audio.failLoading("word");
  await failing;
  expect(speaker.getState()).toEqual({ speaking: undefined, failed: ["word"] });

  const working = speaker.say("word");
  audio.finishLoading("word");
  await working;
  audio.end("finished");
  expect(speaker.getState()).toEqual({ speaking: undefined, failed: [] });
});

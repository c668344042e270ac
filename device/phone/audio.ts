import { Asset } from "expo-asset";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File, FileMode, Paths } from "expo-file-system";

import type { Audio } from "../devices";

export function createPhoneAudio(): Audio {
  // iOS would otherwise say nothing while the ring switch is set to silent.
  void setAudioModeAsync({ playsInSilentMode: true });
  // One player for the life of the app: Android sticks after some forty unreleased ones.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  player.shouldCorrectPitch = true;
  let isSounding = false;

  return {
    async load({ key, pack, offset, length }) {
      const clip = new File(Paths.cache, `clip-${key}.m4a`);
      if (!clip.exists || clip.size !== length) {
        const asset = await Asset.fromModule(pack).downloadAsync();
        const handle = new File(asset.localUri ?? asset.uri).open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          clip.write(handle.readBytes(length));
        } finally {
          handle.close();
        }
      }
      return clip.uri;
    },
    play(uri, rate) {
      player.replace({ uri });
      player.setPlaybackRate(rate, "high");
      player.play();
    },
    stop() {
      isSounding = false;
      player.pause();
    },
    onEnd(listener) {
      player.addListener("playbackStatusUpdate", ({ error, didJustFinish, playing }) => {
        // The system also pauses a clip, as when headphones are pulled out.
        const wasCutOff = isSounding && !playing;
        isSounding = playing;
        if (error || didJustFinish || wasCutOff) {
          listener(error ? "failed" : "finished");
        }
      });
    },
  };
}

import { Asset } from "expo-asset";

import type { Audio as AudioDevice } from "../devices";

export function createBrowserAudio(): AudioDevice {
  // Safari lets a timed cue play only on an element that a tap has started before, and expo-audio
  // makes a new element for every clip.
  const player = new Audio();
  const packs = new Map<number, Promise<Blob>>();
  const clips = new Map<string, string>();
  let notify: Parameters<AudioDevice["onEnd"]>[0] | undefined;
  player.addEventListener("ended", () => notify?.("finished"));
  player.addEventListener("error", () => notify?.("failed"));

  async function download(pack: number): Promise<Blob> {
    try {
      const response = await fetch(Asset.fromModule(pack).uri);
      if (!response.ok) {
        throw new Error(`An audio pack answered ${response.status}.`);
      }
      return await response.blob();
    } catch (error) {
      packs.delete(pack);
      throw error;
    }
  }

  return {
    async load({ key, pack, offset, length }) {
      const downloading = packs.get(pack) ?? download(pack);
      packs.set(pack, downloading);
      const bytes = await downloading;
      const uri =
        clips.get(key) ?? URL.createObjectURL(bytes.slice(offset, offset + length, "audio/mp4"));
      clips.set(key, uri);
      return uri;
    },
    play(uri, rate) {
      player.src = uri;
      player.playbackRate = rate;
      player.play().catch((error: DOMException) => {
        if (error.name !== "AbortError") {
          notify?.("failed");
        }
      });
    },
    stop: () => player.pause(),
    onEnd(listener) {
      notify = listener;
    },
  };
}

import { compact } from "es-toolkit/array/compact";
import { union } from "es-toolkit/array/union";
import { without } from "es-toolkit/array/without";

import type { Content } from "./content";
import type { Audio } from "./devices";

interface SpeakerState {
  /** The clip that is playing, or about to. */
  speaking?: string;
  /** Clips that would not load or play when last tried. */
  failed: string[];
}

export type Speaker = ReturnType<typeof createSpeaker>;

/** Says one clip at a time, by its key. A later request always silences an earlier one. */
export function createSpeaker(audio: Audio, getContent: () => Content) {
  const listeners = new Set<() => void>();
  let state: SpeakerState = { failed: [] };
  let latestRequest = 0;
  let prepared = new Map<string, string>();

  function update(speaking: string | undefined, failed = state.failed): void {
    if (speaking !== state.speaking || failed.length !== state.failed.length) {
      state = { speaking, failed };
      listeners.forEach((listener) => listener());
    }
  }

  async function load(key: string): Promise<string> {
    const { clips, audioPacks } = getContent();
    const [name, offset, length] = clips[key];
    return audio.load({ key, pack: audioPacks[name], offset, length });
  }

  function end(ending: "finished" | "failed"): void {
    const { speaking, failed } = state;
    if (speaking) {
      update(
        undefined,
        ending === "failed" ? union(failed, [speaking]) : without(failed, speaking)
      );
    }
  }
  audio.onEnd(end);

  /** With no key, it only falls silent. */
  async function say(key?: string, rate = 1): Promise<void> {
    const request = ++latestRequest;
    audio.stop();
    update(key);
    try {
      // A prepared clip starts before the screen is redrawn, and not after.
      const uri = key && (prepared.get(key) ?? (await load(key)));
      if (uri && request === latestRequest) {
        audio.play(uri, rate);
      }
    } catch {
      if (request === latestRequest) {
        end("failed");
      }
    }
  }

  return {
    say,
    /** Loads clips ahead of the taps that will ask for them. */
    prepare(keys: (string | undefined)[]): void {
      prepared = new Map([...prepared].filter(([key]) => keys.includes(key)));
      for (const key of compact(keys).filter((wanted) => !prepared.has(wanted))) {
        load(key).then(
          (uri) => prepared.set(key, uri),
          () => update(state.speaking, union(state.failed, [key]))
        );
      }
    },
    getState: (): SpeakerState => state,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import type { Language } from "../../therapy/vocabulary";
import type { Languages } from "../devices";

/** Has a service worker keep the site, and each language as it is chosen. */
export function keptOffline(languages: Languages): Languages {
  const { serviceWorker } = navigator;
  let chosen: Language | undefined;

  async function keepChosen(): Promise<void> {
    const { active } = await serviceWorker.ready;
    if (chosen) {
      active?.postMessage({ language: chosen });
    }
  }

  // A download that was cut off is taken up again.
  addEventListener("online", keepChosen);
  return {
    ...languages,
    async load(language) {
      const content = await languages.load(language);
      chosen = language;
      // No sooner, or a first visit's words would wait behind all that the worker fetches.
      void serviceWorker.register("/sw.js", { updateViaCache: "none" });
      void keepChosen();
      return content;
    },
  };
}

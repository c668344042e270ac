import { switchLanguage } from "../../store/languageActions";
import { openStore } from "../../store/openStore";
import { retryWrites } from "../../store/reportActions";
import { makeWord } from "./therapy";

const WORDS = {
  en: ["apple", "pear", "plum"].map((text) => makeWord(text)),
  es: [makeWord("manzana", { id: "n_apple" }), makeWord("pera", { id: "n_pear" })],
};

async function load(language) {
  const words = WORDS[language];
  return { language, words, test: words.map(({ id }) => id), audioPacks: {} };
}

/** Opens the real store on fake stores. `act` dispatches, and waits for the writes to settle. */
export async function launch(stores, preferred = "en") {
  const { store, persistor } = await openStore(stores, { preferred: () => preferred, load });
  await store.dispatch(switchLanguage(store.getState().pack.language));
  async function settle() {
    // One write can lead to another, as when a filed session leaves the store.
    for (let round = 0; round < 3; round++) {
      await persistor.flush();
      await store.dispatch(retryWrites());
    }
  }
  await settle();
  return {
    state: () => store.getState(),
    async act(action) {
      const result = await store.dispatch(action);
      await settle();
      return result;
    },
  };
}

import { openStore } from "../../store/openStore";
import { retryWrites } from "../../store/reportActions";
import { makeWord } from "./therapy";

const words = ["apple", "pear", "plum"].map((text) => makeWord(text));
const content = {
  pack: { language: "en", words, test: words.map(({ id }) => id) },
  audioPacks: {},
};

/** Opens the real store on fake stores. `act` dispatches, and waits for the writes to settle. */
export async function launch(stores) {
  const { store, persistor } = await openStore(stores, { en: async () => content });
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

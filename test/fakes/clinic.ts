import { activateClient } from "../../store/clientActions";
import { clientAdded } from "../../store/clients";
import { wordListToggled } from "../../store/plans";
import { beginPractice, endActiveSession, takeSteps } from "../../store/sessionActions";
import { saveWord, storePhoto } from "../../store/wordActions";
import { DEFAULT_SETUPS } from "../../therapy/setup";
import { blankForm } from "../../therapy/wordForm";
import { launch } from "./launch";
import { createFakeStores } from "./stores";
import { cue, NEXT, score } from "./therapy";

export const snapshot = ({ values, contents }) => JSON.stringify([[...values], [...contents]]);
export const failing =
  (...steps) =>
  (step) => {
    if (steps.includes(step)) {
      throw new Error(`${step} failed`);
    }
  };

export async function practice(app) {
  await app.act(beginPractice({ ...DEFAULT_SETUPS.practice, order: "fixed" }));
  await app.act(takeSteps(cue(3), score("correct"), NEXT));
  await app.act(endActiveSession("complete"));
  return app.state().runtime.lastEnded;
}

/** A client with a word of their own, a word list and one report. */
export async function clinic() {
  const stores = createFakeStores();
  const app = await launch(stores);
  const { id } = (await app.act(clientAdded("Zoë"))).payload;
  await app.act(activateClient(id));
  const photo = await app.act(storePhoto(new Uint8Array([1])));
  await app.act(saveWord("new", { ...blankForm(id, "en"), text: "Rex", photo }));
  await app.act(wordListToggled({ clientId: id, ids: ["n_pear"] }));
  const [wordId] = Object.keys(app.state().customWords);
  return { stores, app, id, wordId, photo, session: await practice(app) };
}

export const stored = ({ runtime: _runtime, ...slices }) => slices;

/** Lets only so many storage and file steps of `work` through. Answers whether it wanted more. */
export async function killAfter(lastStep, stores, work) {
  let steps = 0;
  stores.hooks.fault = () => (steps++ < lastStep ? undefined : Promise.reject(new Error("killed")));
  await work();
  stores.hooks.fault = failing();
  return steps > lastStep;
}

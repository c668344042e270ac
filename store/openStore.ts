import { configureStore } from "@reduxjs/toolkit";
import { difference } from "es-toolkit/array/difference";
import { noop } from "es-toolkit/function/noop";
import { type PersistConfig, type Persistor, persistReducer, persistStore } from "redux-persist";

import { type Languages, photoPath } from "../device/devices";
import { emptyPack, packLoaded } from "./pack";
import { createArchive } from "./persistence/archive";
import {
  createRecordStorage,
  isRecordKey,
  readRecords,
  SCHEMAS,
  type Stores,
} from "./persistence/records";
import { createWriteQueue } from "./persistence/writeQueue";
import { writesSettled } from "./runtime";
import { selectPhotosInUse } from "./selectors";
import { recoverSessions } from "./sessionActions";
import type { Settings } from "./settings";
import { createReducer, type Services, type State } from "./state";
import { sweepPhotos } from "./wordActions";

/** Rejects, having written nothing, unless everything stored could be read. It loads no words. */
export async function openStore(stores: Stores, languages: Languages) {
  const { files } = stores;
  const records = await readRecords(stores);
  const { language = languages.preferred() }: Partial<Settings> = records.slices.settings ?? {};
  const content = emptyPack(language);

  const queue = createWriteQueue((hasFailures) => {
    if (hasFailures !== store.getState().runtime.hasUnsavedChanges) {
      store.dispatch(writesSettled(hasFailures));
    }
  });
  const services: Services = { files, languages, queue, archive: createArchive(files) };
  const persistence: PersistConfig<State> & { deserialize: boolean } = {
    key: "root",
    storage: createRecordStorage(stores, queue, records),
    whitelist: Object.keys(SCHEMAS),
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer<State>(persistence, createReducer(content)),
    // The development checks would walk the whole content pack on every tap.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const started: Persistor = persistStore(store, null, () => resolve(started));
  });

  // A photo's file goes once nothing refers to it, in memory or in what is stored.
  let photos = selectPhotosInUse(store.getState());
  store.subscribe(() => {
    const before = photos;
    photos = selectPhotosInUse(store.getState());
    for (const name of before === photos ? [] : difference(before, photos)) {
      void persistor.flush();
      void queue.add(`photo ${name}`, async () => {
        if (queue.hasFailed(isRecordKey)) {
          throw new Error("A stored record may still refer to this photo.");
        }
        await files.remove(photoPath(name));
      });
    }
  });

  store.dispatch(packLoaded(content));
  store.dispatch(recoverSessions());
  store.dispatch(sweepPhotos()).catch(noop);
  return { store, persistor };
}

import { noop } from "es-toolkit/function/noop";
import { attemptAsync } from "es-toolkit/util/attemptAsync";
import { createStore, del, delMany, get, promisifyRequest, set } from "idb-keyval";

import type { Files } from "../devices";

export function createBrowserFiles(): Files {
  const store = createStore("sayable", "files");
  // Opens the database while the app starts. Any failure shows at the first real read.
  void attemptAsync(() => store("readonly", noop));
  const addresses = new Map<string, string>();

  async function pathsIn(folder: string): Promise<string[]> {
    const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
    return (await store("readonly", (files) => promisifyRequest(files.getAllKeys(range)))).map(
      String
    );
  }

  return {
    read: (path) => get<string>(path, store),
    write: (path, contents) => set(path, contents, store),
    async remove(path) {
      await del(path, store);
      URL.revokeObjectURL(addresses.get(path) ?? "");
      addresses.delete(path);
    },
    removeFolder: async (folder) => delMany(await pathsIn(folder), store),
    list: async (folder) => (await pathsIn(folder)).map((path) => path.slice(folder.length + 1)),
    async uri(path) {
      const bytes = addresses.has(path) ? undefined : await get<BlobPart>(path, store);
      if (bytes) {
        addresses.set(path, URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" })));
      }
      return addresses.get(path);
    },
  };
}

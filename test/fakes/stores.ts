/** In-memory storage and files. `fault` is called before every step, and may throw. */
export function createFakeStores() {
  const values = new Map();
  const contents = new Map();
  const hooks = { fault: (_step, _key) => {} };
  const step = (name, work) => async (key?, value?) => {
    await hooks.fault(name, key);
    return work(key, value);
  };
  const pathsIn = (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

  return {
    values,
    contents,
    hooks,
    storage: {
      getAllKeys: step("getAllKeys", () => [...values.keys()]),
      multiGet: step("multiGet", (keys) => keys.map((key) => [key, values.get(key) ?? null])),
      setItem: step("setItem", (key, value) => void values.set(key, value)),
      removeItem: step("removeItem", (key) => void values.delete(key)),
    },
    files: {
      read: step("read", (path) => contents.get(path)),
      write: step("write", (path, value) => void contents.set(path, value)),
      remove: step("remove", (path) => void contents.delete(path)),
      removeFolder: step("removeFolder", (folder) =>
        pathsIn(folder).forEach((path) => contents.delete(path))
      ),
      list: step("list", (folder) => pathsIn(folder).map((path) => path.slice(folder.length + 1))),
      uri: step("uri", (path) => (contents.has(path) ? `fake://${path}` : undefined)),
    },
  };
}

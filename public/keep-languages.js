// Part of the service worker. It keeps the words and voice of each language that has been chosen.
// `LANGUAGE_FILES` and the route that answers from this cache come from workbox-config.js.
const CACHE = "languages";

const pathsIn = async (cache) => (await cache.keys()).map(({ url }) => new URL(url).pathname);

async function keep(language) {
  const cache = await caches.open(CACHE);
  const kept = await pathsIn(cache);
  for (const path of self.LANGUAGE_FILES[language].filter((file) => !kept.includes(file))) {
    await cache.add(path);
  }
}

/** An update takes over only once it can speak whatever the version before it could. */
async function keepChosen() {
  for (const name of await caches.keys()) {
    const paths = await pathsIn(await caches.open(name));
    for (const language of Object.keys(self.LANGUAGE_FILES)) {
      if (paths.some((path) => path.includes(`/web/${language}-`))) {
        await keep(language);
      }
    }
  }
}

async function dropReplaced() {
  const cache = await caches.open(CACHE);
  const current = Object.values(self.LANGUAGE_FILES).flat();
  const replaced = (await pathsIn(cache)).filter((path) => !current.includes(path));
  await Promise.all(replaced.map((path) => cache.delete(path)));
}

self.addEventListener("message", (event) => event.waitUntil(keep(event.data.language)));
self.addEventListener("install", (event) => event.waitUntil(keepChosen()));
self.addEventListener("activate", (event) => event.waitUntil(dropReplaced()));

const { writeFileSync } = require("node:fs");

const { groupBy, partition } = require("es-toolkit");

const LANGUAGE_FILE = /\/(?:web|audio)\/([a-z]{2})[-_]/;

/** Leaves each language's words and voice to public/keep-languages.js, and lists them for it. */
function setLanguagesApart(entries) {
  const [apart, manifest] = partition(entries, ({ url }) => LANGUAGE_FILE.test(url));
  const files = groupBy(
    apart.map(({ url }) => `/${url}`).toSorted(),
    (path) => LANGUAGE_FILE.exec(path)[1]
  );
  writeFileSync("dist/language-files.js", `self.LANGUAGE_FILES = ${JSON.stringify(files)};`);
  return { manifest };
}

/** Keeps the built site in the browser, so that it opens and speaks with no network. */
module.exports = {
  globDirectory: "dist",
  globPatterns: ["**/*"],
  // The default would leave out the fonts, which are exported under assets/node_modules.
  globIgnores: [],
  manifestTransforms: [setLanguagesApart],
  importScripts: ["language-files.js", "keep-languages.js"],
  runtimeCaching: [
    { urlPattern: LANGUAGE_FILE, handler: "CacheFirst", options: { cacheName: "languages" } },
  ],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: "/index.html",
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: "dist/sw.js",
};

/** Keeps the whole built site in the browser, so that it opens and speaks with no network. */
module.exports = {
  globDirectory: "dist",
  globPatterns: ["**/*"],
  // The default would leave out the fonts, which are exported under assets/node_modules.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: "/index.html",
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: "dist/sw.js",
};

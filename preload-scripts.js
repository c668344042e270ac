// Has the built site ask for its screens and its words at once, and not only when its entry has run.
const { readdirSync, readFileSync, writeFileSync } = require("node:fs");

const PAGE = "dist/index.html";
const FOLDER = "/_expo/static/js/web";

/** In the page. The language is only a guess: the app itself decides which to load. */
function preload(scripts) {
  const stored = /"language":"(\w+)"/.exec(localStorage.getItem("sayable.settings"));
  const words = scripts[stored?.[1] ?? navigator.language.split("-")[0]] ?? scripts.en;
  for (const href of [scripts.Sayable, words]) {
    const link = document.createElement("link");
    document.head.append(Object.assign(link, { rel: "preload", as: "script", href }));
  }
}

const addresses = Object.fromEntries(
  readdirSync(`dist${FOLDER}`).map((name) => [name.split("-")[0], `${FOLDER}/${name}`])
);
const script = `<script>(${preload})(${JSON.stringify(addresses)})</script>`;
writeFileSync(PAGE, readFileSync(PAGE, "utf8").replace("</body>", `${script}</body>`));

// Puts the two small scripts that Home needs into the built page, which saves it two requests.
const { readdirSync, readFileSync, writeFileSync } = require("node:fs");

const PAGE = "dist/index.html";
const FOLDER = "dist/_expo/static/js/web";

const scripts = ["__expo-metro-runtime", "Sayable"]
  .map((name) => readdirSync(FOLDER).find((file) => file.startsWith(`${name}-`)))
  .map((file) => `<script>${readFileSync(`${FOLDER}/${file}`, "utf8")}</script>`);
writeFileSync(
  PAGE,
  readFileSync(PAGE, "utf8").replace(/<script src=.*?<\/script>/, () => scripts.join(""))
);

const { toMerged } = require("es-toolkit");
const { unstable_transformerPath } = require("expo/metro-config");
const jsesc = require("jsesc");

const expoWorker = require(unstable_transformerPath);

/** A browser compiles a function in brackets ahead of time, on another thread. */
const IN_BRACKETS = { minifierConfig: { output: { wrap_func_args: true } } };

/** A browser reads a language's words faster as JSON, in ASCII, than as an object in code. */
function transform(config, root, file, data, options) {
  if (options.platform !== "web" || !/content[\\/][a-z]{2}\.json$/.test(file)) {
    return expoWorker.transform(config, root, file, data, options);
  }
  const json = jsesc(JSON.parse(data), { json: true });
  const source = Buffer.from(`JSON.parse(${jsesc(json, { wrap: true })})`);
  return expoWorker.transform(toMerged(config, IN_BRACKETS), root, file, source, options);
}

module.exports = { ...expoWorker, transform };

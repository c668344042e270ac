const { unstable_transformerPath } = require("expo/metro-config");

const expoWorker = require(unstable_transformerPath);

/** A browser reads a language's words faster as JSON than as an object in code. */
function transform(config, root, file, data, options) {
  const isParsed = options.platform === "web" && /content[\\/]\w+\.json$/.test(file);
  const source = isParsed ? Buffer.from(`JSON.parse(${JSON.stringify(String(data))})`) : data;
  return expoWorker.transform(config, root, file, source, options);
}

module.exports = { ...expoWorker, transform };

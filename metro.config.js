const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The audio packs.
config.resolver.assetExts.push("clips");
// The app never imports the studio, whose sources and caches are large.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]studio[\\/](node_modules|sources|\.cache|\.venv)[\\/]/,
].flat();

// A module is run when it is first used, and not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.transformerPath = require.resolve("./metro.transformer");

module.exports = config;

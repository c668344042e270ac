const { readFileSync } = require("node:fs");

const { getDefaultConfig } = require("expo/metro-config");

const { version } = require("./package.json");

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
// Expo's cache would notice neither a new version, which About shows, nor a change to that file.
config.cacheVersion = version + readFileSync(config.transformerPath, "utf8");

module.exports = config;

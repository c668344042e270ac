const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { resolver, transformer } = require("../metro.config");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, "..")];
config.resolver.assetExts = resolver.assetExts;
config.resolver.blockList = resolver.blockList;
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;

const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { assetExts, blockList } = require("../metro.config").resolver;

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, "..")];
Object.assign(config.resolver, { assetExts, blockList });

module.exports = config;

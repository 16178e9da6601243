const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// wasm is SQLite on the web; jsonl and bin are the draw snapshot.
config.resolver.assetExts.push('wasm', 'jsonl', 'bin');

module.exports = config;

const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { copyOcrFiles } = require('@pfs/mobile/copy-ocr-files.mjs');

copyOcrFiles(join(__dirname, 'public'));

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;

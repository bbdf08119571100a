const { join } = require('node:path');
const { copyOcrFiles } = require('@pfs/mobile/copy-ocr-files.mjs');
const appConfig = require('@pfs/mobile/metro.config');

copyOcrFiles(join(__dirname, 'public'));

// With the app's own settings, the two builds share Metro's cache of compiled libraries.
module.exports = { ...appConfig, projectRoot: __dirname };

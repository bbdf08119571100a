const { expo } = require('@pfs/mobile/app.json');

/** The app's own settings, with their files found from this folder. */
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../apps/mobile/'));

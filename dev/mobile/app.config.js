const { expo } = require('@pfs/mobile/app.json');

/** The app's own settings, with their pictures found from this folder. */
module.exports = JSON.parse(
  JSON.stringify(expo).replaceAll('./assets/', '../../apps/mobile/assets/'),
);

const { expo } = require('@pfs/mobile/app.json');

/** The app's own settings, with their files found from this folder. */
const app = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../apps/mobile/'));

/** Identifiers of its own let a development build sit beside the store's on one phone. */
module.exports = {
  ...app,
  scheme: require('./link-scheme.json'),
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
};

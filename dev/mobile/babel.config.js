module.exports = require('@pfs/mobile/babel.config');

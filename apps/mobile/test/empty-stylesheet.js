// Metro gives phones an empty module for a stylesheet.
module.exports = {};

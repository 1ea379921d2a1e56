const expo = require('eslint-config-expo/flat');
const layers = require('./eslint.layers');

module.exports = [{ ignores: ['dist', 'build', 'android', 'ios', 'public'] }, ...expo, ...layers];

// Jest uses this in every test, since the real package can't be imported under the Android preset.
module.exports = require('../expo-notifications');

/** The native half of expo-secure-store. The JavaScript half, which checks names and values, is real. */
const keychain = new Map();

module.exports = {
  keychain,
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};

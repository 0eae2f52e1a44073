const alias = { '^@/(.*)$': '<rootDir>/$1', '^expo-sqlite$': '<rootDir>/tests/fakes/expo-sqlite.js' };
const esmOnly = ['@noble', '@scure', 'uuid'];
const reactNative = ['react-native', '@react-native', 'expo', '@expo', '@gorhom', 'standard-navigation'];
const transformOnly = (packages) => `/node_modules/(?!${packages.join('|')})`;

const logic = {
  displayName: 'logic',
  testMatch: ['**/tests/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/tests/(native|device)/'],
  moduleNameMapper: alias,
  transformIgnorePatterns: [transformOnly(esmOnly)],
};

const noIntl = {
  ...logic,
  displayName: 'no-intl',
  testMatch: ['**/tests/domain/**/*.test.js', '**/tests/sync/pairing.test.js'],
  testEnvironment: '<rootDir>/tests/setup/hermes-environment.js',
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/tests/{native,device}/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: alias,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup/native-modules.js'],
  transformIgnorePatterns: [transformOnly([...reactNative, ...esmOnly]), '/node_modules/@react-native/babel-preset/'],
});

module.exports = {
  projects: [logic, noIntl, phone('ios'), phone('android')],
  // The first render of a screen compiles React Native, which takes long on a cold cache.
  testTimeout: 300_000,
};

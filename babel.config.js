// The index of each imports all that it has, such as zod's locales. None of their modules has a side effect to miss.
const WIDE_PACKAGES = /node_modules[\\/](zod|uuid|react-native-paper|react-native-web)[\\/]/;

/** An import is evaluated at its first use, so that launch pays only for what the board needs. */
const lazyImports = {
  test: (file = '') => !file.includes('node_modules') || WIDE_PACKAGES.test(file),
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

// Tests reset modules to restart the app, and a late import would then reach into the next run.
module.exports = (api) => ({ presets: ['babel-preset-expo'], overrides: api.env('test') ? [] : [lazyImports] });

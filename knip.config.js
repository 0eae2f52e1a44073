module.exports = {
  entry: [
    '{babel,metro}.config.js',
    'app/**/*.tsx',
    // Metro picks a browser twin by its name, so nothing imports it.
    '{components,lib}/**/*.web.{ts,tsx}',
    'scripts/*.js',
    'scripts/plugins/*.js',
    'bench/run.mjs',
    'bench/node/jobs/*.mjs',
    'tests/**/*.{test,spec}.js',
    'tests/**/environment.js',
    // Jest puts these in the place of a library.
    'tests/{setup,fakes}/*.js',
  ],
  ignoreDependencies: [
    // These come with jest and eslint-config-expo, at the versions that they need.
    'jest-environment-node',
    'globals',
    // Run by scripts/test.js.
    'prettier',
    // scripts/lib/regions builds their paths from a locale's name.
    /^cldr-.*-full$/,
    // Knip expects it in every Expo app. This one has no over-the-air updates.
    'expo-updates',
    // Knip reads a @jest-environment comment as the name of a Vitest package.
    /^vitest-environment-/,
  ],
};

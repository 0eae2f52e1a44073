const { buildPhones } = require('./lib/bundles');
const { installBrowser, installPackages } = require('./lib/install');
const { failures } = require('./lib/results');
const { tool } = require('./lib/run');
const { finish, runJest, runPlaywright, step } = require('./lib/suites');

installPackages();
installBrowser();

const results = [
  ...step('Prettier', () => tool('prettier', ['--check', '.'])),
  ...step('ESLint', () => tool('eslint', ['.', '--max-warnings', '0'])),
  ...step('TypeScript', () => tool('typescript', ['--noEmit'])),
  ...step('Knip', () => tool('knip', [])),
  ...runJest(),
  ...runPlaywright(),
  ...step('Android and iOS bundles', buildPhones),
];
finish(results, failures(results));

// The half of `npm test` that runs no test. It exits with 1 if any step fails.
const { buildPhones } = require('./lib/bundles');
const { tool } = require('./lib/run');
const { step } = require('./lib/suites');

const failed = [
  ...step('Prettier', () => tool('prettier', ['--check', '.'])),
  ...step('ESLint', () => tool('eslint', ['.', '--max-warnings', '0'])),
  ...step('TypeScript', () => tool('typescript', ['--noEmit'])),
  ...step('Knip', () => tool('knip', [])),
  ...step('Android and iOS bundles', buildPhones),
];
for (const { title } of failed) console.log(`FAIL  ${title}`);
process.exitCode = failed.length > 0 ? 1 : 0;

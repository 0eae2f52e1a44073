const { installBrowser, installPackages } = require('./lib/install');
const { failures } = require('./lib/results');
const { runAside } = require('./lib/run');
const { finish, runJest, runPlaywright, step } = require('./lib/suites');

installPackages();
installBrowser();

// The test runners each leave a core free, and these checks take it.
const checks = runAside('scripts/check.js');
const tests = [...runJest(), ...runPlaywright()];
checks.then(({ succeeded, output }) => {
  const results = [...tests, ...step('Lint, types and bundles', () => (console.log(output), succeeded))];
  finish(results, failures(results));
});

const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { installBrowser, installPackages } = require('./lib/install');
const { ACCEPTANCE, acceptanceResults } = require('./lib/results');
const { ROOT } = require('./lib/run');
const { finish, runJest, runPlaywright } = require('./lib/suites');

installPackages();
installBrowser();

// Jest loads every file before it filters by title, so it is given only the files that hold a check.
const jestFiles = readdirSync(path.join(ROOT, 'tests'), { recursive: true })
  .map((file) => path.join(ROOT, 'tests', file))
  .filter((file) => file.endsWith('.test.js') && ACCEPTANCE.test(readFileSync(file, 'utf8')));

const results = acceptanceResults([
  ...(jestFiles.length > 0 ? runJest(['--testNamePattern', ACCEPTANCE.source, '--runTestsByPath', ...jestFiles]) : []),
  ...runPlaywright(['--grep', ACCEPTANCE.source]),
]);
finish(results, results);

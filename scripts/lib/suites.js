const { existsSync, mkdirSync, readFileSync, rmSync } = require('node:fs');
const path = require('node:path');
const { buildWeb } = require('./bundles');
const { failures, jestResults, playwrightResults, totalLine, withStep } = require('./results');
const { ROOT, tool } = require('./run');

function step(title, action) {
  console.log(`\n== ${title}`);
  return withStep(title, action());
}

function runSuite(title, readResults, start) {
  const report = path.join(ROOT, 'build', `${title.toLowerCase()}.json`);
  mkdirSync(path.dirname(report), { recursive: true });
  rmSync(report, { force: true });
  console.log(`\n== ${title}`);
  const succeeded = start(report);
  return withStep(title, succeeded, existsSync(report) ? readResults(JSON.parse(readFileSync(report, 'utf8'))) : []);
}

function runJest(args = []) {
  return runSuite('Jest', jestResults, (report) => tool('jest', ['--json', '--outputFile', report, ...args]));
}

/** Builds first, and never tests the build of an earlier run. */
function runPlaywright(args = []) {
  const broken = step('Browser build', buildWeb);
  if (broken.length > 0) return broken;
  return runSuite('Playwright', playwrightResults, (report) =>
    tool('@playwright/test', ['test', '--reporter', 'list,json', ...args], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    }),
  );
}

function finish(results, listed) {
  console.log('');
  for (const { title, status } of listed) console.log(`${status === 'passed' ? 'PASS' : 'FAIL'}  ${title}`);
  console.log(totalLine(results));
  process.exitCode = failures(results).length > 0 ? 1 : 0;
}

module.exports = { finish, runJest, runPlaywright, step };

/** Each runner's report becomes a list of { title, status }, where status is passed, failed or skipped. */

function jestResults(report) {
  return report.testResults.flatMap(({ name, status, assertionResults }) => {
    const results = assertionResults.map((test) => ({
      title: test.fullName,
      status: ['passed', 'failed'].includes(test.status) ? test.status : 'skipped',
    }));
    const fileBroke = status === 'failed' && !results.some((result) => result.status === 'failed');
    return fileBroke ? [...results, { title: name, status: 'failed' }] : results;
  });
}

const PLAYWRIGHT_STATUS = { expected: 'passed', skipped: 'skipped', unexpected: 'failed', flaky: 'failed' };

function playwrightResults({ suites = [], specs = [] }, parents = []) {
  const own = specs.flatMap(({ title, tests }) =>
    // The outermost suite is the file.
    tests.map(({ status }) => ({ title: [...parents.slice(1), title].join(' '), status: PLAYWRIGHT_STATUS[status] })),
  );
  return [...own, ...suites.flatMap((suite) => playwrightResults(suite, [...parents, suite.title]))];
}

const failures = (results) => results.filter(({ status }) => status === 'failed');

/** A step that fails with no failing test to show for it counts as one, so that "0 failed" always means success. */
function withStep(title, succeeded, results = []) {
  return succeeded || failures(results).length > 0 ? results : [...results, { title, status: 'failed' }];
}

function totalLine(results) {
  const passed = results.filter(({ status }) => status === 'passed');
  return `${passed.length} passed, ${failures(results).length} failed`;
}

const ACCEPTANCE = /acceptance (\d+):.*/;

/** The acceptance tests in numeric order, where a skipped one has failed, and then anything else that failed. */
function acceptanceResults(results) {
  const number = ({ title }) => Number(ACCEPTANCE.exec(title)[1]);
  const checks = results
    .filter(({ title }) => ACCEPTANCE.test(title))
    .map(({ title, status }) => ({ title: ACCEPTANCE.exec(title)[0], status: status === 'passed' ? status : 'failed' }))
    .sort((a, b) => number(a) - number(b));
  // A check that runs under both phones' presets is listed once, unless the two differ.
  const distinct = new Map(checks.map((check) => [`${check.status} ${check.title}`, check]));
  return [...distinct.values(), ...failures(results).filter(({ title }) => !ACCEPTANCE.test(title))];
}

module.exports = { ACCEPTANCE, acceptanceResults, failures, jestResults, playwrightResults, totalLine, withStep };

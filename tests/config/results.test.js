import { acceptanceResults, jestResults, playwrightResults, totalLine, withStep } from '@/scripts/lib/results';

const check = (number, status) => ({ title: `acceptance ${number}: a check`, status });

test('a Jest file that cannot load counts as a failure, and a skipped test as neither', () => {
  const assertionResults = ['passed', 'pending', 'failed'].map((status) => ({ fullName: status, status }));
  const testResults = [
    { name: 'a.test.js', status: 'failed', assertionResults },
    { name: 'b.test.js', status: 'failed', assertionResults: [] },
  ];
  expect(totalLine(jestResults({ testResults }))).toBe('1 passed, 2 failed');
});

test('Playwright tests are found inside groups', () => {
  const spec = (title, status) => ({ title, tests: [{ status }] });
  const group = { title: 'offline', specs: [spec('saves', 'unexpected')] };
  expect(
    playwrightResults({ suites: [{ title: 'a.spec.js', specs: [spec('opens', 'expected')], suites: [group] }] }),
  ).toEqual([
    { title: 'opens', status: 'passed' },
    { title: 'offline saves', status: 'failed' },
  ]);
});

test('a failed step is counted once', () => {
  expect(totalLine(withStep('ESLint', true))).toBe('0 passed, 0 failed');
  expect(totalLine(withStep('ESLint', false))).toBe('0 passed, 1 failed');
  expect(totalLine(withStep('Jest', false, [check(1, 'failed')]))).toBe('0 passed, 1 failed');
});

test('acceptance checks are listed by number, and one that was skipped has failed', () => {
  const build = { title: 'Browser build', status: 'failed' };
  const filteredOut = { title: 'another test', status: 'skipped' };
  expect(acceptanceResults([build, check(10, 'passed'), filteredOut, check(2, 'skipped')])).toEqual([
    check(2, 'failed'),
    check(10, 'passed'),
    build,
  ]);
});

/** @jest-environment <rootDir>/tests/property/environment.js */
const fc = require('fast-check');
const posting = require('@/lib/actions/posting');
const arithmetic = require('@/lib/domain/money/arithmetic');
const { runSequence } = require('./run');
const { ACTIONS, sequence } = require('./steps');

const SEQUENCES_PER_CURRENCY = 700;
const FAIR_SHARE = 25;

// The largest rate takes tax past what a float can multiply exactly.
const rate = fc.oneof(fc.integer({ min: 1, max: 99_999 }), fc.constantFrom(5000, 1005, 350_000, 0, 987_654_325));
const rates = fc.record({ hour: rate, night: rate, month: rate });

const booksMatchModel = (currency, count) =>
  fc.asyncProperty(rates, sequence, (prices, steps) => runSequence(currency, prices, steps, count));

test.each([
  ['VND', 0],
  ['USD', 2],
  ['KWD', 3],
])('random days at the desk leave the figures that the model gives, in %s (%d digits)', async (currency, digits) => {
  const outcomes = Object.fromEntries(
    [...Object.keys(ACTIONS), 'secondTap'].map((action) => [action, { accepted: 0, refused: 0 }]),
  );
  const count = (action, accepted) => outcomes[action][accepted ? 'accepted' : 'refused']++;
  await fc.assert(booksMatchModel(currency, count), { seed: 2027 + digits, numRuns: SEQUENCES_PER_CURRENCY });

  const rarelyTried = Object.entries(outcomes).filter(([, times]) => Math.min(...Object.values(times)) < FAIR_SHARE);
  expect(rarelyTried).toEqual([]);
});

describe('a planted fault is caught', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Puts `faulty`, which gets the real function first, in place of a module's export. */
  function plant(module, name, faulty) {
    const real = module[name];
    jest.spyOn(module, name).mockImplementation((...args) => faulty(real, ...args));
  }

  async function firstFailure() {
    const options = { seed: 2029, numRuns: SEQUENCES_PER_CURRENCY, endOnFailure: true };
    return (await fc.check(booksMatchModel('USD'), options)).errorInstance?.message;
  }

  test('tax that rounds an exact half down', async () => {
    plant(arithmetic, 'priceLine', (priceLine, line) => {
      const { net, tax, total } = priceLine(line);
      const slip = !line.taxIncluded && (net * line.taxRate) % 100 === 50 ? 1 : 0;
      return { net, tax: tax - slip, total: total - slip };
    });
    expect(await firstFailure()).toMatch("the figures are not the model's");
  });

  test('a payment that is posted again on a second tap', async () => {
    plant(posting, 'postPayment', (post, desk, folioId, draft) =>
      post(desk, folioId, draft.kind === 'payment' ? { ...draft, id: desk.newId() } : draft),
    );
    expect(await firstFailure()).toMatch('A second tap on payment changed the figures');
  });

  test('a room charge that is posted twice', async () => {
    plant(posting, 'postChargeFrom', (post, desk, source, folioId, draft) => {
      if (draft.kind === 'room') post(desk, source, folioId, draft);
      post(desk, source, folioId, draft);
    });
    expect(await firstFailure()).toMatch("After walkIn, the figures are not the model's");
  });
});

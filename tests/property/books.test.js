/** @jest-environment <rootDir>/tests/property/environment.js */
const fc = require('fast-check');
const claims = require('@/lib/domain/folio/claims');
const effects = require('@/lib/domain/folio/effects');
const posting = require('@/lib/actions/posting');
const { readStay } = require('@/lib/domain/stays/history');
const { periodOf } = require('@/lib/domain/stays/periods');
const { STEPS, booksMatchModel } = require('./run');

// For a longer search: SEED=7 RUNS=2000 npx jest --selectProjects logic tests/property -t "the model"
const seed = Number(process.env.SEED ?? 2027);
const numRuns = Number(process.env.RUNS ?? 40);

const VARIANTS = [
  'splitPayment',
  'payerKeeps',
  'refundForCharge',
  'letGo',
  'usedPrice',
  'nightPrice',
  'undo',
  'refused',
];

test.each([1, 3])(
  'random days on %d desk(s) leave the figures that the model gives',
  async (desks) => {
    const reached = new Set();
    await fc.assert(
      booksMatchModel(desks, (name) => reached.add(name)),
      { seed, numRuns, endOnFailure: true },
    );
    expect([...Object.keys(STEPS), ...VARIANTS].filter((name) => !reached.has(name))).toEqual([]);
  },
  3_600_000,
);

describe('a planted fault is caught', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Puts `faulty`, which gets the real function first, in place of a module's export. */
  function plant(module, name, faulty) {
    const real = module[name];
    jest.spyOn(module, name).mockImplementation((...args) => faulty(real, ...args));
  }

  async function firstFailure() {
    const { errorInstance } = await fc.check(booksMatchModel(3), {
      seed: 2027,
      numRuns: 50,
      endOnFailure: true,
    });
    return errorInstance?.message.split('\n')[0];
  }

  test('a room move that overwrites another desk’s extension with the dates that it knew', async () => {
    plant(posting, 'postChange', (post, desk, group, stayId, draft, reason) => {
      const change = post(desk, group, stayId, draft, reason);
      if (draft.kind === 'room')
        post(desk, group, stayId, { kind: 'period', period: periodOf(readStay(desk.books, stayId)) });
      return change;
    });
    expect(await firstFailure()).toMatch(/^(units|planned\w+) of/);
  });

  test('security that is counted as revenue', async () => {
    plant(effects, 'effectOf', (effectOf, line) => ({
      ...effectOf(line),
      ...(line.kind === 'security' && { revenue: line.amount }),
    }));
    expect(await firstFailure()).toMatch(/^revenue on/);
  });

  test('a credit that two desks both get to use', async () => {
    plant(claims, 'firstInstead', (first, books, row) =>
      row.kind.startsWith('credit') ? undefined : first(books, row),
    );
    expect(await firstFailure()).toMatch(/^refundable on/);
  });
});

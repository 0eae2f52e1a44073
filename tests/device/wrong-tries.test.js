const mockSettings = new Map();
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockSettings.get(key) ?? null,
  setItem: async (key, value) => void mockSettings.set(key, value),
}));

let stopwatch;

/** Starts the app afresh on the same settings. Gives a function that tries a hash, and says how that went. */
async function launch() {
  jest.resetModules();
  const { WrongSecret } = require('@/lib/domain/staff/pins');
  const { limitTries } = require('@/lib/stores/pin-store');
  await require('@/lib/stores/persisted').settingsLoaded();
  return (hash, isRight) =>
    limitTries(hash, 'pin', () => (isRight ? Promise.resolve('in') : Promise.reject(new WrongSecret('wrong')))).catch(
      ({ key, details }) => [key.replace('staff.refused.', ''), details.values?.count].join(' ').trim(),
    );
}

async function failFiveTimes() {
  const attempt = await launch();
  for (let tries = 0; tries < 5; tries++) expect(await attempt('lan', false)).toBe('wrong');
  return attempt;
}

beforeEach(() => {
  mockSettings.clear();
  stopwatch = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => stopwatch);
});
afterEach(() => jest.restoreAllMocks());

test('from the fifth wrong try the wait doubles, up to 15 minutes, and holds for the right PIN too', async () => {
  const attempt = await failFiveTimes();
  const waits = [];
  for (let round = 0; round < 7; round++) {
    waits.push(await attempt('lan', true));
    stopwatch += 15 * 60_000;
    await attempt('lan', false);
  }
  expect(waits).toEqual([
    'waitSeconds 30',
    'waitSeconds 60',
    ...[2, 4, 8, 15, 15].map((count) => `waitMinutes ${count}`),
  ]);
});

test('neither a restart nor somebody else’s PIN ends the wait, and the right PIN after it clears the count', async () => {
  await failFiveTimes();
  let attempt = await launch();
  expect([await attempt('mai', true), await attempt('lan', true)]).toEqual(['in', 'waitSeconds 30']);
  stopwatch += 30_000;
  expect(await attempt('lan', true)).toBe('in');
  attempt = await launch();
  expect([await attempt('lan', false), await attempt('lan', true)]).toEqual(['wrong', 'in']);
});

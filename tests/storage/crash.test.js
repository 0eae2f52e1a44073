const { createBooks } = require('@/lib/domain/books/books');
const { readBackup } = require('@/lib/storage/backup-read');
const { FOLD_AT } = require('@/lib/storage/recover');
const { device } = require('../fakes/expo-file-system');
const { open, commitAll, foldedStore, edit } = require('./on-device');
const {
  PICTURE,
  asFile,
  checkIn,
  env,
  fingerprint,
  guest,
  idsOf,
  longNote,
  onboarding,
  property,
} = require('./sample');

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
beforeEach(() => device.reset());

const TEARS = { nothing: () => 0, half: (n) => n >> 1, 'all but a byte': (n) => n - 1, everything: (n) => n };

const backupText = JSON.stringify({
  version: 1,
  tables: { property: [property], guests: [guest('restored', { docImageUri: 'scan' })] },
  pictures: [{ name: 'scan', data: PICTURE }],
});
const commit = (changes) => async (app) => app.store.commit(() => changes);
const reopen = async (app) => void (app.store = await open());
const restore = (read) => async (app) => {
  const contents = await read(app.store);
  await app.store.replace(() => contents);
};

/** A fresh install, commits, a fold on opening, a restore, the way back from it, and a fold in the background. */
const ACTIONS = [
  reopen,
  commit(onboarding),
  commit(checkIn('a')),
  commit(longNote('filler')),
  reopen,
  commit({ put: { ...checkIn('b').put, guests: [guest('filler')] } }),
  restore(() => readBackup(asFile(backupText), env)),
  commit(checkIn('c')),
  restore(async (store) => store.readSafetyCopy((await store.safetyCopies())[0].id)),
  commit(longNote('filler', FOLD_AT.whenIdle)),
  (app) => app.store.foldIfDue(),
  commit(checkIn('d')),
];

/** For each action: the disk it starts from, its file operations, and the books before and after it. */
const stages = [];

beforeAll(async () => {
  const app = {};
  device.reset();
  for (const action of ACTIONS) {
    const stage = { action, entries: [...device.entries], before: fingerprint(app.store?.books ?? createBooks()) };
    device.steps = 0;
    await action(app);
    stages.push({ ...stage, steps: device.steps, after: fingerprint(app.store.books) });
  }
});

/** Runs each action once for every file operation in it, with that one failing. */
async function atEveryStep(fault, check) {
  expect(stages.reduce((sum, { steps }) => sum + steps, 0)).toBeGreaterThan(150);
  for (const { action, entries, steps, before, after } of stages) {
    for (let step = 0; step < steps; step++) {
      device.reset(entries);
      const app = { store: action === reopen ? undefined : await open() };
      device.failAt(step, fault);
      const confirmed = await action(app).then(
        () => true,
        () => false,
      );
      await check({ step, confirmed, before, after });
    }
  }
}

test.each(Object.keys(TEARS))('killed at every file operation with %s written, and again in recovery', (tear) =>
  atEveryStep({ keep: TEARS[tear] }, async ({ step, confirmed, before, after }) => {
    device.restart();
    device.failAt((step * 7) % 43, { keep: TEARS[tear] });
    await open().catch(() => undefined);
    device.restart();

    const store = await open();
    expect(confirmed ? [after] : [before, after]).toContain(fingerprint(store.books));
    if (store.books.get('guests', 'restored')) {
      expect(await store.pictures.read('scan')).toBe(PICTURE);
      expect(await store.safetyCopies()).toHaveLength(1);
    }
    await commitAll(store, checkIn('after'));
    expect(fingerprint((await open()).books)).toBe(fingerprint(store.books));
  }),
);

test.each(['half', 'everything'])('an error at any file operation, with %s written, is reported truly', (tear) =>
  atEveryStep({ keep: TEARS[tear], fatal: false }, async ({ confirmed, before, after }) => {
    expect(fingerprint((await open()).books)).toBe(confirmed ? after : before);
  }),
);

test('killed at every step of a repair, the damaged row is set aside exactly once', async () => {
  await foldedStore();
  edit('payments.json', (text) => text.replace('"amount":100000', '"amount":"lots"'));
  const damaged = [...device.entries];
  device.reset(damaged);
  await open();
  for (let step = device.steps - 1; step >= 0; step--) {
    device.reset(damaged);
    device.failAt(step, { keep: TEARS.half });
    await open().catch(() => undefined);
    device.restart();
    const { books } = await open();
    expect(idsOf(books, 'payments')).toEqual(['payment-b', 'payment-c', 'payment-d']);
    expect(books.all('quarantine')).toMatchObject([{ stayId: 'stay-a' }]);
  }
});

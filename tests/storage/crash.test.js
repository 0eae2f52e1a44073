const { createBooks } = require('@/lib/domain/books/books');
const { readBackup } = require('@/lib/storage/backup-read');
const { FOLD_AT } = require('@/lib/storage/recover');
const { device } = require('../fakes/expo-file-system');
const formatOne = require('../fixtures/format-1-store.json');
const { open, commitAll, foldedStore, edit } = require('./on-device');
const { fingerprint: fingerprintOf } = require('./sample');
const {
  PICTURE,
  asFile,
  checkIn,
  env,
  guest,
  idsOf,
  longNote,
  onboarding,
  pastStay,
  payment,
  property,
} = require('./sample');

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
// Each fold is tried hundreds of times, so a short journal has to bring one on.
Object.assign(FOLD_AT, { whenIdle: 4000, onOpening: 8000 });
beforeEach(() => device.reset());

const TEARS = { nothing: () => 0, half: (n) => n >> 1, 'all but a byte': (n) => n - 1, everything: (n) => n };

/** What a power cut leaves of a file that was written and not flushed. Bytes that were flushed, and only added to, stay. */
function torn(keep) {
  return (flushed, written) => {
    if (!Buffer.isBuffer(written)) return written ?? flushed;
    const safe = flushed && written.subarray(0, flushed.length).equals(flushed) ? flushed.length : 0;
    return Buffer.concat([written.subarray(0, safe), keep(written.subarray(safe))]);
  };
}
const POWER_CUTS = {
  'loses every change': (flushed) => flushed,
  'cuts files short': torn((bytes) => bytes.subarray(0, bytes.length >> 1)),
  'zeroes some files and loses others': (flushed, written, path) =>
    path.length % 3 === 0
      ? flushed
      : path.length % 3 === 1
        ? written
        : torn((bytes) => Buffer.alloc(bytes.length))(flushed, written),
};

const backupText = JSON.stringify({
  version: 2,
  tables: {
    ...pastStay('restored').put,
    property: [property],
    guests: [guest('restored', { docImageUri: 'scan' })],
  },
  pictures: [{ name: 'scan', data: PICTURE }],
});
const fingerprint = (store) => store.read(fingerprintOf);
const commit = (changes) => async (app) => app.store.commit(() => changes);
const reopen = async (app) => void (app.store = await open());
const restore = (read) => async (app) => {
  const contents = await read(app.store);
  await app.store.replace(() => contents);
};

/**
 * A fresh install, commits, a fold on opening that files history, a late entry in that history, a restore, the way back
 * from it, and a fold in the background.
 */
const LIFE = [
  reopen,
  commit(onboarding),
  commit(pastStay('old')),
  commit(longNote('filler')),
  reopen,
  commit({ put: { payments: [payment('late', 'stay-old')], guests: [guest('filler')] } }),
  restore(() => readBackup(asFile(backupText), env)),
  commit(checkIn('c')),
  restore(async (store) => store.readSafetyCopy((await store.safetyCopies())[0].id)),
  commit({ put: { ...pastStay('older').put, ...longNote('filler', FOLD_AT.whenIdle).put } }),
  (app) => app.store.foldIfDue(),
  commit(checkIn('d')),
];

/** For each action: the disk it starts from, its file operations, and the books before and after it. */
const stages = [];

async function start({ action, entries, flushed }) {
  device.reset(entries);
  const app = { store: action === reopen ? undefined : await open() };
  device.flushed = new Map(flushed);
  return app;
}

async function record(actions, empty) {
  for (const [index, action] of actions.entries()) {
    // Some actions come minutes after the one before, and some while its changes are still unflushed.
    if (index % 3 === 2) device.settle();
    const stage = { action, entries: [...device.entries], flushed: [...device.flushed] };
    const app = await start(stage);
    device.steps = 0;
    await action(app);
    const [steps, after] = [device.steps, await fingerprint(app.store)];
    stages.push({ ...stage, steps, after, before: index === 0 ? (empty ?? after) : stages.at(-1).after });
  }
}

beforeAll(async () => {
  device.reset();
  await record(LIFE, fingerprintOf(createBooks()));
  expect(device.files('/document/history').length).toBeGreaterThan(0);

  device.reset();
  const { File } = require('expo-file-system');
  for (const [path, text] of Object.entries(formatOne)) {
    new File('/document', path).create({ intermediates: true });
    device.put(`/document/${path}`, text);
  }
  device.settle();
  await record([reopen, commit(checkIn('upgraded'))]);
});

const loggedSoFar = () => device.entries.get('/sqlite')?.last;

/**
 * Runs each action once for every file operation in it, with that one failing, and once more to its end. Where the log
 * has just changed, it tries every variant. Between those places they take turns.
 */
async function atEveryStep(variants, faultOf, check) {
  expect(stages.reduce((sum, { steps }) => sum + steps, 0)).toBeGreaterThan(400);
  for (const stage of stages) {
    let logged;
    for (let step = 0; step <= stage.steps; step++) {
      for (let turn = 0, turns = 1; turn < turns; turn++) {
        const variant = variants[(step + turn) % variants.length];
        const app = await start(stage);
        device.failAt(step, faultOf(variant));
        const confirmed = await stage.action(app).then(
          () => true,
          () => false,
        );
        if (logged !== loggedSoFar() || step === stage.steps) turns = variants.length;
        logged = loggedSoFar();
        await check({ ...stage, step, confirmed }, variant);
      }
    }
  }
}

/** Is interrupted again while recovering, and then has to hold all that was confirmed and to go on working. */
async function expectRecovery(interrupt, { step, confirmed, before, after }) {
  interrupt();
  device.failAt((step * 7) % 43, { keep: TEARS.half });
  await open().catch(() => undefined);
  interrupt();

  const store = await open();
  expect(confirmed ? [after] : [before, after]).toContain(await fingerprint(store));
  const isRestored = store.books.get('guests', 'restored') !== undefined;
  if (isRestored) expect(await store.safetyCopies()).toHaveLength(1);
  await commitAll(store, checkIn('after'));
  interrupt();
  expect(await fingerprint(await open())).toBe(await fingerprint(store));
  return isRestored && store;
}

test('killed at every file operation, and again in recovery, it loses nothing confirmed', () =>
  atEveryStep(
    Object.values(TEARS),
    (keep) => ({ keep }),
    async (outcome) => {
      const restored = await expectRecovery(device.restart, outcome);
      if (restored) expect(await restored.pictures.read('scan')).toBe(PICTURE);
    },
  ));

test('a power cut at every file operation, and again in recovery, takes nothing confirmed', () =>
  atEveryStep(
    Object.values(POWER_CUTS),
    () => ({ keep: TEARS.half }),
    (outcome, cut) => expectRecovery(() => device.cutPower(cut), outcome),
  ));

test('an error at any file operation is reported truly', () =>
  atEveryStep(
    [TEARS.half, TEARS.everything],
    (keep) => ({ keep, fatal: false }),
    async ({ confirmed, before, after }) => {
      device.restart();
      expect(await fingerprint(await open())).toBe(confirmed ? after : before);
    },
  ));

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

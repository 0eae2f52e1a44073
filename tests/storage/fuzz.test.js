const fc = require('fast-check');
const { createBooks } = require('@/lib/domain/books/books');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { readBackup } = require('@/lib/storage/backup-read');
const { writeBackup } = require('@/lib/storage/backup-write');
const { device } = require('../fakes/expo-file-system');
const { open, commitAll, newest } = require('./on-device');
const { asFile, checkIn, env, onboarding, recordsOf } = require('./sample');

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));

const RUNS = { seed: 20270302, numRuns: 400 };

const mutation = fc.record({
  place: fc.noBias(fc.nat(1e6)),
  removed: fc.oneof(fc.nat(2), fc.nat(600)),
  added: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('\n\t\0"{}[],~\\'))), { maxLength: 3 }),
});

function mutate(bytes, { place, removed, added }) {
  const start = place % bytes.length;
  return Buffer.concat([bytes.subarray(0, start), Buffer.from(added), bytes.subarray(start + removed)]);
}

let sound;
let records;
let backup;

beforeAll(async () => {
  device.reset();
  const store = await commitAll(await open(), onboarding, checkIn('a'), checkIn('b'));
  const tables = recordsOf(store.books);
  // After a restore there is no earlier generation to mend a table from.
  await store.replace(() => ({ tables, pictures: new Map() }));
  await commitAll(store, checkIn('c'), checkIn('d'));
  sound = [...device.entries];
  records = recordsOf(store.books);
  backup = Buffer.from((await writeBackup(store, env.now())).text);
});

test.each(['property.json', 'guests.json', 'payments.json', 'voids.json', 'manifest.json', 'journal.jsonl'])(
  'damage to %s never stops the store or changes a record unreported',
  (name) =>
    fc.assert(
      fc.asyncProperty(mutation, async (change) => {
        device.reset(sound);
        const bytes = device.entries.get(newest(name));
        // A journal that has lost its very end is one whose last write never finished.
        fc.pre(name !== 'journal.jsonl' || (change.place % bytes.length) + change.removed < bytes.length);
        device.put(newest(name), mutate(bytes, change));
        const store = await open();
        expect(recordsOf(store.books).property).toEqual(records.property);
        if (store.books.count('quarantine') === 0) expect(recordsOf(store.books)).toEqual(records);
        await commitAll(store, checkIn('after'));
        expect(recordsOf((await open()).books)).toEqual(recordsOf(store.books));
      }),
      { ...RUNS, numRuns: name === 'journal.jsonl' ? 400 : 100 },
    ),
);

test('a damaged backup is refused by its cause, or drops no row unreported', () =>
  fc.assert(
    fc.asyncProperty(mutation, async (change) => {
      const text = mutate(backup, change).toString();
      const result = await readBackup(asFile(text), env).catch((error) => error);
      if (result instanceof Error) return void expect(result).toBeInstanceOf(Refusal);
      if (result.damagedRows > 0) return;
      const books = createBooks(result.tables);
      for (const [table, rows] of Object.entries(records))
        expect([table, books.count(table)]).toEqual([table, rows.length]);
    }),
    { ...RUNS, numRuns: 1500 },
  ));

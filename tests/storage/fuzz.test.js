const fc = require('fast-check');
const { createBooks } = require('@/lib/domain/books/books');
const { readAccount } = require('@/lib/domain/folio/account');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { readBackup } = require('@/lib/storage/backup-read');
const { device } = require('../fakes/expo-file-system');
const { open, commitAll, newest } = require('./on-device');
const { asFile, backupText, checkIn, env, onboarding, recordsOf } = require('./sample');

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
  device.settle();
  sound = [...device.entries];
  records = recordsOf(store.books);
  backup = Buffer.from(await backupText(store));
});

test.each([
  'property.json',
  'guests.json',
  'payments.json',
  'voids.json',
  'manifest.json',
  'checks.json',
  'journal.jsonl',
])('damage to %s never stops the store, changes a record, loses an untouched one or leaves a folio unmarked', (name) =>
  fc.assert(
    fc.asyncProperty(mutation, async (change) => {
      device.reset(sound);
      const bytes = device.entries.get(newest(name));
      // A journal that has lost its very end is one whose last write never finished.
      fc.pre(name !== 'journal.jsonl' || (change.place % bytes.length) + change.removed < bytes.length);
      device.put(newest(name), mutate(bytes, change));
      const store = await open();
      expect(recordsOf(store.books).property).toEqual(records.property);
      const read = recordsOf(store.books);
      const from = change.place % bytes.length;
      for (const [table, rows] of Object.entries(records).filter(([each]) => each !== 'quarantine')) {
        expect(rows).toEqual(expect.arrayContaining(read[table]));
        for (const lost of rows.filter(({ id }) => !store.books.get(table, id))) {
          // From the line break or tab before the row to the one after it.
          const at = bytes.indexOf(`{"id":"${lost.id}"`);
          const parting = name === 'journal.jsonl' ? '\t' : '\n';
          const [start, end] = [bytes.lastIndexOf(parting, at), bytes.indexOf(parting, at)];
          expect([lost.id, at >= 0 && from <= end && from + change.removed >= start]).toEqual([lost.id, true]);
          expect(read.quarantine).not.toEqual([]);
          const folioId = table === 'stays' ? lost.id : lost.stayId;
          if (folioId) expect(readAccount(store.books, folioId, env.now().toISOString()).incomplete).toBe(true);
        }
      }
      await commitAll(store, checkIn('after'));
      expect(recordsOf((await open()).books)).toEqual(recordsOf(store.books));
    }),
    { ...RUNS, numRuns: name === 'journal.jsonl' ? 300 : 50 },
  ),
);

const sliceBytes = fc.oneof(fc.integer({ min: 2, max: 300 }), fc.constant(Infinity));

test('a sound backup is read whole and unchanged, in any layout and however it is sliced', () => {
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const escaped = (text) =>
    text.replace(/[^\0-~]/g, (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`);
  const layouts = fc.subarray([
    (text) => JSON.stringify(JSON.parse(text), reversed),
    (text) => JSON.stringify(JSON.parse(text), null, '\t'),
    (text) => text.replaceAll('\n', ' \r\n'),
    escaped,
    (text) => `\ufeff\n${text}\n\n`,
  ]);
  return fc.assert(
    fc.asyncProperty(layouts, sliceBytes, async (steps, most) => {
      const text = steps.reduce((before, step) => step(before), backup.toString());
      const { tables, isChanged } = await readBackup(asFile(text, most), env);
      expect([recordsOf(createBooks(tables)), isChanged]).toEqual([records, false]);
    }),
    { ...RUNS, numRuns: 150 },
  );
});

test('a damaged backup keeps every untouched row and is named as changed, unless it lost what it needs', () => {
  const spanOf = (start, end) => [backup.indexOf(start), backup.indexOf(end, backup.indexOf(start) + 1) + end.length];
  const head = spanOf('{', '\n]');
  const tail = [backup.indexOf('\n},\n'), backup.length];
  return fc.assert(
    fc.asyncProperty(mutation, sliceBytes, async (change, most) => {
      const damaged = mutate(backup, change);
      const from = change.place % backup.length;
      const touches = ([start, end]) => !damaged.equals(backup) && from <= end && from + change.removed >= start;
      const result = await readBackup(asFile(damaged, most), env).catch((error) => error);
      if (result instanceof Error) {
        return void expect([result, touches(head) || touches(tail)]).toEqual([expect.any(Refusal), true]);
      }
      const read = recordsOf(createBooks(result.tables));
      if (!result.isChanged) expect(read).toEqual(records);
      for (const [table, rows] of Object.entries(records)) {
        const untouched = rows.filter(({ id }) => !touches(spanOf(`\n{"id":"${id}"`, '\n')));
        // Rows that have lost their table's name can only be set aside.
        const lostItsName = touches(spanOf(`\n"${table}": [`, '\n'));
        const isSetAside = ({ id }) => read.quarantine.some(({ rawJson }) => rawJson.includes(`{"id":"${id}"`));
        const expected = untouched.filter((row) => !(lostItsName && isSetAside(row)));
        expect(read[table]).toEqual(expect.arrayContaining(expected));
      }
    }),
    { ...RUNS, numRuns: 1000 },
  );
});

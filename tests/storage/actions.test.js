const { readFileSync } = require('node:fs');
const { makeBackup, rescueBackup } = require('@/lib/actions/backup');
const { planGoingBack, planRestore, restore } = require('@/lib/actions/backup-restore');
const { deleteSetAside, exportSetAside } = require('@/lib/actions/review');
const { readAccount, totalsIncomplete } = require('@/lib/domain/folio/account');
const { openStore } = require('@/lib/storage/store');
const { createMemoryDisk } = require('../fakes/memory-disk');
const { asFile, env, payment, recordsOf } = require('./sample');

const fixture = readFileSync(require.resolve('../fixtures/format-1.backup'), 'utf8');
const owner = { now: '2027-07-01T10:00:00.000Z', newId: env.newId, deviceId: 'here', tier: 'free' };

async function restored(text = fixture, disk = createMemoryDisk()) {
  const store = await openStore(disk, env);
  await restore(store, owner, await planRestore(store, owner, asFile(text)));
  return store;
}

test('the format-1 backup restores to its balances', async () => {
  const { books } = await restored();
  expect(['stay-a', 'stay-b'].map((id) => readAccount(books, id).folio.balance)).toEqual([5450, 0]);
});

test('a backup is named for the property and its clock', async () => {
  expect((await makeBackup(await restored(), owner)).file.name).toBe('backup 2027-07-01 1100 Casa da Ribeira.json');
});

test('a restore says what it would remove, and going back returns it', async () => {
  const store = await restored();
  await store.commit(() => ({ put: { payments: [payment('late', 'stay-a', 500)] } }));
  const before = recordsOf(store.books);
  const plan = await planRestore(store, owner, asFile(fixture));
  expect(plan).toMatchObject({ replacesBooks: true, paymentsLost: 1 });
  expect(plan.counts).toContainEqual({ table: 'payments', now: 5, then: 4 });
  await restore(store, owner, plan);
  expect(store.books.count('payments')).toBe(4);
  await restore(store, owner, await planGoingBack(store, owner));
  expect(recordsOf(store.books)).toEqual(before);
});

test('an invoice number used since the backup is not used again', async () => {
  const store = await restored();
  await store.commit((books) => ({ put: { property: [{ ...books.all('property')[0], nextInvoiceNo: 43 }] } }));
  await restore(store, owner, await planRestore(store, owner, asFile(fixture)));
  expect(store.books.all('property')[0].nextInvoiceNo).toBe(43);
});

test('a set-aside payment marks its folio until it is deleted, and can be exported first', async () => {
  const store = await restored(fixture.replace('"amount":3000', '"amount":"thirty"'));
  const incomplete = () => ['stay-a', 'stay-b'].map((id) => readAccount(store.books, id).incomplete);
  const ids = [store.books.all('quarantine').at(-1).id];
  expect([incomplete(), totalsIncomplete(store.books)]).toEqual([[true, false], true]);
  expect(JSON.parse(exportSetAside(store, owner, ids).content)).toMatchObject([
    { table: 'payments', rawJson: expect.stringContaining('thirty') },
  ]);
  await deleteSetAside(store, owner, ids);
  expect([incomplete(), totalsIncomplete(store.books)]).toEqual([[false, false], false]);
});

test('desk staff can neither back up, restore nor review', async () => {
  const disk = createMemoryDisk();
  const store = await restored(fixture.replace('"active":false', '"active":true'), disk);
  const clerk = { ...owner, staffId: 'staff-a' };
  const plan = await planRestore(await restored(), owner, asFile(fixture));
  for (const attempt of [
    () => makeBackup(store, clerk),
    () => rescueBackup(disk, clerk),
    () => planRestore(store, clerk, asFile(fixture)),
    () => planGoingBack(store, clerk),
    () => restore(store, clerk, plan),
    async () => exportSetAside(store, clerk, ['aside-a']),
    () => deleteSetAside(store, clerk, ['aside-a']),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ key: 'common.refused.managerOnly' });
  }
});

test('a backup made from the files alone restores every record', async () => {
  const disk = createMemoryDisk();
  const { books } = await restored(fixture, disk);
  const { file } = await rescueBackup(disk, owner);
  expect(recordsOf((await restored(file.content)).books)).toEqual(recordsOf(books));
});

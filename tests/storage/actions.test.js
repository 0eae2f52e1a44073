const { readFileSync } = require('node:fs');
const { makeBackup, rescueBackup } = require('@/lib/actions/backup');
const { deleteSafetyCopy, planGoingBack, planRestore, restore } = require('@/lib/actions/backup-restore');
const { deleteSetAside, exportSetAside } = require('@/lib/actions/review');
const { readAccount, totalsIncomplete } = require('@/lib/domain/folio/account');
const { hashSecret } = require('@/lib/domain/staff/pins');
const { isManager } = require('@/lib/domain/staff/roles');
const { i18n } = require('@/lib/i18n');
const { openStore } = require('@/lib/storage/store');
const { createMemoryDisk } = require('../fakes/memory-disk');
const { asFile, env, payment, recordsOf, textOf } = require('./sample');

const fixture = readFileSync(require.resolve('../fixtures/format-1.backup'), 'utf8');
const owner = { now: '2027-07-01T10:00:00.000Z', newId: env.newId, deviceId: 'here', tier: 'free' };

const manager = (id, pin) => ({ id, name: id, role: 'manager', active: true, pinHash: hashSecret(pin, 'salt') });
const withStaff = (...staff) => JSON.stringify({ version: 1, tables: { ...JSON.parse(fixture).tables, staff } });

async function restored(text = fixture, disk = createMemoryDisk()) {
  const store = await openStore(disk, env);
  await restore(store, owner, await planRestore(store, owner, asFile(text)));
  return store;
}

test('the format-1 backup restores to its balances', async () => {
  const { books } = await restored();
  expect(['stay-a', 'stay-b'].map((id) => readAccount(books, id, '2027-06-10T00:00:00.000Z').folio.balance)).toEqual([
    5450, 0,
  ]);
});

test('a backup is named for the property and its clock, in the user’s language', async () => {
  const store = await restored();
  for (const [language, word] of Object.entries({ vi: 'sao lưu', es: 'copia', en: 'backup' })) {
    await i18n.changeLanguage(language);
    expect((await makeBackup(store, owner)).name).toBe(`${word} 2027-07-01 1100 Casa da Ribeira.json`);
  }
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

test('another property’s restore, and undoing it, leave each with its own next invoice number', async () => {
  const store = await restored(fixture.replace('"casa"', '"lotus"').replace('"nextInvoiceNo":42', '"nextInvoiceNo":2'));
  await restore(store, owner, await planRestore(store, owner, asFile(fixture)));
  await restore(store, owner, await planGoingBack(store, owner));
  expect(store.books.all('property')).toMatchObject([{ id: 'lotus', nextInvoiceNo: 2 }]);
});

describe('whoever restores stays a manager', () => {
  const lan = { ...owner, staffId: 'lan' };

  test.each([
    ['other PINs', withStaff(manager('rui', '1111'))],
    ['their own earlier PIN', withStaff(manager('lan', '1111'))],
    ['themselves as a clerk', withStaff(manager('rui', '1111'), { ...manager('lan', '2580'), role: 'desk' })],
    ['no PINs', fixture],
  ])('with their present PIN, after a file with %s', async (_, text) => {
    const store = await restored(withStaff(manager('lan', '2580')));
    const before = recordsOf(store.books);
    await restore(store, lan, await planRestore(store, lan, asFile(text)));
    expect(store.books.get('staff', 'lan')).toMatchObject(manager('lan', '2580'));
    await restore(store, lan, await planGoingBack(store, lan));
    expect(recordsOf(store.books)).toEqual(before);
  });

  test('with no PIN if they had none, though a fresh install takes the file’s PINs', async () => {
    const text = withStaff(manager('rui', '1111'));
    const store = await restored();
    const plan = await planRestore(store, owner, asFile(text));
    await restore(store, owner, plan);
    expect([plan.dropsPins, isManager(store.books, undefined)]).toEqual([true, true]);
    expect(isManager((await restored(text)).books, undefined)).toBe(false);
  });
});

test('a backup from the files needs a manager, also when the staff table is what was lost', async () => {
  const disk = createMemoryDisk();
  const lan = manager('lan', '2580');
  await restored(withStaff(lan), disk);
  await expect(rescueBackup(disk, owner, [])).rejects.toMatchObject({ managers: [lan] });
  await disk.remove('books/2-2/staff.json');
  await expect(rescueBackup(disk, owner, [lan])).rejects.toMatchObject({ managers: [lan] });
  await expect(rescueBackup(disk, { ...owner, approvedBy: 'lan' }, [lan])).resolves.toHaveProperty('content');
});

test('a set-aside payment marks its folio until it is deleted, and can be exported first', async () => {
  const store = await restored(fixture.replace('"amount":3000', '"amount":"thirty"'));
  const incomplete = () =>
    ['stay-a', 'stay-b'].map((id) => readAccount(store.books, id, '2027-06-10T00:00:00.000Z').incomplete);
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
    () => rescueBackup(disk, clerk, []),
    () => deleteSafetyCopy(store, clerk, 1),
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
  const { content } = await rescueBackup(disk, owner, []);
  expect(recordsOf((await restored(await textOf(content))).books)).toEqual(recordsOf(books));
});

const { openStore } = require('@/lib/storage/store');
const { readBackup } = require('@/lib/storage/backup-read');
const { createMemoryDisk } = require('../fakes/memory-disk');
const {
  PICTURE,
  asFile,
  backupText,
  checkIn,
  env,
  guest,
  longNote,
  onboarding,
  property,
  recordsOf,
} = require('./sample');

const OTHER_PICTURE = `${PICTURE}AAAA`;
const wrongHotel = JSON.stringify({
  version: 1,
  tables: { property: [{ ...property, id: 'other', name: 'Wrong Hotel', logoUri: 'scan' }] },
  pictures: [{ name: 'scan', data: OTHER_PICTURE }],
});

let disk;
let store;
let day;

const reopen = async () => (store = await openStore(disk, { ...env, now: () => new Date(Date.UTC(2027, 2, day)) }));
const listed = async () =>
  (await store.safetyCopies()).map(({ propertyName, replacedAt }) => `${propertyName} ${replacedAt.slice(0, 10)}`);

async function replaceWith(reading) {
  const contents = await reading;
  day++;
  await store.replace(() => contents);
}
const restore = (text) => replaceWith(readBackup(asFile(text), env));
const goBack = async (place) => replaceWith(store.readSafetyCopy((await store.safetyCopies())[place].id));

beforeEach(async () => {
  disk = createMemoryDisk();
  day = 1;
  await (await reopen()).commit(() => onboarding);
});

async function workWithScan() {
  await store.pictures.save(PICTURE, 'scan');
  await store.commit(() => ({ put: { ...checkIn('a').put, guests: [guest('guest-a', { docImageUri: 'scan' })] } }));
}

test('work since the backup outlives a wrong file and then the backup, and folds, with its pictures', async () => {
  const backup = await backupText(store);
  await workWithScan();
  const before = recordsOf(store.books);
  await restore(wrongHotel);
  expect(await store.pictures.read(store.books.all('property')[0].logoUri)).toBe(OTHER_PICTURE);
  await restore(backup);
  for (const id of 'abc') await (await reopen()).commit(() => longNote(id));

  expect(await listed()).toEqual(['Wrong Hotel 2027-03-03', `${property.name} 2027-03-02`]);
  await goBack(1);
  expect([recordsOf(store.books), await store.pictures.read('scan')]).toEqual([before, PICTURE]);
});

test('a copy goes by itself only when all its work is in other books', async () => {
  const backup = await backupText(store);
  await store.commit(() => ({ put: { property: [{ ...property, name: 'Renamed' }] } }));
  for (let times = 0; times < 3; times++) await restore(backup);
  expect(await listed()).toEqual([`${property.name} 2027-03-04`, 'Renamed 2027-03-02']);
  await goBack(1);
  expect(await listed()).toEqual([`${property.name} 2027-03-05`]);
});

test('deleting a copy deletes its records and the pictures that only it had', async () => {
  await workWithScan();
  await restore(wrongHotel);
  await store.deleteSafetyCopy((await store.safetyCopies())[0].id);
  const contents = [...disk.files.values()];
  expect([await listed(), contents.filter((text) => /guest-a|^data:/.test(text))]).toEqual([[], [OTHER_PICTURE]]);
});

test('a copy without a label, as the first release left it, keeps its date through the next restore', async () => {
  await workWithScan();
  await restore(wrongHotel);
  await disk.remove('books/1-1/replaced.json');
  await reopen();
  await restore(wrongHotel);
  expect(await listed()).toEqual(['Wrong Hotel 2027-03-03', `${property.name} 2027-03-02`]);
});

const { makeBackup } = require('@/lib/actions/backup');
const { planRestore, restore } = require('@/lib/actions/backup-restore');
const { pickFile } = require('@/lib/device/pick-file');
const { saveFile } = require('@/lib/device/save-file');
const { device } = require('../fakes/expo-file-system');
const { commitAll, open } = require('./on-device');
const { env, guest, onboarding } = require('./sample');

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
jest.mock('expo-sharing', () => require('../fakes/expo-sharing'));

const owner = { now: env.now().toISOString(), newId: env.newId };
const scans = Array.from({ length: 30 }, (_, index) => `data:image/jpeg;base64,${index}${'A'.repeat(200_000)}`);

let store;

beforeEach(async () => {
  device.reset();
  store = await open();
  const names = await Promise.all(scans.map((scan) => store.pictures.save(scan)));
  await commitAll(store, onboarding, { put: { guests: names.map((name) => guest(name, { docImageUri: name })) } });
});

/** Saves a backup, and picks it on a new phone. Neither phone's heap holds more than a sixth of it. */
async function carryToNewPhone() {
  const phone = { heapBytes: 1e6, isAndroid: true, pickedFile: '/picked/backup.json' };
  Object.assign(device, phone);
  await saveFile(await makeBackup(store, owner));
  const saved = device.text(device.files('/picked')[0]);
  device.reset();
  Object.assign(device, phone).put(phone.pickedFile, saved);
  const fresh = await open();
  return { fresh, saved, plan: await planRestore(fresh, owner, await pickFile('*/*')) };
}

test('a backup larger than the heap is written and restored in slices, with every picture and with progress', async () => {
  const { fresh, plan } = await carryToNewPhone();
  const steps = [];
  await restore(fresh, owner, plan, async (done) => void steps.push(done));
  const guests = await fresh.read((books) => books.all('guests'));
  const pictures = await Promise.all(guests.map(({ docImageUri }) => fresh.pictures.read(docImageUri)));
  expect(pictures.map((picture) => scans.indexOf(picture))).toEqual([...scans.keys()]);
  expect(steps.length).toBeGreaterThan(scans.length);
  expect(steps).toEqual([...steps].sort((a, b) => a - b));
});

test('a file that is cut between the check and the restore changes nothing, and leaves no picture', async () => {
  const { fresh, saved, plan } = await carryToNewPhone();
  device.put(device.pickedFile, saved.slice(0, 3e6));
  await expect(restore(fresh, owner, plan)).rejects.toMatchObject({ key: 'data.restore.cutOff' });
  expect([fresh.books.count('property'), device.files('/document/pictures')]).toEqual([0, []]);
});

test('a backup past 2 GB or the free space is refused before a picture is read', async () => {
  const read = jest.spyOn(store.pictures, 'read');
  device.freeBytes = 8e6;
  const lacking = { key: 'data.file.noRoom', details: { values: { megabytes: 6 } } };
  await expect(saveFile(await makeBackup(store, owner))).rejects.toMatchObject(lacking);
  jest.spyOn(store.pictures, 'size').mockResolvedValue(66e6);
  await makeBackup(store, owner);
  jest.spyOn(store.pictures, 'size').mockResolvedValue(67e6);
  await expect(makeBackup(store, owner)).rejects.toMatchObject({ key: 'data.backup.tooLarge' });
  expect(read).not.toHaveBeenCalled();
});

test.each([
  [2_000_000_001, 'data.restore.tooLarge'],
  [2_000_000_000, 'data.file.noRoom'],
])('with 1 GB free, a file of %d bytes is refused unread', async (size, key) => {
  const read = jest.fn();
  device.freeBytes = 1e9;
  await expect(planRestore(store, owner, { size, read })).rejects.toMatchObject({ key });
  expect(read).not.toHaveBeenCalled();
});

/** The store on the native disk adapter. A test that uses this mocks expo-file-system with the fake. */
const { openDisk } = require('@/lib/device/disk');
const { openStore } = require('@/lib/storage/store');
const { device } = require('../fakes/expo-file-system');
const { env, onboarding, checkIn, longNote } = require('./sample');

const open = async () => openStore(await openDisk(), env);

async function commitAll(store, ...changes) {
  for (const each of changes) await store.commit(() => each);
  return store;
}

/** Stays a and b are in the table files, and stays c and d in the journal. */
async function foldedStore() {
  await commitAll(await open(), onboarding, checkIn('a'), checkIn('b'), longNote('filler'));
  const store = await commitAll(await open(), checkIn('c'), checkIn('d'));
  device.settle();
  return store;
}

/** The path of a file in the newest generation. */
function newest(name) {
  const numberOf = (path) => parseInt(path.split('/')[3], 10);
  const paths = device.files('/document/books').filter((path) => path.endsWith(`/${name}`));
  return paths.sort((a, b) => numberOf(b) - numberOf(a))[0];
}

/** `name` is that of a file in the newest generation, or a whole path. */
function edit(name, change) {
  device.settle();
  const path = name.startsWith('/') ? name : newest(name);
  const changed = change(device.text(path));
  if (changed === device.text(path)) throw new Error(`The edit left ${name} as it was`);
  device.put(path, changed);
}

function dropFirstGeneration() {
  for (const path of [...device.entries.keys()]) if (path.includes('/books/1-1')) device.entries.delete(path);
}

module.exports = { open, commitAll, foldedStore, newest, edit, dropFirstGeneration };
